"""Messages about a placed order: its status, its payment and its cancellation."""

from collections.abc import Sequence

from shopbell.bot.built_in.ordering.cues import Cue
from shopbell.bot.built_in.ordering.session import OrderSession
from shopbell.bot.built_in.ordering.tokens import (
    Token,
    collect_topics,
    has_cue,
    has_intent,
    has_name,
    has_unknown_word,
)
from shopbell.bot.language.answers import find_position, parse_yes_no, select_by_position
from shopbell.bot.language.labels import Intent
from shopbell.bot.orders.cart import OrderQuestion
from shopbell.bot.orders.placed_orders import cancel_order, get_order_status, select_orders
from shopbell.core.sentences import has_question_mark
from shopbell.models.order import UNPAID_STATUSES, Order, OrderStatus
from shopbell.services.orders.texts import format_items
from shopbell.services.payments.lifecycle import render_payment_request
from shopbell.services.words import split_words

CHANGE_CUES = (Cue.REMOVE, Cue.LESS, Cue.SWAP, Cue.CORRECTION)
STATUS_CUES = (Cue.STATUS, Cue.ARRIVAL, Cue.SUMMARY)
AFTER_SALE_CUES = (
    *CHANGE_CUES,
    *STATUS_CUES,
    Cue.CANCEL,
    Cue.ABANDON,
    Cue.OWN_ORDER,
    Cue.PAID,
    Cue.HOW_TO_PAY,
)


def answer_after_sale(tokens: Sequence[Token], session: OrderSession) -> str | None:
    """Answer one sentence, or return None if it is about none of the customer's orders."""
    if not has_cue(tokens, *AFTER_SALE_CUES) or collect_topics(tokens) & {"booking", "refund"}:
        return None
    number = find_order_number(tokens[0].sentence, session.orders)
    if not (orders := select_orders(session.orders, number)):
        return None
    is_named = number is not None or has_cue(tokens, Cue.OWN_ORDER)
    is_bare = not has_unknown_word(tokens)
    is_unpaid = orders[0].status in UNPAID_STATUSES
    if has_cue(tokens, Cue.PAID, Cue.HOW_TO_PAY) and not has_cue(tokens, Cue.NEGATION, Cue.CANCEL):
        return answer_payment(tokens, orders[0], session)
    # Without a number, "my order" is the one being taken.
    if (
        session.has_draft
        and session.is_asking
        and number is None
        and not has_cue(tokens, Cue.STATUS)
    ):
        return None
    if has_cue(tokens, Cue.CANCEL, Cue.ABANDON) and (is_named or (is_bare and is_unpaid)):
        return answer_cancellation(tokens, orders, is_named, session)
    if is_unpaid and not session.has_draft and is_item_change(tokens, is_named):
        return ask_to_cancel(orders[:1], "ask_to_reorder", session)
    if (has_cue(tokens, *STATUS_CUES) and (is_named or is_bare)) or is_bare_reference(tokens):
        return answer_status(tokens, orders[0], number, session)
    return None


def find_order_number(text: str, orders: Sequence[Order]) -> int | None:
    words = split_words(text)
    return next((order.number for order in orders if str(order.number) in words), None)


def is_bare_reference(tokens: Sequence[Token]) -> bool:
    """True for "what about my order?"."""
    has_other_subject = any(token.is_detail or token.name for token in tokens)
    has_request = has_cue(tokens, Cue.PICKUP, Cue.DELIVERY, *CHANGE_CUES)
    return has_cue(tokens, Cue.OWN_ORDER) and not (has_other_subject or has_request)


def is_item_change(tokens: Sequence[Token], is_named: bool) -> bool:
    has_item = is_named or has_name(tokens) or any(token.number for token in tokens)
    has_other_subject = any(token.is_detail or token.has_cue(Cue.ADDRESS) for token in tokens)
    return has_cue(tokens, *CHANGE_CUES) and has_item and not has_other_subject


def answer_status(
    tokens: Sequence[Token], order: Order, number: int | None, session: OrderSession
) -> str:
    status = get_order_status(session.tools, number)
    # Only the owner knows when a paid order will be ready.
    if has_cue(tokens, Cue.ARRIVAL) and order.status is OrderStatus.PAID:
        return f"{status} {session.turn.forward_to_owner().text}".strip()
    return status


def answer_payment(tokens: Sequence[Token], order: Order, session: OrderSession) -> str | None:
    is_due = order.status is OrderStatus.AWAITING_PAYMENT and not order.has_receipt_to_check
    instructions = session.turn.context.business.payment_instructions
    if has_cue(tokens, Cue.PAID):
        if order.status not in (*UNPAID_STATUSES, OrderStatus.PAID):
            return None
        status = get_order_status(session.tools, order.number)
        return session.render_text("ask_for_receipt", number=order.number) if is_due else status
    if not (is_due and instructions) or session.has_draft:
        return None
    return render_payment_request(session.turn.localizer, order.total, order.currency, instructions)


def answer_cancellation(
    tokens: Sequence[Token], orders: list[Order], is_named: bool, session: OrderSession
) -> str | None:
    if has_intent(tokens, Intent.CONDITION):
        return None
    is_certain = (
        is_named
        and has_cue(tokens, Cue.CANCEL)
        and not (has_name(tokens) or has_cue(tokens, Cue.NEGATION, Cue.POSTPONE, Cue.INQUIRY))
        and not (has_question_mark(tokens[0].sentence) or has_intent(tokens, Intent.QUESTION))
        and not any(token.is_unknown and token.words[0].isalpha() for token in tokens)
    )
    if len(orders) == 1 and (is_certain or orders[0].status not in UNPAID_STATUSES):
        return cancel_order(session.tools, orders[0].number)
    return ask_to_cancel(
        orders, "ask_to_cancel" if len(orders) == 1 else "ask_which_order", session
    )


def ask_to_cancel(orders: list[Order], template: str, session: OrderSession) -> str:
    orders = sorted(orders, key=lambda order: order.number)
    session.state.cancellable_numbers = [order.number for order in orders]
    names = [f"#{order.number} ({format_items(order)})" for order in orders]
    options = session.turn.localizer.format_list(names, "or")
    return session.ask_question(OrderQuestion.CANCELLATION, template, orders=options)


def answer_cancellation_choice(
    text: str, tokens: Sequence[Token], session: OrderSession
) -> str | None:
    """Read the answer to "shall I cancel it?" or "which one?"."""
    numbers = session.state.cancellable_numbers
    answer = parse_yes_no(text, session.language)
    if answer is False or has_cue(tokens, Cue.KEEP):
        session.tools.clear_question()
        return session.render_text("order_kept")
    if has_question_mark(text) or has_cue(tokens, Cue.NEGATION, Cue.PAID):
        return None
    words = split_words(text)
    chosen_numbers = [number for number in numbers if str(number) in words]
    position = find_position(words, session.language)
    is_agreed = answer or (has_cue(tokens, Cue.CANCEL) and not collect_topics(tokens) & {"booking"})
    if has_cue(tokens, Cue.EACH) or (is_agreed and len(numbers) == 1):
        chosen_numbers = numbers
    elif position:
        chosen_numbers = select_by_position(numbers, position) or chosen_numbers
    if not chosen_numbers:
        return None
    session.tools.clear_question()
    refusals = [cancel_order(session.tools, number) for number in chosen_numbers]
    return " ".join(filter(None, dict.fromkeys(refusals)))
