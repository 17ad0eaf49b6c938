"""Requests to reuse an earlier order: "same as last time", "the usual address"."""

from collections.abc import Sequence

from shopbell.bot.built_in.ordering import steps
from shopbell.bot.built_in.ordering.clauses import select_head
from shopbell.bot.built_in.ordering.cues import Cue
from shopbell.bot.built_in.ordering.message import OrderMessage
from shopbell.bot.built_in.ordering.session import OrderSession
from shopbell.bot.built_in.ordering.tokens import Token, has_cue, has_unknown_word
from shopbell.bot.orders.cart import Fulfilment, OrderQuestion, build_cart
from shopbell.models.order import Order, OrderStatus


def list_earlier_orders(session: OrderSession) -> list[Order]:
    """Newest first, and cancelled orders after all others."""
    return sorted(
        session.orders, key=lambda order: (order.status is OrderStatus.CANCELLED, -order.number)
    )


def repeat_order(
    message: OrderMessage, tokens: Sequence[Token], session: OrderSession
) -> str | None:
    # "Two baguettes, same as last time" orders only the baguettes.
    head = select_head(tokens)
    if Cue.REPEAT not in message.cues or not has_cue(head, Cue.REPEAT):
        return None
    if session.is_other_dialog_asking:
        return None
    if orders := list_earlier_orders(session):
        return steps.apply_changes(message, session, build_cart(orders[0]))
    if message.items or has_unknown_word(tokens) or not session.tools.is_shop:
        return None
    return session.ask_question(OrderQuestion.ITEMS, "ask_without_history")


def copy_earlier_address(message: OrderMessage, session: OrderSession) -> None:
    is_answer = Cue.REPEAT in message.cues and session.question == OrderQuestion.ADDRESS
    if is_answer or Cue.SAME_ADDRESS in message.cues:
        addresses = (order.delivery_address for order in list_earlier_orders(session))
        message.address = message.address or next(filter(None, addresses), "")
        message.fulfilment = Fulfilment.DELIVERY
