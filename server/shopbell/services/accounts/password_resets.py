import secrets
from datetime import timedelta

from babel import Locale
from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.errors import UnavailableError
from shopbell.core.events import enqueue_task
from shopbell.core.owner_text import OwnerText
from shopbell.core.passwords import hash_password
from shopbell.core.security import compare_secrets, compute_keyed_hash
from shopbell.integrations.container import get_integrations
from shopbell.models.user import PasswordResetCode, User
from shopbell.services.accounts.auth_sessions import revoke_user_sessions
from shopbell.services.accounts.users import find_user

CODE_LIFETIME_MINUTES = 15
MAX_CODE_ATTEMPTS = 5


def request_reset_code(email: str, locale: Locale) -> None:
    """Mail a code from a worker, so that the response is the same for an unknown `email`."""
    if not get_integrations().mailer.is_configured:
        raise UnavailableError(
            "not_configured", OwnerText("Password reset isn't set up on this server.")
        )
    if user := find_user(email):
        enqueue_task("send_reset_code", user.id, locale.language)


def create_reset_code(user: User) -> str:
    """Return a new code, which replaces any earlier one."""
    code = f"{secrets.randbelow(10**6):06}"
    values = {
        "code_hash": compute_keyed_hash(code),
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "attempt_count": 0,
    }
    db.session.execute(
        insert(PasswordResetCode)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[PasswordResetCode.user_id], set_=values)
    )
    return code


def mail_reset_code(user: User, code: str, locale: Locale) -> None:
    subject = OwnerText("Your Shopbell password reset code")
    body = OwnerText(
        "Your code is {code}.\n\n"
        "Enter it in Shopbell within {minutes} minutes to choose a new password. "
        "If you didn't ask for it, you can ignore this email.",
        code=code,
        minutes=CODE_LIFETIME_MINUTES,
    )
    get_integrations().mailer.send_mail(
        recipient=user.email, subject=subject.render_text(locale), body=body.render_text(locale)
    )


def redeem_reset_code(email: str, code: str, password: str) -> User | None:
    """Set the password and revoke all sessions, or count a failed attempt and return None."""
    reset_code = db.session.scalar(
        update(PasswordResetCode)
        .where(
            PasswordResetCode.user.has(User.email == email),
            PasswordResetCode.expires_at > get_current_time(),
            PasswordResetCode.attempt_count < MAX_CODE_ATTEMPTS,
        )
        .values(attempt_count=PasswordResetCode.attempt_count + 1)
        .returning(PasswordResetCode)
    )
    if reset_code is None or not compare_secrets(compute_keyed_hash(code), reset_code.code_hash):
        return None
    user = reset_code.user
    user.password_hash = hash_password(password)
    revoke_user_sessions(user)
    db.session.delete(reset_code)
    return user
