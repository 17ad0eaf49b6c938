"""Follow-ups that name only what differs from the previous product: "and in black?"."""

from collections.abc import Sequence

from shopbell.bot.built_in.product_text import MAX_LIST_LENGTH
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.retrieval.model_numbers import load_model_qualifiers
from shopbell.bot.retrieval.products import ProductInfo
from shopbell.services.words import split_words

# A variant has this many words of the previous name, or half of a shorter name.
MIN_SHARED_WORD_COUNT = 2


def select_variants(candidates: Sequence[ProductInfo], turn: DialogTurn) -> list[ProductInfo]:
    """Return the `candidates` whose names are closest to the previous one, if any is close."""
    previous_words = turn.previous_name_words
    content_words = previous_words - turn.lexicon.stop_words
    if not (candidates and content_words):
        return []

    def compute_score(product: ProductInfo) -> tuple[int, int]:
        words = set(split_words(product.name))
        return len(words & content_words), -len((words ^ previous_words) & load_model_qualifiers())

    scores = {product: compute_score(product) for product in candidates}
    best_score = max(scores.values())
    if best_score[0] < min(MIN_SHARED_WORD_COUNT, len(content_words) / 2):
        return []
    return [product for product in candidates if scores[product] == best_score]


def narrow_products(candidates: list[ProductInfo], turn: DialogTurn) -> list[ProductInfo]:
    """After "carrot cake", "cakes?" asks for all of them, provided that one list can hold them."""
    variants = select_variants(candidates, turn)
    is_repetition = set(variants) == set(turn.previous_products)
    if not variants or (is_repetition and len(candidates) <= MAX_LIST_LENGTH):
        return candidates
    return variants
