"""A booking in progress. Both engines use it, so either can continue the other's dialog."""

from datetime import date, datetime, time
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from pydantic import BaseModel

from shopbell.bot.dates.clock_times import TimeWindow
from shopbell.bot.questions import QUESTION_KEY, PendingQuestion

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
    # The appointment to move or cancel. None for a new booking.
    appointment_id: UUID | None = None
    # What the customer has asked for so far.
    days: list[date] = []
    times: list[time] = []
    window: TimeWindow | None = None
    note: str = ""
    # The slots of the last offer, or the one that was read back.
    offered_starts: list[datetime] = []
    # The services or appointments that the pending question lists.
    option_ids: list[str] = []
    # How often the pending question has been repeated.
    reminder_count: int = 0

    def build_entries(self, name: BookingQuestion, text: str) -> dict[str, Any]:
        """Return the entries of the dialog state while the question `text` is pending."""
        question = PendingQuestion(dialog=BOOKING_DIALOG, name=name, text=text)
        return {
            BOOKING_DIALOG: self.model_dump(mode="json"),
            QUESTION_KEY: question.model_dump(mode="json"),
        }
