"""What a reply engine reads. Plain values, so that no database connection is held."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from pydantic import BaseModel, ConfigDict

from shopbell.channels.capabilities import ChannelCapabilities
from shopbell.models.business import Character
from shopbell.models.channel import ChannelKind
from shopbell.models.listing import Listing
from shopbell.models.message import MediaStatus, MessageAuthor, MessageType
from shopbell.models.message_details import MessageContext


class BusinessProfile(BaseModel):
    model_config = ConfigDict(from_attributes=True, frozen=True)

    id: UUID
    name: str
    language: str
    time_zone: str
    currency: str
    character_id: Character
    instructions: str
    payment_instructions: str
    disclose_bot: bool
    catalog_enabled: bool


class HistoryMessage(BaseModel):
    model_config = ConfigDict(from_attributes=True, frozen=True)

    author: MessageAuthor
    type: MessageType = MessageType.TEXT
    text: str | None = None
    transcript: str | None = None
    media_status: MediaStatus | None = None
    context: MessageContext | None = None


@dataclass(frozen=True, kw_only=True)
class ReplyContext:
    business: BusinessProfile
    channel_kind: ChannelKind
    capabilities: ChannelCapabilities
    # None in a preview and for a public comment.
    contact_id: UUID | None = None
    # The contact's display name, possibly blank.
    customer_name: str = ""
    # The contact's last known language, else the business's. draft_reply replaces it with the
    # language of `unanswered` before an engine runs.
    language: str
    # Earlier messages, oldest first.
    history: list[HistoryMessage] = field(default_factory=list)
    # The customer's messages that this reply answers, oldest first.
    unanswered: list[HistoryMessage]
    dialog_state: dict[str, Any] = field(default_factory=dict)
    is_first_reply: bool = False
    listing: Listing | None = None
    # True for a reply to a public comment.
    is_public: bool = False
