"""The owner's actions on the website crawl."""

from sqlalchemy import delete

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.errors import NotFoundError
from shopbell.core.events import emit_to_owner, enqueue_task
from shopbell.models.business import Business
from shopbell.models.knowledge_item import KnowledgeItem, KnowledgeSource
from shopbell.models.website_crawl import CrawlStatus, WebsiteCrawl
from shopbell.schemas.website_crawl import WebsiteCrawlResponse
from shopbell.services.records import lock_business, select_owned
from shopbell.services.training.knowledge_limits import count_items

STATUS_EVENT = "crawl.status"


def find_crawl(business: Business) -> WebsiteCrawl | None:
    statement = select_owned(WebsiteCrawl, business).execution_options(populate_existing=True)
    return db.session.scalar(statement)


def lock_crawl(business: Business) -> WebsiteCrawl | None:
    """Reload the crawl under the business's lock, which also guards its knowledge items."""
    lock_business(business)
    return find_crawl(business)


def set_website_url(business: Business, url: str) -> WebsiteCrawl:
    crawl = lock_crawl(business) or WebsiteCrawl(business_id=business.id)
    crawl.url = url
    queue_crawl(crawl)
    return crawl


def refresh_crawl(business: Business) -> WebsiteCrawl:
    crawl = lock_crawl(business)
    if crawl is None:
        raise NotFoundError
    if crawl.status in (CrawlStatus.READY, CrawlStatus.FAILED):
        queue_crawl(crawl)
    return crawl


def queue_crawl(crawl: WebsiteCrawl) -> None:
    crawl.status = CrawlStatus.QUEUED
    crawl.failure_reason = None
    crawl.read_page_count = 0
    crawl.lease_token = None
    crawl.attempt_count = 0
    crawl.due_at = get_current_time()
    db.session.add(crawl)
    db.session.flush()
    publish_crawl(crawl)
    enqueue_task("crawl_website", crawl.business_id)


def delete_crawl(business: Business) -> None:
    if crawl := lock_crawl(business):
        db.session.delete(crawl)
    db.session.execute(
        delete(KnowledgeItem).filter_by(business_id=business.id, source=KnowledgeSource.WEBSITE)
    )
    emit_to_owner(business.id, STATUS_EVENT, serialize_crawl(None))


def exclude_page(business: Business, url: str) -> None:
    if crawl := lock_crawl(business):
        crawl.excluded_urls = [*crawl.excluded_urls, url]
        publish_crawl(crawl)


def serialize_crawl(crawl: WebsiteCrawl | None) -> WebsiteCrawlResponse:
    if crawl is None:
        return WebsiteCrawlResponse()
    response = WebsiteCrawlResponse.model_validate(crawl)
    response.page_count = count_items(crawl.business_id, KnowledgeSource.WEBSITE)
    return response


def publish_crawl(crawl: WebsiteCrawl) -> None:
    crawl.updated_at = get_current_time()
    emit_to_owner(crawl.business_id, STATUS_EVENT, serialize_crawl(crawl))
