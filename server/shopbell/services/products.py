"""Products. Callers hold the row lock of a product that they change."""

import re
import unicodedata
from typing import Any

from sqlalchemy import literal
from sqlalchemy.orm import selectinload
from werkzeug.datastructures import FileStorage

from shopbell.core.database import db
from shopbell.core.errors import ConflictError, InvalidFieldError
from shopbell.core.owner_text import OwnerText
from shopbell.models.business import Business
from shopbell.models.media_file import MediaFile
from shopbell.models.product import LOW_STOCK_THRESHOLD, MAX_STOCK, Product, build_search_key
from shopbell.schemas.products import ProductQuery, ProductRequest
from shopbell.services.media.cleanup import release_files
from shopbell.services.media.file_types import PILLOW_FORMATS
from shopbell.services.media.files import read_upload, store_media
from shopbell.services.media.owner_uploads import convert_upload
from shopbell.services.money import normalize_amount
from shopbell.services.pagination import RowPage, fetch_page
from shopbell.services.records import apply_changes, count_rows, lock_business, select_owned
from shopbell.services.training.assets import is_portable

MAX_PRODUCTS_PER_BUSINESS = 100_000
LIKE_METACHARACTER = re.compile(r"[\\%_]")


def list_products(business: Business, query: ProductQuery) -> RowPage[Product]:
    statement = select_owned(Product, business).options(selectinload(Product.image))
    # Normalize before escaping: build_search_key turns a full-width percent sign into a wildcard.
    search = unicodedata.normalize("NFKD", query.search)
    for word in LIKE_METACHARACTER.sub(r"\\\g<0>", search).split():
        pattern = build_search_key(literal(f"%{word}%"))
        statement = statement.where(Product.search_name.like(pattern))
    available_quantity = Product.stock - Product.reserved
    if query.low_stock:
        statement = statement.where(~Product.unlimited, available_quantity <= LOW_STOCK_THRESHOLD)
    if query.orderable:
        statement = statement.where(Product.active, Product.unlimited | (available_quantity > 0))
    return fetch_page(statement, query, [Product.search_name, Product.id], descending=False)


def create_product(business: Business, request: ProductRequest) -> Product:
    check_product_limit(business, added_count=1)
    product = Product(business_id=business.id, reserved=0)
    update_product(product, dict(request) | {"currency": request.currency or business.currency})
    db.session.add(product)
    db.session.flush()
    return product


def check_product_limit(business: Business, added_count: int) -> None:
    lock_business(business)
    if count_rows(Product, business) + added_count > MAX_PRODUCTS_PER_BUSINESS:
        raise ConflictError(
            "product_limit_reached",
            OwnerText("You can have up to {count} products.", count=MAX_PRODUCTS_PER_BUSINESS),
        )


def update_product(product: Product, changes: dict[str, Any]) -> None:
    apply_changes(product, changes)
    product.price = normalize_amount(product.price, product.currency, field="price")
    if not product.unlimited:
        check_stock_covers_reserved(product.stock, product.reserved)


def check_stock_covers_reserved(stock: int, reserved: int) -> None:
    if stock < reserved:
        raise InvalidFieldError(
            "stock",
            OwnerText(
                "Unpaid orders have reserved {count}. Cancel them to go below that.", count=reserved
            ),
        )


def adjust_stock(product: Product, delta: int) -> None:
    if product.unlimited:
        raise InvalidFieldError("delta", OwnerText("This product's stock is unlimited."))
    if not 0 <= product.stock + delta <= MAX_STOCK:
        raise InvalidFieldError(
            "delta", OwnerText("Stock must be between 0 and {count}.", count=MAX_STOCK)
        )
    update_product(product, {"stock": product.stock + delta})


def store_image(business: Business, upload: FileStorage) -> MediaFile:
    """Call with no transaction open."""
    if read_upload(upload).mime not in PILLOW_FORMATS:
        raise InvalidFieldError("file", OwnerText("Choose a photo."))
    upload.seek(0)
    converted = convert_upload(upload, is_portable)
    return store_media(business.id, converted.content, converted.preview)


def replace_image(product: Product, image: MediaFile | None) -> None:
    previous_image_id = product.image_id
    product.image = image
    if previous_image_id is not None:
        release_files([previous_image_id])


def delete_product(product: Product) -> None:
    replace_image(product, None)
    db.session.delete(product)
