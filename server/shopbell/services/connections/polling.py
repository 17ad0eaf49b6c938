"""The schedule of channels whose provider must be polled for new events."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, update

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.integrations.container import get_adapter, get_integrations
from shopbell.models.channel import Channel, ChannelStatus
from shopbell.services.connections.channels import lock_channel
from shopbell.services.recovery import requeue_rows

# A poll that exceeds this duration is assumed to have crashed.
POLL_LEASE_DURATION = timedelta(minutes=2)
FAILED_POLL_DELAY = timedelta(seconds=30)


def build_due_condition() -> ColumnElement[bool]:
    adapters = get_integrations().adapters.values()
    return and_(
        Channel.provider.in_([adapter.provider for adapter in adapters if adapter.poll_interval]),
        Channel.status == ChannelStatus.CONNECTED,
        Channel.poll_due_at.is_(None) | (Channel.poll_due_at <= get_current_time()),
    )


def enqueue_due_polls() -> None:
    statement = select(Channel.id).where(build_due_condition())
    requeue_rows("poll_channel", statement.order_by(Channel.poll_due_at.nulls_first()))


def claim_poll(channel_id: UUID) -> Channel | None:
    return db.session.scalar(
        update(Channel)
        .where(Channel.id == channel_id, build_due_condition())
        .values(poll_due_at=get_current_time() + POLL_LEASE_DURATION)
        .returning(Channel)
    )


def record_poll(channel: Channel, provider_state: dict[str, Any]) -> None:
    channel.provider_state = lock_channel(channel).provider_state | provider_state
    schedule_poll(channel, timedelta())


def record_failed_poll(channel: Channel, retry_after_seconds: float | None = None) -> None:
    schedule_poll(channel, max(FAILED_POLL_DELAY, timedelta(seconds=retry_after_seconds or 0)))


def schedule_poll(channel: Channel, min_delay: timedelta) -> None:
    interval = get_adapter(channel.provider).poll_interval or timedelta()
    channel.poll_due_at = get_current_time() + max(interval, min_delay)
