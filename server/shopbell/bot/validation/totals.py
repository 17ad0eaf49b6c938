"""The amounts that correct arithmetic on the business's prices can give."""

from collections.abc import Collection
from decimal import ROUND_HALF_UP, Decimal

from shopbell.bot.language.words import split_words
from shopbell.bot.validation.amounts import compile_amount_pattern, normalize_digits
from shopbell.bot.validation.phrases import list_phrases

# Each further line or quantity multiplies the totals, until any amount is among them.
MAX_LINE_COUNT = 4
MAX_QUANTITY_COUNT = 4
MAX_QUANTITY_DIGITS = 3
CENT = Decimal("0.01")


def find_quantities(text: str, language: str) -> list[int]:
    """Return the first few distinct counts above 1 in `text`, written in digits or in words."""
    quantities_by_word = {
        word: quantity
        for quantity, spellings in enumerate(list_phrases(language, "quantities"), start=2)
        for word in split_words(spellings)
    }
    quantities = [
        int(word)
        if word.isdecimal() and len(word) <= MAX_QUANTITY_DIGITS
        else quantities_by_word.get(word, 1)
        for word in split_words(compile_amount_pattern().sub(" ", normalize_digits(text)))
    ]
    return [quantity for quantity in dict.fromkeys(quantities) if quantity > 1][:MAX_QUANTITY_COUNT]


def compute_totals(
    unit_prices: list[Decimal],
    quantities: Collection[int],
    fees: Collection[Decimal],
    percentages: Collection[Decimal],
) -> set[Decimal]:
    """Return every sum of lines, with at most one percentage applied and one fee added."""
    totals = {Decimal(0)}
    for price in unit_prices[:MAX_LINE_COUNT]:
        totals |= {total + quantity * price for total in totals for quantity in (1, *quantities)}
    totals.remove(Decimal(0))
    rates = {
        rate
        for percentage in percentages
        for rate in (percentage, 100 - percentage, 100 + percentage)
    }
    totals |= {
        (total * rate / 100).quantize(CENT, ROUND_HALF_UP) for total in totals for rate in rates
    }
    return totals | {total + fee for total in totals for fee in fees}
