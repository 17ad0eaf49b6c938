from typing import Annotated

from pydantic import Field

from shopbell.core.schema import Schema
from shopbell.models.notification import NotificationCategory
from shopbell.schemas.common import UNSET, UpdateRequest
from shopbell.schemas.locale import LanguageCode

PushToken = Annotated[
    str, Field(max_length=200, pattern=r"^(Expo(nent)?PushToken\[[!-~]+\]|[0-9A-Za-z-]{36})$")
]


class DeviceUpdateRequest(UpdateRequest):
    push_token: PushToken | None = UNSET
    language: LanguageCode = UNSET
    muted_categories: Annotated[
        list[NotificationCategory], Field(max_length=len(NotificationCategory))
    ] = UNSET


class DeviceResponse(Schema):
    push_token: str | None
    language: str
    muted_categories: list[NotificationCategory]
