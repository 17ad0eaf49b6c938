"""Comparison of a requested pickup time with the opening hours."""

from dataclasses import dataclass
from datetime import date, time

from shopbell.bot.built_in.clauses import RequestText
from shopbell.bot.built_in.evidence import find_answering_hits
from shopbell.bot.built_in.ordering.cues import LOCALE_TOPIC
from shopbell.bot.built_in.quoting import quote_hit
from shopbell.bot.built_in.request import parse_request
from shopbell.bot.built_in.service_text import describe_hours
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.dates.clock_times import TimeWindow
from shopbell.bot.dates.parsing import TimeRequest, parse_time_request
from shopbell.bot.dates.terms import split_tokens
from shopbell.bot.dates.written_hours import parse_weekly_hours
from shopbell.bot.orders.cart import Cart, Fulfilment
from shopbell.bot.retrieval.services import load_opening_hours
from shopbell.services.appointments.local_times import ONE_DAY, list_days


@dataclass(frozen=True)
class OpeningHours:
    text: str
    # The opening and closing times on the requested days. None if `text` could not be parsed.
    ranges: list[tuple[time, time]] | None


def get_pickup_schedule(cart: Cart, turn: DialogTurn) -> str:
    """Return "" for a delivery, and while the customer has not chosen."""
    is_pickup = cart.fulfilment is Fulfilment.PICKUP or not turn.context.business.delivery_enabled
    return f"{cart.day} {cart.time}".strip() if is_pickup else ""


def validate_pickup_time(cart: Cart, previous_cart: Cart, turn: DialogTurn) -> str:
    """Remove a new pickup time from `cart` if the business is closed then, and return the reason.

    Hours that cannot be parsed are returned for the customer to compare, and `cart` keeps the time.
    """
    schedule = get_pickup_schedule(cart, turn)
    if schedule in ("", get_pickup_schedule(previous_cart, turn)):
        return ""
    now = turn.context.local_time
    request = parse_time_request(split_tokens(schedule), turn.lexicon.language, now)
    days = request.days or list_days(now.date(), now.date() + 6 * ONE_DAY)
    if not request.has_preference or (hours := find_opening_hours(days, turn)) is None:
        return ""
    if hours.ranges is None:
        return hours.text
    if any(overlaps_request(start, end, request) for start, end in hours.ranges):
        return ""
    if hours.ranges and cart.time:
        schedule, cart.time = cart.time, ""
    else:
        cart.day = cart.time = ""
    refusal = turn.render_text(f"{LOCALE_TOPIC}.pickup_closed", schedule=schedule)
    return f"{refusal}\n{hours.text}"


def overlaps_request(start: time, end: time, request: TimeRequest) -> bool:
    """An `end` of 00:00 is the end of the day."""
    hours = TimeWindow(start, time.max if end == time.min else end)
    if request.times:
        return any(map(hours.contains_time, request.times))
    window = request.window or TimeWindow()
    return window.start <= hours.end and hours.start <= window.end


def find_opening_hours(days: list[date], turn: DialogTurn) -> OpeningHours | None:
    """A shop's own text stands. Its weekly hours count only if they are not for appointments."""
    index, is_shop = turn.tools.service_index, turn.tools.is_shop
    if (is_shop or not index.weekly_hours) and (hours := find_written_hours(days, turn)):
        return hours
    if not index.weekly_hours or (is_shop and index.services):
        return None
    ranges = [item for day in days for item in load_opening_hours(turn.context.business.id, day)]
    return OpeningHours(describe_hours(days, turn).text, ranges)


def find_written_hours(days: list[date], turn: DialogTurn) -> OpeningHours | None:
    request = parse_request(RequestText(turn.render_text(f"{LOCALE_TOPIC}.hours_query")), turn)
    if (hit := next(find_answering_hits(request, turn), None)) is None:
        return None
    # The customer did not ask about the hours, so "it" still means the ordered product.
    referent = turn.state.referent
    answer = quote_hit(hit, request, turn)
    turn.state.referent = referent
    if answer is None:
        return None
    if (hours := parse_weekly_hours(hit.document.sentences, turn.lexicon)) is None:
        return OpeningHours(answer.text, None)
    return OpeningHours(answer.text, [item for day in days for item in hours[day.weekday()]])
