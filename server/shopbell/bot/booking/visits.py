"""A visit is one or more appointments that are booked together and follow each other."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import accumulate
from uuid import UUID

from sqlalchemy.orm import Session

from shopbell.bot.retrieval.services import ServiceInfo
from shopbell.models.appointment import Appointment
from shopbell.services.appointments.creation import build_appointment
from shopbell.services.appointments.customer_actions import MAX_OPEN_APPOINTMENTS
from shopbell.services.appointments.errors import BookingRefusal, BookingRefusedError
from shopbell.services.appointments.slots import SlotSearch, resolve_slot


@dataclass(frozen=True)
class Visit:
    services: list[ServiceInfo]
    # The gap between two of its appointments.
    buffer_min: int

    @property
    def duration_min(self) -> int:
        return sum(item.duration_min + self.buffer_min for item in self.services) - self.buffer_min

    def schedule_services(self, start: datetime) -> list[tuple[ServiceInfo, datetime]]:
        """Return each service with its start."""
        lengths = (timedelta(minutes=item.duration_min + self.buffer_min) for item in self.services)
        offsets = accumulate(lengths, initial=timedelta(0))
        return [
            (item, start + offset) for item, offset in zip(self.services, offsets, strict=False)
        ]

    def check_limit(self, open_appointment_count: int) -> None:
        if open_appointment_count + len(self.services) > MAX_OPEN_APPOINTMENTS:
            raise BookingRefusedError(BookingRefusal.TOO_MANY_BOOKINGS)

    def build_appointments(
        self, session: Session, business_id: UUID, start: datetime
    ) -> list[Appointment]:
        """Return unsaved appointments. The alternatives of a refusal fit the whole visit."""
        search = SlotSearch(business_id=business_id, duration_min=self.duration_min)
        slot = resolve_slot(session, search, start)
        appointments = []
        for service, service_start in self.schedule_services(slot.start):
            item = build_appointment(session, business_id, UUID(service.id), service_start)
            # The owner has edited the service since the customer agreed to these terms.
            if (item.duration_min, item.price) != (service.duration_min, service.price):
                raise BookingRefusedError(BookingRefusal.SERVICE_UNAVAILABLE)
            appointments.append(item)
        return appointments
