from datetime import timedelta

import pytest

from dev.simulator.state import SimulatedCustomer
from shopbell.models.conversation import ConversationMode
from shopbell.services import recovery
from shopbell.workers import replies, webhooks
from tests.support.chats import create_chat
from tests.support.factories import BusinessFactory

pytestmark = pytest.mark.usefixtures("stopped_clock")


def post_flood(chat, message_count=3):
    for index in range(message_count):
        chat.service.send_message(chat.account, SimulatedCustomer(name="Tom"), str(index))


def run_during_ingestion(chat, monkeypatch, callback):
    """Return the result of `callback`, called while "Hello" holds the account's ingestion slot."""
    results = []

    def run_delayed_job(event_id):
        monkeypatch.setattr(webhooks.ingestion_limit, "job", webhooks.apply_webhook_event)
        results.append(callback())
        webhooks.apply_webhook_event(event_id)

    monkeypatch.setattr(webhooks.ingestion_limit, "job", run_delayed_job)
    chat.send_message("Hello")
    return results[0]


def test_other_business_is_answered_before_a_waiting_flood(chat, worker, monkeypatch):
    other_chat = create_chat(BusinessFactory(), chat.service, worker)

    def send_messages():
        post_flood(chat)
        other_chat.send_message("Hi")
        return chat.replies, other_chat.replies

    assert run_during_ingestion(chat, monkeypatch, send_messages) == ([], ["Re: Hi"])


def test_waiting_messages_are_answered_once_and_in_order(chat, worker, monkeypatch):
    def send_flood():
        post_flood(chat)
        worker.run_queued_tasks()

    run_during_ingestion(chat, monkeypatch, send_flood)

    assert chat.replies == ["Re: Hello", "Re: 0", "Re: 1", "Re: 2"]


def test_recovery_skips_webhooks_that_wait_behind_a_long_backlog(chat, worker, monkeypatch):
    def count_requeued_tasks():
        post_flood(chat)
        worker.run_queued_tasks()
        worker.clock.shift(timedelta(seconds=10))
        worker.run_task("requeue_overdue_work")
        return len(worker.queued_tasks)

    monkeypatch.setattr(webhooks, "SLOW_INGESTION_DURATION", timedelta(minutes=1))

    # Only the running webhook and the first waiting one.
    assert run_during_ingestion(chat, monkeypatch, count_requeued_tasks) == 2


def test_takeover_does_not_wait_for_customer_messages(chat, monkeypatch):
    def send_owner_message():
        chat.send_message("I will answer this myself", author="owner")
        return chat.conversation.mode

    assert run_during_ingestion(chat, monkeypatch, send_owner_message) is ConversationMode.HUMAN


def test_drafts_above_the_business_limit_wait_for_a_running_one(chat, worker, engine, monkeypatch):
    def send_flood():
        post_flood(chat, message_count=1)
        worker.run_queued_tasks()

    monkeypatch.setattr(replies.draft_limit, "max_running_count", 1)
    engine.callbacks.append(send_flood)

    chat.send_message("Hello")

    assert chat.replies == ["Re: Hello", "Re: 0"]


def test_recovery_batch_includes_a_business_behind_an_older_backlog(chat, worker, monkeypatch):
    other_chat = create_chat(BusinessFactory(), chat.service, worker)
    post_flood(chat)
    other_chat.post_message("Hi")
    worker.run_queued_tasks(max_wait=timedelta())
    worker.queued_tasks.clear()
    monkeypatch.setattr(recovery, "BATCH_SIZE", 2)

    worker.clock.shift(timedelta(minutes=1))
    worker.run_task("requeue_overdue_work")
    worker.run_queued_tasks()

    assert (len(chat.replies), other_chat.replies) == (1, ["Re: Hi"])
