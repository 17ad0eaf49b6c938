"""Which placed order a sentence is about, and what it asks for."""

from collections.abc import Sequence

from shopbell.bot.built_in.ordering.cancellations import answer_cancellation, ask_to_cancel
from shopbell.bot.built_in.ordering.cues import FULFILMENT_CUES, Cue
from shopbell.bot.built_in.ordering.payments import (
    answer_payment,
    names_payment_method,
)
from shopbell.bot.built_in.ordering.session import OrderSession
from shopbell.bot.built_in.ordering.tokens import (
    Token,
    collect_topics,
    has_cue,
    has_name,
    has_unknown_word,
)
from shopbell.bot.orders.placed_orders import get_order_status, select_orders
from shopbell.models.order import UNPAID_STATUSES, Order, OrderStatus
from shopbell.services.words import split_words

CHANGE_CUES = (Cue.REMOVE, Cue.LESS, Cue.SWAP, Cue.CORRECTION)
STATUS_CUES = (Cue.STATUS, Cue.ARRIVAL, Cue.SUMMARY)
PAYMENT_CUES = (Cue.PAID, Cue.WILL_PAY, Cue.HOW_TO_PAY)
AFTER_SALE_CUES = (
    *CHANGE_CUES,
    *STATUS_CUES,
    Cue.CANCEL,
    Cue.ABANDON,
    Cue.OWN_ORDER,
    *PAYMENT_CUES,
)


def answer_after_sale(tokens: Sequence[Token], session: OrderSession) -> str | None:
    """Answer one sentence, or return None if it is about none of the customer's orders."""
    if collect_topics(tokens) & {"booking", "refund"}:
        return None
    if names_payment_method(tokens, session) and (orders := select_orders(session.orders, None)):
        return answer_payment(tokens, orders[0], session)
    if not has_cue(tokens, *AFTER_SALE_CUES):
        return None
    number = find_order_number(tokens[0].sentence, session.orders)
    if not (orders := select_orders(session.orders, number)):
        return None
    is_named = number is not None or has_cue(tokens, Cue.OWN_ORDER)
    is_bare = not has_unknown_word(tokens)
    is_unpaid = orders[0].status in UNPAID_STATUSES
    if has_cue(tokens, *PAYMENT_CUES) and not has_cue(tokens, Cue.NEGATION, Cue.CANCEL):
        return answer_payment(tokens, orders[0], session)
    # Without a number, "my order" is the one being taken.
    if (
        session.has_draft
        and session.is_asking
        and number is None
        and not has_cue(tokens, Cue.STATUS)
    ):
        return None
    # "Cancel the coffee" removes one line of several.
    is_whole_order = is_bare and not (has_name(tokens) and len(orders[0].items) > 1)
    # Where appointments exist, a bare "cancel" after the payment is more likely about one of them.
    is_open = is_unpaid or (
        orders[0].status is OrderStatus.PAID
        and has_cue(tokens, Cue.CANCEL)
        and not session.tools.service_index.services
    )
    if has_cue(tokens, Cue.CANCEL, Cue.ABANDON) and (is_named or (is_whole_order and is_open)):
        return answer_cancellation(tokens, orders, is_named, session)
    if is_unpaid and is_named and not session.has_draft and is_unspecified_change(tokens, number):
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
    has_request = has_cue(tokens, Cue.ADD, *FULFILMENT_CUES, *CHANGE_CUES)
    return has_cue(tokens, Cue.OWN_ORDER) and not (has_other_subject or has_request)


def is_unspecified_change(tokens: Sequence[Token], order_number: int | None) -> bool:
    """True for "can I change my order?"."""
    has_subject = any(
        token.is_detail or token.name or token.number not in (None, order_number)
        for token in tokens
    )
    return has_cue(tokens, *CHANGE_CUES) and not (has_subject or has_cue(tokens, *FULFILMENT_CUES))


def answer_status(
    tokens: Sequence[Token], order: Order, number: int | None, session: OrderSession
) -> str:
    status = get_order_status(session.tools, number)
    # Only the owner knows when a paid order will be ready.
    if has_cue(tokens, Cue.ARRIVAL) and order.status is OrderStatus.PAID:
        return f"{status} {session.turn.forward_to_owner().text}".strip()
    return status
