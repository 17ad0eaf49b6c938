from celery import shared_task

from shopbell.core.database import db
from shopbell.services import recovery, takeover

PERIODIC_TASKS = {"requeue_overdue_work": 3, "end_timed_out_takeovers": 30}


@shared_task(name="requeue_overdue_work")
def requeue_overdue_work() -> None:
    recovery.requeue_overdue_work()
    db.session.commit()


@shared_task(name="end_timed_out_takeovers")
def end_timed_out_takeovers() -> None:
    takeover.end_timed_out_takeovers()
    db.session.commit()
