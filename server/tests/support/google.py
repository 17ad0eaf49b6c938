import requests
from flask import current_app

from shopbell.core.database import db
from shopbell.integrations.google.oauth import FEATURE_SCOPES
from tests.support.connections import RETURN_URL, parse_query

EMAIL = "owner@example.com"
FEATURES = ("spreadsheet", "calendar")


def connect_google(business, simulator):
    """Connect both features. Return the simulated account, with its `rows` and `active_events`."""
    account = simulator.services["google_workspace"].connect_business(business, EMAIL)
    db.session.commit()
    return account


def start_connection(owner_client, features=FEATURES, return_url=RETURN_URL):
    body = {"features": features, "returnUrl": return_url}
    return owner_client.post("/api/v1/google/connections", json=body)


def submit_consent(owner_client, allowed_features=FEATURES, decision="allow"):
    """Start a connection and answer its consent page. Return the server's callback URL."""
    url = start_connection(owner_client).json["authorizationUrl"]
    scopes = [FEATURE_SCOPES[feature] for feature in allowed_features]
    form = {"decision": decision, "email": EMAIL, "scope": scopes}
    return requests.post(url, form, allow_redirects=False).headers["Location"]


def authorize_connection(owner_client, **consent):
    """Return the parameters of the deep link."""
    callback_url = submit_consent(owner_client, **consent)
    return parse_query(current_app.test_client().get(callback_url).location)


def complete_connection(owner_client, link=None):
    link = link or authorize_connection(owner_client)
    path = f"/api/v1/google/connections/{link['connectionId']}/complete"
    return owner_client.post(path, json={"code": link["code"]})


def run_syncs_after(worker, delay):
    worker.run_periodic_task("enqueue_google_syncs", delay)
