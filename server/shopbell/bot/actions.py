"""The writes that a draft asks for. They run in the commit step, under the conversation's lock."""

from shopbell.bot.draft import ReplyDraft, RequestHandoff
from shopbell.models.conversation import AttentionReason, Conversation
from shopbell.models.message import MessageAuthor
from shopbell.models.message_details import ReplyTrace
from shopbell.services.conversations import flag_conversation
from shopbell.services.outbound import queue_text
from shopbell.services.takeover import start_takeover


def apply_draft(conversation: Conversation, draft: ReplyDraft, trace: ReplyTrace) -> None:
    if draft.text.strip():
        queue_text(conversation, MessageAuthor.BOT, draft.text, trace=trace)
    for action in draft.actions:
        if isinstance(action, RequestHandoff):
            apply_handoff(conversation, action)


def apply_handoff(conversation: Conversation, handoff: RequestHandoff) -> None:
    flag_conversation(conversation, handoff.reason)
    if handoff.reason is AttentionReason.PERSON_REQUESTED:
        start_takeover(conversation)
