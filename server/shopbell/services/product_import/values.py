"""Parsing of localized numbers, currencies and flags. Errors name the product's field."""

import unicodedata
from collections.abc import Iterable
from contextlib import suppress
from decimal import Decimal
from functools import cache

import regex
from babel import Locale, UnknownLocaleError
from babel.numbers import get_currency_symbol

from shopbell.core.errors import InvalidFieldError
from shopbell.core.owner_text import OwnerText
from shopbell.services.media.tables import NumericCell
from shopbell.services.money import get_currency_codes
from shopbell.services.product_import.vocabulary import find_vocabulary_key

MAX_VALUE_LENGTH = 40
# Digits in groups of three, or of two in India, by decimal separator.
NUMBER_PATTERNS = {
    decimal_separator: regex.compile(
        rf"(?=.*\d)(?<integer>\d*|(?!0)\d{{1,3}}(?<group>[{group_separator} '’])"
        rf"(?:\d{{2,3}}\g<group>)*\d{{3}})(?:[{decimal_separator}](?<fraction>\d+))?"
    )
    for decimal_separator, group_separator in (".,", ",.")
}
SIGN = r"(?:[\p{L}\p{Sc}/]*\p{Sc}|[\p{L}\p{Sc}/]+\.?)"
PRICE = regex.compile(rf"(?<sign>{SIGN})? ?(?<number>[\d.,'’ ]*\d) ?(?<sign>{SIGN})?")
# Many currencies share these.
SHARED_SIGNS = ("$", "¥")


def normalize_value(text: str) -> str:
    return " ".join(unicodedata.normalize("NFKC", text).split())[:MAX_VALUE_LENGTH]


def split_price(cell: str) -> tuple[str, str]:
    """Return the number and the currency's sign, which is blank if there is none."""
    match = PRICE.fullmatch(normalize_value(cell))
    if match is None:
        return cell, ""
    return type(cell)(match["number"]), max(match.captures("sign"), key=len, default="")


def parse_per_separator(cell: str) -> dict[str, Decimal]:
    """Return the value of `cell` for each decimal separator with which it is a number."""
    separators = "." if isinstance(cell, NumericCell) else ".,"
    text = normalize_value(cell)
    return {
        separator: Decimal(regex.sub(r"\D", "", match["integer"]) + f".{match['fraction'] or 0}")
        for separator in separators
        if (match := NUMBER_PATTERNS[separator].fullmatch(text))
    }


def detect_decimal_separator(cells: Iterable[str]) -> str | None:
    """Return the separator on which all of the unambiguous text cells agree."""
    results = (parse_per_separator(cell) for cell in cells if not isinstance(cell, NumericCell))
    separators = {separator for result in results if len(result) == 1 for separator in result}
    return separators.pop() if len(separators) == 1 else None


def parse_number(cell: str, decimal_separator: str | None, field: str) -> Decimal:
    values_by_separator = parse_per_separator(cell)
    values = sorted(set(values_by_separator.values()))
    if len(values) == 1:
        return values[0]
    if decimal_separator in values_by_separator:
        return values_by_separator[decimal_separator]
    text = normalize_value(cell)
    if not values:
        raise InvalidFieldError(
            field, OwnerText("“{text}” isn't a number of zero or more.", text=text)
        )
    message = OwnerText(
        "“{text}” is ambiguous: it could be {integer} or {decimal}. "
        "Write it without a thousands separator.",
        text=text,
        integer=str(int(values[1])),
        decimal=values[0],
    )
    raise InvalidFieldError(field, message)


def parse_flag(cell: str, field: str) -> bool:
    key = find_vocabulary_key("values", cell)
    if key not in ("affirmative", "negative"):
        message = OwnerText("Write yes or no instead of “{text}”.", text=normalize_value(cell))
        raise InvalidFieldError(field, message)
    return key == "affirmative"


def parse_currency(cell: str, expected_currency: str, field: str) -> str:
    sign = normalize_sign(cell)
    if not sign or sign in list_signs(expected_currency):
        return expected_currency
    if currency := sign if sign in get_currency_codes() else index_unique_signs().get(sign):
        return currency
    message = OwnerText(
        "We can't tell which currency “{text}” is. Use a code like USD.", text=normalize_value(cell)
    )
    raise InvalidFieldError(field, message)


def normalize_sign(sign: str) -> str:
    return normalize_value(sign).upper().removesuffix(".")


@cache
def list_signs(currency: str) -> set[str]:
    """Return how `currency` is written in English and in its own country's locale."""
    signs = {currency, get_currency_symbol(currency, "en")}
    with suppress(UnknownLocaleError):
        signs.add(get_currency_symbol(currency, Locale.parse(f"und_{currency[:2]}")))
    signs.update(regex.findall(r"\p{Sc}", "".join(signs)))
    return set(map(normalize_sign, signs))


@cache
def index_unique_signs() -> dict[str, str]:
    symbols = Locale.parse("en_001").currency_symbols
    return {
        normalize_sign(sign): code for code, sign in symbols.items() if sign not in SHARED_SIGNS
    }
