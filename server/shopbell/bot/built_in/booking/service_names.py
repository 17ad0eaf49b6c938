"""Matching of a customer's words to service names."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import pairwise

from shopbell.bot.booking.state import BOOKING_DIALOG
from shopbell.bot.built_in.booking.name_words import list_required_words, list_word_readings
from shopbell.bot.built_in.mentions import find_mentions
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.dates.terms import CLAUSE_BOUNDARY, split_tokens, translate_tokens
from shopbell.bot.retrieval.products import ProductMatch
from shopbell.bot.retrieval.services import ServiceInfo

# The terms of dates.yaml that start a new segment of a message.
SEPARATORS = ("and", "or", "not", CLAUSE_BOUNDARY)
# The most words between two coordinated names: "and a".
MAX_GAP_LENGTH = 2


@dataclass(frozen=True)
class ServiceMention:
    """One service that the customer names. A partial name can have several candidates."""

    candidates: list[ServiceInfo]
    token_indexes: frozenset[int]
    is_full_name: bool


@dataclass(frozen=True)
class ServiceMentions:
    items: list[ServiceMention]
    # Includes the tokens of rejected names: "colour" in "a cut instead of colour".
    token_indexes: frozenset[int]

    @property
    def services(self) -> list[ServiceInfo]:
        return list(dict.fromkeys(service for item in self.items for service in item.candidates))

    @property
    def is_exact(self) -> bool:
        return bool(self.items) and all(item.is_full_name for item in self.items)

    @property
    def full_name_indexes(self) -> frozenset[int]:
        return collect_token_indexes([item for item in self.items if item.is_full_name])


@dataclass(frozen=True)
class Segment:
    # The one of SEPARATORS that precedes it.
    separator: str
    token_indexes: set[int]


class NameMatcher:
    def __init__(self, tokens: Sequence[str], turn: DialogTurn) -> None:
        self.tokens = tokens
        self.turn = turn
        self.readings = dict(enumerate(list_word_readings(tokens, turn)))
        words = {word for item in self.readings.values() for word in item.related_words}
        services = turn.tools.service_index.services
        names = list_required_words(tuple(item.name for item in services), turn.lexicon.language)
        self.names = {
            service: name for service, name in zip(services, names, strict=True) if name & words
        }

    def split_segments(self) -> list[Segment]:
        """The "and" of a service such as "Cut and blow dry" starts no segment."""
        language = self.turn.lexicon.language
        inner_indexes = {
            index
            for service in self.names
            if (mention := self.match_service(service, set(self.readings))).is_full_name
            and dict(translate_tokens(split_tokens(service.name), language)).keys() & SEPARATORS
            for index in range(min(mention.token_indexes), max(mention.token_indexes))
        }
        segments = [Segment(CLAUSE_BOUNDARY, set())]
        for term, indexes in translate_tokens(self.tokens[: len(self.readings)], language):
            if term in SEPARATORS and indexes.start not in inner_indexes:
                segments.append(Segment(term, set()))
            else:
                segments[-1].token_indexes.update(indexes)
        return segments

    def match_service(self, service: ServiceInfo, token_indexes: set[int]) -> ServiceMention:
        name = self.names[service]
        indexes = {index for index in token_indexes if name & self.readings[index].related_words}
        synonyms = {word for index in indexes for word in self.readings[index].synonyms}
        return ServiceMention([service], frozenset(indexes), name <= synonyms)

    def rank_match(self, match: ServiceMention) -> tuple[int, ...]:
        name = self.names[match.candidates[0]]
        readings = [self.readings[index] for index in match.token_indexes]
        has_name_word = any(name & item.synonyms for item in readings)
        is_verbatim = name <= {word for item in readings for word in item.spellings}
        return len(readings), match.is_full_name, has_name_word, len(name) if is_verbatim else 0

    def find_best_mention(self, token_indexes: set[int]) -> ServiceMention | None:
        matches = [self.match_service(service, token_indexes) for service in self.names]
        matches = [
            match
            for match in matches
            if not all(self.tokens[index].isdigit() for index in match.token_indexes)
        ]
        if not matches:
            return None
        best_rank = max(map(self.rank_match, matches))
        return unite_mentions([match for match in matches if self.rank_match(match) == best_rank])

    def find_segment_mentions(self, token_indexes: set[int]) -> list[ServiceMention]:
        """Beside the best name, only a full one counts: "a blow dry for my kid" is one service."""
        mentions: list[ServiceMention] = []
        while mention := self.find_best_mention(token_indexes - collect_token_indexes(mentions)):
            if mentions and not mention.is_full_name:
                break
            mentions.append(mention)
        return sorted(mentions, key=lambda mention: min(mention.token_indexes))

    def is_incidental(self, mention: ServiceMention, segment: Segment) -> bool:
        """True for "kids" in "my kids are at school"."""
        other_indexes = segment.token_indexes - mention.token_indexes
        return not mention.is_full_name and self.has_content_word(other_indexes)

    def are_adjacent(self, first: ServiceMention, second: ServiceMention) -> bool:
        gap = range(max(first.token_indexes) + 1, min(second.token_indexes))
        return len(gap) <= MAX_GAP_LENGTH and not self.has_content_word(gap)

    def has_content_word(self, indexes: Iterable[int]) -> bool:
        words = {self.tokens[index] for index in indexes}
        return any(map(str.isalpha, words - self.turn.lexicon.stop_words))


def find_service_mentions(tokens: Sequence[str], turn: DialogTurn) -> ServiceMentions:
    if not turn.tools.service_index.services or not (matcher := NameMatcher(tokens, turn)).names:
        return ServiceMentions([], frozenset())
    products = find_mentions(tokens, turn.tools.product_index, turn.lexicon)
    pairs = [
        (mention, segment)
        for segment in matcher.split_segments()
        for mention in matcher.find_segment_mentions(segment.token_indexes)
        if not any(is_product_meant(product, mention, turn) for product in products)
    ]
    coordinated_mentions = [
        mention
        for (first, _), (second, segment) in pairwise(pairs)
        if segment.separator == "and" and matcher.are_adjacent(first, second)
        for mention in (first, second)
    ]
    pairs = [
        (mention, segment)
        for mention, segment in pairs
        if mention in coordinated_mentions or not matcher.is_incidental(mention, segment)
    ] or pairs[:1]
    items: list[ServiceMention] = []
    for mention, segment in [pair for pair in pairs if pair[1].separator != "not"] or pairs:
        items[-1:] = merge_mentions(items[-1], mention, segment.separator) if items else [mention]
    return ServiceMentions(items, collect_token_indexes([mention for mention, _ in pairs]))


def merge_mentions(
    first: ServiceMention, second: ServiceMention, separator: str
) -> list[ServiceMention]:
    """Return one mention for "colour or highlights" and for "a haircut, men's", else both."""
    if separator == "or" or first.candidates == second.candidates:
        return [unite_mentions([first, second])]
    shared_candidates = [service for service in first.candidates if service in second.candidates]
    if separator == "and" or not shared_candidates:
        return [first, second]
    is_full_name = first.is_full_name or second.is_full_name
    return [ServiceMention(shared_candidates, collect_token_indexes([first, second]), is_full_name)]


def unite_mentions(mentions: list[ServiceMention]) -> ServiceMention:
    union = ServiceMentions(mentions, collect_token_indexes(mentions))
    return ServiceMention(union.services, union.token_indexes, union.is_exact)


def collect_token_indexes(mentions: list[ServiceMention]) -> frozenset[int]:
    return frozenset(index for mention in mentions for index in mention.token_indexes)


def is_product_meant(product: ProductMatch, service: ServiceMention, turn: DialogTurn) -> bool:
    """In a shop, "cake" is a product and not "Cake tasting", unless a booking is in progress."""
    if service.token_indexes != product.word_indexes:
        return service.token_indexes < product.word_indexes
    question = turn.tools.pending_question
    if service.is_full_name or (question and question.dialog == BOOKING_DIALOG):
        return product.name_coverage == 1 and not service.is_full_name
    return product.name_coverage == 1 or turn.tools.is_shop
