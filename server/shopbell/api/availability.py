from uuid import UUID

from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.core.database import db
from shopbell.models.availability import TimeOff
from shopbell.schemas.availability import (
    AvailabilityRequest,
    AvailabilityResponse,
    CreatedTimeOffResponse,
    TimeOffPage,
    TimeOffRequest,
    TimeOffResponse,
)
from shopbell.services.appointments import availability
from shopbell.services.records import lock_owned_record

blueprint = Blueprint("availability", __name__, url_prefix="/api/v1")


@blueprint.get("/availability")
@define_operation(tags=["Availability"])
def get_availability() -> AvailabilityResponse:
    """Return the weekly hours, in the business's time zone."""
    return availability.serialize_availability(get_current_business())


@blueprint.put("/availability")
@define_operation(tags=["Availability"])
def replace_availability(json: AvailabilityRequest) -> AvailabilityResponse:
    """Replace the hours of the whole week."""
    availability.replace_availability(get_current_business(), json)
    response = availability.serialize_availability(get_current_business())
    db.session.commit()
    return response


@blueprint.get("/time-off")
@define_operation(tags=["TimeOff"])
def list_time_off() -> TimeOffPage:
    """List the time off that has not ended, earliest first."""
    rows = availability.list_time_off(get_current_business())
    return TimeOffPage(items=list(map(TimeOffResponse.model_validate, rows)), next_cursor=None)


@blueprint.post("/time-off")
@define_operation(tags=["TimeOff"], status=201)
def create_time_off(json: TimeOffRequest) -> CreatedTimeOffResponse:
    """Close a period to new bookings. Whole days end at 00:00 of the following day."""
    time_off = availability.create_time_off(get_current_business(), json)
    appointment_count = availability.count_overlapping_appointments(time_off)
    db.session.commit()
    return CreatedTimeOffResponse(
        **dict(TimeOffResponse.model_validate(time_off)), appointment_count=appointment_count
    )


@blueprint.delete("/time-off/<uuid:time_off_id>")
@define_operation(tags=["TimeOff"])
def delete_time_off(time_off_id: UUID) -> None:
    """Open the period to bookings again."""
    db.session.delete(lock_owned_record(TimeOff, get_current_business(), time_off_id))
    db.session.commit()
