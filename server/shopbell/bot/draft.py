"""What a reply engine returns. Nothing in a draft takes effect until the commit step."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from shopbell.models.conversation import AttentionReason
from shopbell.models.message_details import EngineName, ReplySource, ToolCall


@dataclass(frozen=True)
class RequestHandoff:
    # UNSURE, COMPLAINT or PERSON_REQUESTED. Only the last switches to human mode.
    reason: AttentionReason
    # The customer's question that the bot could not answer.
    question: str = ""


@dataclass(frozen=True)
class SendAsset:
    asset_id: UUID


@dataclass(frozen=True)
class SendCatalog:
    # The text shown above the catalog.
    text: str


Action = RequestHandoff | SendAsset | SendCatalog


@dataclass(frozen=True, kw_only=True)
class ReplyDraft:
    # Empty when the bot leaves the message to the owner without answering.
    text: str
    language: str
    engine: EngineName
    actions: list[Action] = field(default_factory=list)
    dialog_state: dict[str, Any] = field(default_factory=dict)
    # Best source first.
    sources: list[ReplySource] = field(default_factory=list)
    tool_calls: list[ToolCall] = field(default_factory=list)
    fallback_reason: str | None = None

    @property
    def handoff(self) -> RequestHandoff | None:
        return next((action for action in self.actions if isinstance(action, RequestHandoff)), None)

    @property
    def needs_attention(self) -> bool:
        return self.handoff is not None
