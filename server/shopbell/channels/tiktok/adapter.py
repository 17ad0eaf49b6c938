from collections.abc import Mapping
from dataclasses import replace
from datetime import timedelta
from typing import Any
from urllib.parse import urlencode

from werkzeug import Request

from shopbell.channels.access_tokens import apply_token_response, require_scopes
from shopbell.channels.accounts import ChannelAccount, ConnectionRequest
from shopbell.channels.adapter import ChannelAdapter
from shopbell.channels.capabilities import MEGABYTE, ChannelCapabilities
from shopbell.channels.errors import PermanentProviderError
from shopbell.channels.events import ChannelEvent, Customer
from shopbell.channels.file_downloads import download_file
from shopbell.channels.http import CUSTOMER_LOOKUP_TIMEOUT
from shopbell.channels.outbound import MediaContent, OutboundMessage
from shopbell.channels.public_http import PublicHttpClient
from shopbell.channels.response_checks import convert_malformed_response, mark_repeatable
from shopbell.channels.tiktok import webhooks
from shopbell.channels.tiktok.client import TikTokClient
from shopbell.channels.tiktok.comments import TikTokComments
from shopbell.channels.timestamped_signatures import verify_signature
from shopbell.channels.webhook_registration import WebhookRegistrar, build_webhook_url
from shopbell.core.settings import Settings
from shopbell.models.channel import ChannelKind, Provider
from shopbell.models.message import FailureReason

MESSAGING_SCOPES = ("message.list.read", "message.list.send", "message.list.manage")
PROFILE_SCOPES = ("user.account.type", "user.info.basic", "user.info.username", "user.info.profile")
COMMENT_SCOPES = ("comment.list", "comment.list.manage", "video.list")
MAX_IMAGE_BYTES = 3 * MEGABYTE
# TikTok retries for 72 h and does not say that it signs a retry anew. Repeats are deduplicated.
MAX_SIGNATURE_AGE = timedelta(hours=73)


