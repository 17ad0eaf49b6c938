"""Selection of the products that a request is about."""

from collections.abc import Sequence

from shopbell.bot.language.lexicon import Lexicon
from shopbell.bot.retrieval.products import (
    MAX_CANDIDATE_COUNT,
    ProductIndex,
    ProductInfo,
    ProductMatch,
)
from shopbell.services.words import split_words


def find_mentions(
    words: Sequence[str], index: ProductIndex, lexicon: Lexicon, limit: int = MAX_CANDIDATE_COUNT
) -> list[ProductMatch]:
    """Return one product for each full name in `words`, and all candidates for a partial name."""
    groups: dict[frozenset[int], list[ProductMatch]] = {}
    for match in index.find_matches(words, lexicon.stop_words, limit):
        groups.setdefault(match.word_indexes, []).append(match)

    mentions: list[ProductMatch] = []
    used_indexes: set[int] = set()
    for indexes, matches in groups.items():
        if not (new_indexes := indexes - used_indexes):
            continue
        full_matches = [match for match in matches if match.name_coverage == 1]
        if (
            not mentions
            or full_matches
            or is_coordinated(new_indexes, used_indexes, words, lexicon)
        ):
            mentions += full_matches or matches
            used_indexes |= indexes
    return mentions


def is_coordinated(
    indexes: frozenset[int], other_indexes: set[int], words: Sequence[str], lexicon: Lexicon
) -> bool:
    """Distinguish a second product ("shirt and mug") from an attribute ("shirt in blue")."""
    start, end = sorted((min(indexes), min(other_indexes)))
    return not lexicon.conjunctions.isdisjoint(words[start:end])


def find_variants(
    words: Sequence[str], previous: Sequence[ProductInfo], index: ProductIndex, lexicon: Lexicon
) -> list[ProductInfo]:
    """Complete the partial name `words` ("large") with the name of the `previous` products."""
    shared_words = set.intersection(*(set(split_words(product.name)) for product in previous))
    own_indexes = set(range(len(words)))
    matches = [
        match
        for match in index.find_matches([*words, *sorted(shared_words)], lexicon.stop_words)
        if own_indexes < match.word_indexes
    ]
    return [
        match.product
        for match in matches
        if len(match.word_indexes) == len(matches[0].word_indexes)
    ]
