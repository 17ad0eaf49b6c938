import pytest

from tests.support.api_client import get_error_fields
from tests.support.factories import ProductFactory


def create_product(owner_client, **fields):
    return owner_client.post("/api/v1/products", json={"name": "Tart", "price": "3"} | fields)


def test_product_takes_the_business_currency_by_default(owner_client, business):
    assert create_product(owner_client).json["currency"] == business.currency


@pytest.mark.parametrize(
    ("currency", "expected"), [("USD", "3.00"), ("JPY", "3"), ("KWD", "3.000")]
)
def test_price_has_the_precision_of_its_currency(owner_client, currency, expected):
    product_id = create_product(owner_client, currency=currency).json["id"]

    assert owner_client.get(f"/api/v1/products/{product_id}").json["price"] == expected


@pytest.mark.parametrize("price", ["3.005", "-1", "NaN", "1e400", "three"])
def test_invalid_price_is_named(owner_client, price):
    assert get_error_fields(create_product(owner_client, price=price)) == ["price"]


def test_update_changes_the_stock(owner_client, business):
    product = ProductFactory(business=business)

    owner_client.patch(f"/api/v1/products/{product.id}", json={"stock": 9})

    assert product.stock == 9


def test_deleted_product_leaves_the_list(owner_client, business):
    owner_client.delete(f"/api/v1/products/{ProductFactory(business=business).id}")

    assert owner_client.get("/api/v1/products").json["items"] == []
