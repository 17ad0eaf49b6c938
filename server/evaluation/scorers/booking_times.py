"""The date and time that the bot reads from a customer's message."""

from dataclasses import replace
from datetime import date, time
from decimal import Decimal
from itertools import starmap
from pathlib import Path
from zoneinfo import ZoneInfo

import time_machine
from pydantic import BaseModel, NaiveDatetime

from benchmarks.measurement import Measurement
from evaluation.data_files import group_items, read_rows
from evaluation.rates import measure_fallbacks, measure_rate
from evaluation.replies import build_context, create_business
from shopbell.bot.booking.state import BookingQuestion, BookingState
from shopbell.bot.context import BusinessProfile, HistoryMessage
from shopbell.bot.dates.clock_times import DAY_PERIODS, TimeWindow
from shopbell.bot.dates.parsing import parse_time_request
from shopbell.bot.dates.terms import split_tokens
from shopbell.bot.draft import ReplyDraft
from shopbell.bot.replies import draft_reply
from shopbell.models.availability import Availability
from shopbell.models.message import MessageAuthor
from shopbell.models.service import Service

DATA_FILE = "booking_times.jsonl"
# The rows name no business. These hours decide between the readings of "at 4".
OPENING_HOURS = TimeWindow(time(8), time(20))
TIME_QUESTION = "Which day and time would you like to book?"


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


def create_salon() -> tuple[BusinessProfile, BookingState]:
    service = Service(name="Consultation", duration_min=15, price=Decimal(20), currency="USD")
    hours = [Availability(weekday=weekday, **OPENING_HOURS._asdict()) for weekday in range(7)]
    return create_business(service, *hours), BookingState(service_id=str(service.id))


def answer_time_question(
    row: BookingTimeRow, business: BusinessProfile, state: BookingState
) -> ReplyDraft:
    now = row.reference_time.replace(tzinfo=ZoneInfo(business.time_zone))
    with time_machine.travel(now.timestamp()):
        context = replace(
            build_context(business, row.text),
            history=[HistoryMessage(author=MessageAuthor.BOT, text=TIME_QUESTION)],
            dialog_state=state.build_entries(BookingQuestion.TIME, TIME_QUESTION),
        )
        return draft_reply(context)


def is_requested_correctly(row: BookingTimeRow, draft: ReplyDraft) -> bool:
    name, expected_value = (
        ("start", f"{row.expected_date}T{row.expected_time:%H:%M}")
        if row.expected_time
        else ("days", [str(row.expected_date)])
    )
    return any(call.arguments.get(name) == expected_value for call in draft.tool_calls)


def score_engine(rows: list[BookingTimeRow]) -> list[Measurement]:
    """Score the tool calls of the configured engine, on the rows that name a day."""
    business, state = create_salon()
    rows = [row for row in rows if row.expected_date]
    drafts = [answer_time_question(row, business, state) for row in rows]
    measurements = []
    pairs = zip(rows, drafts, strict=True)
    for dataset, group in group_items(pairs, lambda pair: pair[0].dataset).items():
        outcomes = starmap(is_requested_correctly, group)
        measurements += measure_rate(f"en, {dataset}: right slot requested in a chat", outcomes)
    return measurements + measure_fallbacks(drafts)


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
    return measurements + score_engine(english_rows)
