"""A booking in progress. Both engines use it, so either can continue the other's dialog."""

from datetime import date, datetime, time
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from pydantic import BaseModel

from shopbell.bot.dates.clock_times import TimeWindow
from shopbell.bot.questions import PendingQuestion

BOOKING_DIALOG = "booking"
MAX_NOTE_LENGTH = 500


class BookingQuestion(StrEnum):
    SERVICE = auto()
    APPOINTMENT_TO_MOVE = auto()
    APPOINTMENT_TO_CANCEL = auto()
    TIME = auto()
    SLOT = auto()
    CONFIRM_START = auto()
    CONFIRM_CANCELLATION = auto()


class BookingState(BaseModel):
    """Every time is naive, in the business's time zone."""

    service_id: str | None = None
    # The services of further appointments, each directly after the previous one.
    added_service_ids: list[str] = []
    # The candidates for each appointment, while the bot asks which one the customer means.
    service_choices: list[list[str]] = []
    # The appointment to move or cancel. None for a new booking.
    appointment_id: UUID | None = None
    # What the customer has asked for so far.
    days: list[date] = []
    times: list[time] = []
    window: TimeWindow | None = None
    note: str = ""
    # The slots of the last offer, or the one that was read back.
    offered_starts: list[datetime] = []
    # The appointments that the pending question lists.
    option_ids: list[str] = []
    # How often the pending question has been repeated.
    reminder_count: int = 0

    @property
    def service_ids(self) -> list[str]:
        return [self.service_id, *self.added_service_ids] if self.service_id else []

    def build_entries(self, name: BookingQuestion, text: str) -> dict[str, Any]:
        """Return the entries of the dialog state while the question `text` is pending."""
        return PendingQuestion(dialog=BOOKING_DIALOG, name=name, text=text).build_entries(self)
