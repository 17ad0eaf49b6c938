from typing import Any

from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.product import Product
from shopbell.schemas.common import PageQuery
from shopbell.schemas.products import ProductRequest
from shopbell.services.money import normalize_amount
from shopbell.services.pagination import RowPage, fetch_page
from shopbell.services.records import apply_changes, select_owned


def list_products(business: Business, query: PageQuery) -> RowPage[Product]:
    statement = select_owned(Product, business)
    return fetch_page(statement, query, [Product.name, Product.id], descending=False)


def create_product(business: Business, request: ProductRequest) -> Product:
    product = Product(business_id=business.id)
    update_product(product, dict(request) | {"currency": request.currency or business.currency})
    db.session.add(product)
    db.session.flush()
    return product


def update_product(product: Product, changes: dict[str, Any]) -> None:
    apply_changes(product, changes)
    product.price = normalize_amount(product.price, product.currency, field="price")
