from datetime import datetime
from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from shopbell.core.schema import Schema
from shopbell.models.channel import ChannelKind
from shopbell.models.conversation import AttentionReason, ConversationMode, ReceiptToCheck
from shopbell.models.listing import Listing
from shopbell.models.message import FailureReason
from shopbell.schemas.channels import ChannelSummary
from shopbell.schemas.common import UNSET, Page, PageQuery, UpdateRequest
from shopbell.schemas.contacts import ContactResponse
from shopbell.schemas.messages import MessagePreview, PreviewText


class ReplySkipReason(StrEnum):
    CONTACT_BLOCKED = auto()
    BLACKLISTED = auto()
    SAVED_CONTACT = auto()
    CHANNEL_UNAVAILABLE = auto()
    CHANNEL_PAUSED = auto()
    BOT_PAUSED = auto()
    HUMAN_MODE = auto()
    AUTO_RESPONDER = auto()


class ConversationQuery(PageQuery):
    channel_kind: ChannelKind | None = None
    unread: bool | None = None
    needs_attention: bool | None = None
    updated_since: AwareDatetime | None = None


class ConversationUpdateRequest(UpdateRequest):
    unread: bool = UNSET
    mode: ConversationMode = UNSET
    needs_attention: Literal[False] = UNSET


class ConversationResponse(Schema):
    id: UUID
    business_id: UUID
    contact_id: UUID
    channel_id: UUID
    contact: ContactResponse
    channel: ChannelSummary
    listing: Listing | None
    mode: ConversationMode
    human_since: datetime | None
    bot_resumes_at: datetime | None
    unread: bool
    needs_attention: bool
    attention_reason: AttentionReason | None
    receipt_to_check: ReceiptToCheck | None = None
    attention_text: PreviewText | None = Field(description="The message that the bot handed off.")
    last_message: MessagePreview | None
    last_message_at: datetime
    last_inbound_at: datetime | None
    follow_up_sent_at: datetime | None
    updated_at: datetime


class SendRules(Schema):
    refusal_reason: FailureReason | None = Field(description="Why a send would fail right now.")
    window_closes_at: datetime | None
    text_limit: int
    accepts_single_answer: bool
    media_limits: dict[str, int] = Field(description="Maximum bytes by MIME type pattern.")


class ConversationDetailResponse(ConversationResponse):
    reply_skip_reason: ReplySkipReason | None
    send_rules: SendRules


class ConversationPage(Page[ConversationResponse]):
    pass


class InboxSummaryResponse(Schema):
    unread_count: int
    needs_attention_count: int
    bot_reply_count_today: int
