from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from shopbell.models.payment import PayableRecord


class SyncedRecord(PayableRecord):
    """A record with a copy at Google: an order's row or an appointment's event."""

    __abstract__ = True

    # None while the copy is current.
    sync_due_at: Mapped[datetime | None] = mapped_column(index=True)
    sync_lease_expires_at: Mapped[datetime | None]
    sync_failed_at: Mapped[datetime | None]
