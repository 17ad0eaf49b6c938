from uuid import UUID

from shopbell.core.schema import Schema
from shopbell.models.channel import ChannelKind
from shopbell.schemas.common import Page, Title


class BlacklistEntryRequest(Schema):
    channel_kind: ChannelKind
    identifier: Title


class BlacklistEntryResponse(Schema):
    id: UUID
    channel_kind: ChannelKind
    identifier: str


class BlacklistEntryPage(Page[BlacklistEntryResponse]):
    pass
