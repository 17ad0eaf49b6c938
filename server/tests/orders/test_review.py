from datetime import timedelta

import pytest

from shopbell.models.conversation import ConversationMode
from shopbell.models.notification import Notification, NotificationType
from shopbell.models.order import OrderStatus
from shopbell.models.payment import ReceiptStatus
from tests.support.api_client import create_owner_client
from tests.support.database import list_rows, update_row
from tests.support.factories import BusinessFactory
from tests.support.orders import (
    list_notices,
    patch_order,
    receive_image,
    review_receipt,
    run_payment_expiry,
)


@pytest.fixture
def receipt(order, conversation):
    return receive_image(conversation, sha256="first").receipt


@pytest.fixture
def late_receipt(order, conversation, clock, worker):
    clock.shift(timedelta(hours=25))
    run_payment_expiry(worker)
    return receive_image(conversation).receipt


def test_approval_pays_and_confirms_without_takeover(owner_client, receipt, order, product):
    review_receipt(owner_client, receipt, "approved")

    assert (order.status, product.stock) == (OrderStatus.PAID, 3)
    assert "#1001 is confirmed" in list_notices(order.conversation)[-1]
    assert order.conversation.mode is ConversationMode.BOT


def test_approval_is_published_to_the_chat_and_the_inbox(owner_client, receipt, worker):
    review_receipt(owner_client, receipt, "approved")

    assert worker.get_payloads("message.status")[-1]["receipt"]["status"] == "approved"
    assert worker.get_payloads("conversation.updated")[-1]["receiptToCheck"] is None


def test_rejection_asks_for_a_new_receipt(owner_client, receipt, order):
    review_receipt(owner_client, receipt, "rejected")

    assert order.status is OrderStatus.AWAITING_PAYMENT
    assert "send the receipt again" in list_notices(order.conversation)[-1]


def test_rejected_file_sent_again_is_flagged(owner_client, receipt, conversation):
    review_receipt(owner_client, receipt, "rejected")

    assert receive_image(conversation, sha256="first").receipt.reused_from is receipt.payment


def test_approved_receipt_cannot_be_rejected(owner_client, receipt):
    review_receipt(owner_client, receipt, "approved")

    assert review_receipt(owner_client, receipt, "rejected").status_code == 409


def test_another_business_cannot_review_or_pay(receipt, order):
    other_client = create_owner_client(BusinessFactory())

    assert review_receipt(other_client, receipt, "approved").status_code == 404
    assert patch_order(other_client, order, status="paid").status_code == 404


@pytest.mark.parametrize(
    ("order_status", "expected_status"),
    [("paid", ReceiptStatus.APPROVED), ("cancelled", ReceiptStatus.REJECTED)],
)
def test_order_action_decides_its_receipt(
    owner_client, receipt, order, order_status, expected_status
):
    patch_order(owner_client, order, status=order_status)

    assert (receipt.status, order.conversation.receipt_to_check) == (expected_status, None)


def test_receipt_at_hour_23_is_approved_at_hour_30(owner_client, order, clock, worker):
    clock.shift(timedelta(hours=23))
    receipt = receive_image(order.conversation).receipt
    clock.shift(timedelta(hours=7))
    run_payment_expiry(worker)

    review_receipt(owner_client, receipt, "approved")

    statuses = [event["status"] for event in worker.get_payloads("order.updated")]
    assert statuses == ["awaiting_payment", "awaiting_payment", "paid"]


@pytest.mark.parametrize(
    ("hours", "expected_status"), [(11, OrderStatus.AWAITING_PAYMENT), (12, OrderStatus.CANCELLED)]
)
def test_rejection_after_the_due_time_leaves_12_hours(
    owner_client, receipt, order, clock, worker, hours, expected_status
):
    clock.shift(timedelta(hours=30))
    review_receipt(owner_client, receipt, "rejected")

    clock.shift(timedelta(hours=hours))
    run_payment_expiry(worker)

    assert order.status is expected_status


def test_owner_is_notified_of_a_receipt_after_cancellation(late_receipt, order):
    [notification] = list_rows(Notification, type=NotificationType.RECEIPT_TO_CHECK)

    assert notification.parameters["status"] == "cancelled"
    assert (order.status, order.has_receipt_to_check) == (OrderStatus.CANCELLED, True)


def test_approving_a_late_receipt_reinstates_the_order(owner_client, late_receipt, order, product):
    review_receipt(owner_client, late_receipt, "approved")

    assert (order.status, product.stock, product.reserved) == (OrderStatus.PAID, 3, 0)


def test_late_receipt_cannot_oversell(owner_client, late_receipt, order, product):
    update_row(product, stock=1)

    response = review_receipt(owner_client, late_receipt, "approved")

    assert response.json["error"]["message"] == "Lemon tart: only 1 available."
    assert (order.status, late_receipt.status) == (OrderStatus.CANCELLED, ReceiptStatus.PENDING)


def test_image_after_a_rejected_late_receipt_is_no_receipt(
    owner_client, late_receipt, conversation
):
    review_receipt(owner_client, late_receipt, "rejected")

    assert receive_image(conversation).receipt is None
