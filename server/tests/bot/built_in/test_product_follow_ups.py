import pytest

from tests.support.built_in import generate_last_reply, list_source_titles
from tests.support.factories import KnowledgeItemFactory


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("and in black?", "Silicone Case iPhone 14 Black"),
        ("and for the pro?", "Silicone Case iPhone 14 Pro Red"),
        ("and the 13?", "Silicone Case iPhone 13 Red"),
    ],
)
def test_follow_up_changes_one_part_of_the_name(gadget_shop, text, expected_name):
    draft = generate_last_reply(gadget_shop, "red iphone 14 case price", text)

    assert list_source_titles(draft) == [expected_name]


@pytest.mark.parametrize("text", ["do you ship?", "do you have it in yellow?"])
def test_variant_is_found_after_another_question(gadget_shop, text):
    draft = generate_last_reply(gadget_shop, "red iphone 14 case price", text, "and in blue?")

    assert list_source_titles(draft) == ["Silicone Case iPhone 14 Blue"]


def test_question_about_colors_lists_the_variants_of_the_previous_product(gadget_shop):
    draft = generate_last_reply(gadget_shop, "red iphone 14 case price", "what other colors?")

    assert "Silicone Case iPhone 14 Black / Blue / Red" in draft.text


def test_comparison_covers_the_products_of_two_replies(gadget_shop):
    draft = generate_last_reply(gadget_shop, "flip 5 price", "flip 6 price", "which is cheaper?")

    assert "The lowest price is $89.00" in draft.text


def test_product_stays_the_referent_when_the_same_reply_quotes_an_entry(gadget_shop):
    draft = generate_last_reply(gadget_shop, "watch band price and do you ship?", "how many left?")

    assert list_source_titles(draft) == ["Watch Band"]


def test_model_in_a_question_for_an_entry_becomes_the_referent(gadget_shop):
    KnowledgeItemFactory(business=gadget_shop, title="Warranty", body="One year.")

    draft = generate_last_reply(gadget_shop, "warranty on the flip 6?", "is it in stock?")

    assert "$119.00" in draft.text
