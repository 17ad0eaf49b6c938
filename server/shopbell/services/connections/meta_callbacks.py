"""Meta's notices that an owner removed the app or asked for their data to be deleted."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from cryptography.fernet import InvalidToken
from sqlalchemy import exists, select

from shopbell.channels.meta.adapter import MetaAdapter
from shopbell.channels.meta.owner_callbacks import (
    OwnerCallback,
    build_owner_state,
    encode_owner_callback,
)
from shopbell.channels.meta.signatures import read_signed_user_id
from shopbell.core.database import db
from shopbell.core.errors import ForbiddenError
from shopbell.core.owner_text import OwnerText
from shopbell.core.security import compute_keyed_hash, create_cipher
from shopbell.integrations.container import get_integrations
from shopbell.models.channel import Channel
from shopbell.services.connections.webhook_events import store_webhook_event

CONFIRMATION_CODE_LENGTH = 16
TOKEN_TIMESTAMP_PRECISION = timedelta(seconds=1)


@dataclass(frozen=True)
class DeletionStatus:
    confirmation_code: str
    requested_at: datetime
    is_complete: bool


def store_owner_callback(callback: OwnerCallback, signed_request: str) -> str:
    """Queue `callback` for each provider whose secret signed it, and return its user id."""
    user_ids = {
        provider: user_id
        for provider, adapter in get_integrations().adapters.items()
        if isinstance(adapter, MetaAdapter)
        and (user_id := read_signed_user_id(signed_request, adapter.app_secrets))
    }
    if not user_ids:
        raise ForbiddenError("invalid_signature", OwnerText("The signature is not valid."))
    for provider, user_id in user_ids.items():
        store_webhook_event(provider, encode_owner_callback(callback, user_id))
    return next(iter(user_ids.values()))


def create_status_token(user_id: str) -> str:
    """Encrypt `user_id` into the status URL, so that the server need not keep a record of it."""
    return create_cipher().encrypt(user_id.encode()).decode()


def compute_confirmation_code(status_token: str) -> str:
    return compute_keyed_hash(status_token)[:CONFIRMATION_CODE_LENGTH].upper()


def find_deletion_status(status_token: str) -> DeletionStatus | None:
    cipher = create_cipher()
    try:
        user_id = cipher.decrypt(status_token.encode()).decode()
    except InvalidToken:
        return None
    requested_at = datetime.fromtimestamp(cipher.extract_timestamp(status_token.encode()), UTC)
    has_channel = exists().where(
        Channel.provider_state.contains(build_owner_state(user_id)),
        Channel.created_at < requested_at + TOKEN_TIMESTAMP_PRECISION,
    )
    is_complete = not db.session.scalar(select(has_channel))
    return DeletionStatus(compute_confirmation_code(status_token), requested_at, is_complete)
