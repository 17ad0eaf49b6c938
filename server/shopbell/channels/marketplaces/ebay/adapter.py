import hashlib
import json
from collections.abc import Mapping
from dataclasses import replace
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Any
from urllib.parse import quote, urlencode

from werkzeug import Request, Response

from shopbell.channels.access_tokens import apply_token_response
from shopbell.channels.accounts import ChannelAccount, ConnectionRequest
from shopbell.channels.adapter import ChannelAdapter, PollResult
from shopbell.channels.events import ChannelEvent
from shopbell.channels.file_downloads import download_file
from shopbell.channels.marketplaces.ebay import messages
from shopbell.channels.marketplaces.ebay.client import BASE_SCOPE, EbayClient
from shopbell.channels.marketplaces.ebay.notifications import parse_notification
from shopbell.channels.marketplaces.ebay.signatures import SignatureVerifier
from shopbell.channels.marketplaces.ebay.subscriptions import Subscriptions
from shopbell.channels.marketplaces.rules import MARKETPLACE_CAPABILITIES
from shopbell.channels.outbound import MediaContent, OutboundMessage
from shopbell.channels.public_http import PublicHttpClient
from shopbell.channels.response_checks import convert_malformed_response
from shopbell.channels.webhook_registration import WebhookRegistrar, build_webhook_url
from shopbell.core.clock import get_current_time
from shopbell.core.settings import Settings
from shopbell.models.channel import ChannelKind, Provider

SCOPES = (
    BASE_SCOPE,
    f"{BASE_SCOPE}/commerce.message",
    f"{BASE_SCOPE}/commerce.identity.readonly",
    f"{BASE_SCOPE}/commerce.notification.subscription",
)
MEDIA_TYPES_BY_MIME = {
    "image/jpeg": "IMAGE",
    "image/png": "IMAGE",
    "application/pdf": "PDF",
    "application/msword": "DOC",
    "text/plain": "TXT",
}
# The Message API states no size limit, so this is a conservative one.
MAX_ATTACHMENT_BYTES = 5 * 1024 * 1024
# Covers a message that eBay lists late, and a difference between the clocks.
POLL_OVERLAP = timedelta(minutes=2)


