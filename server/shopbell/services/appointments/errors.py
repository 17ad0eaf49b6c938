from datetime import datetime
from enum import StrEnum, auto
from zoneinfo import ZoneInfo

from shopbell.core.owner_text import OwnerText
from shopbell.services.refusals import RefusalError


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
    BookingRefusal.SLOT_PAST: OwnerText("That time has already passed."),
    BookingRefusal.SLOT_TOO_SOON: OwnerText("That time is too soon."),
    BookingRefusal.SLOT_TOO_FAR: OwnerText("You can book up to a year ahead."),
    BookingRefusal.SLOT_NONEXISTENT: OwnerText(
        "That time doesn't exist: the clocks go forward that day."
    ),
    BookingRefusal.SLOT_CLOSED: OwnerText("That time doesn't fit in your available hours."),
    BookingRefusal.SLOT_TAKEN: OwnerText("That time is already taken."),
    BookingRefusal.SERVICE_UNAVAILABLE: OwnerText("That service has been deleted."),
    BookingRefusal.TOO_MANY_BOOKINGS: OwnerText(
        "This customer has too many upcoming appointments."
    ),
    BookingRefusal.BOOKINGS_NOT_ALLOWED: OwnerText("This channel doesn't allow bookings in chat."),
    BookingRefusal.NOT_CHANGEABLE: OwnerText("This appointment can no longer be changed."),
}


class BookingRefusedError(RefusalError[BookingRefusal]):
    owner_messages = OWNER_MESSAGES


class SlotUnavailableError(BookingRefusedError):
    def __init__(
        self, reason: BookingRefusal, alternatives: list[datetime], time_zone: ZoneInfo
    ) -> None:
        super().__init__(reason)
        self.alternatives = alternatives
        self.time_zone = time_zone
        if alternatives:
            self.message = OwnerText(
                "{problem} Nearest free times: {starts}.",
                problem=self.message,
                starts=[start.astimezone(time_zone) for start in alternatives],
            )
