"""The states of a connection attempt.

The OAuth state proves which business started an attempt, but not who authorized it: its link can
be forwarded. So whoever authorizes receives a confirmation code, and completing the attempt takes
both that code and the session of the business that started it.
"""

import secrets
from dataclasses import asdict
from datetime import timedelta
from typing import TypeVar
from urllib.parse import urlencode
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import delete, select

from shopbell.channels.accounts import ChannelAccount, ConnectionRequest
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.errors import ConflictError, ForbiddenError, InvalidFieldError
from shopbell.core.owner_text import OwnerText
from shopbell.core.security import compare_secrets, compute_keyed_hash
from shopbell.core.settings import get_settings
from shopbell.models.business import Business
from shopbell.models.channel import Channel
from shopbell.models.connection_attempt import (
    AuthorizationAttempt,
    ConnectionAttempt,
    ConnectionFailureReason,
    ConnectionStatus,
)
from shopbell.models.google_connection import GoogleAttempt
from shopbell.schemas.connections import CandidateAccount, ConnectionResponse
from shopbell.services.connections.channel_accounts import is_account_available
from shopbell.services.connections.channels import serialize_channel
from shopbell.services.records import lock_record

# Long enough to create a business account and verify a phone number at the provider.
ATTEMPT_LIFETIME = timedelta(minutes=30)
# How long the app can still read that an attempt expired.
EXPIRED_ATTEMPT_RETENTION = timedelta(hours=1)
ACCOUNT_LIST = TypeAdapter(list[ChannelAccount])

AttemptT = TypeVar("AttemptT", bound=AuthorizationAttempt)


def open_attempt(
    attempt: AttemptT, business: Business, request: ConnectionRequest, return_url: str
) -> AttemptT:
    attempt.business_id = business.id
    attempt.return_url = return_url
    attempt.expires_at = get_current_time() + ATTEMPT_LIFETIME
    attempt.state_hash = compute_keyed_hash(request.state)
    attempt.secret_data = {"request": asdict(request)}
    db.session.add(attempt)
    db.session.flush()
    return attempt


def consume_state(model: type[AttemptT], state: str, provider: str | None) -> AttemptT | None:
    """Return the attempt that `state` belongs to, at most once."""
    attempt = db.session.scalar(
        select(model).filter_by(state_hash=compute_keyed_hash(state)).with_for_update()
    )
    if attempt is None or (isinstance(attempt, ConnectionAttempt) and attempt.provider != provider):
        return None
    attempt.state_hash = None
    expire_if_due(attempt)
    return attempt


def load_request(attempt: AuthorizationAttempt) -> ConnectionRequest:
    return ConnectionRequest(**attempt.secret_data["request"])


def load_accounts(attempt: ConnectionAttempt) -> list[ChannelAccount]:
    return ACCOUNT_LIST.validate_python(attempt.secret_data.get("accounts", []))


def record_authorization(attempt: ConnectionAttempt, accounts: list[ChannelAccount]) -> str:
    """Store the candidate `accounts` and return the confirmation code."""
    attempt.secret_data = {"accounts": ACCOUNT_LIST.dump_python(accounts, mode="json")}
    return issue_confirmation_code(attempt)


def issue_confirmation_code(attempt: AuthorizationAttempt) -> str:
    code = secrets.token_urlsafe(24)
    attempt.status = ConnectionStatus.AUTHORIZED
    attempt.confirmation_code_hash = compute_keyed_hash(code)
    return code


def fail_attempt(attempt: AuthorizationAttempt, reason: ConnectionFailureReason) -> None:
    attempt.status = ConnectionStatus.FAILED
    attempt.failure_reason = reason
    attempt.secret_data = {}


def complete_attempt(attempt: ConnectionAttempt, channel: Channel) -> None:
    attempt.status = ConnectionStatus.COMPLETED
    attempt.failure_reason = attempt.state_hash = None
    attempt.channel = channel
    attempt.secret_data = {}


def is_open(attempt: AuthorizationAttempt) -> bool:
    return attempt.status in (ConnectionStatus.AUTHORIZING, ConnectionStatus.AUTHORIZED)


def lock_if_open(attempt: ConnectionAttempt) -> bool:
    """Reload `attempt` after a provider call. Return False if it was cancelled meanwhile."""
    return lock_record(ConnectionAttempt, attempt.id) is not None and is_open(attempt)


def cancel_attempt(attempt: ConnectionAttempt) -> None:
    if is_open(attempt):
        fail_attempt(attempt, ConnectionFailureReason.CANCELLED)


def expire_if_due(attempt: AuthorizationAttempt) -> None:
    if is_open(attempt) and attempt.expires_at <= get_current_time():
        fail_attempt(attempt, ConnectionFailureReason.EXPIRED)


def is_code_valid(attempt: AuthorizationAttempt, code: str) -> bool:
    return compare_secrets(compute_keyed_hash(code), attempt.confirmation_code_hash or "")


def find_by_code(attempt_id: UUID, code: str) -> ConnectionAttempt | None:
    attempt = db.session.get(ConnectionAttempt, attempt_id)
    return attempt if attempt is not None and is_code_valid(attempt, code) else None


def check_confirmation_code(attempt: AuthorizationAttempt, code: str) -> None:
    expire_if_due(attempt)
    if not is_open(attempt):
        raise ConflictError(
            "connection_closed", OwnerText("This connection has expired. Connect again.")
        )
    if not is_code_valid(attempt, code):
        raise ForbiddenError(
            "invalid_confirmation_code",
            OwnerText("Allow access on this phone to finish connecting."),
        )


def select_account(
    attempt: ConnectionAttempt, code: str, external_account_id: str
) -> ChannelAccount:
    check_confirmation_code(attempt, code)
    for account in load_accounts(attempt):
        if account.external_account_id == external_account_id:
            return account
    raise InvalidFieldError("externalAccountId", OwnerText("Choose one of the accounts."))


def build_return_url(attempt: AuthorizationAttempt, code: str | None) -> str:
    result = {"error": attempt.failure_reason} if attempt.failure_reason else {"code": code}
    return f"{attempt.return_url}?{urlencode({'connectionId': attempt.id, **result})}"


def build_confirmation_url(attempt: ConnectionAttempt, code: str) -> str:
    """Return a web address that redirects to the app, because chat apps link no custom scheme."""
    return f"{get_settings().public_url}/connections/{attempt.id}/confirmation?code={code}"


def serialize_attempt(
    attempt: ConnectionAttempt, *, code: str = "", authorization_url: str | None = None
) -> ConnectionResponse:
    accounts = load_accounts(attempt) if is_code_valid(attempt, code) else []
    return ConnectionResponse(
        id=attempt.id,
        provider=attempt.provider,
        status=attempt.status,
        failure_reason=attempt.failure_reason,
        expires_at=attempt.expires_at,
        authorization_url=authorization_url,
        accounts=[serialize_candidate(attempt, account) for account in accounts],
        channel=serialize_channel(attempt.channel) if attempt.channel else None,
    )


def serialize_candidate(attempt: ConnectionAttempt, account: ChannelAccount) -> CandidateAccount:
    return CandidateAccount(
        external_account_id=account.external_account_id,
        display_name=account.display_name,
        is_available=is_account_available(
            attempt.business_id, attempt.provider, account.external_account_id
        ),
    )


def delete_expired_attempts() -> None:
    cutoff = get_current_time() - EXPIRED_ATTEMPT_RETENTION
    for model in (ConnectionAttempt, GoogleAttempt):
        db.session.execute(delete(model).where(model.expires_at < cutoff))
