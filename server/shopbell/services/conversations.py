"""Conversation state. Callers hold the conversation's row lock when they change it."""

from sqlalchemy import select

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.events import emit_to_owner
from shopbell.models.contact import Contact
from shopbell.models.conversation import HANDOFF_REASONS, AttentionReason, Conversation
from shopbell.models.notification import NotificationType
from shopbell.schemas.conversations import ConversationResponse
from shopbell.services.notifications import notify_owner


def lock_or_create_conversation(contact: Contact, external_thread_id: str) -> Conversation:
    """The caller holds the lock on `contact`, which prevents a concurrent creation."""
    conversation = db.session.scalar(
        select(Conversation)
        .filter_by(contact_id=contact.id, external_thread_id=external_thread_id)
        .with_for_update(of=Conversation, key_share=True)
        .execution_options(populate_existing=True)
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
    """Set needsAttention, and notify the owner unless it was already set for `reason`."""
    if reason in HANDOFF_REASONS:
        conversation.handoff_sequence = conversation.last_answered_sequence
        db.session.expire(conversation, ["handoff_message"])
    if conversation.attention_reason is reason:
        return
    conversation.attention_reason = reason
    is_send_failure = reason is AttentionReason.SEND_FAILED
    notify_owner(
        conversation.business_id,
        NotificationType.SEND_FAILED if is_send_failure else NotificationType.HANDOFF,
        deduplication_key=f"{conversation.id}:{conversation.last_sequence}:{reason}",
        parameters={"contactName": conversation.contact.display_name, "reason": reason},
        conversation_id=conversation.id,
    )


def publish_conversation(conversation: Conversation) -> None:
    """Record that `conversation` changed and send its new state to the owner's phones."""
    conversation.updated_at = get_current_time()
    emit_to_owner(
        conversation.business_id,
        "conversation.updated",
        ConversationResponse.model_validate(conversation),
    )
