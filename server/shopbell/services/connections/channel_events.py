"""Routing of provider-neutral events to the services that apply them."""

from collections.abc import Callable, Sequence
from typing import Any

from sqlalchemy import ColumnElement, select

from shopbell.channels import events
from shopbell.core.database import db
from shopbell.models.channel import Channel, ChannelStatus, Provider
from shopbell.services.commenting.comment_edits import apply_comment_deletion, apply_comment_edit
from shopbell.services.commenting.comment_ingestion import receive_comment
from shopbell.services.connections.channel_accounts import apply_access_change
from shopbell.services.connections.data_deletion import delete_account_data
from shopbell.services.customers.contacts import find_contact, update_contact, upsert_contact
from shopbell.services.customers.saved_contacts import (
    apply_saved_contact_change,
    mark_contact_if_saved,
)
from shopbell.services.messaging.delivery_status import (
    apply_delivery_update,
    apply_delivery_watermark,
)
from shopbell.services.messaging.echoes import receive_echo
from shopbell.services.messaging.inbound import receive_message
from shopbell.services.messaging.message_edits import apply_deletion, apply_edit


def apply_customer_id_change(channel: Channel, event: events.CustomerIdChanged) -> None:
    if find_contact(channel, event.customer):
        update_contact(upsert_contact(channel, event.customer), {})


ACCOUNT_EVENT_HANDLERS: dict[type[events.AccountEvent], Callable[[Channel, Any], object]] = {
    events.MessageReceived: receive_message,
    events.MessageEchoed: receive_echo,
    events.MessageEdited: apply_edit,
    events.MessageDeleted: apply_deletion,
    events.DeliveryUpdated: apply_delivery_update,
    events.DeliveryWatermark: apply_delivery_watermark,
    events.CustomerIdChanged: apply_customer_id_change,
    events.SavedContactChanged: apply_saved_contact_change,
    events.CommentReceived: receive_comment,
    events.CommentEdited: apply_comment_edit,
    events.CommentDeleted: apply_comment_deletion,
    events.AccessChanged: apply_access_change,
    events.AccountDeletionRequested: delete_account_data,
}


def build_address_condition(provider: Provider, event: events.AccountEvent) -> ColumnElement[bool]:
    is_addressed = (
        Channel.provider_state.contains(event.state_match)
        if event.state_match
        else Channel.external_account_id == event.external_account_id
    )
    return (Channel.provider == provider) & is_addressed


def list_event_channels(provider: Provider, event: events.AccountEvent) -> Sequence[Channel]:
    statement = select(Channel).where(build_address_condition(provider, event))
    # A disconnected channel receives nothing, but still holds data to delete.
    if not isinstance(event, events.AccountDeletionRequested):
        statement = statement.where(Channel.status != ChannelStatus.DISCONNECTED)
    return db.session.scalars(statement.order_by(Channel.id)).all()


def apply_account_event(channel: Channel, event: events.AccountEvent) -> None:
    if isinstance(event, events.MessageEvent):
        mark_contact_if_saved(channel, event.customer)
    ACCOUNT_EVENT_HANDLERS[type(event)](channel, event)
