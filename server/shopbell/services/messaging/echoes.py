"""Outbound messages that the provider reports: our own sends, and the owner's from its app."""

from sqlalchemy import or_, select

from shopbell.channels.events import MessageEchoed
from shopbell.core.database import db
from shopbell.models.channel import Channel
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message, MessageAuthor, MessageType
from shopbell.services.messaging.conversations import publish_conversation
from shopbell.services.messaging.delivery_status import mark_sent
from shopbell.services.messaging.inbound import lock_event_conversation, store_event_message
from shopbell.services.messaging.messages import find_by_external_id
from shopbell.services.messaging.takeover import record_owner_reply


def receive_echo(channel: Channel, event: MessageEchoed) -> None:
    conversation = lock_event_conversation(channel, event)
    if find_by_external_id(channel, event.external_id):
        return
    if own_message := find_own_message(conversation, event):
        mark_sent(conversation, own_message, event.external_id)
        return
    store_event_message(conversation, Message(author=MessageAuthor.OWNER), event)
    if not event.is_history and not event.is_automatic:
        conversation.consecutive_sent_count += 1
        record_owner_reply(conversation)
    publish_conversation(conversation)


def find_own_message(conversation: Conversation, event: MessageEchoed) -> Message | None:
    """Match an echo to a send whose provider id is not stored: in flight, or of unknown outcome."""
    messages = select(Message).where(Message.conversation_id == conversation.id)
    if event.message_id is not None:
        return db.session.scalar(messages.where(Message.id == event.message_id))
    is_unconfirmed = or_(
        Message.delivery_started_at.is_not(None), Message.echo_deadline >= event.sent_at
    )
    candidates = db.session.scalars(messages.where(is_unconfirmed).order_by(Message.sequence))
    return next((message for message in candidates if has_same_content(message, event)), None)


def has_same_content(message: Message, event: MessageEchoed) -> bool:
    if event.type is MessageType.TEXT:
        return (message.text or "").split() == (event.text or "").split()
    return message.type is not MessageType.TEXT
