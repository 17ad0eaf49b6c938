"""The top questions and complaints of a period, and the chats behind them."""

from uuid import UUID

from sqlalchemy import exists, func, select, tuple_
from sqlalchemy.orm import aliased, selectinload

from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.report_snapshot import TopicKind, TopicMention
from shopbell.schemas.reports import ReportTopic, TopicChatQuery
from shopbell.services.messaging.inbox import build_preview_options
from shopbell.services.pagination import RowPage, fetch_page
from shopbell.services.records import get_owned_record
from shopbell.services.reports.periods import Period, build_period

TOP_TOPIC_COUNT = 10


def list_top_topics(business: Business, period: Period, kind: TopicKind) -> list[ReportTopic]:
    chat_count = func.count(TopicMention.conversation_id.distinct()).label("count")
    label_rank = func.min(TopicMention.label_rank).label("label_rank")
    groups = (
        select(TopicMention.group_id, chat_count, label_rank)
        .filter_by(business_id=business.id, kind=kind)
        .where(TopicMention.sent_at >= period.start_time)
        .group_by(TopicMention.group_id)
        .order_by(chat_count.desc(), label_rank)
        .limit(TOP_TOPIC_COUNT)
        .subquery()
    )
    rows = db.session.execute(
        select(TopicMention.id, TopicMention.text, groups.c.count)
        .where(TopicMention.group_id == groups.c.group_id)
        .where(TopicMention.label_rank == groups.c.label_rank)
        .order_by(groups.c.count.desc(), groups.c.label_rank)
    )
    return [ReportTopic.model_validate(row) for row in rows.mappings()]


def list_topic_chats(
    business: Business, topic_id: UUID, query: TopicChatQuery
) -> RowPage[TopicMention]:
    """Return each chat's latest mention. `topic_id` is the id of any mention in the group."""
    group_id = get_owned_record(TopicMention, business, topic_id).group_id
    newer = aliased(TopicMention)
    has_newer_mention = exists().where(
        newer.group_id == group_id,
        newer.conversation_id == TopicMention.conversation_id,
        tuple_(newer.sent_at, newer.id) > tuple_(TopicMention.sent_at, TopicMention.id),
    )
    statement = (
        select(TopicMention)
        .where(TopicMention.group_id == group_id, ~has_newer_mention)
        .where(TopicMention.sent_at >= build_period(business, query.days).start_time)
        .options(selectinload(TopicMention.conversation).options(*build_preview_options()))
    )
    return fetch_page(statement, query, [TopicMention.sent_at, TopicMention.id])
