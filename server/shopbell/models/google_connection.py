from datetime import datetime
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shopbell.models.base import BusinessRecord
from shopbell.models.column_types import EncryptedJson
from shopbell.models.connection_attempt import AuthorizationAttempt


class GoogleFeature(StrEnum):
    SPREADSHEET = auto()
    CALENDAR = auto()


class GoogleStatus(StrEnum):
    DISCONNECTED = auto()
    CONNECTED = auto()
    ERROR = auto()


class GoogleErrorReason(StrEnum):
    ACCESS_REVOKED = auto()
    PERMISSION_MISSING = auto()
    SPREADSHEET_MISSING = auto()


class GoogleAttempt(AuthorizationAttempt):
    __tablename__ = "google_attempts"
    __table_args__ = (Index(None, "business_id"),)


class GoogleConnection(BusinessRecord):
    """One feature's access to a Google account. Each feature can use a different account."""

    __tablename__ = "google_connections"
    __table_args__ = (UniqueConstraint("business_id", "feature"),)

    feature: Mapped[GoogleFeature]
    status: Mapped[GoogleStatus]
    error_reason: Mapped[GoogleErrorReason | None]
    connected_at: Mapped[datetime]
    account_id: Mapped[str] = mapped_column(index=True)
    account_email: Mapped[str]
    credentials: Mapped[dict[str, Any]] = mapped_column(EncryptedJson)
    # The spreadsheet or calendar. Kept after a disconnection, so that reconnecting reuses it.
    resource_id: Mapped[str]
    resource_url: Mapped[str | None]
    # The language of what is written there. A spreadsheet keeps that of its headings.
    language: Mapped[str] = mapped_column(server_default="en")
    # When the calendar was last checked for changes, and when its events were last listed.
    busy_checked_at: Mapped[datetime | None]
    busy_listed_at: Mapped[datetime | None]
