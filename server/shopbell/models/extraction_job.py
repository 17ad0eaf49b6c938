from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shopbell.models.asset import Asset
from shopbell.models.base import BusinessRecord
from shopbell.models.business import Business
from shopbell.models.message import Message


class ExtractionJob(BusinessRecord):
    """Outstanding work on the file of one message or asset. The row is deleted when it ends."""

    __tablename__ = "extraction_jobs"
    __table_args__ = (
        CheckConstraint("num_nonnulls(message_id, asset_id) = 1", name="subject"),
        Index(None, "business_id"),
    )

    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), unique=True
    )
    asset_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("assets.id", ondelete="CASCADE"), unique=True
    )
    uses_model: Mapped[bool]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Set while an attempt runs.
    lease_expires_at: Mapped[datetime | None]
    # When recovery assumes that the task was lost.
    requeue_at: Mapped[datetime] = mapped_column(index=True)

    message: Mapped[Message | None] = relationship()
    asset: Mapped[Asset | None] = relationship()
    business: Mapped[Business] = relationship(lazy="joined", innerjoin=True)
