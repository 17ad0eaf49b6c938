import pytest

from shopbell.models.message import Message
from tests.support.database import list_rows, update_row
from tests.support.factories import ChannelFactory
from tests.support.visitors import ALLOWED_ORIGIN, request_session


def send_preflight(client, origin):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "POST",
        "Access-Control-Request-Headers": "authorization,content-type",
    }
    return client.options("/widget/messages", headers=headers)


@pytest.mark.parametrize(
    "origin",
    [
        "https://lemontree.example.com",
        "https://www.lemontree.example.com",
        "http://order.eu.lemontree.example.com:8080",
    ],
)
def test_allowed_domain_and_its_subdomains_start_a_session(channel, origin):
    response = request_session(channel, origin)

    assert response.status_code == 201
    assert response.access_control_allow_origin == origin


@pytest.mark.parametrize(
    "origin",
    [
        "https://example.com",
        "https://otherlemontree.example.com",
        "https://lemontree.example.com.example.org",
        "https://[",
        "null",
    ],
)
def test_other_origin_is_refused(channel, origin):
    response = request_session(channel, origin)

    assert response.status_code == 403
    assert response.access_control_allow_origin is None


def test_request_without_origin_is_accepted(channel):
    assert request_session(channel, origin=None).status_code == 201


def test_token_is_refused_on_the_domain_of_another_business(visitor):
    ChannelFactory(allowed_domain="example.org")

    response = visitor.send_text(headers={"Origin": "https://example.org"})

    assert response.status_code == 403
    assert response.access_control_allow_origin is None
    assert list_rows(Message) == []


def test_domain_change_applies_to_existing_sessions(channel, visitor):
    update_row(channel, allowed_domain="example.org")

    assert visitor.send_text().status_code == 403


def test_preflight_allows_the_domain(client, channel):
    response = send_preflight(client, ALLOWED_ORIGIN)

    assert response.access_control_allow_origin == ALLOWED_ORIGIN
    assert "authorization" in response.access_control_allow_headers


def test_preflight_refuses_an_unknown_domain(client, channel):
    assert send_preflight(client, "https://example.org").access_control_allow_origin is None
