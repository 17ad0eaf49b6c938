from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from shopbell.core.schema import Schema
from shopbell.models.channel import ChannelKind
from shopbell.schemas.common import CLEAN_TEXT, Page, Title


class UnansweredExample(Schema):
    conversation_id: UUID
    message_id: UUID
    contact_name: str
    channel_kind: ChannelKind
    text: str
    asked_at: datetime


class UnansweredGroupResponse(Schema):
    id: UUID
    text: str = Field(description="The most frequent wording.")
    language: str = Field(description="Without a model, the answer has to be in this language.")
    count: int = Field(description="How many times it was asked.")
    last_asked_at: datetime
    wordings: list[str] = Field(description="Every distinct wording that an answer will cover.")
    examples: list[UnansweredExample] = Field(description="Up to three chats, newest first.")


class UnansweredGroupPage(Page[UnansweredGroupResponse]):
    pass


class AnswerRequest(Schema):
    answer: Annotated[str, Field(min_length=1, max_length=4000), CLEAN_TEXT]
    title: Title | None = Field(
        default=None, description="The knowledge entry's title. Defaults to the question."
    )
