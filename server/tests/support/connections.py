"""The connection flow, as the app and the owner's browser go through it."""

from dataclasses import dataclass
from datetime import timedelta
from urllib.parse import parse_qsl, urlencode, urljoin, urlsplit

import requests
from flask import current_app
from flask.testing import FlaskClient

from dev.simulator.channel import SimulatedChannel
from dev.simulator.state import SimulatedAccount, SimulatedCustomer
from shopbell.core.database import db
from shopbell.core.settings import get_settings
from shopbell.models.channel import Channel
from tests.support.chats import Chat
from tests.support.providers import CREDENTIAL_PROVIDERS
from tests.support.worker import InlineWorker

RETURN_URL = "shopbell://channels/connect"


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def post_consent(service, url, account_names, decision="allow"):
    """Answer the consent page at `url`. Return the URL that the browser opens next."""
    form = {"decision": decision, "account_names": account_names}
    if service.name == "whatsapp":
        return submit_signup_dialog(service, url, form)
    return urljoin(url, requests.post(url, form, allow_redirects=False).headers["Location"])


def submit_signup_dialog(service, page_url, form):
    """Do what the script of the server's Embedded Signup page does."""
    settings = get_settings()
    assert settings.whatsapp_config_id in current_app.test_client().get(page_url).text
    dialog = {
        "client_id": settings.meta_app_id,
        "config_id": settings.whatsapp_config_id,
        "response_type": "code",
    }
    result = requests.post(f"{service.address.browser_url}/dialog/oauth", form, params=dialog)
    query = parse_query(result.url) | {"state": parse_query(page_url)["state"]}
    return f"{settings.public_url}/connections/whatsapp/callback/?{urlencode(query)}"


@dataclass
class ConnectionFlow:
    owner_client: FlaskClient
    service: SimulatedChannel
    account: SimulatedAccount
    worker: InlineWorker

    def start_connection(self, **overrides):
        body = {
            "provider": self.service.name,
            "fields": self.service.get_connection_fields(self.account),
            "returnUrl": RETURN_URL,
        }
        return self.owner_client.post("/api/v1/connections", json=body | overrides)

    def submit_consent(self, attempt, decision="allow", account_names=None):
        """Answer the consent page. Return the URL on the server that the browser opens next."""
        account_names = account_names or self.account.name
        url = post_consent(self.service, attempt["authorizationUrl"], account_names, decision)
        self.worker.run_queued_tasks(max_wait=timedelta())
        while not url.startswith(get_settings().public_url):
            url = requests.get(url, allow_redirects=False).headers["Location"]
        return url

    def authorize_connection(self, **consent):
        """Start a connection and answer its consent page. Return the deep link's parameters."""
        callback_url = self.submit_consent(self.start_connection().json, **consent)
        deep_link = current_app.test_client().get(callback_url).location
        assert deep_link.startswith(f"{RETURN_URL}?")
        return parse_query(deep_link)

    def get_connection(self, link):
        path = f"/api/v1/connections/{link['connectionId']}"
        return self.owner_client.get(path, query_string={"code": link.get("code", "")})

    def complete_connection(self, link, external_account_id=None):
        if external_account_id is None:
            external_account_id = self.get_connection(link).json["accounts"][0]["externalAccountId"]
        body = {"code": link["code"], "externalAccountId": external_account_id}
        return self.owner_client.post(
            f"/api/v1/connections/{link['connectionId']}/complete", json=body
        )

    def request_connection(self):
        """Run the whole flow and return its last response."""
        if self.service.name in CREDENTIAL_PROVIDERS:
            return self.start_connection()
        return self.complete_connection(self.authorize_connection())

    def connect_chat(self):
        response = self.request_connection()
        assert response.status_code in (200, 201), response.json
        self.worker.run_queued_tasks()
        channel = db.session.get(Channel, response.json.get("channel", response.json)["id"])
        customer = SimulatedCustomer(name="Lucía Moreno", handle="lucia_moreno")
        return Chat(self.service, self.account, customer, channel, self.worker)

    def disconnect_channel(self, channel):
        return self.owner_client.post(f"/api/v1/channels/{channel.id}/disconnect")
