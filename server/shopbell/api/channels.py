from uuid import UUID

import structlog
from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.channels.errors import ProviderError
from shopbell.core.database import db
from shopbell.integrations.container import get_adapter
from shopbell.models.channel import Channel, ChannelStatus
from shopbell.schemas.channels import (
    ChannelPage,
    ChannelResponse,
    ChannelUpdateRequest,
    WebsiteChannelRequest,
)
from shopbell.services.connections import channel_accounts, channels
from shopbell.services.records import lock_owned_record

logger = structlog.get_logger()
blueprint = Blueprint("channels", __name__, url_prefix="/api/v1/channels")


@blueprint.get("")
@define_operation(tags=["Channels"])
def list_channels() -> ChannelPage:
    """List every channel, oldest first."""
    items = map(channels.serialize_channel, channels.list_channels(get_current_business()))
    return ChannelPage(items=list(items), next_cursor=None)


@blueprint.post("")
@define_operation(tags=["Channels"], status=201)
def create_channel(json: WebsiteChannelRequest) -> ChannelResponse:
    """Create a chat bubble for a website."""
    channel = channels.create_website_channel(get_current_business(), json.allowed_domain)
    db.session.commit()
    return channels.serialize_channel(channel)


@blueprint.patch("/<uuid:channel_id>")
@define_operation(tags=["Channels"])
def update_channel(channel_id: UUID, json: ChannelUpdateRequest) -> ChannelResponse:
    """Pause or resume a channel, or change a bubble's domain."""
    channel = lock_owned_record(Channel, get_current_business(), channel_id)
    channels.update_channel(channel, json.get_changes())
    db.session.commit()
    return channels.serialize_channel(channel)


@blueprint.post("/<uuid:channel_id>/disconnect")
@define_operation(tags=["Channels"])
def disconnect_channel(channel_id: UUID) -> ChannelResponse:
    """Erase a channel's credentials and unsubscribe from its provider. Its chats stay."""
    channel = lock_owned_record(Channel, get_current_business(), channel_id)
    deactivate_channel(channel)
    return channels.serialize_channel(channel)


def deactivate_channel(channel: Channel) -> None:
    """Disconnect the locked `channel`, commit, and then unsubscribe from its provider."""
    if channel.status is ChannelStatus.DISCONNECTED:
        return
    account = channels.load_account(channel)
    channel_accounts.disconnect_channel(channel)
    db.session.commit()
    try:
        get_adapter(channel.provider).deactivate_account(account)
    except ProviderError as error:
        # Webhooks that the provider still sends for this account are ignored.
        logger.warning("deactivation_failed", channel_id=str(channel.id), error=repr(error))
