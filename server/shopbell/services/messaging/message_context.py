"""Completion of a provider's message context with the business's own data."""

from sqlalchemy import Text, cast, func, or_

from shopbell.channels.events import MessageEvent
from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.conversation import Conversation
from shopbell.models.message_details import CartItem, ContextKind, MessageContext
from shopbell.models.product import Product
from shopbell.services.messaging.messages import find_by_external_id
from shopbell.services.records import select_owned

MAX_QUOTE_LENGTH = 300


def resolve_context(conversation: Conversation, event: MessageEvent) -> MessageContext | None:
    if event.context is not None:
        items = [price_cart_item(conversation.business, item) for item in event.context.items]
        if event.context.kind is ContextKind.CATALOG:
            # The customer asks about these products, so they have no quantity or total.
            return MessageContext(
                kind=ContextKind.CATALOG, text="\n".join(item.name for item in items)
            )
        return event.context.model_copy(update={"items": items})
    if event.quoted_external_id is not None:
        return build_quote(conversation, event.quoted_external_id)
    return None


def build_quote(conversation: Conversation, quoted_external_id: str) -> MessageContext | None:
    quoted = find_by_external_id(conversation.channel, quoted_external_id)
    if quoted is None or quoted.conversation_id != conversation.id:
        return None
    text = (quoted.text or quoted.transcript or "")[:MAX_QUOTE_LENGTH]
    return MessageContext(kind=ContextKind.QUOTE, text=text or None, message_id=quoted.id)


def price_cart_item(business: Business, item: CartItem) -> CartItem:
    """Match the retailer id to a product's id or name. The provider's price is never used."""
    name_key = func.regexp_replace(func.lower(Product.name), r"[\s_-]+", "", "g")
    retailer_key = func.regexp_replace(func.lower(item.name), r"[\s_-]+", "", "g")
    product = db.session.scalar(
        select_owned(Product, business).where(
            Product.active, or_(cast(Product.id, Text) == item.name, name_key == retailer_key)
        )
    )
    if product is None:
        return CartItem(name=item.name, qty=item.qty)
    return CartItem(
        name=product.name,
        qty=item.qty,
        product_id=product.id,
        unit_price=product.price,
        currency=product.currency,
    )
