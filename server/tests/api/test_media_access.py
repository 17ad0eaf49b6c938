"""A media URL's signature is its only credential. test_serving.py covers altered signatures."""

from datetime import timedelta

import pytest

from tests.support.api_client import create_owner_client
from tests.support.factories import PASSWORD, BusinessFactory, ChannelFactory
from tests.support.media import receive_media
from tests.support.openapi import PHOTO
from tests.support.visitors import create_website_visitor


@pytest.fixture
def media_url(chat):
    return receive_media(chat, PHOTO).media_file.url


@pytest.fixture
def clients(client, owner_client, business):
    visitor = create_website_visitor(ChannelFactory(business=business))
    return [client, owner_client, visitor.client, create_owner_client(BusinessFactory())]


def test_no_token_opens_an_unsigned_url(clients, media_url):
    unsigned_url = media_url.partition("?")[0]

    assert {client.get(unsigned_url).status_code for client in clients} == {403}


def test_no_token_opens_an_expired_url(clients, media_url, clock):
    clock.shift(timedelta(days=2))

    assert {client.get(media_url).status_code for client in clients} == {403}


def test_signed_url_is_invalid_after_account_deletion(client, owner_client, media_url):
    owner_client.delete("/api/v1/account", json={"password": PASSWORD})

    assert client.get(media_url).status_code == 404
