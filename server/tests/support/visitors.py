from dataclasses import dataclass
from io import BytesIO
from uuid import uuid4

from flask import current_app
from flask.testing import FlaskClient

from tests.support.api_client import create_bearer_client

ALLOWED_ORIGIN = "https://lemontree.example.com"


@dataclass
class WebsiteVisitor:
    token: str
    client: FlaskClient

    def send_text(self, text="Do you deliver?", client_id=None, **options):
        body = {"clientId": str(client_id or uuid4()), "text": text}
        return self.client.post("/widget/messages", json=body, **options)

    def send_file(self, content, client_id=None):
        file = (BytesIO(content.data), content.file_name)
        form = {"clientId": str(client_id or uuid4()), "file": file}
        return self.client.post("/widget/attachments", data=form)

    def list_messages(self):
        return self.client.get("/widget/messages").json["items"]

    def list_texts(self):
        return [message["text"] for message in self.list_messages()]


def request_session(channel, origin=ALLOWED_ORIGIN, **body):
    path = f"/widget/{channel.external_account_id}/sessions"
    headers = {"Origin": origin} if origin else {}
    return current_app.test_client().post(path, json=body, headers=headers)


def create_website_visitor(channel, **body):
    token = request_session(channel, **body).json["token"]
    client = create_bearer_client(token)
    client.environ_base["HTTP_ORIGIN"] = ALLOWED_ORIGIN
    return WebsiteVisitor(token, client)


def send_owner_reply(owner_client, text):
    """Reply in the most recent conversation, without running the worker."""
    conversation = owner_client.get("/api/v1/conversations").json["items"][0]
    body = {"conversationId": conversation["id"], "clientId": str(uuid4()), "text": text}
    return owner_client.post("/api/v1/messages", json=body).json
