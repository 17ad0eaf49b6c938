from decimal import Decimal

from shopbell.core.schema import Schema


class Listing(Schema):
    """The marketplace listing that a conversation is about."""

    external_id: str
    title: str
    description: str = ""
    price: Decimal | None = None
    currency: str | None = None
    available_quantity: int | None = None
    url: str | None = None
