"""One request of the customer's, reduced to intents, topics, products and remaining words."""

from collections.abc import Iterable, Set
from dataclasses import dataclass

from shopbell.bot.built_in.clauses import RequestText
from shopbell.bot.built_in.mentions import find_mentions, find_variants
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.language.labels import (
    CURRENCY_TOPIC,
    PRICE_TOPIC,
    PRODUCT_INTENTS,
    SMALL_TALK_INTENTS,
    Intent,
)
from shopbell.bot.language.lexicon import PhraseMatch, collect_phrase_indexes
from shopbell.bot.retrieval.products import ProductInfo, ProductMatch
from shopbell.core.sentences import has_question_mark
from shopbell.services.words import split_words


@dataclass(frozen=True, kw_only=True)
class CustomerRequest:
    text: str
    main_clause: str
    words: list[str]
    intents: frozenset[str]
    topics: frozenset[str]
    products: list[ProductInfo]
    has_full_names: bool
    # The number before the first product's name, else 1.
    quantity: int
    # Content words that belong to no intent phrase and no product name.
    subject_words: list[str]
    # True if a subject word may turn a product's name into the name of something else.
    has_product_modifier: bool

    @property
    def has_subject(self) -> bool:
        return bool(self.subject_words or self.topics)

    @property
    def is_about_referent(self) -> bool:
        """True for "how much is this?", which names nothing."""
        return self.has_intent(*PRODUCT_INTENTS) and not (self.has_subject or self.products)

    @property
    def is_question(self) -> bool:
        is_marked = has_question_mark(self.text) or has_question_mark(self.main_clause)
        return is_marked or bool(self.intents - SMALL_TALK_INTENTS)

    def has_intent(self, *intents: str) -> bool:
        return not self.intents.isdisjoint(intents)


def parse_request(request_text: RequestText, turn: DialogTurn) -> CustomerRequest:
    lexicon, product_index = turn.lexicon, turn.tools.product_index
    words = [
        word if word in product_index.postings else lexicon.correct_spelling(word)
        for word in split_words(request_text.text)
    ]
    intent_matches = lexicon.intents.find_matches(words)
    topic_matches = lexicon.topics.find_matches(words)
    intent_indexes = collect_phrase_indexes(intent_matches)
    phrase_indexes = intent_indexes | collect_phrase_indexes(topic_matches)

    mentions = exclude_phrases(find_mentions(words, product_index, lexicon), intent_indexes)
    # A phrase inside a product's name ("Hello Kitty mug", "Dog bed") is no intent or topic.
    name_indexes = collect_name_indexes(exclude_phrases(mentions, phrase_indexes))
    intents = collect_labels(intent_matches, name_indexes)
    # A number before a product's name is a quantity. After it, it may be a model number.
    quantities = {
        index: int(word)
        for index, word in enumerate(words[: max(name_indexes, default=0)])
        if word.isdecimal() and name_indexes.isdisjoint({index - 1, index})
    }
    request_indexes = select_phrase_indexes(intent_matches, PRODUCT_INTENTS)
    if not intents.isdisjoint({Intent.PRICE, Intent.QUANTITY}):
        # In "price per person", the word for a person is the subject.
        intent_indexes -= select_phrase_indexes(intent_matches, {Intent.PERSON})
    known_indexes = intent_indexes | name_indexes | quantities.keys()
    has_full_names = bool(mentions) and all(mention.name_coverage == 1 for mention in mentions)
    subject_indexes = [
        index
        for index, word in enumerate(words)
        if index not in known_indexes
        and word not in lexicon.stop_words
        # "size" in "sweater size L".
        and not (word in lexicon.attribute_words and index + 1 in name_indexes)
    ]
    return CustomerRequest(
        text=" ".join(request_text.text.split()),
        main_clause=request_text.main_clause.strip(),
        words=words,
        intents=intents,
        topics=collect_labels(topic_matches, name_indexes) - {PRICE_TOPIC, CURRENCY_TOPIC},
        products=resolve_products(mentions, words, intents, turn),
        has_full_names=has_full_names,
        quantity=next(iter(quantities.values()), 1),
        subject_words=[words[index] for index in subject_indexes],
        has_product_modifier=any(
            is_modifier(index, name_indexes, request_indexes) for index in subject_indexes
        ),
    )


def is_modifier(index: int, name_indexes: set[int], request_indexes: set[int]) -> bool:
    """True beside a name ("iced coffee"), or between it and the request ("price of a slice of")."""
    bounds = name_indexes | request_indexes
    is_adjacent = not name_indexes.isdisjoint({index - 1, index + 1})
    return is_adjacent or (bool(name_indexes) and min(bounds) < index < max(bounds))


def resolve_products(
    mentions: list[ProductMatch], words: list[str], intents: Set[str], turn: DialogTurn
) -> list[ProductInfo]:
    """Read a partial name ("and the large one?") as a variant of the previous product."""
    products = [mention.product for mention in mentions]
    is_ambiguous = len(products) > 1 and all(mention.name_coverage < 1 for mention in mentions)
    asks_for_range = {Intent.QUESTION, Intent.STOCK} <= intents
    if not is_ambiguous or asks_for_range or not turn.previous_products:
        return products
    name_words = [words[index] for index in sorted(collect_name_indexes(mentions))]
    variants = find_variants(
        name_words, turn.previous_products, turn.tools.product_index, turn.lexicon
    )
    return variants if variants and variants != turn.previous_products else products


def exclude_phrases(mentions: list[ProductMatch], phrase_indexes: Set[int]) -> list[ProductMatch]:
    """Drop each partial name that consists only of the words at `phrase_indexes`."""
    return [
        mention
        for mention in mentions
        if mention.name_coverage == 1 or not mention.word_indexes <= phrase_indexes
    ]


def select_phrase_indexes(matches: Iterable[PhraseMatch], labels: Set[str]) -> set[int]:
    return collect_phrase_indexes(match for match in matches if match.label in labels)


def collect_name_indexes(mentions: Iterable[ProductMatch]) -> set[int]:
    return {index for mention in mentions for index in mention.word_indexes}


def collect_labels(matches: Iterable[PhraseMatch], name_indexes: set[int]) -> frozenset[str]:
    return frozenset(match.label for match in matches if not name_indexes.issuperset(match.indexes))
