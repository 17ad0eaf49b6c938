"""The owner's feed of notifications."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import selectinload

from shopbell.core.database import db
from shopbell.core.events import emit_to_owner
from shopbell.models.business import Business
from shopbell.models.notification import CATEGORIES, Notification
from shopbell.schemas.notifications import (
    AlertPage,
    AlertQuery,
    AlertResponse,
    AlertsSeenRequest,
    AlertSummaryResponse,
    AlertTarget,
    AlertTargetType,
    NotificationResponse,
)
from shopbell.services.alerting.alert_texts import render_alert_texts
from shopbell.services.pagination import fetch_page
from shopbell.services.records import select_owned

# The first of these parameters that a notification has decides its target.
TARGET_TYPES = {
    "orderId": AlertTargetType.ORDER,
    "appointmentId": AlertTargetType.APPOINTMENT,
    "commentId": AlertTargetType.COMMENT,
    "channelId": AlertTargetType.CHANNEL,
}


def list_alerts(business: Business, query: AlertQuery) -> AlertPage:
    statement = select_owned(Notification, business).options(selectinload(Notification.message))
    page = fetch_page(statement, query, [Notification.created_at, Notification.id])
    items = [serialize_alert(notification, query.language) for notification in page.items]
    return AlertPage(items=items, next_cursor=page.next_cursor)


def count_unseen_alerts(business_id: UUID) -> int:
    is_unseen = (Notification.business_id == business_id) & ~Notification.seen
    return db.session.scalars(select(func.count()).where(is_unseen)).one()


def mark_alerts_seen(business: Business, request: AlertsSeenRequest) -> AlertSummaryResponse:
    conditions = [Notification.business_id == business.id, ~Notification.seen]
    if request.ids is not None:
        conditions.append(Notification.id.in_(request.ids))
    if request.conversation_id is not None:
        conditions.append(Notification.conversation_id == request.conversation_id)
    if request.until is not None:
        conditions.append(Notification.created_at <= request.until)
    db.session.execute(update(Notification).where(*conditions).values(seen=True))
    summary = AlertSummaryResponse(unseen_count=count_unseen_alerts(business.id))
    emit_to_owner(business.id, "alert.seen", summary)
    return summary


def serialize_alert(notification: Notification, language: str) -> AlertResponse:
    title, body = render_alert_texts(notification, language)
    return AlertResponse(
        **dict(NotificationResponse.model_validate(notification)),
        category=CATEGORIES[notification.type],
        keyword_id=notification.parameters.get("keywordId"),
        target=build_target(notification),
        title=title,
        body=body,
    )


def build_target(notification: Notification) -> AlertTarget:
    for name, target_type in TARGET_TYPES.items():
        if target_id := notification.parameters.get(name):
            return AlertTarget(type=target_type, id=target_id)
    if notification.conversation_id is None:
        return AlertTarget(type=AlertTargetType.ACCOUNT)
    return AlertTarget(
        type=AlertTargetType.CONVERSATION,
        id=notification.conversation_id,
        message_id=notification.message_id,
    )
