"""Orders and appointments that the owner entered, inserted directly because they are many."""

from datetime import datetime, time, timedelta
from random import Random
from uuid import uuid4

from dev.demo_data import history, week
from dev.demo_data.names import generate_names
from dev.demo_data.orders import build_content
from dev.demo_data.schedule import BUFFER_MINUTES, list_full_days
from dev.demo_data.shop import DemoShop
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.appointment import Appointment, AppointmentStatus
from shopbell.models.business import Business
from shopbell.models.order import OrderStatus
from shopbell.models.payment import Payment, PaymentKind, PaymentStatus
from shopbell.models.service import Service
from shopbell.services.orders.creation import FIRST_ORDER_NUMBER
from shopbell.services.orders.pricing import build_order
from shopbell.services.records import select_owned
from shopbell.services.reports.periods import build_period

ORDERS_PER_NEW_CUSTOMER = 0.4
ORDER_ITEMS = [
    {"Birthday cake": 1},
    {"Lemon tart": 1},
    {"Lemon tart": 1, "Brownie": 4},
    {"Carrot cake, small": 1, "Coffee": 2},
    {"Carrot cake, large": 1},
    {"Sourdough loaf": 2},
    {"Cinnamon roll": 6, "Sourdough loaf": 1},
    {"Brownie": 12},
]
# Start, service and the probability that it is booked. week.yaml uses the other times.
SLOTS = [
    (time(9), "Cake tasting", 0.45),
    (time(11), "Cupcake workshop", 0.6),
    (time(17), "Cake tasting", 0.5),
]


def seed_counter_orders(shop: DemoShop) -> None:
    """They precede the replayed week, and so do their numbers."""
    random = Random(1)
    names = generate_names(random)
    period = build_period(shop.business, history.DAY_COUNT)
    order_times = [
        period.get_midnight(day) + timedelta(hours=random.uniform(8, 14))
        for day in period.list_dates()[: -week.DAY_COUNT]
        for _ in range(
            round(history.choose_customer_count(random, period, day) * ORDERS_PER_NEW_CUSTOMER)
        )
    ]
    for number, created_at in enumerate(sorted(order_times), FIRST_ORDER_NUMBER - len(order_times)):
        content = build_content(shop, {"items": random.choice(ORDER_ITEMS)})
        order = build_order(shop.business, content, {row.id: row for row in shop.products.values()})
        order.number, order.walk_in_name, order.is_manual = number, names.pop(), True
        order.status, order.sheet_synced = OrderStatus.FULFILLED, True
        order.created_at = order.paid_at = order.fulfilled_at = order.updated_at = created_at
        db.session.add(order)


def seed_counter_appointments(shop: DemoShop) -> None:
    random = Random(2)
    names = generate_names(random)
    period = build_period(shop.business, history.DAY_COUNT)
    for day in list_full_days(shop.business, period.first_date):
        for start_time, service_name, probability in SLOTS:
            start = datetime.combine(day, start_time, period.time_zone)
            created_at = start - timedelta(days=random.uniform(1, 14))
            if random.random() < probability and created_at < get_current_time():
                appointment = build_appointment(shop.services[service_name], start, created_at)
                appointment.walk_in_name = names.pop()
                db.session.add(appointment)


def build_appointment(service: Service, start: datetime, created_at: datetime) -> Appointment:
    end = start + timedelta(minutes=service.duration_min)
    appointment = Appointment(
        id=uuid4(),
        business_id=service.business_id,
        service_id=service.id,
        service_name=service.name,
        price=service.price,
        currency=service.currency,
        status=AppointmentStatus.CONFIRMED,
        start=start,
        end=end,
        blocked_until=end + timedelta(minutes=BUFFER_MINUTES),
        created_at=created_at,
    )
    if service.prepaid:
        appointment.payment = Payment(
            business_id=service.business_id,
            kind=PaymentKind.APPOINTMENT,
            subject_id=appointment.id,
            label=service.name,
            amount=service.price,
            currency=service.currency,
            status=PaymentStatus.PAID,
            due_at=start,
            closed_at=created_at,
        )
    return appointment


def update_appointment_statuses(business: Business) -> None:
    """Complete those that have ended, and keep a reminder that is overdue from being sent."""
    now = get_current_time()
    for appointment in db.session.scalars(select_owned(Appointment, business)):
        appointment.scheduled_at = now
        if appointment.end <= now:
            appointment.status = AppointmentStatus.COMPLETED
