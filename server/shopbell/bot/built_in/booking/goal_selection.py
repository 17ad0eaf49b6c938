"""Selection of what a message asks the booking dialog to do."""

from shopbell.bot.booking.dialog import BookingDialog
from shopbell.bot.booking.state import BookingQuestion
from shopbell.bot.built_in.booking.agreement import read_answer
from shopbell.bot.built_in.booking.cues import Cue
from shopbell.bot.built_in.booking.first_goal import select_first_goal
from shopbell.bot.built_in.booking.goals import Goal
from shopbell.bot.built_in.booking.message import BookingMessage
from shopbell.bot.built_in.booking.notices import (
    answers_announcement,
    is_attendance_notice,
    is_change_interrupted,
    is_delay_notice,
)
from shopbell.bot.built_in.booking.targets import filter_by_start
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.language.answers import parse_yes_no
from shopbell.bot.language.labels import Intent

CANCELLATION_QUESTIONS = (
    BookingQuestion.APPOINTMENT_TO_CANCEL,
    BookingQuestion.CONFIRM_CANCELLATION,
)


def select_goal(message: BookingMessage, dialog: BookingDialog, turn: DialogTurn) -> Goal | None:
    if message.has_cue(Cue.PAYMENT) and any(item.is_unpaid for item in dialog.appointments):
        return Goal.SHOW_STATUS
    if message.has_cue(Cue.WAITING_LIST):
        return Goal.FORWARD
    if is_delay_notice(message, dialog):
        return Goal.REPORT_DELAY
    answer = read_answer(message, turn.lexicon.language)
    if parse_yes_no(message.text, turn.lexicon.language) and is_change_interrupted(dialog):
        return Goal.ABANDON
    if dialog.question is not None:
        return select_answer_goal(message, answer, dialog)
    if is_attendance_notice(message, answer, dialog):
        return Goal.ACKNOWLEDGE_ATTENDANCE
    if message.has_booking_content and (goal := select_first_goal(message, dialog, turn)):
        return goal
    is_plain_no = answer is False and not message.has_cue(
        Cue.ABANDON, Cue.OBJECTION, Cue.COMPLETION
    )
    return Goal.RESCHEDULE if is_plain_no and answers_announcement(dialog) else None


def select_answer_goal(
    message: BookingMessage, answer: bool | None, dialog: BookingDialog
) -> Goal | None:
    # "Not sure, just a tidy-up" describes a service and refuses nothing.
    is_undecided = dialog.is_pending(BookingQuestion.SERVICE) and message.has_cue(Cue.OBJECTION)
    is_last_refusal = answer is False and not (
        is_undecided or dialog.is_pending(BookingQuestion.SLOT, BookingQuestion.CONFIRM_START)
    )
    has_request = (
        message.time.has_preference
        or message.mentions.services
        or message.has_cue(Cue.RESCHEDULE, Cue.OTHER_DAY, Cue.ABSENCE)
    )
    is_attending = message.has_cue(Cue.ATTENDANCE) and dialog.is_pending(*CANCELLATION_QUESTIONS)
    if (is_last_refusal or is_attending or message.has_cue(Cue.ABANDON)) and not has_request:
        return Goal.ABANDON
    if message.has_cue(Cue.DEFERRAL) and not has_request:
        return Goal.DEFER
    # "60" selects "Massage (60 min)".
    names_option = dialog.is_pending(BookingQuestion.SERVICE) and any(
        map(str.isdigit, message.text)
    )
    has_content = (
        message.has_booking_content or message.has_cue(Cue.ADDITION, Cue.EVERY) or names_option
    )
    if answer is None and not has_content:
        return Goal.ABANDON if message.has_intent(Intent.GOODBYE) else None
    return select_next_goal(message, dialog)


def select_next_goal(message: BookingMessage, dialog: BookingDialog) -> Goal:
    is_new_booking = dialog.state.service_id or dialog.is_pending(BookingQuestion.SERVICE)
    asks_for_status = message.has_cue(Cue.STATUS) and message.is_question and not is_new_booking
    cancels_booked_day = (
        message.has_cue(Cue.CANCEL)
        and message.time.days
        and filter_by_start(dialog, message.time.days, message.time.times)
    )
    names_appointment = dialog.appointments and (
        message.has_cue(Cue.OWN_APPOINTMENT) or asks_for_status or cancels_booked_day
    )
    if is_new_booking and not names_appointment:
        return Goal.ABANDON if message.has_cue(Cue.CANCEL) else Goal.BOOK
    if message.has_cue(Cue.CANCEL):
        return Goal.CANCEL
    if message.has_cue(Cue.RESCHEDULE, Cue.OTHER_DAY):
        return Goal.RESCHEDULE
    if message.has_cue(Cue.BOOK) and message.mentions.services:
        return Goal.BOOK
    if names_appointment and message.is_question and not message.time.has_preference:
        return Goal.SHOW_STATUS
    if dialog.is_pending(*CANCELLATION_QUESTIONS):
        is_current_time = filter_by_start(dialog, message.time.days, message.time.times)
        return Goal.CANCEL if is_current_time else Goal.RESCHEDULE
    return Goal.SHOW_STATUS if is_new_booking else Goal.RESCHEDULE
