"""One request of the customer's, reduced to intents, topics, products and remaining words."""

from collections.abc import Iterable, Set
from dataclasses import dataclass

from shopbell.bot.built_in.clauses import RequestText
from shopbell.bot.built_in.mentions import collect_name_indexes, exclude_phrases, find_mentions
from shopbell.bot.built_in.relations import find_relations
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.built_in.variants import narrow_products, select_variants
from shopbell.bot.language.labels import (
    CURRENCY_TOPIC,
    PRICE_TOPIC,
    PRODUCT_INTENTS,
    SMALL_TALK_INTENTS,
    Intent,
)
from shopbell.bot.language.lexicon import PhraseMatch, collect_phrase_indexes
from shopbell.bot.language.numbers import NumberMatch, find_numbers
from shopbell.bot.retrieval.model_numbers import ModelNumber, parse_model_numbers
from shopbell.bot.retrieval.products import ProductInfo, ProductMatch
from shopbell.core.sentences import has_question_mark
from shopbell.services.words import load_word_list, split_words

# "Do you have 2?" asks for two units, but "do you have 42?" probably for a size or model.
MAX_BARE_QUANTITY = 5


@dataclass(frozen=True, kw_only=True)
class CustomerRequest:
    text: str
    main_clause: str
    words: list[str]
    numbers: tuple[ModelNumber, ...]
    intents: frozenset[str]
    topics: frozenset[str]
    products: list[ProductInfo]
    has_full_names: bool
    # The number of units that the request states, else 1.
    quantity: int
    name_words: list[str]
    # Content words that belong to no intent phrase and no product name.
    subject_words: list[str]
    # True if a subject word may turn a product's name into the name of something else.
    has_product_modifier: bool
    # The label of the phrase in "does it work with ...?", if the request asks that of a product.
    relation: str | None

    @property
    def has_subject(self) -> bool:
        return bool(self.subject_words or self.topics or self.relation)

    @property
    def is_about_referent(self) -> bool:
        """True for "how much is this?", which names nothing."""
        return self.has_intent(*PRODUCT_INTENTS) and not (self.has_subject or self.products)

    @property
    def is_question(self) -> bool:
        is_marked = has_question_mark(self.text) or has_question_mark(self.main_clause)
        return is_marked or bool(self.relation or self.intents - SMALL_TALK_INTENTS)

    def has_intent(self, *intents: str) -> bool:
        return not self.intents.isdisjoint(intents)


def parse_request(request_text: RequestText, turn: DialogTurn) -> CustomerRequest:
    return RequestParser(request_text, turn).build_request()


