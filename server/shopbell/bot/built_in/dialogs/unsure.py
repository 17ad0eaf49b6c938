"""The reply to requests that no handler answered."""

from shopbell.bot.built_in.descriptions import quote_descriptions
from shopbell.bot.built_in.dialogs.files import find_tagged_assets, send_assets
from shopbell.bot.built_in.product_text import describe_products, offer_alternatives
from shopbell.bot.built_in.quoting import find_named_products, quote_hit
from shopbell.bot.built_in.request import CustomerRequest
from shopbell.bot.built_in.turn import Answer, DialogTurn, join_answers
from shopbell.bot.language.labels import PRODUCT_INTENTS, Intent
from shopbell.models.conversation import AttentionReason
from shopbell.services.words import split_words

MAX_QUOTE_LENGTH = 80


def answer_unsure(requests: list[CustomerRequest], turn: DialogTurn, is_partial: bool) -> Answer:
    """Pass `requests` to the owner. `is_partial` means that the reply answers other requests."""
    question = " ".join(request.text for request in requests)
    turn.tools.request_handoff(AttentionReason.UNSURE, question)
    forwarded = Answer(turn.render_reply("forwarded"))
    # A public reply never repeats what a stranger wrote.
    if is_partial and (turn.context.is_public or turn.context.listing is not None):
        return forwarded
    if is_partial:
        return Answer(turn.render_reply("partly_unsure", question=shorten_question(question, turn)))

    request = requests[-1]
    if related_answer := find_related_answer(request, turn):
        return join_answers([related_answer, forwarded])
    if not (request.is_question or request.topics or request.products):
        return forwarded
    unsure = Answer(turn.render_reply("unsure"))
    if asks_for_unknown_product(request) and turn.context.listing is None:
        turn.remember_products([])
        return join_answers([unsure, offer_alternatives(request.products, turn)])
    if request.products:
        turn.remember_products(request.products)
    return unsure


def asks_for_unknown_product(request: CustomerRequest) -> bool:
    if request.has_full_names and request.has_intent(Intent.QUANTITY, Intent.DETAILS):
        return False
    is_bare_name = request.has_product_modifier and not request.has_intent(Intent.QUESTION)
    return not request.topics and (is_bare_name or request.has_intent(*PRODUCT_INTENTS))


def find_related_answer(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    """Return what the business has on the subject, for the customer to read while waiting."""
    if request.topics:
        return None
    if assets := find_tagged_assets(request, turn):
        return send_assets(assets, turn)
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


def shorten_question(question: str, turn: DialogTurn) -> str:
    first_word, _, remainder = question.partition(" ")
    text = remainder if "".join(split_words(first_word)) in turn.lexicon.conjunctions else question
    return text if len(text) <= MAX_QUOTE_LENGTH else f"{text[:MAX_QUOTE_LENGTH].rstrip()}…"
