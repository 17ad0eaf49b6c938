"""The expressions in a message that name a day, a time or a part of the day."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from enum import Enum, auto

import regex

from shopbell.bot.dates.clock_times import (
    CLOCK_TIME,
    DAY_PERIODS,
    TimeWindow,
    is_marked_as_time,
    read_clock_time,
)
from shopbell.bot.dates.days import DAY_PATTERNS, NEAR_FUTURE, RANGE_READERS, parse_date_text
from shopbell.bot.dates.terms import WEEKDAYS, translate_tokens
from shopbell.services.appointments.local_times import list_days

# Overwrites the terms of a mention, so that no later pattern matches them.
MASK = "#"
DURATION = r"(?:half (?:a )?hour|(?P<count>\d{1,3}|one|a) (?P<unit>minute|hour|oclock))"
# Directly after a day, as in "Friday pm", a meridiem is a part of that day.
MERIDIEM_PERIODS = {"am": "morning", "pm": "afternoon_or_evening"}
DAY_PERIOD = "|".join([*DAY_PERIODS, f"(?<={MASK} )[ap]m"])
COUNTED_NOUN = regex.compile(r" (?:_|n?th|of|minute|day|week|month)(?!\S)")


class MentionKind(Enum):
    DAY = auto()
    TIME = auto()
    PERIOD = auto()


@dataclass(frozen=True)
class Mention:
    kind: MentionKind
    # Offsets in MentionScanner.text.
    start: int
    end: int
    # Every reading. An impossible date or time has none.
    days: list[date] = field(default_factory=list)
    times: list[time] = field(default_factory=list)
    window: TimeWindow | None = None
    relation: str | None = None
    is_bare_number: bool = False
    is_ambiguous: bool = False


class MentionScanner:
    def __init__(self, tokens: Sequence[str], language: str, now: datetime) -> None:
        self.language = language
        self.now = now
        self.terms = translate_tokens(tokens, language)
        self.text = " ".join(term for term, _ in self.terms)
        self.unread_text = self.text

    def find_mentions(self) -> list[Mention]:
        mentions = []
        for scan_text in (self.scan_offsets, self.scan_days, self.scan_periods, self.scan_times):
            for mention in scan_text():
                mentions.append(mention)
                text, start, end = self.unread_text, mention.start, mention.end
                self.unread_text = text[:start] + MASK * (end - start) + text[end:]
        return sorted(mentions, key=lambda mention: mention.start)

    def list_token_indexes(self) -> frozenset[int]:
        """Return the indexes of the tokens that find_mentions has read."""
        token_indexes: set[int] = set()
        offset = 0
        for term, indexes in self.terms:
            if MASK in self.unread_text[offset : offset + len(term)]:
                token_indexes.update(indexes)
            offset += len(term) + 1
        return frozenset(token_indexes)

    def match_terms(self, pattern: str) -> Iterator[regex.Match[str]]:
        return regex.finditer(rf"(?<!\S)(?:{pattern})(?!\S)", self.unread_text)

    def find_duration(self) -> timedelta | None:
        """Return the first duration that is no part of a mention."""
        return next(map(self.read_duration, self.match_terms(DURATION)), None)

    def read_duration(self, match: regex.Match[str]) -> timedelta | None:
        unit = "hour" if match["unit"] in ("hour", "oclock") else "minute"
        value = parse_date_text(f"in {match['count'] or 30} {unit}", self.now.date())
        return value - datetime.combine(self.now.date(), time.min) if value else None

    def scan_offsets(self) -> Iterator[Mention]:
        for match in self.match_terms(f"in {DURATION}"):
            if duration := self.read_duration(match):
                value = self.now.replace(second=0, microsecond=0) + duration
                yield Mention(MentionKind.DAY, *match.span(), days=[value.date()])
                yield Mention(MentionKind.TIME, *match.span(), times=[value.time()])

    def scan_days(self) -> Iterator[Mention]:
        for pattern, read_days in DAY_PATTERNS.items():
            for match in self.match_terms(pattern):
                days = read_days(match, self.now.date(), self.language)
                is_ambiguous = len(days) > 1 and read_days not in RANGE_READERS
                yield Mention(MentionKind.DAY, *match.span(), days=days, is_ambiguous=is_ambiguous)

    def scan_periods(self) -> Iterator[Mention]:
        for match in self.match_terms(DAY_PERIOD):
            window = DAY_PERIODS[MERIDIEM_PERIODS.get(match[0], match[0])]
            yield Mention(MentionKind.PERIOD, *match.span(), window=window)

    def scan_times(self) -> Iterator[Mention]:
        for match in self.match_terms(CLOCK_TIME):
            times, is_bare_number = read_clock_time(match), not is_marked_as_time(match)
            if is_bare_number and (days := self.read_number_after_weekday(match)):
                yield Mention(MentionKind.DAY, *match.span(), days=days)
            elif not is_bare_number or (times and self.can_be_hour(match)):
                yield Mention(
                    MentionKind.TIME,
                    *match.span(),
                    times=times,
                    relation="after" if match["onwards"] else match["relation"],
                    is_bare_number=is_bare_number,
                )

    def read_number_after_weekday(self, match: regex.Match[str]) -> list[date]:
        """In "Friday 15" the number is a date only if the next 15th is a Friday."""
        days = list_days(self.now.date(), self.now.date() + NEAR_FUTURE)
        return [
            day
            for day in [day for day in days if str(day.day) == match[0]][:1]
            if self.text.endswith(f"{WEEKDAYS[day.weekday()]} ", 0, match.start())
        ]

    def can_be_hour(self, match: regex.Match[str]) -> bool:
        preceding_text = self.text[: match.start()]
        if DAY_PERIODS.keys() & self.text[match.end() :].split()[:1]:
            return match["hour"] != "one" or match["unit"] is not None
        if match["unit"] or COUNTED_NOUN.match(self.unread_text, match.end()):
            return False
        if match["hour"] == "one":
            return match["relation"] in ("after", "before", "between")
        return not preceding_text.endswith("option ")
