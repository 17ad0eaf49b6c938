"""Loading of the products that a reply can offer."""

from uuid import UUID

from sqlalchemy import select

from shopbell.bot.retrieval.index_cache import IndexCache, fetch_rows
from shopbell.bot.retrieval.products import ProductIndex, ProductInfo
from shopbell.models.listing import Listing
from shopbell.models.message_details import SourceType
from shopbell.models.product import Product

MAX_CACHED_PRODUCTS = 50_000


def build_product_index(business_id: UUID) -> ProductIndex:
    statement = (
        select(Product)
        .where(Product.business_id == business_id, Product.active)
        .order_by(Product.name, Product.id)
    )
    return ProductIndex(
        [
            ProductInfo(
                id=str(row.id),
                name=row.name,
                description=row.description,
                price=row.price,
                currency=row.currency,
                available_quantity=None if row.unlimited else row.stock - row.reserved,
            )
            for row in fetch_rows(statement)
        ]
    )


def build_listing_product(listing: Listing, default_currency: str) -> ProductInfo:
    return ProductInfo(
        id=listing.external_id,
        name=listing.title,
        description=listing.description,
        price=listing.price,
        currency=None if listing.price is None else listing.currency or default_currency,
        available_quantity=listing.available_quantity,
        source_type=SourceType.LISTING,
    )


product_indexes = IndexCache([Product], build_product_index, MAX_CACHED_PRODUCTS)
