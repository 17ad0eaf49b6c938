from dataclasses import dataclass, field
from uuid import UUID

from shopbell.channels.events import Customer
from shopbell.models.message_details import MessageTemplate


@dataclass(frozen=True, kw_only=True)
class MediaContent:
    data: bytes = field(repr=False)
    mime: str
    file_name: str


@dataclass(frozen=True, kw_only=True)
class OutboundMessage:
    """One provider message: a template, a catalog with `text`, a file, or `text` alone.

    A file has no caption, because Instagram, Messenger and TikTok accept none. Text that goes
    with a file is a message of its own.
    """

    id: UUID
    recipient: Customer
    external_thread_id: str = ""
    text: str = field(default="", repr=False)
    media: MediaContent | None = None
    # A signed, expiring URL of `media`, for providers that download the file themselves.
    media_url: str | None = field(default=None, repr=False)
    template: MessageTemplate | None = None
    is_catalog: bool = False


def parse_message_id(value: object) -> UUID | None:
    """Read an echoed OutboundMessage.id. Another application's free text gives None."""
    try:
        return UUID(str(value))
    except ValueError:
        return None
