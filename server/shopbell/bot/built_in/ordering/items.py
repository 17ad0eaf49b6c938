"""The products that one clause asks for, each with its quantity and its wishes."""

from collections.abc import Sequence
from dataclasses import replace
from enum import StrEnum, auto
from itertools import dropwhile

from pydantic import BaseModel

from shopbell.bot.built_in.ordering.cues import LOCALE_TOPIC, Cue
from shopbell.bot.built_in.ordering.names import NameMatch, list_singulars
from shopbell.bot.built_in.ordering.tokens import (
    Token,
    has_cue,
    has_detail,
    has_intent,
    has_unknown_word,
    quote_remark,
    quote_tokens,
)
from shopbell.bot.language.dialog_phrases import load_dialog_phrases
from shopbell.bot.language.labels import Intent
from shopbell.services.words import split_words


class Operation(StrEnum):
    SET = auto()
    ADD = auto()
    REMOVE = auto()
    # Take the place of the product that was mentioned last.
    REPLACE = auto()
    KEEP_ONLY = auto()


class ItemRequest(BaseModel):
    # The candidates. Empty if the customer named no product: "make it three".
    product_ids: list[str] = []
    qty: int | None = None
    operation: Operation = Operation.SET
    # How many units of the other product a replacement removes. None for all of them.
    replaced_qty: int | None = None
    # How many units of a variant in the cart this product replaces: "make two of them almond".
    part_qty: int | None = None
    # The note that such a request becomes if the cart has no variant.
    part_note: str = ""
    note: str = ""
    # `note` without its leading quantity.
    uncounted_note: str = ""
    is_named: bool = False
    is_partial_name: bool = False
    is_plural: bool = False
    # True if the customer has to agree to the candidate or the quantity first.
    is_suggestion: bool = False
    applies_to_each: bool = False
    # True if `qty` is to be divided among the candidates: "a dozen bagels, mixed".
    is_assortment: bool = False
    # The text of a negated name. It can be a removal, a wish, or a correction that lacks a comma.
    negation: str = ""
    # True if `qty` counts packs, and not the units in them.
    counts_packs: bool = False
    # True for "half plain", which takes half of an open request's quantity.
    is_half: bool = False
    # True for the units of an open request that an answer left unassigned.
    is_remainder: bool = False


def is_omitted_ingredient(tokens: Sequence[Token]) -> bool:
    """True for "without sugar", although "sugar" is a word of the name "Sugar donut"."""
    has_partial_name = any(token.name and not token.name.is_full_name for token in tokens[1:2])
    return has_partial_name and tokens[0].cues >= {Cue.RESTRICTION, Cue.REMOVE}


def demote_modifiers(clause: Sequence[Token]) -> list[Token]:
    """Turn a name that describes another product ("latte with chocolate") into a detail."""
    tokens = list(clause)
    head_index = None
    for index, token in enumerate(clause):
        if token.name is None:
            continue
        head = None if head_index is None else tokens[head_index].name
        between = tokens[0 if head_index is None else head_index + 1 : index]
        is_counted = any(item.is_quantity or item.has_cue(Cue.HALF) for item in between)
        if has_cue(between, Cue.WITH) and (head or is_counted or between[0].has_cue(Cue.WITH)):
            is_plain_count = head is None and (between[-1].number or 0) > 1
            is_item = is_plain_count or (token.name.is_full_name and between[-1].is_quantity)
        elif (head or is_counted) and is_omitted_ingredient(tokens[index - 1 : index + 1]):
            is_item = False
        else:
            is_item = head is None or is_counted or has_cue(clause, Cue.SWAP)
        if is_item:
            head_index = index
        elif head and head_index is not None and not between and not head.is_full_name:
            tokens[head_index] = replace(tokens[head_index], name=None, is_detail=True)
            head_index = index
        else:
            tokens[index] = replace(token, name=None, is_detail=True)
    return tokens


def find_phrase_start(tokens: Sequence[Token], name_index: int) -> int:
    """Return where the noun phrase starts: at "two" in "two more of the large cakes"."""
    start = name_index
    while start > 0 and is_modifier(tokens[start - 1]):
        start -= 1
    return start - 1 if start > 0 and tokens[start - 1].is_quantity else start


def is_modifier(token: Token) -> bool:
    if token.is_quantity or token.has_cue(Cue.TIME, Cue.REMOVE):
        return False
    is_adjective = token.is_detail or has_intent([token], Intent.PRAISE, Intent.ACKNOWLEDGEMENT)
    return is_adjective or token.has_cue(
        Cue.LINK, Cue.PACK, Cue.ASSORTMENT, Cue.MORE, Cue.LESS, Cue.RESTRICTION
    )


