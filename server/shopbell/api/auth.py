from flask import Blueprint

from shopbell.api.support.authentication import get_current_session
from shopbell.api.support.locales import get_request_locale
from shopbell.api.support.operations import define_operation
from shopbell.api.support.rate_limits import limiter
from shopbell.core.database import db
from shopbell.core.errors import InvalidFieldError
from shopbell.core.owner_text import OwnerText
from shopbell.core.security import compute_keyed_hash
from shopbell.integrations.container import get_integrations
from shopbell.schemas.auth import (
    GoogleLoginRequest,
    LoginRequest,
    PasswordResetRequest,
    RegistrationRequest,
    ResetCodeRequest,
    TokenResponse,
)
from shopbell.services.accounts import password_resets, users
from shopbell.services.accounts.auth_sessions import issue_owner_token, revoke_session

blueprint = Blueprint("auth", __name__, url_prefix="/api/v1/auth")


@blueprint.post("/register")
@limiter.limit("30 per hour")
@define_operation(tags=["Auth"], status=201, authenticate=None)
def register_user(json: RegistrationRequest) -> TokenResponse:
    """Create an account and its business."""
    token = issue_owner_token(users.create_password_user(json.email, json.password))
    db.session.commit()
    return TokenResponse(token=token)


@blueprint.post("/login")
@limiter.limit("30 per minute")
@define_operation(tags=["Auth"], authenticate=None)
def log_in_with_password(json: LoginRequest) -> TokenResponse:
    """Exchange an email and password for a token."""
    with limiter.limit("10 per 5 minutes", key_func=lambda: compute_keyed_hash(json.email)):
        token = issue_owner_token(users.authenticate_password(json.email, json.password))
    db.session.commit()
    return TokenResponse(token=token)


@blueprint.post("/google")
@limiter.limit("30 per minute")
@define_operation(tags=["Auth"], authenticate=None)
def log_in_with_google(json: GoogleLoginRequest) -> TokenResponse:
    """Exchange a Google ID token for a token, creating the account on first use."""
    identity = get_integrations().google_token_verifier.verify_id_token(json.id_token)
    token = issue_owner_token(users.get_or_create_google_user(identity))
    db.session.commit()
    return TokenResponse(token=token)


@blueprint.post("/logout")
@define_operation(tags=["Auth"])
def log_out_user() -> None:
    """Revoke the request's token and close its sockets."""
    revoke_session(get_current_session())
    db.session.commit()


@blueprint.post("/password-reset-codes")
@limiter.limit("20 per hour")
@define_operation(tags=["Auth"], authenticate=None)
def request_reset_code(json: ResetCodeRequest) -> None:
    """Mail a six-digit code, if the email has an account."""
    with limiter.limit("3/10 minutes; 10/day", key_func=lambda: compute_keyed_hash(json.email)):
        password_resets.request_reset_code(json.email, get_request_locale())
    db.session.commit()


@blueprint.post("/password-resets")
@limiter.limit("30 per hour")
@define_operation(tags=["Auth"], authenticate=None)
def reset_password(json: PasswordResetRequest) -> TokenResponse:
    """Set a new password with the mailed code, and revoke every earlier token."""
    user = password_resets.redeem_reset_code(json.email, json.code, json.password)
    token = issue_owner_token(user) if user else None
    # A failed attempt is committed too, so that it counts against the code.
    db.session.commit()
    if token is None:
        raise InvalidFieldError("code", OwnerText("That code is wrong or has expired."))
    return TokenResponse(token=token)
