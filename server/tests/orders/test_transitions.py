from datetime import timedelta

import pytest

from shopbell.core.database import db
from shopbell.models.order import OrderCancelReason, OrderStatus
from shopbell.services.orders.errors import OrderRefusedError
from shopbell.services.orders.updates import cancel_customer_order
from tests.support.database import update_row
from tests.support.factories import ConversationFactory
from tests.support.orders import (
    create_order,
    list_notices,
    patch_order,
    receive_image,
    run_payment_expiry,
)


def test_mark_paid_deducts_the_reserved_stock(owner_client, order, product):
    response = patch_order(owner_client, order, status="paid")

    assert response.json["nextStatuses"] == ["fulfilled", "cancelled"]
    assert (product.stock, product.reserved) == (3, 0)


def test_cancelling_releases_the_reserved_stock(owner_client, order, product):
    patch_order(owner_client, order, status="cancelled", restock=True)

    assert (product.stock, product.reserved) == (5, 0)


def test_cancelling_notifies_the_customer(owner_client, order):
    patch_order(owner_client, order, status="cancelled")

    assert list_notices(order.conversation) == ["Your order #1001 has been cancelled, Maya."]


@pytest.mark.parametrize(("restock", "expected_stock"), [(True, 5), (False, 3)])
def test_cancelling_a_paid_order_restocks_on_request(
    owner_client, order, product, restock, expected_stock
):
    assert patch_order(owner_client, order, status="paid").json["canRestock"]

    patch_order(owner_client, order, status="cancelled", restock=restock)

    assert product.stock == expected_stock


def test_unlimited_product_is_neither_deducted_nor_restocked(owner_client, conversation, product):
    update_row(product, unlimited=True)
    order = create_order(conversation, product, qty=9)

    patch_order(owner_client, order, status="paid")
    update_row(product, unlimited=False)
    patch_order(owner_client, order, status="cancelled", restock=True)

    assert (product.stock, product.reserved) == (5, 0)


@pytest.mark.parametrize(
    "statuses",
    [["fulfilled"], ["draft"], ["cancelled", "paid"], ["paid", "fulfilled", "cancelled"]],
)
def test_invalid_transition_is_refused(owner_client, order, statuses):
    responses = [patch_order(owner_client, order, status=status) for status in statuses]

    assert [response.status_code for response in responses] == [200] * (len(statuses) - 1) + [409]


def test_note_can_be_corrected(owner_client, order):
    assert patch_order(owner_client, order, note="Saturday").json["note"] == "Saturday"


def test_unpaid_order_is_kept_before_24_hours(order, clock, worker):
    clock.shift(timedelta(hours=23, minutes=59))

    run_payment_expiry(worker)

    assert order.status is OrderStatus.AWAITING_PAYMENT


def test_unpaid_order_expires_after_24_hours(order, product, clock, worker):
    clock.shift(timedelta(hours=24))

    run_payment_expiry(worker)

    assert (order.cancel_reason, product.reserved) == (OrderCancelReason.EXPIRED, 0)
    assert "wasn't paid in time" in list_notices(order.conversation)[0]


def test_customer_cancels_an_unpaid_order(order, conversation, product):
    cancel_customer_order(conversation, order.id)
    db.session.commit()

    assert (order.cancel_reason, product.reserved) == (OrderCancelReason.CUSTOMER, 0)


def test_customer_cannot_cancel_during_receipt_review(order, conversation):
    receive_image(conversation)

    with pytest.raises(OrderRefusedError):
        cancel_customer_order(conversation, order.id)


def test_customer_cannot_cancel_the_order_of_another(order, business):
    with pytest.raises(OrderRefusedError):
        cancel_customer_order(ConversationFactory(business=business), order.id)
