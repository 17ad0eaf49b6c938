"""Changes to a placed order. An unpaid one is replaced, and the owner decides on any other."""

from collections.abc import Sequence

from shopbell.bot.built_in.ordering.cancellations import ask_to_cancel
from shopbell.bot.built_in.ordering.cues import Cue
from shopbell.bot.built_in.ordering.editor import CartEditor
from shopbell.bot.built_in.ordering.items import Operation
from shopbell.bot.built_in.ordering.message import OrderMessage
from shopbell.bot.built_in.ordering.session import OrderSession
from shopbell.bot.built_in.ordering.tokens import Token, collect_topics, has_cue
from shopbell.bot.orders.cart import Fulfilment, build_cart
from shopbell.bot.orders.checkout import get_max_quantity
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
    if order.status in UNPAID_STATUSES and not order.has_receipt_to_check:
        return offer_replacement(message, order, session) or forward_amendment(order, session)
    # After the payment, further products are a new order.
    return forward_amendment(order, session) if is_reference or not message.items else None


def is_amendment(message: OrderMessage, is_reference: bool) -> bool:
    if not message.items:
        is_rescheduled = is_reference and bool(message.days or message.times)
        return bool(message.fulfilment or message.inscription) or is_rescheduled
    first_item = message.items[0]
    is_corrected_quantity = message.is_correction and not first_item.is_named
    return first_item.operation is not Operation.SET or is_reference or is_corrected_quantity


def offer_replacement(message: OrderMessage, order: Order, session: OrderSession) -> str | None:
    """Return None if the change is unclear, exceeds the stock or concerns only the note."""
    cart = build_cart(order)
    cart.set_note(order.note)
    editor = CartEditor(cart.model_copy(deep=True), [], session.turn)
    editor.apply_message(message)
    new_cart = editor.cart
    is_changed = (new_cart.lines, new_cart.fulfilment) != (cart.lines, cart.fulfilment)
    is_available = all(
        line.qty <= get_max_quantity(editor.products.get(line.product_id))
        for line in new_cart.lines
    ) and (new_cart.fulfilment is Fulfilment.PICKUP or session.checkout.business.delivery_enabled)
    if not (new_cart.lines and is_available and (is_changed or editor.open_requests)):
        return None
    session.state.replacement = new_cart
    session.state.replacement_requests = editor.open_requests
    return ask_to_cancel([order], "ask_to_replace", session)


def forward_amendment(order: Order, session: OrderSession) -> str:
    session.turn.forward_to_owner()
    return session.render_text("amendment_forwarded", number=order.number)