class EbayAdapter(ChannelAdapter, WebhookRegistrar):
    provider = Provider.EBAY
    kind = ChannelKind.MARKETPLACE
    capabilities = replace(
        MARKETPLACE_CAPABILITIES,
        media_limits=dict.fromkeys(MEDIA_TYPES_BY_MIME, MAX_ATTACHMENT_BYTES),
    )
    invalid_signature_status = HTTPStatus.PRECONDITION_FAILED
    # Polling finds the seller's own replies, which cause no notification, and missed messages.
    poll_interval = timedelta(minutes=5)

    def __init__(self, settings: Settings, public_http_client: PublicHttpClient) -> None:
        self.settings = settings
        self.public_http_client = public_http_client
        self.client = EbayClient(settings)
        self.subscriptions = Subscriptions(settings, self.client)
        self.signature_verifier = SignatureVerifier(self.client)

    @property
    def is_configured(self) -> bool:
        return bool(
            self.settings.ebay_client_id
            and self.settings.ebay_client_secret
            and self.settings.ebay_ru_name
            and self.settings.ebay_verification_token
            and self.settings.ebay_alert_email
        )

    @convert_malformed_response()
    def register_webhooks(self) -> None:
        self.subscriptions.subscribe_application()

    def build_authorization_url(self, request: ConnectionRequest) -> str:
        query = {
            "client_id": self.settings.ebay_client_id,
            "response_type": "code",
            # eBay takes the name under which the callback URL is registered.
            "redirect_uri": self.settings.ebay_ru_name,
            "scope": " ".join(SCOPES),
            "state": request.state,
        }
        return f"{self.settings.ebay_authorization_url}?{urlencode(query, quote_via=quote)}"

    @convert_malformed_response()
    def list_accounts(
        self, request: ConnectionRequest, callback_parameters: Mapping[str, str]
    ) -> list[ChannelAccount]:
        tokens = self.client.request_tokens(
            grant_type="authorization_code",
            code=callback_parameters["code"],
            redirect_uri=self.settings.ebay_ru_name,
        )
        account = ChannelAccount(
            external_account_id="",
            display_name="",
            provider_state={"poll_cursor": get_current_time().isoformat(timespec="seconds")},
        )
        return [self.add_identity(apply_token_response(account, tokens))]

    @convert_malformed_response()
    def refresh_account(self, account: ChannelAccount) -> ChannelAccount:
        tokens = self.client.request_tokens(
            grant_type="refresh_token", refresh_token=account.credentials["refresh_token"]
        )
        return self.add_identity(apply_token_response(account, tokens))

    def add_identity(self, account: ChannelAccount) -> ChannelAccount:
        """Messages name the seller by user id or by username, and the username can change."""
        user = self.client.call_as_seller(
            account,
            "GET",
            "/commerce/identity/v1/user/",
            base_url=self.settings.ebay_identity_api_url,
        )
        username = user.get("username") or user["userId"]
        identifiers = [user["userId"].lower(), username.lower()]
        return replace(
            account,
            external_account_id=user["userId"],
            display_name=username,
            provider_state=account.provider_state | {"identifiers": identifiers},
        )

    @convert_malformed_response()
    def activate_account(self, account: ChannelAccount) -> ChannelAccount:
        self.subscriptions.subscribe_seller(account)
        return account

    @convert_malformed_response()
    def deactivate_account(self, account: ChannelAccount) -> None:
        self.subscriptions.unsubscribe_seller(account)

    def answer_challenge(self, request: Request) -> Response | None:
        """Needs only the verification token: eBay challenges before it activates the keys."""
        challenge_code = request.args.get("challenge_code")
        token = self.settings.ebay_verification_token.get_secret_value()
        if not challenge_code or not token:
            return None
        endpoint = build_webhook_url(self.settings, self.provider)
        digest = hashlib.sha256(f"{challenge_code}{token}{endpoint}".encode()).hexdigest()
        return Response(json.dumps({"challengeResponse": digest}), mimetype="application/json")

    def verify_webhook(self, request: Request) -> bool:
        return self.is_configured and self.signature_verifier.verify_signature(
            request.headers.get("X-EBAY-SIGNATURE", ""), request.get_data()
        )

    def parse_webhook(self, payload: Any) -> list[ChannelEvent]:
        return parse_notification(payload)

    @convert_malformed_response()
    def fetch_events(self, account: ChannelAccount, resource: dict[str, Any]) -> list[ChannelEvent]:
        return self.create_reader(account).read_notified_conversation(resource)

    @convert_malformed_response()
    def poll_events(self, account: ChannelAccount) -> PollResult:
        reader = self.create_reader(account)
        next_cursor = max(reader.since, get_current_time() - POLL_OVERLAP)
        return PollResult(reader.read_updates(), {"poll_cursor": next_cursor.isoformat()})

    def create_reader(self, account: ChannelAccount) -> messages.ConversationReader:
        since = datetime.fromisoformat(account.provider_state["poll_cursor"])
        return messages.ConversationReader(self.client, account, since)

    def download_media(
        self, account: ChannelAccount, media_source: dict[str, Any], max_bytes: int
    ) -> MediaContent:
        return download_file(self.public_http_client, max_bytes=max_bytes, **media_source)

    @convert_malformed_response()
    def send_message(self, account: ChannelAccount, message: OutboundMessage) -> str:
        body: dict[str, Any] = {"conversationId": message.external_thread_id}
        if message.media is None:
            body["messageText"] = message.text
        else:
            attachment = {
                "mediaName": message.media.file_name,
                "mediaType": MEDIA_TYPES_BY_MIME[message.media.mime],
                "mediaUrl": message.media_url,
            }
            body["messageMedia"] = [attachment]
        path = f"{messages.API_PATH}/send_message"
        return str(self.client.call_as_seller(account, "POST", path, json=body)["messageId"])
