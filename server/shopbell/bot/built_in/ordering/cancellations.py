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
from shopbell.bot.language.answers import (
    find_position,
    label_answer,
    parse_yes_no,
    select_by_position,
)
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
        and not has_name(tokens)
        and not is_qualified(tokens[0].sentence, tokens, session.language)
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
    if parse_yes_no(text, session.language) is False or has_cue(tokens, Cue.KEEP):
        session.tools.clear_question()
        return session.render_text("order_kept")
    if not (numbers := select_cancelled_numbers(text, tokens, session)):
        return None
    session.tools.clear_question()
    if session.state.replacement is not None:
        return replace_order(numbers[0], session.state.replacement, session)
    refusals = [cancel_order(session.tools, number) for number in numbers]
    return " ".join(filter(None, dict.fromkeys(refusals)))


def select_cancelled_numbers(
    text: str, tokens: Sequence[Token], session: OrderSession
) -> list[int]:
    numbers, words = session.state.cancellable_numbers, split_words(text)
    if parse_yes_no(text, session.language):
        return numbers if len(numbers) == 1 else []
    if is_qualified(text, tokens, session.language):
        return []
    named_numbers = [number for number in numbers if str(number) in words]
    if len(numbers) == 1:
        return numbers if has_cue(tokens, Cue.CANCEL) else named_numbers
    if has_cue(tokens, Cue.EACH):
        return numbers
    return named_numbers or select_by_position(numbers, find_position(words, session.language))


def is_qualified(text: str, tokens: Sequence[Token], language: str) -> bool:
    """True if `text` has a question, a condition or a word that could take back a cancellation."""
    _, other_words = label_answer(text, language)
    has_unknown_word = any(
        token.is_unknown
        and token.words[0] in other_words
        and not find_position(token.words, language)
        and token.words[0].isalpha()
        for token in tokens
    )
    return (
        has_unknown_word
        or has_question_mark(text)
        or has_intent(tokens, Intent.QUESTION, Intent.CONDITION, Intent.PRICE)
        or has_cue(tokens, Cue.NEGATION, Cue.POSTPONE, Cue.INQUIRY, Cue.PAID)
        or "booking" in collect_topics(tokens)
    )


def replace_order(number: int, cart: Cart, session: OrderSession) -> str:
    """Cancel order `number` and continue with `cart`, if both are still possible."""
    if not any(map(is_replaceable, select_orders(session.orders, number))):
        # This returns the refusal, or the status of an order that is already cancelled.
        return cancel_order(session.tools, number)
    if not session.checkout.can_supply(cart):
        return forward_amendment(number, session)
    session.state = SessionState(open_requests=session.state.replacement_requests)
    return cancel_order(session.tools, number, steps.apply_changes(OrderMessage(), session, cart))


def is_replaceable(order: Order) -> bool:
    return order.status in UNPAID_STATUSES and not order.has_receipt_to_check


def forward_amendment(number: int, session: OrderSession) -> str:
    session.turn.forward_to_owner()
    return session.render_text("amendment_forwarded", number=number)
