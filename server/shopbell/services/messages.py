from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm.attributes import set_committed_value

from shopbell.core.database import db
from shopbell.core.errors import NotFoundError
from shopbell.core.events import emit_to_owner
from shopbell.models.channel import Channel
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message
from shopbell.schemas.common import PageQuery
from shopbell.schemas.messages import MessageResponse
from shopbell.services.pagination import RowPage, fetch_page
from shopbell.services.records import lock_record


def append_message(conversation: Conversation, message: Message) -> None:
    """Store `message` as the newest of `conversation`, whose row lock the caller holds."""
    conversation.last_sequence += 1
    message.sequence = conversation.last_sequence
    message.conversation_id = conversation.id
    message.channel_id = conversation.channel_id
    message.business_id = conversation.business_id
    if message.sequence == 1 or message.sent_at > conversation.last_message_at:
        conversation.last_message_at = message.sent_at
    db.session.add(message)
    db.session.flush()
    set_committed_value(conversation, "last_message", message)
    emit_to_owner(message.business_id, "message.new", MessageResponse.model_validate(message))


def publish_message_change(message: Message) -> None:
    emit_to_owner(message.business_id, "message.status", MessageResponse.model_validate(message))


def lock_message_conversation(message: Message) -> Conversation:
    """Take the lock that guards changes to `message`, and reload the message under it."""
    conversation = lock_record(Conversation, message.conversation_id)
    if conversation is None:
        raise NotFoundError
    db.session.refresh(message)
    if message.sequence == conversation.last_sequence:
        set_committed_value(conversation, "last_message", message)
    return conversation


def list_messages(conversation: Conversation, query: PageQuery) -> RowPage[Message]:
    """Return one page, newest first."""
    statement = select(Message).where(Message.conversation_id == conversation.id)
    return fetch_page(statement, query, [Message.sequence])


def list_recent_messages(conversation: Conversation, limit: int) -> list[Message]:
    """Return the newest `limit` messages, oldest first."""
    return list(reversed(list_messages(conversation, PageQuery(limit=limit)).items))


def find_by_client_id(conversation: Conversation, client_id: UUID) -> Message | None:
    statement = select(Message).filter_by(conversation_id=conversation.id, client_id=client_id)
    return db.session.scalar(statement)


def find_by_external_id(channel: Channel, external_id: str) -> Message | None:
    statement = select(Message).filter_by(channel_id=channel.id, external_id=external_id)
    return db.session.scalar(statement)
