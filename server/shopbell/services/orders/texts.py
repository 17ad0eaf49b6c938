"""Customer-facing texts about an order."""

from shopbell.models.message_details import MessageTemplate, TemplateName
from shopbell.models.order import Order, OrderItem, OrderStatus
from shopbell.services.localization import Localizer
from shopbell.services.orders.errors import OrderRefusedError
from shopbell.services.payments.lifecycle import render_payment_request


def format_item(item: OrderItem) -> str:
    return f"{item.qty} × {item.name}"


def format_items(order: Order) -> str:
    return ", ".join(map(format_item, order.items))


def render_order_summary(localizer: Localizer, order: Order) -> str:
    """Render the items, fee, total, address and note, one a line. `order` can be unsaved."""
    lines = [
        f"{format_item(item)}: {localizer.format_money(item.total, order.currency)}"
        for item in order.items
    ]
    if order.delivery_fee:
        fee = localizer.format_money(order.delivery_fee, order.currency)
        lines.append(localizer.render_text("orders.delivery_fee_line", amount=fee))
    total = localizer.format_money(order.total, order.currency)
    lines.append(localizer.render_text("orders.total_line", amount=total))
    if order.delivery_address:
        lines.append(localizer.render_text("orders.address_line", address=order.delivery_address))
    if order.note:
        lines.append(localizer.render_text("orders.note_line", note=order.note))
    return "\n".join(lines)


def render_order_text(localizer: Localizer, order: Order, key: str) -> str:
    summary = render_order_summary(localizer, order)
    return localizer.render_text(f"orders.{key}", number=order.number, summary=summary)


def render_placed_order(localizer: Localizer, order: Order, instructions: str) -> str:
    """Render the payment request, or without `instructions`, that the owner will send one."""
    if not instructions:
        return render_order_text(localizer, order, "forwarded")
    request = render_payment_request(localizer, order.total, order.currency, instructions)
    return f"{render_order_text(localizer, order, 'reserved')}\n\n{request}"


def render_order_status(localizer: Localizer, order: Order) -> str:
    is_in_review = order.status is OrderStatus.AWAITING_PAYMENT and order.has_receipt_to_check
    return localizer.render_text(
        f"orders.status_{'in_review' if is_in_review else order.status}",
        number=order.number,
        items=format_items(order),
        total=localizer.format_money(order.total, order.currency),
    )


def render_refusal(localizer: Localizer, error: OrderRefusedError) -> str:
    return localizer.render_text(f"orders.{error.reason}", **error.values)


def build_confirmation_template(localizer: Localizer, order: Order) -> MessageTemplate:
    total = localizer.format_money(order.total, order.currency)
    return MessageTemplate(
        name=TemplateName.ORDER_CONFIRMATION,
        language=localizer.template_language,
        parameters={"items": format_items(order), "total": total},
    )
