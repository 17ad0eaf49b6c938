from functools import cache

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from shopbell.core.database import db
from shopbell.core.errors import ConflictError, FieldError, InvalidFieldError, UnauthorizedError
from shopbell.core.owner_text import OwnerText
from shopbell.core.passwords import hash_password, is_password_correct
from shopbell.integrations.container import get_integrations
from shopbell.integrations.google_identity import GoogleIdentity, InvalidGoogleTokenError
from shopbell.models.business import Business
from shopbell.models.user import AuthSession, PasswordResetCode, User
from shopbell.services.accounts.auth_sessions import revoke_matching_sessions


def create_password_user(email: str, password: str) -> User:
    user = insert_user(email=email, password_hash=hash_password(password))
    if user is None:
        message = OwnerText("This email already has an account. Sign in instead.")
        raise ConflictError("email_taken", message, [FieldError("email", message)])
    return user


def authenticate_password(email: str, password: str) -> User:
    user = find_user(email)
    password_hash = user.password_hash if user else None
    # An unknown email costs the same hashing time as a wrong password.
    is_match = is_password_correct(password_hash or get_dummy_password_hash(), password)
    if user is None or password_hash is None or not is_match:
        raise UnauthorizedError(
            "invalid_credentials", OwnerText("That email or password isn't right.")
        )
    return user


def verify_password(user: User, password: str, field: str) -> None:
    """Re-authenticate a signed-in user. A refusal is 422, because 401 signs the app out."""
    if not (user.password_hash and is_password_correct(user.password_hash, password)):
        raise InvalidFieldError(field, OwnerText("That password isn't right."))


def verify_google_token(user: User, id_token: str) -> None:
    try:
        identity = get_integrations().google_token_verifier.verify_id_token(id_token)
    except InvalidGoogleTokenError as error:
        raise InvalidFieldError("idToken", error.message) from error
    if identity.subject != user.google_subject:
        raise InvalidFieldError(
            "idToken", OwnerText("Choose the Google account that you signed in with.")
        )


def change_password(auth_session: AuthSession, password: str) -> None:
    """Also revoke the user's other sessions and any reset code that was mailed to them."""
    user = auth_session.user
    user.password_hash = hash_password(password)
    revoke_matching_sessions((AuthSession.user_id == user.id) & (AuthSession.id != auth_session.id))
    db.session.execute(delete(PasswordResetCode).filter_by(user_id=user.id))


def get_or_create_google_user(identity: GoogleIdentity) -> User:
    """Never link by email alone: whoever registered that email first would keep access."""
    user = db.session.scalar(select(User).where(User.google_subject == identity.subject))
    user = user or insert_user(email=identity.email, google_subject=identity.subject)
    if user is None:
        raise ConflictError(
            "email_taken",
            OwnerText("This email already has an account. Sign in with your password."),
        )
    return user


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def insert_user(**values: str) -> User | None:
    """Insert a user with an empty business. Return None if the email is taken."""
    user = db.session.scalar(insert(User).values(values).on_conflict_do_nothing().returning(User))
    if user is not None:
        db.session.add(Business(owner_uid=user.id))
    return user


@cache
def get_dummy_password_hash() -> str:
    return hash_password("")
