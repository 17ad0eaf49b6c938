"""Requests to URLs that an owner, a customer or a webhook supplied."""

import time
from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any
from urllib.parse import urlsplit

import requests
import urllib3
from requests.adapters import BaseAdapter
from requests_hardened import Config, Manager
from requests_hardened.ip_filter import InvalidIPAddress

from shopbell.channels.errors import (
    MediaTooLargeError,
    PermanentProviderError,
    UnknownOutcomeError,
)
from shopbell.channels.http import CONNECT_TIMEOUT_SECONDS, convert_transport_error

READ_TIMEOUT_SECONDS = 10
BODY_DEADLINE_SECONDS = 30
MAX_REDIRECTS = 5
CHUNK_BYTES = 64 * 1024
# None is the default port of the scheme.
ALLOWED_PORTS = (None, 80, 443)


class PrivateAddressError(PermanentProviderError):
    """The address is not on the public internet, or its port is not in ALLOWED_PORTS."""


@dataclass(frozen=True)
class BoundedResponse:
    # The URL after redirects.
    url: str
    status_code: int
    headers: Mapping[str, str]
    body: bytes = field(repr=False)


class PortFilterAdapter(BaseAdapter):
    """Checks the port in the transport, so that the check also applies to redirects."""

    def __init__(self, adapter: BaseAdapter) -> None:
        self.adapter = adapter

    def send(
        self, request: requests.PreparedRequest, *arguments: Any, **options: Any
    ) -> requests.Response:
        url = urllib3.util.parse_url(request.url or "")
        if url.port not in ALLOWED_PORTS:
            raise PrivateAddressError(f"port {url.port} of host {url.host} is not 80 or 443")
        return self.adapter.send(request, *arguments, **options)

    def close(self) -> None:
        self.adapter.close()


class PublicHttpClient:
    """Refuses private addresses, also after a redirect, and bounds a body's size and duration."""

    def create_session(self) -> requests.Session:
        config = Config(
            ip_filter_enable=True,
            ip_filter_allow_loopback_ips=False,
            never_redirect=False,
            default_timeout=None,
        )
        session: requests.Session = Manager(config).get_session()
        for prefix in ("http://", "https://"):
            session.mount(prefix, PortFilterAdapter(session.get_adapter(prefix)))
        return session

    def send_request(
        self, method: str, url: str, *, max_bytes: int, **options: Any
    ) -> BoundedResponse:
        try:
            with self.create_session() as session:
                # A proxy from the environment would bypass the address filter.
                session.trust_env = False
                session.max_redirects = MAX_REDIRECTS
                session.hooks["response"].append(discard_redirect_body)
                timeout = (CONNECT_TIMEOUT_SECONDS, READ_TIMEOUT_SECONDS)
                with session.request(
                    method, url, stream=True, timeout=timeout, **options
                ) as response:
                    body = b"" if response.is_redirect else read_body(response, max_bytes)
                    return BoundedResponse(
                        response.url, response.status_code, response.headers, body
                    )
        except InvalidIPAddress:
            host = urlsplit(url).hostname
            raise PrivateAddressError(f"host {host} leads to a private address") from None
        # requests raises ValueError for a malformed Location header.
        except (requests.RequestException, urllib3.exceptions.HTTPError, ValueError) as error:
            raise convert_transport_error(error, method, url) from None


def discard_redirect_body(response: requests.Response, **options: Any) -> None:
    """Close a redirect unread: requests would otherwise load its whole body into memory."""
    if response.is_redirect:
        response.raw.close()


def read_body(response: requests.Response, max_bytes: int) -> bytes:
    deadline = time.monotonic() + BODY_DEADLINE_SECONDS
    body = bytearray()
    # read1 returns after one socket read, so a slow sender cannot outlast the deadline.
    while chunk := response.raw.read1(CHUNK_BYTES, decode_content=True):
        body += chunk
        if len(body) > max_bytes:
            raise MediaTooLargeError(f"response body exceeds max_bytes={max_bytes}")
        if time.monotonic() > deadline:
            raise UnknownOutcomeError(f"response body took over {BODY_DEADLINE_SECONDS} s")
    return bytes(body)
