"""Services, weekly hours and the customer's appointments, as the prompt shows them."""

from typing import Any

from shopbell.bot.booking.dialog import BookingDialog, allows_bookings
from shopbell.bot.booking.texts import render_weekly_hours
from shopbell.bot.language.lexicon import load_lexicon
from shopbell.bot.model_engine.business_data import (
    BusinessData,
)
from shopbell.bot.model_engine.encoding import TokenBudget
from shopbell.services.localization import DEFAULT_LANGUAGE, Localizer
from shopbell.services.words import split_words

# Further services have no description, so that more of them fit the budget.
MAX_DESCRIBED_SERVICE_COUNT = 8


def present_booking_data(data: BusinessData, query: str, budget: TokenBudget) -> dict[str, Any]:
    """Return the non-empty entries. `query` is the text whose services are listed first."""
    index, dialog = data.tools.service_index, BookingDialog(data.tools)
    hours = render_weekly_hours(Localizer(DEFAULT_LANGUAGE), index) if index.weekly_hours else ""
    data.evidence.texts.append(hours)
    entries: dict[str, Any] = {
        "services": present_services(data, query, dialog.state.service_id, budget),
        "appointmentHours" if data.tools.is_shop else "weeklyHours": hours.splitlines(),
    }
    if allows_bookings(data.tools):
        entries["appointments"] = [
            {
                "appointmentId": str(appointment.id),
                "service": appointment.service_name,
                "start": f"{dialog.get_local_start(appointment):%A %Y-%m-%dT%H:%M}",
                "status": appointment.status,
            }
            for appointment in dialog.appointments
        ]
        entries["bookingInProgress"] = dialog.question and {
            "question": dialog.question.name,
            "serviceId": dialog.state.service_id,
            "appointmentId": dialog.state.appointment_id and str(dialog.state.appointment_id),
            "offeredStarts": [f"{start:%Y-%m-%dT%H:%M}" for start in dialog.state.offered_starts],
        }
    return {name: value for name, value in entries.items() if value}


def present_services(
    data: BusinessData, query: str, selected_id: str | None, budget: TokenBudget
) -> list[dict[str, Any]]:
    index = data.tools.service_index
    stop_words = load_lexicon(data.tools.context.language).stop_words
    leading_ids = {
        selected_id,
        *(match.product.id for match in index.find_matches(split_words(query), stop_words)),
    }
    rows: list[dict[str, Any]] = []
    for service in sorted(index.services, key=lambda service: service.id not in leading_ids):
        description = ""
        if len(rows) < MAX_DESCRIBED_SERVICE_COUNT:
            description = data.build_description(service)
        row = {
            "serviceId": service.id,
            "name": service.name,
            "price": data.format_price(service),
            "durationMin": service.duration_min,
            "isPrepaid": service.is_prepaid,
            "description": description,
        }
        if budget.reserve_tokens(row):
            rows.append(row)
            data.evidence.products.append(service)
            data.evidence.texts.append(
                f"{service.name}, {service.duration_min} min.\n{description}"
            )
    return rows
