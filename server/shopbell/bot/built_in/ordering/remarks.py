"""Clauses that order no known product: notes, address lines and things that are not for sale."""

from collections.abc import Sequence
from itertools import dropwhile

from shopbell.bot.built_in.ordering.clauses import has_dietary_need
from shopbell.bot.built_in.ordering.cues import EDIT_CUES, Cue
from shopbell.bot.built_in.ordering.message import OrderMessage
from shopbell.bot.built_in.ordering.tokens import (
    Token,
    has_cue,
    has_detail,
    has_intent,
    has_name,
    quote_remark,
)
from shopbell.bot.language.labels import Intent

WISH_CUES = (Cue.WITH, Cue.RESTRICTION, Cue.NEGATION, Cue.OPTION, Cue.MEASURE)
NOTE_CUES = (*WISH_CUES, *EDIT_CUES, Cue.NOTE, Cue.TIME, Cue.PLEASE)
# In tokens. A longer remark after an address is a note.
MAX_ADDRESS_LINE_LENGTH = 4


def parse_remark(clause: Sequence[Token], message: OrderMessage) -> None:
    if not (has_detail(clause) or has_name(clause)) or has_intent(clause, Intent.GOODBYE):
        return
    is_note = has_cue(clause, *NOTE_CUES) or has_dietary_need(clause)
    if message.items and has_cue(clause, Cue.OTHER):
        parse_other_unit(clause, message)
    elif noun_phrase := find_unknown_item(clause):
        message.unknown_items[quote_remark(noun_phrase)] = noun_phrase[0].number or 1
    elif message.address and not is_note and len(clause) <= MAX_ADDRESS_LINE_LENGTH:
        message.address += f", {quote_remark(clause)}"
    elif is_note or message.items or message.address:
        message.described_unit_count += sum(token.number or 0 for token in clause)
        message.add_note(clause)
    else:
        message.has_other_remarks = True


def parse_other_unit(clause: Sequence[Token], message: OrderMessage) -> None:
    """Count two lattes in "a latte with milk and another without"."""
    if message.items[-1].qty == 1:
        message.items[-1].qty = 2
    else:
        message.described_unit_count += 1
    message.add_note(clause)


def find_unknown_item(clause: Sequence[Token]) -> list[Token]:
    """Return "a pizza" of "and a pizza", but nothing of "with a candle"."""
    phrase = list(dropwhile(lambda token: not (token.is_quantity or token.is_detail), clause))
    is_item = len(phrase) > 1 and phrase[0].is_quantity and phrase[1].is_unknown
    is_wish = has_cue(clause[: -len(phrase)], *WISH_CUES, Cue.PRONOUN)
    return phrase if is_item and not is_wish else []
