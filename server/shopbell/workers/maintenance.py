from celery import shared_task

from shopbell.core.database import db
from shopbell.services import recovery
from shopbell.services.connections import webhook_events
from shopbell.services.messaging import takeover


@shared_task(name="requeue_overdue_work")
def requeue_overdue_work() -> None:
    recovery.requeue_overdue_work()
    db.session.commit()


@shared_task(name="end_timed_out_takeovers")
def end_timed_out_takeovers() -> None:
    takeover.end_timed_out_takeovers()
    db.session.commit()


@shared_task(name="delete_old_webhook_events")
def delete_old_webhook_events() -> None:
    webhook_events.delete_old_events()
    db.session.commit()
