"""Interpretation of provider responses that is the same for several providers."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager

from shopbell.channels.errors import TemporaryProviderError, UnknownOutcomeError
from shopbell.channels.parsing import MALFORMED_PAYLOAD_ERRORS


def check_availability(status_code: int, headers: Mapping[str, str], operation: str) -> None:
    """Raise for a rate limit or a server error. Only 429 and 503 mean that nothing happened."""
    description = f"{operation} failed with status {status_code}"
    if status_code in (429, 503):
        retry_after = headers.get("Retry-After", "")
        delay_seconds = float(retry_after) if retry_after.isdecimal() else None
        raise TemporaryProviderError(description, delay_seconds)
    if status_code >= 500:
        raise UnknownOutcomeError(description)


@contextmanager
def convert_malformed_response() -> Iterator[None]:
    """Report a response of an undocumented shape as a ProviderError, without its content."""
    try:
        yield
    except MALFORMED_PAYLOAD_ERRORS as error:
        raise UnknownOutcomeError(f"reading the response raised {type(error).__name__}") from None


@contextmanager
def mark_repeatable() -> Iterator[None]:
    """Allow a retry after an unknown outcome, for requests whose repetition has no effect."""
    try:
        yield
    except UnknownOutcomeError as error:
        raise TemporaryProviderError(str(error)) from None
