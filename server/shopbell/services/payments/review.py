"""The owner's decision on a receipt."""

from datetime import timedelta

from shopbell.core.clock import get_current_time
from shopbell.core.errors import ConflictError
from shopbell.core.owner_text import OwnerText
from shopbell.models.payment import PayableRecord, Payment, PaymentStatus, Receipt, ReceiptStatus
from shopbell.services.messaging.notices import create_localizer, send_notice
from shopbell.services.payments.handlers import PAYMENT_HANDLERS, lock_payment_subject
from shopbell.services.payments.lifecycle import record_review, set_due_time

# The least time that a customer has to replace a rejected receipt.
RESEND_TIMEOUT = timedelta(hours=12)


def review_receipt(receipt: Receipt, status: ReceiptStatus) -> None:
    """Approve or reject `receipt`. Repeating a decision changes nothing."""
    payment = receipt.payment
    subject = lock_payment_subject(payment)
    if receipt.status is status:
        return
    if receipt.status is ReceiptStatus.APPROVED:
        raise ConflictError("already_reviewed", OwnerText("This receipt was already approved."))
    if receipt.status is ReceiptStatus.REJECTED:
        raise ConflictError("already_reviewed", OwnerText("This receipt was already rejected."))
    handler = PAYMENT_HANDLERS[payment.kind]
    if status is ReceiptStatus.APPROVED:
        handler.on_paid(subject)
        return
    record_review(subject, [receipt], status)
    if not payment.pending_receipts:
        handle_rejection(subject, payment)
    handler.on_receipt_changed(subject)


def handle_rejection(subject: PayableRecord, payment: Payment) -> None:
    if payment.status is PaymentStatus.CANCELLED:
        send_rejection(subject, payment, "payments.late_receipt_rejected")
        return
    now = get_current_time()
    payment.requested_at = now
    set_due_time(payment, max(payment.due_at, now + RESEND_TIMEOUT))
    if payment.due_at <= now:
        PAYMENT_HANDLERS[payment.kind].on_expired(subject)
    else:
        send_rejection(subject, payment, "payments.receipt_rejected")


def send_rejection(subject: PayableRecord, payment: Payment, key: str) -> None:
    if conversation := subject.conversation:
        localizer = create_localizer(conversation)
        amount = localizer.format_money(payment.amount, payment.currency)
        send_notice(conversation, localizer.render_text(key, amount=amount))
