from datetime import time, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.appointment import Appointment, AppointmentStatus
from shopbell.models.availability import Availability
from shopbell.models.business import Business
from shopbell.models.conversation import Conversation
from shopbell.models.service import Service
from shopbell.services.appointments.creation import save_appointment
from shopbell.services.appointments.local_times import combine_to_utc, list_days
from shopbell.services.appointments.transitions import complete_if_ended
from shopbell.services.records import select_owned

BUFFER_MINUTES = 15
# Name, minutes, price, prepaid, description.
SERVICES = [
    ("Cake tasting", 30, "0.00", False, "Try four flavours before you order a celebration cake."),
    ("Bread class", 120, "60.00", True, "A private lesson. You take home a loaf and a starter."),
    ("Cupcake workshop", 60, "35.00", True, "Decorate a dozen cupcakes with our pastry chef."),
]
FULL_DAY = [(time(9), time(12, 30)), (time(13, 30), time(18))]
HOURS_BY_WEEKDAY = dict.fromkeys(range(1, 6), FULL_DAY) | {6: [(time(9), time(14))]}
# Offset from today in days with FULL_DAY hours, start, service, customer.
APPOINTMENTS = [
    (-3, time(11), "Cake tasting", "Priya Raman"),
    (-2, time(14), "Bread class", "João Pereira"),
    (-1, time(15), "Cupcake workshop", "Hannah Lindqvist"),
    (0, time(10), "Cake tasting", "Grace Miller"),
    (0, time(13, 30), "Bread class", "Daniel Okafor"),
    (0, time(16), "Cake tasting", "Tom Becker"),
    (1, time(9), "Bread class", "Elif Yılmaz"),
    (2, time(11, 30), "Cake tasting", "Lucía Moreno"),
    (4, time(16), "Cupcake workshop", "Priya Raman"),
]
UNPAID_CUSTOMERS = {"Daniel Okafor", "Priya Raman"}


def seed_appointments(business: Business) -> None:
    services = seed_services(business)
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
    conversations = {
        conversation.contact.display_name: conversation
        for conversation in db.session.scalars(select_owned(Conversation, business))
    }
    now = get_current_time()
    time_zone = ZoneInfo(business.time_zone)
    today = now.astimezone(time_zone).date()
    days = list_days(today - timedelta(weeks=1), today + timedelta(weeks=1))
    full_days = [day for day in days if HOURS_BY_WEEKDAY.get(day.weekday()) is FULL_DAY]
    today_index = sum(day < today for day in full_days)

    for offset, start_time, service_name, customer_name in APPOINTMENTS:
        service, conversation = services[service_name], conversations.get(customer_name)
        start = combine_to_utc(full_days[today_index + offset], time_zone, start_time)
        end = start + timedelta(minutes=service.duration_min)
        is_unpaid = service.prepaid and customer_name in UNPAID_CUSTOMERS and start > now
        appointment = Appointment(
            business=business,
            conversation=conversation,
            contact=conversation.contact if conversation else None,
            walk_in_name="" if conversation else customer_name,
            service_id=service.id,
            service_name=service.name,
            price=service.price,
            currency=service.currency,
            status=AppointmentStatus.PENDING_PAYMENT if is_unpaid else AppointmentStatus.CONFIRMED,
            start=start,
            end=end,
            blocked_until=end + timedelta(minutes=BUFFER_MINUTES),
            created_at=min(now, start - timedelta(days=2)),
        )
        save_appointment(appointment)
        complete_if_ended(appointment)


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
