from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.appointment import Appointment, AppointmentStatus
from shopbell.services.appointments import reminders
from shopbell.services.appointments.transitions import complete_if_ended
from shopbell.services.payments.locks import lock_subject
from shopbell.services.recovery import requeue_rows


@shared_task(name="enqueue_due_reminders")
def enqueue_due_reminders() -> None:
    reminders.enqueue_due_reminders()
    db.session.commit()


@shared_task(name="send_appointment_reminder")
def send_appointment_reminder(appointment_id: UUID) -> None:
    if appointment := db.session.get(Appointment, appointment_id):
        reminders.send_reminder_if_due(lock_subject(appointment))
    db.session.commit()


@shared_task(name="enqueue_ended_appointments")
def enqueue_ended_appointments() -> None:
    now = get_current_time()
    # The condition on `start` selects the index.
    statement = select(Appointment.id).where(Appointment.start < now, Appointment.end <= now)
    requeue_rows("complete_appointment", statement.filter_by(status=AppointmentStatus.CONFIRMED))
    db.session.commit()


@shared_task(name="complete_appointment")
def complete_appointment(appointment_id: UUID) -> None:
    if appointment := db.session.get(Appointment, appointment_id):
        complete_if_ended(lock_subject(appointment))
    db.session.commit()
