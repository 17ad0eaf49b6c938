"""The patterns of terms that name days. Each reader returns every day that its match can mean."""

from calendar import SATURDAY, monthrange
from collections.abc import Callable
from datetime import date, datetime, time, timedelta
from functools import lru_cache
from threading import Lock
from typing import Literal

from dateparser.date import DateDataParser
from regex import Match

from shopbell.bot.dates.terms import MONTHS, WEEKDAYS
from shopbell.services.appointments.local_times import ONE_DAY, list_days
from shopbell.services.localization import load_topic

DayReader = Callable[[Match[str], date, str], list[date]]
DateOrder = Literal["DMY", "MDY", "YMD"]

ONE_WEEK = timedelta(weeks=1)
# A date without a year that passed this recently is a past date, not one of next year.
RECENT_PAST = timedelta(days=30)
NEAR_FUTURE = timedelta(days=92)
# Arithmetic on more distant days, such as 9999-12-31, can overflow.
MAX_YEAR_DISTANCE = 100
WEEKDAY = f"(?P<weekday>{'|'.join(WEEKDAYS)})"
MONTH = f"(?P<month>{'|'.join(MONTHS)})"
DAY = r"(?P<day>\d{1,2})"
DAY_PREFIX = f"(?:(?:this |next )?{WEEKDAY} (?:, )?)?(?:the )?(?:day )?"
YEAR = r"(?: (?:, |of )?(?P<year>20\d\d))?"
WEEK = "(?P<week>this|next) week"
OFFSET = r"(?P<offset>(?:\d{1,3}|one|a) (?:day|week|month))"
IN_WEEKS = r"in (?P<count>\d\d?) week"
NOT_AN_HOUR = r"(?! (?:am|pm|oclock|hour|past|minus|dash|\d\d|and half|to at)\b)"
PART = "(?P<part>start|middle|end) (?:of |the ){0,2}"
# Indexes of the days of a week, and of a month.
WEEK_PARTS = {"start": slice(0, 3), "middle": slice(1, 4), "end": slice(3, 6)}
MONTH_PARTS = {"start": slice(0, 10), "middle": slice(10, 20), "end": slice(-8, None)}
ALL_DAYS = slice(None)
# dateparser keeps its settings in shared objects.
parser_lock = Lock()


@lru_cache(maxsize=1024)
def parse_date_text(text: str, base_day: date, order: DateOrder = "DMY") -> datetime | None:
    """Parse English `text`. A date without a year is the first one after `base_day`."""
    with parser_lock:
        parser = DateDataParser(
            languages=["en"],
            settings={
                "RELATIVE_BASE": datetime.combine(base_day, time.min),
                "PREFER_DATES_FROM": "future",
                "DATE_ORDER": order,
            },
        )
        return parser.get_date_data(text).date_obj


def parse_days(text: str, base_day: date, order: DateOrder = "DMY") -> list[date]:
    value = parse_date_text(text, base_day, order)
    return [value.date()] if value else []


def read_relative_day(match: Match[str], today: date, language: str) -> list[date]:
    return parse_days(f"in {match['offset']}" if match["offset"] else match[0], today)


def read_numeric_date(match: Match[str], today: date, language: str) -> list[date]:
    if match["year"]:
        days_with_year = parse_days(match["date"], today, "YMD")
        return [day for day in days_with_year if abs(day.year - today.year) <= MAX_YEAR_DISTANCE]
    first_number, second_number = int(match["first"]), int(match["second"])
    days = {
        day
        for order in load_topic(language, "dates").get("date_orders", ["DMY"])
        for day in parse_days(match["date"], today - RECENT_PAST, order)
        # dateparser reads an impossible day as a year.
        if {day.day, day.month} == {first_number, second_number}
    }
    matching_days = {day for day in days if WEEKDAYS[day.weekday()] == match["weekday"]}
    near_days = {day for day in days if today <= day <= today + NEAR_FUTURE}
    return add_conflicting_weekday(sorted(matching_days or near_days or days), match, today)


def read_calendar_date(match: Match[str], today: date, language: str) -> list[date]:
    text = f"{match['day']} {match['month']} {match['year'] or ''}"
    days = [day for day in parse_days(text, today - RECENT_PAST) if day.day == int(match["day"])]
    return add_conflicting_weekday(days, match, today)


def read_day_of_month(match: Match[str], today: date, language: str) -> list[date]:
    days = [
        day
        for day in list_days(today, today + NEAR_FUTURE)
        if day.day == int(match["day"]) and not (match["next"] and day.month == today.month)
    ]
    return add_conflicting_weekday(days[:1], match, today)


