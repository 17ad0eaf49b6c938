"""The services that customers can book."""

from typing import Any

from sqlalchemy import select, update

from shopbell.core.database import db
from shopbell.core.errors import ConflictError, InvalidFieldError
from shopbell.core.owner_text import OwnerText
from shopbell.models.appointment import Appointment
from shopbell.models.business import Business
from shopbell.models.service import Service
from shopbell.schemas.common import PageQuery
from shopbell.schemas.services import ServiceRequest
from shopbell.services.money import normalize_amount
from shopbell.services.pagination import RowPage, fetch_page
from shopbell.services.records import apply_changes, lock_business, select_owned

MAX_SERVICE_COUNT = 200


def list_services(business: Business, query: PageQuery) -> RowPage[Service]:
    statement = select_owned(Service, business)
    return fetch_page(statement, query, [Service.name, Service.id], descending=False)


def create_service(business: Business, request: ServiceRequest) -> Service:
    lock_business(business)
    service = Service(business_id=business.id)
    values = dict(request) | {"currency": request.currency or business.currency}
    update_service(service, values)
    db.session.add(service)
    db.session.flush()
    return service


def update_service(service: Service, changes: dict[str, Any]) -> None:
    """The caller holds the business's lock."""
    other_names = db.session.scalars(
        select(Service.name)
        .filter_by(business_id=service.business_id)
        .where(Service.id != service.id)
    ).all()
    if len(other_names) >= MAX_SERVICE_COUNT:
        raise ConflictError(
            "service_limit_reached",
            OwnerText("You can have up to {count} services.", count=MAX_SERVICE_COUNT),
        )
    apply_changes(service, changes)
    service.price = normalize_amount(service.price, service.currency, field="price")
    # Customers choose a service by its name.
    if service.name.casefold() in map(str.casefold, other_names):
        raise InvalidFieldError("name", OwnerText("You already have a service with this name."))
    if service.prepaid and not service.price:
        raise InvalidFieldError(
            "price", OwnerText("Enter the price that customers pay in advance.")
        )


def delete_service(business: Business, service: Service) -> None:
    # The foreign key would do this too, but appointments precede the business in the lock order.
    db.session.execute(update(Appointment).filter_by(service_id=service.id).values(service_id=None))
    lock_business(business)
    db.session.delete(service)
