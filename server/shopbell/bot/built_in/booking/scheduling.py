"""Narrowing of a customer's wishes, over several turns, to one start time."""

from datetime import date, datetime, time, timedelta

from shopbell.bot.booking.appointments import AppointmentInfo
from shopbell.bot.booking.state import BookingQuestion
from shopbell.bot.booking.tools import BookingTarget, BookingTools
from shopbell.bot.built_in.booking.goals import read_answer
from shopbell.bot.built_in.booking.message import BookingMessage, Cue
from shopbell.bot.dates.clock_times import TimeWindow, select_daytime
from shopbell.services.appointments.local_times import ONE_DAY, list_days

OTHER_DAY_SEARCH_LENGTH = timedelta(days=14)
ONE_MINUTE = timedelta(minutes=1)
PREFERENCE_CUES = (
    Cue.EARLIER,
    Cue.LATER,
    Cue.EARLIEST,
    Cue.ANY_TIME,
    Cue.OTHER_DAY,
    Cue.DIRECTLY_AFTER,
)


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

    current_start = booking.get_local_start(target) if isinstance(target, AppointmentInfo) else None
    update_preferences(message, booking, current_start)
    times = resolve_times(booking)
    if len(state.days) == len(times) == 1:
        start = datetime.combine(state.days[0], times[0])
        return request_start(target, start, answer is True, booking)
    return booking.list_available_slots(target, state.days, times, state.window)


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
    if not starts or message.has_cue(Cue.EARLIER, Cue.LATER, Cue.OTHER_DAY):
        return None
    if request.days:
        starts = [start for start in starts if start.date() in request.days]
    position = message.position or (1 if message.has_cue(Cue.EARLIEST, Cue.ANY_TIME) else 0)
    if request.times:
        starts = [start for start in starts if start.time() in request.times]
    elif request.window or answer is False:
        return None
    elif booking.is_pending(BookingQuestion.SLOT) and 0 < abs(position) <= len(starts):
        return starts[position - 1 if position > 0 else position]
    elif not answer or booking.is_pending(BookingQuestion.TIME):
        return None
    return starts[0] if len(starts) == 1 else None


def update_preferences(
    message: BookingMessage, booking: BookingTools, current_start: datetime | None = None
) -> None:
    """Merge `message` into the state. `current_start` is that of an appointment that moves."""
    state, request = booking.state, message.time
    reference_starts = state.offered_starts or ([current_start] if current_start else [])
    state.days = select_days(message, booking, reference_starts)
    if request.times or request.window:
        state.times, state.window = request.times, request.window
    elif message.has_cue(Cue.EARLIEST, Cue.ANY_TIME, Cue.AVAILABILITY):
        state.times, state.window = [], None
    elif reference_starts and message.has_cue(Cue.EARLIER):
        state.times, state.window = [], TimeWindow(end=(reference_starts[0] - ONE_MINUTE).time())
    elif reference_starts and message.has_cue(Cue.LATER):
        state.times, state.window = [], TimeWindow((reference_starts[-1] + ONE_MINUTE).time())
    elif booking.appointments and message.has_cue(Cue.DIRECTLY_AFTER):
        previous = booking.appointments[-1]
        end = booking.get_local_start(previous) + previous.duration_min * ONE_MINUTE
        state.days, state.times, state.window = [end.date()], [], TimeWindow(end.time())
    if current_start is not None and not state.offered_starts:
        complete_move(message, booking, current_start)


def select_days(
    message: BookingMessage, booking: BookingTools, reference_starts: list[datetime]
) -> list[date]:
    request = message.time
    if request.days:
        return request.days
    reference_days = sorted({start.date() for start in reference_starts})
    is_day_refused = message.has_cue(Cue.OTHER_DAY) or (
        message.has_cue(Cue.ABSENCE) and not (request.has_preference or request.rejected_times)
    )
    if rejected_days := request.rejected_days or (reference_days if is_day_refused else []):
        # "Not tomorrow at 10, but at 4" rejects only the time.
        if request.rejected_times and request.has_preference:
            return rejected_days
        first_day = max(*rejected_days, booking.now.date()) + ONE_DAY
        return list_days(first_day, first_day + OTHER_DAY_SEARCH_LENGTH)
    if message.has_cue(Cue.EARLIEST):
        return []
    names_time = request.has_preference or message.has_cue(Cue.EARLIER, Cue.LATER)
    return reference_days if names_time and reference_days else booking.state.days


def complete_move(message: BookingMessage, booking: BookingTools, current_start: datetime) -> None:
    """Keep the day or time that a move does not name. Naming only the current one says nothing."""
    state, current_day, current_time = booking.state, current_start.date(), current_start.time()
    # "From 10 to 4".
    if state.window and state.window.start == current_time and state.window.end != time.max:
        state.times, state.window = [state.window.end], None
    if state.times or state.window:
        state.days = state.days or [current_day]
    keeps_time = not state.window and (not state.times or current_time in state.times)
    if state.days == [current_day] and keeps_time:
        state.times = []
    elif len(state.days) == 1 and keeps_time and not message.has_cue(Cue.AVAILABILITY):
        state.times = [current_time]


def resolve_times(booking: BookingTools) -> list[time]:
    """Drop the readings of a bare hour at which the business is closed."""
    state, index, today = booking.state, booking.tools.service_index, booking.now.date()
    days = state.days or list_days(today, today + 6 * ONE_DAY)
    times = [value for value in state.times if any(index.is_open(day, value) for day in days)]
    return times or ([select_daytime(state.times)] if state.times else [])
