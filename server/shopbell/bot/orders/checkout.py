"""The tools that take a cart to a placed order. They return the text for the customer."""

from dataclasses import replace
from decimal import Decimal

from shopbell.bot.context import ReplyContext
from shopbell.bot.dialogs import Dialog
from shopbell.bot.draft import join_paragraphs
from shopbell.bot.orders.cart import ORDER_DIALOG, Cart, Fulfilment, OrderQuestion, OrderState
from shopbell.bot.orders.commands import SubmitOrder, build_placed_result
from shopbell.bot.orders.placed_orders import PREVIEW_ORDER_KEY, list_orders
from shopbell.bot.questions import DIALOG_TIMEOUT, PendingQuestion
from shopbell.bot.retrieval.products import ProductInfo
from shopbell.bot.tools import BotTools, ToolError
from shopbell.core.clock import get_current_time
from shopbell.models.order import UNPAID_STATUSES, Order
from shopbell.schemas.orders import MAX_ITEM_QUANTITY, MAX_ORDER_ITEMS
from shopbell.services.orders.creation import FIRST_ORDER_NUMBER, MAX_UNPAID_ORDERS
from shopbell.services.orders.errors import OrderRefusal, OrderRefusedError
from shopbell.services.orders.pricing import quote_order
from shopbell.services.orders.texts import render_order_summary, render_refusal


def can_take_orders(context: ReplyContext) -> bool:
    return context.capabilities.allows_orders and not context.is_public and context.listing is None


def get_max_quantity(product: ProductInfo | None) -> int:
    if product is None:
        return 0
    if product.available_quantity is None:
        return MAX_ITEM_QUANTITY
    return min(product.available_quantity, MAX_ITEM_QUANTITY)


