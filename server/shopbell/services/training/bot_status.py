"""The figures of the Bot tab."""

from datetime import datetime, timedelta
from statistics import median

from sqlalchemy import select

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.integrations.container import get_integrations
from shopbell.integrations.model_server import ModelFailure
from shopbell.models.asset import Asset
from shopbell.models.bot_preview import BotPreview
from shopbell.models.business import Business
from shopbell.models.channel import Channel, ChannelStatus
from shopbell.models.knowledge_item import KnowledgeSource
from shopbell.models.message import Message
from shopbell.models.message_details import EngineName
from shopbell.schemas.bot import BotStatusResponse
from shopbell.schemas.reports import PeriodDays
from shopbell.services.messaging.inbox import IS_BOT_REPLY, count_todays_replies
from shopbell.services.records import count_rows, select_owned
from shopbell.services.reports.chat_figures import compute_chat_figures
from shopbell.services.reports.periods import build_period
from shopbell.services.training.knowledge_limits import count_items
from shopbell.services.training.question_groups import count_groups

LATENCY_SAMPLE_SIZE = 200
# An older failure says little about the model server's present state.
MODEL_FAILURE_MAX_AGE = timedelta(hours=24)
MODEL_FAILURES = {failure.value: failure for failure in ModelFailure}


def build_bot_status(business: Business) -> BotStatusResponse:
    replies = (
        select_owned(Message, business).where(IS_BOT_REPLY).order_by(Message.created_at.desc())
    )
    last_reply = db.session.scalar(replies.limit(1))
    has_model = get_integrations().model_client.is_configured
    model_failure = get_model_failure(business, last_reply) if has_model else None
    week = build_period(business, PeriodDays.WEEK)
    return BotStatusResponse(
        answering_channel_count=count_rows(
            Channel, business, Channel.status == ChannelStatus.CONNECTED, ~Channel.paused
        ),
        last_reply_at=last_reply.created_at if last_reply else None,
        replies_today=count_todays_replies(business),
        handled_share=compute_chat_figures(business, week).handled_share,
        median_reply_seconds=compute_median_reply_seconds(business, since=week.start_time),
        unanswered_count=count_groups(business),
        page_count=count_items(business.id, KnowledgeSource.WEBSITE),
        entry_count=count_items(business.id, KnowledgeSource.MANUAL),
        file_count=count_rows(Asset, business),
        engine=EngineName.MODEL if has_model else EngineName.BUILT_IN,
        is_model_failing=model_failure is not None,
        model_failure=model_failure,
    )


def compute_median_reply_seconds(business: Business, since: datetime) -> float | None:
    traces = db.session.scalars(
        select(Message.trace)
        .where(
            Message.business_id == business.id,
            Message.created_at >= since,
            IS_BOT_REPLY,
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
