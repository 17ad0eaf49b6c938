from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.api.support.rate_limits import get_business_key, limiter
from shopbell.core.database import db
from shopbell.schemas.website_crawl import WebsiteCrawlRequest, WebsiteCrawlResponse
from shopbell.services.training import website_crawls

blueprint = Blueprint("website_crawl", __name__, url_prefix="/api/v1/website-crawl")
limit_crawl_starts = limiter.shared_limit("20 per hour", "crawl", key_func=get_business_key)


@blueprint.get("")
@define_operation(tags=["Knowledge"])
def get_website_crawl() -> WebsiteCrawlResponse:
    """Return the state of the crawl. The `crawl.status` socket event has the same body."""
    return website_crawls.serialize_crawl(website_crawls.find_crawl(get_current_business()))


@blueprint.put("")
@define_operation(tags=["Knowledge"])
@limit_crawl_starts
def set_website_crawl(json: WebsiteCrawlRequest) -> WebsiteCrawlResponse:
    """Set the website's address and start a crawl. Earlier pages stay until it succeeds."""
    crawl = website_crawls.set_website_url(get_current_business(), json.url)
    db.session.commit()
    return website_crawls.serialize_crawl(crawl)


@blueprint.post("/refresh")
@define_operation(tags=["Knowledge"])
@limit_crawl_starts
def refresh_website_crawl() -> WebsiteCrawlResponse:
    """Crawl the website again, unless a crawl is already queued or running."""
    crawl = website_crawls.refresh_crawl(get_current_business())
    db.session.commit()
    return website_crawls.serialize_crawl(crawl)


@blueprint.delete("")
@define_operation(tags=["Knowledge"])
def delete_website_crawl() -> None:
    """Remove the website and its pages, and stop a running crawl. Manual entries stay."""
    website_crawls.delete_crawl(get_current_business())
    db.session.commit()
