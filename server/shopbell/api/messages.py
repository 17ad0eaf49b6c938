from uuid import UUID

from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.api.support.rate_limits import get_business_key, limiter
from shopbell.core.database import db
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message
from shopbell.schemas.messages import MessagePage, MessageQuery, MessageRequest, MessageResponse
from shopbell.services.messaging import message_pages, messages, outbound
from shopbell.services.records import get_owned_record, lock_owned_record

blueprint = Blueprint("messages", __name__, url_prefix="/api/v1")


@blueprint.get("/conversations/<uuid:conversation_id>/messages")
@define_operation(tags=["Messages"])
def list_messages(conversation_id: UUID, query: MessageQuery) -> MessagePage:
    """List a conversation's messages, newest first."""
    conversation = get_owned_record(Conversation, get_current_business(), conversation_id)
    return message_pages.fetch_message_page(conversation, query)


@blueprint.post("/messages")
@define_operation(tags=["Conversation"], status=201)
@limiter.limit("300 per minute", key_func=get_business_key)
def send_message(json: MessageRequest) -> MessageResponse:
    """Send the owner's text and take the conversation over.

    A text over the channel's limit becomes several messages; the response is the first.
    """
    conversation = lock_owned_record(Conversation, get_current_business(), json.conversation_id)
    message = outbound.send_owner_text(conversation, json.client_id, json.text)
    db.session.commit()
    return MessageResponse.model_validate(message)


@blueprint.post("/messages/<uuid:message_id>/retry")
@define_operation(tags=["Conversation"])
def retry_message(message_id: UUID) -> MessageResponse:
    """Send a failed message again."""
    message = get_owned_record(Message, get_current_business(), message_id)
    outbound.retry_message(messages.lock_message_conversation(message), message)
    db.session.commit()
    return MessageResponse.model_validate(message)
