from typing import Any

import requests

from shopbell.channels.access_tokens import build_token_error
from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.errors import ChannelAccessError
from shopbell.channels.http import read_json, send_request
from shopbell.channels.marketplaces.errors import RequestRefusedError
from shopbell.channels.response_checks import check_availability
from shopbell.core.settings import Settings
from shopbell.models.channel import ChannelErrorReason
from shopbell.models.message import FailureReason

ALREADY_ANSWERED_CODE = "not_unanswered_question"
FAILURE_REASONS = {
    ALREADY_ANSWERED_CODE: FailureReason.REPLY_LIMIT_REACHED,
    "not_active_item": FailureReason.RECIPIENT_UNAVAILABLE,
    "invalid_question": FailureReason.RECIPIENT_UNAVAILABLE,
    "not_found": FailureReason.RECIPIENT_UNAVAILABLE,
}
# Elsewhere, a 403 can concern one resource, such as another seller's question.
ACCOUNT_WIDE_PATHS = {"/questions/search", "/users/me"}


class MercadoLibreClient:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    def request_tokens(self, **fields: str) -> Any:
        form = {
            "client_id": self.settings.mercado_libre_app_id,
            "client_secret": self.settings.mercado_libre_app_secret.get_secret_value(),
            **fields,
        }
        url = f"{self.settings.mercado_libre_api_url}/oauth/token"
        try:
            return read_result(send_request("POST", url, data=form), "/oauth/token")
        except RequestRefusedError as error:
            if error.code == "invalid_grant":
                raise ChannelAccessError(str(error)) from None
            raise

    def call_api(self, account: ChannelAccount, method: str, path: str, **options: Any) -> Any:
        headers = {"Authorization": f"Bearer {account.credentials['access_token']}"}
        url = self.settings.mercado_libre_api_url + path
        response = send_request(method, url, headers=headers, **options)
        description = f"{path} failed with status {response.status_code}"
        if response.status_code == 401:
            raise build_token_error(account, description)
        if response.status_code == 403 and path in ACCOUNT_WIDE_PATHS:
            raise ChannelAccessError(description, ChannelErrorReason.PERMISSION_MISSING)
        return read_result(response, path)

    def fetch_optional_resource(self, account: ChannelAccount, path: str, **query: str) -> Any:
        """Return an empty dict if the request is refused."""
        try:
            return self.call_api(account, "GET", path, params=query)
        except RequestRefusedError:
            return {}


def read_result(response: requests.Response, path: str) -> Any:
    check_availability(response.status_code, response.headers, path)
    body = read_json(response)
    if not response.ok:
        code = body.get("error") or ""
        raise RequestRefusedError(path, response.status_code, code, FAILURE_REASONS.get(code))
    return body
