from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Any
from uuid import UUID

from pydantic import AwareDatetime, Field

from shopbell.core.schema import Schema
from shopbell.models.notification import NotificationCategory, NotificationType
from shopbell.schemas.common import CLEAN_TEXT, Page, PageQuery
from shopbell.schemas.locale import LanguageCode

MAX_KEYWORDS = 200


class NotificationResponse(Schema):
    id: UUID
    type: NotificationType
    conversation_id: UUID | None
    message_id: UUID | None
    parameters: dict[str, Any]
    seen: bool
    created_at: datetime


class AlertTargetType(StrEnum):
    CONVERSATION = auto()
    ORDER = auto()
    APPOINTMENT = auto()
    COMMENT = auto()
    CHANNEL = auto()
    ACCOUNT = auto()


class AlertTarget(Schema):
    """The screen that an alert opens."""

    type: AlertTargetType
    id: UUID | None = None
    message_id: UUID | None = None


class AlertQuery(PageQuery):
    language: LanguageCode = Field(default="en", description="The language of title and body.")


class AlertResponse(NotificationResponse):
    category: NotificationCategory
    keyword_id: UUID | None
    title: str
    body: str
    target: AlertTarget


class AlertPage(Page[AlertResponse]):
    pass


class AlertsSeenRequest(Schema):
    """Each field narrows the selection. An empty object selects every alert."""

    ids: list[UUID] | None = Field(default=None, max_length=200)
    conversation_id: UUID | None = None
    until: AwareDatetime | None = Field(default=None, description="The newest createdAt to mark.")


class AlertSummaryResponse(Schema):
    unseen_count: int


class AlertKeywordRequest(Schema):
    word: Annotated[str, Field(min_length=1, max_length=100), CLEAN_TEXT]


class AlertKeywordQuery(PageQuery):
    limit: int = Field(default=MAX_KEYWORDS, ge=1, le=MAX_KEYWORDS)


class AlertKeywordResponse(Schema):
    id: UUID
    business_id: UUID
    word: str


class AlertKeywordPage(Page[AlertKeywordResponse]):
    pass
