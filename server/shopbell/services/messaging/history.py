"""Imported history, which a provider sends in chunks of any order.

It takes the sequences up to 0, in time order. No conversation state refers to those, so they can
be renumbered.
"""

from sqlalchemy import func, select, update

from shopbell.core.database import db
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message
from shopbell.services.messaging.messages import append_message, insert_message

# PostgreSQL checks uniqueness after each row, so rows are renumbered through an unused range.
RENUMBERING_OFFSET = 1_000_000_000


def insert_history_message(conversation: Conversation, message: Message) -> None:
    """The caller holds the conversation's row lock."""
    if conversation.last_sequence > 0 and message.sent_at > conversation.last_message_at:
        # It was sent while the channel was disconnected.
        append_message(conversation, message)
        return
    is_in_chat = Message.conversation_id == conversation.id
    newer_count = db.session.scalars(
        select(func.count()).where(
            is_in_chat, Message.sequence <= 0, Message.sent_at >= message.sent_at
        )
    ).one()
    update_older_messages = update(Message).where(is_in_chat, Message.sequence <= -newer_count)
    for offset in (-RENUMBERING_OFFSET, RENUMBERING_OFFSET - 1):
        db.session.execute(update_older_messages.values(sequence=Message.sequence + offset))
    insert_message(conversation, message, -newer_count)
