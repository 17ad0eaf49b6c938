"""The question that the bot asked last. There is only one, so a "yes" has one meaning."""

from datetime import datetime, timedelta
from typing import Any

from pydantic import BaseModel, Field

from shopbell.bot.context import ReplyContext
from shopbell.core.clock import get_current_time
from shopbell.models.message import MessageAuthor

QUESTION_KEY = "question"
DIALOG_TIMEOUT = timedelta(hours=24)


class PendingQuestion(BaseModel):
    dialog: str
    name: str
    text: str
    # True if the answer, such as an address, says nothing about the customer's language.
    expects_free_text: bool = False
    asked_at: datetime = Field(default_factory=get_current_time)

    def is_latest_message(self, context: ReplyContext) -> bool:
        """False once the owner, a follow-up or another reply has said something else."""
        texts = [
            message.text
            for message in context.history
            if message.text and message.author is not MessageAuthor.CUSTOMER
        ]
        # A channel's length limit can split the question over several messages.
        return not texts or self.text.rpartition("\n")[2] in texts[-1]

    def build_entries(self, state: BaseModel) -> dict[str, Any]:
        """Return the entries of `dialog_state` for this question and its dialog's `state`."""
        return {
            self.dialog: state.model_dump(mode="json"),
            QUESTION_KEY: self.model_dump(mode="json"),
        }


def load_pending_question(context: ReplyContext) -> PendingQuestion | None:
    if not (state := context.dialog_state.get(QUESTION_KEY)):
        return None
    question = PendingQuestion.model_validate(state)
    return question if get_current_time() - question.asked_at < DIALOG_TIMEOUT else None
