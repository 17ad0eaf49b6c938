from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.schemas.follow_ups import FollowUpOptionsResponse
from shopbell.services.messaging.follow_ups import build_follow_up_options

blueprint = Blueprint("follow_ups", __name__, url_prefix="/api/v1")


@blueprint.get("/follow-up-options")
@define_operation(tags=["Business", "Channels"])
def get_follow_up_options() -> FollowUpOptionsResponse:
    """Return the default follow-up text and each connected channel's messaging window."""
    return build_follow_up_options(get_current_business())
