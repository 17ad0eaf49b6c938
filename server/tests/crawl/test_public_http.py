import gzip

import pytest

from shopbell.channels import public_http
from shopbell.channels.errors import MediaTooLargeError, ProviderError, UnknownOutcomeError
from shopbell.channels.public_http import MAX_REDIRECTS, PrivateAddressError, PublicHttpClient
from tests.support.stub_internet import PUBLIC_ADDRESS, StubResponse, create_redirect
from tests.support.websites import SITE_HOST, SITE_URL

pytestmark = pytest.mark.usefixtures("internet")

START_URL = f"{SITE_URL}/"


def fetch_url(url=START_URL):
    return PublicHttpClient().send_request("GET", url, max_bytes=1000)


def test_request_connects_to_the_checked_address(internet):
    internet.responses[START_URL] = "Welcome"

    assert fetch_url().body == b"Welcome"
    assert internet.connected_addresses == [PUBLIC_ADDRESS]


@pytest.mark.parametrize(
    "address",
    ["127.0.0.1", "10.0.0.5", "169.254.1.1", "100.64.0.1", "::1", "fd00::1", "::ffff:10.0.0.5"],
)
def test_private_address_is_refused(internet, address):
    internet.addresses_by_host[SITE_HOST] = address

    with pytest.raises(PrivateAddressError):
        fetch_url()
    assert internet.requested_urls == []


def test_nonstandard_port_is_refused(internet):
    with pytest.raises(PrivateAddressError, match="port 8443"):
        fetch_url(f"{SITE_URL}:8443/")
    assert internet.requested_urls == []


@pytest.mark.parametrize("location", ["http://intranet.example.com/", f"{SITE_URL}:8443/"])
def test_redirect_to_a_refused_address_is_not_followed(internet, location):
    internet.addresses_by_host["intranet.example.com"] = "10.0.0.5"
    internet.responses[START_URL] = create_redirect(location)

    with pytest.raises(PrivateAddressError):
        fetch_url()
    assert internet.requested_urls == [START_URL]


def test_response_has_the_url_after_redirects(internet):
    internet.responses[START_URL] = create_redirect("https://example.org/shop")

    assert fetch_url().url == "https://example.org/shop"


def test_redirect_loop_ends(internet):
    internet.responses[START_URL] = create_redirect("/")

    with pytest.raises(ProviderError):
        fetch_url()
    assert len(internet.requested_urls) == MAX_REDIRECTS + 1


@pytest.mark.parametrize("location", ["http://[", "ftp://example.org/", "/caf\xe9"])
def test_unusable_redirect_raises_provider_error(internet, location):
    internet.responses[START_URL] = create_redirect(location)

    with pytest.raises(ProviderError):
        fetch_url()


def test_size_limit_applies_after_decompression(internet):
    body = gzip.compress(bytes(100_000))
    internet.responses[START_URL] = StubResponse(body, headers={"Content-Encoding": "gzip"})

    with pytest.raises(MediaTooLargeError):
        fetch_url()


def test_body_past_the_deadline_is_aborted(internet, monkeypatch):
    monkeypatch.setattr(public_http, "BODY_DEADLINE_SECONDS", -1)
    internet.responses[START_URL] = "Welcome"

    with pytest.raises(UnknownOutcomeError):
        fetch_url()


def test_environment_proxy_is_ignored(internet, monkeypatch):
    monkeypatch.setenv("https_proxy", "http://proxy.example.com")

    fetch_url()

    assert internet.connected_addresses == [PUBLIC_ADDRESS]
