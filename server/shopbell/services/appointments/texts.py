"""Customer-facing texts about an appointment."""

from collections.abc import Sequence
from datetime import datetime
from itertools import groupby
from zoneinfo import ZoneInfo

from babel.dates import format_date, format_time

from shopbell.models.appointment import Appointment, AppointmentStatus
from shopbell.models.message_details import MessageTemplate, TemplateName
from shopbell.services.appointments.errors import BookingRefusedError, SlotUnavailableError
from shopbell.services.localization import Localizer
from shopbell.services.payments.lifecycle import render_payment_request


def format_starts(localizer: Localizer, starts: Sequence[datetime], time_zone: str) -> str:
    """Render chronological `starts` with their weekday and date, one day a line."""
    locale = localizer.date_language
    local_starts = [start.astimezone(ZoneInfo(time_zone)) for start in starts]
    return "\n".join(
        localizer.render_text(
            "appointments.date_time",
            date=format_date(day, "full", locale),
            time=localizer.format_list(
                [format_time(start, "short", locale=locale) for start in day_starts], "or"
            ),
        )
        for day, day_starts in groupby(local_starts, key=datetime.date)
    )


def build_values(localizer: Localizer, appointment: Appointment) -> dict[str, str]:
    time = format_starts(localizer, [appointment.start], appointment.business.time_zone)
    return {"service": appointment.service_name, "time": time}


def render_appointment_text(localizer: Localizer, appointment: Appointment, key: str) -> str:
    return localizer.render_text(f"appointments.{key}", **build_values(localizer, appointment))


def render_booking(localizer: Localizer, appointment: Appointment) -> str:
    """Render the confirmation, the payment request, or that the owner will send that request."""
    if appointment.status is AppointmentStatus.CONFIRMED:
        return render_appointment_text(localizer, appointment, "confirmed")
    instructions = appointment.business.payment_instructions
    if not instructions:
        return render_appointment_text(localizer, appointment, "forwarded")
    request = render_payment_request(
        localizer, appointment.price, appointment.currency, instructions
    )
    return f"{render_appointment_text(localizer, appointment, 'reserved')}\n\n{request}"


def render_rescheduling(localizer: Localizer, appointment: Appointment) -> str:
    is_confirmed = appointment.status is AppointmentStatus.CONFIRMED
    key = "rescheduled" if is_confirmed else "reserved"
    return render_appointment_text(localizer, appointment, key)


def render_refusal(localizer: Localizer, error: BookingRefusedError) -> str:
    text = localizer.render_text(f"appointments.{error.code}")
    if not isinstance(error, SlotUnavailableError):
        return text
    key = "appointments.alternatives" if error.alternatives else "appointments.no_alternatives"
    times = format_starts(localizer, error.alternatives, error.time_zone.key)
    return f"{text}\n{localizer.render_text(key, times=times)}"


def build_template(
    localizer: Localizer, name: TemplateName, values: dict[str, str]
) -> MessageTemplate:
    return MessageTemplate(name=name, language=localizer.template_language, parameters=values)
