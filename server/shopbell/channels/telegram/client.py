"""Bot API calls. The bot token is part of every URL, so no error names a URL."""

from typing import Any

from shopbell.channels.errors import (
    ChannelAccessError,
    MediaTooLargeError,
    PermanentProviderError,
    ProviderError,
    TemporaryProviderError,
    UnknownOutcomeError,
)
from shopbell.channels.http import read_json, send_request
from shopbell.core.settings import Settings
from shopbell.models.channel import ChannelErrorReason
from shopbell.models.message import FailureReason

# The Bot API distinguishes errors only by these parts of `description`.
CHANNEL_ERROR_REASONS = {
    "BUSINESS_CONNECTION_INVALID": ChannelErrorReason.ACCESS_REVOKED,
    "business connection not found": ChannelErrorReason.ACCESS_REVOKED,
    "BOT_ACCESS_FORBIDDEN": ChannelErrorReason.PERMISSION_MISSING,
}
FAILURE_REASONS = {
    "BUSINESS_PEER_USAGE_MISSING": FailureReason.WINDOW_CLOSED,
    "BUSINESS_PEER_INVALID": FailureReason.RECIPIENT_UNAVAILABLE,
    "chat not found": FailureReason.RECIPIENT_UNAVAILABLE,
    "PHOTO_": FailureReason.MEDIA_REJECTED,
    "IMAGE_PROCESS_FAILED": FailureReason.MEDIA_REJECTED,
    "VOICE_MESSAGES_FORBIDDEN": FailureReason.MEDIA_REJECTED,
    "Request Entity Too Large": FailureReason.MEDIA_REJECTED,
    "is too long": FailureReason.CONTENT_REJECTED,
    "Forbidden: ": FailureReason.RECIPIENT_UNAVAILABLE,
}


class TelegramClient:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    def call_method(self, method_name: str, **options: Any) -> Any:
        token = self.settings.telegram_bot_token.get_secret_value()
        url = f"{self.settings.telegram_api_url}/bot{token}/{method_name}"
        body = read_json(send_request("POST", url, **options))
        if not body["ok"]:
            raise convert_error(method_name, body)
        return body["result"]

    def fetch_file_url(self, file_id: str) -> str:
        file_path = self.call_method("getFile", json={"file_id": file_id})["file_path"]
        token = self.settings.telegram_bot_token.get_secret_value()
        return f"{self.settings.telegram_api_url}/file/bot{token}/{file_path}"


def convert_error(method_name: str, body: dict[str, Any]) -> ProviderError:
    error_code, description = body["error_code"], body["description"]
    message = f"{method_name} failed with error_code {error_code}: {description}"
    # 401 refuses the operator's bot token, which no owner could repair by reconnecting.
    if error_code in (401, 429, 503):
        return TemporaryProviderError(message, body.get("parameters", {}).get("retry_after"))
    if error_code >= 500:
        return UnknownOutcomeError(message)
    if "file is too big" in description:
        return MediaTooLargeError(message)
    for fragment, channel_error_reason in CHANNEL_ERROR_REASONS.items():
        if fragment in description:
            return ChannelAccessError(message, channel_error_reason)
    for fragment, failure_reason in FAILURE_REASONS.items():
        if fragment in description:
            return PermanentProviderError(message, failure_reason)
    return PermanentProviderError(message)
