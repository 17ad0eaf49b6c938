from datetime import timedelta

import pytest

from shopbell.models.message_details import ContextKind, MessageContext
from tests.support.meta import send_bot_message

CATALOG = MessageContext(kind=ContextKind.CATALOG)


def test_reply_is_marked_delivered_by_its_status(chat):
    chat.send_message("Hello")

    assert chat.messages[-1].delivered_at is not None


@pytest.mark.parametrize("status", ["read", "played"])
def test_reply_is_marked_read_by_its_status(chat, worker, status):
    chat.send_message("Hello")
    [reply] = chat.service.list_messages(chat.account, "api")

    chat.service.publish_status(reply, status)
    worker.run_queued_tasks()

    assert chat.messages[-1].read_at is not None


def test_closed_window_reported_after_acceptance_fails_the_message(chat):
    chat.send_message("Hello").created_at -= timedelta(hours=25)

    message = send_bot_message(chat, text="Anything else?")

    assert (message.status, message.failure_reason) == ("failed", "window_closed")


def test_payment_failure_of_a_reply_sets_the_channel_error(chat):
    chat.account.details["delivery_error_code"] = 131042

    chat.send_message("Hello")

    assert chat.channel.last_error == "payment_required"


def test_business_app_catalog_is_sent_as_a_link(chat):
    chat.send_message("Hello")

    send_bot_message(chat, text="Our catalog", context=CATALOG)

    phone_number = chat.account.details["phone_number"]
    assert chat.replies[-1] == f"Our catalog\nhttps://wa.me/c/{phone_number}"


def test_cloud_api_catalog_is_sent_as_a_catalog_message(chat):
    chat.send_message("Hello")
    chat.account.details["is_on_biz_app"] = False
    chat.channel.provider_state = chat.channel.provider_state | {"is_on_business_app": False}

    send_bot_message(chat, text="Our catalog", context=CATALOG)

    assert chat.service.list_messages(chat.account)[-1].details["is_catalog"]
