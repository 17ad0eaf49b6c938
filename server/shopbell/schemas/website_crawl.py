from datetime import datetime

from pydantic import Field

from shopbell.core.schema import Schema
from shopbell.models.website_crawl import CrawlFailureReason, CrawlLimit, CrawlStatus
from shopbell.schemas.website_addresses import WebsiteUrl


class WebsiteCrawlRequest(Schema):
    url: WebsiteUrl = Field(description='The scheme is optional: "yourshop.com" is accepted.')


class WebsiteCrawlResponse(Schema):
    url: str | None = Field(default=None, description="Null until the owner adds a website.")
    status: CrawlStatus | None = Field(default=None, description="Null while `url` is null.")
    page_count: int = Field(default=0, description="Pages that the bot knows now.")
    read_page_count: int = Field(default=0, description="Pages that the latest crawl has read.")
    failure_reason: CrawlFailureReason | None = Field(
        default=None, description="Set while `status` is `failed`. Earlier pages are kept."
    )
    limit_reached: CrawlLimit | None = Field(
        default=None, description="Set when the last successful crawl left out part of the site."
    )
    crawled_at: datetime | None = Field(
        default=None, description="When the last successful crawl ended."
    )
    updated_at: datetime | None = Field(
        default=None, description="Orders responses and `crawl.status` socket events."
    )
