from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from shopbell.core.schema import Schema
from shopbell.models.channel import ChannelErrorReason, ChannelKind, ChannelStatus, Provider
from shopbell.schemas.common import UNSET, Page, UpdateRequest
from shopbell.schemas.website_addresses import Domain


class WebsiteChannelRequest(Schema):
    kind: Literal["website"]
    allowed_domain: Domain


class ChannelUpdateRequest(UpdateRequest):
    paused: bool = UNSET
    allowed_domain: Domain = UNSET


class ChannelSummary(Schema):
    id: UUID
    kind: ChannelKind
    provider: Provider
    display_name: str
    status: ChannelStatus
    paused: bool


class ChannelResponse(ChannelSummary):
    business_id: UUID
    external_account_id: str
    last_error: ChannelErrorReason | None
    connected_at: datetime | None
    allowed_domain: str | None
    widget_key: str | None = None
    embed_snippet: str | None = None
    webhook_url: str | None = Field(
        default=None,
        description="Where the owner's own integration posts, naming `externalAccountId`.",
    )


class ChannelPage(Page[ChannelResponse]):
    pass
