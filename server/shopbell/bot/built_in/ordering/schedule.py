"""The day and the time of day that a remark requests, in the customer's words."""

from collections.abc import Sequence
from itertools import groupby

from shopbell.bot.built_in.ordering.cues import Cue
from shopbell.bot.built_in.ordering.tokens import Token, quote_tokens

MAX_PREFIX_LENGTH = 2


def is_schedule(tokens: Sequence[Token]) -> bool:
    """True if `tokens` have a day or a time, and no other content."""
    content = [token for token in tokens if token.is_detail or token.name or token.number]
    return bool(content) and all(token.has_cue(Cue.TIME) for token in content)


def split_schedule(tokens: Sequence[Token]) -> tuple[list[str], list[str]]:
    """Return the texts of the days and those of the times of day."""
    days: list[str] = []
    times: list[str] = []
    indexes = [index for index, token in enumerate(tokens) if token.has_cue(Cue.TIME)]
    for is_day, group in groupby(indexes, lambda index: tokens[index].has_cue(Cue.DAY)):
        group_indexes = list(group)
        start = find_prefix_start(tokens, group_indexes[0])
        (days if is_day else times).append(quote_tokens(tokens[start : group_indexes[-1] + 1]))
    return days, times


def find_prefix_start(tokens: Sequence[Token], index: int) -> int:
    """Return where the prepositions and negations before `index` start."""
    start = index
    while start > max(index - MAX_PREFIX_LENGTH, 0) and not tokens[start].follows_punctuation:
        if not tokens[start - 1].has_cue(
            Cue.DAY_PREFIX, Cue.HOUR_PREFIX, Cue.ADDRESS, Cue.NEGATION
        ):
            break
        start -= 1
    return start
