"""The figures of the Bot tab."""

from datetime import datetime, timedelta
from statistics import median

from sqlalchemy import ColumnElement, func, select

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.integrations.container import get_integrations
from shopbell.integrations.model_server import ModelFailure
from shopbell.models.asset import Asset
from shopbell.models.base import BusinessRecord
from shopbell.models.bot_preview import BotPreview
from shopbell.models.business import Business
from shopbell.models.channel import Channel, ChannelStatus
from shopbell.models.conversation import Conversation
from shopbell.models.knowledge_item import KnowledgeSource
from shopbell.models.message import Message, MessageAuthor, MessageStatus
from shopbell.models.message_details import EngineName
from shopbell.schemas.bot import BotStatusResponse
from shopbell.services.inbox import count_bot_replies, get_start_of_today
from shopbell.services.knowledge_limits import count_items
from shopbell.services.records import select_owned
from shopbell.services.unanswered_questions import count_groups

STATISTICS_PERIOD = timedelta(days=7)
LATENCY_SAMPLE_SIZE = 200
# An older failure says little about the model server's present state.
MODEL_FAILURE_MAX_AGE = timedelta(hours=24)
MODEL_FAILURES = {failure.value: failure for failure in ModelFailure}
# Only the first message of a reply has a trace.
IS_REPLY = Message.trace.is_not(None) & (Message.status != MessageStatus.FAILED)


def build_bot_status(business: Business) -> BotStatusResponse:
    replies = select_owned(Message, business).where(IS_REPLY).order_by(Message.created_at.desc())
    last_reply = db.session.scalar(replies.limit(1))
    has_model = get_integrations().model_client.is_configured
    model_failure = get_model_failure(business, last_reply) if has_model else None
    return BotStatusResponse(
        answering_channel_count=count_rows(
            Channel, business, Channel.status == ChannelStatus.CONNECTED, ~Channel.paused
        ),
        last_reply_at=last_reply.created_at if last_reply else None,
        replies_today=count_bot_replies(business, since=get_start_of_today(business)),
        handled_share=compute_handled_share(business),
        median_reply_seconds=compute_median_reply_seconds(business),
        unanswered_count=count_groups(business),
        page_count=count_items(business.id, KnowledgeSource.WEBSITE),
        entry_count=count_items(business.id, KnowledgeSource.MANUAL),
        file_count=count_rows(Asset, business),
        engine=EngineName.MODEL if has_model else EngineName.BUILT_IN,
        is_model_failing=model_failure is not None,
        model_failure=model_failure,
    )


def count_rows(
    model: type[BusinessRecord], business: Business, *conditions: ColumnElement[bool]
) -> int:
    statement = select(func.count()).where(model.business_id == business.id, *conditions)
    return db.session.scalars(statement).one()


def compute_handled_share(business: Business) -> float | None:
    is_handled = (
        func.bool_or(IS_REPLY)
        & ~func.bool_or(Message.author == MessageAuthor.OWNER)
        & Conversation.attention_reason.is_(None)
    )
    chats = (
        select(is_handled.label("is_handled"))
        .join_from(Message, Conversation, Message.conversation_id == Conversation.id)
        .where(
            Message.business_id == business.id,
            Message.created_at >= get_current_time() - STATISTICS_PERIOD,
        )
        .group_by(Conversation.id)
        .having(func.bool_or(Message.author == MessageAuthor.CUSTOMER))
        .subquery()
    )
    handled_count, chat_count = db.session.execute(
        select(func.count().filter(chats.c.is_handled), func.count()).select_from(chats)
    ).one()
    return handled_count / chat_count if chat_count else None


def compute_median_reply_seconds(business: Business) -> float | None:
    traces = db.session.scalars(
        select(Message.trace)
        .where(
            Message.business_id == business.id,
            Message.created_at >= get_current_time() - STATISTICS_PERIOD,
            IS_REPLY,
        )
        .order_by(Message.created_at.desc())
        .limit(LATENCY_SAMPLE_SIZE)
    )
    latencies_ms = [trace.latency_ms for trace in traces if trace]
    return round(median(latencies_ms) / 1000, 1) if latencies_ms else None


def get_model_failure(business: Business, last_reply: Message | None) -> ModelFailure | None:
    """Return how the model failed in the latest reply or preview, if it did."""
    attempts: list[tuple[datetime, str | None]] = [
        (get_current_time() - MODEL_FAILURE_MAX_AGE, None)
    ]
    if last_reply and last_reply.trace:
        attempts.append((last_reply.created_at, last_reply.trace.fallback_reason))
    previews = select_owned(BotPreview, business).order_by(BotPreview.updated_at.desc())
    if last_preview := db.session.scalar(previews.limit(1)):
        attempts.append((last_preview.updated_at, last_preview.fallback_reason))
    _attempted_at, fallback_reason = max(attempts, key=lambda attempt: attempt[0])
    # A draft that validation rejected has another reason: the model server is working.
    return MODEL_FAILURES.get(fallback_reason or "")
