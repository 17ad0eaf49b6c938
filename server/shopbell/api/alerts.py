from uuid import UUID

from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.core.database import db
from shopbell.models.alert_keyword import AlertKeyword
from shopbell.schemas.notifications import (
    AlertKeywordPage,
    AlertKeywordQuery,
    AlertKeywordRequest,
    AlertKeywordResponse,
    AlertPage,
    AlertQuery,
    AlertsSeenRequest,
    AlertSummaryResponse,
)
from shopbell.services.alerting import alert_keywords, alerts
from shopbell.services.records import lock_owned_record

blueprint = Blueprint("alerts", __name__, url_prefix="/api/v1")


@blueprint.get("/alerts")
@define_operation(tags=["Alerts"])
def list_alerts(query: AlertQuery) -> AlertPage:
    """List every notification, newest first, whether or not it was pushed."""
    return alerts.list_alerts(get_current_business(), query)


@blueprint.get("/alerts/summary")
@define_operation(tags=["Alerts"])
def get_alert_summary() -> AlertSummaryResponse:
    """Count the unseen alerts. This is the number on the app's icon."""
    return AlertSummaryResponse(unseen_count=alerts.count_unseen_alerts(get_current_business().id))


@blueprint.post("/alerts/seen")
@define_operation(tags=["Alerts"])
def mark_alerts_seen(json: AlertsSeenRequest) -> AlertSummaryResponse:
    """Mark alerts as seen."""
    summary = alerts.mark_alerts_seen(get_current_business(), json)
    db.session.commit()
    return summary


@blueprint.get("/alert-keywords")
@define_operation(tags=["AlertKeywords"])
def list_alert_keywords(query: AlertKeywordQuery) -> AlertKeywordPage:
    """List the keywords, newest first."""
    page = alert_keywords.list_keywords(get_current_business(), query)
    return AlertKeywordPage.model_validate(page)


@blueprint.post("/alert-keywords")
@define_operation(tags=["AlertKeywords"], status=201)
def create_alert_keyword(json: AlertKeywordRequest) -> AlertKeywordResponse:
    """Add a word or a phrase. A repeat returns the existing keyword."""
    keyword = alert_keywords.add_keyword(get_current_business(), json.word)
    db.session.commit()
    return AlertKeywordResponse.model_validate(keyword)


@blueprint.delete("/alert-keywords/<uuid:keyword_id>")
@define_operation(tags=["AlertKeywords"])
def delete_alert_keyword(keyword_id: UUID) -> None:
    """Remove a keyword. Its alerts stay in the feed."""
    db.session.delete(lock_owned_record(AlertKeyword, get_current_business(), keyword_id))
    db.session.commit()
