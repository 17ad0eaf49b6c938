from uuid import UUID

from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.core.database import db
from shopbell.models.product import Product
from shopbell.schemas.common import PageQuery
from shopbell.schemas.products import (
    ProductPage,
    ProductRequest,
    ProductResponse,
    ProductUpdateRequest,
)
from shopbell.services import products
from shopbell.services.records import get_owned_record, lock_owned_record

blueprint = Blueprint("products", __name__, url_prefix="/api/v1/products")


@blueprint.get("")
@define_operation(tags=["Products"])
def list_products(query: PageQuery) -> ProductPage:
    """List products by name."""
    return ProductPage.model_validate(products.list_products(get_current_business(), query))


@blueprint.post("")
@define_operation(tags=["Products"], status=201)
def create_product(json: ProductRequest) -> ProductResponse:
    """Add a product."""
    product = products.create_product(get_current_business(), json)
    db.session.commit()
    return ProductResponse.model_validate(product)


@blueprint.get("/<uuid:product_id>")
@define_operation(tags=["Products"])
def get_product(product_id: UUID) -> ProductResponse:
    """Return one product."""
    product = get_owned_record(Product, get_current_business(), product_id)
    return ProductResponse.model_validate(product)


@blueprint.patch("/<uuid:product_id>")
@define_operation(tags=["Products"])
def update_product(product_id: UUID, json: ProductUpdateRequest) -> ProductResponse:
    """Change the given fields."""
    product = lock_owned_record(Product, get_current_business(), product_id)
    products.update_product(product, json.get_changes())
    db.session.commit()
    return ProductResponse.model_validate(product)


@blueprint.delete("/<uuid:product_id>")
@define_operation(tags=["Products"])
def delete_product(product_id: UUID) -> None:
    """Delete a product."""
    db.session.delete(lock_owned_record(Product, get_current_business(), product_id))
    db.session.commit()
