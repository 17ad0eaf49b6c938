from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import UUID

import structlog
from celery import shared_task

from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.errors import ChannelAccessError, ProviderError
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.metrics import count_provider_error
from shopbell.integrations.container import get_adapter
from shopbell.models.channel import Channel, ChannelStatus
from shopbell.services.connections import account_refresh, connection_attempts
from shopbell.services.connections.channels import load_account, lock_channel, set_channel_error

logger = structlog.get_logger()


@shared_task(name="enqueue_due_refreshes")
def enqueue_due_refreshes() -> None:
    account_refresh.enqueue_due_refreshes()
    db.session.commit()


@shared_task(name="refresh_account")
def refresh_account(channel_id: UUID) -> None:
    if channel := db.session.get(Channel, channel_id):
        # refresh_credentials has already recorded the refusal.
        with suppress(ChannelAccessError):
            refresh_credentials(channel)


@shared_task(name="delete_expired_connection_attempts")
def delete_expired_connection_attempts() -> None:
    connection_attempts.delete_expired_attempts()
    db.session.commit()


def prepare_account(channel: Channel) -> ChannelAccount:
    """Return the account for a provider call, and end the transaction before that call."""
    if channel.refresh_due_at is not None and channel.refresh_due_at <= get_current_time():
        # Releases the caller's locks before the channel's is taken.
        db.session.commit()
        refresh_credentials(channel)
    account = load_account(channel)
    db.session.commit()
    if channel.status is ChannelStatus.DISCONNECTED:
        raise ChannelAccessError(f"channel {channel.id} is disconnected")
    return account


@contextmanager
def use_account(channel: Channel) -> Iterator[ChannelAccount]:
    """Like prepare_account, and a ChannelAccessError also sets the channel's status to `error`."""
    connected_at = channel.connected_at
    try:
        yield prepare_account(channel)
    except ChannelAccessError as error:
        # A refusal of the credentials of an earlier connection says nothing about the current one.
        if lock_channel(channel).connected_at == connected_at:
            set_channel_error(channel, error.reason)
        db.session.commit()
        count_provider_error(channel.provider, error)
        raise
    except ProviderError as error:
        count_provider_error(channel.provider, error)
        raise


def refresh_credentials(channel: Channel) -> None:
    lease = account_refresh.claim_refresh(channel)
    account = load_account(channel)
    db.session.commit()
    if lease is None:
        return
    try:
        refreshed_account = get_adapter(channel.provider).refresh_account(account)
    except ChannelAccessError as error:
        account_refresh.record_refresh_refusal(channel, lease, error.reason)
        db.session.commit()
        raise
    except ProviderError as error:
        # A refresh is due well before expiry, so the current token serves until the retry.
        count_provider_error(channel.provider, error)
        logger.warning("refresh_failed", channel_id=str(channel.id), error=repr(error))
        return
    account_refresh.record_refresh(channel, lease, account, refreshed_account)
    db.session.commit()
