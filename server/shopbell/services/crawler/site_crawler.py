import re
from collections.abc import Callable
from dataclasses import dataclass, field
from urllib.parse import urldefrag, urljoin

from shopbell.channels.errors import MediaTooLargeError, ProviderError
from shopbell.channels.public_http import BoundedResponse
from shopbell.integrations.web_pages import PageFetcher, decode_html
from shopbell.models.website_crawl import CrawlFailureReason, CrawlLimit
from shopbell.schemas.knowledge import MAX_BODY_LENGTH
from shopbell.services.crawler.page_text import SiteTextExtractor, extract_title, parse_html
from shopbell.services.crawler.site_client import SiteClient, get_redirect_url
from shopbell.services.crawler.start_page import CrawlError, fetch_start_page
from shopbell.services.crawler.urls import SiteScope, UrlQueue, resolve_url

MAX_PAGES = 200
MAX_PARTS_PER_PAGE = 5
# Leaves room for a part number within a knowledge item's 200 characters.
MAX_TITLE_LENGTH = 190
# The longest prefix that fits a knowledge item, ending at a line break where there is one.
BODY_PART = re.compile(rf".{{1,{MAX_BODY_LENGTH}}}(?:\n|\Z)|.{{{MAX_BODY_LENGTH}}}", re.DOTALL)
# Firewalls answer a burst of requests with 403, so it does not show that a page is gone.
TEMPORARY_STATUS_CODES = (403, 408)


@dataclass(frozen=True)
class CrawledPage:
    url: str
    title: str
    body: str


@dataclass
class CrawlResult:
    scope: SiteScope
    pages: list[CrawledPage] = field(default_factory=list)
    limit_reached: CrawlLimit | None = None
    has_failed_requests: bool = False
    # Addresses with a definite outcome: read, redirected, disallowed or missing.
    visited_urls: set[str] = field(default_factory=set)

    def is_unverified(self, url: str) -> bool:
        """Return whether a failure or a slow site may have hidden `url` from this crawl."""
        is_incomplete = self.has_failed_requests or self.limit_reached is CrawlLimit.TIME
        is_visited = urldefrag(url).url in self.visited_urls
        return is_incomplete and self.scope.contains_url(url) and not is_visited


def crawl_site(
    fetcher: PageFetcher, url: str, report_progress: Callable[[int], None]
) -> CrawlResult:
    """Read the site at `url`, or raise CrawlError. `report_progress` receives the page count."""
    client = SiteClient(fetcher)
    start_page = fetch_start_page(client, resolve_url(url, "") or url)
    scope = SiteScope.from_url(url)
    if not scope.contains_url(start_page.url):
        scope = SiteScope.from_url(start_page.url)
    result = SiteCrawler(client, scope, start_page).read_pages(report_progress)
    if not result.pages:
        raise CrawlError(CrawlFailureReason.NO_TEXT)
    return result


class SiteCrawler:
    def __init__(self, client: SiteClient, scope: SiteScope, start_page: BoundedResponse) -> None:
        self.client = client
        self.start_page = start_page
        self.queue = UrlQueue(scope, start_page.url)
        self.extractor = SiteTextExtractor()
        self.known_contents: set[tuple[str, str]] = set()
        self.result = CrawlResult(scope, visited_urls={start_page.url})

    def read_pages(self, report_progress: Callable[[int], None]) -> CrawlResult:
        self.read_response(self.start_page)
        directory_url = urljoin(self.start_page.url, self.result.scope.directory)
        for page_url in self.client.list_sitemap_pages(directory_url):
            self.queue.add_link(directory_url, page_url)
        while self.queue:
            is_full = len(self.result.pages) >= MAX_PAGES
            if limit := CrawlLimit.PAGES if is_full else self.client.get_reached_limit():
                self.result.limit_reached = limit
                break
            report_progress(len(self.result.pages))
            self.visit_url(self.queue.pop_url())
        return self.result

    def visit_url(self, url: str) -> None:
        try:
            response = self.client.fetch_page(url)
        except MediaTooLargeError:
            response = None
        except ProviderError:
            self.result.has_failed_requests = True
            return
        if response is not None and response.status_code in TEMPORARY_STATUS_CODES:
            self.result.has_failed_requests = True
            return
        self.result.visited_urls.add(url)
        if response is not None:
            self.read_response(response)

    def read_response(self, response: BoundedResponse) -> None:
        if redirect_url := get_redirect_url(response):
            self.queue.add_link(response.url, redirect_url, has_priority=True)
        is_html = "html" in response.headers.get("Content-Type", "text/html").lower()
        if response.status_code != 200 or not is_html:
            return
        document = parse_html(decode_html(response))
        if document is None:
            return
        base_url = resolve_url(response.url, document.xpath("string(//base/@href)")) or response.url
        for reference in document.xpath("//a[not(contains(@rel, 'nofollow'))]/@href"):
            self.queue.add_link(base_url, reference, has_priority=response is self.start_page)
        title = (extract_title(document) or response.url)[:MAX_TITLE_LENGTH]
        self.add_page(response.url, title, self.extractor.extract_text(document))

    def add_page(self, url: str, title: str, text: str) -> None:
        if not text or (title, text) in self.known_contents:
            return
        self.known_contents.add((title, text))
        first_part, *other_parts = BODY_PART.findall(text)[:MAX_PARTS_PER_PAGE]
        self.result.pages.append(CrawledPage(url, title, first_part.strip()))
        self.result.pages += [
            CrawledPage(f"{url}#part-{number}", f"{title} ({number})", part.strip())
            for number, part in enumerate(other_parts, start=2)
        ]
