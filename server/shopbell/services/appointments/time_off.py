"""Periods that are closed to new bookings. Existing appointments in them are kept."""

from collections.abc import Sequence
from zoneinfo import ZoneInfo

from sqlalchemy import func, select

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.errors import ConflictError, InvalidFieldError
from shopbell.core.owner_text import OwnerText
from shopbell.models.appointment import OPEN_STATUSES, Appointment
from shopbell.models.availability import TimeOff
from shopbell.models.business import Business
from shopbell.schemas.availability import (
    TimeOffRequest,
)
from shopbell.services.appointments.local_times import convert_to_utc
from shopbell.services.records import lock_business, select_owned

MAX_TIME_OFF_COUNT = 200


def list_upcoming_time_off(business: Business) -> Sequence[TimeOff]:
    statement = select_owned(TimeOff, business).where(TimeOff.end > get_current_time())
    return db.session.scalars(statement.order_by(TimeOff.start)).all()


def add_time_off(business: Business, request: TimeOffRequest) -> TimeOff:
    time_zone = ZoneInfo(business.time_zone)
    start, end = convert_to_utc(request.start, time_zone), convert_to_utc(request.end, time_zone)
    if end <= start:
        raise InvalidFieldError("end", OwnerText("Choose an end after the start."))
    if end <= get_current_time():
        raise InvalidFieldError("end", OwnerText("That time has already passed."))
    lock_business(business)
    if len(list_upcoming_time_off(business)) >= MAX_TIME_OFF_COUNT:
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
