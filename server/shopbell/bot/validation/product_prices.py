"""Detection of a sentence that gives a product another price than its row or listing does."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from decimal import Decimal

from shopbell.bot.language.labels import CURRENCY_TOPIC, FEE_TOPICS, PRICE_TOPIC
from shopbell.bot.language.lexicon import select_lexicon
from shopbell.bot.retrieval.products import ProductIndex, ProductInfo
from shopbell.bot.validation.amounts import find_amounts, normalize_digits
from shopbell.models.message_details import SourceType
from shopbell.services.words import split_words


@dataclass(frozen=True)
class PriceLabel:
    """What the words beside an amount say it is the price of."""

    products: list[ProductInfo]
    # True if there are words beyond the products' names and the idiom of stating a price.
    has_other_words: bool
    is_fee: bool

    @property
    def is_blank(self) -> bool:
        return not self.products and not self.has_other_words


def find_contradicted_products(
    sentence: str,
    product_index: ProductIndex,
    *,
    ignores_other_words: bool,
    title: str = "",
    totals: Collection[Decimal] = (),
) -> list[ProductInfo]:
    """Return the products whose price `sentence`, from a document named `title`, contradicts.

    Unless `ignores_other_words`, "a slice of lemon tart is $4" is not about "Lemon tart".
    """
    text = normalize_digits(sentence)
    amounts = find_amounts(text)
    if not amounts:
        return []
    gap_starts = [0, *(amount.end for amount in amounts)]
    gap_ends = [*(amount.start for amount in amounts), len(text)]
    labels = [
        parse_label(text[start:end], product_index)
        for start, end in zip(gap_starts, gap_ends, strict=True)
    ]
    # Either "tart $28, coffee $3" or "$28 for a tart, $3 for a coffee".
    labels = labels[1:] if labels[0].is_blank else labels[:-1]

    contradicted_products = []
    for amount, own_label in zip(amounts, labels, strict=True):
        label = parse_label(title, product_index) if own_label.is_blank else own_label
        if label.is_fee or (label.has_other_words and not ignores_other_words):
            continue
        prices = [product.price for product in label.products if product.price is not None]
        if prices and amount.values.isdisjoint(prices) and amount.values.isdisjoint(totals):
            contradicted_products += label.products
    return contradicted_products


def parse_label(text: str, product_index: ProductIndex) -> PriceLabel:
    words = split_words(text)
    if not words:
        return PriceLabel(products=[], has_other_words=False, is_fee=False)
    lexicon = select_lexicon(words)
    # Nobody repeats a listing's whole title.
    is_listing = any(item.source_type is SourceType.LISTING for item in product_index.products[:1])
    find_matches = product_index.find_matches if is_listing else product_index.find_full_matches
    matches = find_matches(words, lexicon.stop_words)
    explained_indexes = {index for match in matches for index in match.word_indexes}
    topics = lexicon.topics.find_matches(words)
    price_phrases = [match for match in topics if match.label in (PRICE_TOPIC, CURRENCY_TOPIC)]
    for phrase in (*price_phrases, *lexicon.intents.find_matches(words)):
        explained_indexes.update(phrase.indexes)
    other_words = [
        word
        for index, word in enumerate(words)
        if index not in explained_indexes and word not in lexicon.stop_words
    ]
    return PriceLabel(
        products=[match.product for match in matches],
        has_other_words=bool(other_words),
        is_fee=any(match.label in FEE_TOPICS for match in topics),
    )


def list_named_products(text: str, products: Sequence[ProductInfo]) -> list[ProductInfo]:
    """Return those of `products` whose whole name is in `text`."""
    return parse_label(text, ProductIndex(products)).products
