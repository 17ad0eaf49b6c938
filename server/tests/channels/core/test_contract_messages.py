"""What every adapter guarantees when messages are received and sent."""

from datetime import timedelta
from io import BytesIO
from uuid import UUID

import pytest
import requests
from PIL import Image

from dev.sample_media import create_photo
from dev.simulator.channel import SendFault
from shopbell.bot.draft import SendAsset
from shopbell.integrations.container import get_adapter
from shopbell.models.channel import ChannelStatus
from shopbell.models.conversation import ConversationMode
from shopbell.models.message import FailureReason, MessageAuthor, MessageStatus, MessageType
from shopbell.models.webhook_event import WebhookEvent
from shopbell.services.connections.channels import get_capabilities
from tests.support.database import list_rows, update_row
from tests.support.media import send_attachment, upload_asset
from tests.support.owner_actions import send_owner_message
from tests.support.providers import DIRECT_MESSAGE_PROVIDERS, PROVIDERS, list_providers

on_every_provider = pytest.mark.parametrize("provider", PROVIDERS)
# Trendyol has no webhook. Mercado Libre's only names a resource, which the adapter then reads.
UNSIGNED_PROVIDERS = ["trendyol", "mercado_libre"]
SIGNING_PROVIDERS = [name for name in PROVIDERS if name not in UNSIGNED_PROVIDERS]
IMAGE_PROVIDERS = list_providers(lambda adapter: adapter.capabilities.get_media_limit("image/jpeg"))
WINDOW_PROVIDERS = list_providers(lambda adapter: adapter.capabilities.messaging_window)
PHOTO = create_photo(size=(64, 48))


@pytest.fixture
def unanswered_chat(chat):
    update_row(chat.channel, paused=True)
    chat.send_message("Is it in stock?")
    return chat


@pytest.mark.parametrize("provider", SIGNING_PROVIDERS)
@pytest.mark.parametrize("alter_value", [lambda value: "", lambda value: value[:-9] + "0" * 9])
def test_webhook_with_a_wrong_signature_is_not_stored(chat, provider, monkeypatch, alter_value):
    send_webhook = chat.service.send_webhook
    statuses = []

    def send_altered_webhook(path, body, headers):
        altered_headers = {
            name: alter_value(value) if "signature" in name.lower() or "Secret" in name else value
            for name, value in headers.items()
        }
        statuses.append(send_webhook(path, body, altered_headers))

    monkeypatch.setattr(chat.service, "send_webhook", send_altered_webhook)
    chat.post_message("Is it in stock?")

    assert statuses == [412 if provider == "ebay" else 403]
    assert list_rows(WebhookEvent) == []


@on_every_provider
def test_repeated_delivery_gives_one_message_and_one_reply(chat):
    message = chat.send_message("Is it in stock?")

    chat.service.publish_message(message)
    chat.run_pipeline()

    assert [message.text for message in chat.messages] == ["Is it in stock?", "Re: Is it in stock?"]
    assert len(chat.replies) == 1


@on_every_provider
def test_text_is_unchanged_in_both_directions(chat):
    text = 'Ğüş 価格 مرحبا 🍋 "5 & 6"?'

    chat.send_message(text)

    assert chat.messages[0].text == text
    assert chat.replies == [f"Re: {text}"]


@on_every_provider
def test_echo_of_own_reply_is_not_a_takeover(chat):
    chat.send_message("Is it in stock?")
    [reply] = chat.service.list_messages(chat.account, "api")

    chat.service.publish_message(reply)
    chat.run_pipeline()

    assert [message.author for message in chat.messages] == ["customer", "bot"]
    assert chat.conversation.mode is ConversationMode.BOT


@pytest.mark.parametrize("provider", DIRECT_MESSAGE_PROVIDERS)
def test_echo_ingested_before_the_send_returns_is_not_a_takeover(chat, provider, monkeypatch):
    adapter = get_adapter(provider)
    send_message = adapter.send_message

    def send_and_ingest_echo(account, message):
        external_id = send_message(account, message)
        chat.service.publish_message(chat.service.list_messages(chat.account, "api")[-1])
        chat.run_pipeline()
        return external_id

    monkeypatch.setattr(adapter, "send_message", send_and_ingest_echo)
    chat.send_message("Is it in stock?")

    assert [(message.author, message.status) for message in chat.messages[1:]] == [("bot", "sent")]
    assert chat.conversation.mode is ConversationMode.BOT
    assert len(chat.replies) == 1


