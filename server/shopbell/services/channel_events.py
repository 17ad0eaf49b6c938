"""Routing of provider-neutral events to the services that apply them."""

from collections.abc import Callable, Sequence
from typing import Any

from sqlalchemy import select

from shopbell.channels import events
from shopbell.core.database import db
from shopbell.models.channel import Channel, ChannelStatus, Provider
from shopbell.services.delivery_status import apply_delivery_update, apply_delivery_watermark
from shopbell.services.echoes import receive_echo
from shopbell.services.inbound import receive_message
from shopbell.services.message_edits import apply_deletion, apply_edit

ACCOUNT_EVENT_HANDLERS: dict[type[events.AccountEvent], Callable[[Channel, Any], object]] = {
    events.MessageReceived: receive_message,
    events.MessageEchoed: receive_echo,
    events.MessageEdited: apply_edit,
    events.MessageDeleted: apply_deletion,
    events.DeliveryUpdated: apply_delivery_update,
    events.DeliveryWatermark: apply_delivery_watermark,
}


def list_event_channels(provider: Provider, event: events.AccountEvent) -> Sequence[Channel]:
    is_addressed = (
        Channel.provider_state.contains(event.state_match)
        if event.state_match
        else Channel.external_account_id == event.external_account_id
    )
    statement = select(Channel).where(
        Channel.provider == provider, Channel.status != ChannelStatus.DISCONNECTED, is_addressed
    )
    return db.session.scalars(statement).all()


def apply_account_event(channel: Channel, event: events.AccountEvent) -> None:
    ACCOUNT_EVENT_HANDLERS[type(event)](channel, event)
