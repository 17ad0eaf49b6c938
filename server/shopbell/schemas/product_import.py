from decimal import Decimal
from enum import StrEnum, auto

from pydantic import Field

from shopbell.core.schema import Schema

MAX_REPORTED_ROWS = 100


class ImportAction(StrEnum):
    CREATE = auto()
    UPDATE = auto()
    UNCHANGED = auto()


class ProductImportQuery(Schema):
    dry_run: bool = Field(default=False, description="Report the result and save nothing.")


class ProductImportRow(Schema):
    row: int
    action: ImportAction
    name: str
    description: str
    price: Decimal
    currency: str
    stock: int
    unlimited: bool
    active: bool


class ProductImportProblem(Schema):
    row: int
    cell: str = Field(description='Such as "B4".')
    message: str


class ProductImportResponse(Schema):
    created_count: int
    updated_count: int
    unchanged_count: int
    error_count: int
    items: list[ProductImportRow] = Field(description=f"The first {MAX_REPORTED_ROWS} valid rows.")
    errors: list[ProductImportProblem] = Field(description=f"The first {MAX_REPORTED_ROWS}.")
    ignored_columns: list[str] = Field(description="Headers that name no product field.")
