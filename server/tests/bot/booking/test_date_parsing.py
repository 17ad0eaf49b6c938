from datetime import datetime, time

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from shopbell.bot.dates.clock_times import TimeWindow
from shopbell.bot.dates.parsing import parse_time_request
from shopbell.bot.dates.terms import split_tokens

MONDAY_MORNING = datetime.fromisoformat("2030-03-04T07:00")
FRAGMENTS = (
    "at to in half past quarter the 31st feb friday next week hour months not between and - , pm "
    "0 4 13 99 999 2030 9999-12-31 0001-01-01 31/12/99 0/0 25:61 4.30 ٤ one a thousand after end"
)


def parse_text(text, language="en"):
    return parse_time_request(split_tokens(text), language, MONDAY_MORNING)


@pytest.mark.parametrize(
    ("language", "text", "expected_reading"),
    [
        ("en", "tmrw 430pm", "03-05 16:30"),
        ("en", "Friday at 4", "03-08 04:00 16:00"),
        ("en", "next Friday", "03-15"),
        ("en", "Monday", "03-11"),
        ("en", "this Monday", "03-04"),
        ("en", "March 4th at noon", "03-04 12:00"),
        ("en", "the 2nd", "04-02"),
        ("en", "ten to six in the evening", "17:50"),
        ("en", "in half an hour", "03-04 07:30"),
        ("en", "may I bring 2 friends", ""),
        ("en", "the second one", ""),
        ("en", "I can't do Friday, how about Saturday?", "03-09"),
        ("en", "Saturday instead of Friday", "03-09"),
        ("en", "move Tuesday at 10am to Thursday", "03-07 10:00"),
        ("en", "4/5", "04-05 05-04"),
        ("en", "Friday the 12th", "03-12 03-15"),
        ("en", "a week on Friday", "03-15"),
        ("en", "Wednesday in 2 weeks", "03-20"),
        ("es", "4/5", "05-04"),
        ("es", "de hoy en ocho", "03-11"),
        ("es", "el jueves de la semana q viene", "03-14"),
        ("es", "mañana a las 9 de la mañana", "03-05 09:00"),
        ("es", "pasado mañana a las cinco menos cuarto de la tarde", "03-06 16:45"),
        ("es", "buenas tardes, el 2 de abril", "04-02"),
        ("pt", "sexta às 14h30", "03-08 14:30"),
        ("pt", "dia 15 ao meio-dia e meia", "03-15 12:30"),
        ("pt", "terça da semana que vem", "03-12"),
        ("pt", "sexta quinze pras três da tarde", "03-08 14:45"),
        ("pt", "duas horas da tarde", "14:00"),
        ("pt", "dia 1º", "04-01"),
    ],
)
def test_days_and_times_are_read(language, text, expected_reading):
    request = parse_text(text, language)

    days = [f"{day:%m-%d}" for day in request.days]
    assert " ".join(days + [f"{value:%H:%M}" for value in request.times]) == expected_reading


@pytest.mark.parametrize(
    ("language", "text", "expected_window"),
    [
        ("en", "after 3", TimeWindow(start=time(15))),
        ("en", "between 10 and 12", TimeWindow(time(10), time(12))),
        ("en", "2-4pm", TimeWindow(time(14), time(16))),
        ("en", "not in the morning", TimeWindow(start=time(12))),
        ("en", "friday am", TimeWindow(end=time(11, 59))),
        ("es", "después de las 5", TimeWindow(start=time(17))),
        ("es", "de las 5 en adelante", TimeWindow(start=time(17))),
        ("es", "de 4 a 6", TimeWindow(time(16), time(18))),
        ("pt", "depois do almoço", TimeWindow(time(14), time(20))),
    ],
)
def test_range_is_read_as_a_window(language, text, expected_window):
    assert parse_text(text, language).window == expected_window


@pytest.mark.parametrize(
    ("language", "text", "expected_bounds"),
    [
        ("en", "end of next week", "03-14 03-16"),
        ("en", "between Wednesday and Friday", "03-06 03-08"),
        ("en", "before Friday", "03-04 03-07"),
        ("en", "after the 15th", "03-16 03-30"),
        ("en", "a Saturday in April", "04-06 04-27"),
        ("es", "a partir del jueves", "03-07 03-21"),
        ("es", "a finales de mes", "03-24 03-31"),
        ("pt", "no começo de abril", "04-01 04-10"),
    ],
)
def test_range_of_days_is_read(language, text, expected_bounds):
    days = parse_text(text, language).days

    assert f"{days[0]:%m-%d} {days[-1]:%m-%d}" == expected_bounds


@pytest.mark.parametrize("text", ["30 February", "April 31st", "31/13", "at 25:00", "9999-12-31"])
def test_impossible_date_or_time_is_reported(text):
    assert parse_text(text).is_impossible


@settings(max_examples=100, derandomize=True, deadline=None)
@given(st.lists(st.sampled_from(FRAGMENTS.split()), max_size=8))
def test_any_fragments_give_exact_times_or_a_window_but_not_both(fragments):
    request = parse_text(" ".join(fragments))

    assert not (request.times and request.window)
