from datetime import timedelta
from functools import partial

from shopbell.core.database import db
from shopbell.models.conversation import Conversation
from shopbell.models.order import Order, OrderStatus
from shopbell.models.payment import Receipt
from shopbell.models.product import Product
from shopbell.services.orders.errors import OrderRefusal, OrderRefusedError
from tests.support.concurrency import run_concurrently
from tests.support.database import list_rows, update_row
from tests.support.factories import ConversationFactory, ProductFactory
from tests.support.google import connect_google
from tests.support.orders import create_order, list_notices, post_order, receive_image


def attempt_order(conversation_id, product_id):
    conversation = db.session.get(Conversation, conversation_id)
    try:
        return create_order(conversation, db.session.get(Product, product_id)).status
    except OrderRefusedError as error:
        return error.reason


def send_same_image(conversation_id):
    receive_image(db.session.get(Conversation, conversation_id), sha256="same")


def build_status_request(owner_client, path, status):
    return partial(owner_client.patch, f"/api/v1/{path}", json={"status": status})


def test_one_of_twenty_customers_gets_the_last_unit(business, product):
    update_row(product, stock=1)
    conversations = ConversationFactory.create_batch(20, business=business)

    results = run_concurrently(
        [partial(attempt_order, conversation.id, product.id) for conversation in conversations]
    )

    assert sorted(results) == [OrderStatus.AWAITING_PAYMENT] + [OrderRefusal.SOLD_OUT] * 19
    assert (len(list_rows(Order)), product.reserved) == (1, 1)


def test_orders_with_opposite_item_order_get_distinct_numbers(owner_client, business):
    products = ProductFactory.create_batch(2, business=business, stock=6)
    items = [{"productId": product.id, "qty": 1} for product in products]
    bodies = [{"customerName": "Sam", "items": items[::step]} for step in (1, -1) * 3]

    responses = run_concurrently(
        [partial(owner_client.post, "/api/v1/orders", json=body) for body in bodies]
    )

    assert sorted(response.json["number"] for response in responses) == list(range(1001, 1007))


def test_two_approvals_and_expiry_make_one_transition(
    owner_client, business, order, product, worker, clock, simulator
):
    google_account = connect_google(business, simulator)
    receipt = receive_image(order.conversation).receipt
    worker.queued_tasks.clear()
    clock.shift(timedelta(hours=25))
    approve = build_status_request(owner_client, f"receipts/{receipt.id}", "approved")

    *responses, _ = run_concurrently(
        [approve, approve, partial(worker.run_task, "expire_payment", order.payment_id)]
    )
    worker.run_queued_tasks()

    assert [response.status_code for response in responses] == [200, 200]
    assert len(google_account.rows) == 1
    assert (order.status, product.stock, product.reserved) == (OrderStatus.PAID, 3, 0)
    assert ["confirmed" in text for text in list_notices(order.conversation)] == [False, True]


def test_mark_paid_and_expiry_make_one_transition(owner_client, order, product, worker, clock):
    clock.shift(timedelta(hours=25))

    response, _ = run_concurrently(
        [
            build_status_request(owner_client, f"orders/{order.id}", "paid"),
            partial(worker.run_task, "expire_payment", order.payment_id),
        ]
    )

    outcome = (response.status_code, order.status, product.stock, product.reserved)
    assert outcome in [(200, OrderStatus.PAID, 3, 0), (409, OrderStatus.CANCELLED, 5, 0)]
    assert len(list_notices(order.conversation)) == 1


def test_walk_in_order_is_paid_once(owner_client, product):
    order_id = post_order(owner_client, product, qty=2).json["id"]

    run_concurrently([build_status_request(owner_client, f"orders/{order_id}", "paid")] * 4)

    assert (product.stock, product.reserved) == (3, 0)


def test_one_image_from_two_customers_is_flagged_once(business, product):
    conversations = ConversationFactory.create_batch(2, business=business)
    for conversation in conversations:
        create_order(conversation, product)

    run_concurrently([partial(send_same_image, conversation.id) for conversation in conversations])

    assert sorted(receipt.reused_from is None for receipt in list_rows(Receipt)) == [False, True]


def test_concurrent_stock_adjustments_all_count(owner_client, product):
    path = f"/api/v1/products/{product.id}/stock-adjustments"

    run_concurrently([partial(owner_client.post, path, json={"delta": 1})] * 6)

    assert product.stock == 11