class Checkout(Dialog):
    key = ORDER_DIALOG

    def __init__(self, tools: BotTools) -> None:
        super().__init__(tools)
        self.business = tools.context.business
        state = OrderState.model_validate(tools.dialog_state.get(ORDER_DIALOG, {}))
        self.is_expired = get_current_time() - state.updated_at >= DIALOG_TIMEOUT
        self.state = OrderState() if self.is_expired else state

    @property
    def cart(self) -> Cart:
        """A copy, to edit and pass to update_draft_order."""
        return self.state.cart.model_copy(deep=True)

    def update_draft_order(self, cart: Cart) -> str:
        """Save what the business can supply of `cart`, and return the refusals of the rest."""
        self.tools.record_call("update_draft_order", **cart.build_tool_arguments())
        cart = cart.model_copy(deep=True)
        refusals = self.revert_unavailable_lines(cart)
        if len(cart.lines) > MAX_ORDER_ITEMS:
            del cart.lines[MAX_ORDER_ITEMS:]
            refusals.append(self.render_text("too_many_lines", count=MAX_ORDER_ITEMS))
        if cart.fulfilment is Fulfilment.DELIVERY and not self.business.delivery_enabled:
            cart.fulfilment, cart.address = Fulfilment.PICKUP, ""
            refusals.append(self.render_refusal(OrderRefusal.DELIVERY_UNAVAILABLE))
        if cart != self.state.cart:
            # Any text can become a note, so a note is no sign of a person.
            self.tools.has_progress |= cart.lines != self.state.cart.lines
            self.save_state(OrderState(cart=cart))
        return " ".join(dict.fromkeys(refusals))

    def can_supply(self, cart: Cart) -> bool:
        products = self.tools.product_index.products_by_id
        if cart.fulfilment is Fulfilment.DELIVERY and not self.business.delivery_enabled:
            return False
        return all(
            line.qty <= get_max_quantity(products.get(line.product_id)) for line in cart.lines
        )

    def revert_unavailable_lines(self, cart: Cart) -> list[str]:
        refusals = []
        for line in cart.lines:
            product = self.tools.product_index.products_by_id.get(line.product_id)
            if product is not None:
                self.tools.add_source(product.source)
            if line.qty > (max_quantity := get_max_quantity(product)):
                previous_quantity = self.state.cart.get_quantity(line.product_id)
                cart.set_quantity(line.product_id, min(previous_quantity, max_quantity))
                refusals.append(self.render_shortage(product))
        return refusals

    def ask_next_question(self) -> str:
        """Ask for what the cart lacks, or else read it back. The cart has at least one line."""
        cart = self.state.cart
        try:
            order = self.quote_cart()
        except OrderRefusedError as error:
            self.tools.clear_question()
            return render_refusal(self.localizer, error)
        if self.business.delivery_enabled and cart.fulfilment is Fulfilment.UNDECIDED:
            text = self.render_text("ask_fulfilment", fee=self.format_delivery_fee())
            return self.ask_question(OrderQuestion.FULFILMENT, text)
        if cart.fulfilment is Fulfilment.DELIVERY and not cart.address:
            return self.ask_question(OrderQuestion.ADDRESS, self.render_text("ask_address"))
        return self.read_back_order(order)

    def read_back_order(self, order: Order) -> str:
        self.save_state(OrderState(cart=self.state.cart, quoted_total=order.total))
        is_pickup = self.business.delivery_enabled and order.delivery_address is None
        heading = self.render_text("pickup_heading" if is_pickup else "heading")
        question = self.ask_question(OrderQuestion.CONFIRMATION, self.render_text("ask_to_place"))
        return f"{heading}\n{render_order_summary(self.localizer, order)}\n\n{question}"

    def submit_order(self) -> str:
        """Stage the order and return "", or return what the customer has to see first.

        The caller has checked that the customer's new message is a yes.
        """
        self.tools.record_call("submit_order")
        if not self.state.cart.lines:
            raise ToolError("the draft order is empty; call update_draft_order first")
        if (agreed_total := self.get_agreed_total()) is None:
            return self.revise_cart(self.cart)
        try:
            order = self.quote_cart()
        except OrderRefusedError:
            return self.revise_cart(self.cart)
        if order.total != agreed_total:
            refusal = self.render_refusal(OrderRefusal.TOTAL_CHANGED)
            return join_paragraphs(refusal, self.read_back_order(order))

        order.number = FIRST_ORDER_NUMBER
        result = replace(
            build_placed_result(self.localizer, order, self.business.payment_instructions),
            dialog_state={PREVIEW_ORDER_KEY: self.cart.model_dump(mode="json")},
        )
        command = SubmitOrder(cart=self.cart, expected_total=agreed_total, expected_result=result)
        self.tools.stage_action(command)
        self.tools.has_progress = True
        self.discard_cart()
        return ""

    def revise_cart(self, cart: Cart) -> str:
        """Save `cart`, and return any refusals followed by the next question."""
        refusals = self.update_draft_order(cart)
        if not self.state.cart.lines:
            self.discard_cart()
            return refusals
        return join_paragraphs(refusals, self.ask_next_question())

    def get_agreed_total(self) -> Decimal | None:
        """A yes applies to the read-back of an earlier turn, if this turn asks for no change."""
        if not self.is_pending(OrderQuestion.CONFIRMATION):
            return None
        previous = OrderState.model_validate(self.context.dialog_state.get(ORDER_DIALOG, {}))
        is_unchanged = all(
            call.arguments == previous.cart.build_tool_arguments()
            for call in self.tools.tool_calls
            if call.name == "update_draft_order"
        )
        return previous.quoted_total if is_unchanged else None

    def quote_cart(self) -> Order:
        unpaid_count = sum(order.status in UNPAID_STATUSES for order in list_orders(self.tools))
        if unpaid_count >= MAX_UNPAID_ORDERS:
            raise OrderRefusedError(OrderRefusal.TOO_MANY_UNPAID, count=unpaid_count)
        return quote_order(self.business.id, self.state.cart.build_content())

    def discard_cart(self) -> None:
        self.state = OrderState()
        self.end_dialog()

    def save_state(self, state: OrderState) -> None:
        self.state = state
        self.tools.dialog_state[ORDER_DIALOG] = state.model_dump(mode="json")

    def ask_question(self, name: OrderQuestion, text: str) -> str:
        is_free_text = name is OrderQuestion.ADDRESS
        return self.tools.ask_question(
            PendingQuestion(
                dialog=ORDER_DIALOG, name=name, text=text, expects_free_text=is_free_text
            )
        )

    def format_delivery_fee(self) -> str:
        fee = self.business.delivery_fee
        return self.localizer.format_money(fee, self.business.currency) if fee else ""

    def render_shortage(self, product: ProductInfo | None) -> str:
        if product is None:
            return self.render_refusal(OrderRefusal.PRODUCT_UNAVAILABLE)
        reason = OrderRefusal.INSUFFICIENT_STOCK if product.is_available else OrderRefusal.SOLD_OUT
        return self.render_refusal(reason, product=product.name, count=get_max_quantity(product))

    def render_refusal(self, reason: OrderRefusal, **values: object) -> str:
        return render_refusal(self.localizer, OrderRefusedError(reason, **values))

    def render_text(self, name: str, /, **values: object) -> str:
        return self.localizer.render_text(f"checkout.{name}", **values)
