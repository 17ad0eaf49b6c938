from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from shopbell.models.base import BusinessRecord


class MediaFile(BusinessRecord):
    __tablename__ = "media_files"
    __table_args__ = (Index(None, "business_id", "sha256"),)

    storage_key: Mapped[str]
    file_name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
