"""Matching of a customer's words to service names."""

from collections.abc import Sequence
from dataclasses import dataclass

from rapidfuzz.distance import Prefix

from shopbell.bot.booking.state import BOOKING_DIALOG
from shopbell.bot.built_in.mentions import find_mentions
from shopbell.bot.built_in.request import collect_name_indexes
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.retrieval.products import ProductMatch
from shopbell.bot.retrieval.services import ServiceInfo

MIN_STEM_LENGTH = 4
MIN_COMPOUND_PART_LENGTH = 3


@dataclass(frozen=True)
class ServiceMentions:
    services: list[ServiceInfo]
    token_indexes: frozenset[int]
    # True if each of `services` is named in full. Otherwise they are the candidates for one name.
    is_exact: bool


def find_service_mentions(tokens: Sequence[str], turn: DialogTurn) -> ServiceMentions:
    index = turn.tools.service_index
    words = join_compounds(tokens, turn)
    matches = find_mentions(words, index, turn.lexicon)
    is_exact = bool(matches) and all(match.name_coverage == 1 for match in matches)
    if not is_exact:
        related_words = [find_related_name_word(word, turn) for word in words]
        matches = find_mentions(related_words, index, turn.lexicon)
    if matches:
        products = find_mentions(tokens, turn.tools.product_index, turn.lexicon)
        matches = [
            match
            for match in matches
            if not any(is_product_meant(product, match, turn) for product in products)
        ]
    return ServiceMentions(
        services=[index.services_by_id[match.product.id] for match in matches],
        token_indexes=frozenset(collect_name_indexes(matches)),
        is_exact=is_exact and bool(matches),
    )


def is_product_meant(product: ProductMatch, service: ProductMatch, turn: DialogTurn) -> bool:
    """In a shop, "cake" is a product and not "Cake tasting", unless a booking is in progress."""
    if service.word_indexes != product.word_indexes:
        return service.word_indexes < product.word_indexes
    question = turn.tools.pending_question
    if service.name_coverage == 1 or (question and question.dialog == BOOKING_DIALOG):
        return product.name_coverage == 1 > service.name_coverage
    return product.name_coverage == 1 or turn.tools.is_shop


def join_compounds(tokens: Sequence[str], turn: DialogTurn) -> list[str]:
    """Replace both words of "hair cut" with "haircut", which keeps their indexes."""
    words = list(tokens)
    for index in range(len(tokens) - 1):
        compound = tokens[index] + tokens[index + 1]
        if compound in turn.tools.service_index.postings:
            words[index : index + 2] = [compound, compound]
    return words


def find_related_name_word(word: str, turn: DialogTurn) -> str:
    """Map a compound's part ("cut") or a derived verb ("cortarme") to the word in a name."""
    index = turn.tools.service_index
    if word in index.postings or turn.lexicon.contains_word(word):
        return word
    for name_word in index.spellings:
        is_part = len(word) >= MIN_COMPOUND_PART_LENGTH and (
            name_word.startswith(word) or name_word.endswith(word)
        )
        stem_length = max(MIN_STEM_LENGTH, min(len(word), len(name_word)) - 2)
        if is_part or Prefix.similarity(word, name_word) >= stem_length:
            return name_word
    return word
