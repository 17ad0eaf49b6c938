import pytest

from shopbell.models.knowledge_item import KnowledgeSource
from tests.support.built_in import generate_last_reply, generate_reply, list_source_titles
from tests.support.factories import KnowledgeItemFactory, ProductFactory


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "prise of the lemmon tarts"),
        ("es", "cuanto cuesta el lemon tart"),
        ("pt", "quanto custa o lemon tart"),
        ("fr", "combien coute le lemon tart"),
        ("de", "was kostet die Lemon Tart"),
        ("it", "quanto costa la lemon tart"),
        ("tr", "lemon tart fiyati ne kadar"),
        ("ar", "بكم lemon tart"),
        ("ru", "сколько стоит lemon tart"),
        ("id", "berapa harga lemon tart"),
        ("hi", "lemon tart की कीमत क्या है"),
        ("zh", "lemon tart多少钱"),
    ],
)
def test_price_is_given_in_the_customers_language(bakery, language, text):
    draft = generate_reply(bakery, text)

    assert (draft.language, draft.needs_attention) == (language, False)
    assert "28" in draft.text


@pytest.mark.parametrize("text", ["I want an almond croissant", "croissant price?", "price list"])
def test_sold_out_product_is_never_offered(bakery, text):
    assert "4.25" not in generate_reply(bakery, text).text


def test_sold_out_product_gets_a_similar_one_instead(business):
    ProductFactory(business=business, name="Apple tart", stock=0)
    ProductFactory(business=business, name="Lemon tart")

    text = generate_reply(business, "do you have apple tart?").text

    assert "Apple tart is sold out" in text
    assert "Lemon tart ($28.00)" in text


def test_inactive_product_is_unknown(business):
    ProductFactory(business=business, active=False)

    assert generate_reply(business, "how much is the lemon tart?").needs_attention


@pytest.mark.parametrize("text", ["how many lemon tarts are left?", "Do you have 10 lemon tarts?"])
def test_available_count_is_given_when_it_matters(bakery, text):
    assert "We have 6 left." in generate_reply(bakery, text).text


def test_order_in_a_language_without_the_order_dialog_gets_the_price_and_a_handoff(bakery):
    draft = generate_reply(bakery, "Ich möchte 2 Brownies bestellen")

    assert "3,00" in draft.text
    assert draft.needs_attention


@pytest.mark.parametrize(
    "text",
    [
        "how much is the red velvet cake",
        "do you have iced coffee",
        "price of a slice of lemon tart",
    ],
)
def test_similar_name_is_not_taken_for_the_product(bakery, text):
    assert generate_reply(bakery, text).needs_attention


def test_other_model_number_is_not_taken_for_the_product(business):
    ProductFactory(business=business, name="Phone 14 case")

    assert generate_reply(business, "how much is the phone 15 case").needs_attention


def test_follow_up_selects_a_variant_of_the_previous_product(bakery):
    ProductFactory(business=bakery, name="Large latte")

    draft = generate_last_reply(bakery, "how much is the small carrot cake", "and the large one?")

    assert list_source_titles(draft) == ["Carrot cake, large"]


def test_pronoun_refers_to_the_previous_product(bakery):
    assert "walnuts" in generate_last_reply(bakery, "large carrot cake", "does it have nuts?").text


@pytest.mark.parametrize("text", ["how much is the lemon tart?", "what is your best seller?"])
def test_product_price_outranks_a_crawled_page(business, text):
    ProductFactory(business=business)
    body = "Our best seller is the lemon tart, at $22."
    KnowledgeItemFactory(business=business, title="Home", body=body, source=KnowledgeSource.WEBSITE)

    reply_text = generate_reply(business, text).text

    assert "$28.00" in reply_text
    assert "$22" not in reply_text


def test_total_counts_dozens(bakery):
    assert "24 × Brownie: $72.00" in generate_reply(bakery, "how much for 2 dozen brownies").text


def test_unit_count_is_not_multiplied_by_the_price_of_a_pack(business):
    ProductFactory(business=business, name="Cupcakes (box of 6)", price=15)

    assert generate_reply(business, "how much for 12 cupcakes").text.endswith("is $15.00.")
