"""The built-in engine's dialog that books, moves and cancels appointments."""

from shopbell.bot.booking.dialog import allows_bookings
from shopbell.bot.booking.state import MAX_NOTE_LENGTH, BookingQuestion, BookingState
from shopbell.bot.booking.texts import render_service
from shopbell.bot.booking.tools import BookingTools
from shopbell.bot.built_in.booking.goals import Goal, is_qualified, read_answer, select_goal
from shopbell.bot.built_in.booking.message import DIALOG_TOPIC, BookingMessage, Cue, parse_message
from shopbell.bot.built_in.booking.scheduling import schedule_target, update_preferences
from shopbell.bot.built_in.booking.side_questions import split_burst
from shopbell.bot.built_in.booking.targets import (
    find_appointment_candidates,
    find_service_candidates,
)
from shopbell.bot.built_in.service_text import describe_services
from shopbell.bot.built_in.turn import Answer, DialogReply, DialogTurn, join_answers
from shopbell.models.appointment import AppointmentStatus
from shopbell.services.localization import load_topic

MAX_REMINDER_COUNT = 2


def answer_booking(text: str, turn: DialogTurn) -> DialogReply | None:
    if not (allows_bookings(turn.tools) and load_topic(turn.context.language, DIALOG_TOPIC)):
        return None
    booking = BookingTools(turn.tools)
    booking.localizer = turn.localizer
    burst = split_burst(text, turn)
    message = burst.message
    goal = select_goal(message, booking, turn)
    if goal is None:
        return repeat_question(text, booking)
    booking.state.reminder_count = 0
    booking.state.note = f"{booking.state.note} {burst.note}".strip()[:MAX_NOTE_LENGTH]
    return DialogReply(GOAL_HANDLERS[goal](message, booking, turn), burst.side_text)


def names_booking(text: str, turn: DialogTurn) -> bool:
    if not turn.tools.service_index.services:
        return False
    message = parse_message(text, turn)
    has_cue = message.has_cue(Cue.APPOINTMENT, Cue.OWN_APPOINTMENT)
    return has_cue or bool(message.mentions.services)


def repeat_question(text: str, booking: BookingTools) -> DialogReply | None:
    question = booking.question
    if question is None or booking.state.reminder_count >= MAX_REMINDER_COUNT:
        return None
    booking.state.reminder_count += 1
    booking.ask_question(BookingQuestion(question.name), question.text)
    return DialogReply(Answer(question.text), text, is_reminder=True)


def render_answer(name: str, turn: DialogTurn) -> Answer:
    return Answer(turn.render_text(f"{DIALOG_TOPIC}.{name}"))


def book_service(message: BookingMessage, booking: BookingTools, turn: DialogTurn) -> Answer:
    if booking.state.appointment_id:
        booking.state = BookingState()
    state = booking.state
    services = find_service_candidates(message, booking, turn)
    if not (services and turn.tools.service_index.weekly_hours):
        return turn.forward_to_owner()
    answers = [render_answer("one_person", turn)] if message.has_cue(Cue.GROUP) else []
    if len(services) > 1:
        update_preferences(message, booking)
        state.service_id, state.offered_starts = None, []
        option_ids = [service.id for service in services]
        is_listed, state.option_ids = state.option_ids == option_ids, option_ids
        name = "ask_first_service" if message.mentions.is_exact else "ask_service"
        question = booking.ask_question(BookingQuestion.SERVICE, render_answer(name, turn).text)
        options = Answer(question) if is_listed else describe_services(services, turn, question)
        return join_answers([*answers, options])

    [service] = services
    is_described = service.id in (state.service_id, *turn.state.referent.product_ids)
    state.service_id, state.option_ids = service.id, []
    text = schedule_target(service, message, booking)
    turn.remember_products([service])
    if not (
        is_described or message.time.times or message.time.is_impossible or service.name in text
    ):
        answers.append(Answer(render_service(turn.localizer, service)))
    return join_answers([*answers, Answer(text, [service.source])])


