"""The bubble's namespace, on a real socket and through Redis."""

from contextlib import ExitStack
from queue import Queue

import limits
import pytest
import socketio

from shopbell.api import widget_socket
from shopbell.api.support.socket_server import socketio as socket_server
from shopbell.core.events import VISITOR_NAMESPACE
from shopbell.core.redis_publisher import RedisEventPublisher
from shopbell.models.channel import ChannelStatus
from tests.support.api_client import create_owner_token
from tests.support.database import update_row
from tests.support.factories import PASSWORD
from tests.support.visitors import ALLOWED_ORIGIN, create_website_visitor

TIMEOUT_SECONDS = 10


@pytest.fixture
def connect_socket(server_url):
    """Return a function that connects, and itself returns a reader of the next event."""

    def connect(token, origin=ALLOWED_ORIGIN):
        events = Queue()
        client = socketio.Client(reconnection=False, websocket_extra_options={"origin": origin})
        client.on("*", lambda *event: events.put(event), VISITOR_NAMESPACE)
        client.on("connect_error", lambda error: events.put(error["message"]), VISITOR_NAMESPACE)
        client.on("disconnect", events.put, VISITOR_NAMESPACE)
        client.connect(
            server_url,
            auth={"token": token},
            namespaces=[VISITOR_NAMESPACE],
            transports=["websocket"],
            wait=False,
        )
        # A graceful disconnect waits 3 s for a close frame that the test server never sends.
        cleanup.callback(client.eio.ws.abort)
        return lambda: events.get(timeout=TIMEOUT_SECONDS)

    with ExitStack() as cleanup:
        yield connect


def test_new_connection_receives_the_typing_state(visitor, connect_socket):
    visitor.send_text()

    read_event = connect_socket(visitor.token)

    assert read_event() == ("typing", {"isTyping": True})


def test_socket_receives_only_its_own_chat(app, channel, visitor, worker, connect_socket):
    update_row(channel, paused=True)
    read_event = connect_socket(visitor.token)
    read_event()
    create_website_visitor(channel).send_text("From another visitor")
    own_message = visitor.send_text("From this visitor").json

    for event in worker.socket_events:
        RedisEventPublisher(app.extensions["celery"], socket_server).publish_event(event)

    assert read_event() == ("message.new", own_message)


def test_account_deletion_closes_the_socket(
    app, visitor, owner_client, connect_socket, monkeypatch
):
    read_event = connect_socket(visitor.token)
    read_event()
    publisher = RedisEventPublisher(app.extensions["celery"], socket_server)
    monkeypatch.setitem(app.extensions, "event_publisher", publisher)

    owner_client.delete("/api/v1/account", json={"password": PASSWORD})

    assert read_event() == "server disconnect"


def test_socket_refuses_another_origin(visitor, connect_socket):
    read_event = connect_socket(visitor.token, origin="https://example.org")

    assert read_event() == "origin_not_allowed"


def test_socket_refuses_an_owner_token(business, connect_socket):
    read_event = connect_socket(create_owner_token(business))

    assert read_event() == "unauthorized"


def test_socket_refuses_a_disconnected_channel(channel, visitor, connect_socket):
    update_row(channel, status=ChannelStatus.DISCONNECTED)

    read_event = connect_socket(visitor.token)

    assert read_event() == "not_found"


@pytest.mark.parametrize("limit_name", ["VISITOR_CONNECTION_LIMIT", "ADDRESS_CONNECTION_LIMIT"])
def test_connections_are_rate_limited(visitor, connect_socket, monkeypatch, limit_name):
    monkeypatch.setattr(widget_socket, limit_name, limits.parse("1 per minute"))

    first_events = [connect_socket(visitor.token)() for _ in range(2)]

    assert first_events == [("typing", {"isTyping": False}), "rate_limited"]
