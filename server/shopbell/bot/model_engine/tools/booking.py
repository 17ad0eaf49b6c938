from abc import abstractmethod
from datetime import date, datetime, time, timedelta
from typing import Annotated, Any

from pydantic import AfterValidator, BeforeValidator, Field, WithJsonSchema

from shopbell.bot.booking.appointments import AppointmentInfo
from shopbell.bot.booking.dialog import allows_bookings
from shopbell.bot.booking.state import BOOKING_DIALOG, MAX_NOTE_LENGTH
from shopbell.bot.booking.tools import BookingTarget, BookingTools
from shopbell.bot.dates.clock_times import TimeWindow
from shopbell.bot.language.answers import may_be_agreement
from shopbell.bot.model_engine.business_data import BusinessData
from shopbell.bot.model_engine.encoding import TokenBudget
from shopbell.bot.model_engine.tool import ModelTool
from shopbell.bot.retrieval.services import ServiceInfo
from shopbell.bot.tools import BotTools, ToolError
from shopbell.core.text import sanitize_text
from shopbell.services.appointments.local_times import list_days

MAX_SEARCH_LENGTH = timedelta(days=31)
VALID_YEARS = range(2000, 2100)
READ_BACK_RULE = (
    " The first call asks the customer to agree. When they agree, call it again with the same "
    "arguments."
)


def check_year(value: date) -> date:
    if value.year not in VALID_YEARS:
        raise ValueError(f"year must be from {VALID_YEARS[0]} to {VALID_YEARS[-1]}")
    return value


def describe_string(description: str) -> WithJsonSchema:
    return WithJsonSchema({"type": "string", "description": description})


# Models append "Z" to local times out of habit, and send "" for an argument that they omit.
IgnoredOffset = AfterValidator(lambda value: value.replace(tzinfo=None))
BlankAsNone = BeforeValidator(lambda value: value or None)
LocalStart = Annotated[
    datetime, AfterValidator(check_year), IgnoredOffset, describe_string("Local YYYY-MM-DDTHH:MM")
]
OptionalDay = Annotated[
    Annotated[date, AfterValidator(check_year)] | None, BlankAsNone, describe_string("YYYY-MM-DD")
]
OptionalTime = Annotated[
    Annotated[time, IgnoredOffset] | None, BlankAsNone, describe_string("HH:MM")
]


def get_service(booking: BookingTools, service_id: str) -> ServiceInfo:
    if service := booking.tools.service_index.services_by_id.get(service_id):
        return service
    raise ToolError("serviceId must be the id of one of `services`")


def get_appointment(booking: BookingTools, appointment_id: str) -> AppointmentInfo:
    for appointment in booking.appointments:
        if str(appointment.id) == appointment_id:
            return appointment
    raise ToolError("appointmentId must be the id of one of `appointments`")


class BookingModelTool(ModelTool):
    @classmethod
    def is_available(cls, tools: BotTools) -> bool:
        return allows_bookings(tools)

    def execute_call(self, data: BusinessData, budget: TokenBudget) -> dict[str, Any]:
        context = data.tools.context
        is_agreed = may_be_agreement(context.customer_text, context.language)
        text = self.call_tool(BookingTools(data.tools), is_agreed)
        return data.append_rendered_text(BOOKING_DIALOG, text)

    @abstractmethod
    def call_tool(self, booking: BookingTools, is_agreed: bool) -> str:
        """Return the text for the customer."""


class ListAvailableSlotsTool(BookingModelTool):
    description = (
        "Offer free times when the customer names no exact time. Pass serviceId for a new "
        "appointment, or appointmentId to move one. Omit the days for the earliest times."
    )

    service_id: str = ""
    appointment_id: str = ""
    first_day: OptionalDay = None
    last_day: OptionalDay = None
    earliest_time: OptionalTime = None
    latest_time: OptionalTime = None

    def call_tool(self, booking: BookingTools, is_agreed: bool) -> str:
        target: BookingTarget = (
            get_appointment(booking, self.appointment_id)
            if self.appointment_id
            else get_service(booking, self.service_id)
        )
        window = TimeWindow(self.earliest_time or time.min, self.latest_time or time.max)
        days = self.list_requested_days(booking.now.date())
        return booking.list_available_slots(target, days, window=window)

    def list_requested_days(self, today: date) -> list[date]:
        if not (self.first_day or self.last_day):
            return []
        first_day = self.first_day or today
        last_day = self.last_day or first_day
        if last_day < first_day:
            raise ToolError(f"lastDay must not precede {first_day}")
        return list_days(first_day, min(last_day, first_day + MAX_SEARCH_LENGTH))


class BookAppointmentTool(BookingModelTool):
    description = "Book one of `services` at an exact time." + READ_BACK_RULE

    service_id: str
    start: LocalStart
    note: str = Field("", max_length=MAX_NOTE_LENGTH, description="A wish to tell the owner")

    def call_tool(self, booking: BookingTools, is_agreed: bool) -> str:
        service = get_service(booking, self.service_id)
        booking.state.note = sanitize_text(self.note) or booking.state.note
        return booking.book_appointment(service, self.start, is_agreed)


class RescheduleAppointmentTool(BookingModelTool):
    description = "Move one of `appointments` to an exact time." + READ_BACK_RULE

    appointment_id: str
    start: LocalStart

    def call_tool(self, booking: BookingTools, is_agreed: bool) -> str:
        appointment = get_appointment(booking, self.appointment_id)
        return booking.reschedule_appointment(appointment, self.start, is_agreed)


class CancelAppointmentTool(BookingModelTool):
    description = "Cancel one of `appointments`." + READ_BACK_RULE

    appointment_id: str

    def call_tool(self, booking: BookingTools, is_agreed: bool) -> str:
        return booking.cancel_appointment(get_appointment(booking, self.appointment_id), is_agreed)


MODEL_TOOLS = [
    ListAvailableSlotsTool,
    BookAppointmentTool,
    RescheduleAppointmentTool,
    CancelAppointmentTool,
]
