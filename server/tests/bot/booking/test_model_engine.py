import pytest

from dev.simulator.services.model_server import build_error_response, build_tool_call_response
from tests.support.appointments import create_appointment
from tests.support.factories import ConversationFactory, KnowledgeItemFactory


def build_booking_call(services, start="2030-03-08T16:00"):
    service_id = str(services["Haircut"].id)
    return build_tool_call_response("book_appointment", serviceId=service_id, start=start)


def get_last_message(model):
    return model.requests[-1]["messages"][-1]["content"]


def test_model_books_in_a_language_without_a_built_in_dialog(customer, services, model):
    slots_call = build_tool_call_response(
        "list_available_slots",
        serviceId=str(services["Haircut"].id),
        firstDay="2030-03-08",
        lastDay="",
        earliestTime="15:00",
    )
    model.queue_responses(slots_call, build_booking_call(services), build_booking_call(services))

    offer = customer.send_messages("Bonjour, je voudrais une coupe vendredi après 15h")
    read_back = customer.send_messages("Le deuxième")
    customer.send_messages("Oui")

    assert "15:00, 16:00 ou 17:00" in offer
    assert "vendredi 8 mars 2030" in read_back
    assert customer.bookings == ["Haircut, Fri 8 Mar 16:00"]


@pytest.mark.parametrize(
    ("answer", "second_start"), [("no", "2030-03-08T16:00"), ("yes", "2030-03-08T17:00")]
)
def test_model_books_only_what_the_customer_agreed_to(
    customer, services, model, answer, second_start
):
    model.queue_responses(build_booking_call(services), build_booking_call(services, second_start))

    customer.send_messages("haircut friday at 4", answer)

    assert customer.bookings == []


def test_repeated_call_in_one_turn_does_not_book(customer, services, model):
    model.queue_responses(build_booking_call(services), build_booking_call(services), "NONE")

    assert customer.send_messages("Yes, a haircut on Friday at 4?").endswith("Shall I book it?")
    assert customer.bookings == []


def test_built_in_engine_completes_the_booking_after_a_model_failure(customer, services, model):
    model.queue_responses(build_booking_call(services), build_error_response(400))

    customer.send_messages("haircut friday at 4", "yes")

    assert customer.bookings == ["Haircut, Fri 8 Mar 16:00"]


@pytest.mark.parametrize(
    ("name", "arguments", "expected_bookings"),
    [
        ("reschedule_appointment", {"start": "2030-03-05T16:00:00Z"}, ["Haircut, Tue 5 Mar 16:00"]),
        ("cancel_appointment", {}, []),
    ],
)
def test_model_changes_an_appointment(
    customer, services, model, name, arguments, expected_bookings
):
    appointment_id = str(create_appointment(customer.conversation, services["Haircut"]).id)
    for _ in range(2):
        model.queue_responses(
            build_tool_call_response(name, appointmentId=appointment_id, **arguments)
        )

    customer.send_messages("My plans have changed", "yes")

    assert appointment_id in get_last_message(model)
    assert customer.bookings == expected_bookings


def test_model_cannot_reach_the_appointment_of_another_contact(customer, business, services, model):
    appointment = create_appointment(ConversationFactory(business=business), services["Haircut"])
    call = build_tool_call_response("cancel_appointment", appointmentId=str(appointment.id))
    model.queue_responses(call, "Which appointment do you mean?")

    customer.send_messages("Cancel the one on Tuesday")

    assert "appointmentId must be" in get_last_message(model)


@pytest.mark.parametrize(("price", "expected_reason"), [(25, None), (80, "unsupported_amount")])
def test_reply_may_state_only_the_price_of_the_service(customer, model, price, expected_reason):
    model.queue_responses(f"A haircut is ${price}.")

    customer.send_messages("How much is a haircut?")

    assert customer.draft.fallback_reason == expected_reason


def test_prompt_has_the_rows_instead_of_outdated_text(customer, business, model):
    body = "We're open Monday to Friday from 7 am to 3 pm. Haircut: $18. We close for Easter."
    KnowledgeItemFactory(business=business, title="Opening hours", body=body)

    customer.send_messages("What are your opening hours?")

    assert '"text": "We close for Easter."' in get_last_message(model)
    assert "Sunday: closed" in get_last_message(model)
