from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from shopbell.core.schema import Schema
from shopbell.integrations.model_server import ModelFailure
from shopbell.models.channel import ChannelKind
from shopbell.models.conversation import AttentionReason
from shopbell.models.message_details import EngineName, ReplySource, ToolCall
from shopbell.schemas.common import CLEAN_TEXT, Page
from shopbell.schemas.messages import MessageText


class BotPreviewRequest(Schema):
    text: MessageText
    preview_id: UUID | None = Field(
        default=None, description="Continues that preview. An expired one responds with 404."
    )
    customer_name: Annotated[str, Field(max_length=80), CLEAN_TEXT] | None = Field(
        default=None, description="Kept for later turns."
    )
    channel_kind: ChannelKind | None = Field(
        default=None, description="Kept for later turns. A new preview defaults to `website`."
    )


class BotPreviewFile(Schema):
    asset_id: UUID
    name: str
    mime: str
    size_bytes: int


class BotPreviewResponse(Schema):
    preview_id: UUID
    text: str = Field(description="Empty where the bot would leave the question to the owner.")
    language: str
    needs_attention: bool
    attention_reason: AttentionReason | None
    sources: list[ReplySource] = Field(description="Best source first.")
    tool_calls: list[ToolCall]
    files: list[BotPreviewFile] = Field(description="The files that a customer would receive.")
    sends_catalog: bool
    engine: EngineName
    fallback_reason: str | None = Field(
        description="Why the built-in engine answered although a model is configured."
    )


class BotStatusResponse(Schema):
    answering_channel_count: int = Field(
        description="Channels that are connected and not paused, whatever `botPaused` is."
    )
    last_reply_at: datetime | None
    replies_today: int = Field(description="Since midnight in the business's time zone.")
    handled_share: float | None = Field(
        description="Of the chats of the last 7 days, the share from 0 to 1 that the bot answered "
        "without the owner. Null without chats."
    )
    median_reply_seconds: float | None = Field(
        description="From a customer's message to the reply, in the last 7 days."
    )
    unanswered_count: int = Field(description="Open groups of unanswered questions.")
    page_count: int
    entry_count: int
    file_count: int
    engine: EngineName = Field(description="The engine that the operator configured.")
    is_model_failing: bool = Field(
        description="True while the built-in engine answers because the model does not."
    )
    model_failure: ModelFailure | None


class BotCharacterResponse(Schema):
    id: int = Field(description="The business's `characterId`.")
    key: str = Field(description="One of friendly, formal, brief, playful and seller.")
    sample_reply: str = Field(description="In the business's language.")


class BotCharacterPage(Page[BotCharacterResponse]):
    pass
