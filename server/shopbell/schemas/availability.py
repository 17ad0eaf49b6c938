from datetime import date, datetime, time
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field, PlainSerializer, WithJsonSchema

from shopbell.core.owner_text import OwnerText
from shopbell.core.schema import Schema
from shopbell.schemas.common import CLEAN_TEXT, Page

MAX_RANGE_COUNT = 70
MAX_BUFFER_MINUTES = 240
MAX_NOTICE_MINUTES = 30 * 24 * 60


def normalize_midnight(value: Any) -> Any:
    return "00:00" if value in ("24:00", "24:00:00") else value


def check_clock_time(value: time) -> time:
    if value.tzinfo or value.second or value.microsecond:
        raise ValueError(OwnerText("Enter a time like 09:30."))
    return value


def check_year(value: date) -> date:
    """Keep date arithmetic away from the limits of `datetime`."""
    if not 2000 <= value.year <= 2200:
        raise ValueError(OwnerText("Choose a year from 2000 to 2200."))
    return value


ClockTime = Annotated[
    time,
    BeforeValidator(normalize_midnight),
    AfterValidator(check_clock_time),
    PlainSerializer(lambda value: value.isoformat("minutes"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^\d{2}:\d{2}$"}),
]
LocalDate = Annotated[date, AfterValidator(check_year)]
BusinessTime = Annotated[
    datetime,
    AfterValidator(check_year),
    Field(description="Without a UTC offset, a local time in the business's time zone."),
]


class HoursRange(Schema):
    weekday: int = Field(ge=0, le=6, description="0 is Monday.")
    start: ClockTime
    end: ClockTime = Field(description="00:00 is the end of the day.")
    buffer_min: int = Field(default=0, ge=0, le=MAX_BUFFER_MINUTES)


class AvailabilityRequest(Schema):
    items: list[HoursRange] = Field(max_length=MAX_RANGE_COUNT)
    minimum_notice_minutes: int | None = Field(
        default=None, ge=0, le=MAX_NOTICE_MINUTES, description="Default: unchanged."
    )


class AvailabilityResponse(Schema):
    business_id: UUID
    items: list[HoursRange]
    minimum_notice_minutes: int = Field(description="Applies to customers, not to the owner.")


class TimeOffRequest(Schema):
    start: BusinessTime
    end: BusinessTime
    note: Annotated[str, Field(max_length=200), CLEAN_TEXT] = ""


class TimeOffResponse(Schema):
    id: UUID
    start: datetime
    end: datetime = Field(description="Exclusive.")
    note: str


class CreatedTimeOffResponse(TimeOffResponse):
    appointment_count: int = Field(description="Open appointments in this period. They stay.")


class TimeOffPage(Page[TimeOffResponse]):
    pass
