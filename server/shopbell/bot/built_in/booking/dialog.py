"""The built-in engine's dialog that books, moves and cancels appointments."""

from shopbell.bot.booking.dialog import allows_bookings
from shopbell.bot.booking.state import MAX_NOTE_LENGTH, BookingQuestion, BookingState
from shopbell.bot.booking.texts import render_service
from shopbell.bot.booking.tools import BookingTools
from shopbell.bot.built_in.booking.agreement import agrees_to_cancellation
from shopbell.bot.built_in.booking.goals import Goal, select_goal
from shopbell.bot.built_in.booking.message import DIALOG_TOPIC, BookingMessage, Cue, parse_message
from shopbell.bot.built_in.booking.preferences import update_preferences
from shopbell.bot.built_in.booking.scheduling import schedule_target
from shopbell.bot.built_in.booking.side_questions import split_burst
from shopbell.bot.built_in.booking.targets import (
    find_appointment_candidates,
    find_service_candidates,
)
from shopbell.bot.built_in.clauses import RequestText
from shopbell.bot.built_in.request import parse_request
from shopbell.bot.built_in.service_text import describe_services
from shopbell.bot.built_in.turn import (
    MAX_REMINDER_COUNT,
    Answer,
    DialogReply,
    DialogTurn,
    join_answers,
)
from shopbell.services.localization import load_topic
from shopbell.services.payments.lifecycle import render_payment_request

MAX_ANSWER_WORD_COUNT = 6


def answer_booking(text: str, turn: DialogTurn) -> DialogReply | None:
    if not (allows_bookings(turn.tools) and load_topic(turn.context.language, DIALOG_TOPIC)):
        return None
    booking = BookingTools(turn.tools)
    booking.localizer = turn.localizer
    burst = split_burst(text, turn)
    message = burst.message
    goal = select_goal(message, booking, turn)
    if goal is None:
        return repeat_question(text, booking, turn)
    # The request handlers describe these services, so the dialog must not.
    if side_services := parse_message(burst.side_text, turn).mentions.services:
        turn.remember_products(list(side_services))
    booking.state.reminder_count = 0
    booking.state.note = f"{booking.state.note} {burst.note}".strip()[:MAX_NOTE_LENGTH]
    return DialogReply(GOAL_HANDLERS[goal](message, booking, turn), burst.side_text)


def names_booking(text: str, turn: DialogTurn) -> bool:
    if not turn.tools.service_index.services:
        return False
    message = parse_message(text, turn)
    has_cue = message.has_cue(Cue.APPOINTMENT, Cue.OWN_APPOINTMENT)
    return has_cue or bool(message.mentions.services)


def repeat_question(text: str, booking: BookingTools, turn: DialogTurn) -> DialogReply | None:
    question = booking.question
    if question is None or booking.state.reminder_count >= MAX_REMINDER_COUNT:
        return None
    booking.state.reminder_count += 1
    booking.ask_question(BookingQuestion(question.name), question.text)
    is_first_attempt = booking.state.reminder_count == 1
    if is_first_attempt and is_unclear_answer(text, turn):
        answer = join_answers([render_answer("not_understood", turn), Answer(question.text)])
        return DialogReply(answer, is_reminder=True)
    return DialogReply(Answer(question.text), text, is_reminder=True)


def is_unclear_answer(text: str, turn: DialogTurn) -> bool:
    """True for a few words that no request handler would understand either."""
    request = parse_request(RequestText(text), turn)
    is_request = request.is_question or request.intents or request.topics or request.products
    return 0 < len(request.words) <= MAX_ANSWER_WORD_COUNT and not is_request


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
    is_agreed = agrees_to_cancellation(message, turn.lexicon.language)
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
    instructions = turn.context.business.payment_instructions
    lines = []
    for appointment in booking.appointments:
        name = "status_unpaid" if appointment.is_unpaid else "status_confirmed"
        lines.append(booking.render_appointment(f"{DIALOG_TOPIC}.{name}", appointment))
        if appointment.is_unpaid and instructions and not appointment.has_receipt_to_check:
            price, currency = appointment.price, appointment.currency
            lines.append(render_payment_request(turn.localizer, price, currency, instructions))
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
