"""The owner's feed of notifications, and the text that it shares with pushes."""

from datetime import datetime
from decimal import Decimal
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
from shopbell.services.appointments.texts import format_starts
from shopbell.services.localization import Localizer, load_topic
from shopbell.services.messaging.snippets import build_snippet
from shopbell.services.pagination import fetch_page
from shopbell.services.records import select_owned

TOPIC = "alerts"
# At 4 bytes per character, both fit the 4,096 bytes of a push.
MAX_TITLE_LENGTH = 150
MAX_BODY_LENGTH = 300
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
    localizer = Localizer(Localizer(language).resolve_language(TOPIC))
    values = build_text_values(notification, localizer)
    return AlertResponse(
        **dict(NotificationResponse.model_validate(notification)),
        category=CATEGORIES[notification.type],
        keyword_id=values.get("keywordId"),
        target=build_target(notification),
        title=render_part(localizer, f"{notification.type}.title", values)[:MAX_TITLE_LENGTH],
        body=render_part(localizer, f"{notification.type}.body", values)[:MAX_BODY_LENGTH],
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


def render_part(localizer: Localizer, name: str, values: dict[str, str]) -> str:
    """Prefer the template for the notification's `reason` or `status` parameter."""
    variant_name = f"{name}.{values.get('reason') or values.get('status')}"
    has_variant = variant_name in load_topic(localizer.language, TOPIC)
    return localizer.render_text(f"{TOPIC}.{variant_name if has_variant else name}", **values)


def build_text_values(notification: Notification, localizer: Localizer) -> dict[str, str]:
    values = dict(notification.parameters)
    values["contactName"] = values.get("contactName") or localizer.render_text("alerts.customer")
    if provider := values.get("provider"):
        values["provider"] = localizer.render_text(f"alerts.provider.{provider}")
    if amount := values.get("amount"):
        values["amount"] = localizer.format_money(Decimal(amount), values["currency"])
    if start := values.get("start"):
        time_zone = notification.business.time_zone
        values["start"] = format_starts(localizer, [datetime.fromisoformat(start)], time_zone)
    if message := notification.message:
        snippet = build_snippet(message, values.get("word", ""))
        values["excerpt"] = "".join(segment.text for segment in snippet)
    return values
