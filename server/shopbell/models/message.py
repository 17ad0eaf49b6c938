from datetime import datetime
from enum import StrEnum, auto
from typing import TYPE_CHECKING, Any
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shopbell.core.clock import get_current_time
from shopbell.models.base import BusinessRecord
from shopbell.models.column_types import PydanticJson
from shopbell.models.media_file import MediaFile
from shopbell.models.message_details import MessageContext, MessageTemplate, ReplyTrace
from shopbell.models.search_vector import create_search_column, create_search_index

if TYPE_CHECKING:
    from shopbell.models.payment import Receipt


class MessageDirection(StrEnum):
    IN = auto()
    OUT = auto()


class MessageAuthor(StrEnum):
    CUSTOMER = auto()
    BOT = auto()
    OWNER = auto()


class MessageType(StrEnum):
    TEXT = auto()
    AUDIO = auto()
    IMAGE = auto()
    VIDEO = auto()
    FILE = auto()
    COMMENT = auto()


class MessageStatus(StrEnum):
    PENDING = auto()
    SENT = auto()
    FAILED = auto()


class FailureReason(StrEnum):
    WINDOW_CLOSED = auto()
    REPLY_LIMIT_REACHED = auto()
    RECIPIENT_UNAVAILABLE = auto()
    CHANNEL_UNAVAILABLE = auto()
    MEDIA_REJECTED = auto()
    CONTENT_REJECTED = auto()
    PROVIDER_REJECTED = auto()
    PROVIDER_UNAVAILABLE = auto()
    OUTCOME_UNKNOWN = auto()


class MediaStatus(StrEnum):
    """Progress of downloading a message's media and extracting its transcript."""

    PENDING = auto()
    READY = auto()
    NO_MODEL = auto()
    UNINTELLIGIBLE = auto()
    UNSUPPORTED = auto()
    TOO_LARGE = auto()
    FAILED = auto()


class Message(BusinessRecord):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        UniqueConstraint("conversation_id", "client_id"),
        UniqueConstraint("channel_id", "external_id"),
        Index(None, "business_id", "created_at"),
        create_search_index(),
        Index(None, "media_file_id", postgresql_where=sa.text("media_file_id IS NOT NULL")),
        Index(
            "ix_messages_pending",
            "conversation_id",
            "sequence",
            postgresql_where=sa.text("status = 'pending'"),
        ),
        Index(
            "ix_messages_pending_media",
            "created_at",
            postgresql_where=sa.text("media_status = 'pending'"),
        ),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    channel_id: Mapped[UUID] = mapped_column(ForeignKey("channels.id", ondelete="CASCADE"))
    # Position in the conversation, assigned under its row lock. New messages count up from 1.
    # Imported history decreases the sequences of older messages, to 0 and below.
    sequence: Mapped[int]
    author: Mapped[MessageAuthor]
    type: Mapped[MessageType] = mapped_column(default=MessageType.TEXT)
    text: Mapped[str | None]
    context: Mapped[MessageContext | None] = mapped_column(PydanticJson(MessageContext))
    template: Mapped[MessageTemplate | None] = mapped_column(PydanticJson(MessageTemplate))
    trace: Mapped[ReplyTrace | None] = mapped_column(PydanticJson(ReplyTrace))
    # A bot message that is not a reply, such as a confirmation. It starts no follow-up period.
    is_notice: Mapped[bool] = mapped_column(default=False, server_default=sa.false())
    is_receipt: Mapped[bool] = mapped_column(default=False, server_default=sa.false())
    external_id: Mapped[str | None]
    client_id: Mapped[UUID | None]
    sent_at: Mapped[datetime] = mapped_column(default=get_current_time)
    edited_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    media_file_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media_files.id", ondelete="SET NULL")
    )
    # What ChannelAdapter.download_media needs to fetch the file.
    media_source: Mapped[dict[str, Any] | None]
    media_status: Mapped[MediaStatus | None]
    # The transcript of audio, the description of an image or video, or the summary of a file.
    transcript: Mapped[str | None]
    search_vector: Mapped[str] = create_search_column("text", "transcript")

    status: Mapped[MessageStatus]
    failure_reason: Mapped[FailureReason | None]
    delivery_attempt_count: Mapped[int] = mapped_column(default=0)
    delivery_due_at: Mapped[datetime | None]
    # Set while a provider call is in flight.
    delivery_started_at: Mapped[datetime | None]
    # Set after an unknown outcome. An echo of the same content sent until then is this message.
    echo_deadline: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]
    read_at: Mapped[datetime | None]

    media_file: Mapped[MediaFile | None] = relationship(lazy="selectin")
    stored_receipt: Mapped["Receipt | None"] = relationship(
        back_populates="message", passive_deletes=True
    )

    @property
    def receipt(self) -> "Receipt | None":
        """Unlike stored_receipt, this makes no query for any other message."""
        return self.stored_receipt if self.is_receipt else None

    @property
    def direction(self) -> MessageDirection:
        is_inbound = self.author is MessageAuthor.CUSTOMER
        return MessageDirection.IN if is_inbound else MessageDirection.OUT

    @property
    def searchable_text(self) -> str:
        return "\n".join(filter(None, [self.text, self.transcript]))
