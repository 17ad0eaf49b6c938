from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, WithJsonSchema

from shopbell.core.schema import Schema
from shopbell.models.product import LOW_STOCK_THRESHOLD, MAX_STOCK
from shopbell.schemas.common import CLEAN_TEXT, UNSET, Page, PageQuery, Title, UpdateRequest
from shopbell.schemas.locale import CurrencyCode
from shopbell.schemas.media import MediaFileResponse, UploadedFile

Amount = Annotated[
    Decimal,
    Field(ge=0, lt=10**12),
    WithJsonSchema({"type": "string", "pattern": r"^\d{1,12}(\.\d+)?$"}),
]
StockCount = Annotated[int, Field(ge=0, le=MAX_STOCK)]
Description = Annotated[str, Field(max_length=2000), CLEAN_TEXT]


class ProductQuery(PageQuery):
    search: Annotated[str, Field(max_length=200), CLEAN_TEXT] = Field(
        default="", description="Words of the name, in any order, ignoring case and accents."
    )
    low_stock: bool = Field(default=False, description="Only products with isLowStock.")
    orderable: bool = Field(default=False, description="Only active products that are in stock.")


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


class StockAdjustmentRequest(Schema):
    delta: int = Field(ge=-MAX_STOCK, le=MAX_STOCK, description="Added to the current stock.")


class ProductFileForm(Schema):
    file: UploadedFile


class ProductResponse(Schema):
    id: UUID
    business_id: UUID
    name: str
    description: str
    price: Decimal
    currency: str
    stock: int
    reserved: int = Field(description="Units in orders that await payment.")
    available_quantity: int | None = Field(description="Stock minus reserved. Null if unlimited.")
    is_low_stock: bool = Field(description=f"At most {LOW_STOCK_THRESHOLD} units are available.")
    unlimited: bool
    active: bool
    image: MediaFileResponse | None
    updated_at: datetime


class ProductPage(Page[ProductResponse]):
    pass
