"""The tools for the orders that the current contact has already placed."""

from collections.abc import Sequence

from shopbell.bot.commands import CommandResult
from shopbell.bot.draft import join_paragraphs
from shopbell.bot.orders.cart import Cart
from shopbell.bot.orders.commands import CancelOrder
from shopbell.bot.tools import BotTools, ToolError
from shopbell.models.conversation import AttentionReason
from shopbell.models.order import UNPAID_STATUSES, Order, OrderStatus
from shopbell.services.orders.creation import FIRST_ORDER_NUMBER
from shopbell.services.orders.errors import OrderRefusedError
from shopbell.services.orders.pricing import quote_order
from shopbell.services.orders.queries import list_customer_orders
from shopbell.services.orders.texts import render_order_status, render_order_text, render_refusal
from shopbell.services.orders.updates import check_customer_can_cancel

# The cart that a preview submitted, which stands for the order that it never placed.
PREVIEW_ORDER_KEY = "preview_order"


def list_orders(tools: BotTools) -> Sequence[Order]:
    context = tools.context
    if context.contact_id is not None:
        return list_customer_orders(context.contact_id)
    if not (cart := context.dialog_state.get(PREVIEW_ORDER_KEY)):
        return []
    try:
        order = quote_order(context.business.id, Cart.model_validate(cart).build_content())
    except OrderRefusedError:
        return []
    is_payable = bool(context.business.payment_instructions)
    order.status = OrderStatus.AWAITING_PAYMENT if is_payable else OrderStatus.DRAFT
    order.number = FIRST_ORDER_NUMBER
    return [order]


def select_orders(orders: Sequence[Order], number: int | None) -> list[Order]:
    """Without a `number`, return the unpaid orders, or else the newest one."""
    if number:
        return [order for order in orders if order.number == number]
    return [order for order in orders if order.status in UNPAID_STATUSES] or list(orders[:1])


def load_orders(tools: BotTools, number: int | None) -> list[Order]:
    if orders := select_orders(list_orders(tools), number):
        return orders
    raise ToolError(f"this customer has no order {number or ''}".strip())


def get_order_status(tools: BotTools, number: int | None = None) -> str:
    tools.record_call("get_order_status", **({"number": number} if number else {}))
    localizer = tools.context.localizer
    return "\n".join(render_order_status(localizer, order) for order in load_orders(tools, number))


def cancel_order(tools: BotTools, number: int, replacement_text: str = "") -> str:
    """Stage the cancellation and return "", or return why there is none."""
    tools.record_call("cancel_order", number=number)
    [order] = load_orders(tools, number)
    localizer = tools.context.localizer
    if order.status is OrderStatus.CANCELLED:
        return render_order_status(localizer, order)
    try:
        check_customer_can_cancel(order)
    except OrderRefusedError as error:
        tools.request_handoff(AttentionReason.UNSURE)
        return render_refusal(localizer, error)
    text = join_paragraphs(render_order_text(localizer, order, "cancelled"), replacement_text)
    result = CommandResult(text, dialog_state={PREVIEW_ORDER_KEY: None})
    tools.stage_action(
        CancelOrder(order_id=order.id, replacement_text=replacement_text, expected_result=result)
    )
    tools.has_progress = True
    return ""
