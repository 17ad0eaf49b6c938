from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.order import Order
from shopbell.services.orders.transitions import send_confirmation
from shopbell.services.payments.locks import lock_subject
from shopbell.services.recovery import requeue_rows
from shopbell.workers.google import sync_sheet_row


@shared_task(name="process_paid_order")
def process_paid_order(order_id: UUID) -> None:
    """Runs after the payment of an order whose business has a spreadsheet."""
    sync_sheet_row(order_id)
    # A row that was not due leaves the order locked, and its conversation must be locked first.
    db.session.commit()
    send_order_confirmation(order_id)


@shared_task(name="send_order_confirmation")
def send_order_confirmation(order_id: UUID) -> None:
    if order := db.session.get(Order, order_id):
        send_confirmation(lock_subject(order))
    db.session.commit()


@shared_task(name="enqueue_overdue_confirmations")
def enqueue_overdue_confirmations() -> None:
    """Confirm the orders whose process_paid_order task was lost, failed or is too slow."""
    is_overdue = Order.confirmation_due_at <= get_current_time()
    requeue_rows("send_order_confirmation", select(Order.id).where(is_overdue))
    db.session.commit()
