from typing import Protocol

from shopbell.bot.context import ReplyContext
from shopbell.bot.draft import ReplyDraft
from shopbell.bot.tools import BotTools


class ReplyEngine(Protocol):
    def generate_reply(self, context: ReplyContext, tools: BotTools) -> ReplyDraft:
        """Draft the reply to `context.unanswered`. An engine reads through `tools` only."""
