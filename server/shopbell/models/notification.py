from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shopbell.models.base import BusinessRecord


class NotificationType(StrEnum):
    HANDOFF = auto()
    SEND_FAILED = auto()
    CHANNEL_ERROR = auto()
    COMMENT_FLAGGED = auto()
    NEW_ORDER = auto()
    RECEIPT_TO_CHECK = auto()


class Notification(BusinessRecord):
    """An event that the owner should know about."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("business_id", "type", "deduplication_key"),
        Index(None, "business_id", "created_at", "id"),
    )

    type: Mapped[NotificationType]
    deduplication_key: Mapped[str]
    conversation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), index=True
    )
    # Values for the notification's text, such as the contact's name.
    parameters: Mapped[dict[str, Any]]
    seen: Mapped[bool] = mapped_column(default=False)
