"""Selection of the products that a request is about."""

from collections.abc import Iterable, Sequence, Set

from shopbell.bot.language.lexicon import Lexicon
from shopbell.bot.retrieval.model_numbers import ModelNumber
from shopbell.bot.retrieval.products import ProductIndex, ProductMatch


def find_mentions(
    words: Sequence[str], index: ProductIndex, lexicon: Lexicon, numbers: Sequence[ModelNumber] = ()
) -> list[ProductMatch]:
    """Return one product for each full name in `words`, and all candidates for a partial name."""
    # A word of the language is no misspelling: "late" does not stand for "Latte".
    common_words = set(filter(index.is_misspelled_name, lexicon.known_words.intersection(words)))
    groups: dict[frozenset[int], list[ProductMatch]] = {}
    for match in index.find_matches(words, lexicon.stop_words | common_words, numbers):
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
            or is_coordinated(new_indexes, used_indexes - indexes or used_indexes, words, lexicon)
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


def exclude_phrases(mentions: list[ProductMatch], phrase_indexes: Set[int]) -> list[ProductMatch]:
    """Drop each partial name that consists only of the words at `phrase_indexes`."""
    return [
        mention
        for mention in mentions
        if mention.name_coverage == 1 or not mention.word_indexes <= phrase_indexes
    ]


def collect_name_indexes(mentions: Iterable[ProductMatch]) -> set[int]:
    return {index for mention in mentions for index in mention.word_indexes}
