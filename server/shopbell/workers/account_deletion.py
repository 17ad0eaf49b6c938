from uuid import UUID

from celery import shared_task

from shopbell.core.database import db
from shopbell.services.accounts import account_deletion


@shared_task(name="purge_business", time_limit=600)
def purge_business(business_id: UUID) -> None:
    account_deletion.purge_business(business_id)
    db.session.commit()


@shared_task(name="requeue_business_purges")
def requeue_business_purges() -> None:
    account_deletion.requeue_business_purges()
    db.session.commit()
