"""The patterns of terms that name a time of day."""

from datetime import time
from typing import NamedTuple

from regex import Match


class TimeWindow(NamedTuple):
    """Both bounds are inclusive."""

    start: time = time.min
    end: time = time.max

    def contains_time(self, value: time) -> bool:
        return self.start <= value <= self.end


NOON = time(12)
MINUTES_PER_DAY = 24 * 60
MIDDLE_OF_WORKDAY_MINUTES = 13 * 60 + 30
DAY_PERIODS = {
    "morning": TimeWindow(end=time(11, 59)),
    "early_morning": TimeWindow(end=time(10)),
    "late_morning": TimeWindow(time(10), time(11, 59)),
    "lunchtime": TimeWindow(NOON, time(14)),
    "after_lunch": TimeWindow(time(14), time(20)),
    "early_afternoon": TimeWindow(time(13), time(16)),
    "late_afternoon": TimeWindow(time(16), time(18)),
    "afternoon": TimeWindow(NOON, time(17, 59)),
    # Spanish and Portuguese "tarde" lasts from lunch until dark.
    "afternoon_or_evening": TimeWindow(time(13), time(20)),
    "evening": TimeWindow(start=time(17)),
}
NUMBER_TERMS = {"one": 1, "quarter": 15, "half": 30}

HOUR = r"(?P<hour>\d\d?|one)"
MINUTES_BEFORE_HOUR = (
    r"(?P<minutes>half|quarter|\d\d?) (?:minute )?past (?:at )?"
    # "From 10 to 4" is not 3:50.
    r"|(?<!(?:from|the) (?:at )?)(?P<minutes>quarter|5|10|15|20|25) "
    r"(?:minute )?(?P<minus>to) (?:at )?"
    r"|(?P<minutes>half) "
)
MINUTES_AFTER_HOUR = (
    r"[:.](?P<minutes>\d\d)(?::00)?"
    r"|(?P<minutes>[0-5]\d)(?:(?<=at \d+)|(?= (?:am|pm|oclock)))"
    r"|(?: oclock)? (?P<minutes>[0-5]\d)"
    r"|(?<!between (?:at )?\w+)(?: oclock| hour)? (?:and|(?P<minus>minus)) (?:one )?"
    r"(?P<minutes>half|quarter|5|[1-5]\d)"
)
CLOCK_TIME = (
    r"(?:(?P<relation>after|before|between|from) )?(?P<at>at )*(?:(?:a|one) (?=quarter))?"
    rf"(?:(?:{MINUTES_BEFORE_HOUR}){HOUR}|{HOUR}(?:{MINUTES_AFTER_HOUR})?)"
    r"(?: (?P<unit>oclock|hour))?(?: (?P<meridiem>am|pm))?(?: (?P<onwards>onwards))?"
)


def read_number(term: str | None) -> int:
    return 0 if term is None else NUMBER_TERMS.get(term) or int(term)


def is_marked_as_time(match: Match[str]) -> bool:
    """False for a number that could as well be a count or a duration."""
    has_unit = match["unit"] == "oclock" or (match["unit"] and 8 <= read_number(match["hour"]) < 24)
    return bool(has_unit or match["at"] or match["minutes"] or match["meridiem"])


def read_clock_time(match: Match[str]) -> list[time]:
    """Return both readings of an hour without "am" or "pm", and none of an impossible time."""
    hour, minutes = read_number(match["hour"]), read_number(match["minutes"])
    if hour > 23 or minutes > 59:
        return []
    if match["meridiem"] and hour <= 12:
        hours = [hour % 12 + 12 * (match["meridiem"] == "pm")]
    else:
        hours = [hour] if hour >= 12 or match["hour"].startswith("0") else [hour, hour + 12]
    offset = -minutes if match["minus"] else minutes
    return [time(*divmod((60 * hour + offset) % MINUTES_PER_DAY, 60)) for hour in hours]


def select_daytime(times: list[time]) -> time:
    return min(
        times, key=lambda item: abs(60 * item.hour + item.minute - MIDDLE_OF_WORKDAY_MINUTES)
    )
