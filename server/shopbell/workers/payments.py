from uuid import UUID

from celery import shared_task

from shopbell.core.database import db
from shopbell.services.payments import expiry


@shared_task(name="enqueue_overdue_payments")
def enqueue_overdue_payments() -> None:
    expiry.enqueue_overdue_payments()
    db.session.commit()


@shared_task(name="expire_payment")
def expire_payment(payment_id: UUID) -> None:
    expiry.expire_payment(payment_id)
    db.session.commit()