class TikTokAdapter(ChannelAdapter, TikTokComments, WebhookRegistrar):
    provider = Provider.TIKTOK
    kind = ChannelKind.TIKTOK
    capabilities = ChannelCapabilities(
        text_limit=6000,
        messaging_window=timedelta(hours=48),
        max_consecutive_messages=10,
        media_limits={"image/jpeg": MAX_IMAGE_BYTES, "image/png": MAX_IMAGE_BYTES},
    )

    def __init__(self, settings: Settings, public_http_client: PublicHttpClient) -> None:
        self.settings = settings
        self.public_http_client = public_http_client
        self.client = TikTokClient(settings)

    @property
    def is_configured(self) -> bool:
        return bool(self.settings.tiktok_app_id and self.settings.tiktok_app_secret)

    @convert_malformed_response()
    def register_webhooks(self) -> None:
        for event_type in ("DIRECT_MESSAGE", "COMMENT"):
            subscription = {
                "app_id": self.settings.tiktok_app_id,
                "secret": self.settings.tiktok_app_secret.get_secret_value(),
                "event_type": event_type,
                "callback_url": build_webhook_url(self.settings, self.provider),
            }
            self.client.call_api("POST", "/business/webhook/update/", json=subscription)

    def build_authorization_url(self, request: ConnectionRequest) -> str:
        query = {
            "client_key": self.settings.tiktok_app_id,
            "response_type": "code",
            "scope": ",".join(MESSAGING_SCOPES + PROFILE_SCOPES + COMMENT_SCOPES),
            "redirect_uri": request.redirect_uri,
            "state": request.state,
            # Without this, an owner who authorized before is redirected without a code.
            "disable_auto_auth": "1",
        }
        return f"{self.settings.tiktok_authorization_url}?{urlencode(query)}"

    @convert_malformed_response()
    def list_accounts(
        self, request: ConnectionRequest, callback_parameters: Mapping[str, str]
    ) -> list[ChannelAccount]:
        tokens = self.client.call_oauth_endpoint(
            "token",
            grant_type="authorization_code",
            auth_code=callback_parameters["code"],
            redirect_uri=request.redirect_uri,
        )
        require_scopes(MESSAGING_SCOPES, tokens["scope"].split(","))
        account = apply_token_response(
            ChannelAccount(external_account_id=tokens["open_id"], display_name=""), tokens
        )
        profile = self.client.get_data(
            account, "/business/get/", fields=["username", "display_name"]
        )
        return [replace(account, display_name=profile.get("display_name") or profile["username"])]

    @convert_malformed_response()
    def refresh_account(self, account: ChannelAccount) -> ChannelAccount:
        tokens = self.client.call_oauth_endpoint(
            "refresh_token",
            grant_type="refresh_token",
            refresh_token=account.credentials["refresh_token"],
        )
        return apply_token_response(account, tokens)

    @convert_malformed_response()
    def deactivate_account(self, account: ChannelAccount) -> None:
        self.client.call_oauth_endpoint("revoke", access_token=account.credentials["access_token"])

    def verify_webhook(self, request: Request) -> bool:
        return verify_signature(
            request.headers.get("Tiktok-Signature", ""),
            self.settings.tiktok_app_secret.get_secret_value(),
            request.get_data(),
            MAX_SIGNATURE_AGE,
        )

    def parse_webhook(self, payload: Any) -> list[ChannelEvent]:
        return webhooks.parse_webhook(payload)

    def fetch_events(self, account: ChannelAccount, resource: dict[str, Any]) -> list[ChannelEvent]:
        comment = self.fetch_comment(account, resource["video_id"], resource["comment_id"])
        return [comment] if comment else []

    @convert_malformed_response()
    def fetch_customer(
        self, account: ChannelAccount, customer: Customer, external_thread_id: str
    ) -> Customer:
        data = self.client.get_data(
            account,
            "/business/message/content/list/",
            conversation_id=external_thread_id,
            timeout=CUSTOMER_LOOKUP_TIMEOUT,
        )
        for participant in data["participants"]:
            if participant["id"] == customer.external_user_id:
                return replace(customer, display_name=participant.get("display_name") or "")
        return customer

    @convert_malformed_response()
    def download_media(
        self, account: ChannelAccount, media_source: dict[str, Any], max_bytes: int
    ) -> MediaContent:
        data = self.client.post_data(account, "/business/message/media/download/", **media_source)
        return download_file(
            self.public_http_client,
            data["download_url"],
            file_name="video.mp4" if media_source["media_type"] == "VIDEO" else "photo.jpg",
            headers={"x-user": account.credentials["access_token"]},
            max_bytes=max_bytes,
        )

    @convert_malformed_response()
    def send_message(self, account: ChannelAccount, message: OutboundMessage) -> str:
        conversation_id = message.external_thread_id
        if message.media is None:
            content = {"message_type": "TEXT", "text": {"body": message.text}}
        else:
            media_id = self.prepare_image(account, conversation_id, message.media)
            content = {"message_type": "IMAGE", "image": {"media_id": media_id}}
        data = self.client.post_data(
            account,
            "/business/message/send/",
            recipient_type="CONVERSATION",
            recipient=conversation_id,
            **content,
        )
        return str(data["message"]["message_id"])

    @mark_repeatable()
    def prepare_image(
        self, account: ChannelAccount, conversation_id: str, media: MediaContent
    ) -> str:
        """Upload `media` and return its id. Images depend on both parties' countries."""
        data = self.client.get_data(
            account,
            "/business/message/capabilities/get/",
            conversation_id=conversation_id,
            conversation_type="SINGLE",
            capability_types=["IMAGE_SEND"],
        )
        if not any(capability["capability_result"] for capability in data["capability_infos"]):
            raise PermanentProviderError(
                "the conversation lacks the capability IMAGE_SEND", FailureReason.MEDIA_REJECTED
            )
        return self.client.upload_image(account, media)
