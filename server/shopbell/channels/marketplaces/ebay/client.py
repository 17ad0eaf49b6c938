from datetime import timedelta
from typing import Any

import requests

from shopbell.channels.access_tokens import build_token_error
from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.errors import ChannelAccessError, TemporaryProviderError
from shopbell.channels.http import read_json, send_request
from shopbell.channels.marketplaces.errors import RequestRefusedError
from shopbell.channels.response_checks import check_availability
from shopbell.core.clock import get_current_time
from shopbell.core.settings import Settings
from shopbell.models.channel import ChannelErrorReason
from shopbell.models.message import FailureReason

BASE_SCOPE = "https://api.ebay.com/oauth/api_scope"
INSUFFICIENT_SCOPE_ERROR_ID = 1100
FAILURE_REASONS = {
    355007: FailureReason.RECIPIENT_UNAVAILABLE,
    355018: FailureReason.RECIPIENT_UNAVAILABLE,
    355010: FailureReason.MEDIA_REJECTED,
    355011: FailureReason.MEDIA_REJECTED,
    355014: FailureReason.MEDIA_REJECTED,
    355013: FailureReason.CONTENT_REJECTED,
}


class EbayClient:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.application_token = ""
        self.application_token_refresh_at = get_current_time()

    def request_tokens(self, **form: str) -> Any:
        response = send_request(
            "POST",
            f"{self.settings.ebay_api_url}/identity/v1/oauth2/token",
            data=form,
            auth=(
                self.settings.ebay_client_id,
                self.settings.ebay_client_secret.get_secret_value(),
            ),
        )
        check_availability(response.status_code, response.headers, "token request")
        body = read_json(response)
        if body.get("error") == "invalid_grant":
            raise ChannelAccessError("token request failed with invalid_grant")
        if not response.ok:
            raise RequestRefusedError("token request", response.status_code, body.get("error", ""))
        return body

    def call_as_seller(
        self,
        account: ChannelAccount,
        method: str,
        path: str,
        *,
        base_url: str | None = None,
        **options: Any,
    ) -> Any:
        headers = {"Authorization": f"Bearer {account.credentials['access_token']}"}
        url = (base_url or self.settings.ebay_api_url) + path
        response = send_request(method, url, headers=headers, **options)
        if response.status_code == 401:
            raise build_token_error(account, f"{path} failed with status 401")
        try:
            return read_result(response, path)
        except RequestRefusedError as error:
            if error.code != INSUFFICIENT_SCOPE_ERROR_ID:
                raise
            raise ChannelAccessError(str(error), ChannelErrorReason.PERMISSION_MISSING) from None

    def call_as_application(self, method: str, path: str, **options: Any) -> Any:
        headers = {"Authorization": f"Bearer {self.get_application_token()}"}
        url = self.settings.ebay_api_url + path
        response = send_request(method, url, headers=headers, **options)
        if response.status_code == 401:
            self.application_token = ""
            raise TemporaryProviderError(f"{path} refused the application token")
        return read_result(response, path)

    def get_application_token(self) -> str:
        """Reuse the token: eBay limits how many an application may request per day."""
        now = get_current_time()
        if not self.application_token or self.application_token_refresh_at <= now:
            tokens = self.request_tokens(grant_type="client_credentials", scope=BASE_SCOPE)
            self.application_token = tokens["access_token"]
            self.application_token_refresh_at = now + timedelta(seconds=tokens["expires_in"] / 2)
        return self.application_token


def read_result(response: requests.Response, path: str) -> Any:
    check_availability(response.status_code, response.headers, path)
    body = read_json(response) if response.content else {}
    if not response.ok:
        error_id = (body.get("errors") or [{}])[0].get("errorId", 0)
        reason = FAILURE_REASONS.get(error_id)
        raise RequestRefusedError(path, response.status_code, error_id, reason)
    return body
