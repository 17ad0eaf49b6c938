"""Division of a sentence into clauses, and whether a clause orders something or asks."""

from collections.abc import Sequence
from itertools import pairwise

from shopbell.bot.built_in.ordering.cues import EDIT_CUES, FULFILMENT_CUES, Cue
from shopbell.bot.built_in.ordering.items import (
    demote_modifiers,
    find_phrase_start,
    is_omitted_ingredient,
)
from shopbell.bot.built_in.ordering.tokens import (
    Token,
    collect_topics,
    has_cue,
    has_detail,
    has_intent,
    has_name,
    has_unknown_word,
)
from shopbell.bot.language.labels import COMPARISON_INTENTS, LIST_INTENTS, SENSITIVE_TOPICS, Intent
from shopbell.bot.retrieval.model_numbers import parse_model_numbers
from shopbell.core.sentences import has_question_mark

LOOKAHEAD_LENGTH = 5
REQUEST_CUES = (Cue.WANT, *EDIT_CUES)
CLAUSE_START_CUES = (
    Cue.WANT,
    Cue.ADD,
    Cue.REMOVE,
    Cue.NEGATION,
    Cue.ONLY,
    Cue.POLITE_QUESTION,
    Cue.CORRECTION,
    Cue.RETRACTION,
)
INQUIRY_INTENTS = (
    *COMPARISON_INTENTS,
    *LIST_INTENTS,
    Intent.QUESTION,
    Intent.PRICE,
    Intent.STOCK,
    Intent.QUANTITY,
    Intent.DETAILS,
    Intent.FILE,
    Intent.CONDITION,
    Intent.PRAISE,
    Intent.IDENTITY,
)
UNRELATED_TOPICS = {"hours", "parking", "booking", "refund", "discount", "warranty", "payment"}
# "With oat milk" is a preference. "Without milk" can be a matter of health.
INGREDIENT_TOPICS = {"dairy", "egg", "nuts"}
HEALTH_TOPICS = SENSITIVE_TOPICS - UNRELATED_TOPICS - INGREDIENT_TOPICS
RESTRICTION_CUES = (Cue.RESTRICTION, Cue.NEGATION)


def split_clauses(tokens: Sequence[Token]) -> list[list[Token]]:
    clauses: list[list[Token]] = [[]]
    for index, token in enumerate(tokens):
        if ends_clause(clauses[-1], tokens[index : index + LOOKAHEAD_LENGTH]):
            clauses.append([])
        clauses[-1].append(token)
    return [demote_modifiers(clause) for clause in clauses if clause]


def ends_clause(clause: Sequence[Token], next_tokens: Sequence[Token]) -> bool:
    if all(token.is_conjunction for token in clause):
        return False
    # A note has commas of its own.
    is_in_note = has_cue(clause, Cue.NOTE) and not (
        has_cue(next_tokens, *CLAUSE_START_CUES, *FULFILMENT_CUES)
        or has_intent(next_tokens, Intent.QUESTION, Intent.PRICE)
        or has_name(next_tokens)
    )
    first_token = next_tokens[0]
    if is_in_note or first_token.follows_punctuation:
        return not is_in_note
    is_time_range = has_cue(clause[-1:], Cue.TIME) and has_cue(next_tokens[1:2], Cue.TIME)
    if is_time_range or is_omitted_ingredient(next_tokens):
        return False
    is_new_request = (
        first_token.has_cue(*CLAUSE_START_CUES)
        and has_object(clause)
        and (has_object(next_tokens) or first_token.has_cue(Cue.WANT, Cue.POLITE_QUESTION))
    )
    return len(next_tokens) > 1 and (first_token.is_conjunction or is_new_request)


def has_object(tokens: Sequence[Token]) -> bool:
    return any(token.name or token.number is not None for token in tokens)


def select_head(clause: Sequence[Token]) -> Sequence[Token]:
    """Return the words before the first product and its quantity."""
    name_index = next((index for index, token in enumerate(clause) if token.name), None)
    return clause if name_index is None else clause[: find_phrase_start(clause, name_index)]


