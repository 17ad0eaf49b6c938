import pytest

from tests.support.built_in import generate_last_reply, generate_reply, list_source_titles
from tests.support.factories import ProductFactory


def test_synonym_selects_a_variant(bakery):
    draft = generate_last_reply(bakery, "carrot cake price", "the big one")

    assert list_source_titles(draft) == ["Carrot cake, large"]


def test_question_about_dimensions_selects_no_variant(bakery):
    assert generate_reply(bakery, "how big is the cake?").needs_attention


@pytest.mark.parametrize("text", ["how much is the tshirt", "do you have tshirts"])
def test_name_can_be_written_as_one_word(business, text):
    ProductFactory(business=business, name="T-shirt", price=15)

    assert "$15.00" in generate_reply(business, text).text


def test_long_list_has_one_line_for_the_sizes_of_a_product(business):
    for color in ("black", "blue", "green", "pink", "red", "white"):
        for size in "SML":
            ProductFactory(business=business, name=f"Jacket {color} {size}", price=30)

    draft = generate_reply(business, "what colours does the jacket come in?")

    assert "Jacket white L / M / S: $30.00" in draft.text


def test_price_of_several_units_includes_the_total(bakery):
    assert "3 × Brownie: $9.00" in generate_reply(bakery, "how much for 3 brownies").text


def test_common_word_is_not_read_as_a_misspelled_name(business):
    ProductFactory(business=business, name="Latte")

    assert generate_reply(business, "running 10 min late").sources == []


def test_plural_of_a_name_is_not_corrected_to_a_known_word(gadget_shop):
    assert list_source_titles(generate_reply(gadget_shop, "watch bands?")) == ["Watch Band"]
