"""A copy of the calendar's busy times, so that listing slots never waits for Google."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select, update

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.events import enqueue_task
from shopbell.integrations.google.calendar import CalendarClient
from shopbell.models.availability import BusyPeriod
from shopbell.models.business import Business
from shopbell.models.google_connection import GoogleConnection, GoogleFeature, GoogleStatus
from shopbell.services.appointments.schedule import BOOKING_HORIZON
from shopbell.services.records import lock_record
from shopbell.services.recovery import requeue_rows

POLL_INTERVAL = timedelta(minutes=2)
MIN_CHECK_INTERVAL = timedelta(seconds=5)
# The events of an unchanged calendar are listed again, because the booking horizon advances.
MAX_LISTING_AGE = timedelta(hours=6)
LISTED_PERIOD = BOOKING_HORIZON + timedelta(days=2)
MAX_CLOCK_SKEW = timedelta(minutes=1)


def request_busy_check(business: Business) -> None:
    """Call when slots are likely to be needed within seconds."""
    if business.calendar_id is not None:
        enqueue_task("sync_busy_periods", business.id)


def build_due_condition(interval: timedelta) -> ColumnElement[bool]:
    checked_at = GoogleConnection.busy_checked_at
    return and_(
        GoogleConnection.feature == GoogleFeature.CALENDAR,
        GoogleConnection.status == GoogleStatus.CONNECTED,
        checked_at.is_(None) | (checked_at <= get_current_time() - interval),
    )


def enqueue_due_checks() -> None:
    statement = select(GoogleConnection.business_id).where(build_due_condition(POLL_INTERVAL))
    requeue_rows("sync_busy_periods", statement.order_by(GoogleConnection.busy_checked_at))


def claim_check(business_id: UUID) -> GoogleConnection | None:
    return db.session.scalar(
        update(GoogleConnection)
        .where(GoogleConnection.business_id == business_id, build_due_condition(MIN_CHECK_INTERVAL))
        .values(busy_checked_at=get_current_time())
        .returning(GoogleConnection)
    )


def fetch_changed_periods(
    client: CalendarClient, listed_at: datetime | None
) -> list[tuple[datetime, datetime]] | None:
    """Return every busy period, or None if the listing of `listed_at` is still current."""
    now = get_current_time()
    is_recent = listed_at is not None and now - listed_at < MAX_LISTING_AGE
    if listed_at and is_recent and not client.has_changes(listed_at - MAX_CLOCK_SKEW):
        return None
    return list(client.list_busy_periods(now, now + LISTED_PERIOD))


def store_periods(
    connection: GoogleConnection, periods: Sequence[tuple[datetime, datetime]], listed_at: datetime
) -> None:
    """Ignore a listing that is older than the connection or than the stored listing."""
    if not lock_record(GoogleConnection, connection.id):
        return
    is_outdated = listed_at < (connection.busy_listed_at or connection.connected_at)
    if is_outdated or connection.status is not GoogleStatus.CONNECTED:
        return
    connection.busy_listed_at = listed_at
    delete_periods(connection.business_id)
    db.session.add_all(
        BusyPeriod(business_id=connection.business_id, start=start, end=end)
        for start, end in periods
        if start < end
    )


def delete_periods(business_id: UUID) -> None:
    db.session.execute(delete(BusyPeriod).filter_by(business_id=business_id))
