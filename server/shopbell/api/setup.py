from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.core.database import db
from shopbell.schemas.setup import SetupResponse, SetupUpdateRequest
from shopbell.services.accounts.setup import build_setup, set_checklist_dismissed

blueprint = Blueprint("setup", __name__, url_prefix="/api/v1")


@blueprint.get("/setup")
@define_operation(
    tags=["Setup", "Knowledge", "Products", "Services", "Availability", "Channels", "Business"]
)
def get_setup() -> SetupResponse:
    """Return the progress of the set-up checklist."""
    return build_setup(get_current_business())


@blueprint.patch("/setup")
@define_operation(tags=["Setup"])
def update_setup(json: SetupUpdateRequest) -> SetupResponse:
    """Dismiss the checklist, or restore it."""
    business = get_current_business()
    set_checklist_dismissed(business, json.dismissed)
    db.session.commit()
    return build_setup(business)
