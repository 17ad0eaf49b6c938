"""Changes to a placed order. An unpaid one is replaced, and the owner decides on any other."""

from collections.abc import Sequence

from shopbell.bot.built_in.ordering.cancellations import (
    ask_to_cancel,
    forward_amendment,
    is_replaceable,
)
from shopbell.bot.built_in.ordering.cues import Cue
from shopbell.bot.built_in.ordering.editor import CartEditor
from shopbell.bot.built_in.ordering.item_notes import parse_order_note
from shopbell.bot.built_in.ordering.items import Operation
from shopbell.bot.built_in.ordering.message import OrderMessage
from shopbell.bot.built_in.ordering.session import OrderSession
from shopbell.bot.built_in.ordering.tokens import Token, collect_topics, has_cue
from shopbell.bot.orders.cart import build_cart
from shopbell.models.order import UNPAID_STATUSES, Order, OrderStatus

REFERENCE_CUES = (Cue.OWN_ORDER, Cue.SWAP, Cue.CORRECTION, Cue.REMOVE, Cue.LESS)


def amend_order(
    message: OrderMessage, tokens: Sequence[Token], session: OrderSession
) -> str | None:
    """Return None unless `message` changes the newest order, which is still open."""
    is_reference = has_cue(tokens, *REFERENCE_CUES)
    is_answer = session.question is not None or session.is_other_dialog_asking
    if is_answer or "booking" in collect_topics(tokens) or not is_amendment(message, is_reference):
        return None
    order = max(session.orders, key=lambda order: order.number, default=None)
    if order is None or order.status not in (*UNPAID_STATUSES, OrderStatus.PAID):
        return None
    if is_replaceable(order):
        return offer_replacement(message, order, session) or forward_amendment(
            order.number, session
        )
    # After the payment, further products are a new order.
    return forward_amendment(order.number, session) if is_reference or not message.items else None


def is_amendment(message: OrderMessage, is_reference: bool) -> bool:
    if not message.items:
        is_rescheduled = is_reference and bool(message.days or message.times)
        return bool(message.fulfilment or message.inscription) or is_rescheduled
    first_item = message.items[0]
    if first_item.part_qty:
        return True
    is_corrected_quantity = message.is_correction and not first_item.is_named
    return first_item.operation is not Operation.SET or is_reference or is_corrected_quantity


def offer_replacement(message: OrderMessage, order: Order, session: OrderSession) -> str | None:
    """Return None if the change is unclear, exceeds the stock or concerns only the note."""
    # A new day or inscription would contradict one that the order's note already has.
    if order.note and (message.days or message.times or message.inscription):
        return None
    cart = build_cart(order)
    cart.notes = parse_order_note(order.note, cart, session.turn)
    editor = CartEditor(cart.model_copy(deep=True), [], session.turn)
    editor.apply_message(message)
    new_cart = editor.cart
    is_changed = (new_cart.lines, new_cart.fulfilment) != (cart.lines, cart.fulfilment)
    is_available = session.checkout.can_supply(new_cart)
    if not (new_cart.lines and is_available and (is_changed or editor.open_requests)):
        return None
    session.state.replacement = new_cart
    session.state.replacement_requests = editor.open_requests
    return ask_to_cancel([order], "ask_to_replace", session)
