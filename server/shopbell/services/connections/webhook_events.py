import json
from datetime import timedelta
from uuid import UUID, uuid4

import structlog
from sqlalchemy import bindparam, delete, insert, select, update
from sqlalchemy.orm import defer

from shopbell.channels.events import ChannelEvent
from shopbell.channels.parsing import parse_entries
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.events import enqueue_task
from shopbell.core.text import sanitize_json
from shopbell.integrations.container import get_adapter
from shopbell.models.channel import Provider
from shopbell.models.webhook_event import WebhookEvent

# Delays double from here, so the attempts span about two days.
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_INGEST_ATTEMPTS = 16
RETENTION_PERIOD = timedelta(days=3)
UPDATE_EVENT = update(WebhookEvent).where(WebhookEvent.id == bindparam("event_id"))

logger = structlog.get_logger()


def store_webhook_event(provider: Provider, body: bytes) -> None:
    event_id = uuid4()
    retry_at = get_current_time() + FIRST_RETRY_DELAY
    db.session.connection().execute(
        insert(WebhookEvent),
        {"id": event_id, "provider": provider, "body": body, "retry_at": retry_at},
    )
    enqueue_task("ingest_webhook_event", event_id)


def find_unprocessed_event(event_id: UUID) -> WebhookEvent | None:
    webhook_event = db.session.get(WebhookEvent, event_id)
    return webhook_event if webhook_event and webhook_event.processed_at is None else None


def requeue_unprocessed_events(batch_size: int) -> None:
    now = get_current_time()
    webhook_events = db.session.scalars(
        select(WebhookEvent)
        .options(defer(WebhookEvent.body))
        .where(WebhookEvent.retry_at <= now)
        .order_by(WebhookEvent.retry_at)
        .limit(batch_size)
        .with_for_update(skip_locked=True)
    )
    for webhook_event in webhook_events:
        enqueue_task("ingest_webhook_event", webhook_event.id)
        webhook_event.retry_at = now + FIRST_RETRY_DELAY * 2**webhook_event.attempt_count
        webhook_event.attempt_count += 1
        if webhook_event.attempt_count == MAX_INGEST_ATTEMPTS:
            logger.warning("webhook_event_last_attempt", event_id=str(webhook_event.id))
            webhook_event.retry_at = None


def parse_webhook_event(webhook_event: WebhookEvent) -> list[ChannelEvent]:
    adapter = get_adapter(webhook_event.provider)
    return parse_entries(
        [webhook_event.body], lambda body: adapter.parse_webhook(sanitize_json(json.loads(body)))
    )


def postpone_retry(event_id: UUID, delay: timedelta) -> None:
    statement = UPDATE_EVENT.where(WebhookEvent.retry_at.is_not(None))
    retry_at = get_current_time() + delay
    db.session.connection().execute(statement, {"event_id": event_id, "retry_at": retry_at})


def mark_processed(event_id: UUID) -> None:
    """Drop the body too, so that deleting a message or a business leaves no copy behind."""
    values = {"retry_at": None, "processed_at": get_current_time(), "body": b""}
    db.session.connection().execute(UPDATE_EVENT, {"event_id": event_id, **values})


def delete_old_events() -> None:
    is_old = WebhookEvent.created_at < get_current_time() - RETENTION_PERIOD
    db.session.execute(delete(WebhookEvent).where(is_old, WebhookEvent.retry_at.is_(None)))
