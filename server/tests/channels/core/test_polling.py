from datetime import timedelta
from unittest.mock import Mock

import pytest

from shopbell.channels.adapter import PollResult
from shopbell.channels.errors import TemporaryProviderError
from shopbell.channels.events import MessageDeleted
from shopbell.core.database import db
from shopbell.integrations.container import get_adapter
from shopbell.models.channel import ChannelStatus
from shopbell.services.connections.polling import FAILED_POLL_DELAY, POLL_LEASE_DURATION, claim_poll


@pytest.fixture
def provider():
    return "trendyol"


def run_due_polls(worker):
    worker.run_task("enqueue_due_polls")
    worker.run_queued_tasks()


def test_crashed_poll_is_repeated_only_after_its_lease(chat, worker, clock):
    chat.post_message("Is it in stock?")
    claim_poll(chat.channel.id)
    db.session.commit()

    run_due_polls(worker)
    assert chat.messages == []

    clock.shift(POLL_LEASE_DURATION)
    run_due_polls(worker)
    assert len(chat.replies) == 1


def test_event_that_failed_to_store_is_polled_again(chat, worker, clock, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr("shopbell.workers.ingestion.apply_account_event", Mock(side_effect=OSError))
        chat.send_message("Is it in stock?")

    clock.shift(FAILED_POLL_DELAY)
    run_due_polls(worker)

    assert chat.replies == ["Re: Is it in stock?"]


def test_rate_limit_delays_the_next_poll(chat, provider, worker, clock, monkeypatch):
    poll_events = Mock(side_effect=TemporaryProviderError("status 429", retry_after_seconds=300))
    monkeypatch.setattr(get_adapter(provider), "poll_events", poll_events)
    run_due_polls(worker)

    clock.shift(timedelta(seconds=290))
    run_due_polls(worker)

    assert poll_events.call_count == 1


def test_refused_poll_sets_error(chat, worker):
    chat.service.revoke_access(chat.account)

    run_due_polls(worker)

    assert chat.channel.status is ChannelStatus.ERROR


def test_deletion_of_an_unknown_message_advances_the_cursor(chat, provider, worker, monkeypatch):
    event = MessageDeleted(external_account_id=chat.channel.external_account_id, external_id="1")
    result = PollResult([event], {"cursor": "next"})
    monkeypatch.setattr(get_adapter(provider), "poll_events", lambda account: result)

    run_due_polls(worker)

    assert chat.channel.provider_state["cursor"] == "next"
