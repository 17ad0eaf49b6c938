from uuid import UUID

from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.core.database import db
from shopbell.models.channel import Channel
from shopbell.schemas.channels import (
    ChannelPage,
    ChannelResponse,
    ChannelUpdateRequest,
    WebsiteChannelRequest,
)
from shopbell.services import channels
from shopbell.services.records import get_owned_record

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
    channel = get_owned_record(Channel, get_current_business(), channel_id)
    channels.update_channel(channel, json.get_changes())
    db.session.commit()
    return channels.serialize_channel(channel)
