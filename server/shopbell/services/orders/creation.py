from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select

from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.conversation import Conversation
from shopbell.models.notification import NotificationType
from shopbell.models.order import UNPAID_STATUSES, Order, OrderStatus
from shopbell.schemas.orders import OrderContent, OrderRequest
from shopbell.services.alerting.notifications import notify_owner
from shopbell.services.connections.channels import get_capabilities
from shopbell.services.orders import transitions
from shopbell.services.orders.errors import OrderRefusal, OrderRefusedError
from shopbell.services.orders.pricing import build_order
from shopbell.services.orders.queries import count_orders
from shopbell.services.orders.stock import lock_products, select_products
from shopbell.services.payments.locks import lock_customer
from shopbell.services.records import lock_business, select_owned

FIRST_ORDER_NUMBER = 1001
MAX_UNPAID_ORDERS = 3


def place_order(
    conversation: Conversation, content: OrderContent, expected_total: Decimal | None = None
) -> Order:
    """Save a customer's order. The caller holds the conversation's lock and sends the reply.

    `expected_total` is the total that the customer agreed to.
    """
    check_customer_can_order(conversation)
    order = prepare_order(conversation.business, content)
    if expected_total is not None and order.total != expected_total:
        raise OrderRefusedError(OrderRefusal.TOTAL_CHANGED)
    order.contact, order.conversation = conversation.contact, conversation
    db.session.add(order)
    db.session.flush()
    if transitions.can_request_payment(order):
        transitions.reserve_order(order)
    else:
        transitions.publish_order(order)
    notify_new_order(order)
    return order


def create_manual_order(business: Business, request: OrderRequest) -> Order:
    customer = lock_customer(business, request.contact_id, request.customer_name)
    if request.client_id and (existing_order := find_by_client_id(business, request.client_id)):
        return existing_order

    order = prepare_order(business, request)
    order.is_manual, order.client_id = True, request.client_id
    order.contact, order.conversation, order.walk_in_name = customer
    db.session.add(order)
    db.session.flush()
    status = OrderStatus(request.status)
    if status is OrderStatus.PAID:
        transitions.mark_order_paid(order)
    elif status is OrderStatus.AWAITING_PAYMENT and transitions.can_request_payment(order):
        transitions.request_order_payment(order)
    else:
        transitions.publish_order(order)
    return order


def check_customer_can_order(conversation: Conversation) -> None:
    if not get_capabilities(conversation.channel).allows_orders:
        raise OrderRefusedError(OrderRefusal.ORDERS_NOT_ALLOWED)
    unpaid_count = count_orders(
        Order.contact_id == conversation.contact_id, Order.status.in_(UNPAID_STATUSES)
    )
    if unpaid_count >= MAX_UNPAID_ORDERS:
        raise OrderRefusedError(OrderRefusal.TOO_MANY_UNPAID, count=unpaid_count)


def find_by_client_id(business: Business, client_id: UUID) -> Order | None:
    # The lock waits for a concurrent request with the same client_id.
    lock_business(business)
    return db.session.scalar(select_owned(Order, business).filter_by(client_id=client_id))


def prepare_order(business: Business, content: OrderContent) -> Order:
    """Return an unsaved order with the next number, and lock its products."""
    lock_business(business)
    statement = select_products(business.id, [item.product_id for item in content.items])
    order = build_order(business, content, lock_products(statement))
    last_number = db.session.scalar(
        select(func.max(Order.number)).where(Order.business_id == business.id)
    )
    order.number = last_number + 1 if last_number else FIRST_ORDER_NUMBER
    return order


def notify_new_order(order: Order) -> None:
    notify_owner(
        order.business_id,
        NotificationType.NEW_ORDER,
        deduplication_key=str(order.id),
        parameters={
            "orderId": str(order.id),
            "number": order.number,
            "contactName": order.customer_name,
            "amount": str(order.total),
            "currency": order.currency,
            "status": order.status,
        },
        conversation_id=order.conversation_id,
    )
