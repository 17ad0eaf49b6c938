"""Several services or people in one booking."""

import pytest

from shopbell.models.availability import Availability
from tests.support.appointments import create_appointment
from tests.support.database import list_rows, update_row
from tests.support.factories import ConversationFactory
from tests.support.orders import PAYMENT_INSTRUCTIONS, receive_image

HAIRCUT = "Haircut, Fri 8 Mar 16:00"
BEARD_TRIM = "Beard trim, Fri 8 Mar 16:30"
VISIT_REQUEST = "haircut and beard trim friday at 4"


@pytest.mark.parametrize(
    ("dialog", "expected_bookings"),
    [
        (VISIT_REQUEST, [HAIRCUT, BEARD_TRIM]),
        ("haircut friday at 4|and my beard too", [HAIRCUT, BEARD_TRIM]),
        ("haircut friday at 4|how much is a beard trim?|ok add that", [HAIRCUT, BEARD_TRIM]),
        (f"{VISIT_REQUEST}|skip the beard", [HAIRCUT]),
        (f"{VISIT_REQUEST}|just the haircut", [HAIRCUT]),
        ("2 haircuts friday at 4", [HAIRCUT, "Haircut, Fri 8 Mar 16:30"]),
        ("book me and my dad friday at 4|haircut|beard", [HAIRCUT, BEARD_TRIM]),
    ],
)
def test_requested_services_are_booked_consecutively(customer, dialog, expected_bookings):
    customer.send_messages(*dialog.split("|"), "yes")

    assert customer.bookings == expected_bookings


def test_buffer_separates_the_appointments(customer):
    [hours] = list_rows(Availability, weekday=4)
    update_row(hours, buffer_min=10)

    customer.send_messages(VISIT_REQUEST, "yes")

    assert customer.bookings == [HAIRCUT, "Beard trim, Fri 8 Mar 16:40"]


def test_nothing_is_booked_if_the_second_slot_is_taken_before_the_commit_step(
    customer, business, services
):
    customer.send_messages(VISIT_REQUEST)
    customer.draft_turn("yes")
    other_conversation = ConversationFactory(business=business)
    create_appointment(other_conversation, services["Haircut"], "2030-03-08T16:30")

    assert "already taken" in customer.commit_turn()
    assert customer.bookings == []


def test_payment_is_requested_only_for_the_prepaid_service(customer):
    reply = customer.send_messages("hair colour and a haircut friday at 2", "yes")

    assert reply.count(PAYMENT_INSTRUCTIONS) == 1
    assert "To pay $80.00" in reply


def test_total_is_the_sum_of_the_services(customer):
    assert "$37.00 in total" in customer.send_messages(VISIT_REQUEST, "how much altogether?")


def test_group_above_the_appointment_limit_goes_to_the_owner(customer):
    customer.send_messages("haircuts for 6 people on friday")

    assert customer.draft.needs_attention


def test_added_service_follows_the_existing_appointment(booked_customer):
    booked_customer.send_messages("can I add a beard trim?", "yes")

    assert booked_customer.bookings[1:] == ["Beard trim, Tue 5 Mar 10:30"]


@pytest.mark.parametrize(
    ("dialog", "expected_bookings"),
    [
        ("cancel it", []),
        ("cancel both", []),
        ("cancel the beard trim", [HAIRCUT]),
        ("cancel it|just the haircut", [BEARD_TRIM]),
    ],
)
def test_cancellation_covers_the_visit_unless_a_service_is_named(
    customer, dialog, expected_bookings
):
    customer.send_messages(VISIT_REQUEST, "yes", *dialog.split("|"), "yes")

    assert customer.bookings == expected_bookings


def test_move_names_the_appointment_that_stays(customer):
    reply = customer.send_messages(VISIT_REQUEST, "yes", "move the haircut to saturday")

    assert reply.startswith("Your Beard trim stays on Friday")


@pytest.mark.parametrize(
    ("second_time", "expected_bookings"),
    [("4:30", [HAIRCUT, "Haircut, Fri 8 Mar 16:30"]), ("5:30", [HAIRCUT])],
)
def test_time_for_each_person_starts_at_the_first(customer, second_time, expected_bookings):
    customer.send_messages("haircut friday", f"Me at 4 and my sister at {second_time}", "yes")

    assert customer.bookings == expected_bookings


def test_relative_in_a_remark_gets_no_appointment(customer):
    customer.send_messages("haircut friday, i drop my son at 3:30 and can come at 4", "4", "yes")

    assert customer.bookings == [HAIRCUT]


def test_choice_after_a_price_question_keeps_the_other_service(customer):
    customer.send_messages("How much is a manicure and beard?", "gel", "friday at 3:30", "yes")

    assert customer.bookings == ["Gel manicure, Fri 8 Mar 15:30", BEARD_TRIM]


def test_nothing_is_booked_if_a_service_is_lengthened_before_the_commit_step(customer, services):
    customer.send_messages(VISIT_REQUEST)
    customer.draft_turn("yes")
    update_row(services["Haircut"], duration_min=45)

    customer.commit_turn()

    assert customer.bookings == []


def test_two_prepaid_services_ask_for_separate_receipts(customer, services):
    update_row(services["Haircut"], prepaid=True)

    reply = customer.send_messages("hair colour and a haircut friday at 2", "yes")

    assert "a receipt for each" in reply


def test_cancelled_visit_keeps_the_appointment_whose_receipt_awaits_review(customer):
    customer.send_messages("hair colour and a haircut friday at 2", "yes")
    receive_image(customer.conversation)

    customer.send_messages("cancel both", "yes")

    assert customer.bookings == ["Hair colour, Fri 8 Mar 14:00"]
    assert customer.conversation.needs_attention
