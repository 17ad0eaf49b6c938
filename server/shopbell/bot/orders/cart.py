"""The draft order. It is stored in the dialog state and reserves nothing."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from pydantic import BaseModel, Field

from shopbell.core.clock import get_current_time
from shopbell.models.order import Order
from shopbell.schemas.orders import OrderContent, OrderItemRequest

ORDER_DIALOG = "order"
MAX_DETAIL_LENGTH = 500
NOTE_SEPARATOR = "; "


class OrderQuestion(StrEnum):
    ITEMS = auto()
    CLARIFICATION = auto()
    FULFILMENT = auto()
    ADDRESS = auto()
    CONFIRMATION = auto()
    CHANGE = auto()
    CANCELLATION = auto()


class Fulfilment(StrEnum):
    UNDECIDED = auto()
    PICKUP = auto()
    DELIVERY = auto()


class CartLine(BaseModel):
    product_id: str
    qty: int


class CartNote(BaseModel):
    text: str
    # What the note is about, such as a product's id.
    subject: str = ""
    # The count with which `text` starts, and `text` without it.
    qty: int = 0
    uncounted_text: str = ""


class Cart(BaseModel):
    lines: list[CartLine] = []
    fulfilment: Fulfilment = Fulfilment.UNDECIDED
    address: str = ""
    notes: list[CartNote] = []
    # When the customer wants the order, in their words. Both end the note.
    day: str = ""
    time: str = ""

    @property
    def product_ids(self) -> list[str]:
        return [line.product_id for line in self.lines]

    @property
    def note(self) -> str:
        texts = [*(note.text for note in self.notes), f"{self.day} {self.time}".strip()]
        return NOTE_SEPARATOR.join(filter(None, dict.fromkeys(texts)))

    def set_note(self, text: str) -> None:
        """Replace all notes, the day and the time."""
        self.notes = [CartNote(text=text)] if text else []
        self.day = self.time = ""

    def get_quantity(self, product_id: str) -> int:
        return sum(line.qty for line in self.lines if line.product_id == product_id)

    def set_quantity(self, product_id: str, qty: int) -> None:
        """A `qty` of zero or less removes the line and its notes."""
        quantities = {line.product_id: line.qty for line in self.lines} | {product_id: qty}
        self.lines = [
            CartLine(product_id=key, qty=value) for key, value in quantities.items() if value > 0
        ]
        if qty <= 0:
            self.remove_notes(product_id)

    def remove_notes(self, subject: str) -> None:
        self.notes = [note for note in self.notes if note.subject != subject]

    def build_content(self) -> OrderContent:
        address = self.address if self.fulfilment is Fulfilment.DELIVERY else ""
        return OrderContent(
            items=[
                OrderItemRequest(product_id=UUID(line.product_id), qty=line.qty)
                for line in self.lines
            ],
            delivery_address=address[:MAX_DETAIL_LENGTH] or None,
            note=self.note[:MAX_DETAIL_LENGTH],
        )

    def build_tool_arguments(self) -> dict[str, object]:
        items = [{"productId": line.product_id, "qty": line.qty} for line in self.lines]
        details = {
            "fulfilment": "" if self.fulfilment is Fulfilment.UNDECIDED else self.fulfilment.value,
            "deliveryAddress": self.address,
            "note": self.note,
        }
        return {"items": items} | {name: value for name, value in details.items() if value}


def build_cart(order: Order) -> Cart:
    """Return the items and the address of `order`. A deleted product gets an empty id."""
    return Cart(
        lines=[
            CartLine(product_id=str(item.product_id or ""), qty=item.qty) for item in order.items
        ],
        fulfilment=Fulfilment.DELIVERY if order.delivery_address else Fulfilment.PICKUP,
        address=order.delivery_address or "",
    )


class OrderState(BaseModel):
    cart: Cart = Cart()
    # The total with which this very cart was read back to the customer.
    quoted_total: Decimal | None = None
    updated_at: datetime = Field(default_factory=get_current_time)
