from sqlalchemy import func, select

from shopbell.core.database import db
from shopbell.core.errors import ConflictError
from shopbell.models.business import Business
from shopbell.models.knowledge_item import KnowledgeItem
from shopbell.schemas.knowledge import KnowledgeItemQuery, KnowledgeItemRequest
from shopbell.services.pagination import RowPage, fetch_page
from shopbell.services.records import lock_business, select_owned

MAX_KNOWLEDGE_ITEMS = 1000


def list_items(business: Business, query: KnowledgeItemQuery) -> RowPage[KnowledgeItem]:
    statement = select_owned(KnowledgeItem, business)
    if query.source is not None:
        statement = statement.where(KnowledgeItem.source == query.source)
    return fetch_page(statement, query, [KnowledgeItem.updated_at, KnowledgeItem.id])


def create_item(business: Business, request: KnowledgeItemRequest) -> KnowledgeItem:
    lock_business(business)
    if count_items(business) >= MAX_KNOWLEDGE_ITEMS:
        raise ConflictError(
            "limit_reached",
            f"Your bot holds up to {MAX_KNOWLEDGE_ITEMS:,} entries. Delete one to add another.",
        )
    item = KnowledgeItem(business_id=business.id, **dict(request))
    db.session.add(item)
    db.session.flush()
    return item


def count_items(business: Business) -> int:
    statement = select(func.count()).where(KnowledgeItem.business_id == business.id)
    return db.session.scalars(statement).one()
