"""Headers of the form `t=<Unix seconds>,s=<hex HMAC-SHA256 of "<t>.<body>">`."""

import hmac
import re
from datetime import timedelta

from shopbell.core.clock import get_current_time

HEADER_PATTERN = re.compile(r"t=(?P<timestamp>[0-9]{1,12}), ?s=(?P<digest>[0-9a-f]{64})")


def build_signature(secret: str, body: bytes) -> str:
    timestamp = str(int(get_current_time().timestamp()))
    return f"t={timestamp},s={compute_hex_digest(secret, timestamp, body)}"


def verify_signature(header: str, secret: str, body: bytes, max_age: timedelta) -> bool:
    match = HEADER_PATTERN.fullmatch(header)
    if match is None or not secret:
        return False
    age_seconds = get_current_time().timestamp() - int(match["timestamp"])
    if abs(age_seconds) > max_age.total_seconds():
        return False
    return hmac.compare_digest(
        match["digest"], compute_hex_digest(secret, match["timestamp"], body)
    )


def compute_hex_digest(secret: str, timestamp: str, body: bytes) -> str:
    return hmac.digest(secret.encode(), f"{timestamp}.".encode() + body, "sha256").hex()
