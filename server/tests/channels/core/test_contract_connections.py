"""What every adapter guarantees when an account is connected, revoked and disconnected."""

import pytest
from sqlalchemy import text

from shopbell.core.database import db
from shopbell.integrations.container import get_adapter
from shopbell.models.channel import Channel, ChannelStatus
from shopbell.models.notification import Notification, NotificationType
from tests.support.database import list_rows, update_row
from tests.support.owner_actions import send_owner_message
from tests.support.providers import AUTHORIZATION_PROVIDERS, CREDENTIAL_PROVIDERS, PROVIDERS

on_every_provider = pytest.mark.parametrize("provider", PROVIDERS)


def send_after_revocation(chat, owner_client):
    update_row(chat.channel, paused=True)
    chat.send_message("Is it in stock?")
    update_row(chat.channel, paused=False)
    chat.service.revoke_access(chat.account)
    for _ in range(2):
        send_owner_message(owner_client, chat.conversation)
        chat.worker.run_queued_tasks()


@on_every_provider
def test_connected_account_answers_a_customer(flow):
    chat = flow.connect_chat()

    chat.send_message("Is it in stock?")

    assert chat.channel.status is ChannelStatus.CONNECTED
    assert chat.replies == ["Re: Is it in stock?"]


@pytest.mark.parametrize("provider", sorted(set(AUTHORIZATION_PROVIDERS) - {"telegram"}))
def test_denial_returns_to_the_app_without_a_channel(flow):
    link = flow.authorize_connection(decision="deny")

    assert link["error"] == "denied"
    assert flow.get_connection(link).json["status"] == "failed"
    assert list_rows(Channel) == []


@pytest.mark.parametrize("provider", AUTHORIZATION_PROVIDERS)
def test_authorization_on_another_device_cannot_be_completed(flow, client):
    attempt = flow.start_connection().json
    client.get(flow.submit_consent(attempt))
    link_without_code = {"connectionId": attempt["id"], "code": ""}

    assert flow.get_connection(link_without_code).json["accounts"] == []
    assert flow.complete_connection(link_without_code, flow.account.id).status_code == 403
    assert list_rows(Channel) == []


@pytest.mark.parametrize("provider", CREDENTIAL_PROVIDERS)
def test_wrong_credentials_are_not_saved(flow, provider):
    fields = flow.service.get_connection_fields(flow.account)
    for field in get_adapter(provider).connection_fields:
        if field.is_secret:
            fields[field.name] = fields[field.name][::-1]

    response = flow.start_connection(fields=fields)

    assert response.status_code in (409, 422)
    assert list_rows(Channel) == []


@on_every_provider
def test_account_of_another_business_is_refused(flow, other_flow, business):
    flow.connect_chat()

    response = other_flow.request_connection()

    assert response.json["error"]["code"] == "account_in_use"
    assert [channel.business_id for channel in list_rows(Channel)] == [business.id]


@on_every_provider
def test_disconnected_channel_keeps_no_credentials_and_receives_nothing(flow):
    chat = flow.connect_chat()

    response = flow.disconnect_channel(chat.channel)
    chat.send_message("Is it in stock?")

    assert response.json["status"] == "disconnected"
    assert chat.channel.credentials == {}
    assert chat.messages == []


@on_every_provider
def test_reconnecting_keeps_the_history(flow):
    chat = flow.connect_chat()
    chat.send_message("First question")
    flow.disconnect_channel(chat.channel)

    assert flow.connect_chat().channel is chat.channel
    chat.send_message("Second question")

    assert chat.replies == ["Re: First question", "Re: Second question"]
    assert len(chat.messages) == 4


@on_every_provider
def test_revocation_sets_error_and_notifies_once(chat, owner_client):
    send_after_revocation(chat, owner_client)

    assert chat.channel.status is ChannelStatus.ERROR
    assert len(list_rows(Notification, type=NotificationType.CHANNEL_ERROR)) == 1
    assert chat.replies == []


@pytest.mark.parametrize("provider", AUTHORIZATION_PROVIDERS)
def test_reconnecting_after_revocation_clears_the_error(flow, owner_client):
    chat = flow.connect_chat()
    send_after_revocation(chat, owner_client)

    flow.connect_chat()

    assert (chat.channel.status, chat.channel.last_error) == (ChannelStatus.CONNECTED, None)


@pytest.mark.parametrize("provider", sorted(set(PROVIDERS) - {"telegram"}))
def test_credentials_are_absent_from_logs_responses_and_stored_bytes(flow, owner_client, capfd):
    chat = flow.connect_chat()
    secrets = [
        value
        for name, value in chat.channel.credentials.items()
        if "token" in name.lower() or "secret" in name.lower()
    ]

    send_after_revocation(chat, owner_client)

    outputs = [
        capfd.readouterr(),
        chat.worker.socket_events,
        owner_client.get("/api/v1/channels").text,
        list(map(tuple, db.session.execute(text("SELECT * FROM channels, connection_attempts")))),
    ]
    assert secrets
    assert [secret for secret in secrets if secret in str(outputs)] == []
