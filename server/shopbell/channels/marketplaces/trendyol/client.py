from typing import Any, Literal

import requests

from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.errors import ChannelAccessError
from shopbell.channels.http import read_json, send_request
from shopbell.channels.marketplaces.errors import RequestRefusedError
from shopbell.channels.response_checks import check_availability
from shopbell.core.settings import Settings

Service = Literal["qna", "product"]


class TrendyolClient:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    def get_json(self, account: ChannelAccount, service: Service, path: str, **query: Any) -> Any:
        return read_json(self.call_api(account, "GET", service, path, params=query))

    def call_api(
        self, account: ChannelAccount, method: str, service: Service, path: str, **options: Any
    ) -> requests.Response:
        seller_id = account.external_account_id
        response = send_request(
            method,
            f"{self.settings.trendyol_api_url}/{service}/sellers/{seller_id}{path}",
            auth=(account.credentials["api_key"], account.credentials["api_secret"]),
            headers={"User-Agent": f"{seller_id} - {self.settings.trendyol_integrator_name}"},
            **options,
        )
        check_availability(response.status_code, response.headers, path)
        if response.status_code == 401 and service == "qna":
            raise ChannelAccessError(f"{path} failed with status 401")
        if not response.ok:
            # Trendyol documents no error codes, only Turkish messages.
            raise RequestRefusedError(path, response.status_code, response.reason)
        return response
