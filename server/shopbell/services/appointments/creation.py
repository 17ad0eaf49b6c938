from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from shopbell.core.database import db
from shopbell.models.appointment import Appointment, AppointmentStatus
from shopbell.models.business import Business
from shopbell.models.payment import PaymentKind
from shopbell.models.service import Service
from shopbell.services.appointments.announcements import publish_appointment
from shopbell.services.appointments.errors import BookingRefusal, BookingRefusedError
from shopbell.services.appointments.slots import SlotSearch, resolve_slot
from shopbell.services.google.calendar_events import request_event_update
from shopbell.services.payments.lifecycle import open_payment
from shopbell.services.records import select_owned


def build_appointment(
    session: Session,
    business_id: UUID,
    service_id: UUID,
    start: datetime,
    *,
    by_owner: bool = False,
    ignore_hours: bool = False,
) -> Appointment:
    """Return an unsaved appointment in a free slot. Only reads."""
    business = session.get_one(Business, business_id)
    service = session.scalar(select_owned(Service, business).filter_by(id=service_id))
    if service is None:
        raise BookingRefusedError(BookingRefusal.SERVICE_UNAVAILABLE)
    search = SlotSearch(
        business_id=business_id,
        duration_min=service.duration_min,
        by_owner=by_owner,
        ignore_hours=ignore_hours,
    )
    return Appointment(
        business=business,
        service_id=service.id,
        service_name=service.name,
        price=service.price,
        currency=service.currency,
        status=(
            AppointmentStatus.PENDING_PAYMENT if service.prepaid else AppointmentStatus.CONFIRMED
        ),
        **resolve_slot(session, search, start)._asdict(),
    )


def save_appointment(appointment: Appointment) -> None:
    """The caller has held the business's lock since before build_appointment."""
    db.session.add(appointment)
    db.session.flush()
    if appointment.status is AppointmentStatus.CONFIRMED:
        request_event_update(appointment)
    else:
        open_payment(
            appointment,
            PaymentKind.APPOINTMENT,
            label=appointment.service_name,
            amount=appointment.price,
            currency=appointment.currency,
            max_due_at=appointment.start,
        )
    publish_appointment(appointment)
