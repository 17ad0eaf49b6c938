from datetime import timedelta
from uuid import uuid4

import pytest

from dev.simulator.channel import SendFault
from shopbell.channels.errors import UnknownOutcomeError
from shopbell.integrations.container import get_adapter
from shopbell.models.conversation import AttentionReason
from shopbell.models.message import FailureReason, MessageStatus
from tests.support.concurrency import run_concurrently
from tests.support.owner_actions import send_owner_message


@pytest.fixture
def conversation(chat):
    chat.send_message("Hello")
    return chat.conversation


def test_concurrent_sends_with_one_client_id_make_one_provider_call(
    chat, conversation, owner_client, worker
):
    client_id = uuid4()

    responses = run_concurrently(
        [lambda: send_owner_message(owner_client, conversation, "Once", client_id)] * 2
    )
    worker.run_queued_tasks()

    assert responses[0].json["id"] == responses[1].json["id"]
    assert chat.replies.count("Once") == 1


def test_order_is_kept_across_a_temporary_error(chat, conversation, owner_client, worker):
    chat.service.send_faults.append(SendFault.TEMPORARY_ERROR)
    send_owner_message(owner_client, conversation, "First")
    send_owner_message(owner_client, conversation, "Second")

    worker.run_queued_tasks()

    assert chat.replies[1:] == ["First", "Second"]


def test_message_fails_after_the_last_temporary_error(chat, worker):
    chat.service.send_faults.extend([SendFault.TEMPORARY_ERROR] * 9)
    chat.post_message("Hello")

    worker.run_queued_tasks(max_wait=timedelta(hours=1))

    assert chat.messages[-1].failure_reason is FailureReason.PROVIDER_UNAVAILABLE


def test_permanent_error_flags_the_conversation(chat):
    chat.service.send_faults.append(SendFault.RECIPIENT_UNAVAILABLE)

    chat.send_message("Hello")

    assert chat.conversation.attention_reason is AttentionReason.SEND_FAILED


def test_owner_can_retry_a_failed_message(chat, owner_client, worker):
    chat.service.send_faults.append(SendFault.RECIPIENT_UNAVAILABLE)
    chat.send_message("Hello")

    owner_client.post(f"/api/v1/messages/{chat.messages[-1].id}/retry")
    worker.run_queued_tasks()

    assert chat.messages[-1].status is MessageStatus.SENT


def test_retry_of_a_sent_message_is_refused(chat, conversation, owner_client):
    assert owner_client.post(f"/api/v1/messages/{chat.messages[-1].id}/retry").status_code == 409


def test_send_after_the_window_fails_with_the_reason(chat, conversation, owner_client, clock):
    clock.shift(timedelta(hours=25))

    send_owner_message(owner_client, conversation)
    chat.worker.run_queued_tasks()

    assert chat.messages[-1].failure_reason is FailureReason.WINDOW_CLOSED


def test_unknown_outcome_is_not_sent_again(chat, worker, monkeypatch):
    def raise_timeout(account, message):
        raise UnknownOutcomeError("read timeout")

    monkeypatch.setattr(get_adapter(chat.channel.provider), "send_message", raise_timeout)
    chat.post_message("Hello")

    worker.run_queued_tasks(max_wait=timedelta(hours=1))

    reply = chat.messages[-1]
    assert (reply.failure_reason, reply.delivery_attempt_count) == (
        FailureReason.OUTCOME_UNKNOWN,
        1,
    )


def test_unknown_outcome_is_resolved_by_the_status_webhook(chat, monkeypatch):
    adapter = get_adapter(chat.channel.provider)
    send_message = adapter.send_message

    def send_then_time_out(account, message):
        send_message(account, message)
        raise UnknownOutcomeError("read timeout")

    monkeypatch.setattr(adapter, "send_message", send_then_time_out)

    chat.send_message("Hello")

    assert chat.messages[-1].status is MessageStatus.SENT
    assert chat.conversation.needs_attention is False
