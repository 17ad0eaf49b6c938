"""Push deliveries: attempts, receipts and unregistered tokens. The worker calls Expo."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any
from uuid import UUID

import structlog
from sqlalchemy import delete, select, update

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.events import enqueue_task
from shopbell.integrations.expo_push import DEVICE_NOT_REGISTERED, MESSAGE_RATE_EXCEEDED, PushResult
from shopbell.models.device import Device, PushDelivery
from shopbell.services.alerting.alerts import count_unseen_alerts, serialize_alert
from shopbell.services.records import lock_record
from shopbell.services.recovery import GRACE_PERIOD, requeue_rows
from shopbell.services.retries import compute_retry_time

# With the shared backoff, the attempts span about an hour.
MAX_ATTEMPTS = 15
# Longer than the timeouts of one request.
LEASE_DURATION = timedelta(seconds=45)
# Expo advises this delay, and deletes a receipt after RECEIPT_LIFETIME.
RECEIPT_DELAY = timedelta(minutes=15)
RECEIPT_LIFETIME = timedelta(hours=24)
RECEIPT_BATCH_SIZE = 300

logger = structlog.get_logger()


def claim_delivery(delivery_id: UUID) -> PushDelivery | None:
    """Lease the delivery and count the attempt. Return None if nothing is to be sent now."""
    delivery = lock_record(PushDelivery, delivery_id)
    if delivery is None or delivery.ticket_id is not None or delivery.due_at > get_current_time():
        return None
    if delivery.device.push_token is None or delivery.attempt_count >= MAX_ATTEMPTS:
        delete_delivery(delivery)
        return None
    delivery.attempt_count += 1
    delivery.due_at = get_current_time() + LEASE_DURATION
    delivery.push_token = delivery.device.push_token
    return delivery


def build_push_message(delivery: PushDelivery) -> dict[str, Any]:
    alert = serialize_alert(delivery.notification, delivery.device.language)
    return {
        "to": delivery.push_token,
        "title": alert.title,
        "body": alert.body,
        "data": {
            "alertId": str(alert.id),
            "businessId": str(delivery.business_id),
            "target": alert.target.model_dump(mode="json"),
        },
        "channelId": alert.category,
        "badge": count_unseen_alerts(delivery.business_id),
        "sound": "default",
        "priority": "high",
        "threadId": str(alert.target.id),
        # After a lost response, the repeated push replaces the first on the phone.
        "collapseId": str(alert.id),
        "tag": str(alert.id),
    }


def record_result(delivery: PushDelivery, result: PushResult) -> None:
    """Apply a ticket or a receipt."""
    if result.status == "ok" and result.id is not None:
        update_delivery(delivery, ticket_id=result.id, due_at=get_current_time() + RECEIPT_DELAY)
        return
    if result.error == MESSAGE_RATE_EXCEEDED:
        schedule_retry(delivery)
        return
    if result.error == DEVICE_NOT_REGISTERED:
        db.session.execute(
            update(Device)
            .filter_by(id=delivery.device_id, push_token=delivery.push_token)
            .values(push_token=None)
        )
    elif result.status != "ok":
        logger.error("push_rejected", delivery_id=str(delivery.id), error=result.error)
    delete_delivery(delivery)


def schedule_retry(delivery: PushDelivery) -> None:
    due_at = compute_retry_time(delivery.attempt_count)
    update_delivery(delivery, ticket_id=None, due_at=due_at)
    enqueue_task("send_push", delivery.id, due_at=due_at)


def update_delivery(delivery: PushDelivery, **values: object) -> None:
    """Unlike a flush, this succeeds if a sign-out deleted the row during the call to Expo."""
    db.session.execute(update(PushDelivery).filter_by(id=delivery.id).values(values))


def delete_delivery(delivery: PushDelivery) -> None:
    db.session.execute(delete(PushDelivery).filter_by(id=delivery.id))


def requeue_overdue_deliveries() -> None:
    is_overdue = PushDelivery.due_at <= get_current_time() - GRACE_PERIOD
    requeue_rows("send_push", select(PushDelivery.id).filter_by(ticket_id=None).where(is_overdue))


def claim_receipt_checks() -> Mapping[str, PushDelivery]:
    """Return the deliveries whose receipt is due, by ticket id, and schedule their next check."""
    now = get_current_time()
    db.session.execute(delete(PushDelivery).where(PushDelivery.created_at < now - RECEIPT_LIFETIME))
    deliveries = db.session.scalars(
        select(PushDelivery)
        .where(PushDelivery.ticket_id.is_not(None), PushDelivery.due_at <= now)
        .order_by(PushDelivery.due_at)
        .limit(RECEIPT_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    for delivery in deliveries:
        delivery.due_at = now + RECEIPT_DELAY
    return {str(delivery.ticket_id): delivery for delivery in deliveries}
