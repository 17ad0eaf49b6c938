from uuid import UUID

from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.bot.topics.snapshots import prepare_snapshot
from shopbell.core.database import db
from shopbell.schemas.reports import ReportQuery, ReportResponse, TopicChatPage, TopicChatQuery
from shopbell.services.reports import topics
from shopbell.services.reports.summary import build_report

blueprint = Blueprint("reports", __name__, url_prefix="/api/v1/reports")


@blueprint.get("")
@define_operation(tags=["Reports"])
def get_report(query: ReportQuery) -> ReportResponse:
    """Return the figures, top questions and top complaints of the last `days` days."""
    business = get_current_business()
    snapshot = prepare_snapshot(business)
    db.session.commit()
    report = build_report(business, query.days, snapshot)
    db.session.commit()
    return report


@blueprint.get("/topics/<uuid:topic_id>/chats")
@define_operation(tags=["Reports"])
def list_topic_chats(topic_id: UUID, query: TopicChatQuery) -> TopicChatPage:
    """List the chats that raised a top question or complaint, newest first."""
    page = topics.list_topic_chats(get_current_business(), topic_id, query)
    return TopicChatPage.model_validate(page)
