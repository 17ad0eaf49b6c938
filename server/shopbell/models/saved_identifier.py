from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from shopbell.models.base import BusinessRecord


class SavedIdentifier(BusinessRecord):
    """An entry of one of the owner's address books. No name or number is stored."""

    __tablename__ = "saved_identifiers"
    __table_args__ = (UniqueConstraint("business_id", "identifier_hash", "source"),)

    identifier_hash: Mapped[str]
    # The address book. For one that a provider syncs, the channel's id.
    source: Mapped[str]
