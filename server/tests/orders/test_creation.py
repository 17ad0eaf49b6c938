from decimal import Decimal
from uuid import uuid4

import pytest

from shopbell.models.notification import Notification
from shopbell.models.order import Order, OrderStatus
from shopbell.schemas.orders import OrderContent
from shopbell.services.orders.creation import MAX_UNPAID_ORDERS, place_order
from shopbell.services.orders.errors import OrderRefusal, OrderRefusedError
from shopbell.services.orders.pricing import quote_order
from tests.support.api_client import get_error_fields
from tests.support.database import list_rows, update_row
from tests.support.factories import ContactFactory, ConversationFactory, ProductFactory
from tests.support.orders import (
    PAYMENT_INSTRUCTIONS,
    create_order,
    list_notices,
    patch_order,
    post_order,
)


def test_order_reserves_stock_without_deducting_it(order, product):
    assert order.status is OrderStatus.AWAITING_PAYMENT
    assert (product.stock, product.reserved) == (5, 2)


def test_owner_is_notified_of_a_new_order(order):
    [notification] = list_rows(Notification)

    assert (notification.type, notification.parameters["amount"]) == ("new_order", "56.00")


def test_new_order_is_published_on_the_socket(order, worker):
    assert [event["id"] for event in worker.get_payloads("order.updated")] == [str(order.id)]


def test_each_business_has_its_own_order_numbers(order, conversation, product):
    other_conversation = ConversationFactory()
    other_product = ProductFactory(business=other_conversation.business)

    assert create_order(other_conversation, other_product).number == 1001
    assert create_order(conversation, product).number == 1002


def test_quantity_above_the_unreserved_stock_is_refused_with_the_count(
    order, conversation, product
):
    with pytest.raises(OrderRefusedError) as error:
        create_order(conversation, product, qty=4)

    assert error.value.values == {"product": "Lemon tart", "count": 3}


def test_repeated_lines_count_together_against_the_stock(owner_client, product):
    response = post_order(owner_client, product, items=[{"productId": product.id, "qty": 3}] * 2)

    assert response.json["error"]["code"] == "insufficient_stock"


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [({"stock": 0}, "sold_out"), ({"active": False}, "product_unavailable")],
)
def test_unavailable_product_creates_no_order(owner_client, product, changes, expected_code):
    update_row(product, **changes)

    assert post_order(owner_client, product).json["error"]["code"] == expected_code
    assert list_rows(Order) == []


def test_product_of_another_business_is_unavailable(owner_client):
    assert post_order(owner_client, ProductFactory()).json["error"]["code"] == "product_unavailable"


def test_contact_of_another_business_is_not_found(owner_client, product):
    assert post_order(owner_client, product, contactId=ContactFactory().id).status_code == 404


def test_order_has_one_currency(owner_client, business, product):
    products = [product, ProductFactory(business=business, currency="EUR")]
    items = [{"productId": item.id, "qty": 1} for item in products]

    assert (
        post_order(owner_client, product, items=items).json["error"]["code"] == "mixed_currencies"
    )


def test_unpaid_orders_per_contact_are_limited(conversation, product):
    for _ in range(MAX_UNPAID_ORDERS):
        create_order(conversation, product)

    with pytest.raises(OrderRefusedError) as error:
        create_order(conversation, product)

    assert error.value.reason is OrderRefusal.TOO_MANY_UNPAID


def test_price_change_after_the_quote_refuses_the_order(conversation, product):
    content = OrderContent(items=[{"product_id": product.id, "qty": 1}])
    quote = quote_order(product.business_id, content)
    update_row(product, price=Decimal("30.00"))

    with pytest.raises(OrderRefusedError) as error:
        place_order(conversation, content, quote.total)

    assert error.value.reason is OrderRefusal.TOTAL_CHANGED


def test_delivery_is_off_by_default(owner_client, product):
    response = post_order(owner_client, product, deliveryAddress="18 Orchard Lane")

    assert response.json["error"]["code"] == "delivery_unavailable"


def test_delivery_adds_the_flat_fee(owner_client, product):
    owner_client.patch("/api/v1/business", json={"deliveryEnabled": True, "deliveryFee": "5"})

    order = post_order(owner_client, product, qty=2, deliveryAddress="18 Orchard Lane").json

    assert (order["deliveryFee"], order["total"]) == ("5.00", "61.00")


def test_delivery_fee_has_the_precision_of_the_currency(owner_client):
    body = {"currency": "JPY", "deliveryFee": "5.50"}

    assert get_error_fields(owner_client.patch("/api/v1/business", json=body)) == ["deliveryFee"]


def test_payment_request_has_the_number_total_and_instructions(owner_client, conversation, product):
    post_order(owner_client, product, qty=2, contactId=conversation.contact_id)

    [request] = list_notices(conversation)
    assert "#1001" in request
    assert "Total: $56.00" in request
    assert PAYMENT_INSTRUCTIONS in request


def test_order_without_payment_instructions_stays_a_draft(
    owner_client, business, conversation, product
):
    update_row(business, payment_instructions="")
    order = create_order(conversation, product)

    response = patch_order(owner_client, order, status="awaiting_payment")

    assert response.json["error"]["code"] == "payment_instructions_missing"
    assert (order.status, product.reserved) == (OrderStatus.DRAFT, 0)


def test_draft_is_requested_once_instructions_exist(owner_client, business, conversation, product):
    update_row(business, payment_instructions="")
    order = create_order(conversation, product)
    update_row(business, payment_instructions="Pix: 555")

    patch_order(owner_client, order, status="awaiting_payment")

    assert product.reserved == 1
    assert "Pix: 555" in list_notices(conversation)[0]


def test_paid_walk_in_order_deducts_stock(owner_client, product):
    order = post_order(owner_client, product, qty=2, status="paid").json

    assert (order["status"], order["customerName"]) == ("paid", "Sam Carter")
    assert (product.stock, product.reserved) == (3, 0)


def test_manual_order_needs_a_customer(owner_client, product):
    assert get_error_fields(post_order(owner_client, product, customerName=" ")) == ["customerName"]


def test_repeated_client_id_returns_the_first_order(owner_client, product):
    client_id = uuid4()

    order_ids = {post_order(owner_client, product, clientId=client_id).json["id"] for _ in range(2)}

    assert (len(order_ids), product.reserved) == (1, 1)
