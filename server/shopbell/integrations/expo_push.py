"""The Expo push service."""

from collections.abc import Sequence
from typing import Any, TypeVar

from pydantic import AliasPath, BaseModel, Field, TypeAdapter, ValidationError

from shopbell.channels.errors import (
    PermanentProviderError,
    TemporaryProviderError,
    UnknownOutcomeError,
)
from shopbell.channels.http import read_json, send_request
from shopbell.core.settings import Settings

DataT = TypeVar("DataT")

DEVICE_NOT_REGISTERED = "DeviceNotRegistered"
MESSAGE_RATE_EXCEEDED = "MessageRateExceeded"


class PushResult(BaseModel):
    """A ticket, which says that Expo queued a push, or a receipt from Apple or Google."""

    status: str
    # Only a successful ticket has one.
    id: str | None = None
    error: str | None = Field(default=None, validation_alias=AliasPath("details", "error"))


TICKETS = TypeAdapter(tuple[PushResult])
RECEIPTS = TypeAdapter(dict[str, PushResult])


class ExpoPushClient:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    def send_message(self, message: dict[str, Any]) -> PushResult:
        """Send one message per request: a token of another Expo project fails its whole batch."""
        return self.post_json("send", [message], TICKETS)[0]

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushResult]:
        """Return the receipts that are ready, by ticket id."""
        return self.post_json("getReceipts", {"ids": ticket_ids}, RECEIPTS)

    def post_json(self, path: str, body: object, data_type: TypeAdapter[DataT]) -> DataT:
        token = self.settings.expo_access_token
        headers = {"Authorization": f"Bearer {token.get_secret_value()}"} if token else {}
        url = f"{self.settings.expo_push_url}/{path}"
        response = send_request("POST", url, json=body, headers=headers)
        description = f"push/{path} returned status {response.status_code}"
        if response.status_code == 429 or response.status_code >= 500:
            raise TemporaryProviderError(description)
        if not response.ok:
            raise PermanentProviderError(description)
        try:
            return data_type.validate_python(read_json(response)["data"])
        except (KeyError, TypeError, ValidationError):
            raise UnknownOutcomeError(f"push/{path} returned no valid data field") from None
