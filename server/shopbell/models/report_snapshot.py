from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shopbell.models.base import BusinessRecord
from shopbell.models.conversation import Conversation


class TopicKind(StrEnum):
    QUESTION = auto()
    COMPLAINT = auto()


class ReportSnapshot(BusinessRecord):
    """The state of a business's TopicMention rows, which serve every report period."""

    __tablename__ = "report_snapshots"
    __table_args__ = (UniqueConstraint("business_id"),)

    generated_at: Mapped[datetime | None]
    message_count: Mapped[int] = mapped_column(default=0)
    # The time of the oldest message read, if the limit excluded older ones.
    truncated_at: Mapped[datetime | None]
    # True until a worker replaces a snapshot that a request built or invalidated.
    is_provisional: Mapped[bool] = mapped_column(default=True)
    rebuild_requested_at: Mapped[datetime | None]


class TopicMention(BusinessRecord):
    """One question or complaint in a customer's message."""

    __tablename__ = "topic_mentions"
    __table_args__ = (
        Index(None, "business_id", "sent_at"),
        Index(None, "group_id", "label_rank"),
        Index(None, "group_id", "sent_at", "id"),
    )

    # A group has no row of its own, so no label outlives the message that it quotes.
    group_id: Mapped[UUID]
    # The group's mention with the lowest rank is its label.
    label_rank: Mapped[int]
    kind: Mapped[TopicKind]
    text: Mapped[str]
    sent_at: Mapped[datetime]
    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), index=True
    )

    conversation: Mapped[Conversation] = relationship()
