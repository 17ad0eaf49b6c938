"""The goal of a message that arrives while no booking question is pending."""

from shopbell.bot.booking.dialog import BookingDialog
from shopbell.bot.built_in.booking.cues import Cue
from shopbell.bot.built_in.booking.goals import Goal
from shopbell.bot.built_in.booking.message import BookingMessage
from shopbell.bot.built_in.booking.targets import filter_by_last_message, filter_by_start
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.language.labels import Intent


def select_first_goal(
    message: BookingMessage, dialog: BookingDialog, turn: DialogTurn
) -> Goal | None:
    names_booking = bool(message.mentions.services) or message.has_cue(
        Cue.APPOINTMENT, Cue.OWN_APPOINTMENT
    )
    is_implied = implies_booking(message, turn)
    if (names_booking or is_implied or message.has_cue(Cue.ABSENCE, Cue.OTHER_DAY)) and (
        goal := select_change_goal(message, dialog, names_booking)
    ):
        return goal
    if is_booking_request(message, turn):
        return Goal.BOOK
    if message.has_cue(Cue.DIRECTLY_AFTER) and (
        filter_by_last_message(dialog) or (is_implied and dialog.appointments)
    ):
        return Goal.BOOK
    asks_for_time = message.has_cue(Cue.AVAILABILITY) or is_time_proposal(message, turn)
    if not (is_implied and asks_for_time):
        return None
    if message.time.times and filter_by_start(dialog, message.time.days, message.time.times):
        return Goal.SHOW_STATUS
    return Goal.RESCHEDULE if dialog.appointments else Goal.BOOK


def implies_booking(message: BookingMessage, turn: DialogTurn) -> bool:
    """Beside unknown words, "change" and "tomorrow" can be about anything, such as an order."""
    if turn.tools.pending_question is not None:
        return False
    asks_for_slot = message.time.has_preference and message.has_cue(
        Cue.AVAILABILITY, Cue.RESCHEDULE, Cue.SAME_TIME
    )
    is_unambiguous = not turn.tools.is_shop and (asks_for_slot or message.has_cue(Cue.CANCEL))
    return is_unambiguous or not message.unknown_words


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
    if message.has_cue(Cue.BOOK) or (message.has_cue(Cue.ADDITION) and message.mentions.items):
        return None
    if message.has_cue(Cue.EARLIER, Cue.LATER, Cue.OTHER_DAY) and message.is_question:
        return Goal.RESCHEDULE
    is_about_status = message.has_cue(Cue.STATUS, Cue.ATTENDANCE, Cue.OWN_APPOINTMENT)
    return Goal.SHOW_STATUS if is_about_status or recalls_appointment(message, dialog) else None


def recalls_appointment(message: BookingMessage, dialog: BookingDialog) -> bool:
    """True for "the appointment is tomorrow, right?"."""
    is_request = message.has_cue(Cue.AVAILABILITY, Cue.ADDITION) or message.has_intent(Intent.BUY)
    if is_request or message.mentions.items or message.unknown_words or not message.time.days:
        return False
    is_booked_time = filter_by_start(dialog, message.time.days, message.time.times)
    return message.has_cue(Cue.APPOINTMENT) and bool(is_booked_time)


def is_booking_request(message: BookingMessage, turn: DialogTurn) -> bool:
    mentions, is_shop = message.mentions, turn.tools.is_shop
    if message.has_cue(Cue.APPOINTMENT, Cue.OWN_APPOINTMENT):
        return True
    has_time = message.time.has_preference or message.has_cue(Cue.EARLIEST, Cue.ANY_TIME)
    has_buy_intent = message.has_intent(Intent.BUY)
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
