from uuid import UUID

from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.core.database import db
from shopbell.models.conversation import Conversation
from shopbell.schemas.conversations import (
    ConversationDetailResponse,
    ConversationPage,
    ConversationQuery,
    ConversationUpdateRequest,
    InboxSummaryResponse,
)
from shopbell.services.messaging import inbox
from shopbell.services.records import get_owned_record, lock_owned_record

blueprint = Blueprint("conversations", __name__, url_prefix="/api/v1/conversations")


@blueprint.get("")
@define_operation(tags=["Conversations"])
def list_conversations(query: ConversationQuery) -> ConversationPage:
    """List conversations, most recent message first."""
    return ConversationPage.model_validate(inbox.list_conversations(get_current_business(), query))


@blueprint.get("/summary")
@define_operation(tags=["InboxSummary"])
def get_inbox_summary() -> InboxSummaryResponse:
    """Count unread and flagged conversations, and today's bot replies."""
    return inbox.summarize_inbox(get_current_business())


@blueprint.get("/<uuid:conversation_id>")
@define_operation(tags=["Conversation", "Business", "Channels", "Contacts", "Blacklist"])
def get_conversation(conversation_id: UUID) -> ConversationDetailResponse:
    """Return a conversation, with why the bot is silent and what can be sent."""
    conversation = get_owned_record(Conversation, get_current_business(), conversation_id)
    return inbox.serialize_conversation_detail(conversation)


@blueprint.patch("/<uuid:conversation_id>")
@define_operation(tags=["InboxSummary"])
def update_conversation(
    conversation_id: UUID, json: ConversationUpdateRequest
) -> ConversationDetailResponse:
    """Mark it read or unread, clear its flag, take it over or resume the bot."""
    conversation = lock_owned_record(Conversation, get_current_business(), conversation_id)
    inbox.update_conversation(conversation, json)
    db.session.commit()
    return inbox.serialize_conversation_detail(conversation)