def parse_items(tokens: Sequence[Token], language: str) -> list[ItemRequest]:
    names = {index: token.name for index, token in enumerate(tokens) if token.name}
    starts = [find_phrase_start(tokens, index) for index in names]
    has_trailing_quantities = (
        tokens[starts[0]].number is None and read_trailing_quantity(tokens, max(names)) is not None
    )
    requests: list[ItemRequest] = []
    for index, start, stop in zip(names, starts, [*starts[1:], len(tokens)], strict=True):
        name = names[index]
        qty = read_quantity(tokens[start])
        if has_trailing_quantities:
            qty, start = read_trailing_quantity(tokens, index), index
        neighbors = [*tokens[start:index], *select_complement(tokens[index + 1 : stop])]
        # A counted product after another one is outside the scope of that one's verb.
        offset = start if requests and qty else 0
        request = ItemRequest(
            product_ids=[product.id for product in name.products],
            qty=qty,
            operation=select_operation(
                tokens[offset:], index - offset, tokens[start].number is not None
            ),
            note=quote_wish(tokens[start:index], tokens[index], tokens[index + 1 : stop]),
            uncounted_note=quote_wish(
                remove_quantity(tokens[start:index]), tokens[index], tokens[index + 1 : stop]
            ),
            is_named=True,
            is_partial_name=not name.is_full_name,
            is_plural=is_plural(tokens[index], name, language),
            is_suggestion=not name.is_full_name and has_unknown_word(neighbors),
            applies_to_each=has_cue(tokens, Cue.EACH),
            is_assortment=has_cue(tokens[start:stop], Cue.ASSORTMENT),
            negation=quote_remark(tokens) if has_cue(tokens[:start], Cue.NEGATION) else "",
            counts_packs=has_cue(tokens[start:stop], Cue.PACK)
            or has_pack_word(tokens[index], language),
            is_half=has_cue(tokens[start:index], Cue.HALF),
        )
        requests.append(request)
    if has_cue(tokens, Cue.SWAP) and len(requests) > 1:
        requests[0].operation, requests[1].operation = Operation.REMOVE, Operation.ADD
    elif has_cue(tokens, Cue.SWAP):
        requests[0].replaced_qty = next(
            filter(None, (token.number for token in tokens[: starts[0]])), None
        )
    elif len(requests) == 1:
        requests[0].part_qty = read_part_quantity(tokens[: min(names)], requests[0])
        requests[0].part_note = quote_remark(tokens) if has_cue(tokens, Cue.NOTE) else ""
    return requests


def read_part_quantity(head: Sequence[Token], request: ItemRequest) -> int | None:
    """Read the count in "two of them almond", but not in "two of those brownies"."""
    has_determiner = any(token.cues >= {Cue.LINK, Cue.PLURAL_PRONOUN} for token in head[-1:])
    is_new_item = has_determiner and (request.is_plural or not request.is_partial_name)
    if is_new_item or request.operation not in (Operation.SET, Operation.REPLACE):
        return None
    if has_cue(head, Cue.SINGLE_PART):
        return 1
    for index, token in enumerate(head):
        if token.is_quantity and has_cue(head[index + 1 :], Cue.PART, Cue.PLURAL_PRONOUN):
            return read_quantity(token)
    return None


def remove_quantity(modifiers: Sequence[Token]) -> list[Token]:
    return list(dropwhile(lambda token: token.is_quantity or token.has_cue(Cue.LINK), modifiers))


def read_quantity(token: Token) -> int | None:
    if token.number is not None:
        return token.number
    return 1 if token.is_quantity else None


def read_trailing_quantity(tokens: Sequence[Token], name_index: int) -> int | None:
    """Read "brownie x 2" and "change the brownies to 5", but not "the large one"."""
    is_correction = has_cue(tokens, Cue.SWAP, Cue.CORRECTION)
    for distance, token in enumerate(tokens[name_index + 1 :]):
        if token.number is not None:
            return None if token.has_cue(Cue.PRONOUN) and not distance else token.number
        if token.name or token.is_detail or not (is_correction or token.has_cue(Cue.LINK)):
            break
    return None


def select_complement(tail: Sequence[Token]) -> list[Token]:
    """Return the word that completes a name: "tart tatin", "tarta de fresa"."""
    return [token for token in tail if not token.has_cue(Cue.LINK)][:1]


def is_plural(token: Token, name: NameMatch, language: str) -> bool:
    name_words = split_words(name.products[0].name)
    return any(list_singulars(word, language) and word not in name_words for word in token.words)


def has_pack_word(token: Token, language: str) -> bool:
    matches = load_dialog_phrases(language, LOCALE_TOPIC).find_matches(token.words)
    return any(match.label == Cue.PACK for match in matches)


def select_operation(tokens: Sequence[Token], name_index: int, has_number: bool) -> Operation:
    verb_cues = (Cue.WANT, Cue.ADD, Cue.REMOVE, Cue.NEGATION, Cue.CORRECTION, Cue.SWAP, Cue.ONLY)
    verbs = [token for token in tokens[:name_index] if token.has_cue(*verb_cues)][-1:]
    # "No 3 brownies" lacks a comma after "no".
    is_negated = has_cue(verbs, Cue.NEGATION) and not has_number
    if is_negated or has_cue(verbs, Cue.REMOVE) or has_cue(tokens, Cue.LESS):
        has_other_object = has_cue(tokens[name_index:], Cue.LESS) and has_detail(
            tokens[name_index:]
        )
        return Operation.SET if has_other_object else Operation.REMOVE
    if has_cue(verbs, Cue.CORRECTION) and not has_cue(
        tokens[tokens.index(verbs[0]) :], Cue.MORE, Cue.ONLY
    ):
        return Operation.REPLACE
    if has_cue(tokens[:name_index], Cue.ADD, Cue.MORE) or (
        has_cue(tokens, Cue.MORE) and not has_detail(tokens[name_index:])
    ):
        return Operation.ADD
    if has_cue(tokens, Cue.ONLY):
        return Operation.KEEP_ONLY
    return Operation.REPLACE if has_cue(tokens, Cue.CORRECTION, Cue.SWAP) else Operation.SET


def split_tail(tail: Sequence[Token]) -> tuple[Sequence[Token], Sequence[Token]]:
    """Divide the words after a name into those about the product and those about the order."""
    index = next((index for index, token in enumerate(tail) if token.has_cue(Cue.TIME)), len(tail))
    while index > 0 and not tail[index - 1].is_detail:
        index -= 1
    return tail[:index], tail[index:]


def quote_wish(modifiers: Sequence[Token], name: Token, tail: Sequence[Token]) -> str:
    tokens = [*modifiers, name, *split_tail(tail)[0]]
    return quote_tokens(tokens) if has_detail(tokens) else ""
