from datetime import datetime, timedelta
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shopbell.core.clock import get_current_time
from shopbell.core.schema import Schema
from shopbell.models.base import BusinessRecord
from shopbell.models.business import Business
from shopbell.models.channel import Channel
from shopbell.models.column_types import PydanticJson
from shopbell.models.contact import Contact
from shopbell.models.listing import Listing
from shopbell.models.message import Message, MessageAuthor


class ConversationMode(StrEnum):
    BOT = auto()
    HUMAN = auto()


class AttentionReason(StrEnum):
    UNSURE = auto()
    PERSON_REQUESTED = auto()
    COMPLAINT = auto()
    AUTO_RESPONDER = auto()
    REPLY_FAILED = auto()
    SEND_FAILED = auto()
    LATE_MESSAGE = auto()


class ReceiptToCheck(Schema):
    id: UUID
    message_id: UUID | None
    amount: Decimal
    currency: str


HANDOFF_REASONS = (
    AttentionReason.UNSURE,
    AttentionReason.PERSON_REQUESTED,
    AttentionReason.COMPLAINT,
)


def create_inbox_index(name: str, condition: str) -> Index:
    return Index(name, "business_id", "last_message_at", "id", postgresql_where=text(condition))


class Conversation(BusinessRecord):
    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("contact_id", "external_thread_id"),
        Index(None, "business_id", "last_message_at", "id"),
        Index(None, "channel_id", "last_message_at", "id"),
        Index(None, "business_id", "updated_at"),
        create_inbox_index("ix_conversations_unread", "unread"),
        create_inbox_index("ix_conversations_attention", "attention_reason IS NOT NULL"),
        Index(None, "business_id", postgresql_where=text("follow_up_sequence IS NOT NULL")),
        Index(None, "reply_due_at", postgresql_where=text("reply_due_at IS NOT NULL")),
        Index(None, "human_since", postgresql_where=text("human_since IS NOT NULL")),
    )

    contact_id: Mapped[UUID] = mapped_column(ForeignKey("contacts.id", ondelete="CASCADE"))
    channel_id: Mapped[UUID] = mapped_column(ForeignKey("channels.id", ondelete="CASCADE"))
    # Empty where the provider has one thread per contact.
    external_thread_id: Mapped[str] = mapped_column(default="")
    listing: Mapped[Listing | None] = mapped_column(PydanticJson(Listing))

    mode: Mapped[ConversationMode] = mapped_column(default=ConversationMode.BOT)
    human_since: Mapped[datetime | None]
    unread: Mapped[bool] = mapped_column(default=False)
    attention_reason: Mapped[AttentionReason | None]
    # The customer's message that the bot last handed to the owner.
    handoff_sequence: Mapped[int | None]
    # A copy of the newest pending receipt, so that serializing a conversation needs no query.
    receipt_to_check: Mapped[ReceiptToCheck | None] = mapped_column(PydanticJson(ReceiptToCheck))
    last_message_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_inbound_at: Mapped[datetime | None]
    follow_up_sent_at: Mapped[datetime | None]
    # The bot reply that started the current idle period, until its follow-up is sent or skipped.
    follow_up_sequence: Mapped[int | None]
    follow_ups_stopped: Mapped[bool] = mapped_column(default=False, server_default=text("false"))
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    last_sequence: Mapped[int] = mapped_column(default=0)
    last_answered_sequence: Mapped[int] = mapped_column(default=0)
    # Messages that the provider accepted since the customer last wrote.
    consecutive_sent_count: Mapped[int] = mapped_column(default=0)
    # Consecutive customer turns that look machine-written.
    automated_turn_count: Mapped[int] = mapped_column(default=0)
    dialog_state: Mapped[dict[str, Any]] = mapped_column(default=dict)

    # The pending bot reply. A reply is pending while reply_due_at is set.
    reply_due_at: Mapped[datetime | None]
    burst_started_at: Mapped[datetime | None]
    lease_token: Mapped[UUID | None]
    lease_expires_at: Mapped[datetime | None]
    reply_attempt_count: Mapped[int] = mapped_column(default=0)
    discarded_draft_count: Mapped[int] = mapped_column(default=0)

    business: Mapped[Business] = relationship(lazy="joined", innerjoin=True)
    contact: Mapped[Contact] = relationship(lazy="joined", innerjoin=True)
    channel: Mapped[Channel] = relationship(lazy="joined", innerjoin=True)
    last_message: Mapped[Message | None] = relationship(
        primaryjoin=lambda: (
            (Message.conversation_id == Conversation.id)
            & (Message.sequence == Conversation.last_sequence)
        ),
        viewonly=True,
    )
    handoff_message: Mapped[Message | None] = relationship(
        primaryjoin=lambda: (
            (Message.conversation_id == Conversation.id)
            & (Message.sequence == Conversation.handoff_sequence)
            & (Message.author == MessageAuthor.CUSTOMER)
        ),
        viewonly=True,
    )

    @property
    def attention_text(self) -> str | None:
        if self.attention_reason not in HANDOFF_REASONS or self.handoff_message is None:
            return None
        return self.handoff_message.text or self.handoff_message.transcript

    @property
    def needs_attention(self) -> bool:
        return self.attention_reason is not None

    @property
    def bot_resumes_at(self) -> datetime | None:
        if self.human_since is None or self.business.takeover_minutes == 0:
            return None
        return self.human_since + timedelta(minutes=self.business.takeover_minutes)
