from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from shopbell.models.base import BusinessRecord
from shopbell.models.channel import ChannelKind


class BlacklistEntry(BusinessRecord):
    __tablename__ = "blacklist_entries"
    __table_args__ = (UniqueConstraint("business_id", "channel_kind", "identifier"),)

    channel_kind: Mapped[ChannelKind]
    # In the form that services.identifiers.normalize_identifier returns.
    identifier: Mapped[str]
