"""Provider failures in provider-neutral terms. Messages must contain no token or customer text."""

from shopbell.core.owner_text import OwnerText
from shopbell.models.channel import ChannelErrorReason
from shopbell.models.message import FailureReason


class ProviderError(Exception):
    pass


class TemporaryProviderError(ProviderError):
    """The request had no effect and can be repeated."""

    def __init__(self, message: str, retry_after_seconds: float | None = None) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class UnknownOutcomeError(ProviderError):
    """The request may have taken effect, so a send must not be repeated automatically."""


class PermanentProviderError(ProviderError):
    """The provider refused this request and would refuse it again."""

    def __init__(
        self, message: str, reason: FailureReason = FailureReason.PROVIDER_REJECTED
    ) -> None:
        super().__init__(message)
        self.reason = reason


class ChannelAccessError(ProviderError):
    """The provider refuses every request for this account until the owner acts."""

    def __init__(
        self, message: str, reason: ChannelErrorReason = ChannelErrorReason.ACCESS_REVOKED
    ) -> None:
        super().__init__(message)
        self.reason = reason


class MediaTooLargeError(PermanentProviderError):
    pass


class ConnectionFieldError(PermanentProviderError):
    """The ConnectionField `field_name` has a wrong value. The owner reads `message`."""

    def __init__(self, field_name: str, message: OwnerText) -> None:
        super().__init__(str(message))
        self.message = message
        self.field_name = field_name
