from datetime import date, time
from itertools import pairwise
from uuid import UUID

from sqlalchemy.orm import Session

from shopbell.services.appointments.local_times import convert_to_local
from shopbell.services.appointments.slots import SlotSearch, load_schedule


def list_opening_hours(session: Session, business_id: UUID, day: date) -> list[tuple[time, time]]:
    """Return the local ranges of the weekly hours on `day`, less any time off."""
    schedule = load_schedule(session, SlotSearch(business_id=business_id, duration_min=0), day, day)
    time_off, time_zone = schedule.time_off, schedule.time_zone
    ranges = []
    for period in sorted(schedule.open_periods):
        bounds = {period.start, period.end, *time_off.starts, *time_off.latest_ends}
        inner_bounds = sorted(bound for bound in bounds if period.start <= bound <= period.end)
        ranges += [
            (convert_to_local(start, time_zone).time(), convert_to_local(end, time_zone).time())
            for start, end in pairwise(inner_bounds)
            if not time_off.has_overlap(start, end)
        ]
    return ranges
