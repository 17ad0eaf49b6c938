from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from shopbell.core.schema import Schema
from shopbell.schemas.common import UNSET, Page, Title, UpdateRequest
from shopbell.schemas.locale import CurrencyCode
from shopbell.schemas.products import Amount, Description

DurationMinutes = Annotated[int, Field(ge=5, le=1440)]


class ServiceRequest(Schema):
    name: Title
    description: Description = ""
    duration_min: DurationMinutes
    price: Amount
    currency: CurrencyCode | None = Field(default=None, description="Default: the business's.")
    prepaid: bool = False


class ServiceUpdateRequest(UpdateRequest):
    name: Title = UNSET
    description: Description = UNSET
    duration_min: DurationMinutes = UNSET
    price: Amount = UNSET
    currency: CurrencyCode = UNSET
    prepaid: bool = UNSET


class ServiceResponse(Schema):
    id: UUID
    business_id: UUID
    name: str
    description: str
    duration_min: int
    price: Decimal
    currency: str
    prepaid: bool


class ServicePage(Page[ServiceResponse]):
    pass
