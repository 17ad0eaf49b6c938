"""An owner, a provider's customer and a website visitor, over real HTTP and WebSockets."""

from abc import ABC, abstractmethod
from dataclasses import dataclass
from itertools import cycle
from urllib.parse import urlsplit
from uuid import uuid4

import requests
import socketio

from benchmarks.stack import wait_until
from dev.simulator.channel import SimulatedChannel
from dev.simulator.state import SimulatedAccount, SimulatedCustomer

TIMEOUT_SECONDS = 60


class LoadBalancer:
    """Sends each request and each socket to the next API process."""

    def __init__(self, api_urls):
        self.api_urls = cycle(api_urls)
        self.sockets = []

    def send_request(self, method, url, **options):
        """Only the path and the query of `url` are used."""
        path = urlsplit(url)._replace(scheme="", netloc="").geturl()
        response = requests.request(
            method, next(self.api_urls) + path, timeout=TIMEOUT_SECONDS, **options
        )
        assert response.ok, f"{method} {path} returned {response.status_code}: {response.text}"
        return response

    def send_webhook(self, path, body, headers):
        return self.send_request("POST", path, data=body, headers=headers).status_code

    def connect_socket(self, token, namespace="/", **websocket_options):
        """Return a list that receives each event as (name, payload)."""
        events = []
        socket = socketio.Client(
            reconnection=False, handle_sigint=False, websocket_extra_options=websocket_options
        )
        socket.on("*", lambda *event: events.append(event), namespace)
        socket.connect(
            next(self.api_urls),
            auth={"token": token},
            namespaces=[namespace],
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )
        self.sockets.append(socket)
        return events

    def close_sockets(self):
        for socket in self.sockets:
            socket.eio.ws.abort()


@dataclass
class Client:
    load_balancer: LoadBalancer
    path_prefix: str
    headers: dict
    events: list

    def send_request(self, method, path, **options):
        url = self.path_prefix + path
        return self.load_balancer.send_request(method, url, headers=self.headers, **options)

    def post_json(self, path, **body):
        return self.send_request("POST", path, json=body).json()

    def patch_json(self, path, **body):
        self.send_request("PATCH", path, json=body)

    def post_file(self, path, content, **form):
        files = {"file": (content.file_name, content.data, content.mime)}
        form["clientId"] = str(uuid4())
        return self.send_request("POST", path, data=form, files=files).json()

    def list_items(self, path):
        return self.send_request("GET", path).json()["items"]

    def list_payloads(self, event_name, **fields):
        return [
            payload
            for name, payload in self.events
            if name == event_name and fields.items() <= payload.items()
        ]

    def wait_for_event(self, event_name, **fields):
        wait_until(lambda: self.list_payloads(event_name, **fields))
        return self.list_payloads(event_name, **fields)[-1]


class Customer(ABC):
    @property
    @abstractmethod
    def replies(self): ...

    @abstractmethod
    def send_message(self, text): ...

    def wait_for_reply(self, reply_number):
        wait_until(lambda: len(self.replies) >= reply_number)
        return self.replies[reply_number - 1]

    def exchange_messages(self, *texts):
        """Send each of `texts` after the previous reply, and return the last reply."""
        for reply_number, text in enumerate(texts, start=len(self.replies) + 1):
            self.send_message(text)
            reply = self.wait_for_reply(reply_number)
        return reply


class Visitor(Client, Customer):
    @property
    def replies(self):
        return [message["text"] for message in self.list_payloads("message.new", author="bot")]

    def send_message(self, text):
        self.post_json("/messages", clientId=str(uuid4()), text=text)


@dataclass
class Chat(Customer):
    service: SimulatedChannel
    account: SimulatedAccount
    profile: SimulatedCustomer

    @property
    def replies(self):
        return [message.text for message in self.service.list_messages(self.account, "api")]

    def send_message(self, text):
        self.service.send_message(self.account, self.profile, text)
