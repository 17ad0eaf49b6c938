from collections.abc import Iterator, Mapping
from contextlib import suppress
from dataclasses import replace
from datetime import datetime, timedelta
from typing import Any
from urllib.parse import urlencode

from shopbell.channels.access_tokens import require_scopes
from shopbell.channels.accounts import ChannelAccount, ConnectionRequest
from shopbell.channels.capabilities import MEGABYTE, ChannelCapabilities
from shopbell.channels.comments import CommentCapabilities
from shopbell.channels.errors import PermanentProviderError
from shopbell.channels.events import ChannelEvent, CommentReceived, Customer
from shopbell.channels.meta.adapter import schedule_refresh
from shopbell.channels.meta.graph import GraphClient, log_optional_failure, send_graph_request
from shopbell.channels.meta.messaging.adapter import MessagingAdapter, get_attachment_type
from shopbell.channels.meta.owner_callbacks import build_owner_state
from shopbell.channels.outbound import OutboundMessage
from shopbell.channels.parsing import parse_timestamp
from shopbell.channels.response_checks import convert_malformed_response
from shopbell.core.clock import get_current_time
from shopbell.models.channel import ChannelKind, Provider

SCOPES = (
    "instagram_business_basic",
    "instagram_business_manage_messages",
    "instagram_business_manage_comments",
)
MIN_REFRESHABLE_TOKEN_AGE = timedelta(hours=24)
AUDIO_TYPES = ("audio/aac", "audio/mp4", "audio/x-m4a", "audio/wav", "audio/x-wav")
VIDEO_TYPES = ("video/mp4", "video/ogg", "video/x-msvideo", "video/quicktime", "video/webm")


