from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import BeforeValidator, Field

from shopbell.core.schema import Schema
from shopbell.core.text import sanitize_text

ItemT = TypeVar("ItemT")

# The default of a PATCH field that may be omitted but not null.
UNSET: Any = Field(default_factory=lambda: None)


def clean_text(value: Any) -> Any:
    return sanitize_text(value).strip() if isinstance(value, str) else value


# List it after a string's length constraints, so that they apply to the cleaned value.
CLEAN_TEXT = BeforeValidator(clean_text)

Title = Annotated[str, Field(min_length=1, max_length=200), CLEAN_TEXT]


class UpdateRequest(Schema):
    def get_changes(self) -> dict[str, Any]:
        return self.model_dump(exclude_unset=True, by_alias=False)


class PageQuery(Schema):
    cursor: str | None = Field(default=None, max_length=2000)
    limit: int = Field(default=30, ge=1, le=200)


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class ErrorDetail(Schema):
    field: str
    message: str


class ErrorBody(Schema):
    code: str
    message: str
    details: list[ErrorDetail]
    request_id: UUID


class ErrorResponse(Schema):
    error: ErrorBody
