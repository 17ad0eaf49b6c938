from uuid import UUID

from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.core.database import db
from shopbell.models.appointment import Appointment
from shopbell.models.service import Service
from shopbell.schemas.appointments import (
    AgendaDaysResponse,
    AppointmentDetailResponse,
    AppointmentPage,
    AppointmentQuery,
    AppointmentRequest,
    AppointmentUpdateRequest,
    DayRangeQuery,
    SlotsResponse,
)
from shopbell.services.appointments import owner_actions, queries
from shopbell.services.appointments.slots import SlotSearch, build_move_search
from shopbell.services.google.busy_periods import request_busy_check
from shopbell.services.records import get_owned_record

SLOT_TAGS = ["Appointments", "Availability", "Services", "TimeOff"]

blueprint = Blueprint("appointments", __name__, url_prefix="/api/v1")


@blueprint.get("/appointments")
@define_operation(tags=["Appointments"])
def list_appointments(query: AppointmentQuery) -> AppointmentPage:
    """List appointments by start time."""
    return AppointmentPage.model_validate(queries.list_appointments(get_current_business(), query))


@blueprint.get("/appointments/days")
@define_operation(tags=["Appointments"])
def list_agenda_days(query: DayRangeQuery) -> AgendaDaysResponse:
    """List the days that have appointments."""
    days = queries.list_agenda_days(get_current_business(), query)
    request_busy_check(get_current_business())
    db.session.commit()
    return AgendaDaysResponse(items=days)


@blueprint.get("/services/<uuid:service_id>/slots")
@define_operation(tags=SLOT_TAGS)
def list_service_slots(service_id: UUID, query: DayRangeQuery) -> SlotsResponse:
    """List the times at which the owner can book a service."""
    business = get_current_business()
    duration_min = get_owned_record(Service, business, service_id).duration_min
    search = SlotSearch(business_id=business.id, duration_min=duration_min, by_owner=True)
    return SlotsResponse(items=queries.list_slot_days(business, search, query))


@blueprint.get("/appointments/<uuid:appointment_id>/slots")
@define_operation(tags=SLOT_TAGS)
def list_appointment_slots(appointment_id: UUID, query: DayRangeQuery) -> SlotsResponse:
    """List the times to which the owner can move an appointment."""
    search = build_move_search(load_appointment(appointment_id), by_owner=True)
    return SlotsResponse(items=queries.list_slot_days(get_current_business(), search, query))


@blueprint.post("/appointments")
@define_operation(tags=["Appointments"], status=201)
def create_appointment(json: AppointmentRequest) -> AppointmentDetailResponse:
    """Book for a walk-in or a contact. A contact gets the confirmation or the payment request."""
    return commit_appointment(owner_actions.create_manual_appointment(get_current_business(), json))


@blueprint.get("/appointments/<uuid:appointment_id>")
@define_operation(tags=["Appointments"])
def get_appointment(appointment_id: UUID) -> AppointmentDetailResponse:
    """Return one appointment with its receipts and the actions that it allows."""
    return queries.serialize_appointment_detail(load_appointment(appointment_id))


@blueprint.patch("/appointments/<uuid:appointment_id>")
@define_operation(tags=["Appointments"])
def update_appointment(
    appointment_id: UUID, json: AppointmentUpdateRequest
) -> AppointmentDetailResponse:
    """Confirm, cancel or reschedule an appointment, and tell the customer."""
    appointment = load_appointment(appointment_id)
    owner_actions.update_appointment(appointment, json)
    return commit_appointment(appointment)


@blueprint.post("/appointments/<uuid:appointment_id>/payment-request")
@define_operation(tags=["Appointments"])
def request_appointment_payment(appointment_id: UUID) -> AppointmentDetailResponse:
    """Send the customer the price and the payment instructions."""
    appointment = load_appointment(appointment_id)
    owner_actions.request_payment(appointment)
    return commit_appointment(appointment)


def load_appointment(appointment_id: UUID) -> Appointment:
    return get_owned_record(Appointment, get_current_business(), appointment_id)


def commit_appointment(appointment: Appointment) -> AppointmentDetailResponse:
    response = queries.serialize_appointment_detail(appointment)
    db.session.commit()
    return response
