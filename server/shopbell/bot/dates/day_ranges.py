"""Ranges of days that a preposition builds: "after the 15th", "Wednesday to Friday"."""

from datetime import date, timedelta
from itertools import pairwise

import regex

from shopbell.bot.dates.days import ONE_WEEK
from shopbell.bot.dates.mentions import Mention, MentionKind
from shopbell.bot.dates.terms import NEGATION, WEEKDAYS
from shopbell.services.appointments.local_times import ONE_DAY, list_days

OPEN_RANGE_LENGTH = timedelta(days=14)
# The terms before a day. "From after" includes that day. "To before" ("until") is not read,
# because "away until Friday" and "postpone until Friday" name no deadline.
RELATION = regex.compile(r"(?<!\S)(from after|after|(?<!to )before|between) (?:the )?\Z")
WEEKDAY_GAP = regex.compile(r" (?:(?:[~,]|a|one|the) )*")
SPAN_GAP = regex.compile(r" (?:to|to before|through) (?:the )?")


def list_days_from(first_day: date) -> list[date]:
    return list_days(first_day, first_day + OPEN_RANGE_LENGTH)


def list_days_between(first_day: date, last_day: date) -> list[date]:
    """On a Tuesday, the next Wednesday precedes the next Monday, so the range ends a week later."""
    last_day = last_day if first_day <= last_day else last_day + ONE_WEEK
    return [day for day in list_days_from(first_day) if day <= last_day]


def list_requested_days(mentions: list[Mention], text: str, today: date) -> list[date]:
    days = sorted({day for mention in mentions for day in mention.days})
    if not (days and all(mention.days for mention in mentions)):
        return days
    relation = RELATION.search(text, endpos=mentions[0].start)
    match relation and relation[1]:
        case "from after":
            return list_days_from(days[0])
        case "after":
            return list_days_from(days[-1] + ONE_DAY)
        case "before":
            return list_days(today, days[0] - ONE_DAY) or days
        case "between":
            return list_days_between(mentions[0].days[0], mentions[-1].days[-1]) or days
    return days


def list_spanned_days(mentions: list[Mention], text: str) -> list[date]:
    for first, last in pairwise(mentions):
        if first.days and last.days and SPAN_GAP.fullmatch(text[first.end : last.start]):
            return list_days_between(first.days[0], last.days[-1])
    return []


def merge_weekday_into_range(mentions: list[Mention], text: str) -> list[Mention]:
    """Replace both mentions of "a Saturday in April" with one that has April's Saturdays."""
    day_mentions = sorted((item for item in mentions if item.days), key=lambda item: len(item.days))
    if len(day_mentions) != 2:
        return mentions
    weekday, day_range = day_mentions
    first, last = sorted(day_mentions, key=lambda item: item.start)
    is_joined = WEEKDAY_GAP.fullmatch(text[first.end : last.start]) and not NEGATION.search(text)
    days = [
        day
        for day in day_range.days
        if WEEKDAYS[day.weekday()] == text[weekday.start : weekday.end]
    ]
    if not (is_joined and len(days) > 1):
        return mentions
    merged_mention = Mention(MentionKind.DAY, first.start, last.end, days=days)
    return [merged_mention if item is first else item for item in mentions if item is not last]
