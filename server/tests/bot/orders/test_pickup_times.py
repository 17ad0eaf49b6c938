from datetime import time

import pytest

from shopbell.bot.dates.written_hours import parse_weekly_hours
from shopbell.bot.language.lexicon import load_lexicon
from shopbell.core.sentences import split_sentences
from tests.support.appointments import prepare_bookings
from tests.support.factories import KnowledgeItemFactory
from tests.support.ordering import DraftChat


@pytest.mark.parametrize(
    ("schedule", "expected_note"),
    [("for Monday at 10", ""), ("for Friday at 9pm", "for Friday"), ("at 11pm", "")],
)
def test_closed_time_is_refused_with_the_hours(bakery_chat, schedule, expected_note):
    draft = bakery_chat.send_messages(f"2 brownies {schedule}")

    assert "Tuesday to Saturday" in draft.text
    assert bakery_chat.cart.note == expected_note


def test_open_time_gets_no_remark(bakery_chat):
    assert "closed" not in bakery_chat.send_messages("2 brownies for Friday at 6").text


def test_earlier_day_is_checked_when_the_customer_chooses_pickup(delivery_chat):
    assert "closed then" in delivery_chat.send_messages("2 brownies for Monday", "pickup").text


def test_weekly_hours_apply_without_an_entry(business, product, clock):
    prepare_bookings(business, clock)

    assert "closed then" in DraftChat(business).send_messages("a lemon tart for Friday at 8pm").text


def test_hours_that_cannot_be_parsed_are_quoted_beside_the_time(business, product):
    KnowledgeItemFactory(business=business, title="Opening hours", body="Open from dawn to dusk.")

    draft = DraftChat(business).send_messages("a lemon tart for Friday at 8pm")

    assert "dawn to dusk" in draft.text
    assert "Note: for Friday at 8pm" in draft.text


@pytest.mark.parametrize(
    ("language", "text", "expected_hours"),
    [
        (
            "en",
            "Tue-Sat 7am to 6pm, Sunday 8am to 2pm. Closed Mondays.",
            ([], [(7, 18)], [(8, 14)]),
        ),
        ("en", "Weekdays 9-5", ([(9, 17)], [(9, 17)], [])),
        (
            "es",
            "De lunes a sábado de 9 a 13 h y de 16 a 20 h.",
            ([(9, 13), (16, 20)], [(9, 13), (16, 20)], []),
        ),
        ("pt", "Abrimos todos os dias das 6h às 20h.", ([(6, 20)],) * 3),
        ("pt", "De terça a sexta, das 8h às 18h.", ([], [(8, 18)], [])),
    ],
)
def test_written_hours_of_monday_wednesday_and_sunday(language, text, expected_hours):
    hours = parse_weekly_hours(split_sentences(text), load_lexicon(language))

    assert [hours[0], hours[2], hours[6]] == [
        [(time(start), time(end)) for start, end in ranges] for ranges in expected_hours
    ]


@pytest.mark.parametrize(
    "text",
    [
        "9-5 Mon to Fri, 10-2 Sat",
        "Mon-Fri 9-5. Closed 1-2.",
        "Fri 6pm to 2am",
        "Holidays 10-2",
        "Open weekdays at 7 and weekends at 9",
        "Mon-Fri 9-5. Closed Sunday but open Saturday.",
        "Mon-Fri 9-5, Sa 9-1",
    ],
)
def test_uncertain_hours_are_not_parsed(text):
    assert parse_weekly_hours(split_sentences(text), load_lexicon("en")) is None
