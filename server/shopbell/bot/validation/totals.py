"""The amounts that correct arithmetic on the business's prices can give."""

from collections.abc import Collection
from decimal import ROUND_HALF_UP, Decimal
from itertools import product
from operator import mul

from shopbell.bot.validation.amounts import compile_amount_pattern, normalize_digits
from shopbell.bot.validation.phrases import list_phrases
from shopbell.services.words import split_words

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
    """Return every sum of lines, with at most one percentage applied and one fee added.

    A unit price alone is no total, so that it cannot pass as the price of another item.
    """
    prices = unit_prices[:MAX_LINE_COUNT]
    totals = {
        Decimal(sum(map(mul, counts, prices)))
        for counts in product((0, 1, *quantities), repeat=len(prices))
        if sum(counts) > 1
    }
    rates = {rate for value in percentages for rate in (value, 100 - value, 100 + value)}
    totals |= {
        (base * rate / 100).quantize(CENT, ROUND_HALF_UP)
        for base in (*prices, *totals)
        for rate in rates
    }
    return totals | {base + fee for base in (*prices, *totals) for fee in fees if fee != base}
