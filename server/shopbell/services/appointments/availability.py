"""Weekly hours and time off. Changing them leaves existing appointments as they are."""

from collections.abc import Sequence
from datetime import time
from itertools import pairwise
from zoneinfo import ZoneInfo

from babel.dates import get_day_names
from sqlalchemy import delete, func, select

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.errors import ConflictError, InvalidFieldError
from shopbell.core.owner_text import OwnerText
from shopbell.models.appointment import OPEN_STATUSES, Appointment
from shopbell.models.availability import Availability, TimeOff
from shopbell.models.business import Business
from shopbell.schemas.availability import (
    AvailabilityRequest,
    AvailabilityResponse,
    HoursRange,
    TimeOffRequest,
)
from shopbell.services.appointments.local_times import convert_to_utc
from shopbell.services.records import lock_business, select_owned

MAX_TIME_OFF_COUNT = 200


def serialize_availability(business: Business) -> AvailabilityResponse:
    rows = db.session.scalars(
        select_owned(Availability, business).order_by(Availability.weekday, Availability.start)
    )
    return AvailabilityResponse(
        items=[HoursRange.model_validate(row) for row in rows],
        minimum_notice_minutes=business.minimum_notice_minutes,
    )


def replace_availability(business: Business, request: AvailabilityRequest) -> None:
    check_ranges(request.items)
    lock_business(business)
    db.session.execute(delete(Availability).filter_by(business_id=business.id))
    db.session.add_all(
        Availability(business_id=business.id, **dict(item)) for item in request.items
    )
    if request.minimum_notice_minutes is not None:
        business.minimum_notice_minutes = request.minimum_notice_minutes


def check_ranges(ranges: list[HoursRange]) -> None:
    for index, hours in enumerate(ranges):
        if get_closing_time(hours) <= hours.start:
            raise InvalidFieldError(
                f"items.{index}.end",
                OwnerText(
                    "Choose an end after the start. Add hours past midnight to the next day."
                ),
            )
    sorted_ranges = sorted(enumerate(ranges), key=lambda item: (item[1].weekday, item[1].start))
    for (_, previous), (index, hours) in pairwise(sorted_ranges):
        if previous.weekday == hours.weekday and hours.start < get_closing_time(previous):
            raise InvalidFieldError(f"items.{index}.start", describe_overlap(hours.weekday))


def describe_overlap(weekday: int) -> OwnerText:
    return OwnerText(
        "Your hours on {day} overlap.", day=lambda locale: get_day_names(locale=locale)[weekday]
    )


def get_closing_time(hours: HoursRange) -> time:
    return time.max if hours.end == time.min else hours.end


def list_time_off(business: Business) -> Sequence[TimeOff]:
    statement = select_owned(TimeOff, business).where(TimeOff.end > get_current_time())
    return db.session.scalars(statement.order_by(TimeOff.start)).all()


def create_time_off(business: Business, request: TimeOffRequest) -> TimeOff:
    time_zone = ZoneInfo(business.time_zone)
    start, end = convert_to_utc(request.start, time_zone), convert_to_utc(request.end, time_zone)
    if end <= start:
        raise InvalidFieldError("end", OwnerText("Choose an end after the start."))
    if end <= get_current_time():
        raise InvalidFieldError("end", OwnerText("That time has already passed."))
    lock_business(business)
    if len(list_time_off(business)) >= MAX_TIME_OFF_COUNT:
        raise ConflictError(
            "time_off_limit_reached",
            OwnerText("You can plan up to {count} periods off.", count=MAX_TIME_OFF_COUNT),
        )
    time_off = TimeOff(business_id=business.id, start=start, end=end, note=request.note)
    db.session.add(time_off)
    db.session.flush()
    return time_off


def count_overlapping_appointments(time_off: TimeOff) -> int:
    statement = select(func.count()).where(
        Appointment.business_id == time_off.business_id,
        Appointment.status.in_(OPEN_STATUSES),
        Appointment.start < time_off.end,
        Appointment.end > time_off.start,
    )
    return db.session.scalars(statement).one()
