import time

from shopbell.integrations.model_server.errors import ModelError, ModelFailure


class Deadline:
    """One time limit that several requests and their retries share."""

    def __init__(self, timeout_seconds: float) -> None:
        self.timeout_seconds = timeout_seconds
        self.expires_at = time.monotonic() + timeout_seconds

    def get_remaining_seconds(self) -> float:
        """Return a positive duration, or raise ModelError if the deadline has passed."""
        remaining_seconds = self.expires_at - time.monotonic()
        if remaining_seconds <= 0:
            raise self.build_timeout_error()
        return remaining_seconds

    def build_timeout_error(self) -> ModelError:
        return ModelError(ModelFailure.TIMEOUT, f"no answer within {self.timeout_seconds} seconds")
