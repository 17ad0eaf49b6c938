from collections.abc import Callable, Iterable
from datetime import UTC, datetime
from typing import Any

import structlog

from shopbell.channels.events import ChannelEvent

# What reading JSON of an unexpected shape raises. OSError is an out-of-range timestamp.
MALFORMED_PAYLOAD_ERRORS = (
    LookupError,
    TypeError,
    ValueError,
    AttributeError,
    ArithmeticError,
    OSError,
    RecursionError,
)
# As seconds this is the year 5138, and as milliseconds the year 1973.
MIN_MILLISECOND_TIMESTAMP = 10**11

logger = structlog.get_logger()


def parse_entries(
    entries: Iterable[Any], parse_entry: Callable[[Any], Iterable[ChannelEvent]]
) -> list[ChannelEvent]:
    """Parse each entry of a batch, so that a malformed entry loses none of the others."""
    events: list[ChannelEvent] = []
    for index, entry in enumerate(entries):
        try:
            events.extend(parse_entry(entry))
        except MALFORMED_PAYLOAD_ERRORS as error:
            logger.warning("webhook_entry_malformed", index=index, error=type(error).__name__)
    return events


def parse_timestamp(value: str | int) -> datetime:
    """Read a Unix time. Providers use seconds or milliseconds, depending on the event."""
    timestamp = int(value)
    seconds = timestamp / 1000 if timestamp >= MIN_MILLISECOND_TIMESTAMP else timestamp
    return datetime.fromtimestamp(seconds, UTC)
