from celery import shared_task

from shopbell.core.database import db
from shopbell.services.training import bot_previews


@shared_task(name="delete_expired_previews")
def delete_expired_previews() -> None:
    bot_previews.delete_expired_previews()
    db.session.commit()
