"""Matching of a customer's words to product names."""

from collections import Counter, defaultdict
from collections.abc import Sequence, Set
from dataclasses import dataclass
from decimal import Decimal
from functools import lru_cache
from heapq import nsmallest
from itertools import chain, pairwise

from rapidfuzz import process
from rapidfuzz.distance import OSA

from shopbell.bot.retrieval.model_numbers import ModelNumber, parse_model_numbers
from shopbell.models.message_details import ReplySource, SourceType
from shopbell.services.words import (
    MAX_SUFFIX_LENGTH,
    MIN_STEM_LENGTH,
    is_inflection,
    is_misspelling,
    is_unspaced,
    load_name_synonyms,
    split_words,
)

MAX_CACHED_WORD_COUNT = 500
MAX_CANDIDATE_COUNT = 60
MAX_QUERY_WORD_COUNT = 100


@dataclass(frozen=True, slots=True)
class ProductInfo:
    id: str
    name: str
    description: str
    # None only for a marketplace listing that states no price.
    price: Decimal | None
    currency: str | None
    # None if the stock is unlimited, or a listing does not state it.
    available_quantity: int | None
    source_type: SourceType = SourceType.PRODUCT

    @property
    def is_available(self) -> bool:
        return self.available_quantity is None or self.available_quantity > 0

    @property
    def source(self) -> ReplySource:
        return ReplySource(type=self.source_type, id=self.id, title=self.name)


@dataclass(frozen=True)
class ProductMatch:
    product: ProductInfo
    # Indexes of the query's words that occur in the product's name.
    word_indexes: frozenset[int]
    # The share of the name's words that the query has.
    name_coverage: float


