from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select

from shopbell.bot.retrieval.index_cache import fetch_rows
from shopbell.channels.capabilities import ChannelCapabilities
from shopbell.models.asset import Asset
from shopbell.models.media_file import MediaFile
from shopbell.models.message_details import ReplySource, SourceType

ASSETS_STATEMENT = (
    select(Asset.id, Asset.name, Asset.tags, MediaFile.mime, MediaFile.size_bytes)
    .join(Asset.media_file)
    .where(Asset.business_id == bindparam("business_id"))
    .order_by(Asset.created_at.desc())
)


@dataclass(frozen=True)
class AssetInfo:
    id: UUID
    name: str
    tags: list[str]
    mime: str
    size_bytes: int

    @property
    def source(self) -> ReplySource:
        return ReplySource(type=SourceType.ASSET, id=str(self.id), title=self.name)


def load_sendable_assets(business_id: UUID, capabilities: ChannelCapabilities) -> list[AssetInfo]:
    """Return the owner's files that the channel accepts, newest first."""
    return [
        AssetInfo(*row)
        for row in fetch_rows(ASSETS_STATEMENT, business_id=business_id)
        if row.size_bytes <= capabilities.get_media_limit(row.mime)
    ]
