from shopbell.bot.context import ReplyContext
from shopbell.bot.draft import ReplyDraft
from shopbell.models.message_details import EngineName


def draft_reply(context: ReplyContext) -> ReplyDraft:
    return ReplyDraft(text="Hello!", language=context.language, engine=EngineName.BUILT_IN)
