"""The owner's view of conversations."""

from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.channel import Channel
from shopbell.models.conversation import Conversation, ConversationMode
from shopbell.models.message import Message, MessageStatus
from shopbell.schemas.conversations import (
    ConversationDetailResponse,
    ConversationQuery,
    ConversationResponse,
    ConversationUpdateRequest,
    InboxSummaryResponse,
)
from shopbell.services.messaging.conversations import publish_conversation
from shopbell.services.messaging.reply_rules import get_reply_skip_reason
from shopbell.services.messaging.send_rules import build_send_rules
from shopbell.services.messaging.takeover import resume_bot, start_takeover
from shopbell.services.pagination import RowPage, fetch_page
from shopbell.services.records import count_rows, select_owned
from shopbell.services.reports.periods import build_period

IS_UNREAD = Conversation.unread.expression
NEEDS_ATTENTION = Conversation.attention_reason.is_not(None)
# Only the first message of a reply has a trace, so a split reply counts once.
IS_BOT_REPLY = Message.trace.is_not(None) & (Message.status != MessageStatus.FAILED)


def build_preview_options() -> list[Any]:
    """Return the loader options for the messages that ConversationResponse reads."""
    return [
        joinedload(Conversation.last_message).joinedload(Message.media_file),
        joinedload(Conversation.handoff_message).lazyload("*"),
    ]


def list_conversations(business: Business, query: ConversationQuery) -> RowPage[Conversation]:
    statement = select_owned(Conversation, business).options(*build_preview_options())
    if query.channel_kind is not None:
        channels = select(Channel.id).filter_by(business_id=business.id, kind=query.channel_kind)
        # With a subquery, the planner scans all of the business's chats for a quiet channel.
        channel_ids = db.session.scalars(channels).all()
        statement = statement.where(Conversation.channel_id.in_(channel_ids))
    if query.unread is not None:
        statement = statement.where(IS_UNREAD if query.unread else ~IS_UNREAD)
    if query.needs_attention is not None:
        statement = statement.where(NEEDS_ATTENTION if query.needs_attention else ~NEEDS_ATTENTION)
    if query.updated_since is not None:
        statement = statement.where(Conversation.updated_at >= query.updated_since)
    return fetch_page(statement, query, [Conversation.last_message_at, Conversation.id])


def update_conversation(conversation: Conversation, request: ConversationUpdateRequest) -> None:
    changes = request.get_changes()
    if "unread" in changes:
        conversation.unread = request.unread
    if "needs_attention" in changes:
        conversation.attention_reason = None
    if request.mode is ConversationMode.HUMAN:
        start_takeover(conversation)
    if request.mode is ConversationMode.BOT:
        resume_bot(conversation)
    publish_conversation(conversation)


def serialize_conversation_detail(conversation: Conversation) -> ConversationDetailResponse:
    return ConversationDetailResponse(
        **dict(ConversationResponse.model_validate(conversation)),
        reply_skip_reason=get_reply_skip_reason(conversation),
        send_rules=build_send_rules(conversation),
    )


def summarize_inbox(business: Business) -> InboxSummaryResponse:
    return InboxSummaryResponse(
        unread_count=count_rows(Conversation, business, IS_UNREAD),
        needs_attention_count=count_rows(Conversation, business, NEEDS_ATTENTION),
        bot_reply_count_today=count_todays_replies(business),
    )


def count_todays_replies(business: Business) -> int:
    today = build_period(business, day_count=1)
    return count_rows(Message, business, Message.created_at >= today.start_time, IS_BOT_REPLY)
