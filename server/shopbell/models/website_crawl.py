from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shopbell.core.clock import get_current_time
from shopbell.models.base import BusinessRecord


class CrawlStatus(StrEnum):
    QUEUED = auto()
    CRAWLING = auto()
    READY = auto()
    FAILED = auto()


class CrawlFailureReason(StrEnum):
    UNREACHABLE = auto()
    NOT_FOUND = auto()
    ACCESS_DENIED = auto()
    BLOCKED_BY_ROBOTS = auto()
    PRIVATE_ADDRESS = auto()
    NO_TEXT = auto()
    INTERRUPTED = auto()


class CrawlLimit(StrEnum):
    """What ended a crawl before it had read the whole site."""

    PAGES = auto()
    BYTES = auto()
    TIME = auto()
    KNOWLEDGE_ITEMS = auto()


class WebsiteCrawl(BusinessRecord):
    """The business's website and the state of its latest crawl."""

    __tablename__ = "website_crawls"
    __table_args__ = (UniqueConstraint("business_id"),)

    url: Mapped[str]
    status: Mapped[CrawlStatus]
    failure_reason: Mapped[CrawlFailureReason | None]
    limit_reached: Mapped[CrawlLimit | None]
    read_page_count: Mapped[int] = mapped_column(default=0)
    crawled_at: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Pages that the owner deleted, which a refresh does not restore.
    excluded_urls: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)

    # Identifies the running attempt. An attempt with another token discards its result.
    lease_token: Mapped[UUID | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # When the next attempt may start: at once while queued, at lease expiry while crawling.
    due_at: Mapped[datetime | None] = mapped_column(index=True)
