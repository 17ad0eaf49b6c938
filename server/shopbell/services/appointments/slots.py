"""Free slots. These functions only read, on the session that the caller passes."""

from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute, Session

from shopbell.core.clock import get_current_time
from shopbell.models.appointment import Appointment, AppointmentStatus
from shopbell.models.availability import Availability, BusyPeriod, TimeOff
from shopbell.models.business import Business
from shopbell.services.appointments.errors import BookingRefusal, SlotUnavailableError
from shopbell.services.appointments.local_times import (
    ONE_DAY,
    combine_to_utc,
    convert_to_utc,
    is_nonexistent,
    list_days,
)
from shopbell.services.appointments.schedule import (
    BOOKING_HORIZON,
    OpenPeriod,
    Period,
    PeriodSet,
    Schedule,
    build_open_period,
)
from shopbell.services.records import select_owned

MAX_YEAR_DISTANCE = 100
ALTERNATIVE_COUNT = 3
ALTERNATIVE_SEARCH_RADII = (timedelta(days=7), timedelta(days=60))
# An appointment lies within one local day. This bound keeps older rows out of the index scan.
MAX_APPOINTMENT_LENGTH = timedelta(days=2)


@dataclass(frozen=True, kw_only=True)
class SlotSearch:
    business_id: UUID
    duration_min: int
    # The appointment that is being rescheduled.
    excluded_appointment_id: UUID | None = None
    # The minimum notice does not apply to the owner.
    by_owner: bool = False
    # Lets resolve_slot accept any time from the start of today that overlaps nothing.
    ignore_hours: bool = False


class Slot(NamedTuple):
    start: datetime
    end: datetime
    blocked_until: datetime


def build_move_search(
    appointment: Appointment, *, by_owner: bool = False, ignore_hours: bool = False
) -> SlotSearch:
    return SlotSearch(
        business_id=appointment.business_id,
        duration_min=appointment.duration_min,
        excluded_appointment_id=appointment.id,
        by_owner=by_owner,
        ignore_hours=ignore_hours,
    )


def list_free_slots(
    session: Session, search: SlotSearch, first_day: date, last_day: date
) -> list[datetime]:
    """Return the free start times of the local days `first_day` to `last_day`, inclusive."""
    if is_out_of_range(first_day):
        return []
    return load_schedule(session, search, first_day, last_day).list_slots()


def resolve_slot(session: Session, search: SlotSearch, requested_start: datetime) -> Slot:
    """Return the slot, or raise SlotUnavailableError. A naive `requested_start` is local time."""
    time_zone = load_time_zone(session, search)
    if is_out_of_range(requested_start):
        now = get_current_time()
        is_past = requested_start.year < now.year
        refusal = BookingRefusal.SLOT_PAST if is_past else BookingRefusal.SLOT_TOO_FAR
        raise SlotUnavailableError(refusal, list_nearest_slots(session, search, now), time_zone)
    start = convert_to_utc(requested_start, time_zone)
    day = start.astimezone(time_zone).date()
    schedule = load_schedule(session, search, day, day)
    if search.ignore_hours and schedule.get_refusal_reason(start, schedule.find_open_period(start)):
        schedule = remove_hour_limits(schedule, day)
    period = schedule.find_open_period(start)
    reason = schedule.get_refusal_reason(start, period)
    if is_nonexistent(requested_start, time_zone):
        reason = BookingRefusal.SLOT_NONEXISTENT
    if reason or period is None:
        alternatives = list_nearest_slots(session, search, start)
        raise SlotUnavailableError(reason or BookingRefusal.SLOT_CLOSED, alternatives, time_zone)
    end = start + schedule.duration
    return Slot(start, end, end + period.buffer)


def remove_hour_limits(schedule: Schedule, day: date) -> Schedule:
    """Remove the hours, the buffer and time off, and count all of today as upcoming."""
    time_zone = schedule.time_zone
    start, end = combine_to_utc(day, time_zone), combine_to_utc(day + ONE_DAY, time_zone)
    return replace(
        schedule,
        now=combine_to_utc(schedule.now.astimezone(time_zone).date(), time_zone),
        open_periods=[OpenPeriod(start, end, buffer=timedelta(0))],
        time_off=PeriodSet([]),
    )


def list_nearest_slots(session: Session, search: SlotSearch, target: datetime) -> list[datetime]:
    """Return the free start times closest to the aware time `target`, in chronological order."""
    now = get_current_time()
    target = min(max(target, now), now + BOOKING_HORIZON)
    day = target.astimezone(load_time_zone(session, search)).date()
    for radius in ALTERNATIVE_SEARCH_RADII:
        slots = list_free_slots(session, search, day - radius, day + radius)
        if len(slots) >= ALTERNATIVE_COUNT:
            break
    return sorted(sorted(slots, key=lambda start: abs(start - target))[:ALTERNATIVE_COUNT])


def is_out_of_range(day: date) -> bool:
    """Such a day has no slot, and arithmetic on it can overflow."""
    return abs(day.year - get_current_time().year) > MAX_YEAR_DISTANCE


def load_time_zone(session: Session, search: SlotSearch) -> ZoneInfo:
    return ZoneInfo(session.get_one(Business, search.business_id).time_zone)


def load_schedule(
    session: Session, search: SlotSearch, first_day: date, last_day: date
) -> Schedule:
    business = session.get_one(Business, search.business_id)
    time_zone = ZoneInfo(business.time_zone)
    range_start = combine_to_utc(first_day, time_zone)
    range_end = combine_to_utc(last_day + ONE_DAY, time_zone)

    def load_periods(
        model: type[Appointment | BusyPeriod | TimeOff],
        end_column: InstrumentedAttribute[datetime],
        *conditions: Any,
    ) -> list[Period]:
        rows = session.execute(
            select(model.start, end_column)
            .where(model.business_id == business.id, *conditions)
            .where(model.start < range_end, end_column > range_start)
        )
        return [Period(start.astimezone(UTC), end.astimezone(UTC)) for start, end in rows]

    weekly_hours = session.scalars(select_owned(Availability, business)).all()
    return Schedule(
        duration=timedelta(minutes=search.duration_min),
        time_zone=time_zone,
        now=get_current_time(),
        minimum_notice=timedelta(minutes=0 if search.by_owner else business.minimum_notice_minutes),
        open_periods=[
            build_open_period(hours, day, time_zone)
            for day in list_days(first_day, last_day)
            for hours in weekly_hours
            if hours.weekday == day.weekday()
        ],
        time_off=PeriodSet(load_periods(TimeOff, TimeOff.end)),
        busy_periods=load_periods(BusyPeriod, BusyPeriod.end),
        appointments=load_periods(
            Appointment,
            Appointment.blocked_until,
            Appointment.start > range_start - MAX_APPOINTMENT_LENGTH,
            Appointment.status != AppointmentStatus.CANCELLED,
            Appointment.id.is_distinct_from(search.excluded_appointment_id),
        ),
    )
