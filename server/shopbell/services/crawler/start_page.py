"""The first request of a crawl, whose failure fails the whole crawl."""

from contextlib import suppress
from urllib.parse import urlsplit

from shopbell.channels.errors import MediaTooLargeError, ProviderError
from shopbell.channels.public_http import MAX_REDIRECTS, BoundedResponse, PrivateAddressError
from shopbell.integrations.web_pages import WebsiteUnavailableError
from shopbell.models.website_crawl import CrawlFailureReason
from shopbell.services.crawler.site_client import SiteClient, get_redirect_url


class CrawlError(Exception):
    def __init__(self, reason: CrawlFailureReason) -> None:
        super().__init__(f"crawl failed with reason={reason}")
        self.reason = reason


def fetch_start_page(client: SiteClient, url: str) -> BoundedResponse:
    try:
        return follow_redirects(client, url)
    except PrivateAddressError as error:
        raise CrawlError(CrawlFailureReason.PRIVATE_ADDRESS) from error
    except MediaTooLargeError as error:
        raise CrawlError(CrawlFailureReason.NO_TEXT) from error
    except WebsiteUnavailableError as error:
        raise CrawlError(CrawlFailureReason.UNREACHABLE) from error
    except ProviderError:
        return fetch_url_variant(client, url)


def fetch_url_variant(client: SiteClient, url: str) -> BoundedResponse:
    for variant_url in list_url_variants(url):
        with suppress(ProviderError, CrawlError):
            return follow_redirects(client, variant_url)
    raise CrawlError(CrawlFailureReason.UNREACHABLE)


def list_url_variants(url: str) -> list[str]:
    """Owners omit "www." and the scheme, and some sites respond only with "www." or on HTTP."""
    parts = urlsplit(url)
    hosts = [parts.netloc]
    is_domain_name = parts.netloc[-1].isalpha()
    if is_domain_name and not parts.netloc.startswith("www."):
        hosts.append(f"www.{parts.netloc}")
    return [
        parts._replace(scheme=scheme, netloc=host).geturl()
        for scheme in dict.fromkeys([parts.scheme, "http"])
        for host in hosts
        if (scheme, host) != (parts.scheme, parts.netloc)
    ]


def follow_redirects(client: SiteClient, url: str) -> BoundedResponse:
    for _ in range(MAX_REDIRECTS + 1):
        response = client.fetch_page(url)
        if response is None:
            raise CrawlError(CrawlFailureReason.BLOCKED_BY_ROBOTS)
        if response.status_code in (404, 410):
            raise CrawlError(CrawlFailureReason.NOT_FOUND)
        if response.status_code >= 400:
            raise CrawlError(CrawlFailureReason.ACCESS_DENIED)
        redirect_url = get_redirect_url(response)
        if redirect_url is None:
            return response
        url = redirect_url
    raise CrawlError(CrawlFailureReason.UNREACHABLE)
