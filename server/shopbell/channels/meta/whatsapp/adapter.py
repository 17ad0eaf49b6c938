from collections.abc import Iterable, Mapping
from dataclasses import replace
from datetime import timedelta
from functools import partial
from typing import Any
from urllib.parse import urlencode

from shopbell.channels.accounts import ChannelAccount, ConnectionRequest
from shopbell.channels.capabilities import MEGABYTE, ChannelCapabilities
from shopbell.channels.errors import MediaTooLargeError
from shopbell.channels.events import ChannelEvent
from shopbell.channels.meta.adapter import MetaAdapter, schedule_refresh
from shopbell.channels.meta.graph import log_optional_failure
from shopbell.channels.meta.templates import create_missing_templates
from shopbell.channels.meta.whatsapp import accounts
from shopbell.channels.meta.whatsapp.errors import WHATSAPP_ERROR_RULES
from shopbell.channels.meta.whatsapp.sending import send_whatsapp_message
from shopbell.channels.meta.whatsapp.webhooks import parse_change
from shopbell.channels.outbound import MediaContent, OutboundMessage
from shopbell.channels.parsing import parse_entries
from shopbell.channels.response_checks import convert_malformed_response
from shopbell.models.channel import ChannelKind, Provider

SIGNUP_PAGE_PATH = "/meta/whatsapp-signup"
AUDIO_TYPES = ("audio/aac", "audio/amr", "audio/mpeg", "audio/mp4", "audio/ogg")
DOCUMENT_TYPES = (
    "text/plain",
    "application/pdf",
    "application/msword",
    "application/vnd.ms-excel",
    "application/vnd.ms-powerpoint",
    "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    "application/vnd.openxmlformats-officedocument.presentationml.presentation",
)


class WhatsAppAdapter(MetaAdapter):
    """The WhatsApp Cloud API. The account is a phone number id."""

    provider = Provider.WHATSAPP
    kind = ChannelKind.WHATSAPP
    webhook_object = "whatsapp_business_account"
    error_rules = WHATSAPP_ERROR_RULES
    capabilities = ChannelCapabilities(
        text_limit=4096,
        messaging_window=timedelta(hours=24),
        media_limits={
            **dict.fromkeys(("image/jpeg", "image/png"), 5 * MEGABYTE),
            **dict.fromkeys(("video/mp4", "video/3gpp", *AUDIO_TYPES), 16 * MEGABYTE),
            **dict.fromkeys(DOCUMENT_TYPES, 100 * MEGABYTE),
        },
        supports_templates=True,
        supports_catalog=True,
    )

    @property
    def api_url(self) -> str:
        return self.settings.whatsapp_api_url

    @property
    def is_configured(self) -> bool:
        return all([self.settings.meta_app_id, self.app_secrets, self.settings.whatsapp_config_id])

    def build_authorization_url(self, request: ConnectionRequest) -> str:
        """Embedded Signup starts from Meta's JavaScript SDK, so this is a page of our own."""
        query = urlencode({"state": request.state})
        return f"{self.settings.public_url}{SIGNUP_PAGE_PATH}?{query}"

    @convert_malformed_response()
    def list_accounts(
        self, request: ConnectionRequest, callback_parameters: Mapping[str, str]
    ) -> list[ChannelAccount]:
        access_token = self.fetch_facebook_token(code=callback_parameters["code"])
        app_client = self.create_token_client(f"{self.settings.meta_app_id}|{self.app_secrets[0]}")
        token_details = app_client.fetch_object("debug_token", input_token=access_token)["data"]
        return accounts.list_granted_numbers(
            self.create_token_client(access_token),
            token_details,
            callback_parameters.get("waba_id", ""),
        )

    def activate_account(self, account: ChannelAccount) -> ChannelAccount:
        account = self.refresh_account(account)
        client = self.create_client(account)
        if not account.provider_state["is_on_business_app"]:
            return accounts.register_number(client, account)
        accounts.request_business_app_data(client, account)
        return account

    def refresh_account(self, account: ChannelAccount) -> ChannelAccount:
        client = self.create_client(account)
        waba_id = account.provider_state["waba_id"]
        client.send_request("POST", f"{waba_id}/subscribed_apps")
        create_missing_templates(client, waba_id)
        if account.provider_state.get("has_expiring_token"):
            with log_optional_failure("renew_token"):
                account = self.renew_token(account)
        return schedule_refresh(account)

    @convert_malformed_response()
    def renew_token(self, account: ChannelAccount) -> ChannelAccount:
        access_token = self.fetch_facebook_token(
            grant_type="fb_exchange_token",
            fb_exchange_token=account.credentials["access_token"],
            set_token_expires_in_60_days="true",  # noqa: S106
        )
        return replace(account, credentials=account.credentials | {"access_token": access_token})

    def deactivate_account(self, account: ChannelAccount) -> None:
        """Keep the subscription of a WABA with several numbers: another can still be connected."""
        client = self.create_client(account)
        waba_id = account.provider_state["waba_id"]
        numbers = client.fetch_list(f"{waba_id}/phone_numbers", fields="id")
        if all(number.get("id") == account.external_account_id for number in numbers):
            client.send_request("DELETE", f"{waba_id}/subscribed_apps")

    def parse_entry(self, entry: Any) -> Iterable[ChannelEvent]:
        parse_entry_change = partial(parse_change, str(entry.get("id")), self.settings.meta_app_id)
        return parse_entries(entry["changes"], parse_entry_change)

    @convert_malformed_response()
    def download_media(
        self, account: ChannelAccount, media_source: dict[str, Any], max_bytes: int
    ) -> MediaContent:
        """Request a new URL on each attempt, because one expires in five minutes."""
        client = self.create_client(account)
        details = client.fetch_object(media_source["media_id"])
        if int(details.get("file_size", 0)) > max_bytes:
            raise MediaTooLargeError(f"file_size exceeds max_bytes={max_bytes}")
        media = self.download_url(details["url"], max_bytes, client.authorization_headers)
        return replace(media, file_name=media_source.get("file_name") or media.file_name)

    @convert_malformed_response()
    def send_message(self, account: ChannelAccount, message: OutboundMessage) -> str:
        return send_whatsapp_message(self.create_client(account), account, message)
