"""Separation of a booking from the other questions and remarks in the same burst."""

from dataclasses import dataclass, replace
from functools import reduce

from shopbell.bot.built_in.booking.cues import REQUEST_CUES, Cue
from shopbell.bot.built_in.booking.message import BookingMessage, parse_message
from shopbell.bot.built_in.clauses import split_clauses
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.language.labels import (
    COMPARISON_INTENTS,
    HOURS_TOPIC,
    LIST_INTENTS,
    SENSITIVE_TOPICS,
    Intent,
)
from shopbell.bot.language.lexicon import collect_phrase_indexes
from shopbell.core.sentences import has_question_mark
from shopbell.services.words import split_words

MAX_CLAUSE_COUNT = 20
CHILDREN_TOPIC = "children"
INFORMATION_CUES = (Cue.DURATION, Cue.SERVICE_LIST, Cue.POLICY, Cue.REMARK)
INFORMATION_INTENTS = (
    *COMPARISON_INTENTS,
    Intent.PRICE,
    Intent.IDENTITY,
    Intent.COMPLAINT,
    Intent.FILE,
)


@dataclass(frozen=True)
class BookingBurst:
    message: BookingMessage
    # The clauses for the request handlers.
    side_text: str
    # The clauses with words that the bot did not understand, for the owner to read.
    note: str


def split_burst(text: str, turn: DialogTurn) -> BookingBurst:
    booking_text, side_text, note = "", "", ""
    other_clauses: list[BookingMessage] = []
    is_side = False
    for clause_text in split_clauses(text, turn.lexicon)[-MAX_CLAUSE_COUNT:]:
        clause = parse_message(clause_text, turn)
        is_side = (
            is_side_question(clause, turn)
            or names_only_products(clause, turn)
            or (is_side and is_continuation(clause, other_clauses[-1], turn))
        )
        if is_side:
            side_text += clause_text
        elif clause.unknown_words:
            note += clause_text
        is_relevant = clause.has_booking_content or clause.has_cue(Cue.PAYMENT)
        if is_side or (clause.unknown_words and not is_relevant):
            other_clauses.append(clause)
        else:
            booking_text += clause_text
    message = parse_message(booking_text, turn)
    if any(qualifies_agreement(clause, message) for clause in other_clauses):
        message = replace(message, cues=message.cues | {Cue.OBJECTION})
    if message.has_booking_content and turn.tools.pending_question is None:
        message = reduce(complete_message, other_clauses, message)
    return BookingBurst(message, side_text, note)


def complete_message(message: BookingMessage, clause: BookingMessage) -> BookingMessage:
    """Take the service of "how much is a cut?" and the day of "are you open on Friday?"."""
    if clause.mentions.services and not message.mentions.services:
        message = replace(message, mentions=clause.mentions)
    if HOURS_TOPIC in clause.topics and not message.time.has_preference:
        message = replace(message, time=clause.time)
    return message


def names_only_products(clause: BookingMessage, turn: DialogTurn) -> bool:
    matches = turn.tools.product_index.find_matches(clause.unknown_words, set())
    return not clause.has_booking_content and any(match.name_coverage == 1 for match in matches)


def qualifies_agreement(clause: BookingMessage, message: BookingMessage) -> bool:
    """Neither "yes, but only with Sam" nor "ok, how much is it?" agrees to a booking."""
    is_explicit = message.has_intent(Intent.AFFIRMATION) or message.has_cue(Cue.BOOK, Cue.CANCEL)
    is_farewell = clause.has_cue(Cue.REMARK) and not clause.is_question
    return clause.has_cue(Cue.OBJECTION) or not (is_explicit or is_farewell)


def is_side_question(message: BookingMessage, turn: DialogTurn) -> bool:
    if message.has_cue(*INFORMATION_CUES) or message.has_intent(*INFORMATION_INTENTS):
        return True
    if message.topics & SENSITIVE_TOPICS:
        return True
    has_subject = message.mentions.services or message.has_cue(
        Cue.BOOK, Cue.APPOINTMENT, Cue.OWN_APPOINTMENT
    )
    is_request = message.has_cue(*REQUEST_CUES) or message.has_intent(Intent.BUY)
    asks_something = is_request or message.is_question or message.has_intent(Intent.STOCK)
    # "Any slot for my son?" says who the booking is for.
    topics = message.topics - {CHILDREN_TOPIC} if is_request else message.topics
    if topics and asks_something:
        is_statement = is_request and not message.is_question
        # The number in "do you cut kids under 5?" is no hour.
        is_specific = is_request or message.mentions.is_exact or message.time.days
        return not (has_subject and ((message.time.has_preference and is_specific) or is_statement))
    if message.has_intent(Intent.DETAILS, Intent.PRAISE, *LIST_INTENTS):
        return not is_request
    if message.has_booking_content or not message.unknown_words:
        return False
    return is_request or message.has_intent(Intent.STOCK) or is_direct_question(message.text, turn)


def is_direct_question(text: str, turn: DialogTurn) -> bool:
    """False for "es que trabajo", whose question word is inside a statement."""
    words = split_words(text)
    matches = turn.lexicon.intents.find_matches(turn.lexicon.correct_words(words))
    opening_indexes = collect_phrase_indexes(matches) | {
        index for index, word in enumerate(words) if word in turn.lexicon.conjunctions
    }
    return has_question_mark(text) or any(
        match.label == Intent.QUESTION and opening_indexes.issuperset(range(match.indexes.start))
        for match in matches
    )


def is_continuation(message: BookingMessage, previous: BookingMessage, turn: DialogTurn) -> bool:
    """True for the second clause of "how much is a cut and a beard trim?"."""
    is_coordinated = not turn.lexicon.conjunctions.isdisjoint(split_words(message.text)[:1])
    is_request = message.has_cue(*REQUEST_CUES) or message.has_intent(
        Intent.QUESTION, Intent.STOCK, Intent.BUY
    )
    return (is_coordinated or previous.has_intent(*COMPARISON_INTENTS)) and not is_request
