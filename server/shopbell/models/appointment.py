from datetime import datetime, timedelta
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shopbell.core.clock import get_current_time
from shopbell.models.payment import PaymentStatus
from shopbell.models.synced_record import SyncedRecord


class AppointmentStatus(StrEnum):
    PENDING_PAYMENT = auto()
    CONFIRMED = auto()
    CANCELLED = auto()
    COMPLETED = auto()


OPEN_STATUSES = (AppointmentStatus.PENDING_PAYMENT, AppointmentStatus.CONFIRMED)


class AppointmentCancelReason(StrEnum):
    OWNER = auto()
    CUSTOMER = auto()
    EXPIRED = auto()


class CalendarStatus(StrEnum):
    NOT_CONNECTED = auto()
    NO_EVENT = auto()
    PENDING = auto()
    SYNCED = auto()
    FAILED = auto()


class Appointment(SyncedRecord):
    """Its service's name and price are copies, so it outlives that service."""

    __tablename__ = "appointments"
    __table_args__ = (
        CheckConstraint('start < "end" AND "end" <= blocked_until', name="period"),
        ExcludeConstraint(
            ("business_id", "="),
            (text("tstzrange(start, blocked_until)"), "&&"),
            where=text("status <> 'cancelled'"),
            name="ex_appointments_overlap",
        ),
        UniqueConstraint("business_id", "client_id"),
        Index(None, "business_id", "start", "id"),
        Index(None, "start", postgresql_where=text("status = 'confirmed'")),
    )

    service_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("services.id", ondelete="SET NULL"), index=True
    )
    service_name: Mapped[str]
    price: Mapped[Decimal]
    currency: Mapped[str]
    client_id: Mapped[UUID | None]
    note: Mapped[str] = mapped_column(default="")

    status: Mapped[AppointmentStatus]
    cancel_reason: Mapped[AppointmentCancelReason | None]
    start: Mapped[datetime]
    end: Mapped[datetime]
    # `end` plus the buffer.
    blocked_until: Mapped[datetime]
    # When it was last confirmed or rescheduled.
    scheduled_at: Mapped[datetime] = mapped_column(default=get_current_time)
    reminder_sent_at: Mapped[datetime | None]
    calendar_event_id: Mapped[str | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def duration_min(self) -> int:
        return (self.end - self.start) // timedelta(minutes=1)

    @property
    def is_paid(self) -> bool:
        return self.payment is not None and self.payment.status is PaymentStatus.PAID

    @property
    def calendar_status(self) -> CalendarStatus:
        if self.business.calendar_id is None:
            return CalendarStatus.NOT_CONNECTED
        if self.sync_due_at is not None:
            return CalendarStatus.FAILED if self.sync_failed_at else CalendarStatus.PENDING
        return CalendarStatus.SYNCED if self.calendar_event_id else CalendarStatus.NO_EVENT
