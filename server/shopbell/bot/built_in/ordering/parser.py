"""Conversion of tokenized sentences to an OrderMessage. It reads no cart."""

from collections.abc import Sequence
from itertools import chain, takewhile

from shopbell.bot.built_in.ordering import clauses
from shopbell.bot.built_in.ordering.addresses import find_address
from shopbell.bot.built_in.ordering.cues import FULFILMENT_CUES, Cue
from shopbell.bot.built_in.ordering.inscriptions import find_inscription
from shopbell.bot.built_in.ordering.item_relations import (
    assign_replacement,
    mark_separate_items,
    resolve_breakdown,
)
from shopbell.bot.built_in.ordering.items import (
    ItemRequest,
    Operation,
    parse_items,
    read_quantity,
    select_operation,
    split_tail,
)
from shopbell.bot.built_in.ordering.message import OrderMessage
from shopbell.bot.built_in.ordering.remarks import parse_remark
from shopbell.bot.built_in.ordering.tokens import (
    Token,
    collect_topics,
    has_cue,
    has_detail,
    has_intent,
    has_name,
    has_unknown_word,
    quote_tokens,
)
from shopbell.bot.language.answers import find_position, is_instruction, parse_yes_no
from shopbell.bot.language.labels import Intent
from shopbell.bot.orders.cart import Fulfilment, OrderQuestion
from shopbell.core.sentences import has_question_mark

ORDER_CUES = (Cue.SUMMARY, Cue.DONE, Cue.POSTPONE, Cue.ABANDON, Cue.CANCEL, Cue.CLEAR_NOTE)
CORRECTION_CUES = (Cue.CORRECTION, Cue.SWAP, Cue.NEGATION, Cue.FILLER)
GROUP_CUES = (Cue.EACH, Cue.ASSORTMENT)
HEAD_END_CUES = (*CORRECTION_CUES, *FULFILMENT_CUES)


