"""A visitor's own conversation. It is created by their first message."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import Select, select

from shopbell.channels.events import Customer, MessageReceived
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.events import emit_to_visitor
from shopbell.models.contact import Contact
from shopbell.models.conversation import Conversation
from shopbell.models.media_file import MediaFile
from shopbell.models.message import Message, MessageAuthor, MessageStatus, MessageType
from shopbell.schemas.common import PageQuery
from shopbell.schemas.widget import ReadState, TypingState
from shopbell.services.customers.contacts import find_contact, update_contact
from shopbell.services.media.file_types import get_message_type
from shopbell.services.messaging.inbound import receive_message
from shopbell.services.messaging.messages import find_by_external_id, publish_message_change
from shopbell.services.pagination import RowPage, fetch_page
from shopbell.services.records import lock_record
from shopbell.services.visitors.visitor_sessions import Visitor


def find_visitor_contact(visitor: Visitor) -> Contact | None:
    return find_contact(visitor.channel, Customer(external_user_id=visitor.id))


def select_conversation_id(visitor: Visitor) -> Select[UUID]:
    return (
        select(Conversation.id)
        .join(Conversation.contact)
        .where(Contact.channel_id == visitor.channel.id, Contact.external_user_id == visitor.id)
    )


def select_visible_messages(visitor: Visitor) -> Select[Message]:
    return select(Message).where(
        Message.conversation_id == select_conversation_id(visitor).scalar_subquery(),
        Message.status == MessageStatus.SENT,
        Message.deleted_at.is_(None),
    )


def list_messages(visitor: Visitor, query: PageQuery) -> RowPage[Message]:
    return fetch_page(select_visible_messages(visitor), query, [Message.sequence])


def build_external_id(visitor: Visitor, client_id: UUID) -> str:
    """Include the visitor's id, so that a repeated `client_id` finds only their own message."""
    return f"{visitor.id}:{client_id}"


def find_sent_message(visitor: Visitor, client_id: UUID) -> Message | None:
    return find_by_external_id(visitor.channel, build_external_id(visitor, client_id))


def send_message(
    visitor: Visitor, client_id: UUID, text: str | None = None, media_file: MediaFile | None = None
) -> Message:
    # A token that was issued before a rename must not restore the earlier name.
    display_name = "" if find_visitor_contact(visitor) else visitor.display_name
    event = MessageReceived(
        customer=Customer(external_user_id=visitor.id, display_name=display_name),
        external_id=build_external_id(visitor, client_id),
        sent_at=get_current_time(),
        type=get_message_type(media_file.mime) if media_file else MessageType.TEXT,
        text=text,
    )
    return receive_message(visitor.channel, event, client_id=client_id, media_file=media_file)


def rename_visitor(visitor: Visitor, display_name: str) -> Visitor:
    if contact := find_visitor_contact(visitor):
        update_contact(contact, {"display_name": display_name})
    return replace(visitor, display_name=display_name)


def mark_messages_read(visitor: Visitor, read_state: ReadState) -> None:
    conversation_id = db.session.scalar(select_conversation_id(visitor))
    if conversation_id is None:
        return
    lock_record(Conversation, conversation_id)
    unread_messages = select_visible_messages(visitor).where(
        Message.author != MessageAuthor.CUSTOMER,
        Message.sequence <= read_state.sequence,
        Message.read_at.is_(None),
    )
    for message in db.session.scalars(unread_messages).all():
        message.delivered_at = message.read_at = get_current_time()
        publish_message_change(message)
    emit_to_visitor(visitor.id, "messages.read", read_state)


def get_typing_state(visitor: Visitor) -> TypingState:
    statement = select_conversation_id(visitor).where(Conversation.reply_due_at.is_not(None))
    return TypingState(is_typing=db.session.scalar(statement) is not None)
