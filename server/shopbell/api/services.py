from uuid import UUID

from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.core.database import db
from shopbell.models.service import Service
from shopbell.schemas.common import PageQuery
from shopbell.schemas.services import (
    ServicePage,
    ServiceRequest,
    ServiceResponse,
    ServiceUpdateRequest,
)
from shopbell.services.appointments import catalog
from shopbell.services.records import get_owned_record, lock_business

blueprint = Blueprint("services", __name__, url_prefix="/api/v1/services")


@blueprint.get("")
@define_operation(tags=["Services"])
def list_services(query: PageQuery) -> ServicePage:
    """List services by name."""
    return ServicePage.model_validate(catalog.list_services(get_current_business(), query))


@blueprint.post("")
@define_operation(tags=["Services"], status=201)
def create_service(json: ServiceRequest) -> ServiceResponse:
    """Add a service that customers can book."""
    service = catalog.create_service(get_current_business(), json)
    db.session.commit()
    return ServiceResponse.model_validate(service)


@blueprint.get("/<uuid:service_id>")
@define_operation(tags=["Services"])
def get_service(service_id: UUID) -> ServiceResponse:
    """Return one service."""
    service = get_owned_record(Service, get_current_business(), service_id)
    return ServiceResponse.model_validate(service)


@blueprint.patch("/<uuid:service_id>")
@define_operation(tags=["Services"])
def update_service(service_id: UUID, json: ServiceUpdateRequest) -> ServiceResponse:
    """Change the given fields. Existing appointments keep their duration and price."""
    lock_business(get_current_business())
    service = get_owned_record(Service, get_current_business(), service_id)
    catalog.update_service(service, json.get_changes())
    db.session.commit()
    return ServiceResponse.model_validate(service)


@blueprint.delete("/<uuid:service_id>")
@define_operation(tags=["Services"])
def delete_service(service_id: UUID) -> None:
    """Delete a service. Its appointments stay."""
    business = get_current_business()
    catalog.delete_service(business, get_owned_record(Service, business, service_id))
    db.session.commit()
