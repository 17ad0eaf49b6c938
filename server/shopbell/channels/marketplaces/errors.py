from shopbell.channels.errors import PermanentProviderError
from shopbell.models.message import FailureReason


class RequestRefusedError(PermanentProviderError):
    """A 4xx response, for callers to which a particular status or code is not a failure."""

    def __init__(
        self,
        operation: str,
        status_code: int,
        code: str | int,
        reason: FailureReason | None = None,
    ) -> None:
        super().__init__(
            f"{operation} failed with status {status_code} and code {code!r}",
            reason or FailureReason.PROVIDER_REJECTED,
        )
        self.status_code = status_code
        self.code = code
