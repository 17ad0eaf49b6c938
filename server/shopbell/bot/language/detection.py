"""Language identification from character statistics, known words and the contact's language."""

import math
from functools import lru_cache

import regex
from lingua import Language, LanguageDetector, LanguageDetectorBuilder

from shopbell.bot.language.lexicon import load_lexicon
from shopbell.services.localization import list_languages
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
# The three terms of a language's score, in natural-log units.
MIN_CONFIDENCE = 0.01
KNOWN_WORD_WEIGHT = 2.0
PRIOR_WEIGHT = 1.0


@lru_cache(maxsize=16)
def build_detector(codes: frozenset[str]) -> LanguageDetector:
    """Use trigram models only: the full models take several times the memory in each process."""
    languages = [LANGUAGES_BY_CODE[code] for code in codes if code in LANGUAGES_BY_CODE]
    return LanguageDetectorBuilder.from_languages(*languages).with_low_accuracy_mode().build()


def detect_language(text: str, prior: str) -> str:
    """Return the ISO 639-1 code of `text`, or `prior` if `text` is too short to identify."""
    sample = NEUTRAL_TEXT.sub(" ", text[:MAX_SAMPLE_LENGTH])
    words = set(split_words(sample))
    detector = build_detector(frozenset({*list_languages(), *EXTRA_LANGUAGES, prior}))
    confidences = {prior: 0.0} | {
        result.language.iso_code_639_1.name.lower(): result.value
        for result in detector.compute_language_confidence_values(sample)
    }

    def score_language(code: str) -> float:
        known_word_count = sum(map(load_lexicon(code).contains_word, words))
        return (
            math.log(max(confidences[code], MIN_CONFIDENCE))
            + KNOWN_WORD_WEIGHT * known_word_count
            + PRIOR_WEIGHT * (code == prior)
        )

    return max(confidences, key=score_language)
