"""Imported history, which a provider sends in chunks of any order.

A message is inserted in time order, and the sequence of each older one decreases by 1.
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
    first_newer_sequence = db.session.scalar(
        select(func.min(Message.sequence)).where(
            Message.conversation_id == conversation.id, Message.sent_at >= message.sent_at
        )
    )
    if first_newer_sequence is None and conversation.last_sequence > 0:
        append_message(conversation, message)
        return
    sequence = 0 if first_newer_sequence is None else first_newer_sequence - 1
    if conversation.reply_due_at is not None:
        # The pending reply answers the messages above last_answered_sequence.
        sequence = min(sequence, conversation.last_answered_sequence)
    decrement_sequences(conversation, max_sequence=sequence)
    insert_message(conversation, message, sequence)


def decrement_sequences(conversation: Conversation, max_sequence: int) -> None:
    statement = update(Message).where(
        Message.conversation_id == conversation.id, Message.sequence <= max_sequence
    )
    for offset in (-RENUMBERING_OFFSET, RENUMBERING_OFFSET - 1):
        db.session.execute(statement.values(sequence=Message.sequence + offset))
    if conversation.handoff_sequence is not None and conversation.handoff_sequence <= max_sequence:
        conversation.handoff_sequence -= 1
