from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.core.database import db
from shopbell.schemas.availability import (
    AvailabilityRequest,
    AvailabilityResponse,
)
from shopbell.services.appointments import availability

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
