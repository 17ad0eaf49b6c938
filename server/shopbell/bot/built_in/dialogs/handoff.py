"""Requests that go to a person."""

from shopbell.bot.built_in.request import CustomerRequest
from shopbell.bot.built_in.turn import Answer, DialogTurn
from shopbell.bot.language.labels import SMALL_TALK_INTENTS, Intent
from shopbell.models.conversation import AttentionReason

HANDOFF_KEY = "handoff"
BARE_REQUEST_INTENTS = (SMALL_TALK_INTENTS - {Intent.PRAISE, Intent.THANKS, Intent.NEGATION}) | {
    Intent.PERSON,
    Intent.QUESTION,
    Intent.BUY,
    Intent.STOCK,
}


def is_person_request(request: CustomerRequest) -> bool:
    """A word for a person is not enough: "human hair", "price per person"."""
    is_bare = request.intents <= BARE_REQUEST_INTENTS and not (
        request.has_subject or request.products
    )
    asks_to_talk = request.has_intent(Intent.TALK)
    asks_for_person = request.has_intent(Intent.PERSON) and (asks_to_talk or is_bare)
    # Either "I don't want to talk to a bot" or "are you a bot or a person?".
    return asks_to_talk if request.has_intent(Intent.IDENTITY) else asks_for_person


def is_complaint(request: CustomerRequest) -> bool:
    return request.has_intent(Intent.COMPLAINT) and not request.has_intent(Intent.CONDITION)


def answer_person_request(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    if not is_person_request(request):
        return None
    turn.tools.request_handoff(AttentionReason.PERSON_REQUESTED)
    return Answer(turn.render_reply("person_requested"), key=HANDOFF_KEY)


def answer_complaint(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    if not is_complaint(request):
        return None
    turn.tools.request_handoff(AttentionReason.COMPLAINT)
    return Answer(turn.render_reply("complaint"), key=HANDOFF_KEY)
