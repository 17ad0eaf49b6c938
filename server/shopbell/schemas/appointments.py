from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from shopbell.core.owner_text import OwnerText
from shopbell.core.schema import Schema
from shopbell.models.appointment import AppointmentCancelReason, AppointmentStatus, CalendarStatus
from shopbell.schemas.availability import BusinessTime, LocalDate
from shopbell.schemas.common import CLEAN_TEXT, UNSET, Page, PageQuery, UpdateRequest
from shopbell.schemas.payments import PayableResponse, ReceiptDetailResponse

MAX_RANGE_DAYS = 92

AppointmentNote = Annotated[str, Field(max_length=500), CLEAN_TEXT]
IgnoreHours = Annotated[
    bool, Field(description="Accept a start outside the hours, in time off or earlier today.")
]


class DayRangeQuery(Schema):
    first_day: LocalDate = Field(description="In the business's time zone.")
    last_day: LocalDate = Field(description=f"Inclusive. At most {MAX_RANGE_DAYS} days in all.")

    @field_validator("last_day")
    @classmethod
    def check_range(cls, last_day: date, info: ValidationInfo) -> date:
        if not 0 <= (last_day - info.data.get("first_day", last_day)).days < MAX_RANGE_DAYS:
            raise ValueError(
                OwnerText("Choose a range of 1 to {count} days.", count=MAX_RANGE_DAYS)
            )
        return last_day


class SlotDay(Schema):
    day: date
    starts: list[datetime]


class SlotsResponse(Schema):
    items: list[SlotDay] = Field(description="Only the days that have a free slot.")


class AgendaDay(Schema):
    day: date
    appointment_count: int


class AgendaDaysResponse(Schema):
    items: list[AgendaDay] = Field(description="Days with an appointment that is not cancelled.")


class AppointmentQuery(PageQuery):
    first_day: LocalDate | None = Field(default=None, description="In the business's time zone.")
    last_day: LocalDate | None = Field(default=None, description="Inclusive.")
    status: AppointmentStatus | None = None
    exclude_cancelled: bool = False
    contact_id: UUID | None = None
    latest_first: bool = False


class AppointmentRequest(Schema):
    client_id: UUID | None = Field(
        default=None, description="Idempotency key: a repeat returns the first appointment."
    )
    service_id: UUID
    start: BusinessTime
    ignore_hours: IgnoreHours = False
    contact_id: UUID | None = None
    customer_name: Annotated[str, Field(max_length=100), CLEAN_TEXT] = Field(
        default="", description="A walk-in customer's name. Required without contactId."
    )
    note: AppointmentNote = ""
    is_paid: bool = Field(default=False, description="Confirms a prepaid service at once.")


class AppointmentUpdateRequest(UpdateRequest):
    status: Literal["confirmed", "cancelled"] = UNSET
    start: BusinessTime = UNSET
    ignore_hours: IgnoreHours = False
    note: AppointmentNote = UNSET


class AppointmentResponse(PayableResponse):
    service_id: UUID | None = Field(description="Null after the service is deleted.")
    service_name: str
    price: Decimal
    currency: str
    is_paid: bool
    start: datetime
    end: datetime
    status: AppointmentStatus
    cancel_reason: AppointmentCancelReason | None
    note: str
    calendar_event_id: str | None
    calendar_status: CalendarStatus
    reminder_sent_at: datetime | None
    updated_at: datetime


class AppointmentDetailResponse(AppointmentResponse):
    receipts: list[ReceiptDetailResponse] = Field(description="Oldest first.")
    reminder_due_at: datetime | None = Field(description="Null if no reminder is scheduled.")
    can_confirm: bool
    can_cancel: bool
    can_reschedule: bool
    can_request_payment: bool


class AppointmentPage(Page[AppointmentResponse]):
    pass
