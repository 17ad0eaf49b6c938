"""The acknowledgement of "stop", which neither engine should answer or hand off."""

from collections.abc import Callable
from dataclasses import replace

from shopbell.bot.context import ReplyContext
from shopbell.bot.draft import ReplyDraft, join_paragraphs
from shopbell.models.message_details import EngineName
from shopbell.services.messaging.opt_outs import find_opt_out_language


def acknowledge_opt_out(
    context: ReplyContext, draft_answer: Callable[[ReplyContext], ReplyDraft]
) -> ReplyDraft | None:
    """Return None without an opt-out. `draft_answer` answers the other messages of the burst."""
    language = None
    other_messages = []
    for message in context.unanswered:
        if message_language := find_opt_out_language(message.customer_text, context.language):
            language = message_language
        else:
            other_messages.append(message)
    if language is None or not context.capabilities.allows_follow_ups:
        return None

    context = replace(context, language=language)
    text = context.localizer.render_text("follow_ups.opt_out_reply")
    if other_messages:
        draft = draft_answer(replace(context, unanswered=other_messages))
        return replace(draft, text=join_paragraphs(draft.text, text))
    return ReplyDraft(
        text=f"{context.disclosure} {text}".strip(),
        language=language,
        engine=EngineName.BUILT_IN,
        dialog_state=context.dialog_state,
    )
