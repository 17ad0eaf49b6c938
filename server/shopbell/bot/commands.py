"""Changes to orders and appointments. The text about one is rendered from its real outcome."""

from abc import ABC, abstractmethod
from dataclasses import dataclass, field
from typing import Any

from shopbell.models.conversation import Conversation
from shopbell.services.localization import Localizer


@dataclass(frozen=True)
class CommandResult:
    text: str
    # A refusal replaces the draft's text, which assumed success. Any other result follows it.
    is_refusal: bool = False
    needs_attention: bool = False
    # Entries that replace those of the draft's dialog state.
    dialog_state: dict[str, Any] = field(default_factory=dict)


@dataclass(frozen=True, kw_only=True)
class Command(ABC):
    # What a preview shows, because it executes nothing.
    expected_result: CommandResult

    @abstractmethod
    def execute_command(self, conversation: Conversation, localizer: Localizer) -> CommandResult:
        """Call the service in the commit step, under the lock of `conversation`."""
