"""When a customer asks to come, from the mentions in their message."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from itertools import pairwise

import regex

from shopbell.bot.dates.clock_times import NOON, TimeWindow, select_daytime
from shopbell.bot.dates.day_ranges import (
    list_requested_days,
    list_spanned_days,
    merge_weekday_into_range,
)
from shopbell.bot.dates.mentions import Mention, MentionKind, MentionScanner
from shopbell.bot.dates.terms import NEGATION, WEEKDAYS

CLAUSE = regex.compile("[^,]+")
ALTERNATIVE_GAP = regex.compile(r" (?:, )?(?:or|and) (?:~ |the |through )*")
RANGE_GAP = regex.compile(r" (?:(?:and|to|one|dash|,) )?")


@dataclass(frozen=True, kw_only=True)
class TimeRequest:
    # Several values are alternatives, or the readings of an ambiguous expression.
    days: list[date]
    # Every day of "Wednesday to Friday", which can also be the origin and destination of a move.
    spanned_days: list[date]
    times: list[time]
    window: TimeWindow | None
    # The readings of each time in "me at 10 and my sister at 10:30". Empty for a single time.
    coordinated_times: list[list[time]]
    # "Tuesday" in "not Tuesday", and in "move Tuesday's to Friday".
    rejected_days: list[date]
    rejected_times: list[time]
    # True for "30 February" or "25:00".
    is_impossible: bool
    # True for "4/5" in English, and for a weekday that contradicts its date.
    is_ambiguous: bool
    is_bare_weekday: bool
    # "An hour" in "an hour later".
    duration: timedelta | None
    token_indexes: frozenset[int]

    @property
    def has_preference(self) -> bool:
        return bool(self.days or self.times or self.window)


def parse_time_request(tokens: Sequence[str], language: str, now: datetime) -> TimeRequest:
    """`tokens` come from split_tokens, and `now` is the business's naive local time."""
    scanner = MentionScanner(tokens, language, now)
    mentions = merge_weekday_into_range(scanner.find_mentions(), scanner.text)
    days, times, periods = (
        select_mentions([item for item in mentions if item.kind is kind], scanner.text)
        for kind in MentionKind
    )
    rejected_mentions = [item for item in mentions if item not in (*days, *times)]
    period = merge_periods(periods, mentions)
    readings = [filter_by_period(item.times, period) for item in times]
    window = build_window(times, readings, scanner.text) if times and all(readings) else None
    return TimeRequest(
        days=list_requested_days(days, scanner.text, now.date()),
        spanned_days=list_spanned_days(mentions, scanner.text),
        times=[] if window else sorted({value for values in readings for value in values}),
        window=window or (None if times else period),
        coordinated_times=list_coordinated_times(mentions, scanner.text),
        rejected_days=[day for item in rejected_mentions for day in item.days],
        rejected_times=[value for item in rejected_mentions for value in item.times],
        is_impossible=not all(item.days or item.times for item in (*days, *times)),
        is_ambiguous=any(item.is_ambiguous for item in days),
        is_bare_weekday=all(scanner.text[item.start : item.end] in WEEKDAYS for item in days),
        duration=scanner.find_duration(),
        token_indexes=scanner.list_token_indexes(),
    )


def select_mentions(mentions: list[Mention], text: str) -> list[Mention]:
    """Return the last of `mentions` that is not negated, with those coordinated with it."""
    negated_mentions = find_negated_mentions(mentions, text)
    selection: list[Mention] = []
    for mention in (item for item in mentions if item not in negated_mentions):
        if not selection:
            selection = [mention]
            continue
        previous = selection[-1]
        gap = text[previous.end : mention.start]
        if ALTERNATIVE_GAP.fullmatch(gap) or is_range(previous, mention, text):
            selection.append(mention)
        # In "4 pm for 2", the number is a count.
        elif previous.is_bare_number or not mention.is_bare_number or gap.endswith((" to ", ", ")):
            selection = [mention]
    return selection


def list_coordinated_times(mentions: list[Mention], text: str) -> list[list[time]]:
    times = [item for item in mentions if item.times]
    gaps = [text[first.end : second.start].split() for first, second in pairwise(times)]
    is_coordinated = gaps and all("and" in gap for gap in gaps)
    is_exact = not (NEGATION.search(text) or any(item.relation for item in times))
    return [item.times for item in times] if is_coordinated and is_exact else []


def find_negated_mentions(mentions: list[Mention], text: str) -> list[Mention]:
    """A negation applies to the next mention in its clause, or else to the earlier ones."""
    negated_mentions = []
    for clause in CLAUSE.finditer(text):
        if negation := NEGATION.search(clause[0]):
            offset = clause.start() + negation.start()
            earlier_mentions = [item for item in mentions if clause.start() <= item.start < offset]
            later_mentions = [item for item in mentions if offset < item.start < clause.end()]
            has_object = regex.search(r"\d|day\b|tomorrow", text[offset : clause.end()])
            negated_mentions += later_mentions[:1] or ([] if has_object else earlier_mentions)
    return negated_mentions


def is_range(first: Mention, second: Mention, text: str) -> bool:
    gap = text[first.end : second.start]
    has_opening = first.relation in ("between", "from") or second.relation == "before"
    is_connected = gap in (" dash ", " through ") or (has_opening and RANGE_GAP.fullmatch(gap))
    if not (is_connected and first.times and second.times):
        return False
    return select_daytime(first.times) < select_daytime(second.times)


def merge_periods(periods: list[Mention], mentions: list[Mention]) -> TimeWindow | None:
    """Without any of `periods`, a negated one in `mentions` selects the rest of the day."""
    if windows := [item.window for item in periods if item.window]:
        return TimeWindow(min(windows).start, max(windows).end)
    for window in (item.window for item in mentions if item.window):
        return TimeWindow(start=NOON) if window.start < NOON else TimeWindow(end=window.start)
    return None


def filter_by_period(times: list[time], period: TimeWindow | None) -> list[time]:
    if period is None:
        return times
    return [value for value in times if (value < NOON) == (period.start < NOON)] or times


def build_window(
    mentions: list[Mention], readings: list[list[time]], text: str
) -> TimeWindow | None:
    first_time, last_time = select_daytime(readings[0]), select_daytime(readings[-1])
    if len(mentions) == 2 and is_range(mentions[0], mentions[1], text):
        return TimeWindow(first_time, last_time)
    if mentions[0].relation == "after":
        return TimeWindow(start=first_time)
    return TimeWindow(end=last_time) if mentions[0].relation == "before" else None
