from decimal import Decimal
from string import Formatter

import pytest

from shopbell.bot.language.labels import COMPARISON_INTENTS, SENSITIVE_TOPICS, Intent
from shopbell.services.localization import Localizer, extract_first_name, list_languages, load_topic


def list_placeholders(language, topic, optional_fields):
    """Return the sets of placeholders in the variants of each template."""
    return {
        key: {
            frozenset(field for _, field, _, _ in Formatter().parse(text))
            - {None, *optional_fields}
            for text in (template.values() if isinstance(template, dict) else [template])
        }
        for key, template in load_topic(language, topic).items()
    }


@pytest.mark.parametrize(
    ("topic", "optional_fields"),
    [("replies", ["name"]), ("orders", ["name"]), ("payments", ["name"]), ("appointments", [])],
)
def test_locale_has_the_english_templates_and_placeholders(topic, optional_fields):
    actual = {
        language: list_placeholders(language, topic, optional_fields)
        for language in list_languages()
    }

    assert actual == dict.fromkeys(list_languages(), actual["en"])


@pytest.mark.parametrize("language", list_languages())
def test_locale_has_every_intent_and_sensitive_topic(language):
    vocabulary = load_topic(language, "vocabulary")

    assert set(vocabulary["intents"]) == set(Intent) - COMPARISON_INTENTS
    assert set(vocabulary["topics"]) >= SENSITIVE_TOPICS


@pytest.mark.parametrize(
    ("display_name", "expected_name"),
    [
        ("Lucía Moreno", "Lucía"),
        ("🌸 maya 🌸", "Maya"),
        ("Dr. Jean-Luc Roy", "Jean-Luc"),
        ("王小明", "王小明"),
        ("+34 600 123 456", ""),
        ("cake_fan_99", ""),
        ("", ""),
    ],
)
def test_first_name_is_extracted_from_a_display_name(display_name, expected_name):
    assert extract_first_name(display_name) == expected_name


def test_blank_name_leaves_no_punctuation():
    assert Localizer("es").render_text("replies.greeting") == "¡Hola!"


def test_value_is_never_read_as_a_template():
    text = Localizer("en").render_text("replies.price", product="[{name}]", price="$1")

    assert text == "[{name}] is $1."


@pytest.mark.parametrize(
    ("language", "currency", "expected_text"),
    [("de", "EUR", "1.250,00\xa0€"), ("es", "MXN", "$1,250.00"), ("en", "JPY", "¥1,250")],
)
def test_money_follows_the_language_and_currency(language, currency, expected_text):
    assert Localizer(language).format_money(Decimal(1250), currency) == expected_text
