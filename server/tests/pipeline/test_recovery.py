from datetime import timedelta

import pytest
from kombu.exceptions import OperationalError

from dev.simulator.channel import SendFault
from shopbell.bot.turns import claim_turn, commit_turn
from shopbell.core.database import db
from shopbell.models.message import FailureReason
from shopbell.models.webhook_event import WebhookEvent
from shopbell.services.messaging.delivery import claim_delivery
from tests.support.database import list_rows
from tests.support.owner_actions import send_owner_message


def run_until_task(worker, name):
    """Run queued tasks until the next one is `name`, then lose the queue."""
    while worker.queued_tasks[0].name != name:
        task = worker.queued_tasks.pop(0)
        worker.clock.shift(timedelta(seconds=2))
        worker.run_task(task.name, *task.arguments)
    worker.queued_tasks.clear()


def run_recovery(worker):
    worker.run_periodic_task("requeue_overdue_work", delay=timedelta(minutes=15))


def claim_after_lease_expiry(chat):
    chat.worker.clock.shift(timedelta(minutes=1))
    turn = claim_turn(chat.conversation.id)
    db.session.commit()
    return turn


def commit_and_deliver(chat, engine, turn):
    commit_turn(turn, engine.draft_reply(turn.context))
    db.session.commit()
    chat.worker.run_queued_tasks()


@pytest.mark.parametrize("name", ["ingest_webhook_event", "generate_reply", "deliver_messages"])
def test_lost_task_is_requeued(chat, worker, name):
    chat.post_message("Hello")
    run_until_task(worker, name)

    run_recovery(worker)

    assert chat.replies == ["Re: Hello"]


def test_webhook_received_while_redis_is_down_is_answered(chat, worker, monkeypatch):
    def refuse_connection(event):
        raise OperationalError("connection refused")

    with monkeypatch.context() as patch:
        patch.setattr(worker, "publish_event", refuse_connection)
        chat.post_message("Hello")

    run_recovery(worker)

    assert chat.replies == ["Re: Hello"]


def test_draft_with_an_expired_lease_is_not_sent_after_its_replacement(chat, worker, engine):
    chat.post_message("Hello")
    run_until_task(worker, "generate_reply")
    stalled_turn = claim_after_lease_expiry(chat)

    run_recovery(worker)
    commit_and_deliver(chat, engine, stalled_turn)

    assert chat.replies == ["Re: Hello"]


def test_first_of_two_overlapping_attempts_is_sent_once(chat, worker, engine):
    chat.post_message("Hello")
    run_until_task(worker, "generate_reply")
    turns = [claim_after_lease_expiry(chat), claim_after_lease_expiry(chat)]

    for turn in turns:
        commit_and_deliver(chat, engine, turn)
        assert chat.replies == ["Re: Hello"]


def test_slow_attempt_is_discarded_if_its_replacement_has_a_newer_message(chat, worker, engine):
    turns = []
    for text in ("Hello", "Do you deliver?"):
        chat.post_message(text)
        run_until_task(worker, "generate_reply")
        turns.append(claim_after_lease_expiry(chat))

    for turn in turns:
        commit_and_deliver(chat, engine, turn)

    [reply] = chat.replies
    assert "Do you deliver?" in reply


def test_crash_during_a_provider_call_is_reported_and_not_resent(chat, worker):
    chat.post_message("Hello")
    run_until_task(worker, "deliver_messages")
    claim_delivery(chat.conversation.id)
    db.session.commit()

    run_recovery(worker)

    assert (chat.replies, chat.messages[-1].failure_reason) == ([], FailureReason.OUTCOME_UNKNOWN)


def test_messages_behind_a_retry_do_not_fill_the_recovery_batch(chat, worker, owner_client):
    chat.service.send_faults.extend([SendFault.TEMPORARY_ERROR] * 9)
    chat.post_message("Hello")
    worker.run_queued_tasks(max_wait=timedelta(minutes=2))
    send_owner_message(owner_client, chat.conversation)
    worker.queued_tasks.clear()
    worker.clock.shift(timedelta(seconds=5))

    worker.run_task("requeue_overdue_work")

    assert worker.queued_tasks == []


def test_failing_webhook_event_has_bounded_attempts(chat, worker, monkeypatch):
    monkeypatch.setattr("shopbell.workers.webhooks.ingest_events", lambda *arguments: False)
    chat.send_message("Hello")

    for _ in range(20):
        worker.clock.shift(timedelta(days=1))
        run_recovery(worker)

    [webhook_event] = list_rows(WebhookEvent)
    assert (webhook_event.attempt_count, webhook_event.retry_at) == (16, None)
