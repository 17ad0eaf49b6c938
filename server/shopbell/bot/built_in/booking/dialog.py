"""The built-in engine's dialog that books, moves and cancels appointments."""

from shopbell.bot.booking.dialog import allows_bookings
from shopbell.bot.booking.state import MAX_NOTE_LENGTH, BookingQuestion
from shopbell.bot.booking.tools import BookingTools
from shopbell.bot.built_in.booking import existing_bookings, new_bookings
from shopbell.bot.built_in.booking.cues import DIALOG_TOPIC, Cue
from shopbell.bot.built_in.booking.goal_selection import select_goal
from shopbell.bot.built_in.booking.goals import Goal
from shopbell.bot.built_in.booking.message import BookingMessage, parse_message
from shopbell.bot.built_in.booking.preferences import load_discussed_days
from shopbell.bot.built_in.booking.side_questions import split_burst
from shopbell.bot.built_in.booking.texts import render_answer
from shopbell.bot.built_in.clauses import RequestText
from shopbell.bot.built_in.request import parse_request
from shopbell.bot.built_in.turn import (
    MAX_REMINDER_COUNT,
    Answer,
    DialogReply,
    DialogTurn,
    join_answers,
)
from shopbell.services.localization import load_topic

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
    if booking.question is None:
        booking.state.days = load_discussed_days(turn)
    booking.state.reminder_count = 0
    if goal is Goal.BOOK:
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
    booking.renew_question()
    is_first_attempt = booking.state.reminder_count == 1
    if is_first_attempt and is_unclear_answer(text, turn):
        answer = join_answers([render_answer("not_understood", turn), Answer(question.text)])
        return DialogReply(answer, is_reminder=True)
    has_fresh_offer = is_first_attempt and booking.is_pending(BookingQuestion.SLOT)
    reminder = (
        render_answer("ask_slot_again", turn)
        if has_fresh_offer and len(booking.state.offered_starts) > 1
        else Answer(question.text)
    )
    return DialogReply(reminder, text, is_reminder=True)


def is_unclear_answer(text: str, turn: DialogTurn) -> bool:
    """True for a few words that no request handler would understand either."""
    request = parse_request(RequestText(text), turn)
    is_request = request.is_question or request.intents or request.topics or request.products
    return 0 < len(request.words) <= MAX_ANSWER_WORD_COUNT and not is_request


def forward_request(message: BookingMessage, booking: BookingTools, turn: DialogTurn) -> Answer:
    booking.end_dialog()
    return turn.forward_to_owner()


def defer_dialog(message: BookingMessage, booking: BookingTools, turn: DialogTurn) -> Answer:
    """Keep the question pending, but stop repeating it."""
    booking.state.reminder_count = MAX_REMINDER_COUNT
    booking.renew_question()
    return render_answer("deferred", turn)


def abandon_dialog(message: BookingMessage, booking: BookingTools, turn: DialogTurn) -> Answer:
    booking.end_dialog()
    for appointment in booking.appointments:
        if appointment.id == booking.state.appointment_id:
            return Answer(booking.render_appointment("booking.unchanged", appointment))
    is_new_booking = booking.state.service_id or booking.is_pending(BookingQuestion.SERVICE)
    return render_answer("not_booked" if is_new_booking else "not_changed", turn)


GOAL_HANDLERS = {
    Goal.BOOK: new_bookings.book_services,
    Goal.RESCHEDULE: existing_bookings.move_appointment,
    Goal.CANCEL: existing_bookings.cancel_appointments,
    Goal.SHOW_STATUS: existing_bookings.show_status,
    Goal.ACKNOWLEDGE_ATTENDANCE: existing_bookings.acknowledge_attendance,
    Goal.REPORT_DELAY: existing_bookings.report_delay,
    Goal.FORWARD: forward_request,
    Goal.DEFER: defer_dialog,
    Goal.ABANDON: abandon_dialog,
}
