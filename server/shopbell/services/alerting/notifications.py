from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from shopbell.core.database import db
from shopbell.core.events import emit_to_owner, enqueue_task
from shopbell.models.device import Device, PushDelivery
from shopbell.models.notification import CATEGORIES, Notification, NotificationType
from shopbell.schemas.notifications import NotificationResponse


def notify_owner(
    business_id: UUID,
    notification_type: NotificationType,
    *,
    deduplication_key: str,
    parameters: dict[str, Any],
    conversation_id: UUID | None = None,
) -> None:
    """Store and publish an event, once per `notification_type` and `deduplication_key`.

    `parameters` fill the type's texts in alert_texts.py and name the screen to open.
    """
    notification = db.session.scalar(
        insert(Notification)
        .values(
            business_id=business_id,
            type=notification_type,
            deduplication_key=deduplication_key,
            conversation_id=conversation_id,
            message_id=parameters.get("messageId"),
            parameters=parameters,
        )
        .on_conflict_do_nothing()
        .returning(Notification)
    )
    if notification is not None:
        emit_to_owner(business_id, "alert.new", NotificationResponse.model_validate(notification))
        queue_pushes(notification)


def queue_pushes(notification: Notification) -> None:
    devices = db.session.scalars(
        select(Device)
        .where(Device.business_id == notification.business_id, Device.push_token.is_not(None))
        # Delays a concurrent sign-out until the deliveries reference the device.
        .with_for_update(read=True, key_share=True)
    )
    for device in devices.all():
        if CATEGORIES[notification.type] in device.muted_categories:
            continue
        delivery = PushDelivery(
            id=uuid4(),
            business_id=notification.business_id,
            notification_id=notification.id,
            device_id=device.id,
            due_at=notification.created_at,
        )
        db.session.add(delivery)
        enqueue_task("send_push", delivery.id)
