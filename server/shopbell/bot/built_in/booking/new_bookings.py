"""The replies that lead to a new appointment."""

from collections import Counter
from datetime import date, datetime, timedelta

from shopbell.bot.booking.state import BookingQuestion, BookingState
from shopbell.bot.booking.texts import format_duration, render_service
from shopbell.bot.booking.tools import BookingTools
from shopbell.bot.booking.visits import Visit
from shopbell.bot.built_in.booking.message import BookingMessage
from shopbell.bot.built_in.booking.preferences import update_preferences
from shopbell.bot.built_in.booking.scheduling import schedule_target
from shopbell.bot.built_in.booking.service_choices import (
    ServiceChoice,
    find_open_index,
    select_service_choices,
)
from shopbell.bot.built_in.booking.texts import render_answer
from shopbell.bot.built_in.service_text import describe_services
from shopbell.bot.built_in.turn import (
    Answer,
    DialogTurn,
    join_answers,
)
from shopbell.bot.dates.clock_times import select_daytime
from shopbell.bot.retrieval.services import ServiceInfo
from shopbell.services.appointments.customer_actions import MAX_OPEN_APPOINTMENTS


def book_services(message: BookingMessage, booking: BookingTools, turn: DialogTurn) -> Answer:
    if booking.state.appointment_id:
        booking.state = BookingState()
    state, index = booking.state, turn.tools.service_index
    choices = select_service_choices(message, state, turn)
    exceeds_limit = len(choices) > max(1, MAX_OPEN_APPOINTMENTS - len(booking.appointments))
    if exceeds_limit or not (index.services and index.weekly_hours):
        booking.end_dialog()
        return turn.forward_to_owner()
    answers = []
    if message.person_count > 1 and has_separate_times(message, choices[0], turn):
        answers, choices = [render_answer("one_at_a_time", turn)], choices[:1]
    elif message.person_count > 1:
        answers = [render_answer("one_person", turn)]
    if (open_index := find_open_index(choices)) is not None:
        update_preferences(message, booking)
        return join_answers([*answers, ask_for_service(choices, open_index, booking, turn)])

    services = [service for [service] in choices]
    introduction = introduce_services(services, booking, turn)
    state.service_id, *state.added_service_ids = [service.id for service in services]
    state.service_choices = []
    text = schedule_target(services[0], message, booking)
    turn.remember_products(list(dict.fromkeys(services)))
    # A read-back has the same facts, and a refusal should lead with its reason.
    if not (message.time.times or message.time.is_impossible or services[0].name in text):
        answers.append(introduction)
    return join_answers([*answers, Answer(text, [service.source for service in services])])


def has_separate_times(
    message: BookingMessage, first_choice: ServiceChoice, turn: DialogTurn
) -> bool:
    """True if the second person's time leaves a gap after the first appointment."""
    starts = sorted(
        datetime.combine(date.min, select_daytime(times))
        for times in message.time.coordinated_times
    )
    duration_min = max(service.duration_min for service in first_choice)
    length = timedelta(minutes=duration_min + turn.tools.service_index.max_buffer_min)
    return len(starts) > 1 and starts[1] - starts[0] > length


def introduce_services(
    services: list[ServiceInfo], booking: BookingTools, turn: DialogTurn
) -> Answer:
    """Say what an offer is for, unless the customer has just read that."""
    if [service.id for service in services] == booking.state.service_ids:
        return Answer("")
    if len(services) == 1:
        is_described = services[0].id in turn.state.referent.product_ids
        return Answer("" if is_described else render_service(turn.localizer, services[0]))
    visit = Visit(services, turn.tools.service_index.max_buffer_min)
    counts = Counter(service.name for service in services)
    names = [name if count == 1 else f"{count} × {name}" for name, count in counts.items()]
    return render_answer(
        "visit",
        turn,
        services=turn.localizer.format_list(names),
        duration=format_duration(turn.localizer, visit.duration_min),
    )


def ask_for_service(
    choices: list[ServiceChoice], open_index: int, booking: BookingTools, turn: DialogTurn
) -> Answer:
    state, options = booking.state, choices[open_index]
    choice_ids = [[service.id for service in choice] for choice in choices]
    is_repeated = choice_ids == state.service_choices
    state.service_id, state.added_service_ids, state.offered_starts = None, [], []
    state.service_choices = choice_ids
    if is_repeated:
        question = render_answer("ask_service_again", turn)
    elif open_index:
        question = render_answer("ask_next_service", turn, service=choices[open_index - 1][0].name)
    else:
        question = render_answer("ask_first_service" if choices[1:] else "ask_service", turn)
    booking.ask_question(BookingQuestion.SERVICE, question.text)
    return question if is_repeated else describe_services(options, turn, question.text)
