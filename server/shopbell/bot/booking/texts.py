"""Sentences about services, hours and free slots, rendered from their rows."""

from collections.abc import Sequence
from datetime import UTC, datetime, time
from itertools import groupby

from babel.dates import format_time, get_day_names
from babel.units import format_unit

from shopbell.bot.booking.visits import Visit
from shopbell.bot.retrieval.services import ServiceIndex, ServiceInfo
from shopbell.services.appointments.texts import format_starts
from shopbell.services.localization import Localizer


def format_local_starts(localizer: Localizer, starts: Sequence[datetime]) -> str:
    return format_starts(localizer, [start.replace(tzinfo=UTC) for start in starts], "UTC")


def render_offer(localizer: Localizer, key: str, starts: Sequence[datetime]) -> str:
    offer = localizer.render_text(key, times=format_local_starts(localizer, starts))
    question_key = "booking.ask_slot" if len(starts) > 1 else "booking.ask_single_slot"
    return f"{offer}\n{localizer.render_text(question_key)}"


def format_duration(localizer: Localizer, duration_min: int) -> str:
    counts = zip(divmod(duration_min, 60), ("duration-hour", "duration-minute"), strict=True)
    locale = localizer.date_language
    return localizer.format_list(
        [format_unit(count, unit, locale=locale) for count, unit in counts if count]
    )


def build_service_values(localizer: Localizer, service: ServiceInfo) -> dict[str, str]:
    return {
        "service": service.name,
        "duration": format_duration(localizer, service.duration_min),
        "price": (
            localizer.format_money(service.price, service.currency)
            if service.price
            else localizer.render_text("booking.free")
        ),
    }


def render_service(localizer: Localizer, service: ServiceInfo) -> str:
    key = "booking.service" if service.price else "booking.free_service"
    text = localizer.render_text(key, **build_service_values(localizer, service))
    return f"{text} {localizer.render_text('booking.prepaid')}" if service.is_prepaid else text


def render_service_list(localizer: Localizer, services: Sequence[ServiceInfo]) -> str:
    return "\n".join(
        "• {service}: {price}, {duration}".format_map(build_service_values(localizer, service))
        for service in services
    )


def render_read_back(localizer: Localizer, visit: Visit, start: datetime) -> str:
    sentences = []
    for service, service_start in visit.schedule_services(start):
        key, time_text = (
            ("booking.summary", format_local_starts(localizer, [start]))
            if service_start == start
            else ("booking.next_summary", format_clock_time(localizer, service_start.time()))
        )
        values = build_service_values(localizer, service)
        sentences.append(localizer.render_text(key, time=time_text, **values))
        if service.is_prepaid:
            sentences.append(localizer.render_text("booking.prepaid"))
    return " ".join([*sentences, localizer.render_text("booking.ask_book")])


def format_clock_time(localizer: Localizer, value: time) -> str:
    return format_time(value, "short", locale=localizer.date_language)


def format_hours(localizer: Localizer, ranges: Sequence[tuple[time, time]]) -> str:
    texts = ["–".join(format_clock_time(localizer, bound) for bound in item) for item in ranges]
    return localizer.format_list(texts) if texts else localizer.render_text("booking.closed")


def render_weekly_hours(localizer: Localizer, index: ServiceIndex) -> str:
    """Render one line for each run of weekdays with the same hours."""
    names = get_day_names("wide", "stand-alone", localizer.date_language)
    lines = []
    for ranges, group in groupby(range(7), key=index.list_hours):
        weekdays = list(group)
        label = "–".join(names[weekday] for weekday in sorted({weekdays[0], weekdays[-1]}))
        lines.append(f"{label}: {format_hours(localizer, ranges)}")
    return "\n".join(lines)
