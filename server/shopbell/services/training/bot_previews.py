from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete

from shopbell.channels.capabilities import ChannelCapabilities
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.errors import NotFoundError
from shopbell.integrations.container import get_integrations
from shopbell.models.bot_preview import BotPreview
from shopbell.models.business import Business
from shopbell.models.channel import ChannelKind, ChannelStatus
from shopbell.services.connections.channels import get_capabilities, list_channels
from shopbell.services.records import get_owned_record

PREVIEW_IDLE_TIMEOUT = timedelta(hours=24)


def build_preview(business: Business) -> BotPreview:
    """Return an empty preview that is not stored yet."""
    return BotPreview(
        id=uuid4(),
        business_id=business.id,
        customer_name="",
        channel_kind=ChannelKind.WEBSITE,
        language=business.language,
        history=[],
        dialog_state={},
    )


def get_active_preview(business: Business, preview_id: UUID) -> BotPreview:
    preview = get_owned_record(BotPreview, business, preview_id)
    if preview.updated_at <= get_current_time() - PREVIEW_IDLE_TIMEOUT:
        raise NotFoundError
    return preview


def get_preview_capabilities(business: Business, kind: ChannelKind) -> ChannelCapabilities:
    """Prefer the business's own channel: the marketplaces share a kind but not their rules."""
    for channel in list_channels(business):
        if channel.kind is kind and channel.status is not ChannelStatus.DISCONNECTED:
            return get_capabilities(channel)
    adapters = get_integrations().adapters.values()
    return next(adapter.capabilities for adapter in adapters if adapter.kind is kind)


def delete_expired_previews() -> None:
    idle_since = get_current_time() - PREVIEW_IDLE_TIMEOUT
    db.session.execute(delete(BotPreview).where(BotPreview.updated_at <= idle_since))
