"""Language identification from character statistics, known words and the contact's language."""

import math
from collections import Counter
from collections.abc import Set
from functools import lru_cache

import regex
from lingua import Language, LanguageDetector, LanguageDetectorBuilder

from shopbell.bot.language.lexicon import load_lexicon
from shopbell.core.text import sanitize_text
from shopbell.services.localization import DEFAULT_LANGUAGE, list_languages
from shopbell.services.words import split_words

LANGUAGES_BY_CODE = {language.iso_code_639_1.name.lower(): language for language in Language.all()}
# Detected although they have no locale files. All but Vietnamese have a script of their own.
EXTRA_LANGUAGES = ("bn", "el", "gu", "he", "hy", "ja", "ka", "ko", "pa", "ta", "te", "th", "vi")
MAX_SAMPLE_LENGTH = 400
# Links, addresses, codes, and words that every language borrows.
NEUTRAL_TEXT = regex.compile(
    r"\S*(?:://|@|www\.)\S*|[a-z]*\d[a-z\d]*"
    r"|\b(?:o*k+|oka?e?[yi]|lol|wow|h?m+|(?:[hj][ae]){2,}h?|x+[sl]|pdf|wi-?fi|whatsapp)\b",
    regex.IGNORECASE,
)
SPECIAL_CHARACTER = regex.compile(r"[[\p{Latin}¿¡]--[a-zªº]]", regex.V1)
# The terms of a language's score, in natural-log units.
MIN_CONFIDENCE = 0.001
KNOWN_WORD_WEIGHT = 2.0
FOREIGN_CHARACTER_WEIGHT = 3.0
PRIOR_WEIGHT = 1.9
# Trigram statistics of fewer unaccented letters count proportionally less.
RELIABLE_LETTER_COUNT = 15


@lru_cache(maxsize=16)
def build_detector(codes: frozenset[str]) -> LanguageDetector:
    """Use trigram models only: the full models take several times the memory in each process."""
    languages = [LANGUAGES_BY_CODE[code] for code in codes if code in LANGUAGES_BY_CODE]
    return LanguageDetectorBuilder.from_languages(*languages).with_low_accuracy_mode().build()


def detect_language(
    text: str,
    prior: str,
    prior_weight: float = PRIOR_WEIGHT,
    prior_words: Set[str] = frozenset(),
) -> str:
    """Return the ISO 639-1 code of `text`, or `prior` if `text` is too short to identify.

    `prior_words` are words of the `prior` language that its lexicon may lack.
    """
    sample = NEUTRAL_TEXT.sub(" ", sanitize_text(text[:MAX_SAMPLE_LENGTH]))
    words = set(split_words(sample))
    letters = "".join(filter(str.isalpha, sample))
    known_word_counts = Counter(
        {code: sum(map(load_lexicon(code).contains_word, words)) for code in list_languages()}
    )
    known_word_counts[prior] += sum(
        not load_lexicon(prior).contains_word(word) for word in words & prior_words
    )
    long_words = [word for word in words if len(word) > 1]
    is_unknown_word = (
        len(long_words) == 1
        and letters.isascii()
        and not any(load_lexicon(code).contains_word(long_words[0]) for code in list_languages())
    )
    is_single_letter = len(letters) == 1 and letters.isascii()
    if is_unknown_word or is_single_letter or known_word_counts[prior] == len(words):
        return prior

    confidences = compute_confidences(sample, prior)
    reliability = min(len(letters) / RELIABLE_LETTER_COUNT, 1) if letters.isascii() else 1

    special_characters = set(SPECIAL_CHARACTER.findall(sample.lower()))

    def score_language(code: str) -> float:
        return (
            reliability * math.log(max(confidences[code], MIN_CONFIDENCE))
            + KNOWN_WORD_WEIGHT * known_word_counts[code]
            - FOREIGN_CHARACTER_WEIGHT * count_foreign_characters(special_characters, code)
            + prior_weight * (code == prior)
        )

    candidates = [code for code in confidences if confidences[code] or known_word_counts[code]]
    # A text that is entirely a known phrase ("hola") identifies its language, however short.
    phrase_languages = [
        code
        for code, count in known_word_counts.items()
        if count == len(words) and load_lexicon(code).intents.find_matches(split_words(sample))
    ]
    is_phrase = phrase_languages and letters.isascii()
    # A phrase that several languages share ("hi") is borrowed from English.
    if is_phrase and DEFAULT_LANGUAGE in phrase_languages:
        return DEFAULT_LANGUAGE
    return max(phrase_languages if is_phrase else [prior, *candidates], key=score_language)


def count_foreign_characters(characters: set[str], language: str) -> int:
    if language not in list_languages():
        return 0
    return len(characters.difference(load_lexicon(language).special_characters))


def compute_confidences(sample: str, prior: str) -> dict[str, float]:
    detector = build_detector(frozenset({*list_languages(), *EXTRA_LANGUAGES, prior}))
    return {prior: 0.0} | {
        result.language.iso_code_639_1.name.lower(): result.value
        for result in detector.compute_language_confidence_values(sample)
    }
