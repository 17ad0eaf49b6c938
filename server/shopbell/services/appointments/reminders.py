"""The due time follows the business's current lead time, so changing that affects every booking."""

from datetime import datetime, timedelta

from sqlalchemy import select

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.appointment import Appointment, AppointmentStatus
from shopbell.models.business import Business
from shopbell.schemas.business import MINUTES_PER_WEEK
from shopbell.services.appointments import announcements
from shopbell.services.appointments.local_times import ONE_DAY
from shopbell.services.recovery import requeue_rows

MAX_LEAD_TIME = timedelta(minutes=MINUTES_PER_WEEK)
MAX_VISIT_GAP = timedelta(minutes=15)


def get_reminder_due_time(appointment: Appointment) -> datetime | None:
    """An appointment that was scheduled inside the lead time needs no reminder."""
    due_at = appointment.start - timedelta(minutes=appointment.business.reminder_lead_minutes)
    is_expected = (
        appointment.status is AppointmentStatus.CONFIRMED
        and appointment.conversation_id is not None
        and appointment.reminder_sent_at is None
        and appointment.start > get_current_time()
        and appointment.scheduled_at < due_at
    )
    return due_at if is_expected else None


def enqueue_due_reminders() -> None:
    now = get_current_time()
    lead_time = Business.reminder_lead_minutes * timedelta(minutes=1)
    due_at = Appointment.start - lead_time
    requeue_rows(
        "send_appointment_reminder",
        select(Appointment.id)
        .join(Appointment.business)
        .where(
            Appointment.status == AppointmentStatus.CONFIRMED,
            Appointment.start.between(now, now + MAX_LEAD_TIME),
            Appointment.conversation_id.is_not(None),
            Appointment.reminder_sent_at.is_(None),
            due_at.between(Appointment.scheduled_at, now),
        )
        .order_by(Appointment.start),
    )


def send_reminder_if_due(appointment: Appointment) -> None:
    """The caller holds the locks of lock_subject."""
    due_at = get_reminder_due_time(appointment)
    if due_at is not None and due_at <= get_current_time():
        visit = lock_visit(appointment)
        announcements.send_reminder(visit)
        for item in visit:
            item.reminder_sent_at = get_current_time()
            announcements.publish_appointment(item)


def lock_visit(appointment: Appointment) -> list[Appointment]:
    """Return the consecutive appointments that include `appointment` and expect a reminder."""
    appointments = db.session.scalars(
        select(Appointment)
        .filter_by(business_id=appointment.business_id, conversation_id=appointment.conversation_id)
        .where(Appointment.start.between(get_current_time(), appointment.start + ONE_DAY))
        .order_by(Appointment.start)
        .with_for_update(of=Appointment, key_share=True)
    )
    visits: list[list[Appointment]] = []
    for item in filter(get_reminder_due_time, appointments):
        if not visits or item.start - visits[-1][-1].blocked_until > MAX_VISIT_GAP:
            visits.append([])
        visits[-1].append(item)
    return next(visit for visit in visits if appointment in visit)
