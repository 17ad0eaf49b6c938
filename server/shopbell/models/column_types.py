import json
from typing import Any

from pydantic import BaseModel
from sqlalchemy import Dialect, LargeBinary, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB

from shopbell.core.security import create_cipher


class EncryptedJson(TypeDecorator[dict[str, Any]]):
    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: dict[str, Any] | None, dialect: Dialect) -> bytes | None:
        return None if value is None else create_cipher().encrypt(json.dumps(value).encode())

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> Any:
        return None if value is None else json.loads(create_cipher().decrypt(value))


class PydanticJson(TypeDecorator[BaseModel]):
    """A JSONB column whose value is an instance of `model_class`."""

    impl = JSONB
    cache_ok = True

    def __init__(self, model_class: type[BaseModel]) -> None:
        super().__init__(none_as_null=True)
        self.model_class = model_class

    def process_bind_param(self, value: BaseModel | None, dialect: Dialect) -> Any:
        return None if value is None else value.model_dump(mode="json")

    def process_result_value(self, value: Any, dialect: Dialect) -> BaseModel | None:
        return None if value is None else self.model_class.model_validate(value)
