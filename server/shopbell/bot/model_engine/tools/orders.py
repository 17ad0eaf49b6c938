from collections import Counter
from typing import Any

from pydantic import Field

from shopbell.bot.language.answers import may_be_agreement
from shopbell.bot.model_engine.business_data import BusinessData
from shopbell.bot.model_engine.encoding import TokenBudget
from shopbell.bot.model_engine.prompt import join_message_texts
from shopbell.bot.model_engine.tool import ModelTool
from shopbell.bot.orders.cart import ORDER_DIALOG, Cart, CartLine, Fulfilment
from shopbell.bot.orders.checkout import Checkout, can_take_orders
from shopbell.bot.orders.commands import SubmitOrder
from shopbell.bot.orders.placed_orders import cancel_order, get_order_status, list_orders
from shopbell.bot.tools import BotTools, ToolError
from shopbell.models.message import MessageAuthor
from shopbell.schemas.orders import MAX_ORDER_ITEMS, OrderItemRequest, OrderNote
from shopbell.services.words import split_words


class OrderTool(ModelTool):
    @classmethod
    def is_available(cls, tools: BotTools) -> bool:
        return can_take_orders(tools.context) and bool(tools.product_index.products)


class UpdateDraftOrderTool(OrderTool):
    description = (
        "Set what the customer wants to buy, at first and after every change. The server then "
        "asks for anything missing and reads the order back. An omitted detail stays as it is."
    )

    items: list[OrderItemRequest] = Field(
        max_length=MAX_ORDER_ITEMS, description="All lines of the order. Empty discards it."
    )
    fulfilment: Fulfilment = Fulfilment.UNDECIDED
    delivery_address: OrderNote = Field(default="", description="As the customer wrote it.")
    note: OrderNote = Field(
        default="", description="Wishes, such as the day, in the customer's own words."
    )

    def execute_call(self, data: BusinessData, budget: TokenBudget) -> dict[str, Any]:
        tools = data.tools
        if any(isinstance(action, SubmitOrder) for action in tools.actions):
            raise ToolError("the order is already submitted")
        checkout = Checkout(tools)
        cart = checkout.cart
        if not (self.items or cart.lines):
            raise ToolError("items must not be empty; ask what the customer would like")
        check_quotation(f"{self.delivery_address} {self.note}", cart, tools)
        cart.lines = self.build_lines(cart, tools)
        self.copy_details(cart)
        text = checkout.revise_cart(cart) or checkout.render_text("discarded")
        return data.append_rendered_text(ORDER_DIALOG, text)

    def build_lines(self, cart: Cart, tools: BotTools) -> list[CartLine]:
        quantities: Counter[str] = Counter()
        for item in self.items:
            product_id = str(item.product_id)
            if not (
                product_id in tools.product_index.products_by_id or cart.get_quantity(product_id)
            ):
                raise ToolError(f"productId {product_id} does not exist; call search_products")
            quantities[product_id] += item.qty
        return [CartLine(product_id=key, qty=qty) for key, qty in quantities.items()]

    def copy_details(self, cart: Cart) -> None:
        if self.delivery_address:
            cart.fulfilment, cart.address = Fulfilment.DELIVERY, self.delivery_address
        if self.fulfilment is not Fulfilment.UNDECIDED:
            cart.fulfilment = self.fulfilment
        if "note" in self.model_fields_set and self.note != cart.note:
            cart.set_note(self.note)


def check_quotation(text: str, cart: Cart, tools: BotTools) -> None:
    """The summary repeats `text` without validate_reply, so it has to be the customer's own."""
    customer_texts = [
        join_message_texts([message])
        for message in (*tools.context.history, *tools.context.unanswered)
        if message.author is MessageAuthor.CUSTOMER
    ]
    customer_texts += [order.delivery_address or "" for order in list_orders(tools)]
    words = set(split_words(text))
    new_words = words - set(split_words("\n".join([cart.address, cart.note, *customer_texts])))
    if 2 * len(new_words) > len(words) or any(map(str.isdecimal, new_words)):
        raise ToolError("deliveryAddress and note must quote the customer's own words")


class SubmitOrderTool(OrderTool):
    description = "Place `draftOrder` when the customer says yes to its read-back, with no change."

    def execute_call(self, data: BusinessData, budget: TokenBudget) -> dict[str, Any]:
        context = data.tools.context
        if not may_be_agreement(context.customer_text, context.language):
            raise ToolError("the customer's message is not a clear yes; ask them for one")
        return data.append_rendered_text(ORDER_DIALOG, Checkout(data.tools).submit_order())


class GetOrderStatusTool(OrderTool):
    description = (
        "Tell the customer the state of `placedOrders`, also when they say that they paid."
    )

    number: int = Field(default=0, ge=0, description="0 for their current orders.")

    def execute_call(self, data: BusinessData, budget: TokenBudget) -> dict[str, Any]:
        text = get_order_status(data.tools, self.number)
        return data.append_rendered_text("placed_order", text)


class CancelOrderTool(OrderTool):
    description = "Cancel one of `placedOrders` when the customer asks for that."

    number: int = Field(ge=1)

    def execute_call(self, data: BusinessData, budget: TokenBudget) -> dict[str, Any]:
        return data.append_rendered_text("placed_order", cancel_order(data.tools, self.number))


MODEL_TOOLS = [UpdateDraftOrderTool, SubmitOrderTool, GetOrderStatusTool, CancelOrderTool]
