"""The Graph API's conventions: bearer tokens, error bodies and cursor paging."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import Any
from urllib.parse import quote

import structlog

from shopbell.channels.errors import ProviderError
from shopbell.channels.http import read_json, send_request
from shopbell.channels.meta.errors import ErrorRules, convert_graph_error
from shopbell.channels.response_checks import convert_malformed_response, mark_repeatable

PAGE_SIZE = 100
MAX_PAGE_COUNT = 20

logger = structlog.get_logger()


@contextmanager
def log_optional_failure(step: str) -> Iterator[None]:
    """Continue after the failure of a `step` that the channel works without."""
    try:
        yield
    except ProviderError as error:
        logger.warning("meta_optional_step_failed", step=step, error=str(error))


@convert_malformed_response()
def send_graph_request(method: str, url: str, error_rules: ErrorRules, **options: Any) -> Any:
    response = send_request(method, url, **options)
    body = read_json(response)
    if not response.ok or "error" in body:
        raise convert_graph_error(response.status_code, body.get("error", body), error_rules)
    return body


@dataclass(frozen=True)
class GraphClient:
    base_url: str
    access_token: str | None = field(repr=False)
    # Added to GRAPH_ERROR_RULES.
    error_rules: ErrorRules

    @property
    def authorization_headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.access_token}"} if self.access_token else {}

    def send_request(self, method: str, path: str, **options: Any) -> Any:
        url = f"{self.base_url}/{quote(path)}"
        headers = self.authorization_headers
        return send_graph_request(method, url, self.error_rules, headers=headers, **options)

    @mark_repeatable()
    def fetch_object(self, path: str, **parameters: Any) -> Any:
        return self.send_request("GET", path, params=parameters)

    @mark_repeatable()
    @convert_malformed_response()
    def fetch_list(self, path: str, **parameters: Any) -> list[Any]:
        items: list[Any] = []
        for _ in range(MAX_PAGE_COUNT):
            page = self.fetch_object(path, limit=PAGE_SIZE, **parameters)
            items += page["data"]
            if "next" not in page.get("paging", {}):
                break
            parameters["after"] = page["paging"]["cursors"]["after"]
        return items
