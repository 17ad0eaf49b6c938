"""Opening and closing of payments. Callers hold the locks of lock_subject."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal

from sqlalchemy import select

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.conversation import Conversation, ReceiptToCheck
from shopbell.models.payment import (
    PayableRecord,
    Payment,
    PaymentKind,
    PaymentStatus,
    Receipt,
    ReceiptStatus,
)
from shopbell.services.localization import Localizer
from shopbell.services.messaging.conversations import publish_conversation
from shopbell.services.messaging.messages import publish_message_change

PAYMENT_TIMEOUT = timedelta(hours=24)


def open_payment(
    subject: PayableRecord,
    kind: PaymentKind,
    *,
    label: str,
    amount: Decimal,
    currency: str,
    max_due_at: datetime | None = None,
) -> None:
    payment = Payment(
        business_id=subject.business_id,
        kind=kind,
        subject_id=subject.id,
        label=label,
        conversation_id=subject.conversation_id,
        amount=amount,
        currency=currency,
        max_due_at=max_due_at,
        receipts=[],
    )
    set_due_time(payment, get_current_time() + PAYMENT_TIMEOUT)
    subject.payment = payment
    db.session.flush()


def set_due_time(payment: Payment, due_at: datetime) -> None:
    payment.due_at = min(due_at, payment.max_due_at or due_at)


def render_payment_request(
    localizer: Localizer, amount: Decimal, currency: str, instructions: str
) -> str:
    return localizer.render_text(
        "payments.request",
        amount=localizer.format_money(amount, currency),
        instructions=instructions,
    )


def close_payment(subject: PayableRecord, status: PaymentStatus) -> None:
    """Set an unpaid payment to PAID or CANCELLED, which also decides its pending receipts."""
    payment = subject.payment
    if payment is None or payment.status is PaymentStatus.PAID:
        return
    payment.status = status
    payment.closed_at = get_current_time()
    is_paid = status is PaymentStatus.PAID
    receipt_status = ReceiptStatus.APPROVED if is_paid else ReceiptStatus.REJECTED
    record_review(subject, payment.pending_receipts, receipt_status)


def record_review(
    subject: PayableRecord, receipts: Sequence[Receipt], status: ReceiptStatus
) -> None:
    for receipt in receipts:
        receipt.status = status
        receipt.reviewed_at = get_current_time()
        if receipt.message is not None:
            publish_message_change(receipt.message)
    if receipts and subject.conversation is not None:
        update_receipt_to_check(subject.conversation)
        publish_conversation(subject.conversation)


def update_receipt_to_check(conversation: Conversation) -> None:
    row = db.session.execute(
        select(Receipt.id, Receipt.message_id, Payment.amount, Payment.currency)
        .join(Receipt.payment)
        .where(Payment.conversation_id == conversation.id, Receipt.status == ReceiptStatus.PENDING)
        .order_by(Receipt.created_at.desc())
        .limit(1)
    ).first()
    conversation.receipt_to_check = ReceiptToCheck.model_validate(row) if row else None
