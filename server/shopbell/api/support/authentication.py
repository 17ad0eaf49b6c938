from typing import cast

from flask import g, request

from shopbell.core.errors import UnauthorizedError
from shopbell.models.business import Business
from shopbell.models.user import AuthSession
from shopbell.services.accounts.auth_sessions import authenticate_owner_token


def get_bearer_token() -> str:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError
    return authorization.token


def authenticate_owner() -> None:
    g.auth_session = authenticate_owner_token(get_bearer_token())


def get_current_session() -> AuthSession:
    return cast(AuthSession, g.auth_session)


def get_current_business() -> Business:
    return get_current_session().user.business
