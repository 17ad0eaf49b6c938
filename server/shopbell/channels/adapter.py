from abc import ABC, abstractmethod
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from typing import Any

from babel import Locale
from werkzeug import Request, Response

from shopbell.channels.accounts import ChannelAccount, ConnectionField, ConnectionRequest
from shopbell.channels.capabilities import ChannelCapabilities
from shopbell.channels.errors import PermanentProviderError
from shopbell.channels.events import AccessChanged, ChannelEvent, Customer
from shopbell.channels.outbound import MediaContent, OutboundMessage
from shopbell.models.channel import ChannelKind, Provider


@dataclass(frozen=True)
class PollResult:
    events: list[ChannelEvent]
    # Merged into the channel's provider_state once every event is stored.
    provider_state: dict[str, Any]


class ChannelAdapter(ABC):
    """One provider's API. Adapters never touch the database, and fail only with ProviderError.

    A subclass overrides the methods that its provider has; the defaults describe a provider
    without that feature.
    """

    provider: Provider
    kind: ChannelKind
    capabilities: ChannelCapabilities
    connection_fields: tuple[ConnectionField, ...] = ()
    # True where the authorization URL opens the provider's own app, which reports AccountLinked.
    authorizes_in_provider_app: bool = False
    # True where the owner, not the operator, configures the provider's side of the webhook.
    has_owner_webhook: bool = False
    # The response to a webhook that verify_webhook refuses.
    invalid_signature_status: HTTPStatus = HTTPStatus.FORBIDDEN
    # How often poll_events runs for each account. None disables polling.
    poll_interval: timedelta | None = None

    @property
    def is_configured(self) -> bool:
        """Whether the operator has set everything that connecting an account needs."""
        return True

    def build_authorization_url(self, request: ConnectionRequest) -> str | None:
        """Return the page where the owner grants access, or None if `request.fields` suffice."""
        return None

    def list_accounts(
        self, request: ConnectionRequest, callback_parameters: Mapping[str, str]
    ) -> list[ChannelAccount]:
        """Exchange the authorization code, or verify the credentials of exactly one account."""
        return []

    def send_confirmation_link(self, account: ChannelAccount, url: str, locale: Locale) -> None:
        """After AccountLinked, send `url` privately to the person who holds `account`."""
        raise PermanentProviderError(f"provider {self.provider} sends no confirmation link")

    def activate_account(self, account: ChannelAccount) -> ChannelAccount:
        """Subscribe to the events of the account that the owner selected."""
        return account

    def deactivate_account(self, account: ChannelAccount) -> None:
        """Unsubscribe, and revoke the credentials where the provider allows it."""
        return

    def refresh_account(self, account: ChannelAccount) -> ChannelAccount:
        """Renew credentials and subscriptions. Calls for one account never overlap."""
        return account

    def answer_challenge(self, request: Request) -> Response | None:
        """Answer the provider's GET check of the webhook URL. None refuses it."""
        return None

    def verify_webhook(self, request: Request) -> bool:
        return False

    def parse_webhook(self, payload: Any) -> Iterable[ChannelEvent]:
        """Convert a decoded, sanitized JSON body. Makes no network call."""
        return ()

    def fetch_events(
        self, account: ChannelAccount, resource: dict[str, Any]
    ) -> Iterable[ChannelEvent]:
        """Read the content that a ResourceChanged event refers to."""
        return ()

    def fetch_access(self, state_match: dict[str, Any]) -> AccessChanged | None:
        """Ask which account `state_match` names, and whether it still grants access."""
        return None

    def poll_events(self, account: ChannelAccount) -> PollResult:
        return PollResult([], {})

    def fetch_customer(
        self, account: ChannelAccount, customer: Customer, external_thread_id: str
    ) -> Customer:
        """Look up the name of a new customer whose message carried none."""
        return customer

    def download_media(
        self, account: ChannelAccount, media_source: dict[str, Any], max_bytes: int
    ) -> MediaContent:
        raise PermanentProviderError(f"provider {self.provider} has no media download")

    @abstractmethod
    def send_message(self, account: ChannelAccount, message: OutboundMessage) -> str:
        """Send `message` and return the provider's id for it."""
