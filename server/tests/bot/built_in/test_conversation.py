import pytest
from hypothesis import HealthCheck, given, settings, strategies

from shopbell.models.business import Character
from shopbell.services.localization import list_languages
from tests.support.built_in import generate_last_reply, generate_reply
from tests.support.database import update_row
from tests.support.factories import BusinessFactory, ProductFactory


@pytest.mark.parametrize("product_count", [0, 1])
def test_spanish_price_question_gets_a_spanish_reply_by_name(business, product_count):
    ProductFactory.create_batch(product_count, business=business)

    draft = generate_reply(business, "Hola, ¿precio?", customer_name="Lucía Moreno")

    assert draft.language == "es"
    assert draft.text.startswith("¡Hola, Lucía!")


def test_product_is_asked_for_only_once(business):
    assert generate_last_reply(business, "how much?", "how much?").needs_attention


@pytest.mark.parametrize(
    ("text", "expected_answer"),
    [
        ("heyyy", "How can I help?"),
        ("hello, my name is Sam", "How can I help?"),
        ("thanks so much", "You're welcome"),
        ("see you on Saturday", "take care"),
        ("the brownies were delicious", "lovely to hear"),
        ("yes", "if you need anything else"),
        ("👍", "if you need anything else"),
        ("are you a real person?", "not a person"),
    ],
)
def test_small_talk_is_answered_without_a_handoff(bakery, text, expected_answer):
    draft = generate_last_reply(bakery, "do you deliver?", text)

    assert expected_answer in draft.text
    assert not draft.needs_attention


def test_reply_uses_the_customers_name_once(business):
    assert generate_reply(business, "hi, thanks", customer_name="Maya").text.count("Maya") == 1


@pytest.mark.parametrize(
    ("is_enabled", "is_first_reply", "expected_count"),
    [(True, True, 1), (True, False, 0), (False, True, 0)],
)
def test_only_the_first_reply_discloses_the_bot(is_enabled, is_first_reply, expected_count):
    business = BusinessFactory(disclose_bot=is_enabled)

    draft = generate_reply(business, "hi", is_first_reply=is_first_reply)

    assert draft.text.count("virtual assistant at Lemon Tree Bakery") == expected_count


@pytest.mark.parametrize("language", list_languages())
def test_each_character_words_a_reply_differently(bakery, language):
    texts = set()
    for character in Character:
        update_row(bakery, character_id=character)
        texts.add(generate_reply(bakery, "Lemon tart", language=language).text)

    assert len(texts) == len(Character)


def test_language_without_templates_is_answered_in_the_business_language():
    draft = generate_reply(BusinessFactory(language="es"), "営業時間は何時ですか？")

    assert draft.language == "ja"
    assert "persona del equipo" in draft.text


def test_question_at_the_end_of_50000_characters_is_answered(bakery):
    assert "We deliver" in generate_reply(bakery, "word " * 10_000 + ". Do you deliver?").text


FRAGMENTS = [
    "how much",
    "and",
    "cake",
    "2",
    "²",
    "?",
    "\n",
    "{name}",
    "لل",
    "有",
    "large",
    "\ud800",
]


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    strategies.lists(strategies.sampled_from(FRAGMENTS) | strategies.text(max_size=8), max_size=8)
)
def test_any_text_gets_a_reply(bakery, fragments):
    assert generate_last_reply(bakery, "small carrot cake", " ".join(fragments)).text


def test_inflected_product_name_does_not_change_the_language(bakery):
    assert generate_reply(bakery, "2 croissants and a coffee").language == "en"
