"""These tests use a real Socket.IO client, and events travel through Redis."""

from queue import Queue

import pytest
import socketio

from shopbell.api.support.socket_server import socketio as socket_server
from shopbell.core.redis_publisher import RedisEventPublisher
from tests.support.api_client import create_bearer_client, create_owner_client, create_owner_token
from tests.support.factories import PASSWORD, BusinessFactory

TIMEOUT_SECONDS = 10


@pytest.fixture
def connect_socket(app, server_url, worker, monkeypatch):
    publisher = RedisEventPublisher(app.extensions["celery"], socket_server)
    monkeypatch.setitem(app.extensions, "event_publisher", publisher)
    socket_client = socketio.Client(reconnection=False)

    def connect_client(**options):
        events = Queue()
        socket_client.on("*", lambda name, payload: events.put((name, payload)))
        socket_client.on("disconnect", lambda reason: events.put(("disconnect", reason)))
        socket_client.connect(server_url, transports=["websocket"], wait_timeout=5, **options)
        return events

    yield connect_client
    if socket_client.eio.ws:
        socket_client.eio.ws.abort()


def create_bubble(client, domain):
    client.post("/api/v1/channels", json={"kind": "website", "allowedDomain": domain})


def test_owner_receives_only_events_of_the_own_business(connect_socket, business, owner_client):
    events = connect_socket(auth={"token": create_owner_token(business)})

    create_bubble(create_owner_client(BusinessFactory()), "other.example.com")
    create_bubble(owner_client, "own.example.com")

    name, payload = events.get(timeout=TIMEOUT_SECONDS)
    assert (name, payload["allowedDomain"]) == ("channel.status", "own.example.com")


def test_handshake_accepts_the_bearer_header(connect_socket, business, owner_client):
    events = connect_socket(headers={"Authorization": f"Bearer {create_owner_token(business)}"})

    create_bubble(owner_client, "own.example.com")

    assert events.get(timeout=TIMEOUT_SECONDS)[0] == "channel.status"


@pytest.mark.parametrize("auth", [None, {"token": "garbage"}, {"token": 5}])
def test_handshake_without_a_valid_token_is_refused(connect_socket, auth):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(auth=auth)


def test_logout_closes_the_socket(connect_socket, business):
    token = create_owner_token(business)
    events = connect_socket(auth={"token": token})

    create_bearer_client(token).post("/api/v1/auth/logout")

    assert events.get(timeout=TIMEOUT_SECONDS) == ("disconnect", "server disconnect")


def test_account_deletion_closes_the_socket(connect_socket, business, owner_client):
    events = connect_socket(auth={"token": create_owner_token(business)})

    owner_client.delete("/api/v1/account", json={"password": PASSWORD})

    assert events.get(timeout=TIMEOUT_SECONDS) == ("disconnect", "server disconnect")
