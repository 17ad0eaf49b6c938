from datetime import timedelta

import pytest
from sqlalchemy import text

from dev.simulator.services.google_workspace.accounts import CALENDAR_SCOPE
from shopbell.core.database import db
from shopbell.models.notification import Notification, NotificationType
from tests.support.api_client import create_owner_client, get_error_fields
from tests.support.appointments import ServiceFactory, create_walk_in
from tests.support.database import list_rows
from tests.support.factories import BusinessFactory, ProductFactory
from tests.support.google import (
    EMAIL,
    authorize_connection,
    complete_connection,
    run_syncs_after,
    start_connection,
    submit_consent,
)
from tests.support.orders import post_order


def get_statuses(owner_client):
    result = owner_client.get("/api/v1/google").json
    return result["spreadsheet"]["status"], result["calendar"]["status"]


@pytest.fixture
def revoked_account(business, owner_client, google_account, worker):
    """An account that was revoked before one row and one event could be written."""
    google_account.revoke_access()
    post_order(owner_client, ProductFactory(business=business), status="paid")
    create_walk_in(owner_client, ServiceFactory(business=business))
    worker.run_queued_tasks()
    return google_account


def test_repeated_completion_creates_one_spreadsheet(business, owner_client, google_service):
    link = authorize_connection(owner_client)

    responses = [complete_connection(owner_client, link) for _ in range(2)]

    assert responses[0].json == responses[1].json
    assert get_statuses(owner_client) == ("connected", "connected")
    assert list(google_service.oauth.accounts[EMAIL].spreadsheets) == [business.sheet_id]


def test_partial_consent_connects_only_the_allowed_feature(owner_client):
    link = authorize_connection(owner_client, allowed_features=["calendar"])

    complete_connection(owner_client, link)

    assert get_statuses(owner_client) == ("disconnected", "connected")


@pytest.mark.parametrize(
    ("consent", "expected_error"),
    [({"decision": "deny"}, "denied"), ({"allowed_features": []}, "permission_missing")],
)
def test_refused_consent_returns_to_the_app_with_an_error(owner_client, consent, expected_error):
    assert authorize_connection(owner_client, **consent)["error"] == expected_error


def test_completion_needs_the_code_and_the_business_that_started(owner_client):
    link = authorize_connection(owner_client)

    assert complete_connection(owner_client, link | {"code": "wrong"}).status_code == 403
    assert complete_connection(create_owner_client(BusinessFactory()), link).status_code == 404
    assert get_statuses(owner_client) == ("disconnected", "disconnected")


def test_callback_is_accepted_once(client, owner_client):
    callback_url = submit_consent(owner_client)

    assert [client.get(callback_url).status_code for _ in range(2)] == [302, 400]


def test_unknown_return_url_is_refused(owner_client):
    response = start_connection(owner_client, return_url="otherapp://connect")

    assert get_error_fields(response) == ["returnUrl"]


def test_server_without_an_oauth_client_refuses_to_connect(owner_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "google_oauth_client_id", "")

    assert start_connection(owner_client).json["error"]["code"] == "provider_not_configured"


def test_tokens_are_stored_encrypted(google_account):
    [refresh_token] = google_account.refresh_tokens

    stored_value = db.session.scalar(text("SELECT credentials FROM google_connections"))

    assert refresh_token.encode() not in stored_value


def test_grant_is_revoked_with_its_last_feature(owner_client, google_account):
    owner_client.delete("/api/v1/google/spreadsheet")
    assert get_statuses(owner_client) == ("disconnected", "connected")
    assert len(google_account.refresh_tokens) == 1

    owner_client.delete("/api/v1/google/calendar")

    assert google_account.refresh_tokens == {}


def test_revocation_notifies_once_and_stops_retries(
    owner_client, revoked_account, google_service, worker
):
    request_count = google_service.request_count

    run_syncs_after(worker, timedelta(hours=2))

    assert google_service.request_count == request_count
    assert get_statuses(owner_client) == ("error", "error")
    assert len(list_rows(Notification, type=NotificationType.GOOGLE_ERROR)) == 1


def test_missing_scope_fails_only_its_feature(owner_client, google_account, worker):
    [scopes] = google_account.refresh_tokens.values()
    scopes.remove(CALENDAR_SCOPE)

    run_syncs_after(worker, timedelta(hours=2))

    assert get_statuses(owner_client) == ("connected", "error")


def test_reconnection_writes_what_is_missing(owner_client, revoked_account, worker):
    complete_connection(owner_client)
    run_syncs_after(worker, timedelta(minutes=1))

    assert len(revoked_account.spreadsheets) == 1
    assert len(revoked_account.rows) == len(revoked_account.active_events) == 1
