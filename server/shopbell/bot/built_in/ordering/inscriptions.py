"""Where the text to write on a product starts and ends in a sentence."""

from collections.abc import Sequence

from shopbell.bot.built_in.ordering.cues import FULFILMENT_CUES, Cue
from shopbell.bot.built_in.ordering.schedule import find_prefix_start
from shopbell.bot.built_in.ordering.tokens import (
    Token,
    has_cue,
    has_intent,
    has_name,
    has_unknown_word,
)
from shopbell.bot.language.labels import Intent

LOOKAHEAD_LENGTH = 4


def find_inscription(tokens: Sequence[Token]) -> range | None:
    """The range includes the instruction: "write Happy Birthday"."""
    start = next((i for i, token in enumerate(tokens) if token.has_cue(Cue.INSCRIPTION)), None)
    if start is None:
        return None
    stop = next(
        (index for index in range(start + 2, len(tokens)) if ends_inscription(tokens[index:])),
        len(tokens),
    )
    quotation_indexes = [i for i in range(start, stop) if tokens[i].has_cue(Cue.QUOTATION)]
    if quotation_indexes:
        return range(start, quotation_indexes[-1] + 1)
    if stop < len(tokens):
        stop = find_prefix_start(tokens, stop)
    text = tokens[start + 1 : stop]
    has_text = (
        has_unknown_word(text)
        or has_cue(tokens[start:stop], Cue.DEDICATION)
        or has_intent(text, Intent.PRAISE, Intent.THANKS)
    )
    is_question = has_intent(tokens[:start], Intent.QUESTION, Intent.PRICE)
    return range(start, stop) if has_text and not is_question else None


def ends_inscription(next_tokens: Sequence[Token]) -> bool:
    token, lookahead = next_tokens[0], next_tokens[:LOOKAHEAD_LENGTH]
    if token.has_cue(Cue.PLEASE, Cue.DAY, *FULFILMENT_CUES):
        return True
    is_request = (
        has_cue(lookahead, Cue.POLITE_QUESTION, Cue.ADD, *FULFILMENT_CUES)
        or has_intent(lookahead[:2], Intent.QUESTION, Intent.PRICE)
        or has_name(lookahead)
    )
    is_farewell = len(next_tokens) == 1 and Intent.THANKS in token.intents
    return is_farewell or (is_request and (token.follows_punctuation or token.is_conjunction))
