"""Fair ingestion: while the workers lag, a flooded channel's webhooks are spread over time.

The queue is first in, first out, so without this a flood would delay every business.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import func, update

from shopbell.channels.events import (
    AccountEvent,
    ChannelEvent,
    CommentReceived,
    MessageReceived,
    ResourceChanged,
)
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.events import enqueue_task
from shopbell.models.channel import Channel, ChannelStatus, Provider
from shopbell.models.webhook_event import WebhookEvent
from shopbell.services.connections.channel_events import build_address_condition
from shopbell.services.connections.webhook_events import FIRST_RETRY_DELAY

MAX_QUEUE_LAG = timedelta(milliseconds=300)
# A paced channel gets one slot per interval, and can accumulate BURST_SIZE unused slots.
SLOT_INTERVAL = timedelta(milliseconds=100)
BURST_SIZE = 20
# A worker keeps scheduled tasks in memory, so recovery enqueues those that are due later.
MAX_TASK_DELAY = timedelta(minutes=1)
# Statuses, echoes and changes of access cause no reply, and can prevent one.
PACED_EVENT_TYPES = (MessageReceived, CommentReceived, ResourceChanged)


def is_lagging(webhook_event: WebhookEvent) -> bool:
    """A deferred event is old by design, and is never deferred again."""
    queue_lag = get_current_time() - webhook_event.created_at
    return queue_lag > MAX_QUEUE_LAG and not webhook_event.is_deferred


def defer_excess_webhook(webhook_event: WebhookEvent, events: Sequence[ChannelEvent]) -> bool:
    """Reserve the channel's next slot. Return whether `webhook_event` must wait for it."""
    event = find_paced_event(events)
    slot_at = reserve_slot(webhook_event.provider, event) if event else None
    now = get_current_time()
    if slot_at is None or slot_at <= now:
        return False
    webhook_event.is_deferred = True
    webhook_event.retry_at = slot_at + FIRST_RETRY_DELAY
    if slot_at - now <= MAX_TASK_DELAY:
        enqueue_task("ingest_webhook_event", webhook_event.id, due_at=slot_at)
    return True


def find_paced_event(events: Sequence[ChannelEvent]) -> AccountEvent | None:
    """Return the first of `events`, if all have a paced type and address the same account."""
    paced_events = [event for event in events if isinstance(event, PACED_EVENT_TYPES)]
    addresses = {(event.external_account_id, str(event.state_match)) for event in paced_events}
    return paced_events[0] if len(paced_events) == len(events) and len(addresses) == 1 else None


def reserve_slot(provider: Provider, event: AccountEvent) -> datetime | None:
    """Return None if no channel receives `event`."""
    earliest_slot_at = get_current_time() - SLOT_INTERVAL * BURST_SIZE
    slot_at = func.greatest(Channel.ingestion_slot_at, earliest_slot_at) + SLOT_INTERVAL
    return db.session.scalar(
        update(Channel)
        .where(build_address_condition(provider, event))
        .where(Channel.status != ChannelStatus.DISCONNECTED)
        .values(ingestion_slot_at=slot_at)
        .returning(Channel.ingestion_slot_at)
    )
