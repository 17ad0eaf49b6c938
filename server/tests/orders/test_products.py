import pytest
from sqlalchemy.exc import IntegrityError

from dev.sample_media import create_pdf, create_photo
from shopbell.bot.retrieval.product_loading import product_indexes
from shopbell.models.media_file import MediaFile
from tests.support.api_client import get_error_fields
from tests.support.database import list_rows, update_row
from tests.support.factories import ProductFactory
from tests.support.media import build_content, build_file_field
from tests.support.orders import create_order


def list_names(owner_client, **query):
    response = owner_client.get("/api/v1/products", query_string=query)
    return [product["name"] for product in response.json["items"]]


def put_image(owner_client, product, content):
    form = {"file": build_file_field(content)}
    return owner_client.put(f"/api/v1/products/{product.id}/image", data=form)


def test_reserved_units_count_towards_low_stock(owner_client, business, order):
    ProductFactory(business=business, name="Brownie", stock=5)

    [item] = owner_client.get("/api/v1/products?lowStock=true").json["items"]

    assert (item["reserved"], item["availableQuantity"], item["isLowStock"]) == (2, 3, True)


def test_bot_offers_only_unreserved_units(business, conversation, product):
    product_indexes.load_index(business.id)

    create_order(conversation, product, qty=5)

    assert product_indexes.load_index(business.id).available_products == []


def test_orderable_products_are_active_and_in_stock(owner_client, business):
    ProductFactory(business=business, name="Sold out", stock=0)
    ProductFactory(business=business, name="Hidden", active=False)
    ProductFactory(business=business, name="Coffee", stock=0, unlimited=True)

    assert list_names(owner_client, orderable="true") == ["Coffee"]


def test_stock_cannot_be_set_below_the_reserved_units(owner_client, order, product):
    response = owner_client.patch(f"/api/v1/products/{product.id}", json={"stock": 1})

    assert (get_error_fields(response), product.stock) == (["stock"], 5)


def test_adjustment_cannot_make_stock_negative(owner_client, product):
    path = f"/api/v1/products/{product.id}/stock-adjustments"

    assert owner_client.post(path, json={"delta": -6}).status_code == 422


@pytest.mark.parametrize("changes", [{"reserved": 6}, {"reserved": -1}, {"stock": -1}])
def test_database_refuses_invalid_stock(product, changes):
    with pytest.raises(IntegrityError):
        update_row(product, **changes)


def test_search_ignores_case_accents_and_word_order(owner_client, business, product):
    ProductFactory(business=business, name="Tarta de Limón")

    assert list_names(owner_client, search="LIMON tárta") == ["Tarta de Limón"]


@pytest.mark.parametrize("search", ["%", "％"])
def test_search_text_is_not_a_pattern(owner_client, business, product, search):
    ProductFactory(business=business, name="Chocolate 70%")

    assert list_names(owner_client, search=search) == ["Chocolate 70%"]


def test_new_image_replaces_the_old_file(owner_client, product):
    photo = create_photo(size=(64, 48))
    put_image(owner_client, product, photo)

    image = put_image(owner_client, product, photo).json["image"]

    assert [str(media_file.id) for media_file in list_rows(MediaFile)] == [image["id"]]
    assert owner_client.get(image["url"]).mimetype == "image/jpeg"


@pytest.mark.parametrize("path_suffix", ["", "/image"])
def test_deletion_removes_the_image_file(owner_client, product, path_suffix):
    assert put_image(owner_client, product, create_photo(size=(64, 48))).status_code == 200

    owner_client.delete(f"/api/v1/products/{product.id}{path_suffix}")

    assert list_rows(MediaFile) == []


@pytest.mark.parametrize(
    "content",
    [create_pdf(), build_content(b"8BPS\x00\x01" + bytes(64), "tart.psd")],
    ids=["document", "undecodable image type"],
)
def test_image_must_be_a_photo(owner_client, product, content):
    assert get_error_fields(put_image(owner_client, product, content)) == ["file"]
