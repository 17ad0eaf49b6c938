from collections.abc import Iterable
from dataclasses import replace
from uuid import UUID

import structlog
from celery import shared_task

from shopbell.channels.errors import ProviderError
from shopbell.channels.events import AccountEvent, ChannelEvent, MessageEvent, ResourceChanged
from shopbell.core.database import db
from shopbell.integrations.container import get_adapter
from shopbell.models.channel import Channel, Provider
from shopbell.services import webhook_events
from shopbell.services.channel_events import apply_account_event, list_event_channels
from shopbell.services.contacts import find_contact
from shopbell.services.message_edits import MessageNotStoredError
from shopbell.workers.accounts import prepare_account

logger = structlog.get_logger()


@shared_task(name="ingest_webhook_event")
def ingest_webhook_event(event_id: UUID) -> None:
    webhook_event = webhook_events.start_ingest_attempt(event_id)
    db.session.commit()
    if webhook_event is None:
        return
    if ingest_events(webhook_event.provider, webhook_events.parse_webhook_event(webhook_event)):
        webhook_events.mark_processed(webhook_event)
        db.session.commit()


def ingest_events(provider: Provider, events: Iterable[ChannelEvent]) -> bool:
    """Apply each event in its own transaction. Return whether all of them succeeded."""
    is_complete = True
    for event in events:
        try:
            ingest_event(provider, event)
        except Exception as error:
            db.session.rollback()
            is_complete = False
            if not isinstance(error, MessageNotStoredError):
                logger.exception("channel_event_failed", event_type=type(event).__name__)
    return is_complete


def ingest_event(provider: Provider, event: ChannelEvent) -> None:
    if isinstance(event, AccountEvent):
        for channel in list_event_channels(provider, event):
            ingest_account_event(channel, event)
    db.session.commit()


def ingest_account_event(channel: Channel, event: AccountEvent) -> None:
    if isinstance(event, ResourceChanged):
        adapter = get_adapter(channel.provider)
        for fetched_event in adapter.fetch_events(prepare_account(channel), event.resource):
            ingest_event(channel.provider, fetched_event)
    elif isinstance(event, MessageEvent):
        apply_account_event(channel, add_customer_profile(channel, event))
    else:
        apply_account_event(channel, event)


def add_customer_profile(channel: Channel, event: MessageEvent) -> MessageEvent:
    """Look up an unnamed customer. A failed lookup never delays or loses the message."""
    if event.customer.display_name:
        return event
    contact = find_contact(channel, event.customer)
    if contact is not None and (contact.display_name or contact.handle):
        return event
    try:
        customer = get_adapter(channel.provider).fetch_customer(
            prepare_account(channel), event.customer, event.external_thread_id
        )
    except ProviderError as error:
        logger.info("customer_lookup_failed", channel_id=str(channel.id), error=str(error))
        return event
    return replace(event, customer=customer)
