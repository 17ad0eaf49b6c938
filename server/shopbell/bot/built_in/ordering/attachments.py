"""A catalog cart, and a shared location as the delivery address. Both work in every language."""

from collections import Counter

from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.draft import join_paragraphs
from shopbell.bot.orders.cart import Cart, Fulfilment
from shopbell.bot.orders.checkout import Checkout, can_take_orders
from shopbell.models.message_details import ContextKind, MessageContext
from shopbell.services.orders.errors import OrderRefusal


def is_order_attachment(attachment: MessageContext, turn: DialogTurn) -> bool:
    if not can_take_orders(turn.context):
        return False
    if attachment.kind is ContextKind.LOCATION:
        return turn.context.business.delivery_enabled and bool(Checkout(turn.tools).cart.lines)
    return attachment.kind is ContextKind.CART and any(item.product_id for item in attachment.items)


def list_order_attachments(turn: DialogTurn) -> list[MessageContext]:
    attachments = (message.context for message in turn.context.unanswered)
    return [item for item in attachments if item is not None and is_order_attachment(item, turn)]


def apply_attachments(
    attachments: list[MessageContext], checkout: Checkout, turn: DialogTurn
) -> str:
    """Update the draft order, and return the refusals."""
    cart = checkout.cart
    for attachment in attachments:
        if attachment.kind is ContextKind.LOCATION:
            cart.fulfilment = Fulfilment.DELIVERY
            cart.address = " ".join(filter(None, [attachment.text, attachment.url]))
        else:
            copy_catalog_items(attachment, cart)
    refusals = checkout.update_draft_order(cart)
    if all(item.product_id for attachment in attachments for item in attachment.items):
        return refusals
    # The catalog has an item that the products lack, which the owner has to correct.
    refusal = checkout.render_refusal(OrderRefusal.PRODUCT_UNAVAILABLE)
    return join_paragraphs(refusals, f"{refusal} {turn.forward_to_owner().text}".strip())


def copy_catalog_items(attachment: MessageContext, cart: Cart) -> None:
    quantities: Counter[str] = Counter()
    for item in attachment.items:
        if item.product_id is not None:
            quantities[str(item.product_id)] += item.qty
    for product_id, qty in quantities.items():
        cart.set_quantity(product_id, qty)
