from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, WithJsonSchema

from shopbell.core.schema import Schema
from shopbell.schemas.common import CLEAN_TEXT, UNSET, Page, Title, UpdateRequest
from shopbell.schemas.locale import CurrencyCode

Amount = Annotated[
    Decimal,
    Field(ge=0, lt=10**12),
    WithJsonSchema({"type": "string", "pattern": r"^\d{1,12}(\.\d+)?$"}),
]
StockCount = Annotated[int, Field(ge=0, le=10**9)]
Description = Annotated[str, Field(max_length=2000), CLEAN_TEXT]


class ProductRequest(Schema):
    name: Title
    description: Description = ""
    price: Amount
    currency: CurrencyCode | None = Field(default=None, description="Default: the business's.")
    stock: StockCount = 0
    unlimited: bool = False
    active: bool = True


class ProductUpdateRequest(UpdateRequest):
    name: Title = UNSET
    description: Description = UNSET
    price: Amount = UNSET
    currency: CurrencyCode = UNSET
    stock: StockCount = UNSET
    unlimited: bool = UNSET
    active: bool = UNSET


class ProductResponse(Schema):
    id: UUID
    name: str
    description: str
    price: Decimal
    currency: str
    stock: int
    unlimited: bool
    active: bool


class ProductPage(Page[ProductResponse]):
    pass
