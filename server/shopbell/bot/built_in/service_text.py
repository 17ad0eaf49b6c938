"""Answers about services and opening hours, rendered from their rows."""

from collections.abc import Sequence
from datetime import date

from babel.dates import format_date

from shopbell.bot.booking.texts import (
    format_hours,
    render_service,
    render_service_list,
    render_weekly_hours,
)
from shopbell.bot.built_in.product_text import MAX_LIST_LENGTH
from shopbell.bot.built_in.turn import Answer, DialogTurn
from shopbell.bot.retrieval.documents import SourcePriority
from shopbell.bot.retrieval.knowledge import KnowledgeHit
from shopbell.bot.retrieval.services import ServiceInfo, load_opening_hours
from shopbell.bot.validation.schedule_facts import (
    find_contradicted_services,
    is_superseded_by_weekly_hours,
)
from shopbell.models.message_details import ReplySource, SourceType

HOURS_SOURCE = ReplySource(type=SourceType.AVAILABILITY, id="weekly_hours", title="Weekly hours")
MAX_LISTED_DAY_COUNT = 2


def describe_services(services: list[ServiceInfo], turn: DialogTurn, heading: str = "") -> Answer:
    listed_services = services[:MAX_LIST_LENGTH]
    if len(services) == 1:
        lines = [render_service(turn.localizer, services[0])]
    else:
        heading = heading or turn.render_text("booking.service_list")
        lines = [heading, render_service_list(turn.localizer, listed_services)]
    if len(services) > MAX_LIST_LENGTH:
        lines.append(turn.render_reply("more_products"))
    turn.remember_products(list(listed_services))
    sources = [service.source for service in listed_services]
    return Answer("\n".join(lines), sources, key=",".join(source.id for source in sources))


def describe_hours(days: Sequence[date], turn: DialogTurn) -> Answer:
    """Give the hours of a few `days`, less any time off, or else those of the whole week."""
    lines = (
        [render_day_hours(day, turn) for day in days]
        if 0 < len(days) <= MAX_LISTED_DAY_COUNT
        else [render_weekly_hours(turn.localizer, turn.tools.service_index)]
    )
    key = "booking.appointment_hours" if turn.tools.is_shop else "booking.hours"
    return Answer("\n".join([turn.render_text(key), *lines]), [HOURS_SOURCE])


def render_day_hours(day: date, turn: DialogTurn) -> str:
    ranges = load_opening_hours(turn.context.business.id, day)
    label = format_date(day, "full", turn.localizer.date_language)
    return f"{label}: {format_hours(turn.localizer, ranges)}"


def correct_schedule_facts(sentence: str, hit: KnowledgeHit, turn: DialogTurn) -> Answer | None:
    """Return what replaces `sentence` if the service or availability rows supersede it."""
    index, title = turn.tools.service_index, hit.source.title
    if is_superseded_by_weekly_hours(sentence, title, turn.tools):
        return describe_hours([], turn)
    contradicted_services = find_contradicted_services(
        sentence, index, ignores_other_words=hit.priority > SourcePriority.MANUAL, title=title
    )
    services = [service for service in index.services if service in contradicted_services]
    return describe_services(services, turn) if services else None
