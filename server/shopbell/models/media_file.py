from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from shopbell.core.media_urls import MediaVariant, build_media_url
from shopbell.models.base import BusinessRecord, Record


class MediaFile(BusinessRecord):
    """An immutable file. It is deleted once no foreign key refers to it."""

    __tablename__ = "media_files"
    __table_args__ = (Index(None, "business_id", "sha256"),)

    # The directory in the media storage that holds one object per MediaVariant.
    storage_key: Mapped[str]
    file_name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]

    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_seconds: Mapped[float | None]
    waveform: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    has_thumbnail: Mapped[bool] = mapped_column(default=False)
    has_playback: Mapped[bool] = mapped_column(default=False)

    @property
    def url(self) -> str:
        return build_media_url(self.id, MediaVariant.ORIGINAL, self.file_name)

    @property
    def thumbnail_url(self) -> str | None:
        if not self.has_thumbnail:
            return None
        return build_media_url(self.id, MediaVariant.THUMBNAIL, "thumbnail.jpg")

    @property
    def playback_url(self) -> str | None:
        if not self.has_playback:
            return None
        return build_media_url(self.id, MediaVariant.PLAYBACK, "audio.m4a")


class StorageEntry(Record):
    """A directory of the media storage.

    The entry is committed before the bytes are written and outlives its MediaFile, so bytes that
    a cascade, a rollback or a crash leaves behind are always found and deleted.
    """

    __tablename__ = "storage_entries"

    storage_key: Mapped[str]
    media_file_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media_files.id", ondelete="SET NULL"), index=True
    )
    # Set while the MediaFile is not committed yet.
    reserved_until: Mapped[datetime | None]
