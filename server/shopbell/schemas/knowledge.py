from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from shopbell.core.schema import Schema
from shopbell.models.channel import ChannelKind
from shopbell.models.knowledge_item import KnowledgeSource
from shopbell.schemas.common import CLEAN_TEXT, UNSET, Page, PageQuery, Title, UpdateRequest

MAX_BODY_LENGTH = 20_000

KnowledgeBody = Annotated[str, Field(min_length=1, max_length=MAX_BODY_LENGTH), CLEAN_TEXT]


class KnowledgeItemQuery(PageQuery):
    source: KnowledgeSource | None = None
    search: Annotated[str, Field(max_length=200), CLEAN_TEXT] = Field(
        default="", description="Text in the title or body. Case and accents are ignored."
    )


class KnowledgeItemRequest(Schema):
    title: Title
    body: KnowledgeBody
    channel_kind: ChannelKind | None = None


class KnowledgeItemUpdateRequest(UpdateRequest):
    title: Title = UNSET
    body: KnowledgeBody = UNSET
    channel_kind: ChannelKind | None = UNSET


class KnowledgeItemResponse(Schema):
    id: UUID
    business_id: UUID
    source: KnowledgeSource
    channel_kind: ChannelKind | None
    title: str
    body: str
    url: str | None
    updated_at: datetime


class KnowledgeItemPage(Page[KnowledgeItemResponse]):
    pass
