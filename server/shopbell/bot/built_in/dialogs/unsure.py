"""The reply to requests that no handler answered."""

from shopbell.bot.built_in.descriptions import has_same_relation, quote_descriptions
from shopbell.bot.built_in.dialogs.files import find_tagged_assets, send_assets
from shopbell.bot.built_in.product_lists import group_variants
from shopbell.bot.built_in.product_text import (
    MAX_LIST_LENGTH,
    describe_products,
    offer_alternatives,
)
from shopbell.bot.built_in.quoting import find_named_products, quote_hit
from shopbell.bot.built_in.request import CustomerRequest
from shopbell.bot.built_in.turn import Answer, DialogTurn, join_answers
from shopbell.bot.language.labels import PRODUCT_INTENTS, Intent
from shopbell.bot.retrieval.products import ProductInfo
from shopbell.models.conversation import AttentionReason
from shopbell.services.words import split_words

MAX_QUOTE_LENGTH = 80
MAX_SIMILAR_GROUP_COUNT = 6


def answer_unsure(requests: list[CustomerRequest], turn: DialogTurn, is_partial: bool) -> Answer:
    """Pass `requests` to the owner. `is_partial` means that the reply answers other requests."""
    question = " ".join(request.text for request in requests)
    turn.tools.request_handoff(AttentionReason.UNSURE, question)
    # A public reply never repeats what a stranger wrote.
    if is_partial and (turn.context.is_public or turn.context.listing is not None):
        return build_handoff("partly_forwarded", turn)
    if is_partial:
        return Answer(turn.render_reply("partly_unsure", question=shorten_question(question, turn)))

    request = requests[-1]
    if related_answer := find_related_answer(request, turn):
        return join_answers([related_answer, build_handoff("forwarded", turn)])
    if not (request.is_question or request.topics or request.products):
        return build_handoff("forwarded", turn)
    if asks_for_unknown_product(request) and turn.context.listing is None:
        return report_unknown_product(request.products, turn)
    if 0 < len(request.products) <= MAX_LIST_LENGTH:
        turn.remember_products(request.products)
    elif request.products:
        turn.remember_common_words(request.products)
    return build_handoff("unsure", turn)


def build_handoff(template: str, turn: DialogTurn) -> Answer:
    return Answer(turn.render_handoff(f"replies.{template}"))


def report_unknown_product(similar_products: list[ProductInfo], turn: DialogTurn) -> Answer:
    """Offer `similar_products`, unless they are so many that any three would be arbitrary."""
    if len(similar_products) == 1 and similar_products[0].is_available:
        turn.remember_products(similar_products)
    else:
        turn.remember_common_words(similar_products)
    handoff = build_handoff("not_found" if similar_products else "unsure", turn)
    if len(group_variants(similar_products)) > MAX_SIMILAR_GROUP_COUNT:
        return handoff
    return join_answers([handoff, offer_alternatives(similar_products, turn)])


def asks_for_unknown_product(request: CustomerRequest) -> bool:
    if request.has_full_names and request.has_intent(Intent.QUANTITY, Intent.DETAILS):
        return False
    if request.topics or request.relation:
        return False
    is_bare_name = (
        request.has_product_modifier
        and not request.has_intent(Intent.QUESTION)
        # A statement with more unknown words is a remark about the product, not a name.
        and (request.is_question or len(request.subject_words) <= len(request.name_words))
    )
    return is_bare_name or request.has_intent(*PRODUCT_INTENTS)


def find_related_answer(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    """Return what the business has on the subject, for the customer to read while waiting."""
    if request.topics:
        return None
    if assets := find_tagged_assets(request, turn):
        return send_assets(assets, turn)
    if description := quote_same_relation(request, turn):
        return description
    if not request.has_full_names:
        return None
    if not any(product.is_available for product in request.products):
        return describe_products(request.products, "in_stock", turn)
    for hit in turn.tools.search_knowledge(request.products[0].name):
        if hit.is_relevant and find_named_products(hit.source.title, turn) == request.products:
            return quote_hit(hit, request, turn, is_whole_entry=True)
    if request.has_intent(Intent.PRICE, Intent.STOCK, Intent.BUY):
        return None
    turn.remember_products(request.products)
    return quote_descriptions(request.products, request, turn)


def quote_same_relation(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    """Quote what a product works or comes with, although that omits what the customer named."""
    products = [
        product
        for product in (request.products or turn.previous_products)[:MAX_LIST_LENGTH]
        if has_same_relation(product.description, request, turn)
    ]
    if products:
        turn.remember_products(products)
    return quote_descriptions(products, request, turn)


def shorten_question(question: str, turn: DialogTurn) -> str:
    first_word, _, remainder = question.partition(" ")
    text = remainder if "".join(split_words(first_word)) in turn.lexicon.conjunctions else question
    return text if len(text) <= MAX_QUOTE_LENGTH else f"{text[:MAX_QUOTE_LENGTH].rstrip()}…"
