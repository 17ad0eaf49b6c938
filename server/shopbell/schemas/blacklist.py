from uuid import UUID

from pydantic import Field

from shopbell.core.schema import Schema
from shopbell.models.channel import ChannelKind
from shopbell.schemas.common import Page, Title


class BlacklistEntryRequest(Schema):
    channel_kind: ChannelKind
    identifier: Title


class BlacklistEntryResponse(Schema):
    id: UUID
    business_id: UUID
    channel_kind: ChannelKind
    identifier: str | None = Field(description="Null for a contact with no phone or handle.")
    contact_id: UUID | None = Field(default=None, description="Set for a blocked contact.")
    display_name: str | None = None


class BlacklistEntryPage(Page[BlacklistEntryResponse]):
    pass
