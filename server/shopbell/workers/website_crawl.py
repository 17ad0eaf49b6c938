from uuid import UUID

import structlog
from celery import shared_task

from shopbell.core.database import db
from shopbell.integrations.container import get_integrations
from shopbell.models.website_crawl import CrawlFailureReason
from shopbell.services.crawler.site_crawler import crawl_site
from shopbell.services.crawler.start_page import CrawlError
from shopbell.services.training import crawl_attempts
from shopbell.services.training.crawl_attempts import LEASE_DURATION, CrawlAttempt, LeaseLostError

logger = structlog.get_logger()


@shared_task(name="crawl_website", time_limit=LEASE_DURATION.seconds)
def crawl_website(business_id: UUID) -> None:
    attempt = crawl_attempts.claim_crawl(business_id)
    db.session.commit()
    if attempt is None:
        return
    try:
        run_attempt(attempt)
        db.session.commit()
    except LeaseLostError:
        db.session.rollback()


def run_attempt(attempt: CrawlAttempt) -> None:
    def report_progress(page_count: int) -> None:
        crawl_attempts.record_progress(attempt, page_count)
        db.session.commit()

    try:
        result = crawl_site(get_integrations().page_fetcher, attempt.url, report_progress)
        crawl_attempts.record_result(attempt, result)
    except CrawlError as error:
        crawl_attempts.record_failure(attempt, error.reason)
    except LeaseLostError:
        raise
    except Exception:
        db.session.rollback()
        logger.exception("crawl_failed", business_id=str(attempt.business.id))
        crawl_attempts.record_failure(attempt, CrawlFailureReason.INTERRUPTED)


@shared_task(name="requeue_overdue_crawls")
def requeue_overdue_crawls() -> None:
    crawl_attempts.requeue_overdue_crawls()
    db.session.commit()
