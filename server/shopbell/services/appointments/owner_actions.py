"""Appointment changes that the owner requests through the API."""

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.errors import ConflictError
from shopbell.core.owner_text import OwnerText
from shopbell.models.appointment import (
    OPEN_STATUSES,
    Appointment,
    AppointmentCancelReason,
    AppointmentStatus,
)
from shopbell.models.business import Business
from shopbell.schemas.appointments import AppointmentRequest, AppointmentUpdateRequest
from shopbell.services.appointments import announcements, transitions
from shopbell.services.appointments.creation import build_appointment, save_appointment
from shopbell.services.appointments.errors import BookingRefusal, BookingRefusedError
from shopbell.services.google.calendar_events import request_event_update
from shopbell.services.payments.errors import MissingInstructionsError
from shopbell.services.payments.lifecycle import PAYMENT_TIMEOUT, set_due_time
from shopbell.services.payments.locks import lock_customer, lock_subject
from shopbell.services.records import lock_business, select_owned


def create_manual_appointment(business: Business, request: AppointmentRequest) -> Appointment:
    customer = lock_customer(business, request.contact_id, request.customer_name)
    lock_business(business)
    same_request = select_owned(Appointment, business).filter_by(client_id=request.client_id)
    if request.client_id and (existing_appointment := db.session.scalar(same_request)):
        return existing_appointment

    appointment = build_appointment(
        db.session(),
        business.id,
        request.service_id,
        request.start,
        by_owner=True,
        ignore_hours=request.ignore_hours,
    )
    if not request.is_paid:
        check_payable_before_start(appointment)
    appointment.client_id, appointment.note = request.client_id, request.note
    appointment.contact, appointment.conversation, appointment.walk_in_name = customer
    save_appointment(appointment)
    if request.is_paid and appointment.status is AppointmentStatus.PENDING_PAYMENT:
        transitions.confirm_appointment(appointment)
    else:
        announcements.send_booking(appointment)
    return appointment


def update_appointment(appointment: Appointment, request: AppointmentUpdateRequest) -> None:
    """Requesting the current status or start changes nothing, so a repeat sends no notice."""
    lock_subject(appointment)
    changes = request.get_changes()
    status = AppointmentStatus(changes.get("status", appointment.status))
    if "start" in changes and status not in OPEN_STATUSES:
        raise BookingRefusedError(BookingRefusal.NOT_CHANGEABLE)
    if "note" in changes:
        set_note(appointment, request.note)
    has_moved = "start" in changes and transitions.move_appointment(
        appointment, request.start, by_owner=True, ignore_hours=request.ignore_hours
    )
    if status is appointment.status:
        if has_moved:
            check_payable_before_start(appointment)
            announcements.send_rescheduling(appointment)
    elif status is AppointmentStatus.CONFIRMED:
        transitions.confirm_appointment(appointment, ignore_hours=request.ignore_hours)
    else:
        transitions.cancel_appointment(appointment, AppointmentCancelReason.OWNER)


def check_payable_before_start(appointment: Appointment) -> None:
    """An unpaid appointment expires at its start, so one in the past would be cancelled at once."""
    is_unpaid = appointment.status is AppointmentStatus.PENDING_PAYMENT
    if is_unpaid and appointment.start < get_current_time():
        raise ConflictError(
            BookingRefusal.SLOT_PAST,
            OwnerText(
                "That time has passed. Mark the appointment as paid, or choose a later time."
            ),
        )


def set_note(appointment: Appointment, note: str) -> None:
    appointment.note = note
    if appointment.status is AppointmentStatus.CONFIRMED:
        request_event_update(appointment)
    announcements.publish_appointment(appointment)


def can_request_payment(appointment: Appointment) -> bool:
    return appointment.conversation_id is not None and appointment.payment_due_at is not None


def request_payment(appointment: Appointment) -> None:
    """Send the payment request and restart its timeout."""
    payment = lock_subject(appointment).payment
    if payment is None or not can_request_payment(appointment):
        raise ConflictError(
            "payment_not_due", OwnerText("This appointment isn't waiting for a payment.")
        )
    if not appointment.business.payment_instructions:
        raise MissingInstructionsError
    payment.requested_at = get_current_time()
    set_due_time(payment, payment.requested_at + PAYMENT_TIMEOUT)
    announcements.send_booking(appointment)
    announcements.publish_appointment(appointment)
