import pytest

from tests.support.built_in import generate_reply, list_source_titles
from tests.support.factories import ProductFactory


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("red iphone 14 case price", "Silicone Case iPhone 14 Red"),
        ("red iphone 14pro case price", "Silicone Case iPhone 14 Pro Red"),
        ("do you have the red iphone 14 plus case in stock", "Silicone Case iPhone 14 Plus Red"),
        ("precio case red a14", "Silicone Case Galaxy A14 Red"),
        ("how much is the 1.5m hdmi", "HDMI Cable 1.5m"),
        ("micro sd 128 price", "microSD 128GB"),
    ],
)
def test_model_number_selects_only_its_product(gadget_shop, text, expected_name):
    assert list_source_titles(generate_reply(gadget_shop, text)) == [expected_name]


@pytest.mark.parametrize(
    "text",
    [
        "galaxy a23 case price",
        "iphone 13 pro case price",
        "hdmi cable 5m price",
        "do you have a 65w charger?",
        "flip 7?",
    ],
)
def test_unknown_model_is_reported_as_not_found(gadget_shop, text):
    assert "couldn't find that exact item" in generate_reply(gadget_shop, text).text


def test_two_models_in_one_question_are_both_priced(gadget_shop):
    draft = generate_reply(gadget_shop, "flip 5 red and flip 6 red price")

    assert sorted(list_source_titles(draft)) == ["Flip 5 Speaker Red", "Flip 6 Speaker Red"]


def test_alternative_to_a_sold_out_product_has_the_same_model(gadget_shop):
    ProductFactory(business=gadget_shop, name="Silicone Case iPhone 13 Pink", stock=0)
    ProductFactory(business=gadget_shop, name="Silicone Case iPhone 14 Pink")

    draft = generate_reply(gadget_shop, "pink iphone 13 case price")

    assert draft.text.endswith("We do have Silicone Case iPhone 13 Black / Blue / Red ($12.00).")


def test_size_with_repeated_letters_is_not_shortened(business):
    ProductFactory(business=business, name="Shirt XL")
    ProductFactory(business=business, name="Shirt XXXL")

    assert list_source_titles(generate_reply(business, "xxxl shirt price")) == ["Shirt XXXL"]
