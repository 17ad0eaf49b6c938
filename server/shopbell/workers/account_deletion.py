from uuid import UUID

from celery import shared_task

from shopbell.core.database import db
from shopbell.services.accounts import account_deletion
from shopbell.workers.celery_app import BACKGROUND_QUEUE

PERIODIC_TASKS = {"requeue_business_purges": 600}
TASK_QUEUES = {"purge_business": BACKGROUND_QUEUE}


@shared_task(name="purge_business", time_limit=600)
def purge_business(business_id: UUID) -> None:
    account_deletion.purge_business(business_id)
    db.session.commit()


@shared_task(name="requeue_business_purges")
def requeue_business_purges() -> None:
    account_deletion.requeue_business_purges()
    db.session.commit()