class InstagramAdapter(MessagingAdapter):
    """The Instagram API with Instagram Login. The account is a professional account."""

    provider = Provider.INSTAGRAM
    kind = ChannelKind.INSTAGRAM
    webhook_object = "instagram"
    capabilities = ChannelCapabilities(
        text_limit=1000,
        limits_text_in_bytes=True,
        messaging_window=timedelta(hours=24),
        media_limits={
            **dict.fromkeys(("image/jpeg", "image/png"), 8 * MEGABYTE),
            **dict.fromkeys((*AUDIO_TYPES, *VIDEO_TYPES, "application/pdf"), 25 * MEGABYTE),
        },
    )
    comment_capabilities = CommentCapabilities(text_limit=2200, can_edit_reply=False)
    subscribed_fields = (
        "messages",
        "message_edit",
        "messaging_seen",
        "messaging_postbacks",
        "messaging_referral",
        "standby",
        "comments",
    )
    profile_fields = "name,username"
    post_caption_field = "caption"
    post_url_field = "permalink"
    comment_reply_edge = "replies"

    @property
    def api_url(self) -> str:
        return self.settings.instagram_api_url

    @property
    def app_secrets(self) -> list[str]:
        secret = self.settings.instagram_app_secret
        return [secret.get_secret_value(), *super().app_secrets] if secret else super().app_secrets

    @property
    def is_configured(self) -> bool:
        return bool(self.settings.instagram_app_id and self.settings.instagram_app_secret)

    def build_authorization_url(self, request: ConnectionRequest) -> str:
        query = {
            "client_id": self.settings.instagram_app_id,
            "redirect_uri": request.redirect_uri,
            "state": request.state,
            "response_type": "code",
            "scope": ",".join(SCOPES),
            # The phone's browser is often signed in to the owner's personal account.
            "force_reauth": "true",
        }
        return f"{self.settings.instagram_authorization_url}?{urlencode(query)}"

    @convert_malformed_response()
    def list_accounts(
        self, request: ConnectionRequest, callback_parameters: Mapping[str, str]
    ) -> list[ChannelAccount]:
        credentials = self.fetch_credentials(
            "access_token",
            grant_type="ig_exchange_token",
            client_secret=self.app_secrets[0],
            access_token=self.exchange_code(callback_parameters["code"], request.redirect_uri),
        )
        client = self.create_token_client(credentials["access_token"])
        profile = client.fetch_object("me", fields="id,user_id,username")
        account = ChannelAccount(
            # Webhooks name the account by `user_id`. `id` is scoped to the app.
            external_account_id=str(profile["user_id"]),
            display_name=f"@{profile['username']}",
            credentials=credentials,
            provider_state=build_owner_state(str(profile["id"]), str(profile["user_id"])),
        )
        return [account]

    def exchange_code(self, code: str, redirect_uri: str) -> str:
        form = {
            "client_id": self.settings.instagram_app_id,
            "client_secret": self.app_secrets[0],
            "grant_type": "authorization_code",
            "redirect_uri": redirect_uri,
            "code": code,
        }
        url = self.settings.instagram_code_exchange_url
        response = send_graph_request("POST", url, self.error_rules, data=form)
        grant = response["data"][0] if "data" in response else response
        scopes = grant["permissions"]
        require_scopes(SCOPES, scopes.split(",") if isinstance(scopes, str) else scopes)
        return str(grant["access_token"])

    def fetch_credentials(self, path: str, **grant: str) -> dict[str, Any]:
        """Obtain a token that lasts 60 days. These endpoints have no version."""
        response = GraphClient(self.api_url, None, self.error_rules).fetch_object(path, **grant)
        issued_at = get_current_time().isoformat()
        return {"access_token": response["access_token"], "issued_at": issued_at}

    def activate_account(self, account: ChannelAccount) -> ChannelAccount:
        self.subscribe_account(account)
        return schedule_refresh(account)

    @convert_malformed_response()
    def refresh_account(self, account: ChannelAccount) -> ChannelAccount:
        # A refused resubscription, such as to a retired field, must not let the token expire.
        with suppress(PermanentProviderError):
            self.subscribe_account(account)
        # is_own_author depends on the username, which the owner can change.
        with log_optional_failure("fetch_username"):
            profile = self.create_client(account).fetch_object("me", fields="username")
            account = replace(account, display_name=f"@{profile['username']}")
        token_age = get_current_time() - datetime.fromisoformat(account.credentials["issued_at"])
        if token_age > MIN_REFRESHABLE_TOKEN_AGE:
            credentials = self.fetch_credentials(
                "refresh_access_token",
                grant_type="ig_refresh_token",
                access_token=account.credentials["access_token"],
            )
            account = replace(account, credentials=credentials)
        return schedule_refresh(account)

    def is_own_author(self, account: ChannelAccount, author: Customer) -> bool:
        """An account has several ids, so `from.id` need not equal the id that names the entry."""
        return account.display_name == f"@{author.handle}"

    def parse_comment(self, entry: Any, change: Any) -> Iterator[ChannelEvent]:
        value = change.get("value") or {}
        # Without `from`, the comment could be our own reply, and answering it would loop.
        if change["field"] != "comments" or "from" not in value or not value.get("text"):
            return
        author = value["from"]
        if str(author["id"]) == str(entry["id"]):
            return
        yield CommentReceived(
            external_account_id=str(entry["id"]),
            customer=Customer(external_user_id=str(author["id"]), handle=author.get("username")),
            post_id=str(value["media"]["id"]),
            comment_id=str(value.get("comment_id") or value["id"]),
            parent_comment_id=value.get("parent_id") or None,
            text=value["text"],
            sent_at=parse_timestamp(entry["time"]),
        )

    @convert_malformed_response()
    def send_message(self, account: ChannelAccount, message: OutboundMessage) -> str:
        content: dict[str, Any] = {"text": message.text}
        if message.media is not None:
            attachment_type = get_attachment_type(message.media)
            payload = {"url": message.media_url}
            content = {"attachment": {"type": attachment_type, "payload": payload}}
        body = {"recipient": {"id": message.recipient.external_user_id}, "message": content}
        path = f"{account.external_account_id}/messages"
        return str(self.create_client(account).send_request("POST", path, json=body)["message_id"])
