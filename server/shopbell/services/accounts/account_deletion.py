"""Deletion of a user, their business and everything that belongs to it."""

from uuid import UUID

from sqlalchemy import delete, select

from shopbell.channels.events import AccountEvent, ChannelEvent
from shopbell.core.database import db
from shopbell.core.events import enqueue_task
from shopbell.models.business import Business
from shopbell.models.channel import Channel, Provider
from shopbell.models.contact import Contact
from shopbell.models.user import User
from shopbell.models.webhook_event import WebhookEvent
from shopbell.services.accounts.auth_sessions import revoke_user_sessions
from shopbell.services.connections.channel_events import (
    build_address_condition,
    list_event_channels,
)
from shopbell.services.connections.webhook_events import parse_webhook_event
from shopbell.services.records import count_rows
from shopbell.services.recovery import requeue_rows
from shopbell.services.visitors.visitor_connections import close_visitor_connections

CONTACT_BATCH_SIZE = 500


def delete_user(user: User) -> None:
    """The caller has disconnected the providers."""
    delete_webhook_bodies(user.business)
    revoke_user_sessions(user)
    close_visitor_connections(user.business)
    purge_business(user.business.id)
    db.session.execute(delete(User).filter_by(id=user.id))


def purge_business(business_id: UUID) -> None:
    """Delete one batch of contacts. After the last, delete the business and all that it owns."""
    contact_ids = select(Contact.id).filter_by(business_id=business_id)
    # Workers lock a contact and its conversation before the business. So must this transaction.
    db.session.execute(delete(Contact).where(Contact.id.in_(contact_ids.limit(CONTACT_BATCH_SIZE))))
    if db.session.scalar(contact_ids.limit(1)):
        enqueue_task("purge_business", business_id)
    else:
        db.session.execute(delete(Business).filter_by(id=business_id))
        enqueue_task("purge_media_storage")


def requeue_business_purges() -> None:
    requeue_rows("purge_business", select(Business.id).filter_by(owner_uid=None))


def delete_webhook_bodies(business: Business) -> None:
    """Only an unprocessed webhook has a body, and only that body says which business it is for."""
    providers = select(Channel.provider).filter_by(business_id=business.id)
    unprocessed_events = select(WebhookEvent).where(
        WebhookEvent.processed_at.is_(None), WebhookEvent.provider.in_(providers)
    )
    for webhook_event in db.session.scalars(unprocessed_events.execution_options(yield_per=100)):
        provider, events = webhook_event.provider, parse_webhook_event(webhook_event)
        # Ingestion clears the body of a batch that is also addressed to another business.
        is_pending_for_others = webhook_event.retry_at is not None and any(
            has_other_recipient(business, provider, event) for event in events
        )
        if not is_pending_for_others and any(
            is_addressed(business, provider, event) for event in events
        ):
            db.session.execute(delete(WebhookEvent).filter_by(id=webhook_event.id))


def is_addressed(business: Business, provider: Provider, event: ChannelEvent) -> bool:
    return (
        isinstance(event, AccountEvent)
        and count_rows(Channel, business, build_address_condition(provider, event)) > 0
    )


def has_other_recipient(business: Business, provider: Provider, event: ChannelEvent) -> bool:
    return isinstance(event, AccountEvent) and any(
        channel.business_id != business.id for channel in list_event_channels(provider, event)
    )
