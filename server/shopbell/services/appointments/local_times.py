"""Conversion of a business's local times to UTC."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

ONE_DAY = timedelta(days=1)


def is_nonexistent(value: datetime, time_zone: ZoneInfo) -> bool:
    """Return whether `value` is a naive time that a clock change skips in `time_zone`."""
    if value.tzinfo is not None:
        return False
    round_trip = value.replace(tzinfo=time_zone).astimezone(UTC).astimezone(time_zone)
    return round_trip.replace(tzinfo=None) != value


def convert_to_utc(value: datetime, time_zone: ZoneInfo) -> datetime:
    """Truncate `value` to the minute, and read a naive one in `time_zone`.

    A repeated time is its first occurrence, and a skipped time is the instant of the clock change.
    """
    value = value.replace(second=0, microsecond=0)
    while is_nonexistent(value, time_zone):
        value += timedelta(minutes=1)
    return value.replace(tzinfo=value.tzinfo or time_zone).astimezone(UTC)


def convert_to_local(value: datetime, time_zone: ZoneInfo) -> datetime:
    """Return the naive local time of the aware `value`."""
    return value.astimezone(time_zone).replace(tzinfo=None)


def combine_to_utc(day: date, time_zone: ZoneInfo, clock_time: time = time.min) -> datetime:
    return convert_to_utc(datetime.combine(day, clock_time), time_zone)


def list_days(first_day: date, last_day: date) -> list[date]:
    return [first_day + index * ONE_DAY for index in range((last_day - first_day).days + 1)]
