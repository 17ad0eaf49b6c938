from decimal import Decimal

import pytest

from shopbell.channels.marketplaces.ebay.listings import parse_items
from shopbell.channels.marketplaces.mercado_libre.resources import parse_item
from shopbell.channels.marketplaces.trendyol.resources import add_products
from shopbell.models.listing import Listing


def build_ebay_item(size, **price):
    return {
        "title": "Apron",
        "price": {"currency": "USD", **price},
        "localizedAspects": [{"name": "Fabric", "value": "Linen"}, {"name": "Size", "value": size}],
    }


def build_trendyol_product(content_id, price, is_on_sale=True):
    variant = {"price": {"salePrice": price}, "stock": {"quantity": 3}, "onSale": is_on_sale}
    return {"contentId": content_id, "variants": [variant]}


def test_variations_with_different_prices_give_no_single_price():
    listing = parse_items("1", [build_ebay_item("S", value="20"), build_ebay_item("L", value="24")])

    assert listing.price is None
    assert listing.description == "Size: S: 20 USD\nSize: L: 24 USD\nFabric: Linen"


def test_converted_price_is_replaced_by_the_listings_own():
    item = build_ebay_item("S", value="25.1", convertedFromValue="20", convertedFromCurrency="GBP")

    listing = parse_items("1", [item])

    assert (listing.price, listing.currency) == (Decimal(20), "GBP")


def test_unreported_stock_is_not_zero():
    assert parse_items("1", [build_ebay_item("S", value="20")]).available_quantity is None


def test_price_is_that_of_the_product_in_the_questions_url():
    listing = Listing(external_id="A", title="Apron", url="https://trendyol.com/apron-p-2?v=1")
    products = [build_trendyol_product(1, 100), build_trendyol_product(2, 120)]

    assert add_products(listing, products).price == 120


def test_variant_that_is_not_on_sale_has_no_stock():
    products = [build_trendyol_product(1, 100, is_on_sale=False)]

    assert add_products(Listing(external_id="A", title="Apron"), products).available_quantity == 0


def test_sold_out_trendyol_variant_is_labelled_in_turkish():
    product = build_trendyol_product(1, 100, is_on_sale=False)
    product["variants"][0]["attributes"] = [{"attributeName": "Beden", "attributeValue": "M"}]

    listing = add_products(Listing(external_id="A", title="Önlük"), [product])

    assert listing.description == "Beden M: 100 TRY (tükendi)"


@pytest.mark.parametrize(
    ("marketplace_id", "expected_label"), [("EBAY_DE", "ausverkauft"), ("EBAY_GB", "sold out")]
)
def test_sold_out_ebay_variation_is_labelled_in_the_sites_language(marketplace_id, expected_label):
    sold_out_item = build_ebay_item("S", value="20") | {
        "listingMarketplaceId": marketplace_id,
        "estimatedAvailabilities": [{"estimatedAvailabilityStatus": "OUT_OF_STOCK"}],
    }

    listing = parse_items("1", [sold_out_item, build_ebay_item("L", value="20")])

    assert listing.description.startswith(f"Size: S: 20 USD ({expected_label})\n")


def test_mercado_libre_list_price_does_not_replace_a_missing_sale_price():
    item = {"id": "MLM1", "title": "Mermelada", "price": 179, "currency_id": "MXN"}

    assert parse_item(item, description={}, sale_price={}).price is None
