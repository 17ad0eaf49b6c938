from datetime import datetime
from typing import Any
from uuid import UUID

from shopbell.core.schema import Schema
from shopbell.models.notification import NotificationType


class NotificationResponse(Schema):
    id: UUID
    type: NotificationType
    conversation_id: UUID | None
    parameters: dict[str, Any]
    seen: bool
    created_at: datetime
