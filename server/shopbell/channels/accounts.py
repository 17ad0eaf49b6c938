import base64
import hashlib
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

from shopbell.core.owner_text import SOURCE_LOCALE


@dataclass(frozen=True, kw_only=True)
class ChannelAccount:
    """A business's account at a provider, detached from the database."""

    external_account_id: str
    display_name: str
    # Secrets. Stored encrypted.
    credentials: dict[str, Any] = field(default_factory=dict, repr=False)
    # Other values that the adapter needs later, such as a parent account's id or a poll cursor.
    provider_state: dict[str, Any] = field(default_factory=dict)
    # When ChannelAdapter.refresh_account is due, well before the token expires. None is never.
    refresh_due_at: datetime | None = None


@dataclass(frozen=True, kw_only=True)
class ConnectionField:
    """A value that the owner enters before connecting."""

    name: str
    is_secret: bool = False
    options: tuple[str, ...] = ()
    # A regular expression that the whole value must match.
    pattern: str = ".+"


@dataclass(frozen=True, kw_only=True)
class ConnectionRequest:
    state: str = field(repr=False)
    redirect_uri: str
    # A PKCE verifier, for providers that use one.
    code_verifier: str = field(repr=False)
    fields: dict[str, str] = field(repr=False)
    # The language of the app that started the connection.
    language: str = SOURCE_LOCALE.language

    @property
    def code_challenge(self) -> str:
        verifier_hash = hashlib.sha256(self.code_verifier.encode()).digest()
        return base64.urlsafe_b64encode(verifier_hash).decode().rstrip("=")
