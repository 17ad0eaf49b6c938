from datetime import timedelta
from io import BytesIO

import pytest
from PIL import Image
from pydantic import SecretStr

from dev.simulator.channel import SendFault
from shopbell.channels.errors import (
    MediaTooLargeError,
    PermanentProviderError,
    ProviderError,
    TemporaryProviderError,
    UnknownOutcomeError,
)
from shopbell.channels.outbound import MediaContent
from shopbell.channels.telegram.client import convert_error
from shopbell.models.channel import ChannelStatus
from shopbell.models.message import FailureReason
from tests.support.adapter_calls import send_through_adapter


@pytest.fixture
def provider():
    return "telegram"


def build_png(size):
    buffer = BytesIO()
    Image.new("RGB", size).save(buffer, "PNG")
    return MediaContent(data=buffer.getvalue(), mime="image/png", file_name="menu.png")


def test_message_under_an_unannounced_connection_id_is_answered(chat):
    chat.account.details["connection_id"] = "replaced-id"

    chat.send_message("Hello")

    assert len(chat.replies) == 1


def test_restoring_the_right_to_reply_reconnects_the_channel(chat, worker):
    statuses = []
    for can_reply in (False, True):
        chat.account.details["can_reply"] = can_reply
        chat.service.publish_connection(chat.account)
        worker.run_queued_tasks()
        statuses.append(chat.channel.status)

    assert statuses == [ChannelStatus.ERROR, ChannelStatus.CONNECTED]


def test_messages_of_an_unlinked_account_are_not_stored(chat, worker):
    unlinked_account = chat.service.create_account("Unlinked shop")
    chat.service.grant_access(unlinked_account)

    chat.service.send_message(unlinked_account, chat.customer, "Hello")
    worker.run_queued_tasks()

    assert chat.messages == []


def test_edit_replaces_the_text(chat, worker):
    chat.service.edit_message(chat.send_message("Helo"), "Hello")
    worker.run_queued_tasks()

    assert chat.messages[0].text == "Hello"


def test_deletion_removes_the_text(chat, worker):
    chat.service.delete_message(chat.send_message("Hello"))
    worker.run_queued_tasks()

    assert chat.messages[0].text is None


@pytest.mark.parametrize(
    ("media", "expected_method"),
    [
        (build_png((40, 30)), "sendPhoto"),
        (build_png((10, 900)), "sendDocument"),
        (MediaContent(data=b"OggS", mime="audio/ogg", file_name="note.ogg"), "sendVoice"),
        (MediaContent(data=b"%PDF", mime="application/pdf", file_name="a.pdf"), "sendDocument"),
    ],
    ids=["photo", "photo with refused dimensions", "voice", "pdf"],
)
def test_file_is_sent_inline_where_telegram_accepts_it(chat, media, expected_method):
    chat.send_message("Hello")

    send_through_adapter(chat, "", media=media)

    sent = chat.service.list_messages(chat.account, "api")[-1]
    assert (sent.details["method"], sent.media) == (expected_method, media)


def test_send_after_24_hours_reports_a_closed_window(chat, clock):
    chat.send_message("Hello")
    clock.shift(timedelta(hours=25))

    with pytest.raises(PermanentProviderError) as raised:
        send_through_adapter(chat)

    assert raised.value.reason is FailureReason.WINDOW_CLOSED


def test_rate_limit_carries_retry_after(chat):
    chat.send_message("Hello")
    chat.service.send_faults.append(SendFault.RATE_LIMIT)

    with pytest.raises(TemporaryProviderError) as raised:
        send_through_adapter(chat)

    assert raised.value.retry_after_seconds == 5


@pytest.mark.parametrize(
    ("error_code", "description", "expected_class"),
    [
        (400, "Bad Request: file is too big", MediaTooLargeError),
        (401, "Unauthorized", TemporaryProviderError),
        (504, "Gateway Timeout", UnknownOutcomeError),
    ],
)
def test_error_is_classified(error_code, description, expected_class):
    error = convert_error("getFile", {"error_code": error_code, "description": description})

    assert type(error) is expected_class


def test_error_does_not_contain_the_bot_token(chat, settings, monkeypatch):
    chat.send_message("Hello")
    monkeypatch.setattr(settings, "telegram_bot_token", SecretStr("1:revoked-token"))

    with pytest.raises(ProviderError) as raised:
        send_through_adapter(chat)

    assert "revoked-token" not in repr(raised.value)