class ProductIndex:
    def __init__(self, products: Sequence[ProductInfo]) -> None:
        self.products = products
        self.size = len(products)
        self.products_by_id = {product.id: product for product in products}
        self.available_products = [product for product in products if product.is_available]
        self.name_words = [tuple(split_words(product.name)) for product in products]
        self.model_numbers = [parse_model_numbers(product.name) for product in products]
        self.postings: dict[str, list[int]] = defaultdict(list)
        for product_index, words in enumerate(self.name_words):
            for word in set(words):
                self.postings[word].append(product_index)
        self.spellings = [word for word in self.postings if not word.isdigit()]
        self.compounds = {
            "".join(pair): pair
            for words in self.name_words
            for pair in pairwise(words)
            if len(pair[1]) >= MIN_STEM_LENGTH
        }
        self.find_spellings = lru_cache(MAX_CACHED_WORD_COUNT)(self.search_spellings)

    def find_aliases(self, word: str) -> set[str]:
        """Return the name words for a synonym ("big") or two words written as one ("tshirt")."""
        if word in self.postings or len(word) == 1 or not word.isalpha():
            return set()
        synonyms = self.postings.keys() & load_name_synonyms().get(word, ())
        # The last letter can be a plural ending.
        return synonyms.union(self.compounds.get(word) or self.compounds.get(word[:-1], ()))

    def search_spellings(self, word: str) -> Set[str]:
        """Return the words of product names that `word` can stand for."""
        is_exact = word in self.postings
        candidates = process.extract(
            word, self.spellings, scorer=OSA.distance, score_cutoff=MAX_SUFFIX_LENGTH, limit=20
        )
        return ({word} if is_exact else self.find_aliases(word)) | {
            spelling
            for spelling, _, _ in candidates
            if is_inflection(word, spelling) or (not is_exact and is_misspelling(word, spelling))
        }

    def is_misspelled_name(self, word: str) -> bool:
        """True if `word` stands for words of names only as their misspelling."""
        spellings = self.find_spellings(word)
        return bool(spellings) and all(
            is_misspelling(word, other) and not is_inflection(word, other) for other in spellings
        )

    def find_matches(
        self, words: Sequence[str], stop_words: Set[str], numbers: Sequence[ModelNumber] = ()
    ) -> list[ProductMatch]:
        """Return the best products that `words` name in full or in part, best first.

        `numbers` are those of the text of `words`. Without them, "A23" also matches "S23".
        """
        indexes_by_spelling = self.locate_spellings(words, stop_words)
        other_models = self.find_other_models(numbers)
        word_counts = Counter(
            chain(*(self.select_postings(word, other_models) for word in indexes_by_spelling))
        )
        candidates = nsmallest(
            MAX_CANDIDATE_COUNT,
            word_counts,
            key=lambda index: (-word_counts[index], len(self.name_words[index])),
        )
        return self.build_matches(candidates, indexes_by_spelling, other_models, words, stop_words)

    def find_products(
        self, words: Sequence[str], numbers: Sequence[ModelNumber] = ()
    ) -> list[ProductInfo]:
        """Return every product whose name has all of `words`, and none if `words` is empty."""
        other_models = self.find_other_models(numbers)
        postings: list[set[int]] = [set() for _ in words]
        for spelling, word_indexes in self.locate_spellings(words, frozenset()).items():
            for word_index in word_indexes:
                postings[word_index].update(self.select_postings(spelling, other_models))
        product_indexes = sorted(set.intersection(*postings)) if words else []
        return [self.products[index] for index in product_indexes]

    def select_postings(self, word: str, other_models: dict[str, set[int]]) -> list[int]:
        if word not in other_models:
            return self.postings[word]
        return [index for index in self.postings[word] if index not in other_models[word]]

    def find_other_models(self, numbers: Sequence[ModelNumber]) -> dict[str, set[int]]:
        """Map each digit group of `numbers` to the products that have it in another number."""
        other_models: dict[str, set[int]] = {}
        for number in set(numbers[:MAX_QUERY_WORD_COUNT]):
            for digits in self.postings.keys() & number.digit_groups:
                other_models[digits] = {
                    index
                    for index in other_models.get(digits, self.postings[digits])
                    if not any(map(number.refers_to, self.model_numbers[index]))
                }
        return other_models

    def find_full_matches(self, words: Sequence[str], stop_words: Set[str]) -> list[ProductMatch]:
        """Return the products that `words` name in full. Several times faster than find_matches."""
        indexes_by_spelling = self.locate_spellings(words, stop_words)
        present_words = {*indexes_by_spelling, *stop_words}
        product_indexes = set(chain(*(self.postings[word] for word in indexes_by_spelling)))
        candidates = [
            index for index in product_indexes if present_words.issuperset(self.name_words[index])
        ]
        return self.build_matches(sorted(candidates), indexes_by_spelling, {}, words, stop_words)

    def locate_spellings(self, words: Sequence[str], stop_words: Set[str]) -> dict[str, set[int]]:
        """Map words of product names to the indexes of the `words` that stand for them."""
        indexes_by_spelling: dict[str, set[int]] = defaultdict(set)
        for index, word in enumerate(words[:MAX_QUERY_WORD_COUNT]):
            for spelling in () if word in stop_words else sorted(self.find_spellings(word)):
                indexes_by_spelling[spelling].add(index)
        for index, pair in enumerate(pairwise(words[:MAX_QUERY_WORD_COUNT])):
            # "micro sd" stands for "microSD".
            compound = "".join(pair)
            if compound in self.postings and compound.isalpha() and stop_words.isdisjoint(pair):
                indexes_by_spelling[compound] |= {index, index + 1}
        return indexes_by_spelling

    def build_matches(
        self,
        candidates: Sequence[int],
        indexes_by_spelling: dict[str, set[int]],
        other_models: dict[str, set[int]],
        words: Sequence[str],
        stop_words: Set[str],
    ) -> list[ProductMatch]:
        matches = []
        for product_index in candidates:
            name_words = set(self.name_words[product_index]) - stop_words
            matched_words = {
                word
                for word in name_words & indexes_by_spelling.keys()
                if product_index not in other_models.get(word, ())
            }
            indexes = frozenset(chain(*(indexes_by_spelling[word] for word in matched_words)))
            coverage = len(matched_words) / max(len(name_words), 1)
            if is_identifying([words[index] for index in indexes], coverage):
                matches.append(ProductMatch(self.products[product_index], indexes, coverage))
        return sorted(matches, key=lambda match: (-len(match.word_indexes), -match.name_coverage))


def is_identifying(words: Sequence[str], name_coverage: float) -> bool:
    """A number, or one character of a longer name, identifies no product."""
    if all(word.isdigit() for word in words):
        return False
    return name_coverage == 1 or len(words) > 1 or not is_unspaced(words[0])
