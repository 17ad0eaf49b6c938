"""Amounts of money and percentages in text of any language."""

import unicodedata
from dataclasses import dataclass
from decimal import Decimal
from functools import cache

import regex
from babel.core import get_global
from babel.numbers import get_territory_currencies
from price_parser.parser import parse_number

from shopbell.bot.validation.phrases import list_multilingual_phrases, list_phrases
from shopbell.services.localization import list_languages

ARABIC_NUMBER_SIGNS = str.maketrans("٫٬٪", ".,%")
NON_ASCII_DIGIT = regex.compile(r"[^\D0-9]")
NUMBER = (
    r"(?<!\d[.,:]?)(?P<number>(?>\d{1,3}(?:[ '’]\d{3}(?!\d)){1,4}(?:[.,]\d{1,2})?"
    r"|\d{1,3}(?:[.,]\d{1,3}){1,5}|\d{1,15}(?:[.,]\d{1,2})?))(?![:.,]?\d)"
)
# Chinese has no spaces, so its characters do not continue a word.
WORD_LETTER = r"[[\p{L}\p{M}]--\p{Han}]"
# Two decimal places, unless the number can be a time (18.30) or a date (24.12).
PRICE_FORMAT = r"(?![0-3]?\d\.(?:0\d|1[0-25]|30|45))(?=\d+[.,]\d\d(?![.,]?\d))"
ANY_NUMBER = regex.compile(NUMBER)
# A number that no unit or noun follows: "It's 20."
FINAL_NUMBER = regex.compile(rf"(?<=\p{{L}}:? ){NUMBER}(?=[.,!]? *(?:$|\n)|[.,!] )")
# The last value of a row in a price list: "Haircut: 25".
LIST_PRICE = regex.compile(rf"(?<=[\p{{L}}\p{{M}})][ \t:|=.…–-]{{1,40}}){NUMBER} *(?:$|[\n|;\t])")


@dataclass(frozen=True)
class Amount:
    # "1.500" can be either of two values.
    values: frozenset[Decimal]
    # The symbol or ISO code beside the number. Empty for a currency's name or none.
    currency_sign: str
    start: int
    end: int


def normalize_digits(text: str) -> str:
    text = unicodedata.normalize("NFKC", text).translate(ARABIC_NUMBER_SIGNS)
    text = regex.sub(r"\p{Cf}", "", text)
    return NON_ASCII_DIGIT.sub(lambda match: str(int(match[0])), text)


def build_multilingual_pattern(key: str) -> str:
    return build_phrase_pattern(list_multilingual_phrases(key))


def build_phrase_pattern(phrases: list[str]) -> str:
    phrases = sorted(set(phrases), key=len, reverse=True)
    words = "|".join(regex.escape(phrase).replace(r"\*", rf"{WORD_LETTER}*") for phrase in phrases)
    return rf"(?<!{WORD_LETTER})(?i:{words})(?!{WORD_LETTER})"


@cache
def compile_amount_pattern() -> regex.Pattern[str]:
    territories = get_global("territory_currencies")
    codes = {code for territory in territories for code in get_territory_currencies(territory)}
    sign = rf"(?P<sign>\p{{Sc}}|(?<![A-Z])(?:{'|'.join(sorted(codes))}|S/)(?![A-Za-z]))"
    name = build_multilingual_pattern("currencies")
    alternatives = [
        rf"{sign} ?{NUMBER}",
        # In "2 $5 tarts", the sign belongs to the next number.
        rf"{NUMBER} ?(?:{sign}|{name})(?!\d)",
        # Only an abbreviation, such as "Rs." or "Rp", precedes its number.
        rf"(?=\w{{2}}[.\s\d]){name}\.? ?{NUMBER}",
        rf"(?=\d)(?<={build_multilingual_pattern('price_words')}:? ?){NUMBER}(?! ?%)",
        rf"{PRICE_FORMAT}{NUMBER}(?! ?%)",
    ]
    # Every alternative has a digit among its first five characters, which is quick to rule out.
    return regex.compile(rf"(?=\D{{0,4}}+\d)(?:{'|'.join(alternatives)})", regex.V1)


@cache
def compile_percentage_pattern() -> regex.Pattern[str]:
    word = build_multilingual_pattern("percent_words")
    return regex.compile(rf"{NUMBER} ?(?:%|{word})|(?:%|{word} ?){NUMBER}", regex.V1)


@cache
def compile_spelled_amount_pattern(language: str) -> regex.Pattern[str]:
    phrases = list_phrases(language, "quantities") + list_phrases(language, "large_numbers")
    number = build_phrase_pattern([word for phrase in phrases for word in phrase.split()])
    name = build_phrase_pattern(list_phrases(language, "currencies"))
    return regex.compile(f"{number} ?{name}", regex.V1)


def find_spelled_amounts(text: str, language: str) -> set[str]:
    """Return phrases such as "twenty dollars", whose value is not parsed."""
    if language not in list_languages():
        return set()
    return set(compile_spelled_amount_pattern(language).findall(text.lower()))


def parse_values(number: str) -> frozenset[Decimal]:
    digits = regex.sub(r"[^\d.,]", "", number)
    values = {parse_number(digits)}
    if regex.fullmatch(r"\d{1,3}[.,]\d{3}", digits):
        values.add(Decimal(digits.replace(",", ".")))
    return frozenset(value for value in values if value is not None)


def find_amounts(text: str) -> list[Amount]:
    """Return the amounts of money, with their offsets in `normalize_digits(text)`."""
    return [
        Amount(parse_values(match["number"]), match["sign"] or "", match.start(), match.end())
        for match in compile_amount_pattern().finditer(normalize_digits(text))
    ]


def find_values(pattern: regex.Pattern[str], text: str) -> set[Decimal]:
    matches = pattern.finditer(normalize_digits(text))
    return {value for match in matches for value in parse_values(match["number"])}


def find_stated_prices(text: str) -> set[Decimal]:
    return find_values(compile_amount_pattern(), text) | find_values(LIST_PRICE, text)


def find_percentages(text: str) -> set[Decimal]:
    return find_values(compile_percentage_pattern(), text)
