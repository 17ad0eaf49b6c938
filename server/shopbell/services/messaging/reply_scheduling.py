"""When the bot's next reply in a conversation is due. Callers hold the conversation's row lock."""

from datetime import timedelta

from shopbell.core.clock import get_current_time
from shopbell.core.events import enqueue_task
from shopbell.core.settings import get_settings
from shopbell.models.conversation import Conversation
from shopbell.services.visitors.visitor_events import publish_typing_state


def schedule_reply(conversation: Conversation) -> None:
    """Debounce: wait briefly for a further message, so that a burst gets one reply."""
    settings = get_settings()
    now = get_current_time()
    conversation.burst_started_at = conversation.burst_started_at or now
    conversation.reply_due_at = min(
        now + timedelta(seconds=settings.reply_debounce_seconds),
        conversation.burst_started_at + timedelta(seconds=settings.reply_max_delay_seconds),
    )
    enqueue_pending_reply(conversation)
    publish_typing_state(conversation)


def enqueue_pending_reply(conversation: Conversation) -> None:
    if conversation.reply_due_at is not None:
        enqueue_task(
            "generate_reply",
            conversation.id,
            conversation.business_id,
            due_at=conversation.reply_due_at,
        )


def release_lease(conversation: Conversation) -> None:
    conversation.lease_token = None
    conversation.lease_expires_at = None


def cancel_pending_reply(conversation: Conversation) -> None:
    """Treat every message so far as answered. A draft in progress loses its lease."""
    was_pending = conversation.reply_due_at is not None
    conversation.last_answered_sequence = conversation.last_sequence
    conversation.reply_due_at = None
    conversation.burst_started_at = None
    conversation.reply_attempt_count = 0
    conversation.discarded_draft_count = 0
    release_lease(conversation)
    if was_pending:
        publish_typing_state(conversation)
