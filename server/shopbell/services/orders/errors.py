from enum import StrEnum, auto

from shopbell.core.errors import ConflictError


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
    OrderRefusal.PRODUCT_UNAVAILABLE: "One of these products is no longer for sale.",
    OrderRefusal.SOLD_OUT: "{product} is sold out.",
    OrderRefusal.INSUFFICIENT_STOCK: "{product}: only {count} available.",
    OrderRefusal.MIXED_CURRENCIES: "Everything in one order must be in the same currency.",
    OrderRefusal.DELIVERY_UNAVAILABLE: "Turn on delivery in Payment and delivery first.",
    OrderRefusal.TOTAL_CHANGED: "The total has changed.",
    OrderRefusal.TOO_MANY_UNPAID: "This customer already has {count} unpaid orders.",
    OrderRefusal.ORDERS_NOT_ALLOWED: "This channel doesn't allow orders in chat.",
    OrderRefusal.NOT_CANCELLABLE: "Only the owner can cancel an order that may have been paid.",
}


class OrderRefusedError(ConflictError):
    """Raised before anything is written, so the transaction stays usable."""

    def __init__(self, reason: OrderRefusal, **values: object) -> None:
        super().__init__(reason.value, OWNER_MESSAGES[reason].format_map(values))
        self.reason = reason
        self.values = values
