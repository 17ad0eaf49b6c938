from datetime import datetime, timedelta

from shopbell.core.clock import get_current_time

MAX_RETRY_DELAY_SECONDS = 600


def compute_retry_time(attempt_count: int, retry_after_seconds: float | None = None) -> datetime:
    """Double the delay with each attempt, and wait at least as long as the provider asked."""
    delay_seconds = max(retry_after_seconds or 0, 2**attempt_count)
    return get_current_time() + timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS))
