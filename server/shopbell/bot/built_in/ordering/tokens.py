"""A sentence as tokens: product names, numbers, cue phrases and single words."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from shopbell.bot.built_in.ordering.cues import CONTEXT_CUES, Cue
from shopbell.bot.built_in.ordering.names import NameMatch
from shopbell.bot.language.labels import Intent

OPENING_MARKS = ('"', "“", "«", "(")
CLOSING_MARKS = ('"', "”", "»", ")")
COURTESY_INTENTS = (Intent.THANKS, Intent.GREETING, Intent.AFFIRMATION)


@dataclass(frozen=True, kw_only=True)
class Token:
    sentence: str
    # Character offsets in `sentence`.
    start: int
    end: int
    words: tuple[str, ...]
    name: NameMatch | None
    # None also for a number that is an hour or a measure.
    number: int | None
    cues: frozenset[str]
    intents: frozenset[str]
    topics: frozenset[str]
    # True if the token says something that is neither a product, a quantity nor an instruction.
    is_detail: bool
    is_conjunction: bool
    follows_punctuation: bool

    @property
    def is_quantity(self) -> bool:
        return self.number is not None or Cue.ARTICLE in self.cues

    @property
    def is_unknown(self) -> bool:
        return self.is_detail and self.cues.issubset(CONTEXT_CUES)

    @property
    def is_courtesy(self) -> bool:
        is_filler = self.is_conjunction or self.has_cue(Cue.FILLER, Cue.PLEASE, Cue.CORRECTION)
        return not self.is_detail and (is_filler or not self.intents.isdisjoint(COURTESY_INTENTS))

    def has_cue(self, *cues: Cue) -> bool:
        return not self.cues.isdisjoint(cues)


def has_cue(tokens: Iterable[Token], *cues: Cue) -> bool:
    return any(token.has_cue(*cues) for token in tokens)


def has_intent(tokens: Iterable[Token], *intents: str) -> bool:
    return any(not token.intents.isdisjoint(intents) for token in tokens)


def has_name(tokens: Iterable[Token]) -> bool:
    return any(token.name for token in tokens)


def has_detail(tokens: Iterable[Token]) -> bool:
    return any(token.is_detail for token in tokens)


def has_unknown_word(tokens: Iterable[Token]) -> bool:
    return any(token.is_unknown for token in tokens)


def collect_topics(tokens: Iterable[Token]) -> set[str]:
    return {topic for token in tokens for topic in token.topics}


def quote_tokens(tokens: Sequence[Token]) -> str:
    """Return the customer's own text of consecutive `tokens`."""
    if not tokens:
        return ""
    sentence, start, end = tokens[0].sentence, tokens[0].start, tokens[-1].end
    is_closed = sentence.startswith(CLOSING_MARKS, end) and any(
        mark in sentence[start:end] for mark in OPENING_MARKS
    )
    return sentence[start : end + 1 if is_closed else end]


def quote_remark(tokens: Sequence[Token]) -> str:
    """Quote `tokens` without the courtesies around them. Return "" if they say nothing."""
    if not (has_detail(tokens) or has_name(tokens)):
        return ""
    indexes = [index for index, token in enumerate(tokens) if not token.is_courtesy]
    return quote_tokens(tokens[indexes[0] : indexes[-1] + 1])
