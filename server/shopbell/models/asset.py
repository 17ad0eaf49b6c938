from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shopbell.core.clock import get_current_time
from shopbell.models.base import BusinessRecord
from shopbell.models.media_file import MediaFile
from shopbell.models.message import MediaStatus


class Asset(BusinessRecord):
    """A file of the owner's that the bot reads, and sends on request."""

    __tablename__ = "assets"
    __table_args__ = (Index(None, "business_id", "created_at", "id"),)

    media_file_id: Mapped[UUID] = mapped_column(
        ForeignKey("media_files.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    extracted_text: Mapped[str] = mapped_column(default="")
    read_status: Mapped[MediaStatus] = mapped_column(default=MediaStatus.PENDING)
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    media_file: Mapped[MediaFile] = relationship(lazy="joined", innerjoin=True)

    @property
    def url(self) -> str:
        return self.media_file.url

    @property
    def mime(self) -> str:
        return self.media_file.mime

    @property
    def size_bytes(self) -> int:
        return self.media_file.size_bytes
