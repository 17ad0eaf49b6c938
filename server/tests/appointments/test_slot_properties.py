"""Slots are compared with a minute-by-minute model of the local clock."""

from dataclasses import replace
from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from zoneinfo import ZoneInfo

from hypothesis import given
from hypothesis import strategies as st

from shopbell.models.availability import Availability
from shopbell.services.appointments.schedule import Period, PeriodSet, Schedule, build_open_period

MINUTE = timedelta(minutes=1)
# Changes of 30, 60 and 120 minutes, at night and at midnight, and offsets that are not whole hours.
ZONED_DAYS = [
    ("Europe/Madrid", date(2025, 3, 30)),
    ("Europe/Madrid", date(2025, 10, 26)),
    ("America/New_York", date(2025, 3, 9)),
    ("America/New_York", date(2025, 11, 2)),
    ("America/Santiago", date(2025, 4, 5)),
    ("America/Santiago", date(2025, 9, 6)),
    ("America/Santiago", date(2025, 9, 7)),
    ("Australia/Lord_Howe", date(2025, 4, 6)),
    ("Australia/Lord_Howe", date(2025, 10, 5)),
    ("Antarctica/Troll", date(2025, 3, 30)),
    ("Asia/Kathmandu", date(2025, 6, 1)),
    ("Pacific/Kiritimati", date(2025, 6, 1)),
]
# Minutes since midnight, in steps of 15, often near the clock changes.
MINUTES_OF_DAY = (st.integers(0, 16) | st.integers(88, 96) | st.integers(0, 96)).map(
    lambda index: index * 15
)


@cache
def build_clock_table(day, time_zone):
    """Map each UTC minute around `day` to the local clock's minutes since that day's midnight."""
    midnight = datetime.combine(day, time.min)
    utc_minutes = [midnight.replace(tzinfo=UTC) + index * MINUTE for index in range(-900, 2400)]
    return {
        minute: (minute.astimezone(time_zone).replace(tzinfo=None) - midnight) // MINUTE
        for minute in utc_minutes
    }


def list_open_minutes(day, time_zone, opening_minute, closing_minute):
    """Return the UTC minutes between the first occurrences of the opening and the closing time."""
    clock_table = build_clock_table(day, time_zone)
    start_index, end_index = (
        next(index for index, value in enumerate(clock_table.values()) if value >= limit)
        for limit in (opening_minute, closing_minute)
    )
    return list(clock_table)[start_index:end_index]


@given(
    zoned_day=st.sampled_from(ZONED_DAYS),
    limits=st.sets(MINUTES_OF_DAY, min_size=2, max_size=2).map(sorted),
    duration_min=st.integers(5, 90),
    buffer_min=st.sampled_from([0, 5, 20]),
    slot_indexes=st.lists(st.integers(0, 100), min_size=1, max_size=3),
)
def test_slots_match_the_free_minutes(zoned_day, limits, duration_min, buffer_min, slot_indexes):
    time_zone, day = ZoneInfo(zoned_day[0]), zoned_day[1]
    opening_time, closing_time = (time(limit // 60 % 24, limit % 60) for limit in limits)
    hours = Availability(start=opening_time, end=closing_time, buffer_min=buffer_min)
    schedule = Schedule(
        duration=duration_min * MINUTE,
        time_zone=time_zone,
        now=datetime(2025, 1, 1, tzinfo=UTC),
        minimum_notice=timedelta(),
        open_periods=[build_open_period(hours, day, time_zone)],
        time_off=PeriodSet([]),
        appointments=[],
        busy_periods=[],
    )
    open_minutes = list_open_minutes(day, time_zone, *limits)
    free_minutes, candidates = set(open_minutes), set(open_minutes[::15])
    offsets = [index * MINUTE for index in range(duration_min + buffer_min)]

    for slot_index in slot_indexes:
        slots = schedule.list_slots()
        assert slots == sorted(
            start
            for start in candidates
            if all(start + offset in free_minutes for offset in offsets)
            and not start.astimezone(time_zone).fold
        )
        local_starts = [start.astimezone(time_zone) for start in slots]
        assert len({start.time() for start in local_starts}) == len(slots)
        assert all(start.date() == day and start.time() >= opening_time for start in local_starts)
        if not slots:
            break
        start = slots[slot_index % len(slots)]
        period = Period(start, start + len(offsets) * MINUTE)
        schedule = replace(schedule, appointments=[*schedule.appointments, period])
        free_minutes -= {start + offset for offset in offsets}
        candidates.add(period.end)
