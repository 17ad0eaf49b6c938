from datetime import timedelta
from typing import Any

from babel import Locale
from werkzeug import Request

from shopbell.channels.accounts import ChannelAccount, ConnectionRequest
from shopbell.channels.adapter import ChannelAdapter
from shopbell.channels.capabilities import MEGABYTE, ChannelCapabilities
from shopbell.channels.errors import ChannelAccessError, PermanentProviderError
from shopbell.channels.events import AccessChanged, ChannelEvent
from shopbell.channels.file_downloads import download_file
from shopbell.channels.outbound import MediaContent, OutboundMessage
from shopbell.channels.public_http import PublicHttpClient
from shopbell.channels.response_checks import convert_malformed_response
from shopbell.channels.telegram import updates
from shopbell.channels.telegram.client import TelegramClient
from shopbell.channels.webhook_registration import WebhookRegistrar, build_webhook_url
from shopbell.core.owner_text import OwnerText
from shopbell.core.security import compare_secrets
from shopbell.core.settings import Settings
from shopbell.models.channel import ChannelKind, Provider
from shopbell.models.message import FailureReason

MAX_PHOTO_BYTES = 10 * MEGABYTE
MAX_FILE_BYTES = 50 * MEGABYTE
# The upload field of each format that Telegram shows inline. Any other file is a `document`.
MEDIA_FIELDS_BY_MIME = {
    "image/jpeg": "photo",
    "image/png": "photo",
    "image/webp": "photo",
    "video/mp4": "video",
    "audio/ogg": "voice",
    "audio/mpeg": "audio",
    "audio/mp4": "audio",
}
ALLOWED_UPDATES = [
    "message",
    "business_connection",
    "business_message",
    "edited_business_message",
    "deleted_business_messages",
]
LINK_INSTRUCTIONS = OwnerText(
    "Two steps left to connect Shopbell.\n\n"
    "1. Tap this link to confirm. Don't share it with anyone.\n{url}\n\n"
    "2. In Telegram, open Settings > Chat Automation (or Telegram Business > Chatbots), add "
    "@{bot_username} and allow it to reply to messages.\n\n"
    "Shopbell then stores the chats you select until you delete your Shopbell account, and its "
    "assistant, which can use an AI service, reads them to answer for you. Exclude your contacts "
    "there to keep personal chats private."
)


class TelegramAdapter(ChannelAdapter, WebhookRegistrar):
    """The operator's one bot answers in each owner's own chats, through a business connection."""

    provider = Provider.TELEGRAM
    kind = ChannelKind.TELEGRAM
    authorizes_in_provider_app = True
    capabilities = ChannelCapabilities(
        text_limit=4096, messaging_window=timedelta(hours=24), media_limits={"*": MAX_FILE_BYTES}
    )

    def __init__(self, settings: Settings, public_http_client: PublicHttpClient) -> None:
        self.settings = settings
        self.public_http_client = public_http_client
        self.client = TelegramClient(settings)

    @property
    def is_configured(self) -> bool:
        return bool(
            self.settings.telegram_bot_token
            and self.settings.telegram_webhook_secret
            and self.bot_username
        )

    @property
    def bot_username(self) -> str:
        return self.settings.telegram_bot_username.removeprefix("@")

    @convert_malformed_response()
    def register_webhooks(self) -> None:
        bot = self.client.call_method("getMe")
        if bot["username"].lower() != self.bot_username.lower():
            raise PermanentProviderError(f"TELEGRAM_BOT_USERNAME must be {bot['username']}")
        if not bot.get("can_connect_to_business"):
            raise PermanentProviderError("can_connect_to_business is off: enable it in @BotFather")
        parameters = {
            "url": build_webhook_url(self.settings, self.provider),
            "secret_token": self.settings.telegram_webhook_secret.get_secret_value(),
            "allowed_updates": ALLOWED_UPDATES,
        }
        self.client.call_method("setWebhook", json=parameters)

    def build_authorization_url(self, request: ConnectionRequest) -> str:
        return f"{self.settings.telegram_link_url}/{self.bot_username}?start={request.state}"

    @convert_malformed_response()
    def send_confirmation_link(self, account: ChannelAccount, url: str, locale: Locale) -> None:
        instructions = LINK_INSTRUCTIONS.bind_values(url=url, bot_username=self.bot_username)
        parameters = {
            "chat_id": account.external_account_id,
            "text": instructions.render_text(locale),
            # Telegram would otherwise request `url` itself.
            "link_preview_options": {"is_disabled": True},
        }
        self.client.call_method("sendMessage", json=parameters)

    @convert_malformed_response()
    def fetch_access(self, state_match: dict[str, Any]) -> AccessChanged | None:
        connection_id = state_match.get(updates.CONNECTION_ID_KEY)
        if not connection_id:
            return None
        try:
            connection = self.client.call_method(
                "getBusinessConnection", json={"business_connection_id": connection_id}
            )
        except ChannelAccessError:
            return None
        # A disabled connection may be one that a newer connection has replaced.
        return updates.parse_connection(connection) if connection["is_enabled"] else None

    def verify_webhook(self, request: Request) -> bool:
        return self.is_configured and compare_secrets(
            request.headers.get("X-Telegram-Bot-Api-Secret-Token", ""),
            self.settings.telegram_webhook_secret.get_secret_value(),
        )

    def parse_webhook(self, payload: Any) -> list[ChannelEvent]:
        return updates.parse_update(payload)

    @convert_malformed_response()
    def download_media(
        self, account: ChannelAccount, media_source: dict[str, Any], max_bytes: int
    ) -> MediaContent:
        return download_file(
            self.public_http_client,
            self.client.fetch_file_url(media_source["file_id"]),
            file_name=media_source["file_name"],
            mime=media_source["mime"],
            max_bytes=max_bytes,
        )

    @convert_malformed_response()
    def send_message(self, account: ChannelAccount, message: OutboundMessage) -> str:
        recipient = {
            "business_connection_id": account.provider_state[updates.CONNECTION_ID_KEY],
            "chat_id": message.recipient.external_user_id,
        }
        if message.media is None:
            sent = self.client.call_method("sendMessage", json=recipient | {"text": message.text})
        else:
            sent = self.send_media(recipient, message.media)
        return updates.build_external_id(sent["chat"], sent["message_id"])

    def send_media(self, parameters: dict[str, str], media: MediaContent) -> Any:
        """Send inline where Telegram accepts that, and otherwise as a document."""
        field_name = MEDIA_FIELDS_BY_MIME.get(media.mime)
        if field_name is None or (field_name == "photo" and len(media.data) > MAX_PHOTO_BYTES):
            return self.upload_file("document", parameters, media)
        try:
            return self.upload_file(field_name, parameters, media)
        except PermanentProviderError as error:
            if error.reason is not FailureReason.MEDIA_REJECTED:
                raise
            return self.upload_file("document", parameters, media)

    def upload_file(self, field_name: str, parameters: dict[str, str], media: MediaContent) -> Any:
        files = {field_name: (media.file_name, media.data, media.mime)}
        return self.client.call_method(f"send{field_name.title()}", data=parameters, files=files)
