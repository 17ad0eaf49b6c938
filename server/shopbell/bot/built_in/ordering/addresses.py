"""Where a delivery address starts and ends in a sentence."""

from collections.abc import Sequence

from shopbell.bot.built_in.ordering.cues import EDIT_CUES, Cue
from shopbell.bot.built_in.ordering.tokens import (
    Token,
    collect_topics,
    has_cue,
    has_intent,
    has_unknown_word,
    quote_tokens,
)
from shopbell.bot.language.labels import Intent
from shopbell.core.sentences import has_question_mark

MAX_STREET_NAME_LENGTH = 4
MIN_UNNUMBERED_WORD_COUNT = 2
STREET_CUES = (Cue.STREET_PREFIX, Cue.STREET_SUFFIX)
OTHER_ANSWER_CUES = (
    *EDIT_CUES,
    Cue.WANT,
    Cue.PICKUP,
    Cue.CANCEL,
    Cue.ABANDON,
    Cue.POSTPONE,
    Cue.REPEAT,
    Cue.SAME_ADDRESS,
)


def find_address(tokens: Sequence[Token], is_expected: bool) -> range | None:
    """`is_expected` means that the bot has just asked for the address."""
    start = find_marked_start(tokens)
    if is_expected and is_bare_address(tokens, start):
        start = find_bare_start(tokens)
    if start is None or has_intent(tokens[:start], Intent.QUESTION, Intent.PRICE):
        return None
    stop = find_end(tokens, start)
    address = tokens[start:stop]
    words = list(filter(is_address_word, address))
    # A quantity precedes a product's name, and a house number follows a street's.
    ends_with_number = (
        is_expected and bool(words) and has_digit(words[-1]) and not has_digit(words[0])
    )
    has_place = has_cue(address, *STREET_CUES) or has_unknown_word(words) or ends_with_number
    is_specific = is_expected or has_cue(address, *STREET_CUES) or any(map(has_digit, address))
    is_address = has_place and is_specific and len(words) >= MIN_UNNUMBERED_WORD_COUNT
    return range(start, stop) if is_address else None


def has_digit(token: Token) -> bool:
    return any(map(str.isdecimal, "".join(token.words)))


def is_address_word(token: Token) -> bool:
    is_content = token.is_detail or token.name is not None or has_digit(token)
    return is_content and (has_digit(token) or not token.has_cue(Cue.TIME))


def find_bare_start(tokens: Sequence[Token]) -> int | None:
    """Skip "yes, it's at", but not the first word of "Los Olivos" or "Good Hope Estate"."""
    start = next((index for index, token in enumerate(tokens) if is_address_word(token)), None)
    if not start or tokens[start].follows_punctuation:
        return start
    previous = tokens[start - 1]
    is_plain = previous.cues <= {Cue.LINK, Cue.DAY_PREFIX} and not previous.is_courtesy
    is_name = all(quote_tokens([token]).istitle() for token in (previous, tokens[start]))
    return start - 1 if is_plain and is_name else start


def find_marked_start(tokens: Sequence[Token]) -> int | None:
    for index, token in enumerate(tokens):
        if token.has_cue(Cue.ADDRESS):
            return index + 1
        if token.has_cue(Cue.STREET_PREFIX):
            return index
        if token.has_cue(Cue.STREET_SUFFIX):
            start = find_street_start(tokens, index)
            # "21st" has no street name between its number and its suffix.
            if not has_digit(tokens[index - 1]) and any(map(has_digit, tokens[start:])):
                return start
    return None


def find_street_start(tokens: Sequence[Token], suffix_index: int) -> int:
    start = suffix_index
    while start > max(suffix_index - MAX_STREET_NAME_LENGTH, 0):
        if not is_address_word(tokens[start - 1]) or has_digit(tokens[start]):
            break
        start -= 1
    return start


def is_bare_address(tokens: Sequence[Token], marked_start: int | None) -> bool:
    """True if nothing before the address, or in an unmarked one, has another meaning."""
    head = tokens[:marked_start]
    if has_cue(head, *OTHER_ANSWER_CUES, Cue.ADDRESS) or any(map(is_full_name, head)):
        return False
    if marked_start is not None:
        return True
    is_question = has_question_mark(tokens[0].sentence) or has_intent(tokens[:1], Intent.QUESTION)
    has_house_number = any(token.number is not None and has_digit(token) for token in tokens)
    is_remark = collect_topics(tokens) or has_cue(tokens, Cue.NOTE, Cue.NEGATION, Cue.RESTRICTION)
    return not is_question and (has_house_number or not is_remark)


def is_full_name(token: Token) -> bool:
    return token.name is not None and token.name.is_full_name


def find_end(tokens: Sequence[Token], start: int) -> int:
    """The address ends before a time, a courtesy or a further request."""
    for index in range(start + 1, len(tokens)):
        token, previous = tokens[index], tokens[index - 1]
        # In "Santo Domingo" and "Rua Domingos", the weekday continues a name.
        is_in_name = previous.is_unknown or previous.has_cue(Cue.STREET_PREFIX)
        is_time = token.has_cue(Cue.TIME) and (token.follows_punctuation or not is_in_name)
        is_request = token.has_cue(Cue.WANT, Cue.ADD, Cue.PLEASE, Cue.POLITE_QUESTION) or (
            token.is_conjunction and any(map(is_full_name, tokens[index:]))
        )
        is_question = token.follows_punctuation and has_intent(
            [token], Intent.QUESTION, Intent.PRICE
        )
        if is_time:
            return find_time_start(tokens, start, index)
        if is_request or is_question or Intent.THANKS in token.intents:
            return index - previous.is_conjunction
    return len(tokens)


def find_time_start(tokens: Sequence[Token], min_index: int, index: int) -> int:
    while index > min_index and not is_address_word(tokens[index - 1]):
        index -= 1
    return index
