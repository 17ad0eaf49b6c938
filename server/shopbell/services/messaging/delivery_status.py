"""Status transitions of outbound messages. Callers of mark_* hold the conversation's row lock."""

from datetime import datetime, timedelta

from sqlalchemy import select

from shopbell.channels.events import Customer, DeliveryState, DeliveryUpdated, DeliveryWatermark
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.channel import Channel
from shopbell.models.conversation import AttentionReason, Conversation
from shopbell.models.message import FailureReason, Message, MessageAuthor, MessageStatus
from shopbell.services.customers.contacts import find_contact, lock_contact_conversations
from shopbell.services.messaging.conversations import flag_conversation, publish_conversation
from shopbell.services.messaging.messages import (
    find_by_external_id,
    lock_message_conversation,
    publish_message_change,
)
from shopbell.services.records import lock_record
from shopbell.services.visitors.visitor_events import publish_visitor_message

# How long a provider may take to process a request whose response was lost.
ECHO_TIMEOUT = timedelta(minutes=5)


def mark_sent(conversation: Conversation, message: Message, external_id: str) -> None:
    """Record that the provider accepted `message`. The send call, an echo or a status is first."""
    if message.external_id is not None:
        return
    was_failed = message.status is MessageStatus.FAILED
    message.external_id = external_id
    message.status = MessageStatus.SENT
    message.failure_reason = None
    message.delivery_started_at = None
    conversation.consecutive_sent_count += 1
    if was_failed:
        clear_resolved_flag(conversation)
    publish_message_change(message)
    publish_visitor_message(conversation, message)
    publish_conversation(conversation)


def clear_resolved_flag(conversation: Conversation) -> None:
    """The owner may not have seen the chat, so another failed message keeps it flagged."""
    if conversation.attention_reason is not AttentionReason.SEND_FAILED:
        return
    failed_ids = select(Message.id).filter_by(
        conversation_id=conversation.id, status=MessageStatus.FAILED
    )
    if db.session.scalar(failed_ids.limit(1)) is None:
        conversation.attention_reason = None


def mark_failed(conversation: Conversation, message: Message, reason: FailureReason) -> None:
    if message.failure_reason is reason:
        return
    if message.status is MessageStatus.SENT and conversation.consecutive_sent_count > 0:
        # A message that the provider accepted and then rejected no longer counts against its limit.
        conversation.consecutive_sent_count -= 1
    message.status = MessageStatus.FAILED
    message.failure_reason = reason
    message.delivery_started_at = None
    if reason is FailureReason.OUTCOME_UNKNOWN:
        extend_echo_deadline(message)
    flag_conversation(conversation, AttentionReason.SEND_FAILED)
    publish_message_change(message)
    publish_conversation(conversation)


def extend_echo_deadline(message: Message) -> None:
    message.echo_deadline = get_current_time() + ECHO_TIMEOUT


def apply_delivery_update(channel: Channel, event: DeliveryUpdated) -> None:
    message = find_by_external_id(channel, event.external_id)
    if message is None and event.message_id is not None:
        statement = select(Message).filter_by(channel_id=channel.id, id=event.message_id)
        message = db.session.scalar(statement)
    if message is None or message.author is MessageAuthor.CUSTOMER:
        return
    if message.external_id is not None and event.state is not DeliveryState.FAILED:
        # The send is already recorded, so the conversation does not change and needs no lock.
        if event.state is not DeliveryState.SENT and lock_record(Message, message.id):
            record_delivery_state(message, event.state, event.occurred_at)
        return
    conversation = lock_message_conversation(message)
    mark_sent(conversation, message, event.external_id)
    if event.state is not DeliveryState.FAILED:
        record_delivery_state(message, event.state, event.occurred_at)
    # A failure with another external_id belongs to an attempt that the owner has retried.
    elif message.delivered_at is None and message.external_id == event.external_id:
        mark_failed(conversation, message, event.failure_reason)


def apply_delivery_watermark(channel: Channel, event: DeliveryWatermark) -> None:
    contact = find_contact(channel, Customer(external_user_id=event.external_user_id))
    if contact is None:
        return
    conversation_ids = [conversation.id for conversation in lock_contact_conversations(contact)]
    statement = select(Message).where(
        Message.conversation_id.in_(conversation_ids),
        Message.author != MessageAuthor.CUSTOMER,
        Message.status == MessageStatus.SENT,
        Message.read_at.is_(None),
        Message.sent_at <= event.watermark,
    )
    for message in db.session.scalars(statement):
        record_delivery_state(message, event.state, event.watermark)


def record_delivery_state(message: Message, state: DeliveryState, occurred_at: datetime) -> None:
    """Only ever advance, because statuses repeat and arrive out of order."""
    if state is DeliveryState.READ and message.read_at is None:
        message.read_at = occurred_at
        message.delivered_at = message.delivered_at or occurred_at
        publish_message_change(message)
    elif state is DeliveryState.DELIVERED and message.delivered_at is None:
        message.delivered_at = occurred_at
        publish_message_change(message)
