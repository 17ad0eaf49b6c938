from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shopbell.core.clock import get_current_time
from shopbell.models.base import BusinessRecord
from shopbell.models.channel import Channel
from shopbell.models.search_vector import create_search_column, create_search_index


class Contact(BusinessRecord):
    __tablename__ = "contacts"
    __table_args__ = (
        UniqueConstraint("channel_id", "external_user_id"),
        Index(None, "business_id", "last_seen", "id"),
        Index("ix_contacts_blocked", "business_id", postgresql_where=text("blocked")),
        create_search_index(),
        Index(None, "phone", postgresql_using="gin", postgresql_ops={"phone": "gin_trgm_ops"}),
        Index(None, "channel_id", "phone"),
    )

    channel_id: Mapped[UUID] = mapped_column(ForeignKey("channels.id", ondelete="CASCADE"))
    external_user_id: Mapped[str]
    display_name: Mapped[str] = mapped_column(default="")
    handle: Mapped[str | None]
    phone: Mapped[str | None]
    language: Mapped[str | None]
    is_saved_contact: Mapped[bool] = mapped_column(default=False)
    # The owner set is_saved_contact, so address books no longer change it.
    has_saved_override: Mapped[bool] = mapped_column(server_default=false())
    blocked: Mapped[bool] = mapped_column(default=False)
    blocked_at: Mapped[datetime | None]
    notes: Mapped[str] = mapped_column(server_default="")
    search_vector: Mapped[str] = create_search_column("display_name", "handle")
    first_seen: Mapped[datetime] = mapped_column(default=get_current_time)
    last_seen: Mapped[datetime] = mapped_column(default=get_current_time)

    channel: Mapped[Channel] = relationship()
