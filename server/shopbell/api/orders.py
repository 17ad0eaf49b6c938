from uuid import UUID

from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.core.database import db
from shopbell.models.order import Order
from shopbell.schemas.orders import (
    OrderDetailResponse,
    OrderPage,
    OrderQuery,
    OrderRequest,
    OrderSummaryResponse,
    OrderUpdateRequest,
)
from shopbell.services.orders import creation, queries, updates
from shopbell.services.records import get_owned_record

blueprint = Blueprint("orders", __name__, url_prefix="/api/v1/orders")


@blueprint.get("")
@define_operation(tags=["Orders"])
def list_orders(query: OrderQuery) -> OrderPage:
    """List orders, newest first."""
    return OrderPage.model_validate(queries.list_orders(get_current_business(), query))


@blueprint.get("/summary")
@define_operation(tags=["Orders"])
def get_order_summary() -> OrderSummaryResponse:
    """Return this week's revenue and the number of open orders."""
    return queries.summarize_orders(get_current_business())


@blueprint.post("")
@define_operation(tags=["Orders", "Products"], status=201)
def create_order(json: OrderRequest) -> OrderDetailResponse:
    """Add an order for a contact or a walk-in customer.

    A contact receives the payment request, or for a paid order the confirmation.
    """
    order = creation.create_manual_order(get_current_business(), json)
    db.session.commit()
    return queries.serialize_order_detail(order)


@blueprint.get("/<uuid:order_id>")
@define_operation(tags=["Orders"])
def get_order(order_id: UUID) -> OrderDetailResponse:
    """Return one order with its receipts."""
    return queries.serialize_order_detail(get_owned_record(Order, get_current_business(), order_id))


@blueprint.patch("/<uuid:order_id>")
@define_operation(tags=["Orders", "Products"])
def update_order(order_id: UUID, json: OrderUpdateRequest) -> OrderDetailResponse:
    """Request payment, mark paid, fulfil or cancel, or correct the note or the address."""
    order = get_owned_record(Order, get_current_business(), order_id)
    updates.update_order(order, json)
    db.session.commit()
    return queries.serialize_order_detail(order)
