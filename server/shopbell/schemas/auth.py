from typing import Annotated

from pydantic import AfterValidator, Field, validate_email

from shopbell.core.owner_text import OwnerText
from shopbell.core.schema import Schema
from shopbell.schemas.common import CLEAN_TEXT


def normalize_email(value: str) -> str:
    try:
        _name, address = validate_email(value)
    except ValueError:
        raise ValueError(OwnerText("Enter an email address like you@yourshop.com.")) from None
    return address.lower()


Email = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
Password = Annotated[str, Field(min_length=1, max_length=128)]
NewPassword = Annotated[str, Field(min_length=8, max_length=128)]
IdToken = Annotated[str, Field(min_length=1, max_length=8192)]


class RegistrationRequest(Schema):
    email: Email
    password: NewPassword


class LoginRequest(Schema):
    email: Email
    password: Password


class GoogleLoginRequest(Schema):
    id_token: IdToken


class ResetCodeRequest(Schema):
    email: Email


class PasswordResetRequest(Schema):
    email: Email
    code: Annotated[str, Field(min_length=6, max_length=6), CLEAN_TEXT]
    password: NewPassword


class TokenResponse(Schema):
    token: str
