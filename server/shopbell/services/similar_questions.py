"""Recognition of differently worded questions that ask the same thing."""

from collections.abc import Mapping
from typing import TypeVar

from rapidfuzz import fuzz, utils

KeyT = TypeVar("KeyT")
MIN_SIMILARITY = 90


def find_similar_question(
    question: str, candidates: Mapping[KeyT, str], language: str
) -> KeyT | None:
    for key, candidate in candidates.items():
        if (
            fuzz.token_sort_ratio(question, candidate, processor=utils.default_process)
            >= MIN_SIMILARITY
        ):
            return key
    return None
