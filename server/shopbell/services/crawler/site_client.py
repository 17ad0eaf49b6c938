"""One crawl's requests, within robots.txt and the limits on time, bytes and requests."""

from collections.abc import Iterator
from datetime import timedelta
from time import sleep
from urllib.parse import urljoin

from protego import Protego

from shopbell.channels.errors import MediaTooLargeError
from shopbell.channels.public_http import BoundedResponse
from shopbell.core.clock import get_current_time
from shopbell.integrations.web_pages import MAX_RESPONSE_BYTES, ROBOT_NAME, PageFetcher
from shopbell.models.website_crawl import CrawlLimit
from shopbell.services.crawler.urls import resolve_url

MAX_DURATION = timedelta(minutes=4)
MAX_TOTAL_BYTES = 100 * 1024 * 1024
# Counts redirects, errors and duplicates too, which add no page.
MAX_PAGE_REQUESTS = 600
MAX_SITEMAPS = 15


class SiteClient:
    def __init__(self, fetcher: PageFetcher) -> None:
        self.fetcher = fetcher
        self.rules_by_robots_url: dict[str, Protego] = {}
        self.deadline = get_current_time() + MAX_DURATION
        self.delay_seconds = 0.0
        self.byte_count = 0
        self.request_count = 0

    def get_reached_limit(self) -> CrawlLimit | None:
        if (self.deadline - get_current_time()).total_seconds() <= self.delay_seconds:
            return CrawlLimit.TIME
        if self.byte_count >= MAX_TOTAL_BYTES:
            return CrawlLimit.BYTES
        return CrawlLimit.PAGES if self.request_count >= MAX_PAGE_REQUESTS else None

    def load_rules(self, url: str) -> Protego:
        robots_url = urljoin(url, "/robots.txt")
        if robots_url not in self.rules_by_robots_url:
            self.rules_by_robots_url[robots_url] = self.fetcher.fetch_robots_rules(robots_url)
        return self.rules_by_robots_url[robots_url]

    def fetch_page(self, url: str) -> BoundedResponse | None:
        """Return None if robots.txt disallows `url`. The caller follows a redirect."""
        rules = self.load_rules(url)
        if not rules.can_fetch(url, ROBOT_NAME):
            return None
        sleep(self.delay_seconds)
        self.delay_seconds = max(0.0, rules.crawl_delay(ROBOT_NAME) or 0.0)
        self.request_count += 1
        try:
            response = self.fetcher.fetch_url(url, allow_redirects=False)
        except MediaTooLargeError:
            self.byte_count += MAX_RESPONSE_BYTES
            raise
        self.byte_count += len(response.body)
        return response

    def list_sitemap_pages(self, directory_url: str) -> Iterator[str]:
        """Read the sitemaps that robots.txt names, or else sitemap.xml in `directory_url`."""
        references = list(self.load_rules(directory_url).sitemaps) or ["sitemap.xml"]
        fetched_urls: set[str] = set()
        while references and len(fetched_urls) < MAX_SITEMAPS and not self.get_reached_limit():
            url = resolve_url(directory_url, references.pop(0))
            if url is not None and url not in fetched_urls:
                fetched_urls.add(url)
                sitemap = self.fetcher.fetch_sitemap(url)
                references += sitemap.sitemap_urls[:MAX_SITEMAPS]
                yield from sitemap.page_urls


def get_redirect_url(response: BoundedResponse) -> str | None:
    location = response.headers.get("Location")
    is_redirect = 300 <= response.status_code < 400
    return resolve_url(response.url, location) if is_redirect and location else None
