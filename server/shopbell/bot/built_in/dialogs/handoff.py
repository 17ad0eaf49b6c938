"""Requests that go to a person."""

from shopbell.bot.built_in.dialogs.files import find_tagged_assets, send_assets
from shopbell.bot.built_in.labels import PRODUCT_INTENTS, SMALL_TALK_INTENTS, Intent
from shopbell.bot.built_in.product_text import offer_alternatives
from shopbell.bot.built_in.request import CustomerRequest
from shopbell.bot.built_in.turn import Answer, DialogTurn, join_answers
from shopbell.models.conversation import AttentionReason
from shopbell.services.words import split_words

HANDOFF_KEY = "handoff"
MAX_QUOTE_LENGTH = 80
BARE_REQUEST_INTENTS = (SMALL_TALK_INTENTS - {Intent.PRAISE, Intent.THANKS}) | {
    Intent.PERSON,
    Intent.QUESTION,
    Intent.BUY,
    Intent.STOCK,
}


def answer_person_request(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    """A word for a person is not enough: "human hair", "price per person"."""
    is_bare = request.intents <= BARE_REQUEST_INTENTS and not (
        request.has_subject or request.products
    )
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
    # A public reply never repeats what a stranger wrote.
    if is_partial and (turn.context.is_public or turn.context.listing is not None):
        return Answer(turn.render_reply("forwarded"))
    if is_partial:
        return Answer(turn.render_reply("partly_unsure", question=shorten_question(question, turn)))

    request = requests[-1]
    is_remark = not (request.is_question or request.topics or request.products)
    answers = [Answer(turn.render_reply("forwarded" if is_remark else "unsure"))]
    is_unknown_product = not (request.topics or request.has_full_names) and (
        request.has_intent(*PRODUCT_INTENTS) or request.has_product_modifier
    )
    if is_unknown_product or request.products:
        turn.remember_products([] if is_unknown_product else request.products)
    if assets := find_tagged_assets(request, turn):
        answers.append(send_assets(assets, turn))
    elif is_unknown_product and turn.context.listing is None:
        answers.append(offer_alternatives(request.products, turn))
    return join_answers(answers)


def shorten_question(question: str, turn: DialogTurn) -> str:
    first_word, _, remainder = question.partition(" ")
    text = remainder if "".join(split_words(first_word)) in turn.lexicon.conjunctions else question
    return text if len(text) <= MAX_QUOTE_LENGTH else f"{text[:MAX_QUOTE_LENGTH].rstrip()}…"
