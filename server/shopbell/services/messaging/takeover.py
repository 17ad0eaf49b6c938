from datetime import timedelta

from sqlalchemy import select

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.conversation import Conversation, ConversationMode
from shopbell.services.messaging.conversations import publish_conversation
from shopbell.services.messaging.reply_scheduling import cancel_pending_reply

BATCH_SIZE = 500


def start_takeover(conversation: Conversation) -> None:
    """Switch to human mode, or restart its timeout."""
    conversation.mode = ConversationMode.HUMAN
    conversation.human_since = get_current_time()
    cancel_pending_reply(conversation)


def record_owner_reply(conversation: Conversation) -> None:
    start_takeover(conversation)
    conversation.unread = False
    conversation.attention_reason = None


def resume_bot(conversation: Conversation) -> None:
    conversation.mode = ConversationMode.BOT
    conversation.human_since = None
    conversation.automated_turn_count = 0


def resume_bot_if_timed_out(conversation: Conversation) -> None:
    resumes_at = conversation.bot_resumes_at
    if resumes_at is not None and resumes_at <= get_current_time():
        resume_bot(conversation)


def end_timed_out_takeovers() -> None:
    timeout = Business.takeover_minutes * timedelta(minutes=1)
    conversations = db.session.scalars(
        select(Conversation)
        .join(Business)
        .where(
            Business.takeover_minutes > 0, Conversation.human_since + timeout <= get_current_time()
        )
        .limit(BATCH_SIZE)
        .with_for_update(of=Conversation, key_share=True, skip_locked=True)
    )
    for conversation in conversations.all():
        resume_bot(conversation)
        publish_conversation(conversation)
