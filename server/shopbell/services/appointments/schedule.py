"""The rules that decide whether a time is free. All times are UTC, and nothing here queries."""

from bisect import bisect_left
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from functools import cached_property
from itertools import accumulate
from typing import NamedTuple
from zoneinfo import ZoneInfo

from shopbell.models.availability import Availability
from shopbell.services.appointments.errors import BookingRefusal
from shopbell.services.appointments.local_times import ONE_DAY, combine_to_utc

SLOT_INTERVAL = timedelta(minutes=15)
BOOKING_HORIZON = timedelta(days=365)


class Period(NamedTuple):
    start: datetime
    # Exclusive.
    end: datetime


class OpenPeriod(NamedTuple):
    start: datetime
    end: datetime
    buffer: timedelta


class PeriodSet:
    """Periods that can overlap each other, with a logarithmic overlap test."""

    def __init__(self, periods: Iterable[Period]) -> None:
        sorted_periods = sorted(periods)
        self.starts = [period.start for period in sorted_periods]
        self.latest_ends = list(accumulate((period.end for period in sorted_periods), max))

    def has_overlap(self, start: datetime, end: datetime) -> bool:
        earlier_count = bisect_left(self.starts, end)
        return earlier_count > 0 and self.latest_ends[earlier_count - 1] > start


def build_open_period(hours: Availability, day: date, time_zone: ZoneInfo) -> OpenPeriod:
    end_day = day + ONE_DAY if hours.end == time.min else day
    return OpenPeriod(
        combine_to_utc(day, time_zone, hours.start),
        combine_to_utc(end_day, time_zone, hours.end),
        timedelta(minutes=hours.buffer_min),
    )


@dataclass(frozen=True, kw_only=True)
class Schedule:
    """Some days of a business, as they apply to an appointment that lasts `duration`."""

    duration: timedelta
    time_zone: ZoneInfo
    now: datetime
    minimum_notice: timedelta
    open_periods: list[OpenPeriod]
    time_off: PeriodSet
    # Each one includes its buffer.
    appointments: list[Period]
    busy_periods: list[Period]

    @cached_property
    def taken_periods(self) -> PeriodSet:
        return PeriodSet(self.appointments + self.busy_periods)

    def list_slots(self) -> list[datetime]:
        return sorted(
            {
                start
                for period in self.open_periods
                for start in self.generate_candidates(period)
                if self.get_refusal_reason(start, period) is None
                # When clocks go back, two slots would have the same local time.
                and not start.astimezone(self.time_zone).fold
            }
        )

    def generate_candidates(self, period: OpenPeriod) -> Iterator[datetime]:
        """Yield the regular starts, and those that follow an appointment without a gap."""
        for index in range((period.end - period.start) // SLOT_INTERVAL + 1):
            yield period.start + index * SLOT_INTERVAL
        yield from (end for _, end in self.appointments if period.start < end < period.end)

    def find_open_period(self, start: datetime) -> OpenPeriod | None:
        return next((item for item in self.open_periods if item.start <= start < item.end), None)

    def get_refusal_reason(
        self, start: datetime, period: OpenPeriod | None
    ) -> BookingRefusal | None:
        if start < self.now:
            return BookingRefusal.SLOT_PAST
        if start < self.now + self.minimum_notice:
            return BookingRefusal.SLOT_TOO_SOON
        if start > self.now + BOOKING_HORIZON:
            return BookingRefusal.SLOT_TOO_FAR
        if period is None:
            return BookingRefusal.SLOT_CLOSED
        blocked_until = start + self.duration + period.buffer
        if blocked_until > period.end or self.time_off.has_overlap(start, blocked_until):
            return BookingRefusal.SLOT_CLOSED
        return (
            BookingRefusal.SLOT_TAKEN
            if self.taken_periods.has_overlap(start, blocked_until)
            else None
        )
