"""Quotations from the descriptions of products and services."""

from shopbell.bot.built_in.coverage import TextCoverage, is_in_reply_language
from shopbell.bot.built_in.excerpts import MAX_EXCERPT_LENGTH, MAX_SHORT_BODY_LENGTH
from shopbell.bot.built_in.product_text import (
    MAX_ALTERNATIVE_COUNT,
)
from shopbell.bot.built_in.request import CustomerRequest
from shopbell.bot.built_in.turn import Answer, DialogTurn
from shopbell.bot.retrieval.products import ProductInfo
from shopbell.core.sentences import split_prose
from shopbell.services.messaging.text_splitting import split_text


def quote_descriptions(
    products: list[ProductInfo], request: CustomerRequest, turn: DialogTurn
) -> Answer | None:
    lines, sources = [], []
    for product in products[:MAX_ALTERNATIVE_COUNT]:
        if excerpt := select_description_excerpt(product, request, turn):
            lines.append(f"{product.name}: {excerpt}")
            sources.append(product.source)
    return Answer("\n".join(lines), sources) if lines else None


def select_description_excerpt(
    product: ProductInfo, request: CustomerRequest, turn: DialogTurn
) -> str:
    """Return "" if the description is in another language than the reply."""
    excerpt = product.description.strip()
    if len(excerpt) > MAX_SHORT_BODY_LENGTH:
        relevant_text = "".join(
            sentence
            for sentence in split_prose(excerpt)
            if TextCoverage([sentence], request, turn.lexicon).has_any_subject
        )
        excerpt, *_ = split_text(
            relevant_text or excerpt, lambda text: len(text) <= MAX_EXCERPT_LENGTH
        )
    return excerpt if is_in_reply_language(excerpt, turn.context) else ""
