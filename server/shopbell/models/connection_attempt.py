from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shopbell.models.base import BusinessRecord
from shopbell.models.channel import Channel, Provider
from shopbell.models.column_types import EncryptedJson


class ConnectionStatus(StrEnum):
    AUTHORIZING = auto()
    AUTHORIZED = auto()
    COMPLETED = auto()
    FAILED = auto()


class ConnectionFailureReason(StrEnum):
    CANCELLED = auto()
    DENIED = auto()
    EXPIRED = auto()
    NO_ACCOUNTS = auto()
    PERMISSION_MISSING = auto()
    ACCOUNT_RESTRICTED = auto()
    PROVIDER_REJECTED = auto()
    PROVIDER_UNAVAILABLE = auto()


class AuthorizationAttempt(BusinessRecord):
    """One run of the flow that connects an external account."""

    __abstract__ = True

    status: Mapped[ConnectionStatus] = mapped_column(default=ConnectionStatus.AUTHORIZING)
    failure_reason: Mapped[ConnectionFailureReason | None]
    return_url: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    # None once the state was used.
    state_hash: Mapped[str | None] = mapped_column(unique=True)
    confirmation_code_hash: Mapped[str | None]
    # The ConnectionRequest while authorizing, then the candidate accounts, then nothing.
    secret_data: Mapped[dict[str, Any]] = mapped_column(EncryptedJson)


class ConnectionAttempt(AuthorizationAttempt):
    __tablename__ = "connection_attempts"
    __table_args__ = (Index(None, "business_id"),)

    provider: Mapped[Provider]
    channel_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("channels.id", ondelete="CASCADE"), index=True
    )

    channel: Mapped[Channel | None] = relationship()
