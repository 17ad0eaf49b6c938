from uuid import UUID

from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.core.database import db
from shopbell.models.availability import TimeOff
from shopbell.schemas.availability import (
    CreatedTimeOffResponse,
    TimeOffPage,
    TimeOffRequest,
    TimeOffResponse,
)
from shopbell.services.appointments.time_off import (
    add_time_off,
    count_overlapping_appointments,
    list_upcoming_time_off,
)
from shopbell.services.records import lock_owned_record

blueprint = Blueprint("time_off", __name__, url_prefix="/api/v1/time-off")


@blueprint.get("")
@define_operation(tags=["TimeOff"])
def list_time_off() -> TimeOffPage:
    """List the time off that has not ended, earliest first."""
    rows = list_upcoming_time_off(get_current_business())
    return TimeOffPage(items=list(map(TimeOffResponse.model_validate, rows)), next_cursor=None)


@blueprint.post("")
@define_operation(tags=["TimeOff"], status=201)
def create_time_off(json: TimeOffRequest) -> CreatedTimeOffResponse:
    """Close a period to new bookings. Whole days end at 00:00 of the following day."""
    time_off = add_time_off(get_current_business(), json)
    appointment_count = count_overlapping_appointments(time_off)
    db.session.commit()
    return CreatedTimeOffResponse(
        **dict(TimeOffResponse.model_validate(time_off)), appointment_count=appointment_count
    )


@blueprint.delete("/<uuid:time_off_id>")
@define_operation(tags=["TimeOff"])
def delete_time_off(time_off_id: UUID) -> None:
    """Open the period to bookings again."""
    db.session.delete(lock_owned_record(TimeOff, get_current_business(), time_off_id))
    db.session.commit()
