"""Replies to a reminder, and notices of a delay."""

from datetime import timedelta

import pytest

REMINDER = (
    "A reminder of your Haircut on Tuesday, March 5, 2030 at 10:00\N{NARROW NO-BREAK SPACE}AM."
)


@pytest.mark.parametrize(
    ("answer", "expected_text"),
    [("yes", "see you on Tuesday"), ("👍", "see you on Tuesday"), ("no", "I can cancel")],
)
def test_plain_answer_to_a_reminder_is_about_attendance(booked_customer, answer, expected_text):
    booked_customer.receive_message(REMINDER)

    assert expected_text in booked_customer.send_messages(answer)


@pytest.mark.parametrize("elapsed_time", [timedelta(hours=2), timedelta(hours=3, minutes=5)])
def test_delay_reaches_the_owner_before_and_after_the_start(booked_customer, clock, elapsed_time):
    clock.shift(elapsed_time)

    reply = booked_customer.send_messages("stuck in traffic, be there in 15")

    assert "Thanks for letting us know" in reply
    assert booked_customer.draft.needs_attention


@pytest.mark.parametrize("request_text", ["cancel my appointment", "move it to friday at 3"])
def test_yes_to_a_reminder_ends_an_unanswered_change(booked_customer, request_text):
    booked_customer.send_messages(request_text)
    booked_customer.receive_message(REMINDER)

    booked_customer.send_messages("yes", "yes")

    assert booked_customer.bookings == ["Haircut, Tue 5 Mar 10:00"]


@pytest.mark.parametrize("answer", ["yes", "no"])
def test_no_to_a_reminder_changes_nothing_without_a_read_back(booked_customer, answer):
    booked_customer.receive_message(REMINDER)

    booked_customer.send_messages("no", answer)

    assert booked_customer.bookings == ["Haircut, Tue 5 Mar 10:00"]


def test_closing_remark_after_a_confirmation_offers_no_cancellation(customer):
    assert "cancel" not in customer.send_messages("haircut friday at 4", "yes", "no thats all")