class MessageParser:
    def __init__(self, language: str, question: str | None, has_draft: bool) -> None:
        """`question` names the order question that the bot has just asked."""
        self.language = language
        self.question = question
        self.has_draft = has_draft
        self.message = OrderMessage()
        # True while the current sentence has a "please", which makes all of it a request.
        self.is_polite = False
        # The words of each yes or no since the last item: "wait, no".
        self.interjections: list[Token] = []
        # The products that the last question of this message names.
        self.asked_items: list[ItemRequest] = []
        # The counted products after an unknown verb in the current sentence.
        self.skipped_items: list[ItemRequest] = []

    @property
    def is_ordering(self) -> bool:
        message = self.message
        has_items = message.items or message.unknown_items or Cue.REPEAT in message.cues
        return bool(self.question or self.is_polite or has_items)

    def parse_sentences(self, sentences: list[list[Token]]) -> OrderMessage:
        for tokens in sentences:
            self.is_polite = has_cue(tokens, Cue.PLEASE)
            self.skipped_items = []
            self.parse_inscription(tokens)
        resolve_breakdown(self.message)
        mark_separate_items(self.message)
        return self.message

    def parse_inscription(self, tokens: Sequence[Token]) -> None:
        """Read an inscription, if there is one, and then the tokens around it."""
        if not (indexes := find_inscription(tokens)):
            self.parse_address(tokens)
            return
        self.is_polite = True
        self.message.inscription = quote_tokens(tokens[indexes.start : indexes.stop])
        head = tokens[: indexes.start]
        # The "can you" or "put" before an inscription is no request of its own.
        while head and not (
            head[-1].is_detail or head[-1].name or head[-1].has_cue(*HEAD_END_CUES)
        ):
            head = head[:-1]
        self.parse_address(head)
        self.parse_address(tokens[indexes.stop :])

    def parse_address(self, tokens: Sequence[Token]) -> None:
        """Read an address, if there is one, and then the tokens around it."""
        is_expected = self.question == OrderQuestion.ADDRESS or (
            self.question == OrderQuestion.FULFILMENT and has_cue(tokens, Cue.DELIVERY)
        )
        if not (tokens and (indexes := find_address(tokens, is_expected))):
            self.parse_clauses(tokens)
            return
        self.parse_clauses(tokens[: indexes.start])
        address = quote_tokens(tokens[indexes.start : indexes.stop])
        self.message.address = ", ".join(filter(None, [self.message.address, address]))
        self.message.fulfilment = Fulfilment.DELIVERY
        self.parse_clauses(tokens[indexes.stop :])

    def parse_clauses(self, tokens: Sequence[Token]) -> None:
        """A clause without a verb of its own continues the question or request before it."""
        all_clauses = clauses.split_clauses(tokens)
        is_marked = bool(tokens) and has_question_mark(tokens[0].sentence)
        is_mark_explained = (
            has_cue(tokens, Cue.PLEASE, *clauses.REQUEST_CUES)
            or (self.question and any(map(clauses.is_inquiry, all_clauses)))
            or (self.message.items and has_cue(tokens, Cue.WITH, Cue.OTHER))
        )
        is_asking = is_marked and not is_mark_explained
        question_clauses = []
        for clause in all_clauses:
            self.message.is_correction |= has_cue(clause[:-1] or clause, *CORRECTION_CUES)
            if self.parse_dialog_control(clause):
                continue
            if clauses.is_inquiry(clause):
                is_asking = True
            elif has_cue(clause, *clauses.REQUEST_CUES, Cue.POLITE_QUESTION, Cue.PLEASE):
                is_asking = False
            if is_asking:
                question_clauses.append(clause)
                self.asked_items = parse_items(clause, self.language) if has_name(clause) else []
            else:
                self.parse_statement(clause)
        self.add_question(question_clauses, is_marked)

    def add_question(self, question_clauses: list[list[Token]], is_marked: bool) -> None:
        tokens = list(chain(*question_clauses))
        has_request = has_intent(tokens, *clauses.INQUIRY_INTENTS) or has_cue(
            tokens, Cue.POLITE_QUESTION, Cue.HOW_TO_PAY
        )
        if tokens and (is_marked or has_request or collect_topics(tokens)):
            text = ", ".join(map(quote_tokens, question_clauses))
            self.message.questions.append(f"{text}?" if is_marked else text)
        elif tokens:
            self.message.has_other_remarks = True

    def parse_dialog_control(self, clause: Sequence[Token]) -> bool:
        """Read a yes, a no, or a request about the whole order. Return whether it was one."""
        cues = {cue for cue in ORDER_CUES if has_cue(clause, cue)}
        if has_intent(clause, Intent.PRICE) and not has_cue(clause, *FULFILMENT_CUES):
            cues.add(Cue.SUMMARY)
        # A longer phrase postpones whatever follows it: "let me ask my wife".
        is_postponed = any(token.has_cue(Cue.POSTPONE) and len(token.words) > 2 for token in clause)
        if cues and not has_name(clause) and (is_postponed or not has_unknown_word(clause)):
            self.message.cues |= cues
            return not any(token.number or token.has_cue(Cue.PICKUP) for token in clause)
        if (answer := parse_yes_no(quote_tokens(clause), self.language)) is not None:
            self.message.answers.add(answer)
            self.message.is_instruction |= is_instruction(clause[0].sentence, self.language)
        if all(token.has_cue(Cue.NEGATION, Cue.FILLER) for token in clause):
            self.interjections += clause
        return answer is not None and not has_cue(clause, Cue.WANT)

    def parse_statement(self, clause: Sequence[Token]) -> None:
        self.parse_fulfilment(clause)
        self.message.cues |= {cue for cue in (Cue.REPEAT, Cue.SAME_ADDRESS) if has_cue(clause, cue)}
        self.message.has_dietary_need |= clauses.has_dietary_need(clause)
        head = clauses.select_head(clause)
        is_edit = clauses.is_request(clause) or (
            has_name(clause) and has_cue(head, Cue.SINGLE_PART)
        )
        if has_cue(head, Cue.NOTE) and not is_edit:
            self.message.add_note(clause)
        elif has_name(clause):
            self.parse_named_items(clause)
        elif not (self.parse_position(clause) or self.parse_unnamed_item(clause)):
            parse_remark(clause, self.message)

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
            parse_remark(clause, self.message)
            if not (self.message.items or self.message.notes):
                items = parse_items(clause, self.language)
                self.skipped_items = [item for item in items if item.qty]
            return
        if clause[0].is_conjunction and not self.message.items:
            # "Wnat ten rolls and two coffees" must not order only the coffees.
            self.message.items += self.skipped_items
        items = parse_items(clause, self.language)
        if items[0].operation is Operation.SET:
            items[0].operation = self.infer_operation(items[0], clause)
        self.interjections = []
        # The verb of "remove the tart and the coffee" applies to both.
        follows_removal = any(
            item.operation is Operation.REMOVE for item in self.message.items[-1:]
        )
        is_coordinated = clause[0].is_conjunction and all(
            token.has_cue(Cue.LINK) or token.name or token.is_courtesy for token in clause
        )
        if follows_removal and is_coordinated:
            items[0].operation = Operation.REMOVE
        coordinated_items = self.message.items[:1] if clause[0].is_conjunction else []
        assign_replacement(coordinated_items + items)
        self.message.items += items
        last_name_index = max(index for index, token in enumerate(clause) if token.name)
        self.message.add_note(split_tail(clause[last_name_index + 1 :])[1])

    def infer_operation(self, item: ItemRequest, clause: Sequence[Token]) -> Operation:
        """Return the operation of an `item` without a verb, from the clauses before it."""
        if clause[0].is_conjunction:
            return Operation.ADD if item.qty and not self.message.items else Operation.SET
        head = [*self.interjections, *clauses.select_head(clause)]
        is_retracted = has_cue(head, Cue.NEGATION) and (
            self.message.items or has_cue(head, Cue.RETRACTION)
        )
        is_bare_name = item.qty is None and not has_cue(clause, Cue.WANT)
        is_restated = has_cue([*head, *clause], Cue.RETRACTION) and (
            is_bare_name
            or any(other.product_ids == item.product_ids for other in self.message.items)
        )
        return (
            Operation.REPLACE if is_retracted or (is_restated and not item.note) else Operation.SET
        )

    def parse_position(self, clause: Sequence[Token]) -> bool:
        words = [word for token in clause for word in token.words]
        position = find_position(words, self.language)
        if position is None or not (self.is_ordering or has_cue(clause, Cue.WANT)):
            return False
        if self.question not in (None, OrderQuestion.CLARIFICATION, OrderQuestion.ITEMS):
            return False
        self.message.position = position
        return True

    def parse_unnamed_item(self, clause: Sequence[Token]) -> bool:
        """Read "make it three", "one more" or "I'll take it for Saturday"."""
        head = list(takewhile(lambda token: not token.has_cue(Cue.TIME, Cue.WITH), clause))
        quantities = [
            token for token in head if token.is_quantity and not clauses.is_pronoun(token, head)
        ]
        pronouns = [token for token in head if token.has_cue(Cue.PRONOUN, *GROUP_CUES)]
        has_pronoun_request = (
            pronouns
            and has_cue(head, *GROUP_CUES, Cue.WANT, Cue.ADD, Cue.MORE, Cue.REMOVE, Cue.CORRECTION)
            and not has_cue(clause, *FULFILMENT_CUES, Cue.WITH)
        )
        if has_detail(head) or not (quantities or has_pronoun_request):
            return False
        if not self.can_change_quantity(clause, head):
            return False
        request = ItemRequest(
            qty=read_quantity(quantities[-1]) if quantities else None,
            operation=select_operation(head, len(head), bool(quantities)),
            applies_to_each=has_cue(head, Cue.EACH),
            is_plural=has_cue(head, Cue.PLURAL_PRONOUN),
            is_assortment=has_cue(head, Cue.ASSORTMENT),
            counts_packs=has_cue(head, Cue.PACK),
        )
        if len(self.asked_items) == 1 and has_cue(head, Cue.WANT) and not self.message.items:
            [asked_item] = self.asked_items
            request.product_ids = asked_item.product_ids
            request.is_suggestion = request.is_partial_name = asked_item.is_suggestion
        self.message.items.append(request)
        self.message.add_note(clause[clause.index((quantities or pronouns)[-1]) + 1 :])
        return True

    def can_change_quantity(self, clause: Sequence[Token], head: Sequence[Token]) -> bool:
        has_verb = has_cue(head, *clauses.REQUEST_CUES, Cue.MORE)
        if not self.message.items:
            # "One with oat milk" describes a unit that the order already has.
            is_description = has_cue(clause, Cue.WITH)
            is_bare = all(
                token.is_quantity or token.is_courtesy or Intent.ACKNOWLEDGEMENT in token.intents
                for token in clause
            )
            return has_verb or (not is_description and (self.is_ordering or is_bare))
        # In "three, not two", the negated number changes nothing.
        if has_cue(head, Cue.NEGATION, Cue.REMOVE) and not has_cue(
            head, Cue.CORRECTION, Cue.FILLER
        ):
            return False
        is_edit = self.message.is_correction or has_cue(head, Cue.MORE, *GROUP_CUES)
        return self.message.items[-1].qty is None or (is_edit and not has_cue(clause, Cue.WITH))
