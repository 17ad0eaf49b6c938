"""Stored webhooks, which are ingested within a concurrency limit for each account."""

from collections.abc import Sequence
from datetime import timedelta
from operator import attrgetter
from typing import TypeGuard
from uuid import UUID

from celery import shared_task

from shopbell.channels.events import (
    AccountEvent,
    ChannelEvent,
    CommentReceived,
    MessageEvent,
    MessageReceived,
    ResourceChanged,
)
from shopbell.core.database import db
from shopbell.services.connections import webhook_events
from shopbell.workers.concurrency_limits import ConcurrencyLimit
from shopbell.workers.ingestion import ingest_events

# With more, a flood is stored faster than it is answered, and its replies fill the queue.
MAX_INGESTIONS_PER_ACCOUNT = 1
# A ResourceChanged mostly waits for the provider.
MAX_FETCHES_PER_ACCOUNT = 5
# How long a webhook holds its slot in a saturated process.
SLOW_INGESTION_DURATION = timedelta(milliseconds=200)


@shared_task(name="ingest_webhook_event")
def ingest_webhook_event(event_id: UUID) -> None:
    webhook_event = webhook_events.find_unprocessed_event(event_id)
    if webhook_event is None:
        return
    events = webhook_events.parse_webhook_event(webhook_event)
    address = get_limited_address(events)
    if address is None:
        apply_webhook_event(event_id)
        return
    key = (webhook_event.provider, address)
    limit = fetch_limit if isinstance(events[0], ResourceChanged) else ingestion_limit
    expected_wait = limit.count_waiting_jobs(key) * SLOW_INGESTION_DURATION
    if expected_wait > webhook_events.FIRST_RETRY_DELAY:
        # Recovery would otherwise requeue the whole backlog again and again.
        webhook_events.postpone_retry(event_id, expected_wait)
        db.session.commit()
    limit.submit_job(key, event_id)


def get_limited_address(events: Sequence[ChannelEvent]) -> str | None:
    """Return the account of `events`, if all can cause a reply and have the same account."""
    addresses = {
        str(event.state_match or event.external_account_id) if can_cause_reply(event) else None
        for event in events
    }
    return addresses.pop() if len(addresses) == 1 else None


def can_cause_reply(event: ChannelEvent) -> TypeGuard[AccountEvent]:
    """Other events are not limited: an echo or a change of access can prevent a reply."""
    if isinstance(event, MessageReceived):
        return not event.is_history
    return isinstance(event, CommentReceived | ResourceChanged)


def apply_webhook_event(event_id: UUID) -> None:
    webhook_event = webhook_events.find_unprocessed_event(event_id)
    if webhook_event is None:
        return
    events = sort_events(webhook_events.parse_webhook_event(webhook_event))
    if ingest_events(webhook_event.provider, events):
        webhook_events.mark_processed(event_id)
        db.session.commit()


ingestion_limit = ConcurrencyLimit(apply_webhook_event, MAX_INGESTIONS_PER_ACCOUNT)
fetch_limit = ConcurrencyLimit(apply_webhook_event, MAX_FETCHES_PER_ACCOUNT)


def sort_events(events: Sequence[ChannelEvent]) -> Sequence[ChannelEvent]:
    """Put a batch of live messages in time order, which providers do not guarantee."""
    messages = [
        event for event in events if isinstance(event, MessageEvent) and not event.is_history
    ]
    return sorted(messages, key=attrgetter("sent_at")) if len(messages) == len(events) else events
