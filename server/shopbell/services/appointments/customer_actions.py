"""A customer's chat commands. The caller holds the conversation's lock and sends the reply."""

from datetime import datetime
from uuid import UUID

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.appointment import OPEN_STATUSES, Appointment, AppointmentCancelReason
from shopbell.models.conversation import Conversation
from shopbell.models.notification import NotificationType
from shopbell.services.appointments import transitions
from shopbell.services.appointments.announcements import notify_booking
from shopbell.services.appointments.creation import build_appointment, save_appointment
from shopbell.services.appointments.errors import BookingRefusal, BookingRefusedError
from shopbell.services.appointments.queries import list_open_appointments
from shopbell.services.connections.channels import get_capabilities
from shopbell.services.records import lock_business, lock_record

MAX_OPEN_APPOINTMENTS = 3


def book_appointment(
    conversation: Conversation, service_id: UUID, start: datetime, note: str = ""
) -> Appointment:
    if not get_capabilities(conversation.channel).allows_orders:
        raise BookingRefusedError(BookingRefusal.BOOKINGS_NOT_ALLOWED)
    lock_business(conversation.business)
    if len(list_open_appointments(db.session(), conversation.contact_id)) >= MAX_OPEN_APPOINTMENTS:
        raise BookingRefusedError(BookingRefusal.TOO_MANY_BOOKINGS)
    appointment = build_appointment(db.session(), conversation.business_id, service_id, start)
    appointment.contact, appointment.conversation = conversation.contact, conversation
    appointment.note = note
    save_appointment(appointment)
    notify_booking(appointment, NotificationType.NEW_BOOKING)
    return appointment


def reschedule_appointment(
    conversation: Conversation, appointment_id: UUID, start: datetime
) -> Appointment:
    appointment = lock_upcoming_appointment(conversation, appointment_id)
    if transitions.move_appointment(appointment, start, by_owner=False):
        notify_booking(appointment, NotificationType.BOOKING_RESCHEDULED)
    return appointment


def cancel_appointment(conversation: Conversation, appointment_id: UUID) -> Appointment:
    appointment = lock_upcoming_appointment(conversation, appointment_id)
    # Cancelling would reject a receipt that the owner has not seen.
    if appointment.has_receipt_to_check:
        raise BookingRefusedError(BookingRefusal.NOT_CHANGEABLE)
    transitions.cancel_appointment(appointment, AppointmentCancelReason.CUSTOMER)
    return appointment


def lock_upcoming_appointment(conversation: Conversation, appointment_id: UUID) -> Appointment:
    appointment = lock_record(Appointment, appointment_id)
    if (
        appointment is None
        or appointment.conversation_id != conversation.id
        or appointment.status not in OPEN_STATUSES
        or appointment.start <= get_current_time()
    ):
        raise BookingRefusedError(BookingRefusal.NOT_CHANGEABLE)
    return appointment
