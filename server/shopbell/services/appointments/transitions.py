"""Every change of an appointment's status or time. Callers hold the locks of lock_subject."""

from datetime import datetime
from zoneinfo import ZoneInfo

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.errors import ConflictError
from shopbell.core.owner_text import OwnerText
from shopbell.models.appointment import Appointment, AppointmentCancelReason, AppointmentStatus
from shopbell.models.notification import NotificationType
from shopbell.models.payment import PaymentStatus
from shopbell.services.appointments import announcements
from shopbell.services.appointments.local_times import convert_to_utc
from shopbell.services.appointments.slots import build_move_search, resolve_slot
from shopbell.services.display_names import APPOINTMENT_STATUS_NAMES
from shopbell.services.google.calendar_events import request_event_update
from shopbell.services.payments.lifecycle import PAYMENT_TIMEOUT, close_payment, set_due_time
from shopbell.services.records import lock_business

NEXT_STATUSES: dict[AppointmentStatus, list[AppointmentStatus]] = {
    AppointmentStatus.PENDING_PAYMENT: [AppointmentStatus.CONFIRMED, AppointmentStatus.CANCELLED],
    AppointmentStatus.CONFIRMED: [AppointmentStatus.COMPLETED, AppointmentStatus.CANCELLED],
    AppointmentStatus.CANCELLED: [],
    AppointmentStatus.COMPLETED: [],
}


def list_next_statuses(appointment: Appointment) -> list[AppointmentStatus]:
    if appointment.status is AppointmentStatus.CANCELLED and appointment.has_receipt_to_check:
        return [AppointmentStatus.CONFIRMED]
    return NEXT_STATUSES[appointment.status]


def check_transition(appointment: Appointment, status: AppointmentStatus) -> None:
    if status not in list_next_statuses(appointment):
        message = OwnerText(
            "You can't do that: this appointment is {status}.",
            status=APPOINTMENT_STATUS_NAMES[appointment.status],
        )
        raise ConflictError("invalid_transition", message)


def claim_slot(
    appointment: Appointment, start: datetime, *, by_owner: bool, ignore_hours: bool = False
) -> None:
    # The lock gives a concurrent booking a refusal with alternatives, not a constraint violation.
    lock_business(appointment.business)
    search = build_move_search(appointment, by_owner=by_owner, ignore_hours=ignore_hours)
    slot = resolve_slot(db.session(), search, start)
    appointment.start, appointment.end, appointment.blocked_until = slot


def confirm_appointment(appointment: Appointment, *, ignore_hours: bool = False) -> None:
    """Also reinstates a cancelled appointment whose receipt arrived late, if its slot is free."""
    check_transition(appointment, AppointmentStatus.CONFIRMED)
    if appointment.status is AppointmentStatus.CANCELLED:
        claim_slot(appointment, appointment.start, by_owner=True, ignore_hours=ignore_hours)
    appointment.status, appointment.cancel_reason = AppointmentStatus.CONFIRMED, None
    appointment.scheduled_at = get_current_time()
    close_payment(appointment, PaymentStatus.PAID)
    request_event_update(appointment)
    announcements.send_booking(appointment)
    announcements.publish_appointment(appointment)


def move_appointment(
    appointment: Appointment, start: datetime, *, by_owner: bool, ignore_hours: bool = False
) -> bool:
    """Return False if `start` is the current start. The caller tells the customer."""
    if convert_to_utc(start, ZoneInfo(appointment.business.time_zone)) == appointment.start:
        return False
    claim_slot(appointment, start, by_owner=by_owner, ignore_hours=ignore_hours)
    appointment.scheduled_at, appointment.reminder_sent_at = get_current_time(), None
    if appointment.status is AppointmentStatus.CONFIRMED:
        request_event_update(appointment)
    elif payment := appointment.payment:
        payment.max_due_at = appointment.start
        set_due_time(payment, payment.requested_at + PAYMENT_TIMEOUT)
    announcements.publish_appointment(appointment)
    return True


def cancel_appointment(appointment: Appointment, reason: AppointmentCancelReason) -> None:
    """Tell the customer, unless the customer cancelled: then the bot's reply does."""
    check_transition(appointment, AppointmentStatus.CANCELLED)
    if appointment.status is AppointmentStatus.CONFIRMED:
        request_event_update(appointment)
    appointment.status, appointment.cancel_reason = AppointmentStatus.CANCELLED, reason
    close_payment(appointment, PaymentStatus.CANCELLED)
    announcements.publish_appointment(appointment)
    if reason is not AppointmentCancelReason.CUSTOMER:
        announcements.send_cancellation(appointment)
    if reason is not AppointmentCancelReason.OWNER:
        announcements.notify_booking(appointment, NotificationType.BOOKING_CANCELLED)


def expire_appointment(appointment: Appointment) -> None:
    cancel_appointment(appointment, AppointmentCancelReason.EXPIRED)


def complete_if_ended(appointment: Appointment) -> None:
    if appointment.status is AppointmentStatus.CONFIRMED and appointment.end <= get_current_time():
        appointment.status = AppointmentStatus.COMPLETED
        announcements.publish_appointment(appointment)
