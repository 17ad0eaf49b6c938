import json
from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest

from dev.simulator.services.marketplaces.connector import build_headers
from shopbell.channels.errors import ConnectionFieldError
from shopbell.channels.marketplaces.connector.adapter import ConnectorAdapter
from shopbell.channels.public_http import PublicHttpClient
from shopbell.integrations.container import get_adapter
from shopbell.models.channel import Provider
from shopbell.models.message import FailureReason
from tests.support.adapter_calls import build_connection_request, send_through_adapter
from tests.support.api_client import get_error_fields
from tests.support.owner_actions import send_owner_message

WEBHOOK_PATH = "/webhooks/other_marketplace"


@pytest.fixture
def chat(connect_marketplace):
    return connect_marketplace("other_marketplace")


def build_body(chat, **changes):
    event = {
        "type": "question.created",
        "accountId": chat.channel.external_account_id,
        "questionId": "question-1",
        "buyer": {"id": 17},
        "text": "Is it in stock?",
    }
    return json.dumps(event | changes).encode()


def post_event(client, chat, **changes):
    body = build_body(chat, **changes)
    response = client.post(WEBHOOK_PATH, data=body, headers=build_headers(chat.account, body))
    chat.worker.run_queued_tasks()
    return response


def get_refused_field(chat, adapter=None, **changes):
    request = build_connection_request(**chat.service.get_connection_fields(chat.account) | changes)
    with pytest.raises(ConnectionFieldError) as raised:
        (adapter or get_adapter(Provider.OTHER_MARKETPLACE)).list_accounts(request, {})
    return raised.value.field_name


def test_connection_with_a_different_secret_is_refused(chat):
    assert get_refused_field(chat, signingSecret="x" * 32) == "signingSecret"


def test_address_without_a_connector_is_refused(chat):
    endpoint_url = f"{chat.service.address.api_url}/unknown"

    assert get_refused_field(chat, endpointUrl=endpoint_url) == "endpointUrl"


def test_private_address_is_refused(chat, settings):
    assert get_refused_field(chat, ConnectorAdapter(settings, PublicHttpClient())) == "endpointUrl"


def test_https_server_refuses_an_http_connector(chat, settings, monkeypatch):
    monkeypatch.setattr(settings, "public_url", "https://shopbell.example.com")

    assert get_refused_field(chat) == "endpointUrl"


def test_question_carries_its_listing(chat):
    chat.send_message("How much is it?")

    assert chat.conversation.listing.price == Decimal("9.50")


def test_questions_with_one_thread_id_share_a_conversation(client, chat):
    post_event(client, chat, questionId="question-1", threadId="thread-1")
    post_event(client, chat, questionId="question-2", threadId="thread-1")

    assert (chat.conversation.external_thread_id, len(chat.messages)) == ("thread-1", 2)


def test_repeated_event_is_stored_once(client, chat):
    post_event(client, chat)
    post_event(client, chat)

    assert len(chat.messages) == 1


@pytest.mark.parametrize("minutes", [-6, 6])
def test_signature_outside_five_minutes_is_refused(client, chat, clock, minutes):
    body = build_body(chat)
    headers = build_headers(chat.account, body)
    clock.shift(timedelta(minutes=minutes))

    assert client.post(WEBHOOK_PATH, data=body, headers=headers).status_code == 403


def test_secret_of_one_channel_cannot_write_to_another(client, chat, connect_marketplace):
    other_id = connect_marketplace("other_marketplace").channel.external_account_id

    assert post_event(client, chat, accountId=other_id).status_code == 403


@pytest.mark.parametrize("body", [b"", b"[]", b"\xff", b'{"accountId": "\\u0000"}'])
def test_body_without_an_account_is_refused(client, body):
    assert client.post(WEBHOOK_PATH, data=body).status_code == 403


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"type": "answer.created"}, "type"),
        ({"text": " "}, "text"),
        ({"buyer": {}}, "buyer.id"),
        ({"sentAt": "2026-01-01T10:00:00"}, "sentAt"),
        ({"listing": {"id": "1", "title": "Jam", "price": "9.50"}}, "listing"),
    ],
)
def test_invalid_event_is_refused_with_its_field(client, chat, changes, expected_field):
    assert get_error_fields(post_event(client, chat, **changes)) == [expected_field]


def test_events_past_the_rate_limit_are_refused(client, chat, monkeypatch):
    monkeypatch.setattr("shopbell.api.connector_webhooks.CHANNEL_RATE_LIMIT", "1/minute")

    assert [post_event(client, chat).status_code for _ in range(2)] == [200, 429]


def test_deleted_question_loses_its_text(client, chat):
    post_event(client, chat)

    post_event(client, chat, type="question.deleted")

    assert chat.messages[0].text is None


def test_retry_reuses_the_answer_id(chat):
    chat.send_message("How much is it?")
    message_id = uuid4()

    send_through_adapter(chat, id=message_id)
    send_through_adapter(chat, id=message_id)

    assert len(chat.replies) == 1


def test_rejected_answer_is_shown_as_failed(chat, owner_client, worker):
    question = chat.send_message("How much is it?")
    send_owner_message(owner_client, chat.conversation)
    worker.run_queued_tasks()

    chat.service.reject_answer(chat.service.find_answer(question))
    worker.run_queued_tasks()

    assert chat.messages[-1].failure_reason is FailureReason.CONTENT_REJECTED
