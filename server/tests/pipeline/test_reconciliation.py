"""Echoes and statuses of a message that has more than one attempt, or one of unknown outcome."""

from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest

from dev.sample_media import create_photo
from shopbell.channels.errors import UnknownOutcomeError
from shopbell.channels.events import Customer, DeliveryState, DeliveryUpdated, MessageEchoed
from shopbell.core.clock import get_current_time
from shopbell.integrations.container import get_adapter
from shopbell.models.message import MessageAuthor, MessageStatus, MessageType
from shopbell.workers.ingestion import ingest_event
from tests.support.media import send_attachment


def patch_send_with_timeout(chat):
    adapter = get_adapter(chat.channel.provider)
    return patch.object(adapter, "send_message", side_effect=UnknownOutcomeError("read timeout"))


def ingest_echo(chat, **fields):
    event = MessageEchoed(
        external_account_id=chat.channel.external_account_id,
        customer=Customer(external_user_id=chat.conversation.contact.external_user_id),
        external_id=uuid4().hex,
        **{"sent_at": get_current_time()} | fields,
    )
    ingest_event(chat.channel.provider, event)


@pytest.fixture
def unconfirmed_reply(chat):
    with patch_send_with_timeout(chat):
        chat.send_message("Hello")
    return chat.messages[-1]


def test_delayed_echo_cancels_a_retry_that_has_not_started(
    chat, unconfirmed_reply, owner_client, clock
):
    clock.shift(timedelta(hours=1))
    owner_client.post(f"/api/v1/messages/{unconfirmed_reply.id}/retry")

    ingest_echo(chat, text=unconfirmed_reply.text, sent_at=unconfirmed_reply.sent_at)
    chat.run_pipeline()

    assert (unconfirmed_reply.status, chat.replies) == (MessageStatus.SENT, [])


def test_chat_stays_flagged_until_every_failed_send_is_resolved(chat, unconfirmed_reply):
    with patch_send_with_timeout(chat):
        chat.send_message("Do you deliver?")

    ingest_echo(chat, text=chat.messages[-1].text)
    assert chat.conversation.needs_attention

    ingest_echo(chat, text=unconfirmed_reply.text)
    assert not chat.conversation.needs_attention


def test_echo_of_the_first_attempt_after_a_retry_is_no_takeover(
    chat, unconfirmed_reply, owner_client
):
    owner_client.post(f"/api/v1/messages/{unconfirmed_reply.id}/retry")
    chat.run_pipeline()

    ingest_echo(chat, text=unconfirmed_reply.text, sent_at=unconfirmed_reply.sent_at)

    assert (len(chat.messages), chat.conversation.mode) == (2, "bot")


def test_later_photo_from_the_providers_app_is_not_the_unconfirmed_one(chat, owner_client, clock):
    chat.send_message("Hello")
    send_attachment(owner_client, chat.conversation, create_photo())
    with patch_send_with_timeout(chat):
        chat.run_pipeline()
    clock.shift(timedelta(hours=1))

    ingest_echo(chat, type=MessageType.IMAGE)

    statuses = [item.status for item in chat.messages if item.author is MessageAuthor.OWNER]
    assert statuses == [MessageStatus.FAILED, MessageStatus.SENT]


def test_repeated_failure_status_does_not_fail_the_retry(chat, unconfirmed_reply, owner_client):
    failure = DeliveryUpdated(
        external_account_id=chat.channel.external_account_id,
        external_id="first-attempt",
        message_id=unconfirmed_reply.id,
        state=DeliveryState.FAILED,
        occurred_at=get_current_time(),
    )
    ingest_event(chat.channel.provider, failure)
    owner_client.post(f"/api/v1/messages/{unconfirmed_reply.id}/retry")
    with patch.object(get_adapter(chat.channel.provider), "send_message", return_value="retry"):
        chat.run_pipeline()

    ingest_event(chat.channel.provider, failure)

    assert unconfirmed_reply.status is MessageStatus.SENT
