"""What a customer's message says about the order. Parsing reads no cart and changes nothing."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import dropwhile

from shopbell.bot.built_in.labels import Intent
from shopbell.bot.built_in.ordering import clauses
from shopbell.bot.built_in.ordering.addresses import find_address
from shopbell.bot.built_in.ordering.cues import EDIT_CUES, FULFILMENT_CUES, Cue
from shopbell.bot.built_in.ordering.items import (
    ItemRequest,
    Operation,
    parse_items,
    read_quantity,
    select_operation,
    split_tail,
)
from shopbell.bot.built_in.ordering.tokens import (
    Token,
    has_cue,
    has_detail,
    has_intent,
    has_name,
    quote_tokens,
)
from shopbell.bot.language.answers import find_position, parse_yes_no
from shopbell.bot.orders.cart import CartNote, Fulfilment, OrderQuestion
from shopbell.core.sentences import has_question_mark

TIME_SUBJECT = "time"
# In tokens. A longer remark after an address is a note.
MAX_ADDRESS_LINE_LENGTH = 4
ORDER_CUES = (Cue.SUMMARY, Cue.DONE, Cue.POSTPONE, Cue.ABANDON, Cue.CANCEL, Cue.CLEAR_NOTE)
CORRECTION_CUES = (Cue.CORRECTION, Cue.SWAP, Cue.NEGATION, Cue.FILLER)
WISH_CUES = (Cue.WITH, Cue.RESTRICTION, Cue.NEGATION, Cue.OPTION, Cue.MEASURE)
NOTE_CUES = (*WISH_CUES, Cue.NOTE, Cue.TIME, Cue.CORRECTION, Cue.LESS)


@dataclass
class OrderMessage:
    items: list[ItemRequest] = field(default_factory=list)
    # The quantity of each thing that matches no product, by the customer's words for it.
    unknown_items: dict[str, int] = field(default_factory=dict)
    # The chosen option, counted from 1, or from the end if negative.
    position: int | None = None
    fulfilment: Fulfilment | None = None
    address: str = ""
    notes: list[CartNote] = field(default_factory=list)
    has_dietary_need: bool = False
    is_correction: bool = False
    # Those of ORDER_CUES that the message has.
    cues: set[Cue] = field(default_factory=set)
    # The values of the clauses that are only a yes or a no.
    answers: set[bool] = field(default_factory=set)
    questions: list[str] = field(default_factory=list)
    has_other_remarks: bool = False

    @property
    def has_changes(self) -> bool:
        has_details = self.fulfilment or self.notes or Cue.CLEAR_NOTE in self.cues
        return bool(self.items or self.position or has_details)


class MessageParser:
    def __init__(self, language: str, question: str | None, has_draft: bool) -> None:
        """`question` names the order question that the bot has just asked."""
        self.language = language
        self.question = question
        self.has_draft = has_draft
        self.message = OrderMessage()

    @property
    def is_ordering(self) -> bool:
        return self.question is not None or bool(self.message.items)

    def parse_sentences(self, sentences: list[list[Token]]) -> OrderMessage:
        for tokens in sentences:
            self.message.is_correction |= has_cue(tokens, *CORRECTION_CUES)
            is_expected = self.question == OrderQuestion.ADDRESS or (
                self.question == OrderQuestion.FULFILMENT and has_cue(tokens, Cue.DELIVERY)
            )
            if indexes := find_address(tokens, is_expected):
                self.parse_clauses(tokens[: indexes.start])
                address = quote_tokens(tokens[indexes.start : indexes.stop])
                self.message.address = ", ".join(filter(None, [self.message.address, address]))
                self.message.fulfilment = Fulfilment.DELIVERY
                self.parse_clauses(tokens[indexes.stop :])
            else:
                self.parse_clauses(tokens)
        self.resolve_breakdown()
        return self.message

    def parse_clauses(self, tokens: Sequence[Token]) -> None:
        """A clause without a verb of its own continues the question or request before it."""
        is_marked = bool(tokens) and has_question_mark(tokens[0].sentence)
        is_asking = is_marked and not has_cue(tokens, Cue.PLEASE, *clauses.REQUEST_CUES)
        all_clauses = clauses.split_clauses(tokens)
        if self.question and any(map(clauses.is_inquiry, all_clauses)):
            is_asking = False
        question_parts = []
        for clause in all_clauses:
            if self.parse_dialog_control(clause):
                continue
            if clauses.is_inquiry(clause):
                is_asking = True
            elif has_cue(clause, *clauses.REQUEST_CUES, Cue.POLITE_QUESTION):
                is_asking = False
            if is_asking:
                question_parts.append(quote_tokens(clause))
            else:
                self.parse_statement(clause)
        if question_parts:
            self.message.questions.append(", ".join(question_parts) + "?" * is_marked)

    def parse_dialog_control(self, clause: Sequence[Token]) -> bool:
        """Read a yes, a no, or a request about the whole order. Return whether it was one."""
        cues = {cue for cue in ORDER_CUES if has_cue(clause, cue)}
        if has_intent(clause, Intent.PRICE) and not has_cue(clause, *FULFILMENT_CUES):
            cues.add(Cue.SUMMARY)
        if cues and not has_name(clause) and not any(token.is_unknown for token in clause):
            self.message.cues |= cues
            return not any(token.number for token in clause)
        if (answer := parse_yes_no(quote_tokens(clause), self.language)) is not None:
            self.message.answers.add(answer)
        return answer is not None and not has_cue(clause, Cue.WANT)

    def parse_statement(self, clause: Sequence[Token]) -> None:
        self.parse_fulfilment(clause)
        self.message.has_dietary_need |= clauses.has_dietary_need(clause)
        if has_cue(clauses.select_head(clause), Cue.NOTE) and not clauses.is_request(clause):
            self.add_note(clause)
        elif has_name(clause):
            self.parse_named_items(clause)
        elif not (self.parse_position(clause) or self.parse_unnamed_item(clause)):
            self.parse_remark(clause)

    def parse_fulfilment(self, clause: Sequence[Token]) -> None:
        for index, token in enumerate(clause):
            if token.has_cue(*FULFILMENT_CUES):
                is_negated = has_cue(clause[:index][-1:], Cue.NEGATION, Cue.REMOVE)
                # "No pickup" is nearly always "no, pickup".
                is_pickup = token.has_cue(Cue.PICKUP) or is_negated
                self.message.fulfilment = Fulfilment.PICKUP if is_pickup else Fulfilment.DELIVERY
                return

    def parse_named_items(self, clause: Sequence[Token]) -> None:
        is_ordering = self.is_ordering or (self.has_draft and has_cue(clause, Cue.NEGATION))
        if not (clauses.is_request(clause) or clauses.is_item_list(clause, is_ordering)):
            self.parse_remark(clause)
            return
        items = parse_items(clause, self.language)
        is_addition = clause[0].is_conjunction and not self.message.items
        if is_addition and items[0].operation is Operation.SET and items[0].qty:
            items[0].operation = Operation.ADD
        self.message.items += items
        last_name_index = max(index for index, token in enumerate(clause) if token.name)
        self.add_note(split_tail(clause[last_name_index + 1 :])[1])

    def parse_position(self, clause: Sequence[Token]) -> bool:
        words = [word for token in clause for word in token.words]
        position = find_position(words, self.language)
        if position is None or not (self.is_ordering or has_cue(clause, Cue.WANT, Cue.PLEASE)):
            return False
        if self.question not in (None, OrderQuestion.CLARIFICATION, OrderQuestion.ITEMS):
            return False
        self.message.position = position
        return True

    def parse_unnamed_item(self, clause: Sequence[Token]) -> bool:
        """Read "make it three", "one more" or "I'll take it for Saturday"."""
        index = next((i for i, token in enumerate(clause) if token.has_cue(Cue.TIME)), len(clause))
        head = clause[:index]
        quantities = [
            token for token in head if token.is_quantity and not clauses.is_pronoun(token, head)
        ]
        has_verb = has_cue(head, *clauses.REQUEST_CUES)
        has_object = has_cue(head, Cue.PRONOUN, Cue.EACH) and not has_cue(head, *FULFILMENT_CUES)
        if has_detail(head) or not (quantities or has_object):
            return False
        if not (has_verb or has_cue(head, Cue.PLEASE) or self.is_ordering):
            return False
        if not quantities and not (has_cue(head, Cue.EACH, Cue.WANT, Cue.ADD, Cue.REMOVE)):
            return False
        # In "three, not two" and "one decaf and one not", the negated part changes nothing.
        if (
            self.message.items
            and has_cue(head, Cue.NEGATION, Cue.REMOVE)
            and not has_cue(head, Cue.CORRECTION)
        ):
            return True
        request = ItemRequest(
            qty=read_quantity(quantities[-1]) if quantities else None,
            operation=select_operation(head, len(head), bool(quantities)),
            applies_to_each=has_cue(head, Cue.EACH),
        )
        self.message.items.append(request)
        object_index = max(
            i
            for i, token in enumerate(head)
            if token in quantities or token.has_cue(Cue.PRONOUN, Cue.EACH)
        )
        self.add_note(clause[object_index + 1 :])
        return True

    def parse_remark(self, clause: Sequence[Token]) -> None:
        if not (has_detail(clause) or has_name(clause)) or has_intent(clause, Intent.GOODBYE):
            return
        noun_phrase = list(
            dropwhile(lambda token: not (token.is_quantity or token.is_detail), clause)
        )
        is_thing = (
            len(noun_phrase) > 1
            and noun_phrase[0].is_quantity
            and noun_phrase[1].is_unknown
            and not has_cue(clause[: -len(noun_phrase)], *WISH_CUES, Cue.PRONOUN)
        )
        is_note = has_cue(clause, *NOTE_CUES, *EDIT_CUES) or clauses.has_dietary_need(clause)
        if is_thing:
            text = quote_tokens(trim_tokens(noun_phrase))
            self.message.unknown_items[text] = read_quantity(noun_phrase[0]) or 0
        elif self.message.address and not is_note and len(clause) <= MAX_ADDRESS_LINE_LENGTH:
            self.message.address += f", {quote_tokens(clause)}"
        elif is_note or self.message.items or self.message.address:
            self.add_note(clause)
        else:
            self.message.has_other_remarks = True

    def add_note(self, tokens: Sequence[Token]) -> None:
        if text := quote_tokens(trim_tokens(tokens)):
            is_time = has_cue(tokens, Cue.TIME) and not any(token.is_unknown for token in tokens)
            self.message.notes.append(CartNote(text=text, subject=TIME_SUBJECT if is_time else ""))

    def resolve_breakdown(self) -> None:
        """In "two cakes, one vanilla and one plain", the parts add up to what was ordered."""
        message = self.message
        total = sum(item.qty or 1 for item in message.items)
        is_balanced = total > 1 and sum(message.unknown_items.values()) == total
        if is_balanced and len(message.unknown_items) != len(message.items):
            if len(message.unknown_items) > 1:
                message.notes += [CartNote(text=text) for text in message.unknown_items]
            message.unknown_items = {}


def trim_tokens(tokens: Sequence[Token]) -> list[Token]:
    """Drop the conjunctions and fillers before a remark, and everything after its last detail."""
    trimmed = list(
        dropwhile(
            lambda token: token.is_conjunction or token.has_cue(Cue.FILLER, Cue.PLEASE), tokens
        )
    )
    if not (has_detail(trimmed) or has_name(trimmed)):
        return []
    while trimmed[-1].has_cue(Cue.PLEASE, Cue.FILLER) or Intent.THANKS in trimmed[-1].intents:
        trimmed.pop()
    return trimmed
