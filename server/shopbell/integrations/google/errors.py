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


def build_api_error(response: requests.Response) -> ProviderError:
    check_availability(response.status_code, response.headers, "Google API request")
    error = read_json(response)["error"]
    # Calendar lists reasons in `errors`, Sheets in `details`.
    reasons = {item.get("reason") for item in error.get("errors", []) + error.get("details", [])}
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
