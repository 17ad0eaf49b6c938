"""The demo business's records that the scripts refer to by name."""

import re
from dataclasses import dataclass, replace

from dev.demo_data.catalog import seed_knowledge, seed_products
from dev.demo_data.media_files import read_media, store_with_preview
from dev.demo_data.schedule import seed_availability, seed_services
from shopbell.core.database import db
from shopbell.models.asset import Asset
from shopbell.models.business import Business
from shopbell.models.channel import Channel, ChannelKind, Provider
from shopbell.models.knowledge_item import KnowledgeItem
from shopbell.models.message import MediaStatus
from shopbell.models.message_details import ReplySource, SourceType
from shopbell.models.product import Product
from shopbell.models.service import Service
from shopbell.services.media.documents import read_document
from shopbell.services.records import select_owned

MAX_PRICE_LIST_LENGTH = 2000
INSTAGRAM_ENTRY = {
    "title": "Offer for followers",
    "body": "Tag @lemon_tree_bakery in a story, and your next coffee is on us.",
    "channel_kind": ChannelKind.INSTAGRAM,
}


@dataclass(frozen=True)
class DemoShop:
    business: Business
    channels: dict[Provider, Channel]
    products: dict[str, Product]
    services: dict[str, Service]
    sources: dict[str, ReplySource]


def seed_shop(business: Business, channels: dict[Provider, Channel]) -> DemoShop:
    db.session.add(KnowledgeItem(business_id=business.id, **INSTAGRAM_ENTRY))
    seed_knowledge(business)
    seed_price_list(business)
    seed_availability(business)
    seed_products(business)
    products = {row.name: row for row in db.session.scalars(select_owned(Product, business))}
    for name, product in products.items():
        file_stem = re.sub(r"\W+", "-", name.lower())
        product.image = store_with_preview(business, read_media(f"{file_stem}.jpg"))
    return DemoShop(business, channels, products, seed_services(business), index_sources(business))


def seed_price_list(business: Business) -> None:
    content = replace(read_media("price-list.pdf"), file_name="Price list.pdf")
    asset = Asset(
        business_id=business.id,
        media_file=store_with_preview(business, content),
        name="Price list",
        tags=["price list", "menu"],
        extracted_text=read_document(content, MAX_PRICE_LIST_LENGTH),
        read_status=MediaStatus.READY,
    )
    db.session.add(asset)


def index_sources(business: Business) -> dict[str, ReplySource]:
    items = db.session.scalars(select_owned(KnowledgeItem, business))
    products = db.session.scalars(select_owned(Product, business))
    sources = [
        *(ReplySource(type=SourceType.KNOWLEDGE, id=str(row.id), title=row.title) for row in items),
        *(ReplySource(type=SourceType.PRODUCT, id=str(row.id), title=row.name) for row in products),
    ]
    return {source.title: source for source in sources}
