"""Cancellation of what is unpaid at its due time. A receipt that awaits review suspends it."""

from uuid import UUID

from sqlalchemy import select

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.payment import Payment, PaymentStatus, Receipt, ReceiptStatus
from shopbell.services.payments.handlers import PAYMENT_HANDLERS, lock_payment_subject
from shopbell.services.recovery import requeue_rows


def enqueue_overdue_payments() -> None:
    requeue_rows(
        "expire_payment",
        select(Payment.id)
        .where(
            Payment.status == PaymentStatus.DUE,
            Payment.due_at <= get_current_time(),
            ~Payment.receipts.any(Receipt.status == ReceiptStatus.PENDING),
        )
        .order_by(Payment.due_at),
    )


def expire_payment(payment_id: UUID) -> None:
    if payment := db.session.get(Payment, payment_id):
        subject = lock_payment_subject(payment)
        due_at = subject.payment_due_at
        if due_at is not None and due_at <= get_current_time():
            PAYMENT_HANDLERS[payment.kind].on_expired(subject)
