import secrets
from collections.abc import Sequence
from typing import Any

from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.capabilities import ChannelCapabilities
from shopbell.channels.webhook_registration import build_webhook_url
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.errors import ConflictError, InvalidFieldError, NotFoundError
from shopbell.core.events import emit_to_owner
from shopbell.core.owner_text import OwnerText
from shopbell.core.settings import get_settings
from shopbell.integrations.container import get_adapter
from shopbell.models.business import Business
from shopbell.models.channel import (
    Channel,
    ChannelErrorReason,
    ChannelKind,
    ChannelStatus,
    Provider,
)
from shopbell.models.notification import NotificationType
from shopbell.schemas.channels import ChannelResponse
from shopbell.services.alerting.notifications import notify_owner
from shopbell.services.records import (
    apply_changes,
    count_rows,
    lock_business,
    lock_record,
    select_owned,
)

MAX_CHANNELS = 30


def get_capabilities(channel: Channel) -> ChannelCapabilities:
    return get_adapter(channel.provider).capabilities


def load_account(channel: Channel) -> ChannelAccount:
    """Read the current values, which another worker may have refreshed since `channel` loaded."""
    db.session.refresh(channel, ["status", "credentials", "provider_state", "refresh_due_at"])
    return ChannelAccount(
        external_account_id=channel.external_account_id,
        display_name=channel.display_name,
        credentials=channel.credentials,
        provider_state=channel.provider_state,
        refresh_due_at=channel.refresh_due_at,
    )


def list_channels(business: Business) -> Sequence[Channel]:
    return db.session.scalars(select_owned(Channel, business).order_by(Channel.created_at)).all()


def lock_channel(channel: Channel) -> Channel:
    """Reload `channel` and lock it. Its status and provider_state change only under this lock."""
    if lock_record(Channel, channel.id) is None:
        raise NotFoundError
    return channel


def count_active_channels(business: Business) -> int:
    return count_rows(Channel, business, Channel.status != ChannelStatus.DISCONNECTED)


def check_channel_limit(business: Business) -> None:
    """The caller holds the lock on `business`."""
    if count_active_channels(business) >= MAX_CHANNELS:
        raise ConflictError(
            "channel_limit_reached",
            OwnerText(
                "You can connect up to {count} channels. Disconnect one first.", count=MAX_CHANNELS
            ),
        )


def create_website_channel(business: Business, allowed_domain: str) -> Channel:
    """A disconnected bubble for `allowed_domain` is reconnected, with its key and its history."""
    lock_business(business)
    check_channel_limit(business)
    disconnected_channel = db.session.scalar(
        select_owned(Channel, business).filter_by(
            allowed_domain=allowed_domain, status=ChannelStatus.DISCONNECTED
        )
    )
    channel = disconnected_channel or Channel(
        business_id=business.id,
        kind=ChannelKind.WEBSITE,
        provider=Provider.WEBSITE,
        external_account_id=secrets.token_hex(12),
        display_name=allowed_domain,
        allowed_domain=allowed_domain,
        status=ChannelStatus.CONNECTING,
    )
    db.session.add(channel)
    db.session.flush()
    mark_connected(channel)
    return channel


def mark_connected(channel: Channel) -> None:
    channel.status = ChannelStatus.CONNECTED
    channel.last_error = None
    channel.connected_at = get_current_time()
    publish_channel(channel)


def update_channel(channel: Channel, changes: dict[str, Any]) -> None:
    if "allowed_domain" in changes:
        if channel.allowed_domain is None:
            raise InvalidFieldError(
                "allowedDomain", OwnerText("Only a website chat bubble has a domain.")
            )
        channel.display_name = changes["allowed_domain"]
    apply_changes(channel, changes)
    publish_channel(channel)


def set_channel_error(channel: Channel, reason: ChannelErrorReason) -> None:
    """Stop using `channel`, and notify the owner once per connection."""
    if lock_channel(channel).status is ChannelStatus.DISCONNECTED:
        return
    channel.status = ChannelStatus.ERROR
    channel.last_error = reason
    publish_channel(channel)
    connected_at = channel.connected_at or channel.created_at
    notify_owner(
        channel.business_id,
        NotificationType.CHANNEL_ERROR,
        deduplication_key=f"{channel.id}:{connected_at.timestamp()}",
        parameters={"channelId": str(channel.id), "provider": channel.provider, "reason": reason},
    )


def serialize_channel(channel: Channel) -> ChannelResponse:
    response = ChannelResponse.model_validate(channel)
    if channel.allowed_domain is not None:
        response.widget_key = channel.external_account_id
        response.embed_snippet = (
            f'<script src="{get_settings().public_url}/widget/loader.js" '
            f'data-widget-key="{response.widget_key}" async></script>'
        )
    if get_adapter(channel.provider).has_owner_webhook:
        response.webhook_url = build_webhook_url(get_settings(), channel.provider)
    return response


def publish_channel(channel: Channel) -> None:
    emit_to_owner(channel.business_id, "channel.status", serialize_channel(channel))
