import time
from concurrent.futures import Executor, Future
from itertools import count, cycle

import requests

REQUEST_TIMEOUT_SECONDS = 5
RETRY_INTERVAL_SECONDS = 1
MAX_ATTEMPTS = 240
# One webhook in this many is delivered again after it was acknowledged.
DUPLICATE_INTERVAL = 20


class WebhookSender:
    """Delivers at least once, as providers do, alternating between the API processes."""

    def __init__(self, api_urls: list[str], executor: Executor) -> None:
        self.api_urls = cycle(api_urls)
        self.executor = executor
        self.webhook_numbers = count(1)
        self.redeliveries: list[Future] = []

    def send_webhook(self, path: str, body: bytes, headers: dict[str, str]) -> int:
        """Make the first attempt in the caller's thread, and any later one in the background."""
        is_duplicated = next(self.webhook_numbers) % DUPLICATE_INTERVAL == 0
        status_code = self.post_webhook(path, body, headers)
        if status_code != requests.codes.ok or is_duplicated:
            future = self.executor.submit(self.redeliver_webhook, path, body, headers)
            self.redeliveries.append(future)
        return status_code

    def redeliver_webhook(self, path: str, body: bytes, headers: dict[str, str]) -> None:
        for _ in range(MAX_ATTEMPTS):
            if self.post_webhook(path, body, headers) == requests.codes.ok:
                return
            time.sleep(RETRY_INTERVAL_SECONDS)
        raise TimeoutError(f"POST {path} was not acknowledged in {MAX_ATTEMPTS} attempts")

    def post_webhook(self, path: str, body: bytes, headers: dict[str, str]) -> int:
        url = next(self.api_urls) + path
        try:
            response = requests.post(url, body, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS)
        except requests.RequestException:
            return requests.codes.bad_gateway
        return response.status_code

    def wait_until_acknowledged(self) -> None:
        for future in self.redeliveries:
            future.result()
