"""HTTP calls to providers, with transport failures converted to ProviderError."""

import os
from http.cookiejar import DefaultCookiePolicy
from typing import Any
from urllib.parse import urlsplit
from urllib.request import getproxies

import requests
from requests.adapters import HTTPAdapter
from urllib3.exceptions import MaxRetryError, SSLError

from shopbell.channels.errors import ProviderError, TemporaryProviderError, UnknownOutcomeError
from shopbell.core.text import sanitize_json

CONNECT_TIMEOUT_SECONDS = 3
READ_TIMEOUT_SECONDS = 20
DEFAULT_TIMEOUT = (CONNECT_TIMEOUT_SECONDS, READ_TIMEOUT_SECONDS)
# A customer's name is optional, and the account's next webhooks wait for its lookup.
CUSTOMER_LOOKUP_TIMEOUT = (CONNECT_TIMEOUT_SECONDS, 2)
CONNECTIONS_PER_HOST = 100
CA_BUNDLE_VARIABLES = {"REQUESTS_CA_BUNDLE", "CURL_CA_BUNDLE"}


def create_session() -> requests.Session:
    session = requests.Session()
    session.mount("https://", HTTPAdapter(pool_maxsize=CONNECTIONS_PER_HOST))
    session.mount("http://", HTTPAdapter(pool_maxsize=CONNECTIONS_PER_HOST))
    # All businesses share the session, so it must keep no cookies.
    session.cookies.set_policy(DefaultCookiePolicy(allowed_domains=[]))
    # With trust_env, every call scans the whole environment twice.
    session.trust_env = bool(getproxies() or CA_BUNDLE_VARIABLES & os.environ.keys())
    return session


provider_session = create_session()


def send_request(method: str, url: str, **options: Any) -> requests.Response:
    """Call an operator-configured `url`. The caller interprets the status and the body."""
    options.setdefault("timeout", DEFAULT_TIMEOUT)
    try:
        return provider_session.request(method, url, **options)
    except requests.RequestException as error:
        raise convert_transport_error(error, method, url) from None


def convert_transport_error(error: Exception, method: str, url: str) -> ProviderError:
    """Name only the host: the text of `error` has the whole URL, which can hold a token."""
    description = f"{method} to {urlsplit(url).hostname} failed with {type(error).__name__}"
    # urllib3 reports a failure to connect as MaxRetryError: the request was never sent.
    # The exception is a TLS failure, which it wraps in the same way while reading the response.
    reasons = [cause.reason for cause in error.args if isinstance(cause, MaxRetryError)]
    if reasons and not isinstance(reasons[0], SSLError):
        return TemporaryProviderError(description)
    return UnknownOutcomeError(description)


def read_json(response: requests.Response) -> Any:
    """Decode and sanitize the body. One that is not JSON comes from a proxy, not the API."""
    try:
        return sanitize_json(response.json())
    except requests.JSONDecodeError:
        description = f"response with status {response.status_code} is not JSON"
        if response.status_code in (429, 503):
            raise TemporaryProviderError(description) from None
        raise UnknownOutcomeError(description) from None
