import json
from datetime import timedelta
from uuid import UUID, uuid4

import structlog
from sqlalchemy import insert, update

from shopbell.channels.events import ChannelEvent
from shopbell.channels.parsing import parse_entries
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.events import enqueue_task
from shopbell.core.text import sanitize_json
from shopbell.integrations.container import get_adapter
from shopbell.models.channel import Provider
from shopbell.models.webhook_event import WebhookEvent

# Delays double from here, so the attempts span about twenty minutes.
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_INGEST_ATTEMPTS = 8

logger = structlog.get_logger()


def store_webhook_event(provider: Provider, body: bytes) -> None:
    event_id = uuid4()
    retry_at = get_current_time() + FIRST_RETRY_DELAY
    db.session.connection().execute(
        insert(WebhookEvent),
        {"id": event_id, "provider": provider, "body": body, "retry_at": retry_at},
    )
    enqueue_task("ingest_webhook_event", event_id)


def start_ingest_attempt(event_id: UUID) -> WebhookEvent | None:
    """Count an attempt and schedule the next. Return None if no attempt is needed or left."""
    webhook_event = db.session.scalar(
        update(WebhookEvent)
        .where(WebhookEvent.id == event_id, WebhookEvent.retry_at.is_not(None))
        .values(attempt_count=WebhookEvent.attempt_count + 1)
        .returning(WebhookEvent)
    )
    if webhook_event is None:
        return None
    if webhook_event.attempt_count < MAX_INGEST_ATTEMPTS:
        delay = FIRST_RETRY_DELAY * 2**webhook_event.attempt_count
        webhook_event.retry_at = get_current_time() + delay
    else:
        logger.warning("webhook_event_last_attempt", event_id=str(event_id))
        webhook_event.retry_at = None
    return webhook_event


def parse_webhook_event(webhook_event: WebhookEvent) -> list[ChannelEvent]:
    adapter = get_adapter(webhook_event.provider)
    return parse_entries(
        [webhook_event.body], lambda body: adapter.parse_webhook(sanitize_json(json.loads(body)))
    )


def mark_processed(webhook_event: WebhookEvent) -> None:
    """Drop the body too, so that deleting a message or a business leaves no copy behind."""
    webhook_event.retry_at = None
    webhook_event.processed_at = get_current_time()
    webhook_event.body = b""
