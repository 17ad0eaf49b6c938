from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, computed_field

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
from shopbell.schemas.common import CLEAN_TEXT, Page, PageQuery
from shopbell.schemas.media import MediaFileResponse, MediaFileSummary, UploadedFile
from shopbell.schemas.payments import ReceiptResponse

PREVIEW_LENGTH = 200

MessageText = Annotated[str, Field(min_length=1, max_length=4096), CLEAN_TEXT]
PreviewText = Annotated[str, AfterValidator(lambda text: text[:PREVIEW_LENGTH])]


class OwnerSend(Schema):
    conversation_id: UUID
    client_id: UUID = Field(description="Idempotency key: a repeat returns the first message.")


class MessageRequest(OwnerSend):
    text: MessageText


class AttachmentForm(OwnerSend):
    file: UploadedFile


class MessagePreview(Schema):
    id: UUID
    author: MessageAuthor
    type: MessageType
    text: PreviewText | None
    context: MessageContext | None
    media_file: MediaFileSummary | None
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
    media_file: MediaFileResponse | None = Field(description="Null until the file is downloaded.")
    media_status: MediaStatus | None
    transcript: str | None = Field(
        description="The speech of audio, a description of an image or video, or a file's summary."
    )
    trace: ReplyTrace | None
    is_notice: bool = Field(default=False, description="Such as a confirmation: not a bot reply.")
    receipt: ReceiptResponse | None = None
    status: MessageStatus
    failure_reason: FailureReason | None
    sent_at: datetime
    delivered_at: datetime | None
    read_at: datetime | None
    edited_at: datetime | None
    deleted_at: datetime | None

    @computed_field
    def media_url(self) -> str | None:
        return self.media_file.url if self.media_file else None


class MessageQuery(PageQuery):
    around_message_id: UUID | None = Field(
        default=None, description="Centres the page on this message. Ignored with a cursor."
    )


class MessagePage(Page[MessageResponse]):
    previous_cursor: str | None = Field(
        default=None, description="The cursor of newer messages, when paging from aroundMessageId."
    )
