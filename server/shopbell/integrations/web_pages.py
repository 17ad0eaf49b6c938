"""HTTP access to a business's website: pages, robots.txt and sitemaps."""

import gzip
import zlib
from dataclasses import dataclass, field
from io import BytesIO

from lxml import etree
from protego import Protego
from w3lib.encoding import html_to_unicode

from shopbell.channels.errors import MediaTooLargeError, ProviderError, TemporaryProviderError
from shopbell.channels.public_http import BoundedResponse, PublicHttpClient

ROBOT_NAME = "ShopbellBot"
REQUEST_HEADERS = {
    "User-Agent": f"Mozilla/5.0 (compatible; {ROBOT_NAME}/1.0)",
    "Accept": "text/html,application/xhtml+xml,*/*;q=0.8",
}
MAX_RESPONSE_BYTES = 5 * 1024 * 1024
GZIP_SIGNATURE = b"\x1f\x8b"


class WebsiteUnavailableError(TemporaryProviderError):
    """The website responded, with status 429 or a 5xx status."""


@dataclass(frozen=True)
class Sitemap:
    page_urls: list[str] = field(default_factory=list)
    sitemap_urls: list[str] = field(default_factory=list)


class PageFetcher:
    def __init__(self, http_client: PublicHttpClient) -> None:
        self.http_client = http_client

    def fetch_url(self, url: str, *, allow_redirects: bool) -> BoundedResponse:
        response = self.http_client.send_request(
            "GET",
            url,
            max_bytes=MAX_RESPONSE_BYTES,
            headers=REQUEST_HEADERS,
            allow_redirects=allow_redirects,
        )
        if response.status_code == 429 or response.status_code >= 500:
            raise WebsiteUnavailableError(f"website responded with status {response.status_code}")
        return response

    def fetch_robots_rules(self, robots_url: str) -> Protego:
        """As RFC 9309 specifies, a missing file allows everything. A server error raises."""
        try:
            response = self.fetch_url(robots_url, allow_redirects=True)
        except MediaTooLargeError:
            return Protego.parse("")
        body = response.body if response.status_code == 200 else b""
        return Protego.parse(body.decode("utf-8-sig", errors="replace"))

    def fetch_sitemap(self, url: str) -> Sitemap:
        """A missing or malformed sitemap is empty: the crawl then depends on links."""
        try:
            body = self.fetch_url(url, allow_redirects=True).body
            if body.startswith(GZIP_SIGNATURE):
                body = gzip.GzipFile(fileobj=BytesIO(body)).read(MAX_RESPONSE_BYTES)
            root = etree.fromstring(body.strip(), etree.XMLParser(resolve_entities=False))
        except (ProviderError, etree.XMLSyntaxError, gzip.BadGzipFile, zlib.error, EOFError):
            return Sitemap()
        return Sitemap(
            page_urls=[element.text or "" for element in root.iterfind("{*}url/{*}loc")],
            sitemap_urls=[element.text or "" for element in root.iterfind("{*}sitemap/{*}loc")],
        )


def decode_html(response: BoundedResponse) -> str:
    """Use the byte order mark, the header, the meta element or else detection, as browsers do."""
    _encoding, html = html_to_unicode(
        response.headers.get("Content-Type"), response.body, url=response.url
    )
    return html
