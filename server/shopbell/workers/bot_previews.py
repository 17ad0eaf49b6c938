from celery import shared_task

from shopbell.core.database import db
from shopbell.services.training import bot_previews

PERIODIC_TASKS = {"delete_expired_previews": 3600}


@shared_task(name="delete_expired_previews")
def delete_expired_previews() -> None:
    bot_previews.delete_expired_previews()
    db.session.commit()
