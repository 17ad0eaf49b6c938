from datetime import timedelta

import pytest

from shopbell.models.conversation import AttentionReason, ConversationMode
from shopbell.models.message import FailureReason, MessageStatus
from shopbell.services.localization import load_topic
from shopbell.services.orders.errors import OrderRefusal
from shopbell.services.orders.transitions import SHEET_ROW_TIMEOUT
from tests.support.chats import create_chat
from tests.support.database import update_row
from tests.support.google import connect_google
from tests.support.orders import create_order, list_notices, patch_order, run_payment_expiry


@pytest.fixture
def google_account(business, simulator):
    return connect_google(business, simulator)


def create_order_outside_window(chat, product):
    chat.send_message("Hello")
    order = create_order(chat.conversation, product, qty=2)
    chat.worker.clock.shift(timedelta(days=8))
    return order


def test_every_refusal_has_a_customer_text():
    assert set(OrderRefusal) <= set(load_topic("en", "orders"))


def test_confirmation_is_in_the_language_of_the_contact(owner_client, business, order):
    update_row(business, language="zh", instructions="请保持礼貌。")
    update_row(order.contact, language="pt")

    patch_order(owner_client, order, status="paid")

    assert "o pedido #1001 está confirmado" in list_notices(order.conversation)[0]


def test_confirmation_is_delivered_in_human_mode(owner_client, order, conversation, worker):
    update_row(conversation, mode=ConversationMode.HUMAN)

    patch_order(owner_client, order, status="paid")
    worker.run_queued_tasks()

    assert conversation.last_message.status is MessageStatus.SENT


def test_confirmation_outside_the_window_uses_the_template(owner_client, chat, product, worker):
    patch_order(owner_client, create_order_outside_window(chat, product), status="paid")
    worker.run_queued_tasks()

    assert "2 × Lemon tart" in chat.replies[-1]
    assert chat.messages[-1].status is MessageStatus.SENT


def test_owner_is_notified_of_an_unsent_confirmation(
    owner_client, business, product, simulator, worker
):
    chat = create_chat(business, simulator.services["instagram"], worker)

    patch_order(owner_client, create_order_outside_window(chat, product), status="paid")
    worker.run_queued_tasks()

    assert chat.messages[-1].failure_reason is FailureReason.WINDOW_CLOSED
    assert chat.conversation.attention_reason is AttentionReason.SEND_FAILED


def test_expiry_outside_the_window_queues_no_message(chat, product, worker):
    order = create_order_outside_window(chat, product)

    run_payment_expiry(worker)

    assert (order.status, list_notices(chat.conversation)) == ("cancelled", [])


def test_blocked_contact_receives_no_notice(owner_client, order, conversation, worker):
    update_row(order.contact, blocked=True)

    patch_order(owner_client, order, status="paid")
    worker.run_queued_tasks()

    assert conversation.last_message.status is MessageStatus.FAILED


def test_confirmation_waits_for_the_spreadsheet_task(owner_client, google_account, order, worker):
    patch_order(owner_client, order, status="paid")
    assert list_notices(order.conversation) == []
    worker.run_queued_tasks()

    assert len(list_notices(order.conversation)) == 1


def test_confirmation_is_sent_once_after_a_lost_task(
    owner_client, google_account, order, worker, clock
):
    patch_order(owner_client, order, status="paid")
    worker.queued_tasks.clear()
    clock.shift(SHEET_ROW_TIMEOUT)

    for _ in range(2):
        worker.run_task("enqueue_overdue_confirmations")
    worker.run_queued_tasks()

    assert len(list_notices(order.conversation)) == 1


def test_order_cancelled_before_its_confirmation_gets_none(
    owner_client, google_account, order, worker
):
    patch_order(owner_client, order, status="paid")
    patch_order(owner_client, order, status="cancelled")
    worker.run_queued_tasks()

    assert list_notices(order.conversation) == ["Your order #1001 has been cancelled, Maya."]
