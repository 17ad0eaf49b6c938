"""The delivery fee and the customer's draft and placed orders, as the prompt shows them."""

from typing import Any

from shopbell.bot.model_engine.business_data import truncate_text
from shopbell.bot.orders.checkout import Checkout, can_take_orders
from shopbell.bot.orders.placed_orders import list_orders
from shopbell.bot.tools import BotTools
from shopbell.services.orders.texts import format_items

MAX_PROMPT_ORDER_COUNT = 4
MAX_ITEMS_LENGTH = 120


def describe_orders(tools: BotTools) -> dict[str, Any]:
    if not can_take_orders(tools.context):
        return {}
    description: dict[str, Any] = {}
    checkout = Checkout(tools)
    cart = checkout.cart
    if checkout.business.delivery_enabled:
        description["deliveryFee"] = checkout.format_delivery_fee() or "free"
    products = tools.product_index.products_by_id
    if cart.lines:
        items = [
            {"productId": line.product_id, "name": products[line.product_id].name, "qty": line.qty}
            for line in cart.lines
            if line.product_id in products
        ]
        description["draftOrder"] = cart.build_tool_arguments() | {"items": items}
    if orders := list_orders(tools)[:MAX_PROMPT_ORDER_COUNT]:
        description["placedOrders"] = [
            {
                "number": order.number,
                "status": order.status,
                "items": truncate_text(format_items(order), MAX_ITEMS_LENGTH),
                "deliveryAddress": order.delivery_address,
            }
            for order in orders
        ]
    return description
