from datetime import datetime
from uuid import UUID

from shopbell.core.schema import Schema
from shopbell.models.message import MessageAuthor, MessageDirection, MessageType


class VisitorMessageResponse(Schema):
    id: UUID
    sequence: int
    client_id: UUID | None
    direction: MessageDirection
    author: MessageAuthor
    type: MessageType
    text: str | None
    sent_at: datetime


class TypingState(Schema):
    is_typing: bool
