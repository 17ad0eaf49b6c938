"""Bookings through the webhook, the worker's tasks and the provider."""

from dataclasses import replace
from datetime import UTC, timedelta
from functools import partial

from dev.simulator.state import SimulatedCustomer
from shopbell.models.appointment import Appointment
from shopbell.models.conversation import Conversation
from tests.support.appointments import (
    MONDAY_MORNING,
    create_appointment,
    move_clock,
)
from tests.support.chats import create_chat
from tests.support.concurrency import run_concurrently
from tests.support.database import list_rows
from tests.support.factories import ConversationFactory

CUSTOMER_COUNT = 20


def test_one_of_many_concurrent_customers_gets_the_slot(
    business, services, simulator, worker, clock
):
    # A running clock would make the first replies due while later messages are still ingested.
    clock.move_to(MONDAY_MORNING.timestamp(), tick=False)
    first_chat = create_chat(business, simulator.services["whatsapp"], worker)
    chats = [
        replace(first_chat, customer=SimulatedCustomer(name="Sam", handle=f"sam{index}"))
        for index in range(CUSTOMER_COUNT)
    ]
    for chat in chats:
        chat.send_message("haircut friday at 4")
    for chat in chats:
        chat.post_message("yes")
    worker.run_queued_tasks(max_wait=timedelta(0))
    clock.shift(timedelta(seconds=5))
    assert list_rows(Appointment) == []

    run_concurrently(
        [
            partial(worker.run_task, "generate_reply", row.id, row.business_id)
            for row in list_rows(Conversation)
        ]
    )
    worker.run_queued_tasks()

    outcomes = first_chat.replies[CUSTOMER_COUNT:]
    assert len(list_rows(Appointment)) == 1
    assert sum("is confirmed" in text for text in outcomes) == 1
    assert sum("already taken" in text for text in outcomes) == CUSTOMER_COUNT - 1


def test_slot_taken_before_the_commit_step_gives_bookable_alternatives(
    customer, business, services
):
    customer.send_messages("haircut tomorrow at 10")
    customer.draft_turn("yes")
    create_appointment(ConversationFactory(business=business), services["Haircut"])

    refusal = customer.commit_turn()
    customer.send_messages("the last one", "yes")

    assert refusal.startswith("Sorry, that time is already taken.")
    assert customer.bookings == ["Haircut, Tue 5 Mar 10:30"]


def test_reply_to_a_reminder_moves_that_appointment(business, services, simulator, worker, clock):
    chat = create_chat(business, simulator.services["whatsapp"], worker)
    for text in ("haircut thursday at 10", "yes", "beard trim saturday at 11", "yes"):
        chat.send_message(text)
    [haircut] = list_rows(Appointment, service_name="Haircut")
    move_clock(clock, haircut.start - timedelta(hours=23))
    worker.run_periodic_task("enqueue_due_reminders")

    chat.send_message("Move it to 4")
    chat.send_message("yes")

    starts = sorted(f"{row.start.astimezone(UTC):%d %H:%M}" for row in list_rows(Appointment))
    assert starts == ["07 16:00", "09 11:00"]