@pytest.mark.parametrize("provider", DIRECT_MESSAGE_PROVIDERS)
def test_owner_message_in_the_provider_app_is_a_takeover(chat):
    chat.send_message("Is it in stock?")

    chat.send_message("I'll check for you", author="owner")

    message = chat.messages[-1]
    assert (message.author, message.text) == (MessageAuthor.OWNER, "I'll check for you")
    assert chat.conversation.mode is ConversationMode.HUMAN


@pytest.mark.parametrize("provider", DIRECT_MESSAGE_PROVIDERS)
def test_customer_image_is_downloaded(chat):
    update_row(chat.channel, paused=True)

    chat.send_message(media=PHOTO)

    [message] = chat.messages
    assert (message.type, message.media_file.mime) == (MessageType.IMAGE, "image/jpeg")


@pytest.mark.parametrize("provider", IMAGE_PROVIDERS)
def test_owner_image_reaches_the_customer(
    unanswered_chat, owner_client, worker, settings, server_url, monkeypatch
):
    # Some providers download the file from the server.
    monkeypatch.setattr(settings, "public_url", server_url)

    send_attachment(owner_client, unanswered_chat.conversation, PHOTO)
    worker.run_queued_tasks()

    [message] = unanswered_chat.service.list_messages(unanswered_chat.account, "api")
    data = message.media.data
    if message.media.mime == "text/uri-list":
        data = requests.get(data.decode()).content
    assert Image.open(BytesIO(data)).size == (64, 48)


@pytest.mark.parametrize("provider", DIRECT_MESSAGE_PROVIDERS)
def test_text_and_file_of_one_reply_both_arrive(
    chat, engine, owner_client, settings, server_url, monkeypatch
):
    monkeypatch.setattr(settings, "public_url", server_url)
    engine.actions.append(SendAsset(UUID(upload_asset(owner_client, PHOTO).json["id"])))

    chat.send_message("A photo?")

    messages = chat.service.list_messages(chat.account, "api")
    assert [(message.text, bool(message.media)) for message in messages] == [
        ("Re: A photo?", False),
        ("", True),
    ]


@on_every_provider
def test_text_of_the_declared_limit_is_accepted(unanswered_chat, owner_client, worker):
    length = min(get_capabilities(unanswered_chat.channel).text_limit, 4096)

    send_owner_message(owner_client, unanswered_chat.conversation, "a" * length)
    worker.run_queued_tasks()

    assert unanswered_chat.replies == ["a" * length]


@pytest.mark.parametrize("provider", WINDOW_PROVIDERS)
def test_send_succeeds_just_before_the_window_closes(unanswered_chat, owner_client, worker, clock):
    clock.shift(get_capabilities(unanswered_chat.channel).messaging_window - timedelta(minutes=1))

    send_owner_message(owner_client, unanswered_chat.conversation)
    worker.run_queued_tasks()

    assert len(unanswered_chat.replies) == 1


@pytest.mark.parametrize("provider", WINDOW_PROVIDERS)
def test_send_fails_once_the_window_has_closed(unanswered_chat, owner_client, worker, clock):
    send_owner_message(owner_client, unanswered_chat.conversation)

    clock.shift(get_capabilities(unanswered_chat.channel).messaging_window)
    worker.run_queued_tasks()

    assert unanswered_chat.messages[-1].failure_reason is FailureReason.WINDOW_CLOSED
    assert unanswered_chat.replies == []


@on_every_provider
@pytest.mark.parametrize("fault", [SendFault.RATE_LIMIT, SendFault.TEMPORARY_ERROR])
def test_temporary_fault_is_retried(chat, worker, fault):
    chat.service.send_faults.append(fault)

    chat.send_message("Is it in stock?")
    worker.run_queued_tasks(max_wait=timedelta(minutes=11))

    assert chat.replies == ["Re: Is it in stock?"]
    assert chat.messages[-1].delivery_attempt_count == 2


@on_every_provider
def test_unavailable_recipient_fails_the_message_but_not_the_channel(chat):
    chat.service.send_faults.append(SendFault.RECIPIENT_UNAVAILABLE)

    chat.send_message("Is it in stock?")

    assert chat.messages[-1].status is MessageStatus.FAILED
    assert chat.conversation.needs_attention
    assert chat.channel.status is ChannelStatus.CONNECTED
