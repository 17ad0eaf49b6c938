from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from shopbell.core.schema import Schema
from shopbell.models.message import (
    FailureReason,
    MediaStatus,
    MessageAuthor,
    MessageDirection,
    MessageStatus,
    MessageType,
)
from shopbell.models.message_details import MessageContext, ReplyTrace
from shopbell.schemas.common import CLEAN_TEXT, Page
from shopbell.schemas.media import MediaFileResponse

PREVIEW_LENGTH = 200

MessageText = Annotated[str, Field(min_length=1, max_length=4096), CLEAN_TEXT]
PreviewText = Annotated[str, AfterValidator(lambda text: text[:PREVIEW_LENGTH])]


class MessageRequest(Schema):
    conversation_id: UUID
    client_id: UUID = Field(description="Idempotency key: a repeat returns the first message.")
    text: MessageText


class MessagePreview(Schema):
    id: UUID
    author: MessageAuthor
    type: MessageType
    text: PreviewText | None
    context: MessageContext | None
    status: MessageStatus
    deleted_at: datetime | None


class MessageResponse(Schema):
    id: UUID
    conversation_id: UUID
    sequence: int
    client_id: UUID | None
    external_id: str | None
    direction: MessageDirection
    author: MessageAuthor
    type: MessageType
    text: str | None
    context: MessageContext | None
    media_file: MediaFileResponse | None
    media_status: MediaStatus | None
    transcript: str | None
    trace: ReplyTrace | None
    status: MessageStatus
    failure_reason: FailureReason | None
    sent_at: datetime
    delivered_at: datetime | None
    read_at: datetime | None
    edited_at: datetime | None
    deleted_at: datetime | None


class MessagePage(Page[MessageResponse]):
    pass