class RequestParser:
    def __init__(self, request_text: RequestText, turn: DialogTurn) -> None:
        self.request_text = request_text
        self.turn = turn
        self.lexicon = turn.lexicon
        self.product_index = turn.tools.product_index
        self.words = list(map(self.correct_spelling, split_words(request_text.text)))
        self.numbers = parse_model_numbers(request_text.text)
        self.intent_matches = self.lexicon.intents.find_matches(self.words)
        self.topic_matches = self.find_topic_matches()
        self.mentions, self.relation = self.find_subject_mentions()
        # A phrase inside a product's name ("Hello Kitty mug", "Dog bed") is no intent or topic.
        phrase_indexes = collect_phrase_indexes([*self.intent_matches, *self.topic_matches])
        self.name_indexes = collect_name_indexes(exclude_phrases(self.mentions, phrase_indexes))
        self.intents = collect_labels(self.intent_matches, self.name_indexes)
        topics = collect_labels(self.topic_matches, self.name_indexes)
        self.topics = topics - {PRICE_TOPIC, CURRENCY_TOPIC}

    def build_request(self) -> CustomerRequest:
        quantities = list(filter(self.is_quantity, find_numbers(self.words, self.lexicon.language)))
        quantity_indexes = {index for quantity in quantities for index in quantity.indexes}
        subject_indexes = sorted(self.find_subject_indexes() - quantity_indexes)
        if variants := self.find_numbered_variants(subject_indexes):
            subject_indexes = []
        return CustomerRequest(
            text=" ".join(self.request_text.text.split()),
            main_clause=self.request_text.main_clause.strip(),
            words=self.words,
            numbers=self.numbers,
            intents=self.intents,
            topics=self.topics,
            products=variants or self.resolve_products(),
            has_full_names={mention.name_coverage for mention in self.mentions} == {1},
            quantity=quantities[0].value if quantities else 1,
            name_words=[self.words[index] for index in sorted(self.name_indexes)],
            subject_words=[self.words[index] for index in subject_indexes],
            has_product_modifier=any(map(self.is_modifier, subject_indexes)),
            relation=self.relation,
        )

    def correct_spelling(self, word: str) -> str:
        """A form of a name's word is no typo: "bands" does not stand for "brands"."""
        index = self.product_index
        is_name_word = index.find_spellings(word) and not index.is_misspelled_name(word)
        return word if is_name_word else self.lexicon.correct_spelling(word)

    def find_topic_matches(self) -> list[PhraseMatch]:
        """A topic word inside a phrase for "in stock" ("pronta entrega") is no topic."""
        stock_indexes = select_phrase_indexes(self.intent_matches, {Intent.STOCK})
        matches = self.lexicon.topics.find_matches(self.words)
        return [match for match in matches if not stock_indexes.issuperset(match.indexes)]

    def find_mentions_before(self, end_index: int) -> list[ProductMatch]:
        words = self.words[:end_index]
        mentions = find_mentions(words, self.product_index, self.lexicon, self.numbers)
        attribute_indexes = {
            index for index, word in enumerate(words) if word in self.lexicon.attribute_words
        }
        return exclude_phrases(
            mentions, attribute_indexes | collect_phrase_indexes(self.intent_matches)
        )

    def find_subject_mentions(self) -> tuple[list[ProductMatch], str | None]:
        """Return the mentions and the relation. "Does it come with a cable?" asks for no cable."""
        mentions = self.find_mentions_before(len(self.words))
        relations = find_relations(self.words, self.lexicon)
        if not relations:
            return mentions, None
        leading_mentions = self.find_mentions_before(relations[0].indexes.start)
        if not leading_mentions:
            return ([], relations[0].label) if self.turn.previous_products else (mentions, None)
        # "A case that fits the Pixel 8" is one name.
        is_one_name = mentions and leading_mentions[0].word_indexes < mentions[0].word_indexes
        return (mentions, None) if is_one_name else (leading_mentions, relations[0].label)

    def is_quantity(self, number: NumberMatch) -> bool:
        """True for "3 tarts", "20 units" and "I want 6". After a name, it may be a model number."""
        start, stop = number.indexes.start, number.indexes.stop
        if self.is_model_number(start) or not self.name_indexes.isdisjoint({start - 1, start}):
            return False
        is_small = number.value <= MAX_BARE_QUANTITY
        leading_intents = {Intent.BUY, Intent.PRICE, Intent.STOCK} if is_small else {Intent.BUY}
        return (
            stop <= max(self.name_indexes, default=0)
            or stop in select_phrase_indexes(self.intent_matches, {Intent.QUANTITY})
            or start - 1 in select_phrase_indexes(self.intent_matches, leading_intents)
        )

    def is_model_number(self, index: int) -> bool:
        """True if the number at `index` has a unit ("65w") or a prefix ("a54")."""
        units = load_word_list(self.lexicon.language, "units")
        return not units.isdisjoint(self.words[index + 1 : index + 2]) or any(
            number.is_prefix_joined and self.words[index] in number.digit_groups
            for number in self.numbers
        )

    def find_subject_indexes(self) -> set[int]:
        known_indexes = collect_phrase_indexes(self.intent_matches)
        if not self.intents.isdisjoint({Intent.PRICE, Intent.QUANTITY}):
            # In "price per person", the word for a person is the subject.
            known_indexes -= select_phrase_indexes(self.intent_matches, {Intent.PERSON})
        if self.mentions or self.relation:
            known_indexes |= collect_phrase_indexes(find_relations(self.words, self.lexicon))
        filler_words = load_word_list(self.lexicon.language, "filler_words")
        return {
            index
            for index, word in enumerate(self.words)
            if word not in self.lexicon.stop_words
            and word not in filler_words
            # "size" in "sweater size L".
            and not (word in self.lexicon.attribute_words and index + 1 in self.name_indexes)
        } - (known_indexes | self.name_indexes)

    def is_modifier(self, index: int) -> bool:
        """True beside a name ("iced coffee"), or between it and "price of" ("a slice of")."""
        if not self.name_indexes:
            return False
        bounds = self.name_indexes | select_phrase_indexes(self.intent_matches, PRODUCT_INTENTS)
        is_adjacent = not self.name_indexes.isdisjoint({index - 1, index + 1})
        return is_adjacent or min(bounds) < index < max(bounds)

    def resolve_products(self) -> list[ProductInfo]:
        """Read a partial name ("and the large one?") as a variant of the previous product."""
        products = [mention.product for mention in self.mentions]
        if len(products) < 2 or any(mention.name_coverage == 1 for mention in self.mentions):
            return products
        # The mentions are only the best matches, and a partial name can have hundreds.
        candidates = self.find_products_with(sorted(collect_name_indexes(self.mentions)))
        asks_for_range = {Intent.QUESTION, Intent.STOCK} <= self.intents
        return (
            candidates if asks_for_range else narrow_products(candidates, self.turn)
        ) or products

    def find_numbered_variants(self, subject_indexes: list[int]) -> list[ProductInfo]:
        """Read a number that is the whole subject ("and the 256?") as a model number."""
        has_number = any(self.words[index].isdecimal() for index in subject_indexes)
        if not has_number or self.mentions or self.topics or self.relation:
            return []
        return select_variants(self.find_products_with(subject_indexes), self.turn)

    def find_products_with(self, indexes: list[int]) -> list[ProductInfo]:
        words = [self.words[index] for index in indexes]
        return self.product_index.find_products(words, self.numbers)


def collect_labels(matches: Iterable[PhraseMatch], name_indexes: set[int]) -> frozenset[str]:
    return frozenset(match.label for match in matches if not name_indexes.issuperset(match.indexes))


def select_phrase_indexes(matches: Iterable[PhraseMatch], labels: Set[str]) -> set[int]:
    return collect_phrase_indexes(match for match in matches if match.label in labels)
