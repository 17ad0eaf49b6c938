"""A business's services and weekly hours. Service names are matched like product names."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, time
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from shopbell.bot.retrieval.index_cache import fetch_rows
from shopbell.bot.retrieval.products import ProductIndex, ProductInfo
from shopbell.core.database import db
from shopbell.models.availability import Availability
from shopbell.models.message_details import SourceType
from shopbell.models.service import Service
from shopbell.services.appointments.opening_hours import list_opening_hours

SERVICES_STATEMENT = (
    select(Service).filter_by(business_id=bindparam("business_id")).order_by(Service.name)
)
HOURS_STATEMENT = (
    select(Availability.weekday, Availability.start, Availability.end, Availability.buffer_min)
    .filter_by(business_id=bindparam("business_id"))
    .order_by(Availability.weekday, Availability.start)
)


@dataclass(frozen=True, slots=True, kw_only=True)
class ServiceInfo(ProductInfo):
    price: Decimal
    currency: str
    duration_min: int
    is_prepaid: bool


class HoursRange(NamedTuple):
    weekday: int
    start: time
    # 00:00 is the end of the day.
    end: time
    buffer_min: int


class ServiceIndex(ProductIndex):
    def __init__(self, services: list[ServiceInfo], weekly_hours: list[HoursRange]) -> None:
        super().__init__(services)
        self.services = services
        self.services_by_id = {service.id: service for service in services}
        self.weekly_hours = weekly_hours
        self.max_buffer_min = max((item.buffer_min for item in weekly_hours), default=0)

    def list_hours(self, weekday: int) -> list[tuple[time, time]]:
        return [(item.start, item.end) for item in self.weekly_hours if item.weekday == weekday]

    def list_services(self, service_ids: Sequence[str]) -> list[ServiceInfo]:
        """Skip the ids of products and of deleted services."""
        return [self.services_by_id[key] for key in service_ids if key in self.services_by_id]

    def is_open(self, day: date, value: time) -> bool:
        return is_within_hours(value, self.list_hours(day.weekday()))


def is_within_hours(value: time, ranges: list[tuple[time, time]]) -> bool:
    return any(start <= value and (value < end or end == time.min) for start, end in ranges)


def load_opening_hours(business_id: UUID, day: date) -> list[tuple[time, time]]:
    with Session(db.engine) as session:
        return list_opening_hours(session, business_id, day)


def load_service_index(business_id: UUID) -> ServiceIndex:
    """Not cached: a business has at most MAX_SERVICE_COUNT services."""
    service_rows = fetch_rows(SERVICES_STATEMENT, business_id=business_id)
    hours_rows = fetch_rows(HOURS_STATEMENT, business_id=business_id)
    services = [
        ServiceInfo(
            id=str(row.id),
            name=row.name,
            description=row.description,
            price=row.price,
            currency=row.currency,
            available_quantity=None,
            source_type=SourceType.SERVICE,
            duration_min=row.duration_min,
            is_prepaid=row.prepaid,
        )
        for row in service_rows
    ]
    return ServiceIndex(services, [HoursRange(*row) for row in hours_rows])
