"""Interpretation of the servers' differing error responses."""

import re

from requests import Response
from werkzeug.http import parse_date

from shopbell.core.clock import get_current_time
from shopbell.integrations.model_server.errors import ModelFailure

INVALID_REQUEST_STATUS_CODES = {400, 422}
RETRYABLE_STATUS_CODES = {408, 409, 429}
CONTEXT_OVERFLOW = re.compile(r"context[ _](length|size)", re.IGNORECASE)
# Parameters that some servers refuse, by the words with which an error names them.
OPTIONAL_PARAMETERS = {
    "max_tokens": re.compile("max_tokens"),
    "temperature": re.compile("temperature"),
    "reasoning_effort": re.compile("reasoning|think", re.IGNORECASE),
}
DECIMAL_NUMBER = re.compile(r"\d+(\.\d+)?")


def classify_error_response(response: Response) -> ModelFailure:
    if CONTEXT_OVERFLOW.search(response.text):
        return ModelFailure.CONTEXT_OVERFLOW
    is_retryable = response.status_code in RETRYABLE_STATUS_CODES or response.status_code >= 500
    if is_retryable and "insufficient_quota" not in response.text:
        return ModelFailure.UNAVAILABLE
    return ModelFailure.REQUEST_REJECTED


def list_refused_parameters(response: Response) -> set[str]:
    is_invalid_request = response.status_code in INVALID_REQUEST_STATUS_CODES
    # vLLM's overflow error names max_tokens too.
    if not is_invalid_request or CONTEXT_OVERFLOW.search(response.text):
        return set()
    return {name for name, pattern in OPTIONAL_PARAMETERS.items() if pattern.search(response.text)}


def get_retry_after_seconds(response: Response) -> float:
    """Return the delay that the server asks for, or 0."""
    milliseconds = response.headers.get("retry-after-ms", "")
    retry_after = response.headers.get("Retry-After", "")
    if DECIMAL_NUMBER.fullmatch(milliseconds):
        return float(milliseconds) / 1000
    if DECIMAL_NUMBER.fullmatch(retry_after):
        return float(retry_after)
    retry_at = parse_date(retry_after)
    return (retry_at - get_current_time()).total_seconds() if retry_at else 0
