from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from shopbell.models.base import Record


class Translation(Record):
    """A cached translation by the model. The id is derived from the first three columns."""

    __tablename__ = "translations"
    __table_args__ = (Index(None, "business_id", "language"),)

    # None for a template of locales/, which all businesses share.
    business_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("businesses.id", ondelete="CASCADE")
    )
    language: Mapped[str]
    source_text: Mapped[str]
    # None until an attempt succeeds.
    text: Mapped[str | None]
    retry_at: Mapped[datetime]
