from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shopbell.models.base import BusinessRecord
from shopbell.models.business import Business
from shopbell.models.message import Message


class NotificationType(StrEnum):
    KEYWORD = auto()
    HANDOFF = auto()
    SEND_FAILED = auto()
    CHANNEL_ERROR = auto()
    COMMENT_FLAGGED = auto()
    NEW_ORDER = auto()
    RECEIPT_TO_CHECK = auto()
    NEW_BOOKING = auto()
    BOOKING_RESCHEDULED = auto()
    BOOKING_CANCELLED = auto()
    GOOGLE_ERROR = auto()


class NotificationCategory(StrEnum):
    """What the owner can mute. Each value is also the id of an Android notification channel."""

    ORDERS = auto()
    RECEIPTS = auto()
    BOOKINGS = auto()
    HANDOFFS = auto()
    KEYWORDS = auto()
    COMMENTS = auto()
    FAILED_SENDS = auto()
    CONNECTIONS = auto()


CATEGORIES = {
    NotificationType.KEYWORD: NotificationCategory.KEYWORDS,
    NotificationType.HANDOFF: NotificationCategory.HANDOFFS,
    NotificationType.SEND_FAILED: NotificationCategory.FAILED_SENDS,
    NotificationType.CHANNEL_ERROR: NotificationCategory.CONNECTIONS,
    NotificationType.COMMENT_FLAGGED: NotificationCategory.COMMENTS,
    NotificationType.NEW_ORDER: NotificationCategory.ORDERS,
    NotificationType.RECEIPT_TO_CHECK: NotificationCategory.RECEIPTS,
    NotificationType.NEW_BOOKING: NotificationCategory.BOOKINGS,
    NotificationType.BOOKING_RESCHEDULED: NotificationCategory.BOOKINGS,
    NotificationType.BOOKING_CANCELLED: NotificationCategory.BOOKINGS,
    NotificationType.GOOGLE_ERROR: NotificationCategory.CONNECTIONS,
}


class Notification(BusinessRecord):
    """An event that the owner should know about."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("business_id", "type", "deduplication_key"),
        Index(None, "business_id", "created_at", "id"),
        Index("ix_notifications_unseen", "business_id", postgresql_where=text("NOT seen")),
    )

    type: Mapped[NotificationType]
    deduplication_key: Mapped[str]
    conversation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), index=True
    )
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
    # Values for the notification's text, such as the contact's name.
    parameters: Mapped[dict[str, Any]]
    seen: Mapped[bool] = mapped_column(default=False)

    business: Mapped[Business] = relationship()
    message: Mapped[Message | None] = relationship()
