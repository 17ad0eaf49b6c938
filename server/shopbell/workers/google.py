from collections.abc import Callable
from uuid import UUID

import structlog
from celery import shared_task

from shopbell.channels.errors import PermanentProviderError, ProviderError
from shopbell.channels.response_checks import convert_malformed_response
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.metrics import count_provider_error
from shopbell.integrations.container import get_integrations
from shopbell.integrations.google.calendar import CalendarClient
from shopbell.integrations.google.errors import GoogleAccessError
from shopbell.integrations.google.oauth import GoogleSession
from shopbell.integrations.google.sheets import SheetsClient
from shopbell.models.appointment import Appointment
from shopbell.models.google_connection import GoogleConnection, GoogleFeature, GoogleStatus
from shopbell.models.order import Order
from shopbell.services.appointments.announcements import publish_appointment
from shopbell.services.google import busy_periods, connections, sync_jobs
from shopbell.services.google.calendar_events import build_event
from shopbell.services.google.sheet_rows import KEY_HEADING, build_row, list_updated_headings
from shopbell.services.orders.transitions import publish_order
from shopbell.services.records import lock_record

logger = structlog.get_logger()


@shared_task(name="enqueue_google_syncs")
def enqueue_google_syncs() -> None:
    sync_jobs.enqueue_due_syncs()
    busy_periods.enqueue_due_checks()
    db.session.commit()


@shared_task(name="sync_sheet_row")
def sync_sheet_row(order_id: UUID) -> None:
    order = sync_jobs.claim_sync(Order, order_id)
    if order is None:
        return
    locale = connections.get_connection_locale(order.business_id, GoogleFeature.SPREADSHEET)
    row = build_row(order, locale)
    key_heading = KEY_HEADING.render_text(locale)
    updated_headings = list_updated_headings(order, locale)

    def save_row(session: GoogleSession, spreadsheet_id: str) -> None:
        SheetsClient(session).save_row(
            spreadsheet_id, row, key_heading=key_heading, updated_headings=updated_headings
        )

    error = call_google(order.business_id, GoogleFeature.SPREADSHEET, save_row)
    if lock_record(Order, order_id):
        sync_jobs.finish_sync(order, error)
        order.sheet_synced = order.sync_due_at is None
        if order.sheet_synced:
            order.sheet_stale_fields = []
        publish_order(order)
    db.session.commit()


@shared_task(name="sync_calendar_event")
def sync_calendar_event(appointment_id: UUID) -> None:
    appointment = sync_jobs.claim_sync(Appointment, appointment_id)
    if appointment is None:
        return
    locale = connections.get_connection_locale(appointment.business_id, GoogleFeature.CALENDAR)
    # An id that the server chooses makes a repeated insert harmless.
    event_id, event = appointment_id.hex, build_event(appointment, locale)

    def save_event(session: GoogleSession, calendar_id: str) -> None:
        client = CalendarClient(session, calendar_id, appointment.business_id)
        if event is None:
            client.delete_event(event_id)
        else:
            client.save_event(event_id, event)

    error = call_google(appointment.business_id, GoogleFeature.CALENDAR, save_event)
    if lock_record(Appointment, appointment_id):
        sync_jobs.finish_sync(appointment, error)
        if error is None:
            appointment.calendar_event_id = event_id if event else None
        publish_appointment(appointment)
    db.session.commit()


@shared_task(name="sync_busy_periods")
def sync_busy_periods(business_id: UUID) -> None:
    connection = busy_periods.claim_check(business_id)
    if connection is None:
        return
    listed_at = get_current_time()

    def copy_periods(session: GoogleSession, calendar_id: str) -> None:
        client = CalendarClient(session, calendar_id, business_id)
        periods = busy_periods.fetch_changed_periods(client, connection.busy_listed_at)
        if periods is not None:
            busy_periods.store_periods(connection, periods, listed_at)

    call_google(business_id, GoogleFeature.CALENDAR, copy_periods)


def call_google(
    business_id: UUID, feature: GoogleFeature, operation: Callable[[GoogleSession, str], None]
) -> ProviderError | None:
    """Commit, call `operation` with a session and the resource's id, and return its error."""
    connection = connections.find_connection(business_id, feature)
    db.session.commit()
    if connection is None or connection.status is not GoogleStatus.CONNECTED:
        return PermanentProviderError(f"{feature} of business {business_id} is not connected")
    connected_at = connection.connected_at
    session = GoogleSession(get_integrations().google_oauth_client, connection.credentials)
    failure = None
    try:
        with convert_malformed_response():
            operation(session, connection.resource_id)
    except ProviderError as error:
        count_provider_error("google", error)
        logger.warning("google_call_failed", connection_id=str(connection.id), error=repr(error))
        failure = error
    # The outcome says nothing about a connection that was replaced or removed during the call.
    is_current = (
        lock_record(GoogleConnection, connection.id) is not None
        and connection.status is GoogleStatus.CONNECTED
        and connection.connected_at == connected_at
    )
    if is_current:
        connection.credentials = session.credentials
        if isinstance(failure, GoogleAccessError):
            connections.record_access_error(connection, failure.error_reason)
    db.session.commit()
    return failure
