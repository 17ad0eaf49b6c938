from enum import StrEnum, auto

from shopbell.core.owner_text import OwnerText
from shopbell.services.refusals import RefusalError


class OrderRefusal(StrEnum):
    PRODUCT_UNAVAILABLE = auto()
    SOLD_OUT = auto()
    INSUFFICIENT_STOCK = auto()
    MIXED_CURRENCIES = auto()
    DELIVERY_UNAVAILABLE = auto()
    TOTAL_CHANGED = auto()
    TOO_MANY_UNPAID = auto()
    ORDERS_NOT_ALLOWED = auto()
    NOT_CANCELLABLE = auto()


OWNER_MESSAGES = {
    OrderRefusal.PRODUCT_UNAVAILABLE: OwnerText("One of these products is no longer for sale."),
    OrderRefusal.SOLD_OUT: OwnerText("{product} is sold out."),
    OrderRefusal.INSUFFICIENT_STOCK: OwnerText("{product}: only {count} available."),
    OrderRefusal.MIXED_CURRENCIES: OwnerText(
        "Everything in one order must be in the same currency."
    ),
    OrderRefusal.DELIVERY_UNAVAILABLE: OwnerText("Turn on delivery in Payment and delivery first."),
    OrderRefusal.TOTAL_CHANGED: OwnerText("The total has changed."),
    OrderRefusal.TOO_MANY_UNPAID: OwnerText("This customer already has {count} unpaid orders."),
    OrderRefusal.ORDERS_NOT_ALLOWED: OwnerText("This channel doesn't allow orders in chat."),
    OrderRefusal.NOT_CANCELLABLE: OwnerText(
        "Only the owner can cancel an order that may have been paid."
    ),
}


class OrderRefusedError(RefusalError[OrderRefusal]):
    owner_messages = OWNER_MESSAGES
