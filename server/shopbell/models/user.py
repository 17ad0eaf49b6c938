from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shopbell.models.base import Record
from shopbell.models.business import Business


class User(Record):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    google_subject: Mapped[str | None] = mapped_column(unique=True)

    business: Mapped[Business] = relationship(passive_deletes="all")


class AuthSession(Record):
    """One sign-in on one phone. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship()


class SocketConnection(Record):
    """An open Socket.IO connection, recorded so that any process can close it on revocation."""

    __tablename__ = "socket_connections"

    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    socket_id: Mapped[str] = mapped_column(unique=True)


class PasswordResetCode(Record):
    __tablename__ = "password_reset_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)

    user: Mapped[User] = relationship()
