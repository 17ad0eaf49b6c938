"""Edits and deletions that the author made in the provider's app."""

from sqlalchemy import select, type_coerce
from sqlalchemy.dialects.postgresql import JSONB

from shopbell.channels.events import MessageDeleted, MessageEdited
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.channel import Channel
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message
from shopbell.services.messaging.conversations import publish_conversation
from shopbell.services.messaging.message_media import delete_message_media
from shopbell.services.messaging.message_triggers import apply_text_triggers
from shopbell.services.messaging.messages import (
    find_by_external_id,
    lock_message_conversation,
    publish_message_change,
)
from shopbell.services.messaging.reply_scheduling import schedule_reply
from shopbell.services.reports.snapshots import delete_message_mentions
from shopbell.services.training.unanswered_questions import delete_message_question


class MessageNotStoredError(Exception):
    """The event arrived before the message that it refers to, so a later attempt may succeed."""


def apply_edit(channel: Channel, event: MessageEdited) -> None:
    message = get_referenced_message(channel, event.external_id)
    conversation = lock_message_conversation(message)
    if message.deleted_at is None and message.text != event.text:
        message.text = event.text
        message.edited_at = get_current_time()
        apply_text_triggers(conversation, message)
        publish_content_change(conversation, message)


def apply_deletion(channel: Channel, event: MessageDeleted) -> None:
    first_message = get_referenced_message(channel, event.external_id)
    conversation = lock_message_conversation(first_message)
    # Adapters report each further file of an album as "<external_id>#<index>".
    album_messages = select(Message).where(
        Message.conversation_id == conversation.id,
        Message.external_id.startswith(f"{event.external_id}#", autoescape=True),
    )
    for message in [first_message, *db.session.scalars(album_messages)]:
        if message.deleted_at is None:
            erase_content(message)
            publish_content_change(conversation, message)


def erase_content(message: Message) -> None:
    message.deleted_at = get_current_time()
    message.text = message.transcript = None
    message.context = message.media_source = message.media_status = None
    delete_message_media(message)
    delete_message_question(message)
    delete_message_mentions(message)
    remove_quotes(message)


def get_referenced_message(channel: Channel, external_id: str) -> Message:
    message = find_by_external_id(channel, external_id)
    if message is None:
        raise MessageNotStoredError(f"channel {channel.id} has no external_id {external_id}")
    return message


def remove_quotes(quoted_message: Message) -> None:
    statement = select(Message).where(
        Message.conversation_id == quoted_message.conversation_id,
        Message.sequence > quoted_message.sequence,
        type_coerce(Message.context, JSONB).contains({"messageId": str(quoted_message.id)}),
    )
    for message in db.session.scalars(statement):
        message.context = None
        publish_message_change(message)


def publish_content_change(conversation: Conversation, message: Message) -> None:
    is_unanswered = message.sequence > conversation.last_answered_sequence
    if is_unanswered and conversation.reply_due_at is not None:
        # This invalidates a draft that was generated from the previous content.
        schedule_reply(conversation)
    publish_message_change(message)
    publish_conversation(conversation)
