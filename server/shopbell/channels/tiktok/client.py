"""Calls to TikTok API for Business, which reports failures as HTTP 200 with a non-zero `code`."""

import json
from typing import Any

from shopbell.channels.access_tokens import build_token_error
from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.errors import (
    ChannelAccessError,
    PermanentProviderError,
    ProviderError,
    TemporaryProviderError,
)
from shopbell.channels.http import DEFAULT_TIMEOUT, read_json, send_request
from shopbell.channels.outbound import MediaContent
from shopbell.channels.response_checks import check_availability
from shopbell.core.settings import Settings
from shopbell.models.channel import ChannelErrorReason
from shopbell.models.message import FailureReason

PERMISSION_MISSING_CODE = 40001
OBJECT_NOT_FOUND_CODE = 40007
RATE_LIMIT_CODES = {40016, 40100}
ACCESS_TOKEN_CODES = {40102, 40104, 40105}
REFRESH_TOKEN_CODES = {40103, 40107}
FIRST_SERVER_ERROR_CODE = 50000
OPTIONAL_PATH_PREFIXES = ("/business/comment/", "/business/video/")
FAILURE_REASONS = {
    # "Blocked by direct message rules". The window and the cap are checked before sending.
    40064: FailureReason.RECIPIENT_UNAVAILABLE,
    40908: FailureReason.MEDIA_REJECTED,
}


class ObjectNotFoundError(PermanentProviderError):
    pass


class TikTokClient:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    def get_data(
        self,
        account: ChannelAccount,
        path: str,
        timeout: tuple[int, int] = DEFAULT_TIMEOUT,
        **parameters: Any,
    ) -> Any:
        query = {
            name: json.dumps(value) if isinstance(value, list | dict) else value
            for name, value in parameters.items()
        }
        query["business_id"] = account.external_account_id
        return self.call_api("GET", path, account, params=query, timeout=timeout)

    def post_data(self, account: ChannelAccount, path: str, **fields: Any) -> Any:
        body = {"business_id": account.external_account_id, **fields}
        return self.call_api("POST", path, account, json=body)

    def upload_image(self, account: ChannelAccount, media: MediaContent) -> str:
        data = self.call_api(
            "POST",
            "/business/message/media/upload/",
            account,
            data={"business_id": account.external_account_id, "media_type": "IMAGE"},
            files={"file": (media.file_name, media.data, media.mime)},
        )
        return str(data["media_id"])

    def call_oauth_endpoint(self, name: str, **fields: str) -> Any:
        body = {
            "client_id": self.settings.tiktok_app_id,
            "client_secret": self.settings.tiktok_app_secret.get_secret_value(),
            **fields,
        }
        return self.call_api("POST", f"/tt_user/oauth2/{name}/", json=body)

    def call_api(
        self, method: str, path: str, account: ChannelAccount | None = None, **options: Any
    ) -> Any:
        headers = {"Access-Token": account.credentials["access_token"]} if account else {}
        url = self.settings.tiktok_api_url + path
        response = send_request(method, url, headers=headers, **options)
        check_availability(response.status_code, response.headers, path)
        body = read_json(response)
        if body["code"] != 0:
            raise convert_error(body["code"], path, account)
        return body.get("data")


def convert_error(code: int, path: str, account: ChannelAccount | None) -> ProviderError:
    # TikTok's `message` can quote the request's values, so it is left out.
    description = f"{path} failed with code {code}"
    if code in RATE_LIMIT_CODES or code >= FIRST_SERVER_ERROR_CODE:
        return TemporaryProviderError(description)
    if code in ACCESS_TOKEN_CODES and account is not None:
        return build_token_error(account, description)
    if code in ACCESS_TOKEN_CODES | REFRESH_TOKEN_CODES:
        return ChannelAccessError(description)
    # The comment and video scopes are optional, and their absence must not stop direct messages.
    if code == PERMISSION_MISSING_CODE and not path.startswith(OPTIONAL_PATH_PREFIXES):
        return ChannelAccessError(description, ChannelErrorReason.PERMISSION_MISSING)
    if code == OBJECT_NOT_FOUND_CODE:
        return ObjectNotFoundError(description, FailureReason.RECIPIENT_UNAVAILABLE)
    return PermanentProviderError(
        description, FAILURE_REASONS.get(code, FailureReason.PROVIDER_REJECTED)
    )
