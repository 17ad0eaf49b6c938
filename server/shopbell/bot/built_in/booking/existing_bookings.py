"""The replies about an appointment that the customer already has."""

from shopbell.bot.booking.appointments import AppointmentInfo
from shopbell.bot.booking.state import BookingQuestion
from shopbell.bot.booking.tools import BookingTools
from shopbell.bot.built_in.booking.agreement import agrees_to_cancellation, read_answer
from shopbell.bot.built_in.booking.cues import DIALOG_TOPIC, Cue
from shopbell.bot.built_in.booking.message import BookingMessage, parse_message
from shopbell.bot.built_in.booking.preferences import update_preferences
from shopbell.bot.built_in.booking.scheduling import schedule_target
from shopbell.bot.built_in.booking.targets import (
    filter_by_last_message,
    filter_by_same_day,
    find_appointment_candidates,
    select_cancelled_appointments,
)
from shopbell.bot.built_in.booking.texts import render_answer
from shopbell.bot.built_in.turn import (
    Answer,
    DialogTurn,
    join_answers,
)
from shopbell.models.conversation import AttentionReason
from shopbell.services.payments.lifecycle import render_payment_request


def move_appointment(message: BookingMessage, booking: BookingTools, turn: DialogTurn) -> Answer:
    if names_other_service(message, booking):
        booking.end_dialog()
        turn.tools.request_handoff(AttentionReason.UNSURE)
        return Answer(turn.render_text("appointments.not_changeable"))
    is_choice = booking.is_pending(BookingQuestion.APPOINTMENT_TO_MOVE)
    names_current_time = is_choice or message.has_cue(Cue.OWN_APPOINTMENT)
    candidates = find_appointment_candidates(message, booking, names_current_time)
    if len(candidates) != 1:
        if not is_choice:
            update_preferences(message, booking)
        return ask_for_appointment(BookingQuestion.APPOINTMENT_TO_MOVE, message, booking, turn)

    [appointment] = candidates
    is_introduced = booking.state.appointment_id == appointment.id
    booking.state.appointment_id, booking.state.option_ids = appointment.id, []
    if is_choice:
        # Its day and time name the appointment, not the destination.
        message = parse_message("", turn)
    text = schedule_target(appointment, message, booking)
    if is_introduced:
        return Answer(text)
    # The customer can assume that the other appointments of that day move too.
    sentences = [
        booking.render_appointment("booking.unchanged", item)
        for item in filter_by_same_day(booking, appointment)
        if item != appointment
    ]
    if appointment.service_name not in text:
        is_absent = read_answer(message, turn.lexicon.language) is False
        key = f"{DIALOG_TOPIC}.{'absence' if is_absent else 'move_introduction'}"
        sentences.append(booking.render_appointment(key, appointment))
    return Answer(" ".join([*sentences, text]))


def names_other_service(message: BookingMessage, booking: BookingTools) -> bool:
    """A move keeps its service. Beside a time, a partial name ("kids are ill") is no request."""
    booked_names = {appointment.service_name for appointment in booking.appointments}
    is_about_time = message.time.token_indexes or message.has_cue(Cue.ABSENCE)
    return bool(booked_names) and any(
        booked_names.isdisjoint(service.name for service in mention.candidates)
        for mention in message.mentions.items
        if mention.is_full_name or not is_about_time
    )


def cancel_appointments(message: BookingMessage, booking: BookingTools, turn: DialogTurn) -> Answer:
    appointments = select_cancelled_appointments(message, booking)
    if not appointments:
        return ask_for_appointment(BookingQuestion.APPOINTMENT_TO_CANCEL, message, booking, turn)
    is_agreed = agrees_to_cancellation(message, turn.lexicon.language)
    if len(appointments) == 1:
        return Answer(booking.cancel_appointment(appointments[0], is_agreed))
    read_back = render_appointment_list("ask_cancel_all", appointments, booking, turn)
    return Answer(booking.cancel_appointments(appointments, read_back, is_agreed))


def render_appointment_list(
    heading: str, appointments: list[AppointmentInfo], booking: BookingTools, turn: DialogTurn
) -> str:
    key = f"{DIALOG_TOPIC}.appointment_option"
    lines = [booking.render_appointment(key, appointment) for appointment in appointments]
    return "\n".join([render_answer(heading, turn).text, *lines])


def ask_for_appointment(
    name: BookingQuestion, message: BookingMessage, booking: BookingTools, turn: DialogTurn
) -> Answer:
    if not booking.appointments:
        return report_missing_appointment(booking, turn)
    booking.state.option_ids = [str(appointment.id) for appointment in booking.appointments]
    text = render_appointment_list(f"ask_{name}", booking.appointments, booking, turn)
    question = Answer(booking.ask_question(name, text))
    notices = [render_answer("one_at_a_time", turn)] if message.has_cue(Cue.EVERY) else []
    return join_answers([*notices, question])


def report_missing_appointment(booking: BookingTools, turn: DialogTurn) -> Answer:
    """The customer may have booked by phone or on another channel, which only the owner sees."""
    booking.end_dialog()
    return join_answers([render_answer("no_appointment", turn), turn.forward_to_owner()])


def show_status(message: BookingMessage, booking: BookingTools, turn: DialogTurn) -> Answer:
    if not booking.appointments:
        return report_missing_appointment(booking, turn)
    instructions = turn.context.business.payment_instructions
    lines = []
    for appointment in booking.appointments:
        name = "status_unpaid" if appointment.is_unpaid else "status_confirmed"
        lines.append(booking.render_appointment(f"{DIALOG_TOPIC}.{name}", appointment))
        if appointment.is_unpaid and instructions and not appointment.has_receipt_to_check:
            price, currency = appointment.price, appointment.currency
            lines.append(render_payment_request(turn.localizer, price, currency, instructions))
    has_other_request = message.unknown_words and not message.has_cue(Cue.STATUS, Cue.PAYMENT)
    if has_other_request or (message.has_cue(Cue.DEFERRAL) and not message.is_question):
        lines.append(turn.forward_to_owner().text)
    return Answer("\n".join(lines))


def acknowledge_attendance(
    message: BookingMessage, booking: BookingTools, turn: DialogTurn
) -> Answer:
    announced_appointment = (filter_by_last_message(booking) or booking.appointments)[0]
    appointment = filter_by_same_day(booking, announced_appointment)[0]
    if appointment.is_unpaid:
        return render_answer("awaiting_payment", turn)
    return Answer(booking.render_appointment(f"{DIALOG_TOPIC}.attendance", appointment))


def report_delay(message: BookingMessage, booking: BookingTools, turn: DialogTurn) -> Answer:
    turn.tools.request_handoff(AttentionReason.UNSURE)
    return render_answer("delay", turn)
