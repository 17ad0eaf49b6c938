"""Which addresses a crawl visits, and in which order."""

import heapq
import re
from dataclasses import dataclass
from urllib.parse import SplitResult, urljoin, urlsplit

from pydantic import HttpUrl
from w3lib.url import url_query_cleaner

MAX_QUEUED_URLS = 20_000
TRACKING_PARAMETERS = (
    *(f"utm_{name}" for name in ("source", "medium", "campaign", "term", "content", "id")),
    *("fbclid", "gclid", "igshid", "srsltid", "PHPSESSID"),
)
PAGE_FILE_NAME = re.compile(r"/[^/]*\.(x?html?|php|aspx?|jsp)$", re.IGNORECASE)
# Files that are not HTML, and pages that perform an action or belong to one customer.
SKIPPED_PATH_AND_QUERY = re.compile(
    r"\.(jpe?g|png|gif|webp|avif|svg|ico|mp[34]|mov|webm|pdf|docx?|xlsx?|zip|css|js|xml|ics)\?"
    r"|/(cart|checkout|login|logout|my-account|wp-admin|wp-login\.php|cdn-cgi)[/?]"
    r"|[?&](add-to-cart|replytocom)=",
    re.IGNORECASE,
)


def resolve_url(base_url: str, reference: str) -> str | None:
    """Return the normalized target of a link, or None unless it is a valid HTTP(S) address."""
    try:
        url = HttpUrl(urljoin(base_url, reference.strip()))
    except ValueError:
        return None
    return url_query_cleaner(str(url), TRACKING_PARAMETERS, remove=True, unique=False)


def get_site_name(url: SplitResult) -> str:
    return url.netloc.removeprefix("www.")


@dataclass(frozen=True)
class SiteScope:
    """A host and a directory. On a shared host, other directories are other businesses."""

    site_name: str
    directory: str

    @classmethod
    def from_url(cls, url: str) -> "SiteScope":
        parts = urlsplit(url)
        return cls(get_site_name(parts), PAGE_FILE_NAME.sub("", parts.path).rstrip("/") + "/")

    def contains_url(self, url: str) -> bool:
        parts = urlsplit(url)
        is_same_site = get_site_name(parts) == self.site_name
        return is_same_site and f"{parts.path}/".startswith(self.directory)


class UrlQueue:
    """Yields each address in `scope` once: the start page's links, then the shortest paths."""

    def __init__(self, scope: SiteScope, start_url: str) -> None:
        self.scope = scope
        self.known_urls = {start_url}
        self.heap: list[tuple[tuple[int, ...], str]] = []

    def __len__(self) -> int:
        return len(self.heap)

    def add_link(self, base_url: str, reference: str, *, has_priority: bool = False) -> None:
        url = resolve_url(base_url, reference)
        if url is None or url in self.known_urls or not self.scope.contains_url(url):
            return
        parts = urlsplit(url)
        is_full = len(self.heap) >= MAX_QUEUED_URLS
        if is_full or SKIPPED_PATH_AND_QUERY.search(f"{parts.path}?{parts.query}"):
            return
        self.known_urls.add(url)
        depth = parts.path.rstrip("/").count("/")
        sort_key = (not has_priority, bool(parts.query), depth, len(self.known_urls))
        heapq.heappush(self.heap, (sort_key, url))

    def pop_url(self) -> str:
        return heapq.heappop(self.heap)[1]
