"""Separation of a booking from the other questions and remarks in the same burst."""

from shopbell.bot.built_in.booking.message import BookingMessage, Cue, parse_message
from shopbell.bot.built_in.clauses import split_clauses
from shopbell.bot.built_in.labels import LIST_INTENTS, SENSITIVE_TOPICS, Intent
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.services.words import split_words

MAX_CLAUSE_COUNT = 20
INFORMATION_CUES = (Cue.DURATION, Cue.SERVICE_LIST, Cue.POLICY, Cue.REMARK)
INFORMATION_INTENTS = (Intent.PRICE, Intent.IDENTITY, Intent.COMPLAINT, Intent.FILE)
REQUEST_CUES = (Cue.BOOK, Cue.AVAILABILITY, Cue.RESCHEDULE, Cue.CANCEL, Cue.ABSENCE)


def split_side_questions(text: str, turn: DialogTurn) -> tuple[str, str]:
    """Return the clauses of `text` that can be about a booking, and the other clauses."""
    booking_text, side_text = "", ""
    is_side = False
    for clause in split_clauses(text, turn.lexicon)[-MAX_CLAUSE_COUNT:]:
        message = parse_message(clause, turn)
        is_side = is_side_question(message) or (is_side and is_continuation(message, turn))
        if is_side:
            side_text += clause
        else:
            booking_text += clause
    return booking_text, side_text


def is_side_question(message: BookingMessage) -> bool:
    if message.has_cue(*INFORMATION_CUES) or message.has_intent(*INFORMATION_INTENTS):
        return True
    if message.topics & SENSITIVE_TOPICS:
        return True
    has_subject = message.mentions.services or message.has_cue(
        Cue.BOOK, Cue.APPOINTMENT, Cue.OWN_APPOINTMENT
    )
    is_request = message.has_cue(*REQUEST_CUES) or message.has_intent(Intent.BUY)
    if message.topics:
        is_statement = is_request and not message.is_question
        return not (has_subject and (message.time.has_preference or is_statement))
    if message.has_intent(Intent.DETAILS, Intent.PRAISE, *LIST_INTENTS):
        return not is_request
    return bool(message.unknown_words) and not message.has_booking_content


def is_continuation(message: BookingMessage, turn: DialogTurn) -> bool:
    """True for the second clause of "how much is a cut and a beard trim?"."""
    is_coordinated = not turn.lexicon.conjunctions.isdisjoint(split_words(message.text)[:1])
    is_request = message.has_cue(*REQUEST_CUES) or message.has_intent(
        Intent.QUESTION, Intent.STOCK, Intent.BUY
    )
    return is_coordinated and not is_request
