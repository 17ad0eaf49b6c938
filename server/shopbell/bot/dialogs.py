"""The question handling that the order and booking dialogs share."""

from typing import ClassVar

from shopbell.bot.questions import QUESTION_KEY, PendingQuestion
from shopbell.bot.tools import BotTools


class Dialog:
    # The key of this dialog's state in `dialog_state`, and the `dialog` of its questions.
    key: ClassVar[str]

    def __init__(self, tools: BotTools) -> None:
        self.tools = tools
        self.context = tools.context
        self.localizer = tools.context.localizer
        question = tools.pending_question
        # This dialog's pending question, even if other messages have followed it.
        self.question = question if question and question.dialog == self.key else None

    @property
    def latest_question(self) -> PendingQuestion | None:
        """This dialog's pending question, if the customer's message directly follows it."""
        is_latest = self.question is not None and self.question.is_latest_message(self.context)
        return self.question if is_latest else None

    def is_pending(self, *names: str) -> bool:
        return self.question is not None and self.question.name in names

    def end_dialog(self) -> None:
        """Delete this dialog's state and question. Another dialog's question stays pending."""
        self.tools.dialog_state.pop(self.key, None)
        if self.tools.dialog_state.get(QUESTION_KEY, {}).get("dialog") == self.key:
            self.tools.clear_question()
