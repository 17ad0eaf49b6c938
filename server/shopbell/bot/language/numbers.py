"""Whole numbers in digits or words: "12", "twenty five", "two dozen", "media docena"."""

from collections.abc import Sequence
from dataclasses import dataclass

from shopbell.bot.language.dialog_phrases import load_dialog_phrases
from shopbell.services.localization import load_topic
from shopbell.services.words import split_words

MAX_DIGIT_COUNT = 9
DOZEN = 12
DOZEN_AND_A_HALF = 18
MULTIPLIERS = (DOZEN, 100, 1000)
TENS = range(20, 100, 10)


@dataclass(frozen=True)
class NumberMatch:
    value: int
    indexes: range


def find_numbers(words: Sequence[str], language: str) -> list[NumberMatch]:
    """Return the numbers in `words`, in order. An English article is not a number."""
    numbers: list[NumberMatch] = []
    for match in load_dialog_phrases(language, "numbers", "cardinals").find_matches(words):
        number = NumberMatch(int(match.label), match.indexes)
        if numbers and (compound := add_units(numbers[-1], number, words, language)):
            numbers[-1] = compound
        else:
            numbers.append(number)
    numbers += [
        NumberMatch(int(word), range(index, index + 1))
        for index, word in enumerate(words)
        if word.isdecimal() and len(word) <= MAX_DIGIT_COUNT
    ]
    return apply_multipliers(sorted(numbers, key=lambda number: number.indexes.start), words)


def list_number_spellings(digits: str, language: str) -> list[str]:
    """Return the single words for `digits`: "tres" for "3"."""
    phrases = load_topic(language, "numbers").get("cardinals", {}).get(digits, "").split(",")
    return [words[0] for words in map(split_words, phrases) if len(words) == 1]


def add_units(
    tens: NumberMatch, units: NumberMatch, words: Sequence[str], language: str
) -> NumberMatch | None:
    connector = " ".join(words[tens.indexes.stop : units.indexes.start])
    is_connected = connector == load_topic(language, "numbers")["tens_connector"]
    if not (is_connected and tens.value in TENS and units.value < 10):
        return None
    return NumberMatch(tens.value + units.value, range(tens.indexes.start, units.indexes.stop))


def apply_multipliers(numbers: list[NumberMatch], words: Sequence[str]) -> list[NumberMatch]:
    results: list[NumberMatch] = []
    for number in numbers:
        start, stop = number.indexes.start, number.indexes.stop
        is_half_added = number.value == DOZEN_AND_A_HALF and len(number.indexes) > 1
        unit = DOZEN if is_half_added else number.value
        is_multiplier = unit in MULTIPLIERS and not words[start].isdecimal()
        if is_multiplier and results and results[-1].indexes.stop == start:
            factor = results.pop()
            value = factor.value * unit + number.value - unit
            number = NumberMatch(value, range(factor.indexes.start, stop))
        results.append(number)
    return results


def find_ordinals(words: Sequence[str], language: str) -> list[NumberMatch]:
    """The value of "first" is 1, and that of "last" is -1."""
    matches = load_dialog_phrases(language, "numbers", "ordinals").find_matches(words)
    return [NumberMatch(int(match.label), match.indexes) for match in matches]
