from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm.attributes import set_committed_value

from shopbell.core.database import db
from shopbell.core.errors import NotFoundError
from shopbell.core.events import emit_to_owner
from shopbell.models.channel import Channel
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message
from shopbell.schemas.messages import MessageResponse
from shopbell.services.records import lock_record

RELOAD_MESSAGE = (
    select(Message).where(Message.id == bindparam("id")).execution_options(populate_existing=True)
)
SELECT_BY_EXTERNAL_ID = select(Message).where(
    Message.channel_id == bindparam("channel_id"), Message.external_id == bindparam("external_id")
)
SELECT_RECENT_MESSAGES = (
    select(Message)
    .where(Message.conversation_id == bindparam("conversation_id"))
    .order_by(Message.sequence.desc())
    .limit(bindparam("limit"))
)


def append_message(conversation: Conversation, message: Message) -> None:
    """Store `message` as the newest of `conversation`, whose row lock the caller holds."""
    conversation.last_sequence += 1
    insert_message(conversation, message, conversation.last_sequence)
    emit_to_owner(message.business_id, "message.new", MessageResponse.model_validate(message))


def insert_message(conversation: Conversation, message: Message, sequence: int) -> None:
    message.sequence = sequence
    message.conversation_id = conversation.id
    message.channel_id = conversation.channel_id
    message.business_id = conversation.business_id
    is_newest = sequence == conversation.last_sequence
    if is_newest and (sequence <= 1 or message.sent_at > conversation.last_message_at):
        conversation.last_message_at = message.sent_at
    db.session.add(message)
    db.session.flush()
    if is_newest:
        set_committed_value(conversation, "last_message", message)


def publish_message_change(message: Message) -> None:
    emit_to_owner(message.business_id, "message.status", MessageResponse.model_validate(message))


def lock_message_conversation(message: Message) -> Conversation:
    """Take the lock that guards changes to `message`, and reload the message under it."""
    conversation = lock_record(Conversation, message.conversation_id)
    if conversation is None:
        raise NotFoundError
    db.session.execute(RELOAD_MESSAGE, {"id": message.id}).one()
    if message.sequence == conversation.last_sequence:
        set_committed_value(conversation, "last_message", message)
    return conversation


def list_recent_messages(conversation: Conversation, limit: int) -> list[Message]:
    """Return the newest `limit` messages, oldest first."""
    parameters = {"conversation_id": conversation.id, "limit": limit}
    return list(reversed(db.session.scalars(SELECT_RECENT_MESSAGES, parameters).all()))


def find_by_client_id(conversation: Conversation, client_id: UUID) -> Message | None:
    statement = select(Message).filter_by(conversation_id=conversation.id, client_id=client_id)
    return db.session.scalar(statement)


def find_by_external_id(channel: Channel, external_id: str) -> Message | None:
    parameters = {"channel_id": channel.id, "external_id": external_id}
    return db.session.scalar(SELECT_BY_EXTERNAL_ID, parameters)
