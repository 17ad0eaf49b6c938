import pytest

from tests.support.api_client import create_owner_client
from tests.support.appointments import create_appointment, patch_appointment
from tests.support.database import update_row
from tests.support.factories import ProductFactory
from tests.support.orders import PAYMENT_INSTRUCTIONS

ORIGINAL_BOOKING = "Haircut, Tue 5 Mar 10:00"


@pytest.mark.parametrize(
    ("dialog", "expected_start"),
    [
        ("change my appointment from 10 to 2", "Tue 5 Mar 14:00"),
        ("can we move it to Thursday?", "Thu 7 Mar 10:00"),
        ("can we push it back 15 minutes?", "Tue 5 Mar 10:15"),
        ("sorry, I can't make it tomorrow|friday same time", "Fri 8 Mar 10:00"),
    ],
)
def test_move_keeps_what_the_customer_does_not_change(booked_customer, dialog, expected_start):
    booked_customer.send_messages(*dialog.split("|"), "yes")

    assert booked_customer.bookings == [f"Haircut, {expected_start}"]


@pytest.mark.parametrize(
    ("answer", "expected_bookings"),
    [
        ("yes, cancel it", []),
        ("no", [ORIGINAL_BOOKING]),
        ("don't cancel", [ORIGINAL_BOOKING]),
        ("it's fine", [ORIGINAL_BOOKING]),
        ("yes I'll be there", [ORIGINAL_BOOKING]),
    ],
)
def test_cancellation_needs_agreement(booked_customer, answer, expected_bookings):
    booked_customer.send_messages("I need to cancel", answer)

    assert booked_customer.bookings == expected_bookings


def test_customer_with_two_appointments_is_asked_which(booked_customer, services):
    create_appointment(booked_customer.conversation, services["Beard trim"], "2030-03-08T15:00")

    question = booked_customer.send_messages("cancel my appointment")
    booked_customer.send_messages("the Friday one", "yes")

    assert "Which appointment" in question
    assert booked_customer.bookings == [ORIGINAL_BOOKING]


def test_cancel_during_a_new_booking_leaves_the_existing_one(booked_customer):
    booked_customer.send_messages("beard trim friday at 4", "cancel", "yes")

    assert booked_customer.bookings == [ORIGINAL_BOOKING]


def test_cancelling_a_paid_appointment_flags_the_chat(customer, business, services):
    appointment = create_appointment(customer.conversation, services["Hair colour"])
    patch_appointment(create_owner_client(business), appointment, status="confirmed")

    reply = customer.send_messages("cancel my appointment", "yes")

    assert reply.endswith("The team will write to you about your payment.")
    assert customer.conversation.needs_attention


def test_question_on_payment_repeats_the_instructions(customer, services):
    create_appointment(customer.conversation, services["Hair colour"])

    assert PAYMENT_INSTRUCTIONS in customer.send_messages("How do I pay?")


def test_unknown_appointment_goes_to_the_owner(customer):
    assert "can't find an upcoming appointment" in customer.send_messages("cancel my appointment")
    assert customer.draft.needs_attention


def test_change_of_service_goes_to_the_owner_and_starts_no_order(booked_customer, business):
    ProductFactory(business=business, name="Beard oil")

    assert "Beard oil" not in booked_customer.send_messages("can I change it to a beard trim?")
    assert booked_customer.draft.needs_attention


def test_unknown_request_about_an_appointment_goes_to_the_owner(booked_customer):
    booked_customer.send_messages("can my friend take my slot?")

    assert booked_customer.draft.needs_attention


def test_price_of_an_appointment_is_the_booked_one(booked_customer, services):
    update_row(services["Haircut"], price=30)

    assert "Haircut is $25.00" in booked_customer.send_messages("how much will it be?")


def test_unknown_words_do_not_hide_a_cancellation(booked_customer):
    assert "Shall I cancel" in booked_customer.send_messages("gotta cancel unfortunately")


def test_move_does_not_offer_the_current_start(customer, services):
    create_appointment(customer.conversation, services["Haircut"], "2030-03-04T09:00")

    assert "at 9:15 AM, " in customer.send_messages("I need to reschedule")


def test_customer_can_ask_for_the_time(booked_customer):
    reply = booked_customer.send_messages("When is my appointment?")

    assert "Your Haircut is confirmed for Tuesday, March 5, 2030 at 10:00 AM." in reply
