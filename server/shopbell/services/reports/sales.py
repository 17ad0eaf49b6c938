"""Figures about orders, bookings and revenue."""

from collections import defaultdict
from datetime import datetime
from decimal import Decimal

from sqlalchemy import func, select

from shopbell.core.database import db
from shopbell.models.appointment import Appointment, AppointmentStatus
from shopbell.models.business import Business
from shopbell.models.order import Order, OrderStatus
from shopbell.models.payment import Payment, PaymentStatus
from shopbell.schemas.reports import ReportCount, ReportRevenue
from shopbell.services.money import quantize_amount
from shopbell.services.orders.queries import sum_paid_orders
from shopbell.services.reports.periods import Period

IS_NOT_CANCELLED = {
    Order: Order.status != OrderStatus.CANCELLED,
    Appointment: Appointment.status != AppointmentStatus.CANCELLED,
}


def count_sales(
    model: type[Order | Appointment], business: Business, period: Period
) -> ReportCount:
    is_current = model.created_at >= period.start_time
    count, previous_count = db.session.execute(
        select(func.count().filter(is_current), func.count().filter(~is_current)).where(
            model.business_id == business.id,
            model.created_at >= period.previous.start_time,
            IS_NOT_CANCELLED[model],
        )
    ).one()
    return ReportCount(count=count, previous_count=previous_count)


def list_revenues(business: Business, period: Period) -> list[ReportRevenue]:
    """Return one entry per currency, starting with the business's own, which can be zero."""
    amounts = sum_payments(business, since=period.start_time)
    return [
        ReportRevenue(
            currency=currency,
            amount=quantize_amount(amounts[currency], currency),
            previous_amount=quantize_amount(total - amounts[currency], currency),
        )
        for currency, total in sum_payments(business, since=period.previous.start_time).items()
    ]


def sum_payments(business: Business, since: datetime) -> defaultdict[str, Decimal]:
    order_totals = sum_paid_orders(business, Order.paid_at >= since)
    amounts = defaultdict(Decimal, {total.currency: total.amount for total in order_totals})
    booking_totals = db.session.execute(
        select(Payment.currency, func.sum(Payment.amount))
        .join(Appointment, Appointment.payment_id == Payment.id)
        .where(
            Appointment.business_id == business.id,
            IS_NOT_CANCELLED[Appointment],
            Payment.status == PaymentStatus.PAID,
            Payment.closed_at >= since,
        )
        .group_by(Payment.currency)
        .order_by(Payment.currency)
    )
    for currency, amount in booking_totals:
        amounts[currency] += amount
    return amounts
