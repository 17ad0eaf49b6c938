from collections.abc import Mapping
from enum import StrEnum
from typing import Generic, TypeVar

from shopbell.core.errors import ConflictError
from shopbell.core.owner_text import OwnerText

ReasonT = TypeVar("ReasonT", bound=StrEnum)


class RefusalError(ConflictError, Generic[ReasonT]):
    """Raised before anything is written, so the transaction stays usable.

    The API responds with the owner's message. The bot renders `reason` for the customer.
    """

    owner_messages: Mapping[ReasonT, OwnerText]

    def __init__(self, reason: ReasonT, **values: object) -> None:
        super().__init__(reason.value, self.owner_messages[reason].bind_values(**values))
        self.reason = reason
        self.values = values
