from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from shopbell.models.base import BusinessRecord


class VisitorConnection(BusinessRecord):
    """A website visitor's open socket, recorded so that any process can close it."""

    __tablename__ = "visitor_connections"
    __table_args__ = (Index(None, "business_id"),)

    socket_id: Mapped[str] = mapped_column(unique=True)
