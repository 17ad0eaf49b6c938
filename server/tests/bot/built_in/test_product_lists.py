import pytest

from tests.support.built_in import generate_last_reply, generate_reply, list_source_titles
from tests.support.gadgets import create_products


@pytest.fixture
def case_shop(business):
    """A business with more cases than the product index returns as best matches."""
    rows = [
        (f"{material} Case Pixel {model}", base_price + model, "")
        for material, base_price in (("Silicone", 10), ("Leather", 20))
        for model in range(1, 36)
    ]
    create_products(business, rows)
    return business


def test_broad_question_gets_the_price_range_of_each_family(case_shop):
    assert generate_reply(case_shop, "what cases do you have?").text.splitlines()[1:] == [
        "• Leather Case Pixel (35): $21.00 – $55.00",
        "• Silicone Case Pixel (35): $11.00 – $45.00",
        "Which type or model are you looking for?",
    ]


def test_answer_to_a_summary_narrows_it(case_shop):
    draft = generate_last_reply(case_shop, "what cases do you have?", "for the 33?")

    assert list_source_titles(draft) == ["Leather Case Pixel 33", "Silicone Case Pixel 33"]


def test_unknown_model_gets_no_arbitrary_alternatives(case_shop):
    assert generate_reply(case_shop, "pixel 99 case price").sources == []


def test_public_reply_gives_a_price_range_instead_of_a_list(case_shop):
    draft = generate_reply(case_shop, "price?", is_public=True)

    assert "Prices: $11.00 – $55.00." in draft.text


def test_colors_of_one_product_share_a_line(gadget_shop):
    draft = generate_reply(gadget_shop, "flip 6 price")

    assert draft.text.splitlines()[1:] == ["• Flip 6 Speaker Black / Blue / Red: $119.00"]
