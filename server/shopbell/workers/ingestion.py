"""Application of channel events, from a webhook or a poll."""

from collections.abc import Iterable, Sequence
from dataclasses import replace

import structlog
from babel import Locale

from shopbell.channels.errors import ProviderError
from shopbell.channels.events import (
    AccessChanged,
    AccountEvent,
    AccountLinked,
    ChannelEvent,
    CustomerDeletionRequested,
    MessageEvent,
    ResourceChanged,
)
from shopbell.core.database import db
from shopbell.integrations.container import get_adapter
from shopbell.models.channel import Channel, Provider
from shopbell.models.connection_attempt import ConnectionAttempt
from shopbell.services.connections import connection_attempts
from shopbell.services.connections.channel_events import apply_account_event, list_event_channels
from shopbell.services.connections.connection_requests import get_failure_reason
from shopbell.services.connections.data_deletion import delete_customer_data
from shopbell.services.customers.contacts import find_contact
from shopbell.services.messaging.message_edits import MessageNotStoredError
from shopbell.workers.accounts import use_account

logger = structlog.get_logger()


class ChannelNotStoredError(Exception):
    """Access was granted before the owner confirmed the connection, so it must be retried."""


def ingest_events(
    provider: Provider,
    events: Iterable[ChannelEvent],
    ignored_errors: tuple[type[Exception], ...] = (),
) -> bool:
    """Apply each event in its own transaction. Return whether all of them succeeded."""
    is_complete = True
    for event in events:
        try:
            ingest_event(provider, event)
        except ignored_errors:
            db.session.rollback()
        except Exception as error:
            db.session.rollback()
            is_complete = False
            if not isinstance(error, MessageNotStoredError | ChannelNotStoredError):
                logger.exception("channel_event_failed", event_type=type(event).__name__)
    return is_complete


def ingest_event(provider: Provider, event: ChannelEvent) -> None:
    match event:
        case AccountEvent():
            for channel in resolve_channels(provider, event):
                ingest_account_event(channel, event)
        case AccountLinked():
            send_confirmation_link(provider, event)
        case CustomerDeletionRequested():
            delete_customer_data(provider, event)
    db.session.commit()


def resolve_channels(provider: Provider, event: AccountEvent) -> Sequence[Channel]:
    if channels := list_event_channels(provider, event):
        return channels
    db.session.commit()
    adapter = get_adapter(provider)
    is_grant = isinstance(event, AccessChanged) and event.error_reason is None
    if is_grant and adapter.authorizes_in_provider_app:
        raise ChannelNotStoredError(f"no {provider} channel matches AccessChanged")
    if not event.state_match or (access := adapter.fetch_access(event.state_match)) is None:
        return []
    for channel in list_event_channels(provider, access):
        apply_account_event(channel, access)
    db.session.commit()
    return list_event_channels(provider, event)


def send_confirmation_link(provider: Provider, event: AccountLinked) -> None:
    attempt = connection_attempts.consume_state(ConnectionAttempt, event.state, provider)
    if attempt is None or not connection_attempts.is_open(attempt):
        return
    locale = Locale(connection_attempts.load_request(attempt).language)
    code = connection_attempts.record_authorization(attempt, [event.account])
    db.session.commit()
    try:
        get_adapter(provider).send_confirmation_link(
            event.account, connection_attempts.build_confirmation_url(attempt, code), locale
        )
    except ProviderError as error:
        logger.warning("confirmation_link_failed", provider=provider, error=repr(error))
        connection_attempts.fail_attempt(attempt, get_failure_reason(error))


def ingest_account_event(channel: Channel, event: AccountEvent) -> None:
    if isinstance(event, ResourceChanged):
        with use_account(channel) as account:
            fetched_events = list(
                get_adapter(channel.provider).fetch_events(account, event.resource)
            )
        for fetched_event in fetched_events:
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
        with use_account(channel) as account:
            customer = get_adapter(channel.provider).fetch_customer(
                account, event.customer, event.external_thread_id
            )
    except ProviderError as error:
        logger.info("customer_lookup_failed", channel_id=str(channel.id), error=str(error))
        return event
    return replace(event, customer=customer)
