"""Renewal of a channel's credentials, under a lease because a refresh token can be single-use."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, select, update

from shopbell.channels.accounts import ChannelAccount
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.channel import Channel, ChannelErrorReason
from shopbell.services.connections.channels import lock_channel, publish_channel, set_channel_error
from shopbell.services.recovery import requeue_rows

# Longer than several requests that all time out. After a failure, it is also the retry delay.
REFRESH_LEASE_DURATION = timedelta(minutes=3)


def build_due_condition() -> ColumnElement[bool]:
    now = get_current_time()
    lease_expires_at = Channel.refresh_lease_expires_at
    return and_(
        Channel.refresh_due_at <= now, lease_expires_at.is_(None) | (lease_expires_at <= now)
    )


def enqueue_due_refreshes() -> None:
    statement = select(Channel.id).where(build_due_condition()).order_by(Channel.refresh_due_at)
    requeue_rows("refresh_account", statement)


def claim_refresh(channel: Channel) -> datetime | None:
    """Return the new lease, or None if no refresh is due or another worker holds the lease."""
    return db.session.scalar(
        update(Channel)
        .where(Channel.id == channel.id, build_due_condition())
        .values(refresh_lease_expires_at=get_current_time() + REFRESH_LEASE_DURATION)
        .returning(Channel.refresh_lease_expires_at)
    )


def record_refresh(
    channel: Channel, lease: datetime, previous: ChannelAccount, refreshed: ChannelAccount
) -> None:
    """Store `refreshed`, unless the owner disconnected or reconnected during the call."""
    if lock_channel(channel).refresh_lease_expires_at != lease:
        return
    # A poll or a webhook may have changed other keys during the call.
    changed_state = {
        key: value
        for key, value in refreshed.provider_state.items()
        if previous.provider_state.get(key) != value
    }
    channel.provider_state = channel.provider_state | changed_state
    channel.credentials = refreshed.credentials
    channel.refresh_due_at = refreshed.refresh_due_at
    channel.refresh_lease_expires_at = None
    if refreshed.display_name != channel.display_name:
        channel.display_name = refreshed.display_name
        publish_channel(channel)


def record_refresh_refusal(channel: Channel, lease: datetime, reason: ChannelErrorReason) -> None:
    if lock_channel(channel).refresh_lease_expires_at == lease:
        channel.refresh_due_at = channel.refresh_lease_expires_at = None
        set_channel_error(channel, reason)
