"""Conversation state. Callers hold the conversation's row lock when they change it."""

from datetime import timedelta

from sqlalchemy import bindparam, exists, select

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.events import emit_to_owner
from shopbell.models.contact import Contact
from shopbell.models.conversation import HANDOFF_REASONS, AttentionReason, Conversation
from shopbell.models.notification import Notification, NotificationType
from shopbell.schemas.conversations import ConversationResponse
from shopbell.services.alerting.notifications import notify_owner
from shopbell.services.records import select_locked

# While a conversation stays flagged, each reason notifies at most this often.
ALERT_INTERVAL = timedelta(minutes=30)
LOCK_THREAD = select_locked(Conversation).where(
    Conversation.contact_id == bindparam("contact_id"),
    Conversation.external_thread_id == bindparam("external_thread_id"),
)


def lock_or_create_conversation(contact: Contact, external_thread_id: str) -> Conversation:
    """The caller holds the lock on `contact`, which prevents a concurrent creation."""
    conversation = db.session.scalar(
        LOCK_THREAD, {"contact_id": contact.id, "external_thread_id": external_thread_id}
    )
    if conversation is None:
        conversation = Conversation(
            business_id=contact.business_id,
            channel_id=contact.channel_id,
            contact=contact,
            external_thread_id=external_thread_id,
        )
        db.session.add(conversation)
        db.session.flush()
    return conversation


def flag_conversation(conversation: Conversation, reason: AttentionReason) -> None:
    """Set needsAttention, and notify the owner unless `reason` was notified recently."""
    if reason in HANDOFF_REASONS:
        conversation.handoff_sequence = conversation.last_answered_sequence
        db.session.expire(conversation, ["handoff_message"])
    was_flagged = conversation.needs_attention
    is_send_failure = reason is AttentionReason.SEND_FAILED
    # A retry or an echo clears SEND_FAILED, so it must not replace another reason.
    if not (was_flagged and is_send_failure):
        conversation.attention_reason = reason
    if was_flagged and has_recent_alert(conversation, reason):
        return
    notify_owner(
        conversation.business_id,
        NotificationType.SEND_FAILED if is_send_failure else NotificationType.HANDOFF,
        deduplication_key=f"{conversation.id}:{conversation.last_sequence}:{reason}",
        parameters={"contactName": conversation.contact.display_name, "reason": reason},
        conversation_id=conversation.id,
    )


def has_recent_alert(conversation: Conversation, reason: AttentionReason) -> bool:
    has_alert = exists().where(
        Notification.conversation_id == conversation.id,
        Notification.created_at > get_current_time() - ALERT_INTERVAL,
        Notification.parameters.contains({"reason": reason}),
    )
    return db.session.scalars(select(has_alert)).one()


def publish_conversation(conversation: Conversation) -> None:
    """Record that `conversation` changed and send its new state to the owner's phones."""
    conversation.updated_at = get_current_time()
    emit_to_owner(
        conversation.business_id,
        "conversation.updated",
        ConversationResponse.model_validate(conversation),
    )
