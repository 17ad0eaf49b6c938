from decimal import Decimal

import pytest

from shopbell.models.listing import Listing
from tests.support.built_in import generate_reply

LISTING = Listing(
    external_id="1",
    title="Wall Charger 30w White",
    description="Color: White\nItem Weight: 50 g\nWorks with the Pixel 8 Pro.",
    price=Decimal("31.00"),
    available_quantity=2,
)


@pytest.mark.parametrize(
    ("text", "expected_answer"),
    [("how much is the wall charger?", "$31.00"), ("how many do you have?", "We have 2 left.")],
)
def test_listing_outranks_the_product(gadget_shop, text, expected_answer):
    assert expected_answer in generate_reply(gadget_shop, text, listing=LISTING).text


@pytest.mark.parametrize(
    ("text", "expected_line"),
    [("what color is it", "Color: White"), ("how much does it weigh", "Item Weight: 50 g")],
)
def test_only_the_requested_attribute_is_quoted(business, text, expected_line):
    assert generate_reply(business, text, listing=LISTING).text == f"Hi! {expected_line}"


@pytest.mark.parametrize("text", ["still for sale?", "sigue disponible?", "tem a pronta entrega?"])
def test_availability_is_confirmed(business, text):
    assert "31" in generate_reply(business, text, listing=LISTING).text


@pytest.mark.parametrize("text", ["tienes de 65w?", "does it work with the pixel 8?"])
def test_question_about_another_model_is_handed_off(business, text):
    assert generate_reply(business, text, listing=LISTING).needs_attention


@pytest.mark.parametrize("text", ["do u have 5", "I want 7", "do you have 20 units?"])
def test_quantity_above_the_stock_gets_the_count(gadget_shop, text):
    assert "We have 2 left." in generate_reply(gadget_shop, text, listing=LISTING).text
