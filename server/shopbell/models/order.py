from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shopbell.core.clock import get_current_time
from shopbell.core.database import Base
from shopbell.models.payment import ReceiptStatus
from shopbell.models.synced_record import SyncedRecord


class OrderStatus(StrEnum):
    DRAFT = auto()
    AWAITING_PAYMENT = auto()
    PAID = auto()
    FULFILLED = auto()
    CANCELLED = auto()


UNPAID_STATUSES = (OrderStatus.DRAFT, OrderStatus.AWAITING_PAYMENT)
PAID_STATUSES = (OrderStatus.PAID, OrderStatus.FULFILLED)


class OrderCancelReason(StrEnum):
    OWNER = auto()
    CUSTOMER = auto()
    EXPIRED = auto()


class SheetStatus(StrEnum):
    NOT_CONNECTED = auto()
    NOT_PAID = auto()
    PENDING = auto()
    SYNCED = auto()
    FAILED = auto()


class OrderItem(Base):
    """A line of an order. Its name and price are copies, so it outlives its product."""

    __tablename__ = "order_items"
    __table_args__ = (
        CheckConstraint("qty > 0", name="qty"),
        CheckConstraint("unit_price >= 0", name="unit_price"),
    )

    order_id: Mapped[UUID] = mapped_column(
        ForeignKey("orders.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    product_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("products.id", ondelete="SET NULL"), index=True
    )
    name: Mapped[str]
    qty: Mapped[int]
    unit_price: Mapped[Decimal]
    is_stock_deducted: Mapped[bool] = mapped_column(default=False)

    @property
    def total(self) -> Decimal:
        return self.unit_price * self.qty


class Order(SyncedRecord):
    __tablename__ = "orders"
    __table_args__ = (
        CheckConstraint("delivery_fee BETWEEN 0 AND total", name="total"),
        CheckConstraint("status NOT IN ('paid', 'fulfilled') OR paid_at IS NOT NULL", name="paid"),
        UniqueConstraint("business_id", "number"),
        UniqueConstraint("business_id", "client_id"),
        Index(None, "business_id", "status", "number"),
        Index(None, "business_id", "paid_at"),
        Index(
            None, "confirmation_due_at", postgresql_where=text("confirmation_due_at IS NOT NULL")
        ),
    )

    number: Mapped[int]
    is_manual: Mapped[bool] = mapped_column(default=False)
    client_id: Mapped[UUID | None]
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.DRAFT)
    currency: Mapped[str]
    delivery_fee: Mapped[Decimal]
    total: Mapped[Decimal]
    # None for pickup.
    delivery_address: Mapped[str | None]
    note: Mapped[str] = mapped_column(default="")

    paid_at: Mapped[datetime | None]
    fulfilled_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]
    cancel_reason: Mapped[OrderCancelReason | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Set while the confirmation waits for the first attempt to write the spreadsheet row.
    confirmation_due_at: Mapped[datetime | None]
    sheet_synced: Mapped[bool] = mapped_column(default=False)
    # The attributes that the owner edited since the row was last written.
    sheet_stale_fields: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")

    items: Mapped[list[OrderItem]] = relationship(
        order_by=OrderItem.position, lazy="selectin", passive_deletes="all"
    )

    @property
    def receipt_message_id(self) -> UUID | None:
        receipts = [item for item in self.receipts if item.status is not ReceiptStatus.REJECTED]
        return receipts[-1].message_id if receipts else None

    @property
    def can_restock(self) -> bool:
        has_deduction = any(item.is_stock_deducted and item.product_id for item in self.items)
        return self.status is OrderStatus.PAID and has_deduction

    @property
    def sheet_status(self) -> SheetStatus:
        if self.sheet_synced:
            return SheetStatus.SYNCED
        if self.business.sheet_id is None:
            return SheetStatus.NOT_CONNECTED
        if self.paid_at is None:
            return SheetStatus.NOT_PAID
        return SheetStatus.FAILED if self.sync_failed_at else SheetStatus.PENDING
