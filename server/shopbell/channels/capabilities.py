from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import timedelta
from fnmatch import fnmatch

MEGABYTE = 1024 * 1024


@dataclass(frozen=True, kw_only=True)
class ChannelCapabilities:
    """What a provider allows. Code outside channels/ reads this and never the provider's name."""

    text_limit: int
    min_text_length: int = 1
    # True where text_limit counts UTF-8 bytes instead of characters.
    limits_text_in_bytes: bool = False
    # How long after the customer's last message the business may write. None is unlimited.
    messaging_window: timedelta | None = None
    # How many messages the business may send before the customer writes again.
    max_consecutive_messages: int | None = None
    # Maximum size in bytes of an outbound file, by fnmatch pattern of its MIME type.
    media_limits: Mapping[str, int] = field(default_factory=dict)
    allows_links: bool = True
    allows_contact_details: bool = True
    allows_orders: bool = True
    allows_follow_ups: bool = True
    supports_templates: bool = False
    supports_catalog: bool = False
    # True where the customer's client is ours and receives messages over Socket.IO.
    has_visitor_socket: bool = False

    @property
    def accepts_single_answer(self) -> bool:
        return self.max_consecutive_messages == 1

    def fits_text(self, text: str) -> bool:
        return len(text.encode() if self.limits_text_in_bytes else text) <= self.text_limit

    def get_media_limit(self, mime: str) -> int:
        """Return the limit of the first pattern that matches `mime`, or 0 if it cannot be sent."""
        limits = (limit for pattern, limit in self.media_limits.items() if fnmatch(mime, pattern))
        return next(limits, 0)