def move_appointment(message: BookingMessage, booking: BookingTools, turn: DialogTurn) -> Answer:
    named_services = {service.name for service in message.mentions.services}
    booked_services = {appointment.service_name for appointment in booking.appointments}
    if message.mentions.is_exact and booked_services and not named_services <= booked_services:
        # A move keeps its service.
        return turn.forward_to_owner()
    is_choice = booking.is_pending(BookingQuestion.APPOINTMENT_TO_MOVE)
    names_current_time = is_choice or message.has_cue(Cue.OWN_APPOINTMENT)
    candidates = find_appointment_candidates(message, booking, names_current_time)
    if len(candidates) != 1:
        if not is_choice:
            update_preferences(message, booking)
        return ask_for_appointment(BookingQuestion.APPOINTMENT_TO_MOVE, booking, turn)

    [appointment] = candidates
    is_introduced = booking.state.appointment_id == appointment.id
    booking.state.appointment_id, booking.state.option_ids = appointment.id, []
    if is_choice:
        # Its day and time name the appointment, not the destination.
        message = parse_message("", turn)
    text = schedule_target(appointment, message, booking)
    if is_introduced or appointment.service_name in text:
        return Answer(text)
    name = "absence" if message.has_cue(Cue.ABSENCE) else "move_introduction"
    return Answer(f"{booking.render_appointment(f'{DIALOG_TOPIC}.{name}', appointment)} {text}")


def cancel_appointment(message: BookingMessage, booking: BookingTools, turn: DialogTurn) -> Answer:
    candidates = find_appointment_candidates(message, booking, names_current_time=True)
    if len(candidates) != 1:
        return ask_for_appointment(BookingQuestion.APPOINTMENT_TO_CANCEL, booking, turn)
    is_repeated = message.has_cue(Cue.CANCEL) and not is_qualified(message, turn.lexicon.language)
    is_agreed = is_repeated or read_answer(message, turn.lexicon.language) is True
    return Answer(booking.cancel_appointment(candidates[0], is_agreed))


def ask_for_appointment(name: BookingQuestion, booking: BookingTools, turn: DialogTurn) -> Answer:
    if not booking.appointments:
        return report_missing_appointment(booking, turn)
    booking.state.option_ids = [str(appointment.id) for appointment in booking.appointments]
    lines = [
        booking.render_appointment(f"{DIALOG_TOPIC}.appointment_option", appointment)
        for appointment in booking.appointments
    ]
    question = render_answer(f"ask_{name}", turn).text
    return Answer(booking.ask_question(name, "\n".join([question, *lines])))


def report_missing_appointment(booking: BookingTools, turn: DialogTurn) -> Answer:
    """The customer may have booked by phone or on another channel, which only the owner sees."""
    booking.end_dialog()
    return join_answers([render_answer("no_appointment", turn), turn.forward_to_owner()])


def show_status(message: BookingMessage, booking: BookingTools, turn: DialogTurn) -> Answer:
    if not booking.appointments:
        return report_missing_appointment(booking, turn)
    lines = []
    for appointment in booking.appointments:
        is_confirmed = appointment.status is AppointmentStatus.CONFIRMED
        name = "status_confirmed" if is_confirmed else "status_unpaid"
        lines.append(booking.render_appointment(f"{DIALOG_TOPIC}.{name}", appointment))
    return Answer("\n".join(lines))


def abandon_dialog(message: BookingMessage, booking: BookingTools, turn: DialogTurn) -> Answer:
    booking.end_dialog()
    for appointment in booking.appointments:
        if appointment.id == booking.state.appointment_id:
            return Answer(booking.render_appointment("booking.unchanged", appointment))
    is_new_booking = booking.state.service_id or booking.is_pending(BookingQuestion.SERVICE)
    return render_answer("not_booked" if is_new_booking else "not_changed", turn)


GOAL_HANDLERS = {
    Goal.BOOK: book_service,
    Goal.RESCHEDULE: move_appointment,
    Goal.CANCEL: cancel_appointment,
    Goal.SHOW_STATUS: show_status,
    Goal.ABANDON: abandon_dialog,
}
