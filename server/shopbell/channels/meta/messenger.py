import json
from collections.abc import Iterator, Mapping
from datetime import timedelta
from typing import Any
from urllib.parse import urlencode

from shopbell.channels.access_tokens import require_scopes
from shopbell.channels.accounts import ChannelAccount, ConnectionRequest
from shopbell.channels.capabilities import MEGABYTE, ChannelCapabilities
from shopbell.channels.comments import CommentCapabilities, CommentReference
from shopbell.channels.events import (
    ChannelEvent,
)
from shopbell.channels.meta.adapter import schedule_refresh
from shopbell.channels.meta.facebook_comments import parse_feed_change
from shopbell.channels.meta.messaging.adapter import MessagingAdapter, get_attachment_type
from shopbell.channels.meta.owner_callbacks import build_owner_state
from shopbell.channels.meta.templates import create_missing_templates, resolve_template
from shopbell.channels.outbound import MediaContent, OutboundMessage
from shopbell.channels.response_checks import convert_malformed_response, mark_repeatable
from shopbell.models.channel import ChannelKind, Provider

REQUIRED_SCOPES = ("pages_messaging", "pages_manage_metadata")


class MessengerAdapter(MessagingAdapter):
    """Messenger and Facebook comments. The account is a Facebook Page."""

    provider = Provider.MESSENGER
    kind = ChannelKind.MESSENGER
    webhook_object = "page"
    capabilities = ChannelCapabilities(
        text_limit=1999,
        messaging_window=timedelta(hours=24),
        media_limits={"*": 25 * MEGABYTE},
        supports_templates=True,
    )
    comment_capabilities = CommentCapabilities(text_limit=8000, can_edit_reply=True)
    subscribed_fields = (
        "messages",
        "message_echoes",
        "message_deliveries",
        "message_reads",
        "message_edits",
        "messaging_postbacks",
        "messaging_referrals",
        "messaging_policy_enforcement",
        "standby",
        "feed",
    )
    profile_fields = "name"
    post_caption_field = "message"
    post_url_field = "permalink_url"
    comment_reply_edge = "comments"

    @property
    def api_url(self) -> str:
        return self.settings.messenger_api_url

    @property
    def is_configured(self) -> bool:
        return all([self.settings.meta_app_id, self.app_secrets, self.settings.messenger_config_id])

    def build_authorization_url(self, request: ConnectionRequest) -> str:
        query = {
            "client_id": self.settings.meta_app_id,
            "config_id": self.settings.messenger_config_id,
            "redirect_uri": request.redirect_uri,
            "state": request.state,
            "response_type": "code",
            # Asks again for a permission that the owner declined earlier.
            "auth_type": "rerequest",
        }
        base_url = f"{self.settings.messenger_login_url}/{self.settings.meta_api_version}"
        return f"{base_url}/dialog/oauth?{urlencode(query)}"

    @convert_malformed_response()
    def list_accounts(
        self, request: ConnectionRequest, callback_parameters: Mapping[str, str]
    ) -> list[ChannelAccount]:
        short_lived_token = self.fetch_facebook_token(
            code=callback_parameters["code"], redirect_uri=request.redirect_uri
        )
        # Page tokens that are read with a long-lived user token do not expire.
        user_token = self.fetch_facebook_token(
            grant_type="fb_exchange_token", fb_exchange_token=short_lived_token
        )
        client = self.create_token_client(user_token)
        permissions = client.fetch_list("me/permissions")
        granted_scopes = [item["permission"] for item in permissions if item["status"] == "granted"]
        require_scopes(REQUIRED_SCOPES, granted_scopes)
        user_id = str(client.fetch_object("me", fields="id")["id"])
        return [
            ChannelAccount(
                external_account_id=str(page["id"]),
                display_name=page["name"],
                credentials={"access_token": page["access_token"]},
                provider_state=build_owner_state(user_id),
            )
            for page in client.fetch_list("me/accounts", fields="id,name,access_token,tasks")
            if "access_token" in page and "MESSAGING" in page.get("tasks", [])
        ]

    def activate_account(self, account: ChannelAccount) -> ChannelAccount:
        return self.refresh_account(account)

    def refresh_account(self, account: ChannelAccount) -> ChannelAccount:
        self.subscribe_account(account)
        create_missing_templates(self.create_feature_client(account), account.external_account_id)
        return schedule_refresh(account)

    def parse_comment(self, entry: Any, change: Any) -> Iterator[ChannelEvent]:
        return parse_feed_change(entry, change)

    @convert_malformed_response()
    def send_message(self, account: ChannelAccount, message: OutboundMessage) -> str:
        page_id = account.external_account_id
        client = self.create_client(account)
        if message.template is not None:
            client = self.create_feature_client(account)
            template = resolve_template(client, page_id, message.template)
            options = {"json": build_send_body(message, "UTILITY", template=template)}
        elif message.media is not None:
            options = build_upload_options(message, message.media)
        else:
            options = {"json": build_send_body(message, "RESPONSE", text=message.text)}
        return str(client.send_request("POST", f"{page_id}/messages", **options)["message_id"])

    @mark_repeatable()
    def edit_reply(self, account: ChannelAccount, reply: CommentReference, text: str) -> None:
        client = self.create_feature_client(account)
        client.send_request("POST", reply.comment_id, data={"message": text})


def build_send_body(
    message: OutboundMessage, messaging_type: str, **content: Any
) -> dict[str, Any]:
    return {
        "recipient": {"id": message.recipient.external_user_id},
        "messaging_type": messaging_type,
        "message": {**content, "metadata": str(message.id)},
    }


def build_upload_options(message: OutboundMessage, media: MediaContent) -> dict[str, Any]:
    attachment = {"type": get_attachment_type(media), "payload": {"is_reusable": False}}
    body = build_send_body(message, "RESPONSE", attachment=attachment)
    return {
        "data": body | {name: json.dumps(body[name]) for name in ("recipient", "message")},
        "files": {"filedata": (media.file_name, media.data, media.mime)},
    }
