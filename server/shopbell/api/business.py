from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.locales import get_request_locale
from shopbell.api.support.operations import define_operation
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.schemas.business import BusinessResponse, BusinessUpdateRequest
from shopbell.schemas.locale import LocaleOptionsResponse
from shopbell.services.accounts.business_settings import update_settings
from shopbell.services.accounts.locale_options import build_locale_options

blueprint = Blueprint("business", __name__, url_prefix="/api/v1")


@blueprint.get("/business")
@define_operation(tags=["Business"])
def get_business() -> BusinessResponse:
    """Return the business and its bot settings."""
    return BusinessResponse.model_validate(get_current_business())


@blueprint.patch("/business")
@define_operation(tags=["Business"])
def update_business(json: BusinessUpdateRequest) -> BusinessResponse:
    """Change the given fields."""
    business = get_current_business()
    update_settings(business, json.get_changes())
    db.session.commit()
    return BusinessResponse.model_validate(business)


@blueprint.get("/locale-options")
@define_operation(tags=["LocaleOptions"])
def get_locale_options() -> LocaleOptionsResponse:
    """List the languages, time zones and currencies that a business can choose."""
    return build_locale_options(get_current_time().date(), get_request_locale().language)
