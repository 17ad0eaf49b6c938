from collections import Counter
from collections.abc import Sequence
from datetime import date
from itertools import groupby
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session, joinedload

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.appointment import OPEN_STATUSES, Appointment, AppointmentStatus
from shopbell.models.business import Business
from shopbell.models.contact import Contact
from shopbell.schemas.appointments import (
    AgendaDay,
    AppointmentDetailResponse,
    AppointmentQuery,
    AppointmentResponse,
    DayRangeQuery,
    SlotDay,
)
from shopbell.schemas.payments import ReceiptDetailResponse
from shopbell.services.appointments.local_times import ONE_DAY, combine_to_utc
from shopbell.services.appointments.owner_actions import can_request_payment
from shopbell.services.appointments.reminders import get_reminder_due_time
from shopbell.services.appointments.slots import SlotSearch, list_free_slots
from shopbell.services.appointments.transitions import list_next_statuses
from shopbell.services.pagination import RowPage, fetch_page
from shopbell.services.records import select_owned


def list_appointments(business: Business, query: AppointmentQuery) -> RowPage[Appointment]:
    statement = (
        select_owned(Appointment, business)
        .where(*build_day_conditions(business, query.first_day, query.last_day))
        .options(joinedload(Appointment.contact).selectinload(Contact.channel))
    )
    if query.status is not None:
        statement = statement.where(Appointment.status == query.status)
    if query.exclude_cancelled:
        statement = statement.where(Appointment.status != AppointmentStatus.CANCELLED)
    if query.contact_id is not None:
        statement = statement.where(Appointment.contact_id == query.contact_id)
    return fetch_page(
        statement, query, [Appointment.start, Appointment.id], descending=query.latest_first
    )


def list_agenda_days(business: Business, query: DayRangeQuery) -> list[AgendaDay]:
    starts = db.session.scalars(
        select(Appointment.start).where(
            Appointment.business_id == business.id,
            Appointment.status != AppointmentStatus.CANCELLED,
            *build_day_conditions(business, query.first_day, query.last_day),
        )
    )
    counts = Counter(start.astimezone(ZoneInfo(business.time_zone)).date() for start in starts)
    return [AgendaDay(day=day, appointment_count=count) for day, count in sorted(counts.items())]


def build_day_conditions(
    business: Business, first_day: date | None, last_day: date | None
) -> list[ColumnElement[bool]]:
    time_zone = ZoneInfo(business.time_zone)
    conditions = []
    if first_day is not None:
        conditions.append(Appointment.start >= combine_to_utc(first_day, time_zone))
    if last_day is not None:
        conditions.append(Appointment.start < combine_to_utc(last_day + ONE_DAY, time_zone))
    return conditions


def list_slot_days(business: Business, search: SlotSearch, query: DayRangeQuery) -> list[SlotDay]:
    time_zone = ZoneInfo(business.time_zone)
    slots = list_free_slots(db.session(), search, query.first_day, query.last_day)
    return [
        SlotDay(day=day, starts=list(starts))
        for day, starts in groupby(slots, key=lambda start: start.astimezone(time_zone).date())
    ]


def list_open_appointments(session: Session, contact_id: UUID) -> Sequence[Appointment]:
    """Return the contact's upcoming appointments, earliest first."""
    return session.scalars(
        select(Appointment)
        .where(
            Appointment.contact_id == contact_id,
            Appointment.status.in_(OPEN_STATUSES),
            Appointment.start > get_current_time(),
        )
        .options(joinedload(Appointment.business))
        .order_by(Appointment.start)
    ).all()


def serialize_appointment_detail(appointment: Appointment) -> AppointmentDetailResponse:
    next_statuses = list_next_statuses(appointment)
    return AppointmentDetailResponse(
        **dict(AppointmentResponse.model_validate(appointment)),
        receipts=list(map(ReceiptDetailResponse.model_validate, appointment.receipts)),
        reminder_due_at=get_reminder_due_time(appointment),
        can_confirm=AppointmentStatus.CONFIRMED in next_statuses,
        can_cancel=AppointmentStatus.CANCELLED in next_statuses,
        can_reschedule=appointment.status in OPEN_STATUSES,
        can_request_payment=can_request_payment(appointment),
    )
