"""Requests that go to a person."""

from textwrap import shorten

from shopbell.bot.built_in.dialogs.files import find_tagged_assets, send_assets
from shopbell.bot.built_in.labels import PRODUCT_INTENTS, Intent
from shopbell.bot.built_in.product_text import offer_alternatives
from shopbell.bot.built_in.request import CustomerRequest
from shopbell.bot.built_in.turn import Answer, DialogTurn, Referent, join_answers
from shopbell.models.conversation import AttentionReason

HANDOFF_KEY = "handoff"
MAX_QUOTE_LENGTH = 80


def answer_person_request(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    """A word for a person is not enough: "human hair", "price per person"."""
    is_bare = not (request.has_subject or request.products or request.has_intent(Intent.PRICE))
    asks_to_talk = request.has_intent(Intent.TALK)
    asks_for_person = request.has_intent(Intent.PERSON) and (asks_to_talk or is_bare)
    # Either "I don't want to talk to a bot" or "are you a bot or a person?".
    if not (asks_to_talk if request.has_intent(Intent.IDENTITY) else asks_for_person):
        return None
    turn.tools.request_handoff(AttentionReason.PERSON_REQUESTED)
    return Answer(turn.render_reply("person_requested"), key=HANDOFF_KEY)


def answer_complaint(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    if not request.has_intent(Intent.COMPLAINT) or request.has_intent(Intent.CONDITION):
        return None
    turn.tools.request_handoff(AttentionReason.COMPLAINT)
    return Answer(turn.render_reply("complaint"), key=HANDOFF_KEY)


def answer_unsure(requests: list[CustomerRequest], turn: DialogTurn, is_partial: bool) -> Answer:
    """Pass `requests` to the owner. `is_partial` means that the reply answers other requests."""
    question = " ".join(request.text for request in requests)
    turn.tools.request_handoff(AttentionReason.UNSURE, question)
    if is_partial:
        quote = shorten(question, MAX_QUOTE_LENGTH, placeholder="…")
        return Answer(turn.render_reply("partly_unsure", question=quote))

    request = requests[-1]
    answers = [Answer(turn.render_reply("unsure" if request.is_question else "forwarded"))]
    asks_for_product = request.has_intent(*PRODUCT_INTENTS) and not request.topics
    if request.products:
        turn.remember_products(request.products)
    if asks_for_product:
        # The customer means a product that was not found, so "it" is no longer the previous one.
        turn.state.referent = Referent()
    if assets := find_tagged_assets(request, turn):
        answers.append(send_assets(assets, turn))
    elif asks_for_product and turn.context.listing is None:
        answers.append(offer_alternatives(request.products, turn))
    return join_answers(answers)
