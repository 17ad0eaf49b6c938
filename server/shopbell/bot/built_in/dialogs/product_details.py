"""Questions that a product's description or name answers."""

from dataclasses import replace

from shopbell.bot.built_in.coverage import TextCoverage
from shopbell.bot.built_in.descriptions import has_same_relation, quote_descriptions
from shopbell.bot.built_in.dialogs.products import OFFER_INTENTS
from shopbell.bot.built_in.product_text import describe_products
from shopbell.bot.built_in.request import CustomerRequest
from shopbell.bot.built_in.turn import Answer, DialogTurn, join_answers
from shopbell.bot.language.labels import HOURS_TOPIC, Intent
from shopbell.bot.retrieval.products import MAX_CANDIDATE_COUNT, ProductInfo

# A description has the words of these topics in another sense: "12 hours of battery", "card slots".
BUSINESS_TOPICS = frozenset({HOURS_TOPIC, "address", "parking", "payment", "phone"})


def answer_from_description(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    products = [
        product
        for product in list_subjects(request, turn)
        if TextCoverage([product.description], request, turn.lexicon).has_all_subjects
    ]
    return quote_products(products, request, turn)


def answer_from_similar_description(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    """Accept a description that lacks some words of the question, if no knowledge answers it."""
    if request.has_intent(*OFFER_INTENTS) or request.relation:
        return None
    products = [
        product
        for product in list_subjects(request, turn)
        if TextCoverage([product.description], request, turn.lexicon).has_most_subjects
    ]
    return quote_products(products, request, turn)


def answer_from_other_description(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    """Read "iPhone charger" as a charger whose description has "iPhone", not the reverse."""
    if not request.name_words or request.topics or request.relation:
        return None
    products = turn.tools.product_index.find_products(request.subject_words, request.numbers)
    reversed_request = replace(
        request,
        products=products,
        subject_words=request.name_words,
        intents=request.intents | {Intent.STOCK},
    )
    is_name = products and not "".join(request.subject_words).isdecimal()
    return answer_from_description(reversed_request, turn) if is_name else None


def answer_from_name(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    """Answer "does it fit the Pixel 8?" about a "Case for Pixel 8"."""
    if not (request.relation and request.subject_words):
        return None
    products = [
        product
        for product in list_subjects(request, turn)
        if TextCoverage([product.name], request, turn.lexicon).has_all_subjects
    ]
    return describe_products(products, "in_stock", turn) if products else None


def list_subjects(request: CustomerRequest, turn: DialogTurn) -> list[ProductInfo]:
    """Return the products of which `request` can ask a detail."""
    if not request.has_subject or request.has_intent(Intent.FILE):
        return []
    if request.topics & BUSINESS_TOPICS and not (request.products or request.relation):
        return []
    products = (request.products or turn.previous_products)[:MAX_CANDIDATE_COUNT]
    if request.subject_words or request.topics:
        return products
    return [item for item in products if has_same_relation(item.description, request, turn)]


def quote_products(
    products: list[ProductInfo], request: CustomerRequest, turn: DialogTurn
) -> Answer | None:
    description = quote_descriptions(products, request, turn)
    if description is None:
        return None
    turn.tools.record_call("search_products", query=request.text)
    quoted_products = [product for product in products if product.source in description.sources]
    turn.remember_products(quoted_products)
    if request.has_intent(*OFFER_INTENTS):
        return join_answers([description, describe_products(products, "in_stock", turn)])
    if all(product.is_available for product in quoted_products):
        return description
    return join_answers([description, describe_products(quoted_products, "in_stock", turn)])
