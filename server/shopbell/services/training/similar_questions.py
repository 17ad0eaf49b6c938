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
# With equal weights, "birthday cake" and "carrot cake" have a cosine of 0.5.
MIN_GROUP_SIMILARITY = 0.501


def find_similar_question(
    keywords: Collection[str], candidates: Mapping[KeyT, Collection[str]]
) -> KeyT | None:
    """Return the key of the closest candidate that one answer would serve along with `keywords`."""
    question, *others = unify_word_forms([keywords, *candidates.values()])
    distances = {
        key: len(question ^ other)
        for key, other in zip(candidates, others, strict=True)
        if can_share_answer(question, other)
    }
    return min(distances, key=lambda key: distances[key], default=None)


def can_share_answer(keywords: Keywords, other_keywords: Keywords) -> bool:
    """One question may add as many keywords as the two share, and the other may add none."""
    fewer, more = sorted((keywords, other_keywords), key=len)
    is_extension = fewer <= more and len(more) <= 2 * len(fewer)
    return is_extension and DISTINGUISHING_KEYWORDS.isdisjoint(more - fewer)


def assign_groups(questions: Sequence[Collection[str]]) -> list[int]:
    """Return a group index for each question, by average-linkage clustering in a single pass."""
    unified_questions = unify_word_forms(questions)
    counts = Counter(unified_questions)
    weights = compute_keyword_weights(counts.keys())
    partitions: dict[Keywords, GroupIndex] = defaultdict(GroupIndex)
    group_indexes: dict[Keywords, int] = {}
    for question in sorted(counts, key=lambda item: (-counts[item], len(item), sorted(item))):
        subject = sorted(question - DISTINGUISHING_KEYWORDS)
        norm = math.hypot(*(weights[keyword] for keyword in subject))
        vector = {keyword: weights[keyword] / norm for keyword in subject}
        partition = partitions[question & DISTINGUISHING_KEYWORDS]
        group_indexes[question] = partition.add_vector(vector, new_index=len(group_indexes))
    return [group_indexes[question] for question in unified_questions]


class GroupIndex:
    """The sum of each group's unit vectors, indexed by keyword."""

    def __init__(self) -> None:
        self.sums: dict[str, dict[int, float]] = defaultdict(lambda: defaultdict(float))
        self.sizes: Counter[int] = Counter()

    def add_vector(self, vector: Mapping[str, float], new_index: int) -> int:
        """Add `vector` to the group with the highest mean cosine, or else to group `new_index`."""
        means: dict[int, float] = defaultdict(float)
        for keyword, weight in vector.items():
            for index, weight_sum in self.sums[keyword].items():
                means[index] += weight * weight_sum / self.sizes[index]
        means[new_index] = MIN_GROUP_SIMILARITY
        group_index = max(means, key=lambda index: means[index])
        for keyword, weight in vector.items():
            self.sums[keyword][group_index] += weight
        self.sizes[group_index] += 1
        return group_index


def compute_keyword_weights(questions: Collection[Keywords]) -> dict[str, float]:
    """Return smoothed inverse document frequencies, so that "cake" says little in a bakery."""
    counts = Counter(chain.from_iterable(questions))
    return {word: 1 + math.log((1 + len(questions)) / (1 + counts[word])) for word in counts}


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
