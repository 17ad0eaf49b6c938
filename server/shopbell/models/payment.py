from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from shopbell.core.clock import get_current_time
from shopbell.models.base import BusinessRecord
from shopbell.models.business import Business
from shopbell.models.channel import Channel
from shopbell.models.contact import Contact
from shopbell.models.conversation import Conversation
from shopbell.models.media_file import MediaFile
from shopbell.models.message import Message


class PaymentKind(StrEnum):
    ORDER = auto()
    APPOINTMENT = auto()


class PaymentStatus(StrEnum):
    DUE = auto()
    PAID = auto()
    CANCELLED = auto()


class ReceiptStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()


class Payment(BusinessRecord):
    """An amount that a customer owes for one order or appointment, which is its subject."""

    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount >= 0", name="amount"),
        Index(None, "business_id"),
        Index(None, "due_at", postgresql_where=text("status = 'due'")),
    )

    kind: Mapped[PaymentKind]
    subject_id: Mapped[UUID]
    # Names the subject in any language: "#1042", or a service's name.
    label: Mapped[str]
    conversation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("conversations.id", ondelete="SET NULL"), index=True
    )
    amount: Mapped[Decimal]
    currency: Mapped[str]
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.DUE)
    # When the customer was last asked for a receipt.
    requested_at: Mapped[datetime] = mapped_column(default=get_current_time)
    due_at: Mapped[datetime]
    # The upper bound of due_at, such as an appointment's start.
    max_due_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]

    receipts: Mapped[list["Receipt"]] = relationship(
        back_populates="payment",
        foreign_keys="Receipt.payment_id",
        order_by="Receipt.created_at",
        lazy="selectin",
        passive_deletes="all",
    )

    @property
    def pending_receipts(self) -> list["Receipt"]:
        return [receipt for receipt in self.receipts if receipt.status is ReceiptStatus.PENDING]


class Receipt(BusinessRecord):
    __tablename__ = "receipts"
    __table_args__ = (
        Index(None, "business_id", "sha256"),
        Index("ix_receipts_pending", "business_id", postgresql_where=text("status = 'pending'")),
    )

    payment_id: Mapped[UUID] = mapped_column(
        ForeignKey("payments.id", ondelete="CASCADE"), index=True
    )
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="SET NULL"), unique=True
    )
    status: Mapped[ReceiptStatus] = mapped_column(default=ReceiptStatus.PENDING)
    reviewed_at: Mapped[datetime | None]
    # Outlives the file, so that deleting the message does not hide a later reuse.
    sha256: Mapped[str | None]
    reused_from_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("payments.id", ondelete="SET NULL"), index=True
    )

    payment: Mapped[Payment] = relationship(
        back_populates="receipts", foreign_keys=payment_id, lazy="joined", innerjoin=True
    )
    reused_from: Mapped[Payment | None] = relationship(foreign_keys=reused_from_id)
    message: Mapped[Message | None] = relationship(back_populates="stored_receipt")

    @property
    def media_file(self) -> MediaFile | None:
        return self.message.media_file if self.message else None


class PayableRecord(BusinessRecord):
    """The subject of a payment. It outlives its contact, and a walk-in customer has none."""

    __abstract__ = True

    contact_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("contacts.id", ondelete="SET NULL"), index=True
    )
    conversation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("conversations.id", ondelete="SET NULL"), index=True
    )
    payment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("payments.id", ondelete="SET NULL"), unique=True
    )
    walk_in_name: Mapped[str] = mapped_column(default="")

    @declared_attr
    def business(self) -> Mapped[Business]:
        return relationship(Business)

    @declared_attr
    def contact(self) -> Mapped[Contact | None]:
        return relationship(Contact)

    @declared_attr
    def conversation(self) -> Mapped[Conversation | None]:
        return relationship(Conversation)

    @declared_attr
    def payment(self) -> Mapped[Payment | None]:
        # A join would return the row as it was before the wait for this record's lock.
        return relationship(Payment, lazy="selectin")

    @property
    def customer_name(self) -> str:
        return self.contact.display_name if self.contact else self.walk_in_name

    @property
    def channel(self) -> Channel | None:
        return self.contact.channel if self.contact else None

    @property
    def receipts(self) -> list[Receipt]:
        return self.payment.receipts if self.payment else []

    @property
    def has_receipt_to_check(self) -> bool:
        return bool(self.payment and self.payment.pending_receipts)

    @property
    def payment_due_at(self) -> datetime | None:
        payment = self.payment
        if payment is None or payment.status is not PaymentStatus.DUE or payment.pending_receipts:
            return None
        return payment.due_at
