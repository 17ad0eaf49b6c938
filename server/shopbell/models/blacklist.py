from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint, func, null, select, union_all
from sqlalchemy.orm import Mapped

from shopbell.core.database import Base
from shopbell.models.base import BusinessRecord
from shopbell.models.channel import Channel, ChannelKind
from shopbell.models.contact import Contact


class BlacklistEntry(BusinessRecord):
    __tablename__ = "blacklist_entries"
    __table_args__ = (UniqueConstraint("business_id", "channel_kind", "identifier"),)

    channel_kind: Mapped[ChannelKind]
    # In the form that services.customers.identifiers.normalize_identifier returns.
    identifier: Mapped[str]


class BlacklistItem(Base):
    """A read-only view of the blocked contacts and the blacklist entries."""

    __table__ = union_all(
        select(
            Contact.id,
            Contact.business_id,
            func.coalesce(Contact.blocked_at, Contact.created_at).label("created_at"),
            Channel.kind.label("channel_kind"),
            func.coalesce(Contact.phone, Contact.handle).label("identifier"),
            Contact.display_name,
        )
        .join(Channel)
        .where(Contact.blocked),
        select(
            BlacklistEntry.id,
            BlacklistEntry.business_id,
            BlacklistEntry.created_at,
            BlacklistEntry.channel_kind,
            BlacklistEntry.identifier,
            null(),
        ),
    ).subquery("blacklist_items")

    id: Mapped[UUID]
    business_id: Mapped[UUID]
    created_at: Mapped[datetime]
    # None for an entry.
    display_name: Mapped[str | None]

    @property
    def contact_id(self) -> UUID | None:
        return None if self.display_name is None else self.id
