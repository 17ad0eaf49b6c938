"""The days and times that a customer has asked for, merged over several turns."""

from datetime import date, datetime, time, timedelta

from shopbell.bot.booking.tools import BookingTools
from shopbell.bot.built_in.booking.cues import Cue
from shopbell.bot.built_in.booking.message import BookingMessage
from shopbell.bot.built_in.service_text import HOURS_SOURCE
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.dates.clock_times import TimeWindow, select_daytime
from shopbell.bot.dates.day_ranges import list_days_from
from shopbell.bot.dates.days import ONE_WEEK, list_week_days
from shopbell.services.appointments.local_times import ONE_DAY, list_days

DISCUSSED_DAYS_KEY = "discussed_days"
ONE_MINUTE = timedelta(minutes=1)


def store_discussed_days(days: list[date], turn: DialogTurn) -> None:
    turn.tools.dialog_state[DISCUSSED_DAYS_KEY] = [day.isoformat() for day in days]


def load_discussed_days(turn: DialogTurn) -> list[date]:
    """Directly after "are you open on Friday?", a booking is for Friday if the answer was yes."""
    if turn.state.referent.source_id != HOURS_SOURCE.id:
        return []
    index, today = turn.tools.service_index, turn.context.local_time.date()
    days = map(date.fromisoformat, turn.tools.dialog_state.get(DISCUSSED_DAYS_KEY, []))
    return [day for day in days if day >= today and index.list_hours(day.weekday())]


def update_preferences(
    message: BookingMessage, booking: BookingTools, current_start: datetime | None = None
) -> None:
    """Merge `message` into the state. `current_start` is that of an appointment that moves."""
    state, request = booking.state, message.time
    reference_starts = state.offered_starts or ([current_start] if current_start else [])
    state.days = select_days(message, booking, reference_starts)
    keeps_day = set(request.days) <= {start.date() for start in reference_starts}
    if request.times or request.window:
        state.times, state.window = request.times, request.window
    elif reference_starts and message.has_cue(Cue.EARLIER, Cue.LATER) and keeps_day:
        shift_preference(message, booking, reference_starts)
    elif follows_appointment(message, booking):
        previous = booking.appointments[-1]
        length_min = previous.duration_min + booking.tools.service_index.max_buffer_min
        end = booking.get_local_start(previous) + length_min * ONE_MINUTE
        state.days, state.times, state.window = [end.date()], [end.time()], None
    elif message.has_cue(Cue.EARLIEST, Cue.LATEST, Cue.ANY_TIME, Cue.AVAILABILITY):
        state.times, state.window = [], None
    if current_start and message.has_cue(Cue.SAME_TIME):
        state.times, state.window = [current_start.time()], None
    elif current_start and not state.offered_starts:
        complete_move(message, booking, current_start)


def follows_appointment(message: BookingMessage, booking: BookingTools) -> bool:
    """True for "right after it", and for "can I add a blow dry?" outside a booking."""
    is_addition = message.has_cue(Cue.ADDITION) and not (booking.question or message.time.days)
    return (is_addition or message.has_cue(Cue.DIRECTLY_AFTER)) and bool(booking.appointments)


def shift_preference(
    message: BookingMessage, booking: BookingTools, reference_starts: list[datetime]
) -> None:
    """Read "later", "an hour earlier" or "9 is too early" relative to `reference_starts`."""
    state, request = booking.state, message.time
    rejected_starts = [item for item in reference_starts if item.time() in request.rejected_times]
    starts = rejected_starts or reference_starts
    shift = request.duration or ONE_MINUTE
    is_earlier = message.has_cue(Cue.EARLIER)
    bound = (starts[0] - shift if is_earlier else starts[-1] + shift).time()
    window = TimeWindow(end=bound) if is_earlier else TimeWindow(start=bound)
    state.times, state.window = ([bound], None) if request.duration else ([], window)


def select_weekday(next_day: date, booking: BookingTools, reference_days: list[date]) -> date:
    """Return the day that a bare weekday means. `next_day` is its first occurrence after today."""
    state, today = booking.state, booking.now.date()
    for start in state.offered_starts:
        if start.weekday() == next_day.weekday():
            return start.date()
    anchor_day = min(state.days or reference_days, default=today)
    same_week_day = max(next_day, list_week_days(anchor_day, None)[next_day.weekday()])
    if len(state.days) >= ONE_WEEK.days or anchor_day > today + ONE_WEEK:
        return same_week_day
    return min(next_day, same_week_day, key=lambda day: abs(day - anchor_day))


def select_days(
    message: BookingMessage, booking: BookingTools, reference_starts: list[datetime]
) -> list[date]:
    request = message.time
    reference_days = sorted({start.date() for start in reference_starts})
    if request.spanned_days and not (
        booking.state.appointment_id or message.has_cue(Cue.RESCHEDULE)
    ):
        return request.spanned_days
    if request.days and request.is_bare_weekday:
        return sorted(select_weekday(day, booking, reference_days) for day in request.days)
    if request.days:
        return request.days
    is_day_refused = message.has_cue(Cue.OTHER_DAY) or (
        message.has_cue(Cue.ABSENCE) and not (request.has_preference or request.rejected_times)
    )
    if rejected_days := request.rejected_days or (reference_days if is_day_refused else []):
        # "Not tomorrow at 10, but at 4" rejects only the time.
        if request.rejected_times and request.has_preference:
            return rejected_days
        today = booking.now.date()
        if message.has_cue(Cue.ANY_TIME):
            return [day for day in list_days_from(today) if day not in rejected_days]
        return list_days_from(max(*rejected_days, today) + ONE_DAY)
    if message.has_cue(Cue.EARLIEST) and booking.question:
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


def resolve_times(message: BookingMessage, booking: BookingTools) -> list[time]:
    """Drop the readings of a bare hour at which the business is closed."""
    state, index, today = booking.state, booking.tools.service_index, booking.now.date()
    days = state.days or list_days(today, today + 6 * ONE_DAY)
    times = [value for value in state.times if any(index.is_open(day, value) for day in days)]
    # A closed time is refused once, and then no longer restricts the search.
    is_new = state.times and (message.time.times or not state.offered_starts)
    return times or ([select_daytime(state.times)] if is_new else [])
