"""When a record's copy at Google is written. A lease allows one writer per record at a time."""

from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from shopbell.channels.errors import ProviderError, UnknownOutcomeError
from shopbell.core.clock import get_current_time
from shopbell.core.events import enqueue_task
from shopbell.models.appointment import Appointment
from shopbell.models.google_connection import GoogleConnection, GoogleFeature, GoogleStatus
from shopbell.models.order import Order
from shopbell.models.synced_record import SyncedRecord
from shopbell.services.records import lock_record
from shopbell.services.recovery import requeue_rows

RETRY_INTERVAL = timedelta(hours=1)
# Covers the timeouts of one attempt, and the 180 s for which Google can still process a request.
LEASE_DURATION = timedelta(minutes=10)
# How long a due record may wait for its own task.
GRACE_PERIOD = timedelta(seconds=20)
TASK_NAMES: dict[type[SyncedRecord], str] = {
    Order: "sync_sheet_row",
    Appointment: "sync_calendar_event",
}
FEATURES: dict[type[SyncedRecord], GoogleFeature] = {
    Order: GoogleFeature.SPREADSHEET,
    Appointment: GoogleFeature.CALENDAR,
}

SyncedT = TypeVar("SyncedT", bound=SyncedRecord)


def mark_sync_due(record: SyncedRecord) -> None:
    record.sync_due_at = get_current_time()


def request_sync(record: SyncedRecord) -> None:
    mark_sync_due(record)
    enqueue_task(TASK_NAMES[type(record)], record.id)


def claim_sync(model: type[SyncedT], record_id: UUID) -> SyncedT | None:
    """Lease a due record. Its retry is scheduled now, so that a crash counts as a failure."""
    now = get_current_time()
    record = lock_record(model, record_id)
    if record is None or record.sync_due_at is None:
        return None
    if max(record.sync_due_at, record.sync_lease_expires_at or now) > now:
        return None
    record.sync_due_at = now + RETRY_INTERVAL
    record.sync_lease_expires_at = now + LEASE_DURATION
    return record


def finish_sync(record: SyncedRecord, error: ProviderError | None) -> None:
    """Record the outcome of an attempt. The caller has locked and reloaded `record`."""
    now = get_current_time()
    record.sync_failed_at = now if error else None
    if not isinstance(error, UnknownOutcomeError):
        record.sync_lease_expires_at = None
    has_concurrent_change = record.sync_due_at is not None and record.sync_due_at <= now
    if has_concurrent_change:
        request_sync(record)
    elif error is None:
        record.sync_due_at = None


def enqueue_due_syncs() -> None:
    now = get_current_time()
    for model, feature in FEATURES.items():
        requeue_rows(
            TASK_NAMES[model],
            select(model.id)
            .join(GoogleConnection, GoogleConnection.business_id == model.business_id)
            .where(
                GoogleConnection.feature == feature,
                GoogleConnection.status == GoogleStatus.CONNECTED,
                model.sync_due_at <= now - GRACE_PERIOD,
                model.sync_lease_expires_at.is_(None) | (model.sync_lease_expires_at <= now),
            )
            .order_by(model.sync_due_at),
        )
