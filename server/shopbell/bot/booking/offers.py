"""Selection of the few free slots that a reply offers. Times are naive and local."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session
from werkzeug.utils import cached_property

from shopbell.bot.dates.clock_times import TimeWindow
from shopbell.core.clock import get_current_time
from shopbell.services.appointments.errors import BookingRefusal, SlotUnavailableError
from shopbell.services.appointments.local_times import (
    combine_to_utc,
    convert_to_local,
    list_days,
)
from shopbell.services.appointments.schedule import BOOKING_HORIZON, Schedule
from shopbell.services.appointments.slots import (
    ALTERNATIVE_SEARCH_RADII,
    SlotSearch,
    load_schedule,
)

OFFER_COUNT = 3
# Why some days or hours have no free slot, from the most to the least informative reason.
REFUSAL_PRECEDENCE = (
    BookingRefusal.SLOT_TAKEN,
    BookingRefusal.SLOT_TOO_SOON,
    BookingRefusal.SLOT_PAST,
)


def select_first_day(starts: Sequence[datetime]) -> list[datetime]:
    return [start for start in starts if start.date() == starts[0].date()]


def select_spread(starts: Sequence[datetime]) -> list[datetime]:
    """Return evenly spaced slots of the first day, from the earliest. Round times are preferred."""
    day_starts = select_first_day(starts)
    for interval_min in (60, 30, 1):
        later_starts = [start for start in day_starts[1:] if start.minute % interval_min == 0]
        candidates = day_starts[:1] + later_starts
        if len(candidates) >= OFFER_COUNT:
            step = (len(candidates) - 1) / (OFFER_COUNT - 1)
            return [candidates[int(index * step)] for index in range(OFFER_COUNT)]
    return list(starts[:OFFER_COUNT])


def select_nearest(starts: Sequence[datetime], value: time) -> list[datetime]:
    """Return the slots of the first day that are closest to the time of day `value`."""
    day_starts = select_first_day(starts)
    day_starts.sort(key=lambda start: abs(start - datetime.combine(start, value)))
    return sorted(day_starts[:OFFER_COUNT])


@dataclass(frozen=True)
class SlotFinder:
    session: Session
    search: SlotSearch
    time_zone: ZoneInfo
    # The current start of an appointment that moves.
    excluded_start: datetime | None

    @cached_property
    def today(self) -> date:
        return convert_to_local(get_current_time(), self.time_zone).date()

    def find_offer(
        self, days: Sequence[date], times: Sequence[time], window: TimeWindow, prefers_latest: bool
    ) -> list[datetime]:
        """Return slots that meet the request, or raise SlotUnavailableError with the next best."""
        bookable_days = [day for day in days if self.today <= day <= self.today + BOOKING_HORIZON]
        starts = (
            self.list_starts(bookable_days, times, window)
            if days
            else self.list_next_starts(self.today, times, window)
        )
        if starts and prefers_latest:
            return select_first_day(starts)[-1:]
        if starts:
            return starts[:OFFER_COUNT] if times else self.spread_over_days(starts, days)
        first_day = min(bookable_days, default=self.today)
        starts = self.list_next_starts(first_day, times, window)
        alternatives = (starts[:OFFER_COUNT] if times else select_spread(starts)) or select_nearest(
            self.list_next_starts(first_day, (), TimeWindow()), times[0] if times else window.start
        )
        reason = self.get_refusal_reason(days, times, window)
        raise SlotUnavailableError(
            reason,
            [start.replace(tzinfo=self.time_zone) for start in alternatives],
            self.time_zone,
        )

    @staticmethod
    def spread_over_days(starts: list[datetime], days: Sequence[date]) -> list[datetime]:
        """Show both days of "Friday or Saturday", but only the first free day of a week."""
        if len(days) != 2:
            return select_spread(starts)
        return [
            start
            for day in days
            for start in select_spread([start for start in starts if start.date() == day])
        ]

    def list_next_starts(
        self, first_day: date, times: Sequence[time], window: TimeWindow
    ) -> list[datetime]:
        for radius in ALTERNATIVE_SEARCH_RADII:
            if starts := self.list_starts(list_days(first_day, first_day + radius), times, window):
                return starts
        return []

    def list_starts(
        self, days: Sequence[date], times: Sequence[time], window: TimeWindow
    ) -> list[datetime]:
        reasons = self.check_starts(days, times, window)
        return sorted(
            start
            for start, reason in reasons.items()
            if reason is None and start != self.excluded_start
        )

    def check_starts(
        self, days: Sequence[date], times: Sequence[time], window: TimeWindow
    ) -> dict[datetime, BookingRefusal | None]:
        """Map each candidate start to the reason why it is not free."""
        if not days:
            return {}
        schedule = load_schedule(self.session, self.search, min(days), max(days))
        reasons = {}
        for start in self.list_candidates(schedule, days, times):
            local_start = convert_to_local(start, self.time_zone)
            is_requested = local_start.date() in days and window.contains_time(local_start.time())
            # A local time that occurs twice means its first occurrence.
            if is_requested and not local_start.fold:
                period = schedule.find_open_period(start)
                reasons[local_start] = schedule.get_refusal_reason(start, period)
        return reasons

    def list_candidates(
        self, schedule: Schedule, days: Sequence[date], times: Sequence[time]
    ) -> list[datetime]:
        return [combine_to_utc(day, self.time_zone, value) for day in days for value in times] or [
            start
            for period in schedule.open_periods
            for start in schedule.generate_candidates(period)
        ]

    def get_refusal_reason(
        self, days: Sequence[date], times: Sequence[time], window: TimeWindow
    ) -> BookingRefusal:
        if days and max(days) < self.today:
            return BookingRefusal.SLOT_PAST
        if days and max(days) > self.today + BOOKING_HORIZON:
            return BookingRefusal.SLOT_TOO_FAR
        future_days = [day for day in days if day >= self.today]
        reasons = self.check_starts(future_days, times, window).values()
        return next(
            (reason for reason in REFUSAL_PRECEDENCE if reason in reasons),
            BookingRefusal.SLOT_CLOSED,
        )
