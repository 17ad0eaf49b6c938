"""The demo business's services, weekly hours and time off."""

from datetime import date, time, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from shopbell.core.database import db
from shopbell.models.availability import Availability, TimeOff
from shopbell.models.business import Business
from shopbell.models.service import Service
from shopbell.services.appointments.local_times import combine_to_utc, list_days
from shopbell.services.reports.periods import get_local_date

BUFFER_MINUTES = 15
# Name, minutes, price, prepaid, description.
SERVICES = [
    ("Cake tasting", 30, "0.00", False, "Try four flavours before you order a celebration cake."),
    ("Bread class", 120, "60.00", True, "A private lesson. You take home a loaf and a starter."),
    ("Cupcake workshop", 60, "35.00", True, "Decorate a dozen cupcakes with our pastry chef."),
]
FULL_DAY = [(time(9), time(12, 30)), (time(13, 30), time(18))]
HOURS_BY_WEEKDAY = dict.fromkeys(range(1, 6), FULL_DAY) | {6: [(time(9), time(14))]}
# Appointments are seeded up to this far ahead, and the time off follows them.
BOOKED_PERIOD = timedelta(weeks=2)


def seed_services(business: Business) -> dict[str, Service]:
    services = {
        name: Service(
            business_id=business.id,
            name=name,
            description=description,
            duration_min=duration_min,
            price=Decimal(price),
            currency=business.currency,
            prepaid=prepaid,
        )
        for name, duration_min, price, prepaid, description in SERVICES
    }
    db.session.add_all(services.values())
    db.session.flush()
    return services


def seed_availability(business: Business) -> None:
    db.session.add_all(
        Availability(
            business_id=business.id,
            weekday=weekday,
            start=start,
            end=end,
            buffer_min=BUFFER_MINUTES,
        )
        for weekday, ranges in HOURS_BY_WEEKDAY.items()
        for start, end in ranges
    )
    time_zone = ZoneInfo(business.time_zone)
    first_day_off = get_local_date(business) + BOOKED_PERIOD + timedelta(weeks=1)
    time_off = TimeOff(
        business_id=business.id,
        start=combine_to_utc(first_day_off, time_zone),
        end=combine_to_utc(first_day_off + timedelta(days=3), time_zone),
        note="New oven being fitted",
    )
    db.session.add(time_off)


def list_full_days(business: Business, first_day: date) -> list[date]:
    """Return the days with FULL_DAY hours from `first_day` to the end of BOOKED_PERIOD."""
    days = list_days(first_day, get_local_date(business) + BOOKED_PERIOD)
    return [day for day in days if HOURS_BY_WEEKDAY.get(day.weekday()) is FULL_DAY]
