"""Selection of the services and appointments that a message is about."""

from collections.abc import Sequence
from datetime import date, time

from shopbell.bot.booking.appointments import AppointmentInfo
from shopbell.bot.booking.dialog import BookingDialog
from shopbell.bot.booking.state import BookingQuestion
from shopbell.bot.booking.texts import format_local_starts
from shopbell.bot.built_in.booking.cues import Cue
from shopbell.bot.built_in.booking.message import BookingMessage
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.language.answers import select_by_position
from shopbell.bot.retrieval.services import ServiceInfo
from shopbell.models.message import MessageAuthor


def list_services(service_ids: Sequence[str], turn: DialogTurn) -> list[ServiceInfo]:
    return turn.tools.service_index.list_services(service_ids)


def find_appointment_candidates(
    message: BookingMessage, dialog: BookingDialog, names_current_time: bool
) -> list[AppointmentInfo]:
    """`names_current_time` is false if the time in `message` can be a move's destination."""
    request, state = message.time, dialog.state
    service_names = {service.name for service in message.mentions.services}
    candidates = dialog.appointments
    filters = [
        [item for item in candidates if item.service_name in service_names],
        filter_by_start(dialog, request.rejected_days, request.rejected_times),
        filter_by_start(dialog, request.days, request.times) if names_current_time else [],
        select_by_position(list_options(dialog), message.position),
        [item for item in candidates if item.id == state.appointment_id],
        filter_by_last_message(dialog),
    ]
    for matches in filters:
        candidates = [item for item in candidates if item in matches] or candidates
    return candidates


def select_cancelled_appointments(
    message: BookingMessage, dialog: BookingDialog
) -> list[AppointmentInfo]:
    """Return [] if the bot must ask. Without a name or time, select a day's appointments."""
    listed_appointments, mentions = list_options(dialog), message.mentions.items
    is_specific = mentions or message.time.times or message.position
    means_all = message.has_cue(Cue.EVERY) or dialog.is_pending(
        BookingQuestion.CONFIRM_CANCELLATION
    )
    if means_all and not (is_specific or message.time.days):
        return listed_appointments or dialog.appointments
    candidates = find_appointment_candidates(message, dialog, names_current_time=True)
    if is_specific or not candidates:
        return candidates if len(candidates) <= max(len(mentions), 1) else []
    day_appointments = filter_by_same_day(dialog, candidates[0])
    return day_appointments if set(candidates) <= set(day_appointments) else []


def list_options(dialog: BookingDialog) -> list[AppointmentInfo]:
    return [item for item in dialog.appointments if str(item.id) in dialog.state.option_ids]


def filter_by_same_day(
    dialog: BookingDialog, appointment: AppointmentInfo
) -> list[AppointmentInfo]:
    return filter_by_start(dialog, [dialog.get_local_start(appointment).date()], [])


def filter_by_start(
    dialog: BookingDialog, days: Sequence[date], times: Sequence[time]
) -> list[AppointmentInfo]:
    return [
        appointment
        for appointment in dialog.appointments
        if (not days or dialog.get_local_start(appointment).date() in days)
        and (not times or dialog.get_local_start(appointment).time() in times)
    ]


def filter_by_last_message(dialog: BookingDialog) -> list[AppointmentInfo]:
    """After a reminder or a confirmation, "it" is the appointment whose time that message has."""
    texts = [
        message.text or ""
        for message in dialog.context.history
        if message.author is not MessageAuthor.CUSTOMER
    ]
    return [
        appointment
        for appointment in dialog.appointments
        for text in texts[-1:]
        if format_local_starts(dialog.localizer, [dialog.get_local_start(appointment)]) in text
    ]
