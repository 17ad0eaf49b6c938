from typing import Any

import requests

from shopbell.channels.errors import PermanentProviderError, ProviderError, TemporaryProviderError
from shopbell.channels.http import read_json
from shopbell.channels.response_checks import check_availability
from shopbell.models.google_connection import GoogleErrorReason

RATE_LIMIT_REASONS = {"rateLimitExceeded", "userRateLimitExceeded", "quotaExceeded"}
SCOPE_REASONS = {"insufficientPermissions", "ACCESS_TOKEN_SCOPE_INSUFFICIENT"}


class GoogleAccessError(PermanentProviderError):
    """Google refuses every request of this connection until the owner reconnects."""

    def __init__(self, error_reason: GoogleErrorReason) -> None:
        super().__init__(f"Google refused access: {error_reason}")
        self.error_reason = error_reason


def read_error_reasons(response: requests.Response) -> set[str]:
    """Calendar lists reasons in `errors`, Sheets in `details`."""
    error = read_json(response)["error"]
    items = error.get("errors", []) + error.get("details", [])
    return {item["reason"] for item in items if "reason" in item}


def is_resource_unavailable(response: requests.Response) -> bool:
    """A 403 with a more specific reason concerns the token, a quota or the operator's project."""
    if response.status_code == 403:
        return read_error_reasons(response) <= {"forbidden"}
    return response.status_code == 404


def build_api_error(response: requests.Response) -> ProviderError:
    check_availability(response.status_code, response.headers, "Google API request")
    reasons = read_error_reasons(response)
    description = f"Google API request failed with status {response.status_code}: {reasons}"
    if reasons & RATE_LIMIT_REASONS:
        return TemporaryProviderError(description)
    if reasons & SCOPE_REASONS:
        return GoogleAccessError(GoogleErrorReason.PERMISSION_MISSING)
    return PermanentProviderError(description)


def read_result(response: requests.Response) -> Any:
    if not response.ok:
        raise build_api_error(response)
    return read_json(response) if response.content else None
