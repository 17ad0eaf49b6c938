"""Tokenization that ignores letter case, accents and spelling variants."""

import unicodedata
from functools import cache

import regex
from rapidfuzz.distance import OSA

from shopbell.services.localization import list_languages, load_topic

# Accents, Arabic vowel marks and tatweel, the Devanagari nukta, and emoji variation selectors.
OPTIONAL_MARKS = regex.compile("[\u0300-\u036f\u064b-\u065f\u0670\u0640\u093c\ufe0f]")
LETTER_VARIANTS = str.maketrans("ıةىँ", "iهيं")
STRETCHED_LETTER = regex.compile(r"(\p{L})\1{2,}")
UNSPACED_SCRIPTS = r"\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}"
UNSPACED_CHARACTER = regex.compile(f"[{UNSPACED_SCRIPTS}]")
WORD = regex.compile(
    rf"[{UNSPACED_SCRIPTS}]|\p{{N}}+|[[\p{{L}}\p{{M}}]--[{UNSPACED_SCRIPTS}]]+", regex.V1
)
MIN_TYPO_LENGTH = 5
# In a shorter word, a replaced letter usually gives another word: "packing" and "parking".
MIN_SUBSTITUTION_LENGTH = 8


def normalize_text(text: str) -> str:
    unmarked_text = OPTIONAL_MARKS.sub("", unicodedata.normalize("NFKD", text).casefold())
    return STRETCHED_LETTER.sub(r"\1", unmarked_text.translate(LETTER_VARIANTS))


@cache
def compile_prefix_pattern() -> regex.Pattern[str]:
    """Match the articles and particles that a language writes as part of the next word."""
    prefixes = [
        prefix
        for language in list_languages()
        for prefix in load_topic(language, "vocabulary").get("word_prefixes", "").split()
    ]
    return regex.compile(r"\b\L<prefixes>(?=\p{L}{3})", prefixes=prefixes)


def split_words(text: str) -> list[str]:
    """Return normalized words. In a script without spaces, each character is a word."""
    return WORD.findall(compile_prefix_pattern().sub("", normalize_text(text)))


def is_unspaced(word: str) -> bool:
    return not word.isascii() and UNSPACED_CHARACTER.match(word) is not None


def is_misspelling(word: str, expected_word: str) -> bool:
    if len(expected_word) < MIN_TYPO_LENGTH or word[0] != expected_word[0]:
        return False
    is_substitution = len(word) == len(expected_word) and sorted(word) != sorted(expected_word)
    if is_substitution and len(word) < MIN_SUBSTITUTION_LENGTH:
        return False
    return OSA.distance(word, expected_word, score_cutoff=1) <= 1
