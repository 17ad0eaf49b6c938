"""Tokenization that ignores letter case, accents and spelling variants."""

import re
from collections.abc import Collection
from functools import cache

import regex
from rapidfuzz.distance import OSA, Prefix

from shopbell.core.text_folding import fold_text
from shopbell.services.localization import list_languages, load_topic

# Hindi writers use the anusvara in place of the chandrabindu.
CHANDRABINDU, ANUSVARA = "\u0901", "\u0902"
STRETCHED_LETTER = regex.compile(r"(\p{L})\1{2,}")
# Fewer than the search's in text_folding: a Korean word stays whole, so it can be inflected.
UNSPACED_SCRIPTS = r"\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}"
UNSPACED_CHARACTER = regex.compile(f"[{UNSPACED_SCRIPTS}]")
WORD = regex.compile(
    rf"[{UNSPACED_SCRIPTS}]|\p{{N}}+|[[\p{{L}}\p{{M}}]--[{UNSPACED_SCRIPTS}]]+", regex.V1
)
ASCII_WORD = re.compile(r"\d+|[a-z]+")
ASCII_STRETCHED_LETTER = re.compile(r"([a-z])\1\1+")
MIN_STEM_LENGTH = 3
MAX_SUFFIX_LENGTH = 3
# Words that share this many first letters are related: "recommend" and "recommendations".
MIN_ROOT_LENGTH = 6
MIN_TYPO_LENGTH = 5
# In a shorter word, a replaced letter usually gives another word: "packing" and "parking".
MIN_SUBSTITUTION_LENGTH = 8
HOMOPHONE_LETTERS = str.maketrans("czvy", "ssbi")


def normalize_text(text: str) -> str:
    return STRETCHED_LETTER.sub(collapse_letters, fold_text(text).replace(CHANDRABINDU, ANUSVARA))


def collapse_letters(match: re.Match[str] | regex.Match[str]) -> str:
    """Shorten "heyyy". At the start of a word, the repetition is significant: "XXXL", "AAA"."""
    is_inside_word = match.string[match.start() - 1 : match.start()].isalpha()
    return match[1] if is_inside_word else match[0]


def list_vocabulary_entries(key: str) -> list[str]:
    vocabularies = (load_topic(language, "vocabulary") for language in list_languages())
    return [entry for vocabulary in vocabularies for entry in vocabulary.get(key, "").split()]


@cache
def compile_clitic_pattern() -> regex.Pattern[str]:
    """Match the articles and contractions that a language writes as part of another word.

    Of a negating contraction, only the apostrophe matches, so "can't" equals "cant" and not "can".
    """
    return regex.compile(
        r"\b\L<prefixes>(?=\p{L}{3})|\b['’](?:\L<contractions>\b|(?=\L<negations>\b))",
        prefixes=list_vocabulary_entries("word_prefixes"),
        contractions=list_vocabulary_entries("contractions"),
        negations=list_vocabulary_entries("negating_contractions"),
    )


@cache
def load_word_list(language: str, key: str) -> frozenset[str]:
    return frozenset(split_words(load_topic(language, "vocabulary").get(key, "")))


@cache
def load_name_synonyms() -> dict[str, set[str]]:
    """Map a word to those that it can stand for in a name. Names can be in any language."""
    synonyms: dict[str, set[str]] = {}
    for group in map(split_words, list_vocabulary_entries("name_synonyms")):
        for word in group:
            synonyms.setdefault(word, set()).update(group)
    return synonyms


def load_stop_words(language: str) -> frozenset[str]:
    return load_word_list(language, "stop_words") | load_word_list(language, "conjunctions")


def split_words(text: str) -> list[str]:
    """Return normalized words. In a script without spaces, each character is a word."""
    if text.isascii() and "'" not in text:
        # The same result several times faster, which matters when a whole website is indexed.
        return ASCII_WORD.findall(ASCII_STRETCHED_LETTER.sub(collapse_letters, text.lower()))
    return WORD.findall(compile_clitic_pattern().sub("", normalize_text(text)))


def is_unspaced(word: str) -> bool:
    return not word.isascii() and UNSPACED_CHARACTER.match(word) is not None


def is_misspelling(word: str, expected_word: str) -> bool:
    if len(expected_word) < MIN_TYPO_LENGTH or word[0] != expected_word[0]:
        return False
    is_substitution = len(word) == len(expected_word) and sorted(word) != sorted(expected_word)
    if is_substitution and len(word) < MIN_SUBSTITUTION_LENGTH:
        return word.translate(HOMOPHONE_LETTERS) == expected_word.translate(HOMOPHONE_LETTERS)
    return OSA.distance(word, expected_word, score_cutoff=1) <= 1


def is_inflection(word: str, other_word: str) -> bool:
    """Return whether two words share a stem: "tart" and "tarts", "pequeño" and "pequeña"."""
    stem_length = Prefix.similarity(word, other_word)
    suffix_lengths = (len(word) - stem_length, len(other_word) - stem_length)
    return (
        stem_length >= MIN_STEM_LENGTH
        and max(suffix_lengths) <= MAX_SUFFIX_LENGTH
        and 2 * sum(suffix_lengths) <= stem_length + (stem_length > MIN_STEM_LENGTH)
    )


def contains_word_form(words: Collection[str], word: str) -> bool:
    """Return whether `words` has `word`, an inflection of it or its correct spelling."""
    return word in words or any(
        is_inflection(word, other_word)
        or is_misspelling(word, other_word)
        or Prefix.similarity(word, other_word) >= MIN_ROOT_LENGTH
        for other_word in words
    )
