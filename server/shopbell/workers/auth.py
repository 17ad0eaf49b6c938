from uuid import UUID

from babel import Locale
from celery import shared_task

from shopbell.core.database import db
from shopbell.core.owner_text import SOURCE_LOCALE
from shopbell.models.user import User
from shopbell.services.accounts import auth_sessions, password_resets
from shopbell.services.visitors import visitor_connections


# smtplib's exceptions are subclasses of OSError.
@shared_task(name="send_reset_code", autoretry_for=(OSError,), retry_backoff=5, max_retries=3)
def send_reset_code(user_id: UUID, language: str = SOURCE_LOCALE.language) -> None:
    if user := db.session.get(User, user_id):
        code = password_resets.create_reset_code(user)
        db.session.commit()
        password_resets.mail_reset_code(user, code, Locale(language))


@shared_task(name="revoke_expired_sessions")
def revoke_expired_sessions() -> None:
    auth_sessions.revoke_expired_sessions()
    visitor_connections.delete_stale_connections()
    db.session.commit()
