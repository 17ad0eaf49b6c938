from datetime import datetime
from typing import Annotated
from urllib.parse import urldefrag

from pydantic import AfterValidator, Field, HttpUrl

from shopbell.core.owner_text import OwnerText
from shopbell.core.schema import Schema
from shopbell.models.website_crawl import CrawlFailureReason, CrawlLimit, CrawlStatus
from shopbell.schemas.common import CLEAN_TEXT

INVALID_URL_MESSAGE = OwnerText("Enter your website's address, like yourshop.com.")


def normalize_website_url(value: str) -> str:
    """Complete an address as an owner types it, such as "YourShop.com/menu"."""
    try:
        url = HttpUrl(value if "://" in value else f"https://{value}")
    except ValueError:
        raise ValueError(INVALID_URL_MESSAGE) from None
    host = url.host or ""
    # A user name is how an email address parses.
    if url.username or url.password or ("." not in host and host != "localhost"):
        raise ValueError(INVALID_URL_MESSAGE)
    return urldefrag(str(url)).url


WebsiteUrl = Annotated[
    str, Field(min_length=1, max_length=2000), CLEAN_TEXT, AfterValidator(normalize_website_url)
]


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
