"""Requests for a lower price, which only the owner can grant."""

from itertools import pairwise

from shopbell.bot.built_in.evidence import find_answering_hits
from shopbell.bot.built_in.product_text import describe_products
from shopbell.bot.built_in.quoting import quote_hit
from shopbell.bot.built_in.request import CustomerRequest
from shopbell.bot.built_in.turn import Answer, DialogTurn, join_answers
from shopbell.bot.language.dialog_phrases import load_dialog_phrases
from shopbell.models.conversation import AttentionReason

BARGAINING_TOPIC = "bargaining"


def answer_bargaining(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    if BARGAINING_TOPIC not in request.topics and not has_counteroffer(request, turn):
        return None
    for hit in find_answering_hits(request, turn):
        states_policy = hit.is_relevant or BARGAINING_TOPIC in request.topics
        if states_policy and (answer := quote_hit(hit, request, turn)):
            return answer
    turn.tools.request_handoff(AttentionReason.UNSURE, request.text)
    prices = [describe_products(request.products, "price", turn)] if request.products else []
    return join_answers([*prices, Answer(turn.render_handoff("bargaining.forwarded"))])


def has_counteroffer(request: CustomerRequest, turn: DialogTurn) -> bool:
    """True for "can you do 100?" about a product that costs more, but at most twice as much."""
    # A number in or directly before a name is a model or a quantity.
    amounts = [
        int(word)
        for word, next_word in pairwise([*request.words, ""])
        if word.isdecimal() and {word, next_word}.isdisjoint(request.name_words)
    ]
    phrases = load_dialog_phrases(turn.lexicon.language, BARGAINING_TOPIC)
    return bool(amounts and phrases.find_matches(request.words)) and any(
        amount < (product.price or 0) <= 2 * amount
        for product in request.products or turn.previous_products
        for amount in amounts
    )
