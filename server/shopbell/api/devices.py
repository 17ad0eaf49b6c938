from flask import Blueprint

from shopbell.api.support.authentication import get_current_session
from shopbell.api.support.operations import define_operation
from shopbell.core.database import db
from shopbell.schemas.devices import DeviceResponse, DeviceUpdateRequest
from shopbell.services.alerting.devices import upsert_device

blueprint = Blueprint("devices", __name__, url_prefix="/api/v1/device")


@blueprint.get("")
@define_operation(tags=["Device"])
def get_device() -> DeviceResponse:
    """Return the push settings of the phone that holds this session."""
    device = upsert_device(get_current_session(), changes={})
    db.session.commit()
    return DeviceResponse.model_validate(device)


@blueprint.patch("")
@define_operation(tags=["Device"])
def update_device(json: DeviceUpdateRequest) -> DeviceResponse:
    """Register this phone's push token, or change its language or muted categories."""
    device = upsert_device(get_current_session(), json.get_changes())
    db.session.commit()
    return DeviceResponse.model_validate(device)
