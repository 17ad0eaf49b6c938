from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shopbell.models.base import BusinessRecord
from shopbell.models.notification import Notification


class Device(BusinessRecord):
    """A signed-in phone. It is deleted with its session, which ends its pushes."""

    __tablename__ = "devices"
    __table_args__ = (Index(None, "business_id"),)

    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), unique=True
    )
    push_token: Mapped[str | None] = mapped_column(unique=True)
    language: Mapped[str] = mapped_column(default="en")
    # Values of NotificationCategory.
    muted_categories: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)


class PushDelivery(BusinessRecord):
    """One notification for one device. The row is deleted once the outcome is final."""

    __tablename__ = "push_deliveries"
    __table_args__ = (Index(None, "business_id"),)

    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), index=True
    )
    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), index=True
    )
    attempt_count: Mapped[int] = mapped_column(default=0)
    # The time of the next attempt or, once ticket_id is set, of the next receipt check.
    due_at: Mapped[datetime] = mapped_column(index=True)
    ticket_id: Mapped[str | None]
    # The token of the last attempt. The device may have registered another since.
    push_token: Mapped[str | None]

    notification: Mapped[Notification] = relationship()
    device: Mapped[Device] = relationship()
