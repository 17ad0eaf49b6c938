"""The date and time that the bot reads from a customer's message."""

from datetime import date, time
from pathlib import Path

from pydantic import BaseModel, NaiveDatetime

from benchmarks.measurement import Measurement
from evaluation.data_files import group_items, read_rows
from evaluation.rates import measure_rate
from shopbell.bot.dates.clock_times import DAY_PERIODS, TimeWindow
from shopbell.bot.dates.parsing import parse_time_request
from shopbell.bot.dates.terms import split_tokens

DATA_FILE = "booking_times.jsonl"
# The rows name no business. These hours decide between the readings of "at 4".
OPENING_HOURS = TimeWindow(time(8), time(20))


class BookingTimeRow(BaseModel):
    text: str
    language: str
    reference_time: NaiveDatetime
    expected_date: date | None
    expected_time: time | None
    dataset: str = "default"


def is_parsed_correctly(row: BookingTimeRow) -> bool:
    """A reading that the bot would have to ask about is not correct."""
    request = parse_time_request(split_tokens(row.text), row.language, row.reference_time)
    times = list(filter(OPENING_HOURS.contains_time, request.times)) or request.times
    if request.window is not None and request.window not in DAY_PERIODS.values():
        # The label of "after 5 pm" is its bound.
        times = [bound for bound in request.window if bound not in TimeWindow()]
    expected_days = [[row.expected_date]] if row.expected_date else [[]]
    if row.expected_date is None and request.times:
        # The label of "in an hour" omits the day.
        expected_days.append([row.reference_time.date()])
    expected_times = [] if row.expected_time is None else [row.expected_time]
    return request.days in expected_days and times == expected_times


def score_directory(directory: Path) -> list[Measurement]:
    rows_by_language = group_items(
        read_rows(directory / DATA_FILE, BookingTimeRow), lambda row: row.language
    )
    english_rows = rows_by_language.pop("en", [])
    measurements = measure_rate(
        "en: right date and time", map(is_parsed_correctly, english_rows), minimum=90
    )
    groups = group_items(english_rows, lambda row: f"en, {row.dataset}") | rows_by_language
    for name, rows in groups.items():
        measurements += measure_rate(f"{name}: right date and time", map(is_parsed_correctly, rows))
    return measurements
