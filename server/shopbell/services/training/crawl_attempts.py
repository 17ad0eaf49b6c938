"""A worker's attempt at a crawl: its lease, its progress and the storage of its result."""

from dataclasses import asdict, dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.knowledge_item import KnowledgeItem, KnowledgeSource
from shopbell.models.website_crawl import CrawlFailureReason, CrawlLimit, CrawlStatus, WebsiteCrawl
from shopbell.services.crawler.site_client import MAX_DURATION
from shopbell.services.crawler.site_crawler import CrawlResult
from shopbell.services.records import apply_changes, select_owned
from shopbell.services.recovery import GRACE_PERIOD, requeue_rows
from shopbell.services.training.knowledge_limits import delete_excess_pages
from shopbell.services.training.website_crawls import lock_crawl, publish_crawl

MAX_ATTEMPTS = 3
# The margin covers a request that starts just before the crawl's deadline.
LEASE_DURATION = MAX_DURATION + timedelta(minutes=2)


class LeaseLostError(Exception):
    """The crawl was removed, restarted or claimed by another attempt."""


@dataclass(frozen=True)
class CrawlAttempt:
    business: Business
    url: str
    lease_token: UUID


def claim_crawl(business_id: UUID) -> CrawlAttempt | None:
    business = db.session.get(Business, business_id)
    if business is None:
        return None
    crawl = lock_crawl(business)
    if crawl is None or not is_claimable(crawl):
        return None
    if crawl.attempt_count >= MAX_ATTEMPTS:
        end_crawl(crawl, CrawlFailureReason.INTERRUPTED)
        return None
    crawl.status = CrawlStatus.CRAWLING
    crawl.attempt_count += 1
    crawl.lease_token = uuid4()
    crawl.due_at = get_current_time() + LEASE_DURATION
    publish_crawl(crawl)
    return CrawlAttempt(business, crawl.url, crawl.lease_token)


def is_claimable(crawl: WebsiteCrawl) -> bool:
    is_lease_expired = crawl.due_at is not None and crawl.due_at <= get_current_time()
    return crawl.status is CrawlStatus.QUEUED or is_lease_expired


def lock_leased_crawl(attempt: CrawlAttempt) -> WebsiteCrawl:
    crawl = lock_crawl(attempt.business)
    if crawl is None or crawl.lease_token != attempt.lease_token:
        raise LeaseLostError
    return crawl


def record_progress(attempt: CrawlAttempt, page_count: int) -> None:
    crawl = lock_leased_crawl(attempt)
    if page_count != crawl.read_page_count:
        crawl.read_page_count = page_count
        publish_crawl(crawl)


def record_failure(attempt: CrawlAttempt, reason: CrawlFailureReason) -> None:
    end_crawl(lock_leased_crawl(attempt), reason)


def record_result(attempt: CrawlAttempt, result: CrawlResult) -> None:
    crawl = lock_leased_crawl(attempt)
    replace_pages(attempt.business, result, set(crawl.excluded_urls))
    is_over_capacity = delete_excess_pages(crawl.business_id) > 0
    crawl.limit_reached = CrawlLimit.KNOWLEDGE_ITEMS if is_over_capacity else result.limit_reached
    crawl.read_page_count = len(result.pages)
    crawl.crawled_at = get_current_time()
    end_crawl(crawl, None)


def replace_pages(business: Business, result: CrawlResult, excluded_urls: set[str]) -> None:
    """Update items by URL, so that the sources of earlier replies still open."""
    statement = select_owned(KnowledgeItem, business).filter_by(source=KnowledgeSource.WEBSITE)
    stored_items = {item.url: item for item in db.session.scalars(statement)}
    pages = [page for page in result.pages if page.url not in excluded_urls]
    # In reverse, because the list of items shows the last written first.
    for index, page in reversed(list(enumerate(pages))):
        item = stored_items.pop(page.url, None) or KnowledgeItem(
            business_id=business.id, source=KnowledgeSource.WEBSITE
        )
        apply_changes(item, asdict(page) | {"crawl_index": index})
        db.session.add(item)
    for url, item in stored_items.items():
        if url is None or not result.is_unverified(url):
            db.session.delete(item)
    db.session.flush()


def end_crawl(crawl: WebsiteCrawl, failure_reason: CrawlFailureReason | None) -> None:
    crawl.status = CrawlStatus.FAILED if failure_reason else CrawlStatus.READY
    crawl.failure_reason = failure_reason
    crawl.lease_token = None
    crawl.due_at = None
    publish_crawl(crawl)


def requeue_overdue_crawls() -> None:
    is_overdue = WebsiteCrawl.due_at <= get_current_time() - GRACE_PERIOD
    statement = select(WebsiteCrawl.business_id).where(is_overdue).order_by(WebsiteCrawl.due_at)
    requeue_rows("crawl_website", statement)
