"""Conversion of text to the weighted terms that the vector index compares."""

from collections.abc import Sequence
from itertools import pairwise

from shopbell.bot.language.lexicon import Lexicon
from shopbell.services.words import UNSPACED_CHARACTER, is_unspaced

STOP_WORD_WEIGHT = 0.7
TOPIC_PREFIX = "#"
TOPIC_WEIGHT = 0.5
NGRAM_LENGTHS = (3, 4)

Terms = dict[str, float]


def extract_terms(words: Sequence[str], lexicon: Lexicon) -> Terms:
    """Return the words, their topics, and the character pairs of scripts without spaces."""
    terms = {word: STOP_WORD_WEIGHT if word in lexicon.stop_words else 1.0 for word in words}
    if UNSPACED_CHARACTER.search("".join(words)):
        for first, second in pairwise(words):
            if is_unspaced(first) and is_unspaced(second):
                terms[first + second] = min(terms[first], terms[second])
    return terms | {TOPIC_PREFIX + topic: TOPIC_WEIGHT for topic in lexicon.find_topics(words)}


def extract_features(term: str) -> Terms:
    """Return the character n-grams of `term`, which survive typos and inflection."""
    if term.startswith(TOPIC_PREFIX):
        return {term: 1.0}
    padded_term = f" {term} "
    ngrams = [
        padded_term[start : start + length]
        for length in NGRAM_LENGTHS
        for start in range(len(padded_term) - length + 1)
    ]
    return dict.fromkeys(ngrams, len(ngrams) ** -0.5)
