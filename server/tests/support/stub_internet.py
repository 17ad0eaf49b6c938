"""A stubbed resolver and transport beneath the real PublicHttpClient. No packet is sent."""

import socket
from dataclasses import dataclass, field
from io import BytesIO

from urllib3 import HTTPConnectionPool, HTTPResponse
from urllib3.exceptions import MaxRetryError

PUBLIC_ADDRESS = "93.184.215.14"


@dataclass
class StubResponse:
    body: bytes | str = b""
    status: int = 200
    headers: dict = field(default_factory=dict)


def create_redirect(location):
    return StubResponse("Moved", 302, {"Location": location, "Content-Length": "5"})


def refuse_connection():
    raise MaxRetryError(None, "/")


@dataclass
class StubInternet:
    addresses_by_host: dict = field(default_factory=dict)
    # A StubResponse, an HTML string, or a function that returns one of them, by URL.
    responses: dict = field(default_factory=dict)
    requested_urls: list = field(default_factory=list)
    connected_addresses: list = field(default_factory=list)

    def install_stubs(self, monkeypatch):
        monkeypatch.setattr(socket, "getaddrinfo", self.resolve_host)
        monkeypatch.setattr(
            HTTPConnectionPool,
            "urlopen",
            lambda pool, url, headers, **options: self.open_url(pool, url, headers),
        )

    def resolve_host(self, host, port, *arguments, **options):
        # PostgreSQL and Redis stay reachable.
        address = self.addresses_by_host.get(host, {"localhost": "127.0.0.1"}.get(host, host))
        if address[-1].isalpha():
            raise socket.gaierror(f"host {host} is not stubbed")
        family = socket.AF_INET6 if ":" in address else socket.AF_INET
        return [(family, socket.SOCK_STREAM, socket.IPPROTO_TCP, "", (address, port))]

    def open_url(self, pool, path, headers):
        url = f"{pool.scheme}://{headers['Host']}{path}"
        self.requested_urls.append(url)
        self.connected_addresses.append(pool.host)
        response = self.responses.get(url, StubResponse(status=404))
        if callable(response):
            response = response()
        if isinstance(response, str):
            response = StubResponse(response, headers={"Content-Type": "text/html; charset=utf-8"})
        body = response.body.encode() if isinstance(response.body, str) else response.body
        return HTTPResponse(BytesIO(body), response.headers, response.status, preload_content=False)
