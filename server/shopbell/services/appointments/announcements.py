"""Notices to the customer and events for the owner. Callers hold the locks of lock_subject."""

from collections.abc import Callable

from shopbell.core.clock import get_current_time
from shopbell.core.events import emit_to_owner
from shopbell.models.appointment import Appointment, AppointmentCancelReason, AppointmentStatus
from shopbell.models.message_details import TemplateName
from shopbell.models.notification import NotificationType
from shopbell.schemas.appointments import AppointmentResponse
from shopbell.services.alerting.notifications import notify_owner
from shopbell.services.appointments import texts
from shopbell.services.localization import Localizer
from shopbell.services.messaging.notices import create_localizer, send_notice


def send_booking(appointment: Appointment) -> None:
    send_upcoming_notice(appointment, texts.render_booking)


def send_rescheduling(appointment: Appointment) -> None:
    send_upcoming_notice(appointment, texts.render_rescheduling)


def send_reminder(visit: list[Appointment]) -> None:
    """Send one reminder with the start of `visit` and all of its services."""
    if conversation := visit[0].conversation:
        localizer = create_localizer(conversation)
        names = localizer.format_list([item.service_name for item in visit])
        values = texts.build_values(localizer, visit[0]) | {"service": names}
        text = localizer.render_text("appointments.reminder", **values)
        template = texts.build_template(localizer, TemplateName.APPOINTMENT_REMINDER, values)
        send_notice(conversation, text, template=template)


def send_upcoming_notice(
    appointment: Appointment, render_text: Callable[[Localizer, Appointment], str]
) -> None:
    """Send nothing after the appointment's end. Only a confirmed one may use a template."""
    conversation = appointment.conversation
    if conversation is None or appointment.end <= get_current_time():
        return
    localizer = create_localizer(conversation)
    template = None
    if appointment.status is AppointmentStatus.CONFIRMED:
        values = texts.build_values(localizer, appointment)
        template = texts.build_template(localizer, TemplateName.APPOINTMENT_CONFIRMATION, values)
    send_notice(conversation, render_text(localizer, appointment), template=template)


def send_cancellation(appointment: Appointment) -> None:
    if conversation := appointment.conversation:
        is_expired = appointment.cancel_reason is AppointmentCancelReason.EXPIRED
        key = "expired" if is_expired else "cancelled"
        text = texts.render_appointment_text(create_localizer(conversation), appointment, key)
        send_notice(conversation, text, is_optional=is_expired)


def publish_appointment(appointment: Appointment) -> None:
    """Record that `appointment` changed and send its new state to the owner's phones."""
    appointment.updated_at = get_current_time()
    payload = AppointmentResponse.model_validate(appointment)
    emit_to_owner(appointment.business_id, "appointment.updated", payload)


def notify_booking(appointment: Appointment, notification_type: NotificationType) -> None:
    """Call after publish_appointment, whose `updated_at` identifies the change."""
    notify_owner(
        appointment.business_id,
        notification_type,
        deduplication_key=f"{appointment.id}:{appointment.updated_at.isoformat()}",
        parameters={
            "appointmentId": str(appointment.id),
            "contactName": appointment.customer_name,
            "serviceName": appointment.service_name,
            "start": appointment.start.isoformat(),
            "status": appointment.status,
            "cancelReason": appointment.cancel_reason,
            "isPaid": appointment.is_paid,
        },
        conversation_id=appointment.conversation_id,
    )
