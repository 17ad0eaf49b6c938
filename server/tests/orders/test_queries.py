from datetime import UTC, datetime
from decimal import Decimal

import pytest
from sqlalchemy import delete

from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.contact import Contact
from shopbell.models.order import Order
from shopbell.models.payment import Payment
from shopbell.services.localization import Localizer
from shopbell.services.orders.queries import list_customer_orders, summarize_orders
from shopbell.services.orders.texts import render_order_status
from tests.support.database import list_rows, update_row
from tests.support.factories import ProductFactory
from tests.support.orders import patch_order, post_order, receive_image


def list_numbers(owner_client, **query):
    response = owner_client.get("/api/v1/orders", query_string=query)
    return [order["number"] for order in response.json["items"]]


@pytest.mark.parametrize(
    ("query", "expected_numbers"),
    [
        ({}, [1003, 1002, 1001]),
        ({"status": "awaiting_payment"}, [1002, 1001]),
        ({"toCheck": "true"}, [1001]),
    ],
)
def test_orders_are_filtered_by_state(owner_client, order, product, query, expected_numbers):
    receive_image(order.conversation)
    post_order(owner_client, product)
    post_order(owner_client, product, status="paid")

    assert list_numbers(owner_client, **query) == expected_numbers


def test_orders_are_filtered_by_contact(owner_client, order, product):
    post_order(owner_client, product)

    assert list_numbers(owner_client, contactId=order.contact_id) == [1001]


@pytest.mark.parametrize(
    ("search", "expected_numbers"),
    [
        ("#1002", [1002]),
        ("1001", [1001]),
        ("sin may", [1001]),
        ("NUNEZ jose", [1002]),
        ("%", []),
        ("9" * 30, []),
    ],
)
def test_orders_are_found_by_number_or_name(owner_client, order, product, search, expected_numbers):
    post_order(owner_client, product, customerName="José Núñez")

    assert list_numbers(owner_client, search=search) == expected_numbers


def test_summary_keeps_currencies_apart(owner_client, business, order):
    receive_image(order.conversation)
    post_order(owner_client, ProductFactory(business=business, currency="EUR"), status="paid")

    assert owner_client.get("/api/v1/orders/summary").json == {
        "paidThisWeek": [
            {"amount": "0.00", "currency": "USD"},
            {"amount": "28.00", "currency": "EUR"},
        ],
        "toCheckCount": 1,
        "draftCount": 0,
        "awaitingPaymentCount": 1,
    }


def test_week_starts_on_monday_in_the_business_time_zone(owner_client, business, product, clock):
    update_row(business, time_zone="America/Mexico_City")
    for qty in (1, 2):
        post_order(owner_client, product, qty=qty, status="paid")
    sunday_order, monday_order = list_rows(Order)
    update_row(sunday_order, paid_at=datetime(2027, 1, 4, 5, 59, tzinfo=UTC))
    update_row(monday_order, paid_at=datetime(2027, 1, 4, 6, 0, tzinfo=UTC))
    clock.move_to(datetime(2027, 1, 8, tzinfo=UTC).timestamp())

    assert summarize_orders(business).paid_this_week[0].amount == Decimal("56.00")


def test_customer_orders_render_without_a_session(order):
    receive_image(order.conversation)

    [customer_order] = list_customer_orders(order.contact_id)

    assert "checking your receipt" in render_order_status(Localizer("en"), customer_order)


def test_order_outlives_its_product(owner_client, order, product):
    owner_client.delete(f"/api/v1/products/{product.id}")

    assert patch_order(owner_client, order, status="paid").json["items"] == [
        {"productId": None, "name": "Lemon tart", "qty": 2, "unitPrice": "28.00", "total": "56.00"}
    ]


def test_order_outlives_its_contact(owner_client, order, product):
    receive_image(order.conversation)
    db.session.execute(delete(Contact))
    db.session.commit()

    response = patch_order(owner_client, order, status="cancelled")

    assert (response.json["contact"], product.reserved) == (None, 0)


def test_orders_are_deleted_with_their_business(order):
    receive_image(order.conversation)

    db.session.execute(delete(Business))

    assert list_rows(Order) == list_rows(Payment) == []
