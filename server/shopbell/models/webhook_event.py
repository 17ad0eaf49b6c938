from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from shopbell.models.base import Record
from shopbell.models.channel import Provider


class WebhookEvent(Record):
    """A verified webhook body, stored before it is acknowledged."""

    __tablename__ = "webhook_events"
    __table_args__ = (Index(None, "retry_at", postgresql_where=text("retry_at IS NOT NULL")),)

    provider: Mapped[Provider]
    body: Mapped[bytes]
    # How many times its task was enqueued.
    attempt_count: Mapped[int] = mapped_column(default=1)
    # When recovery requeues the event. None once it is processed or out of attempts.
    retry_at: Mapped[datetime | None]
    processed_at: Mapped[datetime | None]
