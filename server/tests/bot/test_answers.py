import pytest

from shopbell.bot.built_in.ordering.cues import Cue
from shopbell.bot.language.answers import filter_options, parse_yes_no
from shopbell.bot.language.numbers import find_numbers
from shopbell.services.localization import list_languages, load_topic
from shopbell.services.words import split_words


@pytest.mark.parametrize(
    ("text", "language", "expected_answer"),
    [
        ("Yess, that's right!", "en", True),
        ("not right", "en", False),
        ("yes but later", "en", None),
        ("não, obrigada", "pt", False),
    ],
)
def test_parse_yes_no(text, language, expected_answer):
    assert parse_yes_no(text, language) is expected_answer


@pytest.mark.parametrize(
    ("text", "language", "expected_values"),
    [("2 dozen and twenty five", "en", [24, 25]), ("treinta y dos y media docena", "es", [32, 6])],
)
def test_find_numbers_reads_compounds(text, language, expected_values):
    numbers = find_numbers(split_words(text), language)

    assert [number.value for number in numbers] == expected_values


@pytest.mark.parametrize(
    ("text", "expected_indexes"), [("the blue one", [0, 1]), ("the last one", [2]), ("2", [])]
)
def test_filter_options(text, expected_indexes):
    assert filter_options(text, ["Blue mug", "Blue cap", "Red cap"], "en") == expected_indexes


def test_every_language_has_the_checkout_texts():
    for language in list_languages():
        assert load_topic(language, "checkout").keys() == load_topic("en", "checkout").keys()


@pytest.mark.parametrize("language", ["es", "pt"])
def test_ordering_locale_has_every_text_and_only_known_cues(language):
    topic = load_topic(language, "ordering")

    assert topic.keys() == load_topic("en", "ordering").keys()
    assert topic["phrases"].keys() <= set(Cue)
