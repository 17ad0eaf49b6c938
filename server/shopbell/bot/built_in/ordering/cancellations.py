"""Cancellation of a placed order, and the question that precedes an uncertain one."""

from collections.abc import Sequence

from shopbell.bot.built_in.ordering import steps
from shopbell.bot.built_in.ordering.cues import Cue
from shopbell.bot.built_in.ordering.message import OrderMessage
from shopbell.bot.built_in.ordering.session import OrderSession, SessionState
from shopbell.bot.built_in.ordering.tokens import (
    Token,
    collect_topics,
    has_cue,
    has_intent,
    has_name,
)
from shopbell.bot.language.answers import find_position, parse_yes_no, select_by_position
from shopbell.bot.language.labels import Intent
from shopbell.bot.orders.cart import Cart, OrderQuestion
from shopbell.bot.orders.placed_orders import cancel_order, select_orders
from shopbell.core.sentences import has_question_mark
from shopbell.models.order import UNPAID_STATUSES, Order
from shopbell.services.orders.texts import format_items
from shopbell.services.words import split_words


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
    if session.state.replacement is not None:
        return replace_order(chosen_numbers[0], session.state.replacement, session)
    refusals = [cancel_order(session.tools, number) for number in chosen_numbers]
    return " ".join(filter(None, dict.fromkeys(refusals)))


def replace_order(number: int, cart: Cart, session: OrderSession) -> str:
    """Cancel order `number` and continue with `cart`, unless the order has changed meanwhile."""
    orders = select_orders(session.orders, number)
    if not any(
        order.status in UNPAID_STATUSES and not order.has_receipt_to_check for order in orders
    ):
        return cancel_order(session.tools, number)
    session.state = SessionState(open_requests=session.state.replacement_requests)
    return cancel_order(session.tools, number, steps.apply_changes(OrderMessage(), session, cart))
