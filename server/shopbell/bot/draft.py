"""What a reply engine returns. Nothing in a draft takes effect until the commit step."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from shopbell.bot.commands import Command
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


Action = RequestHandoff | SendAsset | SendCatalog | Command


def join_paragraphs(*paragraphs: str) -> str:
    return "\n\n".join(filter(None, paragraphs))


@dataclass(frozen=True, kw_only=True)
class ReplyDraft:
    # The results of commands follow it. Without any, empty text leaves the message to the owner.
    text: str
    language: str
    engine: EngineName
    actions: list[Action] = field(default_factory=list)
    dialog_state: dict[str, Any] = field(default_factory=dict)
    # Best source first.
    sources: list[ReplySource] = field(default_factory=list)
    tool_calls: list[ToolCall] = field(default_factory=list)
    fallback_reason: str | None = None
    # True if the turn advanced an order or a booking, which no auto-responder does.
    has_progress: bool = False

    @property
    def commands(self) -> list[Command]:
        return [action for action in self.actions if isinstance(action, Command)]

    @property
    def expected_text(self) -> str:
        """The whole reply, if every command succeeds."""
        results = (command.expected_result.text for command in self.commands)
        return join_paragraphs(self.text, *results)

    @property
    def handoff(self) -> RequestHandoff | None:
        return next((action for action in self.actions if isinstance(action, RequestHandoff)), None)

    @property
    def needs_attention(self) -> bool:
        results = (command.expected_result for command in self.commands)
        return self.handoff is not None or any(result.needs_attention for result in results)
