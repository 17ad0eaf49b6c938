from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ARRAY, Computed, Date, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shopbell.core.database import Base
from shopbell.models.base import BusinessRecord


class ChatActivity(Base):
    """A rollup of one conversation's messages. Dates are local, and each array is sorted."""

    __tablename__ = "chat_activities"
    __table_args__ = (Index(None, "business_id", "last_date"),)

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True
    )
    business_id: Mapped[UUID]
    channel_id: Mapped[UUID]
    needs_attention: Mapped[bool]
    # One element per day on which that author wrote.
    customer_dates: Mapped[list[date]] = mapped_column(ARRAY(Date))
    owner_dates: Mapped[list[date]] = mapped_column(ARRAY(Date))
    # One element per bot reply.
    reply_dates: Mapped[list[date]] = mapped_column(ARRAY(Date))
    # The row counts in no period that starts after this date.
    last_date: Mapped[date | None] = mapped_column(
        Computed(
            "GREATEST(customer_dates[cardinality(customer_dates)], "
            "reply_dates[cardinality(reply_dates)])",
            persisted=True,
        )
    )


class ActivityCheckpoint(BusinessRecord):
    """When, and for which time zone, the business's ChatActivity rows were last refreshed."""

    __tablename__ = "activity_checkpoints"
    __table_args__ = (UniqueConstraint("business_id"),)

    refreshed_at: Mapped[datetime | None]
    time_zone: Mapped[str | None]
