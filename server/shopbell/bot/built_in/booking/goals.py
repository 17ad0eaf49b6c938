"""Selection of what a message asks the booking dialog to do."""

from enum import Enum, auto

from shopbell.bot.booking.dialog import BookingDialog
from shopbell.bot.booking.state import BookingQuestion
from shopbell.bot.built_in.booking.agreement import read_answer
from shopbell.bot.built_in.booking.message import BookingMessage, Cue
from shopbell.bot.built_in.booking.targets import filter_by_start
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.language.labels import Intent

CANCELLATION_QUESTIONS = (
    BookingQuestion.APPOINTMENT_TO_CANCEL,
    BookingQuestion.CONFIRM_CANCELLATION,
)


class Goal(Enum):
    BOOK = auto()
    RESCHEDULE = auto()
    CANCEL = auto()
    SHOW_STATUS = auto()
    ABANDON = auto()


def select_goal(message: BookingMessage, dialog: BookingDialog, turn: DialogTurn) -> Goal | None:
    if message.has_cue(Cue.PAYMENT) and any(item.is_unpaid for item in dialog.appointments):
        return Goal.SHOW_STATUS
    if dialog.question is None:
        return select_first_goal(message, dialog, turn) if message.has_booking_content else None
    answer = read_answer(message, turn.lexicon.language)
    is_last_refusal = answer is False and not dialog.is_pending(
        BookingQuestion.SLOT, BookingQuestion.CONFIRM_START
    )
    has_request = (
        message.time.has_preference
        or message.mentions.services
        or message.has_cue(Cue.RESCHEDULE, Cue.OTHER_DAY, Cue.ABSENCE)
    )
    is_attending = message.has_cue(Cue.ATTENDANCE) and dialog.is_pending(*CANCELLATION_QUESTIONS)
    if (is_last_refusal or is_attending or message.has_cue(Cue.ABANDON)) and not has_request:
        return Goal.ABANDON
    if answer is None and not message.has_booking_content:
        return Goal.ABANDON if message.has_intent(Intent.GOODBYE) else None
    return select_next_goal(message, dialog)


def select_next_goal(message: BookingMessage, dialog: BookingDialog) -> Goal:
    is_new_booking = dialog.state.service_id or dialog.is_pending(BookingQuestion.SERVICE)
    asks_for_status = message.has_cue(Cue.STATUS) and message.is_question and not is_new_booking
    names_appointment = dialog.appointments and (
        message.has_cue(Cue.OWN_APPOINTMENT) or asks_for_status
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


def select_first_goal(
    message: BookingMessage, dialog: BookingDialog, turn: DialogTurn
) -> Goal | None:
    names_booking = bool(message.mentions.services) or message.has_cue(
        Cue.APPOINTMENT, Cue.OWN_APPOINTMENT
    )
    # Without such a name, "change" and "tomorrow" can be about anything, such as an order.
    is_implied = not message.unknown_words and turn.tools.pending_question is None
    if (names_booking or is_implied or message.has_cue(Cue.ABSENCE)) and (
        goal := select_change_goal(message, dialog, names_booking)
    ):
        return goal
    if is_booking_request(message, turn):
        return Goal.BOOK
    if is_implied and dialog.appointments and message.has_cue(Cue.DIRECTLY_AFTER):
        return Goal.BOOK
    asks_for_time = message.has_cue(Cue.AVAILABILITY) or is_time_proposal(message, turn)
    if not (is_implied and asks_for_time):
        return None
    if message.time.times and filter_by_start(dialog, message.time.days, message.time.times):
        return Goal.SHOW_STATUS
    return Goal.RESCHEDULE if dialog.appointments else Goal.BOOK


def select_change_goal(
    message: BookingMessage, dialog: BookingDialog, names_booking: bool
) -> Goal | None:
    if message.has_cue(Cue.CANCEL) and (names_booking or dialog.appointments):
        is_rebooking = message.has_cue(Cue.BOOK, Cue.RESCHEDULE) and message.time.has_preference
        return Goal.RESCHEDULE if is_rebooking else Goal.CANCEL
    if not (dialog.appointments or message.has_cue(Cue.OWN_APPOINTMENT)):
        return None
    if message.has_cue(Cue.RESCHEDULE, Cue.ABSENCE):
        return Goal.RESCHEDULE
    if message.has_cue(Cue.BOOK):
        return None
    if message.has_cue(Cue.EARLIER, Cue.LATER, Cue.OTHER_DAY) and message.is_question:
        return Goal.RESCHEDULE
    is_about_status = message.has_cue(Cue.STATUS, Cue.ATTENDANCE, Cue.OWN_APPOINTMENT)
    return Goal.SHOW_STATUS if is_about_status else None


def is_booking_request(message: BookingMessage, turn: DialogTurn) -> bool:
    mentions, is_shop = message.mentions, turn.tools.is_shop
    if message.has_cue(Cue.APPOINTMENT, Cue.OWN_APPOINTMENT):
        return True
    has_time, has_buy_intent = message.time.has_preference, message.has_intent(Intent.BUY)
    if not mentions.services:
        is_request = message.has_cue(Cue.BOOK) or (has_time and has_buy_intent and not is_shop)
        # "Reserve two cakes" is an order.
        return is_request and not turn.tools.product_index.find_matches(
            message.unknown_words, set()
        )
    if message.has_cue(Cue.BOOK, Cue.AVAILABILITY):
        return True
    if mentions.is_exact:
        return has_time or has_buy_intent or not message.unknown_words
    if is_shop:
        return not (message.unknown_words or message.has_intent(Intent.STOCK, Intent.BUY))
    return has_time or not message.unknown_words


def is_time_proposal(message: BookingMessage, turn: DialogTurn) -> bool:
    """False for "and on Sunday?", which continues the previous question."""
    referent = turn.state.referent
    if turn.previous_products or (referent.source_id and not message.time.times):
        return False
    has_day_and_time = message.time.days and (message.time.times or message.time.window)
    is_request = message.is_question or has_day_and_time or referent.product_ids
    return message.time.has_preference and bool(is_request)
