from typing import Any
from uuid import UUID

from sqlalchemy import func

from shopbell.core.database import db
from shopbell.core.errors import ConflictError
from shopbell.core.owner_text import OwnerText
from shopbell.models.business import Business
from shopbell.models.knowledge_item import KnowledgeItem, KnowledgeSource
from shopbell.models.website_crawl import CrawlLimit
from shopbell.schemas.knowledge import KnowledgeItemQuery, KnowledgeItemRequest
from shopbell.services.pagination import RowPage, fetch_page
from shopbell.services.records import (
    apply_changes,
    lock_business,
    lock_owned_record,
    select_owned,
)
from shopbell.services.training.knowledge_limits import (
    MAX_KNOWLEDGE_ITEMS,
    delete_excess_pages,
    get_page_capacity,
)
from shopbell.services.training.website_crawls import exclude_page, lock_crawl, publish_crawl


def list_items(business: Business, query: KnowledgeItemQuery) -> RowPage[KnowledgeItem]:
    statement = select_owned(KnowledgeItem, business)
    if query.source is not None:
        statement = statement.where(KnowledgeItem.source == query.source)
    if query.search:
        content = func.lower(func.unaccent(KnowledgeItem.title + " " + KnowledgeItem.body))
        search_text = func.lower(func.unaccent(query.search))
        statement = statement.where(func.strpos(content, search_text) > 0)
    return fetch_page(statement, query, [KnowledgeItem.updated_at, KnowledgeItem.id])


def create_item(business: Business, request: KnowledgeItemRequest) -> KnowledgeItem:
    """Add a manual entry. At the limit it replaces a website page, if there is one."""
    crawl = lock_crawl(business)
    if get_page_capacity(business.id) == 0:
        raise ConflictError(
            "limit_reached",
            OwnerText(
                "Your bot holds up to {count} entries. Delete one to add another.",
                count=MAX_KNOWLEDGE_ITEMS,
            ),
        )
    item = KnowledgeItem(business_id=business.id, **dict(request))
    db.session.add(item)
    db.session.flush()
    if delete_excess_pages(business.id) and crawl is not None:
        crawl.limit_reached = CrawlLimit.KNOWLEDGE_ITEMS
        publish_crawl(crawl)
    return item


def lock_item(business: Business, item_id: UUID) -> KnowledgeItem:
    # The business is locked before the item, as a crawl does, to prevent deadlocks.
    lock_business(business)
    return lock_owned_record(KnowledgeItem, business, item_id)


def update_item(business: Business, item_id: UUID, changes: dict[str, Any]) -> KnowledgeItem:
    """An edited website page becomes a manual entry, so that no refresh overwrites the edit."""
    item = lock_item(business, item_id)
    apply_changes(item, changes)
    if item.url is not None and db.session.is_modified(item):
        page_url = item.url
        apply_changes(item, {"source": KnowledgeSource.MANUAL, "url": None, "crawl_index": None})
        exclude_page(business, page_url)
    return item


def delete_item(business: Business, item_id: UUID) -> None:
    item = lock_item(business, item_id)
    db.session.delete(item)
    if item.url is not None:
        exclude_page(business, item.url)
