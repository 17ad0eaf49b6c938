from shopbell.bot.context import ReplyContext
from shopbell.bot.draft import ReplyDraft
from shopbell.bot.tools import BotTools
from shopbell.models.conversation import AttentionReason
from shopbell.models.message_details import EngineName


class BuiltInReplyEngine:
    def generate_reply(self, context: ReplyContext, tools: BotTools) -> ReplyDraft:
        hits = tools.search_knowledge(context.customer_text)
        if hits and hits[0].is_relevant:
            answer = hits[0].build_excerpt(400)
        else:
            tools.request_handoff(AttentionReason.UNSURE, context.customer_text)
            answer = context.localizer.render_text("replies.unsure")
        parts = [context.localizer.render_text("replies.greeting"), context.disclosure, answer]
        return tools.build_draft(" ".join(filter(None, parts)), EngineName.BUILT_IN)
