"""Fair ingestion: while the workers lag, a flooded channel's webhooks are spread over time.

The queue is first in, first out, so without this a flood would delay every business.
"""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from shopbell.channels.events import (
    ChannelEvent,
    CommentReceived,
    MessageReceived,
    ResourceChanged,
)
from shopbell.core.clock import get_current_time
from shopbell.core.events import enqueue_task
from shopbell.core.redis_client import get_redis_client
from shopbell.core.settings import get_settings
from shopbell.models.webhook_event import WebhookEvent
from shopbell.services.connections.webhook_events import FIRST_RETRY_DELAY

MAX_QUEUE_LAG = timedelta(milliseconds=300)
# A paced channel gets one slot per interval, and can accumulate BURST_SIZE unused slots.
SLOT_INTERVAL = timedelta(milliseconds=100)
BURST_SIZE = 20
# A worker keeps scheduled tasks in memory, so recovery enqueues those that are due later.
MAX_TASK_DELAY = timedelta(minutes=1)
# Statuses, echoes and changes of access cause no reply, and can prevent one.
PACED_EVENT_TYPES = (MessageReceived, CommentReceived, ResourceChanged)


def defer_excess_webhook(webhook_event: WebhookEvent, events: Sequence[ChannelEvent]) -> bool:
    """Return whether `webhook_event` was postponed to its account's next slot, at most once."""
    now = get_current_time()
    is_lagging = now - webhook_event.created_at > MAX_QUEUE_LAG
    if webhook_event.is_deferred or not is_lagging or not (address := get_paced_address(events)):
        return False
    slot_at = reserve_slot(f"{webhook_event.provider}:{address}")
    if slot_at <= now + MAX_QUEUE_LAG:
        return False
    webhook_event.is_deferred = True
    webhook_event.retry_at = slot_at + FIRST_RETRY_DELAY
    if slot_at - now <= MAX_TASK_DELAY:
        enqueue_task("ingest_webhook_event", webhook_event.id, due_at=slot_at)
    return True


def get_paced_address(events: Sequence[ChannelEvent]) -> str | None:
    """Return the account of `events`, if all have a paced type and the same account."""
    addresses = {
        str(event.state_match or event.external_account_id)
        if isinstance(event, PACED_EVENT_TYPES)
        else None
        for event in events
    }
    return addresses.pop() if len(addresses) == 1 else None


def reserve_slot(address: str) -> datetime:
    """Advance the last slot of `address`, which is its score in a sorted set."""
    key = f"{get_settings().redis_key_prefix}ingestion_slots"
    earliest_timestamp = (get_current_time() - SLOT_INTERVAL * BURST_SIZE).timestamp()
    with get_redis_client().pipeline() as pipeline:
        pipeline.zremrangebyscore(key, 0, earliest_timestamp)
        pipeline.zadd(key, {address: earliest_timestamp}, nx=True)
        pipeline.zincrby(key, SLOT_INTERVAL.total_seconds(), address)
        *_, slot_timestamp = pipeline.execute()
    return datetime.fromtimestamp(slot_timestamp, UTC)
