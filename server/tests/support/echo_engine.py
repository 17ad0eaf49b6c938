from dataclasses import dataclass, field

from shopbell.bot.draft import ReplyDraft
from shopbell.models.message_details import EngineName


@dataclass
class EchoEngine:
    """Replies with the texts that it answers, after running the next callback, if any."""

    callbacks: list = field(default_factory=list)
    actions: list = field(default_factory=list)

    def draft_reply(self, context):
        if self.callbacks:
            self.callbacks.pop(0)()
        texts = " + ".join(message.text[:40] for message in context.unanswered)
        return ReplyDraft(
            text=f"Re: {texts}", language="en", engine=EngineName.BUILT_IN, actions=self.actions
        )
