from datetime import datetime
from uuid import UUID

from pydantic import Field

from shopbell.core.schema import Schema
from shopbell.models.message import MessageAuthor, MessageType
from shopbell.schemas.channels import ChannelSummary
from shopbell.schemas.common import Page, PageQuery
from shopbell.schemas.contacts import ContactResponse, SearchText


class MessageSearchQuery(PageQuery):
    search: SearchText


class SnippetSegment(Schema):
    text: str
    is_match: bool


class MessageMatchResponse(Schema):
    id: UUID = Field(description="The message's id.")
    conversation_id: UUID
    contact: ContactResponse
    channel: ChannelSummary
    author: MessageAuthor
    type: MessageType
    sent_at: datetime
    snippet: list[SnippetSegment]


class MessageMatchPage(Page[MessageMatchResponse]):
    pass
