"""Weekly opening hours in the owner's own words: "Tue-Sat 7am to 6pm. Closed Mondays"."""

from collections.abc import Sequence
from datetime import time

import regex

from shopbell.bot.dates.clock_times import CLOCK_TIME, read_clock_time
from shopbell.bot.dates.terms import CONTENT_WORD, MONTHS, WEEKDAYS, split_tokens, translate_tokens
from shopbell.bot.language.dialog_phrases import load_dialog_phrases
from shopbell.bot.language.lexicon import Lexicon

# The opening and closing times of each weekday. Monday is 0.
WeeklyHours = dict[int, list[tuple[time, time]]]

WEEKDAY_GROUPS = {"workdays": range(5), "weekend": range(5, 7), "day": range(7), "week": range(7)}
WEEKDAY = "|".join(WEEKDAYS)
# The tokens have no hyphens, so "Tue-Sat" is two adjacent weekdays.
WEEKDAY_RANGE = regex.compile(
    rf"(?P<first>{WEEKDAY})(?: (?:(?!and|or)[a-z~]+ )*?(?P<last>{WEEKDAY}))?"
)
TIME = r"\d\d?(?:[:.]\d\d)?(?: oclock)?(?: [ap]m)?"
CONNECTOR = "(?:dash|to|through|before|at|morning)"
# Some days, followed by an opening and a closing time.
RULE = regex.compile(rf"(?P<days>\D*)(?P<start>{TIME}) (?:{CONNECTOR} )*(?P<end>{TIME})(?!\S)")
# "Closed from 1 to 2", or "closed Sunday but open Saturday", whose "but" is the term ",".
PARTIAL_CLOSURE = regex.compile(r"\d|, \w")
DATE_TERMS = (*MONTHS, "today", "tomorrow")


def parse_weekly_hours(sentences: Sequence[str], lexicon: Lexicon) -> WeeklyHours | None:
    """Return None unless every word of `sentences` is understood. An unlisted day is closed."""
    hours: WeeklyHours = {weekday: [] for weekday in range(7)}
    for sentence in sentences:
        if (text := translate_sentence(sentence, lexicon)) is None:
            return None
        remainder = RULE.sub("", text)
        if list_weekdays(remainder) or regex.search(r"\d", remainder):
            return None
        weekdays = set(hours)
        for rule in RULE.finditer(text):
            weekdays = list_weekdays(rule["days"]) or weekdays
            starts, ends = list_readings(rule["start"]), list_readings(rule["end"])
            if not (starts and ends and min(starts) < max(ends)):
                return None
            for weekday in weekdays:
                hours[weekday].append((min(starts), max(ends)))
    return hours if any(hours.values()) else None


def translate_sentence(sentence: str, lexicon: Lexicon) -> str | None:
    """Return the terms of the clauses about open days, or None for a date or an unknown word."""
    closures = load_dialog_phrases(lexicon.language, "ordering", "statements")
    clauses = []
    for tokens in map(split_tokens, regex.split("[,;]", sentence)):
        terms = translate_tokens(tokens, lexicon.language)
        text = " ".join(term for term, _ in terms)
        if closures.find_matches(tokens):
            if PARTIAL_CLOSURE.search(text):
                return None
            continue
        if "holiday" in lexicon.find_topics(tokens):
            return None
        for term, indexes in terms:
            is_unknown = term == CONTENT_WORD and not lexicon.contains_word(tokens[indexes.start])
            if is_unknown or term in DATE_TERMS:
                return None
        clauses.append(text)
    return " , ".join(clauses)


def list_weekdays(text: str) -> set[int]:
    weekdays = {weekday for term in text.split() for weekday in WEEKDAY_GROUPS.get(term, ())}
    for match in WEEKDAY_RANGE.finditer(text):
        first = WEEKDAYS.index(match["first"])
        day_count = (WEEKDAYS.index(match["last"] or match["first"]) - first) % 7 + 1
        weekdays.update((first + offset) % 7 for offset in range(day_count))
    return weekdays


def list_readings(text: str) -> list[time]:
    match = regex.fullmatch(CLOCK_TIME, text)
    return read_clock_time(match) if match else []
