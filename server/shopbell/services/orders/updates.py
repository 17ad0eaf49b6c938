"""Changes that the owner or the customer requests."""

from uuid import UUID

from shopbell.core.errors import InvalidFieldError
from shopbell.core.owner_text import OwnerText
from shopbell.models.conversation import Conversation
from shopbell.models.order import UNPAID_STATUSES, Order, OrderCancelReason, OrderStatus
from shopbell.schemas.orders import OrderUpdateRequest
from shopbell.services.google.sheet_rows import request_cell_update
from shopbell.services.orders import transitions
from shopbell.services.orders.errors import OrderRefusal, OrderRefusedError
from shopbell.services.payments.locks import lock_subject
from shopbell.services.records import lock_record


def update_order(order: Order, request: OrderUpdateRequest) -> None:
    """Requesting the current status changes nothing, so a repeated request is harmless."""
    lock_subject(order)
    changes = request.get_changes()
    if "delivery_address" in changes and order.delivery_address is None:
        raise InvalidFieldError("deliveryAddress", OwnerText("This order is for pickup."))
    for field in ("delivery_address", "note"):
        if field in changes and changes[field] != getattr(order, field):
            setattr(order, field, changes[field])
            request_cell_update(order, field)
    if changes.get("status", order.status) is order.status:
        transitions.publish_order(order)
        return
    transitions.check_transition(order, request.status)
    match request.status:
        case OrderStatus.AWAITING_PAYMENT:
            transitions.request_order_payment(order)
        case OrderStatus.PAID:
            transitions.mark_order_paid(order)
        case OrderStatus.FULFILLED:
            transitions.fulfil_order(order)
        case OrderStatus.CANCELLED:
            transitions.cancel_order(order, OrderCancelReason.OWNER, restock=request.restock)


def cancel_customer_order(conversation: Conversation, order_id: UUID) -> Order:
    """Cancel an unpaid order. The caller holds the conversation's lock and sends the reply."""
    order = lock_record(Order, order_id)
    if order is None or order.conversation_id != conversation.id:
        raise OrderRefusedError(OrderRefusal.NOT_CANCELLABLE)
    if order.status is not OrderStatus.CANCELLED:
        check_customer_can_cancel(order)
        transitions.cancel_order(order, OrderCancelReason.CUSTOMER)
    return order


def check_customer_can_cancel(order: Order) -> None:
    if order.status not in UNPAID_STATUSES or order.has_receipt_to_check:
        raise OrderRefusedError(OrderRefusal.NOT_CANCELLABLE)
