"""The next step towards a start time: an offer, a read-back or a question."""

from datetime import datetime

from shopbell.bot.booking.appointments import AppointmentInfo
from shopbell.bot.booking.state import BookingQuestion
from shopbell.bot.booking.tools import BookingTarget, BookingTools
from shopbell.bot.built_in.booking.agreement import read_answer
from shopbell.bot.built_in.booking.cues import PREFERENCE_CUES, Cue
from shopbell.bot.built_in.booking.message import BookingMessage
from shopbell.bot.built_in.booking.preferences import resolve_times, update_preferences
from shopbell.bot.language.answers import select_by_position


def schedule_target(target: BookingTarget, message: BookingMessage, booking: BookingTools) -> str:
    state, answer = booking.state, read_answer(message, booking.context.language)
    if message.time.is_impossible:
        return ask_for_time("impossible_time", booking)
    if start := select_offered_start(message, answer, booking):
        return request_start(target, start, answer is True, booking)
    has_preference = message.time.has_preference or message.has_cue(*PREFERENCE_CUES)
    is_refused = answer is False or message.time.rejected_times
    if state.offered_starts and is_refused and not (has_preference or message.time.rejected_days):
        state.times = []
        return ask_for_time("ask_other_time", booking)

    if booking.is_pending(BookingQuestion.SLOT) and answer and not message.has_booking_content:
        text = booking.localizer.render_text("booking.ask_slot")
        return booking.ask_question(BookingQuestion.SLOT, text)

    update_preferences(message, booking, booking.get_current_start(target))
    times = resolve_times(message, booking)
    if len(state.days) == len(times) == 1:
        start = datetime.combine(state.days[0], times[0])
        return request_start(target, start, answer is True, booking)
    prefers_latest = message.has_cue(Cue.LATEST)
    offer = booking.list_available_slots(target, state.days, times, state.window, prefers_latest)
    if message.time.is_ambiguous:
        return f"{booking.localizer.render_text('booking_dialog.ambiguous_date')} {offer}"
    return offer


def ask_for_time(template: str, booking: BookingTools) -> str:
    text = booking.localizer.render_text(f"booking_dialog.{template}")
    return booking.ask_question(BookingQuestion.TIME, text)


def request_start(
    target: BookingTarget, start: datetime, is_agreed: bool, booking: BookingTools
) -> str:
    state = booking.state
    state.days, state.times, state.window = [start.date()], [start.time()], None
    if isinstance(target, AppointmentInfo):
        return booking.reschedule_appointment(target, start, is_agreed)
    return booking.book_appointment(target, start, is_agreed)


def select_offered_start(
    message: BookingMessage, answer: bool | None, booking: BookingTools
) -> datetime | None:
    """Return the offered slot that `message` accepts, by its position or its time."""
    starts, request = booking.state.offered_starts, message.time
    if not starts or message.has_cue(Cue.EARLIER, Cue.LATER, Cue.LATEST, Cue.OTHER_DAY):
        return None
    if request.days:
        starts = [start for start in starts if start.date() in request.days]
    position = message.position or (1 if message.has_cue(Cue.EARLIEST, Cue.ANY_TIME) else 0)
    if request.times:
        starts = [start for start in starts if start.time() in request.times]
    elif request.window or answer is False:
        return None
    elif booking.is_pending(BookingQuestion.SLOT) and (
        choices := select_by_position(starts, position)
    ):
        return choices[0]
    elif not answer or booking.is_pending(BookingQuestion.TIME):
        return None
    return starts[0] if len(starts) == 1 else None
