from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from shopbell.core.schema import Schema
from shopbell.models.order import OrderCancelReason, OrderStatus, SheetStatus
from shopbell.schemas.common import CLEAN_TEXT, UNSET, Page, PageQuery, UpdateRequest
from shopbell.schemas.payments import PayableResponse, ReceiptDetailResponse

MAX_ORDER_ITEMS = 50
MAX_ITEM_QUANTITY = 10_000

OrderNote = Annotated[str, Field(max_length=500), CLEAN_TEXT]
DeliveryAddress = Annotated[str, Field(min_length=1, max_length=500), CLEAN_TEXT]


class OrderItemRequest(Schema):
    product_id: UUID
    qty: int = Field(ge=1, le=MAX_ITEM_QUANTITY)


class OrderContent(Schema):
    items: list[OrderItemRequest] = Field(min_length=1, max_length=MAX_ORDER_ITEMS)
    delivery_address: DeliveryAddress | None = Field(default=None, description="Null for pickup.")
    note: OrderNote = ""


class OrderRequest(OrderContent):
    client_id: UUID | None = Field(
        default=None, description="Idempotency key: a repeat returns the first order."
    )
    contact_id: UUID | None = None
    customer_name: Annotated[str, Field(max_length=100), CLEAN_TEXT] = Field(
        default="", description="A walk-in customer's name. Required without contactId."
    )
    status: Literal["draft", "awaiting_payment", "paid"] = Field(
        default="awaiting_payment",
        description="A contact's order stays a draft while there are no payment instructions.",
    )


class OrderUpdateRequest(UpdateRequest):
    status: OrderStatus = UNSET
    restock: bool = Field(
        default=False, description="When cancelling a paid order, return its items to stock."
    )
    note: OrderNote = UNSET
    delivery_address: DeliveryAddress = UNSET


class OrderQuery(PageQuery):
    search: Annotated[str, Field(max_length=100), CLEAN_TEXT] = Field(
        default="", description="An order number, or words of the customer's name or handle."
    )
    status: OrderStatus | None = None
    to_check: bool = Field(default=False, description="Only orders with a receipt to check.")
    contact_id: UUID | None = None


class OrderItemResponse(Schema):
    product_id: UUID | None = Field(description="Null after the product is deleted.")
    name: str
    qty: int
    unit_price: Decimal
    total: Decimal


class OrderResponse(PayableResponse):
    number: int
    status: OrderStatus
    items: list[OrderItemResponse]
    currency: str
    delivery_fee: Decimal
    total: Decimal
    delivery_address: str | None = Field(description="Null for pickup.")
    note: str
    receipt_message_id: UUID | None
    sheet_synced: bool
    sheet_status: SheetStatus
    paid_at: datetime | None
    fulfilled_at: datetime | None
    cancelled_at: datetime | None
    cancel_reason: OrderCancelReason | None
    updated_at: datetime


class OrderDetailResponse(OrderResponse):
    receipts: list[ReceiptDetailResponse] = Field(description="Oldest first.")
    next_statuses: list[OrderStatus] = Field(description="The statuses that updateOrder accepts.")
    can_restock: bool
    contact_order_count: int = Field(description="The contact's orders that are not cancelled.")


class OrderPage(Page[OrderResponse]):
    pass


class CurrencyTotal(Schema):
    amount: Decimal
    currency: str


class OrderSummaryResponse(Schema):
    paid_this_week: list[CurrencyTotal] = Field(
        description="Since Monday in the business's time zone. Its own currency is always first."
    )
    to_check_count: int
    draft_count: int
    awaiting_payment_count: int