def has_dietary_need(tokens: Sequence[Token]) -> bool:
    words = [
        token
        for token in tokens
        if token.is_detail or token.name or token.has_cue(*RESTRICTION_CUES)
    ]
    is_restricted = any(
        has_cue(pair, *RESTRICTION_CUES) and collect_topics(pair) & INGREDIENT_TOPICS
        for pair in pairwise(words)
    )
    return is_restricted or bool(collect_topics(tokens) & HEALTH_TOPICS)


def is_inquiry(clause: Sequence[Token]) -> bool:
    head = select_head(clause)
    is_health_question = has_question_mark(clause[0].sentence) and has_dietary_need(clause)
    # As a note in the read-back, a request for a discount would seem granted.
    if is_health_question or "discount" in collect_topics(clause):
        return True
    if asks_about_use(clause):
        return True
    # What follows the product in a request is a wish: "I'll take two if you have them".
    scope = head if has_cue(head, *REQUEST_CUES) else clause
    note_index = next((i for i, token in enumerate(scope) if token.has_cue(Cue.NOTE)), len(scope))
    scope = scope[:note_index]
    if has_cue(scope, Cue.INQUIRY) or has_intent(scope, *INQUIRY_INTENTS):
        return True
    if collect_topics(token for token in scope if not token.cues) & UNRELATED_TOPICS:
        return True
    action_cues = (*REQUEST_CUES, *FULFILMENT_CUES, Cue.NOTE, Cue.CANCEL, Cue.REPEAT)
    return has_cue(head, Cue.POLITE_QUESTION) and not has_cue(clause, *action_cues)


def asks_about_use(clause: Sequence[Token]) -> bool:
    """True for "can I take the charger on a plane?", but not for "can I take two for my mum?"."""
    has_order_detail = any(
        token.number or token.has_cue(Cue.PLEASE, Cue.TIME, Cue.WITH, *FULFILMENT_CUES)
        for token in clause
    )
    return has_cue(clause, Cue.PERMISSION) and clause[-1].is_unknown and not has_order_detail


def is_request(clause: Sequence[Token]) -> bool:
    """True for "I'd like a tart", and false for "I'd like the recipe for the tart"."""
    head = select_head(clause)
    indexes = [index for index, token in enumerate(head) if token.has_cue(*REQUEST_CUES)]
    return bool(indexes) and not has_unknown_word(head[indexes[-1] :])


def is_item_list(clause: Sequence[Token], is_ordering: bool) -> bool:
    """True for a request without a known verb. A name alone is one only if `is_ordering`."""
    if not is_ordering and has_unknown_model(clause):
        return False
    is_counted = any(token.is_quantity and not is_pronoun(token, clause) for token in clause)
    head = select_head(clause)
    if has_unknown_word(head):
        return is_ordering and is_counted and len(head) == 1
    return is_ordering or is_counted or has_cue(clause, Cue.SINGLE_PART, Cue.DAY, *FULFILMENT_CUES)


def has_unknown_model(clause: Sequence[Token]) -> bool:
    """True for "HP 665 cartridge" if the cartridges have other numbers in their names."""
    has_numbered_name = any(
        token.name
        and not token.name.is_full_name
        and parse_model_numbers(token.name.products[0].name)
        for token in clause
    )
    return (
        has_numbered_name
        and any(
            token.words[0].isdecimal()
            and not (token.name or token.has_cue(Cue.TIME))
            and (previous.name or previous.is_unknown or token.has_cue(Cue.MEASURE))
            for previous, token in pairwise([clause[0], *clause])
        )
        and clause[0].number is None
    )


def is_pronoun(token: Token, clause: Sequence[Token]) -> bool:
    """Distinguish "the large one" and "that one" from "one tart" and "make it one"."""
    previous = clause[: clause.index(token)][-1:]
    is_described = has_name(previous) or has_detail(previous) or has_cue(previous, Cue.PRONOUN)
    return token.has_cue(Cue.PRONOUN) and is_described
