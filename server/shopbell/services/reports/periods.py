from dataclasses import dataclass, replace
from datetime import date, datetime, time, timedelta
from typing import Self
from zoneinfo import ZoneInfo

from shopbell.core.clock import get_current_time
from shopbell.models.business import Business


@dataclass(frozen=True)
class Period:
    """Consecutive calendar days in a business's time zone."""

    last_date: date
    day_count: int
    time_zone: ZoneInfo

    @property
    def first_date(self) -> date:
        return self.last_date - timedelta(days=self.day_count - 1)

    @property
    def start_time(self) -> datetime:
        return self.get_midnight(self.first_date)

    @property
    def previous(self) -> Self:
        return replace(self, last_date=self.first_date - timedelta(days=1))

    def get_midnight(self, day: date) -> datetime:
        return datetime.combine(day, time.min, self.time_zone)

    def list_dates(self) -> list[date]:
        return [self.first_date + timedelta(days=index) for index in range(self.day_count)]


def get_local_date(business: Business) -> date:
    return get_current_time().astimezone(ZoneInfo(business.time_zone)).date()


def build_period(business: Business, day_count: int) -> Period:
    """Return the period that ends today."""
    return Period(get_local_date(business), day_count, ZoneInfo(business.time_zone))
