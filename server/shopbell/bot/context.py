"""What a reply engine reads. Plain values, so that no database connection is held."""

from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import BaseModel, ConfigDict

from shopbell.channels.capabilities import ChannelCapabilities
from shopbell.core.clock import get_current_time
from shopbell.models.business import Character
from shopbell.models.channel import ChannelKind
from shopbell.models.listing import Listing
from shopbell.models.message import MediaStatus, MessageAuthor, MessageType
from shopbell.models.message_details import MessageContext
from shopbell.services.appointments.local_times import convert_to_local
from shopbell.services.localization import Localizer

MAX_CUSTOMER_TEXT_LENGTH = 2000


def truncate_middle(text: str) -> str:
    """Keep the start and the end of a long `text`, where its question usually is."""
    if len(text) <= MAX_CUSTOMER_TEXT_LENGTH:
        return text
    part_length = (MAX_CUSTOMER_TEXT_LENGTH - 1) // 2
    return f"{text[:part_length]}\n{text[-part_length:]}"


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
    delivery_enabled: bool
    delivery_fee: Decimal


class HistoryMessage(BaseModel):
    model_config = ConfigDict(from_attributes=True, frozen=True)

    author: MessageAuthor
    type: MessageType = MessageType.TEXT
    text: str | None = None
    transcript: str | None = None
    media_status: MediaStatus | None = None
    context: MessageContext | None = None

    @property
    def customer_text(self) -> str:
        """What the author typed or said. A description of an image or file is not included."""
        is_speech = self.type is MessageType.AUDIO and self.media_status in (
            None,
            MediaStatus.READY,
        )
        parts = (self.text, self.transcript if is_speech else None)
        return truncate_middle("\n".join(filter(None, parts)))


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
    # The value of Localizer.translations for `language`.
    translations: dict[str, str] = field(default_factory=dict)
    # Earlier messages, oldest first.
    history: list[HistoryMessage] = field(default_factory=list)
    # The customer's messages that this reply answers, oldest first.
    unanswered: list[HistoryMessage]
    dialog_state: dict[str, Any] = field(default_factory=dict)
    is_first_reply: bool = False
    listing: Listing | None = None
    # True for a reply to a public comment.
    is_public: bool = False

    @property
    def customer_text(self) -> str:
        texts = (message.customer_text for message in self.unanswered)
        return truncate_middle("\n".join(filter(None, texts)))

    @property
    def local_time(self) -> datetime:
        """The current time at the business, naive."""
        return convert_to_local(get_current_time(), ZoneInfo(self.business.time_zone))

    @property
    def localizer(self) -> Localizer:
        business = self.business
        return Localizer(
            self.language,
            business.character_id,
            self.customer_name,
            business.language,
            self.translations,
        )

    @property
    def disclosure(self) -> str:
        """The sentence that tells a new contact that a bot answers, or "" if none is due."""
        if self.is_public or not (self.is_first_reply and self.business.disclose_bot):
            return ""
        return self.localizer.render_text("replies.disclosure", business=self.business.name)
