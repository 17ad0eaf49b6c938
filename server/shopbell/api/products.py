from uuid import UUID

from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.locales import get_request_locale
from shopbell.api.support.operations import define_operation
from shopbell.api.support.rate_limits import get_business_key, limiter
from shopbell.api.support.uploads import define_upload_operation
from shopbell.core.database import db
from shopbell.models.product import Product
from shopbell.schemas.product_import import ProductImportQuery, ProductImportResponse
from shopbell.schemas.products import (
    ProductFileForm,
    ProductPage,
    ProductQuery,
    ProductRequest,
    ProductResponse,
    ProductUpdateRequest,
    StockAdjustmentRequest,
)
from shopbell.services import products
from shopbell.services.product_import import importer
from shopbell.services.records import get_owned_record, lock_owned_record

blueprint = Blueprint("products", __name__, url_prefix="/api/v1/products")


@blueprint.get("")
@define_operation(tags=["Products"])
def list_products(query: ProductQuery) -> ProductPage:
    """List products by name."""
    return ProductPage.model_validate(products.list_products(get_current_business(), query))


@blueprint.post("")
@define_operation(tags=["Products"], status=201)
def create_product(json: ProductRequest) -> ProductResponse:
    """Add a product."""
    return commit_product(products.create_product(get_current_business(), json))


@blueprint.post("/import")
@define_upload_operation(tags=["Products"], status=200)
@limiter.limit("60 per minute", key_func=get_business_key)
def import_products(query: ProductImportQuery, form: ProductFileForm) -> ProductImportResponse:
    """Create or update products from a .csv or .xlsx file.

    A dry run lists the invalid rows. Otherwise an invalid row gives 422, and nothing is saved.
    """
    response = importer.import_products(
        get_current_business(), form.file, get_request_locale(), is_dry_run=query.dry_run
    )
    db.session.commit()
    return response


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
    product = lock_product(product_id)
    products.update_product(product, json.get_changes())
    return commit_product(product)


@blueprint.post("/<uuid:product_id>/stock-adjustments")
@define_operation(tags=["Products"])
def adjust_product_stock(product_id: UUID, json: StockAdjustmentRequest) -> ProductResponse:
    """Add to or subtract from the stock, without overwriting a concurrent sale."""
    product = lock_product(product_id)
    products.adjust_stock(product, json.delta)
    return commit_product(product)


@blueprint.put("/<uuid:product_id>/image")
@define_upload_operation(tags=["Products"], status=200)
@limiter.limit("60 per minute", key_func=get_business_key)
def set_product_image(product_id: UUID, form: ProductFileForm) -> ProductResponse:
    """Set or replace the product's photo."""
    get_owned_record(Product, get_current_business(), product_id)
    # End the transaction before the conversion.
    db.session.commit()
    image = products.store_image(get_current_business(), form.file)
    product = lock_product(product_id)
    products.replace_image(product, image)
    return commit_product(product)


@blueprint.delete("/<uuid:product_id>/image")
@define_operation(tags=["Products"])
def delete_product_image(product_id: UUID) -> ProductResponse:
    """Remove the product's photo."""
    product = lock_product(product_id)
    products.replace_image(product, None)
    return commit_product(product)


@blueprint.delete("/<uuid:product_id>")
@define_operation(tags=["Products"])
def delete_product(product_id: UUID) -> None:
    """Delete a product. Its orders keep their lines."""
    products.delete_product(lock_product(product_id))
    db.session.commit()


def lock_product(product_id: UUID) -> Product:
    return lock_owned_record(Product, get_current_business(), product_id)


def commit_product(product: Product) -> ProductResponse:
    db.session.commit()
    return ProductResponse.model_validate(product)
