from datetime import datetime
from enum import StrEnum, auto
from zoneinfo import ZoneInfo

from babel.dates import format_datetime

from shopbell.core.errors import ConflictError


class BookingRefusal(StrEnum):
    SLOT_PAST = auto()
    SLOT_TOO_SOON = auto()
    SLOT_TOO_FAR = auto()
    SLOT_NONEXISTENT = auto()
    SLOT_CLOSED = auto()
    SLOT_TAKEN = auto()
    SERVICE_UNAVAILABLE = auto()
    TOO_MANY_BOOKINGS = auto()
    BOOKINGS_NOT_ALLOWED = auto()
    NOT_CHANGEABLE = auto()


OWNER_MESSAGES = {
    BookingRefusal.SLOT_PAST: "That time has already passed.",
    BookingRefusal.SLOT_TOO_SOON: "That time is too soon.",
    BookingRefusal.SLOT_TOO_FAR: "You can book up to a year ahead.",
    BookingRefusal.SLOT_NONEXISTENT: "That time doesn't exist: the clocks go forward that day.",
    BookingRefusal.SLOT_CLOSED: "That time doesn't fit in your available hours.",
    BookingRefusal.SLOT_TAKEN: "That time is already taken.",
    BookingRefusal.SERVICE_UNAVAILABLE: "That service has been deleted.",
    BookingRefusal.TOO_MANY_BOOKINGS: "This customer has too many upcoming appointments.",
    BookingRefusal.BOOKINGS_NOT_ALLOWED: "This channel doesn't allow bookings in chat.",
    BookingRefusal.NOT_CHANGEABLE: "This appointment can no longer be changed.",
}


class BookingRefusedError(ConflictError):
    """Raised before anything is written, so the transaction stays usable."""

    def __init__(self, reason: BookingRefusal) -> None:
        super().__init__(reason.value, OWNER_MESSAGES[reason])
        self.reason = reason


class SlotUnavailableError(BookingRefusedError):
    def __init__(
        self, reason: BookingRefusal, alternatives: list[datetime], time_zone: ZoneInfo
    ) -> None:
        super().__init__(reason)
        self.alternatives = alternatives
        self.time_zone = time_zone
        labels = [
            format_datetime(start, "EEE d MMM 'at' HH:mm", time_zone, "en")
            for start in alternatives
        ]
        if labels:
            self.message += f" Nearest free times: {', '.join(labels)}."
