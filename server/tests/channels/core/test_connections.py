from datetime import timedelta
from unittest.mock import Mock

import pytest

from shopbell.channels.errors import TemporaryProviderError
from shopbell.core.settings.connections import ConnectionSettings
from shopbell.integrations.container import get_adapter
from shopbell.models.channel import Channel, Provider
from shopbell.models.connection_attempt import ConnectionAttempt
from shopbell.services.connections.channels import MAX_CHANNELS
from shopbell.services.connections.connection_attempts import ATTEMPT_LIFETIME
from tests.support.api_client import get_error_fields
from tests.support.concurrency import run_concurrently
from tests.support.connections import parse_query
from tests.support.database import list_rows
from tests.support.factories import ChannelFactory


def test_every_external_provider_is_listed(owner_client):
    items = owner_client.get("/api/v1/providers").json["items"]

    assert {item["provider"] for item in items} == set(Provider) - {Provider.WEBSITE}
    assert all(item["isConfigured"] for item in items)


def test_provider_without_operator_credentials_is_refused(flow, settings, monkeypatch):
    monkeypatch.setattr(settings, "meta_app_id", "")

    assert flow.start_connection().json["error"]["code"] == "provider_not_configured"


@pytest.mark.parametrize(
    "return_url",
    ["https://example.com/", "exp://10.0.0.2:8081", "shopbell://a?b=c", "shopbell://a\n", ""],
)
def test_default_allowlist_refuses_other_return_urls(flow, settings, monkeypatch, return_url):
    monkeypatch.setattr(settings, "return_url_patterns", ConnectionSettings().return_url_patterns)

    assert get_error_fields(flow.start_connection(returnUrl=return_url)) == ["returnUrl"]


@pytest.mark.parametrize("provider", ["trendyol"])
def test_empty_form_names_every_field(flow, provider):
    expected_fields = [f"fields.{field.name}" for field in get_adapter(provider).connection_fields]

    assert get_error_fields(flow.start_connection(fields={})) == expected_fields


def test_owner_selects_one_of_several_accounts(flow):
    link = flow.authorize_connection(account_names="Bakery, Café")
    accounts = flow.get_connection(link).json["accounts"]

    flow.complete_connection(link, accounts[1]["externalAccountId"])

    assert [account["displayName"] for account in accounts] == ["Bakery", "Café"]
    assert [channel.display_name for channel in list_rows(Channel)] == ["Café"]


def test_account_outside_the_grant_is_refused(flow):
    response = flow.complete_connection(flow.authorize_connection(), "123")

    assert get_error_fields(response) == ["externalAccountId"]


def test_state_is_single_use(flow, client):
    callback_url = flow.submit_consent(flow.start_connection().json)

    assert [client.get(callback_url).status_code for _ in range(2)] == [302, 400]


def test_state_is_refused_at_another_provider(flow, client):
    callback_url = flow.submit_consent(flow.start_connection().json)

    assert client.get(callback_url.replace("/messenger/", "/instagram/")).status_code == 400


def test_expired_state_returns_to_the_app_with_the_reason(flow, client, clock):
    callback_url = flow.submit_consent(flow.start_connection().json)

    clock.shift(ATTEMPT_LIFETIME)

    assert parse_query(client.get(callback_url).location)["error"] == "expired"


def test_expired_authorization_cannot_be_completed(flow, clock):
    link = flow.authorize_connection()

    clock.shift(ATTEMPT_LIFETIME)

    assert flow.complete_connection(link, flow.account.id).status_code == 409


def test_cancelling_erases_the_obtained_tokens(flow, owner_client):
    link = flow.authorize_connection()

    owner_client.delete(f"/api/v1/connections/{link['connectionId']}")

    assert list_rows(ConnectionAttempt)[0].secret_data == {}
    assert flow.complete_connection(link, flow.account.id).status_code == 409


def test_abandoned_attempt_is_deleted(flow, worker, clock):
    flow.authorize_connection()

    clock.shift(timedelta(hours=2))
    worker.run_task("delete_expired_connection_attempts")

    assert list_rows(ConnectionAttempt) == []


def test_confirmation_code_is_refused_for_another_business(flow, other_flow):
    link = flow.authorize_connection()

    assert other_flow.get_connection(link).status_code == 404
    assert other_flow.complete_connection(link, flow.account.id).status_code == 404


def test_repeated_completion_returns_the_same_channel(flow):
    link = flow.authorize_connection()

    first, second = (flow.complete_connection(link, flow.account.id) for _ in range(2))

    assert first.json["id"] == second.json["id"]


def test_concurrent_businesses_cannot_both_connect_an_account(flow, other_flow):
    link, other_link = flow.authorize_connection(), other_flow.authorize_connection()

    responses = run_concurrently(
        [lambda: flow.complete_connection(link), lambda: other_flow.complete_connection(other_link)]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_failed_activation_leaves_no_channel_and_can_be_retried(flow, provider, monkeypatch):
    link = flow.authorize_connection()
    with monkeypatch.context() as patch:
        failing_call = Mock(side_effect=TemporaryProviderError("status 503"))
        patch.setattr(get_adapter(provider), "activate_account", failing_call)

        assert flow.complete_connection(link).status_code == 503

    assert list_rows(Channel) == []
    assert flow.complete_connection(link).json["status"] == "connected"


def test_channel_limit_is_enforced(flow, business):
    ChannelFactory.create_batch(MAX_CHANNELS, business=business)

    assert flow.request_connection().json["error"]["code"] == "channel_limit_reached"


@pytest.mark.parametrize("provider", ["other_marketplace"])
def test_connector_channel_shows_its_webhook_url(flow):
    channel = flow.start_connection().json["channel"]

    assert channel["webhookUrl"].startswith("http://localhost/webhooks/other_marketplace")
