"""What a payment's outcome does to its subject, for each PaymentKind."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, Generic

from shopbell.core.database import db
from shopbell.models.appointment import Appointment
from shopbell.models.order import Order
from shopbell.models.payment import PayableRecord, Payment, PaymentKind
from shopbell.services.appointments import transitions as appointment_transitions
from shopbell.services.appointments.announcements import publish_appointment
from shopbell.services.orders import transitions as order_transitions
from shopbell.services.payments.locks import SubjectT, lock_subject


@dataclass(frozen=True, kw_only=True)
class PaymentHandler(Generic[SubjectT]):
    """Each function receives the locked subject."""

    model: type[SubjectT]
    # Calls close_payment. After a late receipt the subject is cancelled: reinstate it, or raise
    # ConflictError.
    on_paid: Callable[[SubjectT], None]
    # Calls close_payment.
    on_expired: Callable[[SubjectT], None]
    on_receipt_changed: Callable[[SubjectT], None]


PAYMENT_HANDLERS: dict[PaymentKind, PaymentHandler[Any]] = {
    PaymentKind.ORDER: PaymentHandler(
        model=Order,
        on_paid=order_transitions.mark_order_paid,
        on_expired=order_transitions.expire_order,
        on_receipt_changed=order_transitions.publish_order,
    ),
    PaymentKind.APPOINTMENT: PaymentHandler(
        model=Appointment,
        on_paid=appointment_transitions.confirm_appointment,
        on_expired=appointment_transitions.expire_appointment,
        on_receipt_changed=publish_appointment,
    ),
}


def lock_payment_subject(payment: Payment) -> PayableRecord:
    """Also reloads `payment` and its receipts."""
    model: type[PayableRecord] = PAYMENT_HANDLERS[payment.kind].model
    return lock_subject(db.session.get_one(model, payment.subject_id))
