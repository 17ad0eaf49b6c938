from datetime import timedelta
from unittest.mock import Mock

import pytest

from shopbell.channels.errors import TemporaryProviderError
from shopbell.core.database import db
from shopbell.integrations.container import get_adapter
from shopbell.models.channel import Channel, ChannelStatus
from shopbell.models.notification import Notification
from shopbell.services.connections.polling import record_poll
from tests.support.concurrency import run_concurrently
from tests.support.database import list_rows


@pytest.fixture
def provider():
    """Its refresh token is single-use."""
    return "mercado_libre"


def run_due_refreshes(worker):
    worker.run_task("enqueue_due_refreshes")
    worker.run_queued_tasks()


def run_during_refresh(monkeypatch, provider, callback):
    refresh_account = get_adapter(provider).refresh_account

    def refresh_after_callback(account):
        run_concurrently([callback])
        return refresh_account(account)

    monkeypatch.setattr(get_adapter(provider), "refresh_account", refresh_after_callback)


@pytest.mark.parametrize("provider", ["instagram", "tiktok", "mercado_libre", "ebay"])
def test_expiring_token_is_renewed_repeatedly(chat, worker, clock):
    tokens = set()
    for _ in range(3):
        clock.move_to(chat.channel.refresh_due_at + timedelta(seconds=1))
        run_due_refreshes(worker)
        tokens.add(chat.channel.credentials["access_token"])

    chat.send_message("Is it in stock?")

    assert len(tokens) == 3
    assert chat.replies == ["Re: Is it in stock?"]


def test_token_that_expired_during_an_outage_is_renewed_before_use(chat, clock):
    clock.shift(timedelta(days=2))

    chat.send_message("Is it in stock?")

    assert chat.replies == ["Re: Is it in stock?"]


def test_concurrent_workers_refresh_once(chat, worker, clock):
    channel_id = chat.channel.id
    clock.move_to(chat.channel.refresh_due_at)

    run_concurrently([lambda: worker.run_task("refresh_account", channel_id)] * 5)

    assert len(chat.account.details["access_tokens"]) == 2
    assert chat.channel.credentials["refresh_token"] == chat.account.details["refresh_token"]
    assert chat.channel.status is ChannelStatus.CONNECTED


def test_refresh_keeps_state_written_during_the_call(chat, provider, worker, clock, monkeypatch):
    channel_id = chat.channel.id

    def store_cursor():
        record_poll(db.session.get(Channel, channel_id), {"cursor": "next"})
        db.session.commit()

    run_during_refresh(monkeypatch, provider, store_cursor)
    clock.move_to(chat.channel.refresh_due_at)
    run_due_refreshes(worker)

    assert chat.channel.provider_state["cursor"] == "next"


def test_refresh_does_not_restore_erased_credentials(
    chat, provider, owner_client, clock, monkeypatch
):
    path = f"/api/v1/channels/{chat.channel.id}/disconnect"
    monkeypatch.setattr(get_adapter(provider), "deactivate_account", lambda account: None)
    run_during_refresh(monkeypatch, provider, lambda: owner_client.post(path))

    clock.move_to(chat.channel.refresh_due_at)
    run_due_refreshes(chat.worker)

    assert chat.channel.credentials == {}


def test_failed_refresh_is_retried_later(chat, provider, worker, clock, monkeypatch):
    previous_credentials = chat.channel.credentials
    clock.move_to(chat.channel.refresh_due_at)
    with monkeypatch.context() as patch:
        failing_call = Mock(side_effect=TemporaryProviderError("status 503"))
        patch.setattr(get_adapter(provider), "refresh_account", failing_call)
        chat.send_message("Is it in stock?")

    clock.shift(timedelta(minutes=5))
    run_due_refreshes(worker)

    assert len(chat.replies) == 1
    assert chat.channel.credentials != previous_credentials


def test_refused_refresh_sets_error_and_is_not_repeated(chat, worker, clock):
    chat.account.is_revoked = True
    clock.move_to(chat.channel.refresh_due_at)

    run_due_refreshes(worker)

    assert (chat.channel.status, chat.channel.refresh_due_at) == (ChannelStatus.ERROR, None)
    assert len(list_rows(Notification)) == 1
