from uuid import UUID

import structlog
from celery import shared_task

from shopbell.channels.errors import ProviderError, TemporaryProviderError
from shopbell.core.database import db
from shopbell.integrations.container import get_adapter
from shopbell.services.connections import polling
from shopbell.services.messaging.message_edits import MessageNotStoredError
from shopbell.workers.accounts import use_account
from shopbell.workers.ingestion import ingest_events

logger = structlog.get_logger()


@shared_task(name="enqueue_due_polls")
def enqueue_due_polls() -> None:
    polling.enqueue_due_polls()
    db.session.commit()


@shared_task(name="poll_channel")
def poll_channel(channel_id: UUID) -> None:
    channel = polling.claim_poll(channel_id)
    if channel is None:
        return
    try:
        with use_account(channel) as account:
            result = get_adapter(channel.provider).poll_events(account)
    except ProviderError as error:
        logger.warning("poll_failed", channel_id=str(channel_id), error=repr(error))
        delay = error.retry_after_seconds if isinstance(error, TemporaryProviderError) else None
        polling.record_failed_poll(channel, delay)
    else:
        # A poll lists events in order, so a message that is missing now will never be stored.
        if ingest_events(channel.provider, result.events, ignored_errors=(MessageNotStoredError,)):
            polling.record_poll(channel, result.provider_state)
        else:
            # The cursor stays, so the next poll returns the events that were not stored.
            polling.record_failed_poll(channel)
    db.session.commit()
