"""The calendar event of a confirmed appointment."""

from babel import Locale

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.owner_text import OwnerText
from shopbell.integrations.google.calendar import CalendarEvent
from shopbell.models.appointment import Appointment, AppointmentStatus
from shopbell.models.business import Business
from shopbell.services.google.sync_jobs import request_sync
from shopbell.services.records import select_owned

EVENT_FOOTER = OwnerText("To move or cancel this appointment, use Shopbell.")


def build_event(appointment: Appointment, locale: Locale) -> CalendarEvent | None:
    """Return None if `appointment` must have no event."""
    if appointment.status not in (AppointmentStatus.CONFIRMED, AppointmentStatus.COMPLETED):
        return None
    phone = appointment.contact.phone if appointment.contact else None
    lines = [phone, appointment.note, EVENT_FOOTER.render_text(locale)]
    return CalendarEvent(
        title=" · ".join(filter(None, [appointment.service_name, appointment.customer_name])),
        description="\n".join(filter(None, lines)),
        start=appointment.start,
        end=appointment.end,
        time_zone=appointment.business.time_zone,
    )


def request_event_update(appointment: Appointment) -> None:
    if appointment.business.calendar_id is not None:
        request_sync(appointment)


def request_missing_events(business: Business) -> None:
    """Sync the upcoming appointments, which may have changed while disconnected."""
    has_event = Appointment.calendar_event_id.is_not(None)
    is_confirmed = Appointment.status == AppointmentStatus.CONFIRMED
    statement = select_owned(Appointment, business).where(
        Appointment.start > get_current_time(), has_event | is_confirmed
    )
    for appointment in db.session.scalars(statement):
        request_sync(appointment)
