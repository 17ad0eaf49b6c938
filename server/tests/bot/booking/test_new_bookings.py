from dataclasses import replace
from decimal import Decimal

import pytest

from shopbell.models.appointment import Appointment
from shopbell.models.message import MessageAuthor
from tests.support.api_client import create_owner_client
from tests.support.appointments import (
    create_appointment,
)
from tests.support.bot_replies import preview_reply
from tests.support.built_in import CAPABILITIES, generate_reply
from tests.support.database import list_rows, update_row
from tests.support.factories import KnowledgeItemFactory
from tests.support.salon import SalonCustomer, create_salon


@pytest.mark.parametrize(
    ("language", "dialog", "expected_booking"),
    [
        ("en", "haircut tomorrow afternoon|the second one|yes", "Haircut, Tue 5 Mar 14:00"),
        ("en", "book a manicure friday at 2|gel|ok", "Gel manicure, Fri 8 Mar 14:00"),
        ("en", "hair cut at 4|tomorrow|yes but make it 5|yes", "Haircut, Tue 5 Mar 17:00"),
        ("en", "haircut next week|wed|2nd|yes, 1pm works", "Haircut, Wed 13 Mar 13:00"),
        ("en", "haircut on 30 February|March 30 at 10|yes", "Haircut, Sat 30 Mar 10:00"),
        ("es", "el viernes a las 4|cortarme el pelo|sí", "Corte de pelo, Fri 8 Mar 16:00"),
        ("pt", "tem horário sexta pra barba?|a segunda|pode ser", "Barba, Fri 8 Mar 13:00"),
    ],
)
def test_customer_books_in_their_own_words(business, clock, language, dialog, expected_booking):
    create_salon(business, clock, language)
    customer = SalonCustomer(business)

    customer.send_messages(*dialog.split("|"))

    assert customer.bookings == [expected_booking]


def test_weekday_date_and_time_are_read_back_before_booking(customer):
    reply = customer.send_messages("Yes, book a haircut on Friday at 4")

    assert "Haircut on Friday, March 8, 2030 at 4:00 PM (30 minutes, $25.00)" in reply
    assert customer.bookings == []


@pytest.mark.parametrize(
    "answer",
    [
        "I'm good",
        "ok I might",
        "is 4 ok?",
        "ok, how much is it?",
        "yes but only with Sam",
        "right now",
        "ok friday, let me check",
    ],
)
def test_only_a_plain_agreement_books(customer, answer):
    customer.send_messages("haircut friday at 4", answer)

    assert customer.bookings == []


def test_agreement_to_a_later_message_does_not_book(customer):
    customer.send_messages("haircut friday at 4")
    customer.receive_message("Have you been here before?", MessageAuthor.OWNER)

    assert customer.send_messages("yes").endswith("Shall I book it?")
    assert customer.bookings == []


def test_changed_price_is_read_back_again(customer, services):
    customer.send_messages("haircut friday at 4")
    update_row(services["Haircut"], price=Decimal(30))

    assert "$30.00). Shall I book it?" in customer.send_messages("yes")
    assert customer.bookings == []


def test_booking_survives_a_question(customer, business):
    KnowledgeItemFactory(business=business, title="Parking", body="Parking is behind the salon.")

    reply = customer.send_messages("haircut friday at 4", "Is there parking?")
    customer.send_messages("yes")

    assert reply.startswith("Parking is behind the salon.")
    assert customer.bookings == ["Haircut, Fri 8 Mar 16:00"]


def test_unrecognized_wish_reaches_the_owner_as_a_note(customer):
    customer.send_messages("haircut friday at 4 with Maria", "yes")

    [appointment] = list_rows(Appointment)
    assert "with Maria" in appointment.note


def test_booking_continues_after_time_to_think(customer):
    customer.send_messages("haircut friday at 4", "let me check with my wife")

    assert "Friday, March 8, 2030 at 4:00 PM" in customer.send_messages("ok book it")


def test_request_for_a_waiting_list_goes_to_the_owner(customer):
    customer.send_messages("haircut friday", "let me know if someone cancels")

    assert customer.draft.needs_attention


def test_prepaid_booking_without_payment_instructions_flags_the_chat(customer, business):
    update_row(business, payment_instructions="")

    reply = customer.send_messages("hair colour friday at 2", "yes")

    assert "The team will write to you about payment." in reply
    assert customer.conversation.needs_attention


def test_contact_at_the_limit_is_offered_no_slot(customer, services):
    for hour in (10, 11, 12):
        create_appointment(customer.conversation, services["Haircut"], f"2030-03-05T{hour}:00")

    assert "several upcoming appointments" in customer.send_messages("book a beard trim")


def test_booking_in_a_language_without_a_dialog_goes_to_the_owner(customer):
    customer.send_messages("Bonjour, je voudrais prendre rendez-vous demain")

    assert (customer.draft.language, customer.draft.needs_attention) == ("fr", True)


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"capabilities": replace(CAPABILITIES, allows_orders=False)}, "can't take bookings"),
        ({"is_public": True}, "private message"),
    ],
)
@pytest.mark.usefixtures("services")
def test_no_booking_starts_where_orders_are_forbidden(business, fields, expected_text):
    draft = generate_reply(business, "Book a haircut on Friday at 4", **fields)

    assert expected_text in draft.text
    assert "booking" not in draft.dialog_state


@pytest.mark.usefixtures("services")
def test_preview_books_and_moves_without_saving(business):
    owner_client = create_owner_client(business)
    preview_id = preview_reply(owner_client, "haircut friday at 4").json["previewId"]

    replies = [
        preview_reply(owner_client, text, previewId=preview_id).json["text"]
        for text in ("yes", "move it to 5", "yes")
    ]

    assert "is confirmed" in replies[0]
    assert "has moved" in replies[2]
    assert list_rows(Appointment) == []
