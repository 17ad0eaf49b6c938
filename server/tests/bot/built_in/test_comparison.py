import pytest

from tests.support.built_in import generate_last_reply, generate_reply, list_source_titles
from tests.support.factories import ProductFactory


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Which is cheaper, the lemon tart or the sourdough loaf?", "Sourdough loaf"),
        ("whats your cheapest cake", "Carrot cake, small"),
        ("what is the most expensive cake?", "Birthday cake"),
        ("¿cuál es el más barato?", "Brownie"),
        ("qual é o mais barato?", "Brownie"),
    ],
)
def test_comparison_names_the_product(bakery, text, expected_name):
    draft = generate_reply(bakery, text)

    assert list_source_titles(draft) == [expected_name]
    assert not draft.needs_attention


def test_comparison_applies_to_the_previous_list(bakery):
    draft = generate_last_reply(bakery, "carrot cake price", "which one is cheaper?")

    assert "$24.00, for Carrot cake, small" in draft.text


def test_comparison_covers_every_match_in_a_large_catalog(business):
    for number in range(70):
        ProductFactory(business=business, name=f"Mug {number}", price=20)
    ProductFactory(business=business, name="Plain white mug", price=5)

    assert "Plain white mug" in generate_reply(business, "cheapest mug?").text


@pytest.mark.parametrize("text", ["can you do it cheaper?", "me lo dejas más barato?"])
def test_bargaining_goes_to_the_owner(bakery, text):
    assert generate_last_reply(bakery, "carrot cake price", text).needs_attention


def test_price_limit_lists_only_the_products_within_it(bakery):
    draft = generate_reply(bakery, "any cakes under $30?")

    assert list_source_titles(draft) == ["Carrot cake, small"]
