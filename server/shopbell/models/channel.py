from datetime import datetime
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shopbell.models.base import BusinessRecord
from shopbell.models.business import Business
from shopbell.models.column_types import EncryptedJson


class ChannelKind(StrEnum):
    WHATSAPP = auto()
    INSTAGRAM = auto()
    MESSENGER = auto()
    TIKTOK = auto()
    TELEGRAM = auto()
    WEBSITE = auto()
    MARKETPLACE = auto()


class Provider(StrEnum):
    """The adapter behind a channel. Every kind but `marketplace` has exactly one."""

    WHATSAPP = auto()
    INSTAGRAM = auto()
    MESSENGER = auto()
    TIKTOK = auto()
    TELEGRAM = auto()
    WEBSITE = auto()
    MERCADO_LIBRE = auto()
    EBAY = auto()
    TRENDYOL = auto()
    OTHER_MARKETPLACE = auto()


class ChannelStatus(StrEnum):
    DISCONNECTED = auto()
    CONNECTING = auto()
    CONNECTED = auto()
    ERROR = auto()


class ChannelErrorReason(StrEnum):
    ACCESS_REVOKED = auto()
    PERMISSION_MISSING = auto()
    ACCOUNT_RESTRICTED = auto()
    PAYMENT_REQUIRED = auto()


class Channel(BusinessRecord):
    __tablename__ = "channels"
    __table_args__ = (
        # Reconnecting finds the earlier row, and with it the history.
        UniqueConstraint("business_id", "provider", "external_account_id"),
        # An external account belongs to one business at a time.
        Index(
            "uq_channels_active_account",
            "provider",
            "external_account_id",
            unique=True,
            postgresql_where=text("status <> 'disconnected'"),
        ),
    )

    kind: Mapped[ChannelKind]
    provider: Mapped[Provider]
    # For a website channel, the public widget key.
    external_account_id: Mapped[str]
    display_name: Mapped[str] = mapped_column(default="")
    status: Mapped[ChannelStatus]
    paused: Mapped[bool] = mapped_column(default=False)
    last_error: Mapped[ChannelErrorReason | None]
    connected_at: Mapped[datetime | None]
    allowed_domain: Mapped[str | None] = mapped_column(index=True)

    # Deferred, so that only code which calls the provider decrypts them.
    credentials: Mapped[dict[str, Any]] = mapped_column(EncryptedJson, default=dict, deferred=True)
    provider_state: Mapped[dict[str, Any]] = mapped_column(default=dict)
    refresh_due_at: Mapped[datetime | None] = mapped_column(index=True)
    # Set while one worker renews the credentials. Its value also identifies that lease.
    refresh_lease_expires_at: Mapped[datetime | None]
    # None is due at once, if the provider is polled.
    poll_due_at: Mapped[datetime | None] = mapped_column(index=True)

    business: Mapped[Business] = relationship()
