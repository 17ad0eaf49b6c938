"""Classification of Graph API errors by code, because the HTTP status does not identify them."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any

from shopbell.channels.errors import (
    ChannelAccessError,
    PermanentProviderError,
    ProviderError,
    TemporaryProviderError,
    UnknownOutcomeError,
)
from shopbell.models.channel import ChannelErrorReason
from shopbell.models.message import FailureReason

# Keys are a code or a (code, subcode) pair. A timedelta is the delay before a retry.
ErrorRules = Mapping[int | tuple[int, int], FailureReason | ChannelErrorReason | timedelta]

SHORT_DELAY = timedelta(seconds=2)
QUOTA_DELAY = timedelta(minutes=1)
MISSING_OBJECT_CODES = (100, 33)

GRAPH_ERROR_RULES: ErrorRules = {
    0: ChannelErrorReason.ACCESS_REVOKED,
    102: ChannelErrorReason.ACCESS_REVOKED,
    190: ChannelErrorReason.ACCESS_REVOKED,
    1: SHORT_DELAY,
    2: SHORT_DELAY,
    613: SHORT_DELAY,
    4: QUOTA_DELAY,
    17: QUOTA_DELAY,
    32: QUOTA_DELAY,
    80001: QUOTA_DELAY,
    80002: QUOTA_DELAY,
    80006: QUOTA_DELAY,
    80007: QUOTA_DELAY,
    (1, 1357046): FailureReason.OUTCOME_UNKNOWN,
}


class MissingObjectError(PermanentProviderError):
    """The object in the request's path does not exist."""


def convert_graph_error(
    status_code: int, error: Mapping[str, Any], provider_rules: ErrorRules
) -> ProviderError:
    rules = {**GRAPH_ERROR_RULES, **provider_rules}
    code, subcode = error.get("code", -1), error.get("error_subcode", 0)
    # The error's own message is omitted, because it can quote the token or the customer's text.
    description = f"Graph API returned status {status_code}, code {code}, subcode {subcode}"
    match rules.get((code, subcode)) or rules.get(code):
        case timedelta() as delay:
            return TemporaryProviderError(description, delay.total_seconds())
        case ChannelErrorReason() as channel_reason:
            return ChannelAccessError(description, channel_reason)
        case FailureReason.OUTCOME_UNKNOWN:
            return UnknownOutcomeError(description)
        case FailureReason() as failure_reason:
            return PermanentProviderError(description, failure_reason)
    if (code, subcode) == MISSING_OBJECT_CODES:
        return MissingObjectError(description)
    if error.get("is_transient") or status_code == 429:
        return TemporaryProviderError(description)
    if status_code >= 500:
        return UnknownOutcomeError(description)
    return PermanentProviderError(description)
