"""What the steps of the order dialog share during one turn."""

from collections.abc import Sequence

from pydantic import BaseModel
from werkzeug.utils import cached_property

from shopbell.bot.built_in.ordering.cues import LOCALE_TOPIC
from shopbell.bot.built_in.ordering.items import ItemRequest
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.orders.cart import Cart, OrderQuestion
from shopbell.bot.orders.checkout import Checkout
from shopbell.bot.orders.placed_orders import list_orders
from shopbell.models.order import Order

STATE_KEY = "built_in_order"


class SessionState(BaseModel):
    # The requests that need a clarification. The pending question is about the first.
    open_requests: list[ItemRequest] = []
    # The orders that the pending question offers to cancel.
    cancellable_numbers: list[int] = []
    # The cart that follows the cancellation, and the requests that it leaves open.
    replacement: Cart | None = None
    replacement_requests: list[ItemRequest] = []
    reminder_count: int = 0


class OrderSession:
    def __init__(self, turn: DialogTurn) -> None:
        self.turn = turn
        self.tools = turn.tools
        self.language = turn.context.language
        self.checkout = Checkout(turn.tools)
        self.is_asking = self.checkout.question is not None
        latest_question = self.checkout.latest_question
        # The name of the question that the customer's message directly follows.
        self.question = latest_question.name if latest_question else None
        self.state = SessionState.model_validate(
            turn.tools.dialog_state.get(STATE_KEY, {}) if self.is_asking else {}
        )
        product_ids = turn.tools.product_index.products_by_id.keys()
        self.state.open_requests = [
            request for request in self.state.open_requests if product_ids >= {*request.product_ids}
        ]

    @property
    def has_draft(self) -> bool:
        return bool(self.checkout.state.cart.lines or self.state.open_requests)

    @property
    def is_other_dialog_asking(self) -> bool:
        question = self.tools.pending_question
        return (
            not self.is_asking
            and question is not None
            and question.is_latest_message(self.turn.context)
        )

    @cached_property
    def orders(self) -> Sequence[Order]:
        return list_orders(self.tools)

    def save_state(self) -> None:
        if self.state == SessionState():
            self.tools.dialog_state.pop(STATE_KEY, None)
        else:
            self.tools.dialog_state[STATE_KEY] = self.state.model_dump(mode="json")

    def ask_question(self, name: OrderQuestion, template: str, /, **values: object) -> str:
        return self.checkout.ask_question(name, self.render_text(template, **values))

    def render_text(self, template: str, /, **values: object) -> str:
        return self.turn.render_text(f"{LOCALE_TOPIC}.{template}", **values)
