import hashlib
import hmac
import json
import secrets
from collections.abc import Mapping
from datetime import timedelta
from typing import Any

from pydantic import HttpUrl, ValidationError
from werkzeug import Request

from shopbell.channels.accounts import ChannelAccount, ConnectionField, ConnectionRequest
from shopbell.channels.adapter import ChannelAdapter
from shopbell.channels.errors import (
    ChannelAccessError,
    ConnectionFieldError,
    PermanentProviderError,
    ProviderError,
)
from shopbell.channels.events import ChannelEvent
from shopbell.channels.marketplaces.connector.contract import parse_event
from shopbell.channels.marketplaces.rules import SINGLE_ANSWER_CAPABILITIES
from shopbell.channels.outbound import OutboundMessage
from shopbell.channels.public_http import PrivateAddressError, PublicHttpClient
from shopbell.channels.response_checks import check_availability, mark_repeatable
from shopbell.channels.timestamped_signatures import build_signature, verify_signature
from shopbell.channels.webhook_registration import build_webhook_url
from shopbell.core.owner_text import OwnerText
from shopbell.core.schema import Schema
from shopbell.core.security import compare_secrets
from shopbell.core.settings import Settings
from shopbell.models.channel import ChannelKind, Provider
from shopbell.models.message import FailureReason

SIGNATURE_HEADER = "Shopbell-Signature"
MAX_SIGNATURE_AGE = timedelta(minutes=5)
MAX_RESPONSE_BYTES = 256 * 1024
FAILURE_REASONS_BY_STATUS = {
    409: FailureReason.REPLY_LIMIT_REACHED,
    410: FailureReason.RECIPIENT_UNAVAILABLE,
    422: FailureReason.CONTENT_REJECTED,
}
INVALID_URL_MESSAGE = OwnerText("Enter a public address that starts with https://.")
NO_CONNECTOR_MESSAGE = OwnerText("No connector answered at this address. Check it and try again.")
SECRET_MISMATCH_MESSAGE = OwnerText("The connector uses a different secret.")


class VerificationResponse(Schema):
    challenge_response: str


class ConnectorAdapter(ChannelAdapter):
    """Any other marketplace, through a seller's service that implements a signed contract."""

    provider = Provider.OTHER_MARKETPLACE
    kind = ChannelKind.MARKETPLACE
    capabilities = SINGLE_ANSWER_CAPABILITIES
    has_owner_webhook = True
    connection_fields = (
        ConnectionField(name="marketplaceName", pattern=".{1,60}"),
        ConnectionField(name="endpointUrl", pattern=r"https?://\S{1,500}"),
        ConnectionField(name="signingSecret", is_secret=True, pattern=r"\S{32,200}"),
    )

    def __init__(self, settings: Settings, public_http_client: PublicHttpClient) -> None:
        self.settings = settings
        self.public_http_client = public_http_client

    def list_accounts(
        self, request: ConnectionRequest, callback_parameters: Mapping[str, str]
    ) -> list[ChannelAccount]:
        endpoint_url = self.normalize_endpoint_url(request.fields["endpointUrl"])
        account = ChannelAccount(
            # The same URL gives the same id, so a new secret keeps the channel's history.
            external_account_id=hashlib.sha256(endpoint_url.encode()).hexdigest()[:24],
            display_name=request.fields["marketplaceName"],
            credentials={"endpoint_url": endpoint_url, "secret": request.fields["signingSecret"]},
        )
        self.verify_endpoint(account)
        return [account]

    def normalize_endpoint_url(self, text: str) -> str:
        """A server that is itself reached over HTTPS calls connectors only over HTTPS."""
        try:
            url = HttpUrl(text)
        except ValidationError:
            raise ConnectionFieldError("endpointUrl", INVALID_URL_MESSAGE) from None
        if url.scheme not in ("https", HttpUrl(self.settings.public_url).scheme):
            raise ConnectionFieldError("endpointUrl", INVALID_URL_MESSAGE)
        return str(url)

    def verify_endpoint(self, account: ChannelAccount) -> None:
        """Require an HMAC of a challenge, so that only the secret's holder can connect the URL."""
        challenge = secrets.token_hex(16)
        webhook_url = build_webhook_url(self.settings, self.provider)
        try:
            body = self.post_event(
                account, "connection.verify", challenge=challenge, webhookUrl=webhook_url
            )
            actual = VerificationResponse.model_validate_json(body).challenge_response
        except PrivateAddressError:
            raise ConnectionFieldError("endpointUrl", INVALID_URL_MESSAGE) from None
        except ChannelAccessError:
            raise ConnectionFieldError("signingSecret", SECRET_MISMATCH_MESSAGE) from None
        except (ProviderError, ValidationError):
            raise ConnectionFieldError("endpointUrl", NO_CONNECTOR_MESSAGE) from None
        expected = hmac.digest(account.credentials["secret"].encode(), challenge.encode(), "sha256")
        if not compare_secrets(actual, expected.hex()):
            raise ConnectionFieldError("signingSecret", SECRET_MISMATCH_MESSAGE)

    def parse_webhook(self, payload: Any) -> list[ChannelEvent]:
        return [parse_event(payload)]

    @mark_repeatable()
    def send_message(self, account: ChannelAccount, message: OutboundMessage) -> str:
        """The contract makes `answerId` an idempotency key."""
        self.post_event(
            account,
            "answer.created",
            answerId=str(message.id),
            threadId=message.external_thread_id,
            buyerId=message.recipient.external_user_id,
            text=message.text,
        )
        return str(message.id)

    def post_event(self, account: ChannelAccount, event_type: str, **fields: str) -> bytes:
        event = {"type": event_type, "accountId": account.external_account_id, **fields}
        body = json.dumps(event).encode()
        signature = build_signature(account.credentials["secret"], body)
        response = self.public_http_client.send_request(
            "POST",
            account.credentials["endpoint_url"],
            data=body,
            headers={"Content-Type": "application/json", SIGNATURE_HEADER: signature},
            allow_redirects=False,
            max_bytes=MAX_RESPONSE_BYTES,
        )
        status_code = response.status_code
        check_availability(status_code, response.headers, event_type)
        description = f"{event_type} failed with status {status_code}"
        if status_code in (401, 403):
            raise ChannelAccessError(description)
        if status_code >= 300:
            reason = FAILURE_REASONS_BY_STATUS.get(status_code, FailureReason.PROVIDER_REJECTED)
            raise PermanentProviderError(description, reason)
        return response.body


def verify_request(request: Request, account: ChannelAccount) -> bool:
    return verify_signature(
        request.headers.get(SIGNATURE_HEADER, ""),
        account.credentials.get("secret", ""),
        request.get_data(),
        MAX_SIGNATURE_AGE,
    )
