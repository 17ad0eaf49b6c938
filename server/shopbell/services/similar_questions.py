"""Recognition of differently worded questions that ask the same thing, from their keywords."""

import math
from collections import Counter, defaultdict
from collections.abc import Collection, Mapping, Sequence
from itertools import chain
from typing import TypeVar

from shopbell.services.words import MIN_STEM_LENGTH, contains_word_form

KeyT = TypeVar("KeyT")
Keywords = frozenset[str]

# "Do you deliver?" and "How much is delivery?" share a subject, but are two questions.
DISTINGUISHING_KEYWORDS = frozenset(
    {"#price", "#gluten", "#nuts", "#dairy", "#egg", "#vegan", "#halal"}
)
# "birthday cake" and "carrot cake" have exactly this cosine, and must stay apart.
SIMILARITY_THRESHOLD = 0.5


def find_similar_question(
    keywords: Collection[str], candidates: Mapping[KeyT, Collection[str]]
) -> KeyT | None:
    """Return the key of the closest candidate that one answer would serve along with `keywords`."""
    question, *others = unify_word_forms([keywords, *candidates.values()])
    similarities = {
        key: compute_similarity(question, other)
        for key, other in zip(candidates, others, strict=True)
        if can_share_answer(question, other)
    }
    return get_closest_key(similarities)


def assign_groups(questions: Sequence[Collection[str]]) -> list[int]:
    """Return a group index for each question.

    The commonest questions found the groups. Every member is compared with its group's founder,
    so a group cannot drift through a chain of similar members.
    """
    unified_questions = unify_word_forms(questions)
    counts = Counter(unified_questions)
    founders_by_keyword: dict[str, dict[int, Keywords]] = defaultdict(dict)
    group_indexes: dict[Keywords, int] = {}
    for question in sorted(counts, key=lambda item: (-counts[item], len(item), sorted(item))):
        similarities = {
            index: compute_similarity(question, founder)
            for keyword in question
            for index, founder in founders_by_keyword[keyword].items()
        }
        group_index = get_closest_key(dict(sorted(similarities.items())))
        if group_index is None:
            group_index = len(group_indexes)
            for keyword in question:
                founders_by_keyword[keyword][group_index] = question
        group_indexes[question] = group_index
    return [group_indexes[question] for question in unified_questions]


def unify_word_forms(questions: Sequence[Collection[str]]) -> list[Keywords]:
    """Replace the inflections and misspellings of a word with its commonest form."""
    counts = Counter(sorted(chain.from_iterable(questions)))
    forms_by_prefix: dict[str, list[str]] = defaultdict(list)
    replacements = {}
    for word, _count in counts.most_common():
        forms = forms_by_prefix[word[:MIN_STEM_LENGTH]] if word[0].isalpha() else []
        form = next((form for form in forms if contains_word_form([form], word)), None)
        if form is None:
            forms.append(word)
        replacements[word] = form or word
    return [frozenset(replacements[word] for word in question) for question in questions]


def compute_similarity(keywords: Keywords, other_keywords: Keywords) -> float:
    """Return the cosine of the two subjects, or 0 if a distinguishing keyword differs."""
    if keywords == other_keywords:
        return 1
    if not DISTINGUISHING_KEYWORDS.isdisjoint(keywords ^ other_keywords):
        return 0
    subject = keywords - DISTINGUISHING_KEYWORDS
    other_subject = other_keywords - DISTINGUISHING_KEYWORDS
    return len(subject & other_subject) / math.sqrt(len(subject) * len(other_subject) or 1)


def can_share_answer(keywords: Keywords, other_keywords: Keywords) -> bool:
    """One question may add as many keywords as the two share, and the other may add none."""
    fewer, more = sorted((keywords, other_keywords), key=len)
    return fewer <= more and len(more) <= 2 * len(fewer)


def get_closest_key(similarities: Mapping[KeyT, float]) -> KeyT | None:
    similar_keys = [key for key, value in similarities.items() if value > SIMILARITY_THRESHOLD]
    return max(similar_keys, key=lambda key: similarities[key], default=None)
