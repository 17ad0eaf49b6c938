from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from shopbell.core.database import db
from shopbell.core.events import emit_to_owner
from shopbell.models.notification import Notification, NotificationType
from shopbell.schemas.notifications import NotificationResponse


def notify_owner(
    business_id: UUID,
    notification_type: NotificationType,
    *,
    deduplication_key: str,
    parameters: dict[str, Any],
    conversation_id: UUID | None = None,
) -> None:
    """Record and announce an event, once per `notification_type` and `deduplication_key`."""
    notification = db.session.scalar(
        insert(Notification)
        .values(
            business_id=business_id,
            type=notification_type,
            deduplication_key=deduplication_key,
            conversation_id=conversation_id,
            parameters=parameters,
        )
        .on_conflict_do_nothing()
        .returning(Notification)
    )
    if notification is not None:
        emit_to_owner(business_id, "alert.new", NotificationResponse.model_validate(notification))
