from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, HttpUrl

from shopbell.core.owner_text import OwnerText
from shopbell.core.schema import Schema
from shopbell.models.channel import ChannelErrorReason, ChannelKind, ChannelStatus, Provider
from shopbell.schemas.common import CLEAN_TEXT, UNSET, Page, UpdateRequest


def normalize_domain(value: str) -> str:
    """Reduce a typed domain or pasted URL to its lowercase ASCII host, without "www."."""
    try:
        host = HttpUrl(value if "://" in value else f"https://{value}").host or ""
    except ValueError:
        host = ""
    if "*" in host or ("." not in host and host != "localhost"):
        raise ValueError(OwnerText("Enter your website's address, like yourshop.com."))
    return host.removeprefix("www.")


Domain = Annotated[
    str, Field(min_length=1, max_length=253), CLEAN_TEXT, AfterValidator(normalize_domain)
]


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
