from datetime import timedelta

import pytest

from dev.simulator.state import SimulatedCustomer
from shopbell.models.conversation import ConversationMode
from shopbell.services.connections import ingestion_pacing
from tests.support.chats import create_chat
from tests.support.factories import BusinessFactory

BURST_SIZE = 2
FLOOD_SIZE = 4
QUEUE_LAG = timedelta(seconds=1)


@pytest.fixture(autouse=True)
def configure_pacing(monkeypatch, stopped_clock):
    monkeypatch.setattr(ingestion_pacing, "BURST_SIZE", BURST_SIZE)
    monkeypatch.setattr(ingestion_pacing, "SLOT_INTERVAL", timedelta(seconds=20))


def post_flood(chat):
    for index in range(FLOOD_SIZE):
        chat.service.send_message(chat.account, SimulatedCustomer(name="Tom"), str(index))


def run_lagging_worker(worker):
    worker.clock.shift(QUEUE_LAG)
    worker.run_queued_tasks()


def test_flood_is_not_paced_while_workers_keep_up(chat, worker):
    post_flood(chat)

    worker.run_queued_tasks()

    assert len(chat.replies) == FLOOD_SIZE


def test_other_business_is_answered_before_the_excess_of_a_flood(chat, worker):
    other_chat = create_chat(BusinessFactory(), chat.service, worker)
    post_flood(chat)
    other_chat.post_message("Hello")

    run_lagging_worker(worker)

    assert other_chat.replies == ["Re: Hello"]
    assert len(chat.replies) == BURST_SIZE


def test_deferred_messages_are_answered_once_and_in_order(chat, worker):
    post_flood(chat)
    run_lagging_worker(worker)

    worker.run_queued_tasks(max_wait=timedelta(minutes=1))

    assert chat.replies == [f"Re: {index}" for index in range(FLOOD_SIZE)]


def test_deferred_messages_are_requeued_after_their_tasks_are_lost(chat, worker):
    post_flood(chat)
    run_lagging_worker(worker)
    worker.queued_tasks.clear()

    worker.clock.shift(timedelta(minutes=1))
    worker.run_task("requeue_overdue_work")
    worker.run_queued_tasks()

    assert len(chat.replies) == FLOOD_SIZE


def test_takeover_is_not_deferred_by_a_flood(chat, worker):
    for index in range(FLOOD_SIZE):
        chat.post_message(str(index))
    chat.post_message("I will answer this myself", author="owner")

    run_lagging_worker(worker)

    assert chat.conversation.mode is ConversationMode.HUMAN
