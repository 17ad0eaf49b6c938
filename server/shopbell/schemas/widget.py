"""What a website visitor sends and sees. Traces, transcripts and failures are not in it."""

from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from shopbell.core.schema import Schema
from shopbell.models.message import MessageAuthor, MessageDirection, MessageType
from shopbell.schemas.common import CLEAN_TEXT, Page
from shopbell.schemas.media import MediaFileResponse, UploadedFile
from shopbell.schemas.messages import MessageText

MAX_SEQUENCE = 2**31 - 1


class WidgetConfigResponse(Schema):
    business_name: str
    language: str = Field(description="The business's language.")
    is_bot_active: bool = Field(description="False while the bot or this channel is paused.")


class VisitorSessionRequest(Schema):
    display_name: Annotated[str, Field(max_length=100), CLEAN_TEXT] | None = None


class VisitorUpdateRequest(Schema):
    display_name: Annotated[str, Field(min_length=1, max_length=100), CLEAN_TEXT]


class VisitorSessionResponse(Schema):
    token: str


class VisitorMessageRequest(Schema):
    client_id: UUID = Field(description="Idempotency key: a repeat returns the first message.")
    text: MessageText


class VisitorAttachmentForm(Schema):
    client_id: UUID
    file: UploadedFile


class VisitorMessageResponse(Schema):
    id: UUID
    sequence: int
    client_id: UUID | None = Field(description="Set on the visitor's own messages.")
    direction: MessageDirection
    author: MessageAuthor
    type: MessageType
    text: str | None
    media_file: MediaFileResponse | None
    sent_at: datetime
    read_at: datetime | None = Field(description="When the visitor saw the business's message.")

    @model_validator(mode="after")
    def hide_owner_client_id(self) -> Self:
        if self.direction is MessageDirection.OUT:
            self.client_id = None
        return self


class VisitorMessagePage(Page[VisitorMessageResponse]):
    pass


class ReadState(Schema):
    sequence: int = Field(ge=1, le=MAX_SEQUENCE, description="The newest message that was seen.")


class TypingState(Schema):
    is_typing: bool
