"""The checks of test_access.py for both Socket.IO namespaces, on a real socket."""

import json
from datetime import timedelta
from unittest.mock import Mock

import pytest
import websocket

from shopbell.core.events import OWNER_NAMESPACE, VISITOR_NAMESPACE
from tests.support.api_client import create_bearer_client, create_owner_token
from tests.support.factories import ChannelFactory
from tests.support.rate_limits import list_documented_limits, list_enforced_limits
from tests.support.visitors import create_website_visitor

TIMEOUT_SECONDS = 10
CONNECT_PACKET = "40"
CONNECT_ERROR_PACKET = "44"

for_each_namespace = pytest.mark.parametrize("namespace", [OWNER_NAMESPACE, VISITOR_NAMESPACE])


@pytest.fixture
def tokens(business):
    return {
        OWNER_NAMESPACE: create_owner_token(business),
        VISITOR_NAMESPACE: create_website_visitor(ChannelFactory(business=business)).token,
    }


@pytest.fixture
def send_handshake(server_url):
    """The returned function returns "accepted", "closed" or the message of the refusal."""
    url = f"{server_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"

    def send_connect_packet(namespace, auth):
        connection = websocket.create_connection(url, TIMEOUT_SECONDS, suppress_origin=True)
        try:
            connection.recv()
            connection.send(f"{CONNECT_PACKET}{namespace},{json.dumps(auth)}")
            while packet := connection.recv():
                if packet.startswith(CONNECT_PACKET):
                    return "accepted"
                if packet.startswith(CONNECT_ERROR_PACKET):
                    return json.loads(packet[packet.index("{") :])["message"]
            return "closed"
        finally:
            connection.shutdown()

    return send_connect_packet


@for_each_namespace
def test_own_token_is_accepted(send_handshake, tokens, namespace):
    assert send_handshake(namespace, {"token": tokens[namespace]}) == "accepted"


@for_each_namespace
@pytest.mark.parametrize("auth", [{}, {"token": "garbage"}, {"token": 5}])
def test_missing_or_malformed_token_is_refused(send_handshake, namespace, auth):
    assert send_handshake(namespace, auth) == "unauthorized"


@for_each_namespace
def test_expired_token_is_refused(send_handshake, tokens, clock, namespace):
    clock.shift(timedelta(days=366))

    assert send_handshake(namespace, {"token": tokens[namespace]}) == "unauthorized"


def test_visitor_token_is_refused_by_the_owner_namespace(send_handshake, tokens):
    assert send_handshake(OWNER_NAMESPACE, {"token": tokens[VISITOR_NAMESPACE]}) == "unauthorized"


def test_revoked_owner_token_is_refused(send_handshake, tokens):
    create_bearer_client(tokens[OWNER_NAMESPACE]).post("/api/v1/auth/logout")

    assert send_handshake(OWNER_NAMESPACE, {"token": tokens[OWNER_NAMESPACE]}) == "unauthorized"


def test_handshake_that_raises_is_refused(send_handshake, tokens, monkeypatch):
    target = "shopbell.services.accounts.auth_sessions.authenticate_owner_token"
    monkeypatch.setattr(target, Mock(side_effect=RuntimeError))

    outcome = send_handshake(OWNER_NAMESPACE, {"token": tokens[OWNER_NAMESPACE]})

    assert outcome == "Connection rejected by server"


@pytest.mark.parametrize(
    ("namespace", "subject"),
    [(OWNER_NAMESPACE, "Owner socket"), (VISITOR_NAMESPACE, "Visitor socket")],
)
def test_handshakes_have_their_documented_limits(send_handshake, tokens, namespace, subject):
    enforced_limits = list_enforced_limits(
        lambda: send_handshake(namespace, {"token": tokens[namespace]}) == "rate_limited"
    )

    assert len(enforced_limits) == 2
    assert enforced_limits == list_documented_limits(subject)


def test_oversized_handshake_closes_the_socket(send_handshake, tokens):
    auth = {"token": tokens[OWNER_NAMESPACE], "padding": "a" * 4096}

    assert send_handshake(OWNER_NAMESPACE, auth) == "closed"
