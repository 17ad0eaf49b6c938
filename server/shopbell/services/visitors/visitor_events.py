"""Socket events for a website visitor's bubble."""

from pydantic import BaseModel

from shopbell.core.events import emit_to_visitor
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message
from shopbell.schemas.widget import TypingState, VisitorMessageResponse
from shopbell.services.connections.channels import get_capabilities


def publish_visitor_message(conversation: Conversation, message: Message) -> None:
    emit_if_visitor(conversation, "message.new", VisitorMessageResponse.model_validate(message))


def publish_typing_state(conversation: Conversation) -> None:
    is_typing = conversation.reply_due_at is not None
    emit_if_visitor(conversation, "typing", TypingState(is_typing=is_typing))


def emit_if_visitor(conversation: Conversation, name: str, payload: BaseModel) -> None:
    if get_capabilities(conversation.channel).has_visitor_socket:
        emit_to_visitor(conversation.contact.external_user_id, name, payload)