def add_conflicting_weekday(days: list[date], match: Match[str], today: date) -> list[date]:
    """Return both readings of "Friday the 12th" if the 12th is no Friday."""
    if len(days) != 1 or not match["weekday"]:
        return days
    nearest_days = parse_days(match["weekday"], max(days[0] - 4 * ONE_DAY, today - ONE_DAY))
    return sorted({*days, *nearest_days})


def list_week_days(today: date, week: str | None) -> list[date]:
    monday = today - today.weekday() * ONE_DAY + (week == "next") * ONE_WEEK
    return list_days(monday, monday + 6 * ONE_DAY)


def read_weekday(match: Match[str], today: date, language: str) -> list[date]:
    """Only "this Monday" can be today. "Next Monday" is in the next calendar week."""
    if match["week"] == "next":
        return [list_week_days(today, "next")[WEEKDAYS.index(match["weekday"])]]
    return parse_days(match["weekday"], today - ONE_DAY if match["week"] else today)


def read_weekday_with_offset(match: Match[str], today: date, language: str) -> list[date]:
    """Read "a week on Friday" and "Friday in 2 weeks"."""
    if not match["count"]:
        return parse_days(match["weekday"], today + ONE_WEEK)
    week_days = list_week_days(today + int(match["count"]) * ONE_WEEK, None)
    return [week_days[WEEKDAYS.index(match["weekday"])]]


def read_workdays(match: Match[str], today: date, language: str) -> list[date]:
    return [day for day in list_days(today, today + 2 * ONE_WEEK) if day.weekday() < SATURDAY]


def read_week(match: Match[str], today: date, language: str) -> list[date]:
    """A part of this week that has passed means that of the next week."""
    part = slice(5, 7) if match["weekend"] else WEEK_PARTS.get(match["part"], ALL_DAYS)
    days = [day for day in list_week_days(today, match["week"])[part] if day >= today]
    return days or list_week_days(today, "next")[part]


def read_month(match: Match[str], today: date, language: str) -> list[date]:
    relative_month = today.month % 12 + 1 if match["next"] else today.month
    month = MONTHS.index(match["month"]) + 1 if match["month"] else relative_month
    year = today.year + (month < today.month)
    _, day_count = monthrange(year, month)
    days = list_days(date(year, month, 1), date(year, month, day_count))
    days = days[MONTH_PARTS.get(match["part"], ALL_DAYS)]
    return [day for day in days if day >= today] or days


# In order of precedence.
DAY_PATTERNS: dict[str, DayReader] = {
    rf"{DAY_PREFIX}(?P<date>(?P<year>\d{{4}})[-/]\d\d?[-/]\d\d?"
    r"|(?P<first>\d\d?)(?:/(?P<second>\d\d?)|[-/.](?P<second>\d\d?)[-/.](?:20)?\d\d))": (
        read_numeric_date
    ),
    rf"{DAY_PREFIX}(?<!at ){DAY}(?: n?th)?(?: of)? {MONTH}(?! \d\d? th){YEAR}": read_calendar_date,
    rf"{DAY_PREFIX}{MONTH} (?:the )?{DAY}(?: n?th|(?! (?:am|pm|oclock))){YEAR}": read_calendar_date,
    rf"{DAY_PREFIX}(?:{DAY} th(?! one| option)|(?<=(?:the|\bday) ){DAY}{NOT_AN_HOUR}(?! _| n?th\b)"
    rf"|(?<=\bday ){DAY} nth|{DAY}(?: nth)?(?= of (?:the )?(?:this|next) month))"
    r"(?: (?:of )?(?:the )?(?:this|(?P<next>next)) month)?"
    rf"|{WEEKDAY} (?:{DAY}(?= (?:, )?at )|(?P<day>1[3-9]|[23]\d){NOT_AN_HOUR})": read_day_of_month,
    rf"plus_week {WEEKDAY}|{WEEKDAY} (?:of |the )?{IN_WEEKS}|{IN_WEEKS} (?:[~,] |the )?{WEEKDAY}": (
        read_weekday_with_offset
    ),
    rf"{WEEK} (?:[~,] |the )?{WEEKDAY}|(?:next |this )?{WEEKDAY} (?:[~,] |of |the ){{0,2}}{WEEK}"
    rf"|(?:(?P<week>this|next|today) (?:, )?)?{WEEKDAY}": read_weekday,
    f"day after tomorrow|tomorrow|today|yesterday|in {OFFSET}|{OFFSET} ahead": read_relative_day,
    rf"(?:{PART})?{WEEK}|{PART}week|(?:(?P<week>this|next) )?(?P<weekend>weekend)": read_week,
    rf"(?:in |{PART}){MONTH}|(?:{PART})?(?P<next>next) month|{PART}(?:this )?month": read_month,
    "workdays": read_workdays,
}
# Their days are a range, not several readings.
RANGE_READERS = (read_week, read_month, read_workdays)
