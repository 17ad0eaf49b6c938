"""A website's address as an owner types or pastes it, such as "YourShop.com/menu"."""

from typing import Annotated
from urllib.parse import urldefrag

from pydantic import AfterValidator, Field, HttpUrl

from shopbell.core.owner_text import OwnerText
from shopbell.schemas.common import CLEAN_TEXT

INVALID_ADDRESS_MESSAGE = OwnerText("Enter your website's address, like yourshop.com.")


def parse_website_address(value: str) -> HttpUrl:
    try:
        url = HttpUrl(value if "://" in value else f"https://{value}")
    except ValueError:
        raise ValueError(INVALID_ADDRESS_MESSAGE) from None
    domain = get_domain(url)
    is_host_name = domain == "localhost" or ("." in domain and "*" not in domain)
    # The local part of an email address parses as a user name.
    if url.username or url.password or not is_host_name:
        raise ValueError(INVALID_ADDRESS_MESSAGE)
    return url


def get_domain(url: HttpUrl) -> str:
    return (url.host or "").removeprefix("www.")


def normalize_domain(value: str) -> str:
    return get_domain(parse_website_address(value))


def normalize_website_url(value: str) -> str:
    return urldefrag(str(parse_website_address(value))).url


Domain = Annotated[
    str, Field(min_length=1, max_length=253), CLEAN_TEXT, AfterValidator(normalize_domain)
]
WebsiteUrl = Annotated[
    str, Field(min_length=1, max_length=2000), CLEAN_TEXT, AfterValidator(normalize_website_url)
]
