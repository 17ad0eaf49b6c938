"""Every change of an order's status. Callers hold the locks of lock_subject."""

from datetime import timedelta

from shopbell.core.clock import get_current_time
from shopbell.core.errors import ConflictError
from shopbell.core.events import emit_to_owner, enqueue_task
from shopbell.core.owner_text import OwnerText
from shopbell.models.order import Order, OrderCancelReason, OrderStatus
from shopbell.models.payment import PaymentKind, PaymentStatus
from shopbell.schemas.orders import OrderResponse
from shopbell.services.display_names import ORDER_STATUS_NAMES
from shopbell.services.google.sheet_rows import request_row_update
from shopbell.services.google.sync_jobs import mark_sync_due
from shopbell.services.messaging.notices import create_localizer, send_notice
from shopbell.services.orders import stock, texts
from shopbell.services.payments.errors import MissingInstructionsError
from shopbell.services.payments.lifecycle import close_payment, open_payment

NEXT_STATUSES: dict[OrderStatus, list[OrderStatus]] = {
    OrderStatus.DRAFT: [OrderStatus.AWAITING_PAYMENT, OrderStatus.PAID, OrderStatus.CANCELLED],
    OrderStatus.AWAITING_PAYMENT: [OrderStatus.PAID, OrderStatus.CANCELLED],
    OrderStatus.PAID: [OrderStatus.FULFILLED, OrderStatus.CANCELLED],
    OrderStatus.FULFILLED: [],
    OrderStatus.CANCELLED: [],
}
# How long a confirmation waits for the spreadsheet row.
SHEET_ROW_TIMEOUT = timedelta(seconds=20)


def list_next_statuses(order: Order) -> list[OrderStatus]:
    if order.status is OrderStatus.CANCELLED and order.has_receipt_to_check:
        return [OrderStatus.PAID]
    return NEXT_STATUSES[order.status]


def check_transition(order: Order, status: OrderStatus) -> None:
    if status not in list_next_statuses(order):
        message = OwnerText(
            "You can't do that: this order's status is {status}.",
            status=ORDER_STATUS_NAMES[order.status],
        )
        raise ConflictError("invalid_transition", message)


def can_request_payment(order: Order) -> bool:
    """A customer without a conversation receives no request, and so needs no instructions."""
    return order.conversation is None or bool(order.business.payment_instructions)


def reserve_order(order: Order) -> None:
    """Move a draft to awaiting_payment. The caller sends the payment request."""
    check_transition(order, OrderStatus.AWAITING_PAYMENT)
    if not can_request_payment(order):
        raise MissingInstructionsError
    stock.reserve_stock(order)
    order.status = OrderStatus.AWAITING_PAYMENT
    label = f"#{order.number}"
    open_payment(order, PaymentKind.ORDER, label=label, amount=order.total, currency=order.currency)
    publish_order(order)


def request_order_payment(order: Order) -> None:
    reserve_order(order)
    if conversation := order.conversation:
        instructions = order.business.payment_instructions
        text = texts.render_placed_order(create_localizer(conversation), order, instructions)
        send_notice(conversation, text)


def mark_order_paid(order: Order) -> None:
    check_transition(order, OrderStatus.PAID)
    if order.status is not OrderStatus.AWAITING_PAYMENT:
        stock.reserve_stock(order)
    stock.deduct_reserved_stock(order)
    order.status = OrderStatus.PAID
    order.paid_at = get_current_time()
    order.cancelled_at = order.cancel_reason = None
    order.confirmation_due_at = order.paid_at + SHEET_ROW_TIMEOUT
    close_payment(order, PaymentStatus.PAID)
    if order.business.sheet_id is None:
        send_confirmation(order)
    else:
        mark_sync_due(order)
        enqueue_task("process_paid_order", order.id)
        publish_order(order)


def send_confirmation(order: Order) -> None:
    """Send the confirmation that mark_order_paid made due, once."""
    if order.confirmation_due_at is None:
        return
    order.confirmation_due_at = None
    if conversation := order.conversation:
        localizer = create_localizer(conversation)
        text = texts.render_order_text(localizer, order, "confirmed")
        template = texts.build_confirmation_template(localizer, order)
        send_notice(conversation, text, template=template)
    publish_order(order)


def fulfil_order(order: Order) -> None:
    check_transition(order, OrderStatus.FULFILLED)
    order.status = OrderStatus.FULFILLED
    order.fulfilled_at = get_current_time()
    request_row_update(order)
    publish_order(order)


def cancel_order(order: Order, reason: OrderCancelReason, *, restock: bool = False) -> None:
    """Tell the customer, unless the customer cancelled: then the bot's reply does."""
    check_transition(order, OrderStatus.CANCELLED)
    if order.status is OrderStatus.AWAITING_PAYMENT:
        stock.release_stock(order)
    elif restock:
        stock.restore_stock(order)
    order.status = OrderStatus.CANCELLED
    order.cancelled_at = get_current_time()
    order.cancel_reason = reason
    order.confirmation_due_at = None
    close_payment(order, PaymentStatus.CANCELLED)
    request_row_update(order)
    if reason is not OrderCancelReason.CUSTOMER:
        send_cancellation(order)
    publish_order(order)


def expire_order(order: Order) -> None:
    cancel_order(order, OrderCancelReason.EXPIRED)


def send_cancellation(order: Order) -> None:
    is_unknown_to_customer = order.is_manual and order.payment is None and order.paid_at is None
    if order.conversation is None or is_unknown_to_customer:
        return
    is_expired = order.cancel_reason is OrderCancelReason.EXPIRED
    localizer = create_localizer(order.conversation)
    text = texts.render_order_text(localizer, order, "expired" if is_expired else "cancelled")
    # A 24-hour messaging window has usually closed at expiry, and the owner cannot change that.
    send_notice(order.conversation, text, is_optional=is_expired)


def publish_order(order: Order) -> None:
    """Record that `order` changed and send its new state to the owner's phones."""
    order.updated_at = get_current_time()
    emit_to_owner(order.business_id, "order.updated", OrderResponse.model_validate(order))
