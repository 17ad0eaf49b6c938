"""Recognition of differently worded questions that ask the same thing, from their keywords."""

from collections.abc import Collection, Mapping
from typing import TypeVar

from rapidfuzz import fuzz, process

KeyT = TypeVar("KeyT")

# One question may add as many keywords as the two share: "parking?" and "parking nearby?".
MIN_SIMILARITY = 0.5
# Allows a plural or one typo in a word of four or more letters.
MIN_WORD_SIMILARITY = 85


def find_similar_question(
    keywords: Collection[str], candidates: Mapping[KeyT, Collection[str]]
) -> KeyT | None:
    """Return the key of the candidate that asks the same as `keywords`, if there is one."""
    similarities = {key: compute_similarity(keywords, other) for key, other in candidates.items()}
    similar_keys = [key for key, value in similarities.items() if value >= MIN_SIMILARITY]
    return max(similar_keys, key=lambda key: similarities[key], default=None)


def compute_similarity(keywords: Collection[str], other_keywords: Collection[str]) -> float:
    """Return 0 if each has a keyword that the other lacks: "nut-free cake", "gluten-free cake"."""
    fewer, more = sorted((keywords, other_keywords), key=len)
    if not fewer or not all(contains_keyword(more, keyword) for keyword in fewer):
        return 0
    return len(fewer) / len(more)


def contains_keyword(keywords: Collection[str], keyword: str) -> bool:
    if not keyword.isalpha():
        return keyword in keywords
    match = process.extractOne(
        keyword, keywords, scorer=fuzz.ratio, score_cutoff=MIN_WORD_SIMILARITY
    )
    return match is not None
