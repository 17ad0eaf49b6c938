"""Quotations from the descriptions of products and services."""

from collections.abc import Iterable
from itertools import chain

from shopbell.bot.built_in.coverage import TextCoverage, is_in_reply_language
from shopbell.bot.built_in.excerpts import MAX_EXCERPT_LENGTH, MAX_SHORT_BODY_LENGTH
from shopbell.bot.built_in.product_lists import (
    ProductGroup,
    find_common_name,
    get_base_name,
    group_products,
    join_variant_names,
)
from shopbell.bot.built_in.product_text import MAX_ALTERNATIVE_COUNT
from shopbell.bot.built_in.relations import find_relations
from shopbell.bot.built_in.request import CustomerRequest
from shopbell.bot.built_in.turn import Answer, DialogTurn
from shopbell.bot.language.labels import SENSITIVE_TOPICS
from shopbell.bot.retrieval.products import ProductInfo
from shopbell.core.sentences import split_prose
from shopbell.services.messaging.text_splitting import split_text
from shopbell.services.words import split_words


def quote_descriptions(
    products: list[ProductInfo], request: CustomerRequest, turn: DialogTurn
) -> Answer | None:
    """Quote each distinct description once. A listing's buyer already sees its title."""
    lines, sources = [], []
    for group in group_products(products, lambda item: item.description)[:MAX_ALTERNATIVE_COUNT]:
        if excerpt := select_description_excerpt(group[0], request, turn):
            name, named_products = name_described_products(group, turn)
            lines.append(excerpt if turn.context.listing else f"{name}: {excerpt}")
            sources += [product.source for product in named_products]
    return Answer("\n".join(lines), sources) if lines else None


def name_described_products(products: ProductGroup, turn: DialogTurn) -> tuple[str, ProductGroup]:
    """Return a name for `products`, which have one description, and those that the reply cites."""
    groups = group_products(products, lambda item: get_base_name(item) or item.id)
    cited_groups = groups[:MAX_ALTERNATIVE_COUNT]
    name = find_common_name(products)
    is_true_of_family = len(groups) > len(cited_groups) and all(
        product.description == products[0].description
        for product in turn.tools.product_index.products
        if product.name.startswith(name)
    )
    if not (name and is_true_of_family):
        name = turn.localizer.format_list(list(map(join_variant_names, cited_groups)))
    return name, list(chain(*cited_groups))


def select_description_excerpt(
    product: ProductInfo, request: CustomerRequest, turn: DialogTurn
) -> str:
    """Return "" if the description is in another language than the reply."""
    excerpt = product.description.strip()
    # A listing has one attribute a line. A line on allergens can qualify another one.
    if turn.context.listing and not request.topics & SENSITIVE_TOPICS:
        excerpt = join_relevant_parts(excerpt.splitlines(keepends=True), request, turn) or excerpt
    if len(excerpt) > MAX_SHORT_BODY_LENGTH:
        relevant_text = join_relevant_parts(split_prose(excerpt), request, turn)
        excerpt, *_ = split_text(
            relevant_text or excerpt, lambda text: len(text) <= MAX_EXCERPT_LENGTH
        )
    return excerpt if is_in_reply_language(excerpt, turn.context) else ""


def join_relevant_parts(parts: Iterable[str], request: CustomerRequest, turn: DialogTurn) -> str:
    return "".join(
        part
        for part in parts
        if TextCoverage([part], request, turn.lexicon).has_any_subject
        or has_same_relation(part, request, turn)
    ).strip()


def has_same_relation(text: str, request: CustomerRequest, turn: DialogTurn) -> bool:
    """True if `request` asks "does it fit ...?" and `text` says "compatible with ..."."""
    relations = find_relations(split_words(text), turn.lexicon) if request.relation else []
    return any(relation.label == request.relation for relation in relations)
