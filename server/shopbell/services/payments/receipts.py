"""Recognition of a customer's file as a receipt. Callers hold the conversation's row lock."""

from datetime import timedelta

from sqlalchemy import select

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message, MessageType
from shopbell.models.message_details import ContextKind
from shopbell.models.notification import NotificationType
from shopbell.models.payment import Payment, PaymentStatus, Receipt, ReceiptStatus
from shopbell.schemas.payments import PaymentSummary
from shopbell.services.alerting.notifications import notify_owner
from shopbell.services.messaging.messages import publish_message_change
from shopbell.services.messaging.notices import create_localizer, send_notice
from shopbell.services.messaging.reply_rules import get_reply_skip_reason
from shopbell.services.messaging.reply_scheduling import schedule_reply
from shopbell.services.messaging.takeover import resume_bot_if_timed_out
from shopbell.services.payments.handlers import PAYMENT_HANDLERS, lock_payment_subject
from shopbell.services.payments.lifecycle import update_receipt_to_check
from shopbell.services.records import acquire_advisory_lock

# How long after a payment's cancellation a file is still classified as its receipt.
LATE_RECEIPT_PERIOD = timedelta(days=3)


def record_receipt(conversation: Conversation, message: Message) -> None:
    """Make `message` a receipt if it is an image or a file, and a payment expects one."""
    payment = find_expecting_payment(message) if has_own_file(message) else None
    if payment is None:
        return
    subject = lock_payment_subject(payment)
    is_first_pending = not payment.pending_receipts
    receipt = Receipt(business_id=payment.business_id, payment=payment, message=message)
    db.session.add(receipt)
    message.is_receipt = True
    db.session.flush()
    detect_reuse(receipt)
    update_receipt_to_check(conversation)
    publish_message_change(message)
    PAYMENT_HANDLERS[payment.kind].on_receipt_changed(subject)
    if is_first_pending:
        notify_receipt(conversation, receipt)
        acknowledge_receipt(conversation, payment)
    if conversation.reply_due_at is not None:
        # This invalidates a draft that was generated before the receipt existed.
        schedule_reply(conversation)


def record_receipt_download(message: Message) -> None:
    """Call when the file of `message` has been stored."""
    if receipt := message.receipt:
        subject = lock_payment_subject(receipt.payment)
        detect_reuse(receipt)
        PAYMENT_HANDLERS[receipt.payment.kind].on_receipt_changed(subject)


def has_own_file(message: Message) -> bool:
    """A sticker, a story or a shared post is not a file of the customer's."""
    is_plain = message.context is None or message.context.kind is ContextKind.QUOTE
    return is_plain and message.type in (MessageType.IMAGE, MessageType.FILE)


def find_expecting_payment(message: Message) -> Payment | None:
    """Prefer the payment that the caption names, a due one, one with no receipt, the newest."""
    is_recently_closed = Payment.closed_at > get_current_time() - LATE_RECEIPT_PERIOD
    payments = db.session.scalars(
        select(Payment)
        .where(
            Payment.conversation_id == message.conversation_id,
            (Payment.status == PaymentStatus.DUE) | is_recently_closed,
        )
        .execution_options(populate_existing=True)
    ).all()
    return max(
        filter(is_receipt_expected, payments),
        key=lambda payment: (
            payment.label.removeprefix("#").casefold() in (message.text or "").casefold(),
            payment.status is PaymentStatus.DUE,
            not payment.pending_receipts,
            payment.requested_at,
        ),
        default=None,
    )


def is_receipt_expected(payment: Payment) -> bool:
    """A cancelled payment takes receipts until the owner rejects one that arrived late."""
    if payment.closed_at is None:
        return True
    return payment.status is PaymentStatus.CANCELLED and not any(
        receipt.status is ReceiptStatus.REJECTED and receipt.created_at > payment.closed_at
        for receipt in payment.receipts
    )


def detect_reuse(receipt: Receipt) -> None:
    """Flag a file that was sent for another payment, or was rejected for this one."""
    if receipt.media_file is None or receipt.sha256 is not None:
        return
    sha256 = receipt.media_file.sha256
    # Serializes conversations that store the same file at the same time.
    acquire_advisory_lock(f"receipt:{sha256}")
    earlier_receipt = db.session.scalar(
        select(Receipt)
        .filter_by(business_id=receipt.business_id, sha256=sha256)
        .where(
            (Receipt.payment_id != receipt.payment_id) | (Receipt.status == ReceiptStatus.REJECTED)
        )
        .order_by(Receipt.created_at)
        .limit(1)
    )
    receipt.sha256 = sha256
    receipt.reused_from = earlier_receipt.payment if earlier_receipt else None


def notify_receipt(conversation: Conversation, receipt: Receipt) -> None:
    notify_owner(
        receipt.business_id,
        NotificationType.RECEIPT_TO_CHECK,
        deduplication_key=str(receipt.id),
        parameters={
            "contactName": conversation.contact.display_name,
            "messageId": str(receipt.message_id),
            **PaymentSummary.model_validate(receipt.payment).model_dump(mode="json"),
        },
        conversation_id=conversation.id,
    )


def acknowledge_receipt(conversation: Conversation, payment: Payment) -> None:
    """The acknowledgement answers a message, so the bot's reply rules apply to it."""
    resume_bot_if_timed_out(conversation)
    if get_reply_skip_reason(conversation) is None:
        is_due = payment.status is PaymentStatus.DUE
        key = "payments.receipt_received" if is_due else "payments.late_receipt_received"
        send_notice(conversation, create_localizer(conversation).render_text(key), is_optional=True)
