from flask import Blueprint

from shopbell.api.support.authentication import get_current_session
from shopbell.api.support.operations import define_operation
from shopbell.schemas.auth import AccountResponse

blueprint = Blueprint("account", __name__, url_prefix="/api/v1/account")


@blueprint.get("")
@define_operation(tags=["Account"])
def get_account() -> AccountResponse:
    """Return the signed-in user."""
    user = get_current_session().user
    return AccountResponse(id=user.id, email=user.email, has_password=bool(user.password_hash))
