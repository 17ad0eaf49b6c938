from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shopbell.core.clock import get_current_time
from shopbell.models.base import BusinessRecord
from shopbell.models.channel import Channel


class Contact(BusinessRecord):
    __tablename__ = "contacts"
    __table_args__ = (
        UniqueConstraint("channel_id", "external_user_id"),
        Index(None, "business_id"),
        Index(None, "channel_id", "phone"),
    )

    channel_id: Mapped[UUID] = mapped_column(ForeignKey("channels.id", ondelete="CASCADE"))
    external_user_id: Mapped[str]
    display_name: Mapped[str] = mapped_column(default="")
    handle: Mapped[str | None]
    phone: Mapped[str | None]
    language: Mapped[str | None]
    is_saved_contact: Mapped[bool] = mapped_column(default=False)
    blocked: Mapped[bool] = mapped_column(default=False)
    first_seen: Mapped[datetime] = mapped_column(default=get_current_time)
    last_seen: Mapped[datetime] = mapped_column(default=get_current_time)

    channel: Mapped[Channel] = relationship()
