"""Manual entries and website pages share one limit, and manual entries have priority."""

from uuid import UUID

from sqlalchemy import delete, func, select

from shopbell.core.database import db
from shopbell.models.knowledge_item import KnowledgeItem, KnowledgeSource

MAX_KNOWLEDGE_ITEMS = 1000


def count_items(business_id: UUID, source: KnowledgeSource) -> int:
    statement = select(func.count()).where(
        KnowledgeItem.business_id == business_id, KnowledgeItem.source == source
    )
    return db.session.scalars(statement).one()


def get_page_capacity(business_id: UUID) -> int:
    return max(MAX_KNOWLEDGE_ITEMS - count_items(business_id, KnowledgeSource.MANUAL), 0)


def delete_excess_pages(business_id: UUID) -> int:
    """Delete the pages that exceed the capacity, last crawled first. Return their count."""
    excess_ids = (
        select(KnowledgeItem.id)
        .filter_by(business_id=business_id, source=KnowledgeSource.WEBSITE)
        .order_by(KnowledgeItem.crawl_index)
        .offset(get_page_capacity(business_id))
    )
    statement = delete(KnowledgeItem).where(KnowledgeItem.id.in_(excess_ids))
    return len(db.session.scalars(statement.returning(KnowledgeItem.id)).all())
