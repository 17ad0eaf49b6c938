"""Attaching a provider's account to a business, and detaching it."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.exc import IntegrityError

from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.events import AccessChanged
from shopbell.core.database import db
from shopbell.core.errors import ConflictError
from shopbell.core.owner_text import OwnerText
from shopbell.integrations.container import get_adapter
from shopbell.models.business import Business
from shopbell.models.channel import Channel, ChannelStatus, Provider
from shopbell.models.webhook_event import WebhookEvent
from shopbell.services.connections.channels import (
    check_channel_limit,
    lock_channel,
    mark_connected,
    publish_channel,
    set_channel_error,
)
from shopbell.services.customers.saved_contacts import delete_channel_identifiers
from shopbell.services.records import lock_business, select_owned
from shopbell.services.recovery import requeue_rows


def is_account_available(business_id: UUID, provider: Provider, external_account_id: str) -> bool:
    is_in_use = exists().where(
        Channel.provider == provider,
        Channel.external_account_id == external_account_id,
        Channel.status != ChannelStatus.DISCONNECTED,
        Channel.business_id != business_id,
    )
    return not db.session.scalar(select(is_in_use))


def reserve_channel(business: Business, provider: Provider, account: ChannelAccount) -> Channel:
    """Claim `account` before it is activated, so that its first webhooks find a channel."""
    lock_business(business)
    key = {"provider": provider, "external_account_id": account.external_account_id}
    channel = db.session.scalar(select_owned(Channel, business).filter_by(**key))
    if channel is not None and channel.status is not ChannelStatus.DISCONNECTED:
        return channel
    check_channel_limit(business)
    channel = channel or Channel(business_id=business.id, kind=get_adapter(provider).kind, **key)
    channel.status = ChannelStatus.CONNECTING
    store_account(channel, account)
    db.session.add(channel)
    try:
        db.session.flush()
    except IntegrityError:
        raise ConflictError(
            "account_in_use",
            OwnerText(
                "This account is connected to another Shopbell business. Disconnect it there first."
            ),
        ) from None
    return channel


def release_channel(channel: Channel) -> None:
    """Undo reserve_channel after a failed activation."""
    if lock_channel(channel).status is not ChannelStatus.CONNECTING:
        return
    if channel.connected_at is None:
        db.session.delete(channel)
    else:
        disconnect_channel(channel)


def activate_channel(channel: Channel, account: ChannelAccount) -> None:
    if lock_channel(channel).status is ChannelStatus.DISCONNECTED:
        raise ConflictError(
            "channel_disconnected", OwnerText("This channel was disconnected. Try again.")
        )
    store_account(channel, account)
    awaits_access = get_adapter(channel.provider).authorizes_in_provider_app
    if not awaits_access or channel.status is ChannelStatus.CONNECTED:
        mark_connected(channel)
        return
    channel.status = ChannelStatus.CONNECTING
    channel.last_error = None
    publish_channel(channel)
    # An AccessChanged that arrived before the channel existed is waiting for its next attempt.
    requeue_rows(
        "ingest_webhook_event",
        select(WebhookEvent.id).where(
            WebhookEvent.provider == channel.provider, WebhookEvent.retry_at.is_not(None)
        ),
    )


def store_account(channel: Channel, account: ChannelAccount) -> None:
    channel.display_name = account.display_name
    channel.credentials = account.credentials
    channel.provider_state = (channel.provider_state or {}) | account.provider_state
    channel.refresh_due_at = account.refresh_due_at
    # Discards the result of a refresh that is still using the previous credentials.
    channel.refresh_lease_expires_at = None
    channel.poll_due_at = None


def disconnect_channel(channel: Channel) -> None:
    """Erase the credentials. The row stays, so that reconnecting finds its history."""
    channel.status = ChannelStatus.DISCONNECTED
    channel.paused = False
    channel.last_error = None
    channel.credentials = {}
    channel.refresh_due_at = channel.refresh_lease_expires_at = None
    delete_channel_identifiers(channel)
    publish_channel(channel)


def apply_access_change(channel: Channel, event: AccessChanged) -> None:
    if lock_channel(channel).status is ChannelStatus.DISCONNECTED:
        return
    channel.provider_state = channel.provider_state | event.provider_state
    if event.error_reason is not None:
        set_channel_error(channel, event.error_reason)
    elif channel.status is not ChannelStatus.CONNECTED:
        mark_connected(channel)
