from datetime import timedelta

import pytest
from babel import Locale

from dev.simulator.services.meta.message_templates import add_server_templates
from shopbell.channels.errors import ChannelAccessError, PermanentProviderError
from shopbell.channels.meta import graph
from shopbell.integrations.container import get_adapter
from shopbell.services.connections.channels import load_account
from shopbell.services.connections.connection_requests import build_connection_request
from tests.support.connections import parse_query, post_consent


@pytest.fixture
def whatsapp(simulator):
    return simulator.services["whatsapp"]


def authorize_accounts(service, account_names):
    adapter = get_adapter(service.name)
    request = build_connection_request(adapter, {}, Locale("en"))
    url = post_consent(service, adapter.build_authorization_url(request), account_names)
    return request, parse_query(url)


def list_accounts(service, account_names="Bakery", **extra_parameters):
    request, callback_parameters = authorize_accounts(service, account_names)
    return get_adapter(service.name).list_accounts(request, callback_parameters | extra_parameters)


def create_account_with_templates(service, **details):
    """Existing templates save 24 requests for each connection."""
    account = service.create_account("Bakery")
    account.details.update(details)
    add_server_templates(account)
    return account


def connect_account(service):
    return get_adapter(service.name).activate_account(list_accounts(service)[0])


def test_business_app_number_requests_contacts_and_history(whatsapp):
    account = create_account_with_templates(whatsapp)

    connect_account(whatsapp)

    assert account.details["sync_types"] == ["smb_app_state_sync", "history"]


def test_reconnection_succeeds_although_the_sync_cannot_be_repeated(whatsapp):
    create_account_with_templates(whatsapp)
    first_account = connect_account(whatsapp)

    assert connect_account(whatsapp).external_account_id == first_account.external_account_id


def test_new_cloud_api_number_is_registered_with_a_stored_pin(whatsapp):
    account = create_account_with_templates(whatsapp, is_on_biz_app=False, is_registered=False)

    credentials = connect_account(whatsapp).credentials

    assert credentials["registration_pin"] == account.details["pin"]


def test_registered_cloud_api_number_keeps_its_pin(whatsapp):
    create_account_with_templates(whatsapp, is_on_biz_app=False, pin="123456")

    assert "registration_pin" not in connect_account(whatsapp).credentials


def test_token_that_names_no_waba_uses_the_reported_one(whatsapp):
    number = whatsapp.create_account("Bakery")
    number.details["token_scopes"] = ["whatsapp_business_manage_events"]

    [account] = list_accounts(whatsapp, waba_id=number.details["waba_id"])

    assert account.external_account_id == number.id


def test_reported_waba_outside_the_grant_is_refused(whatsapp):
    whatsapp.create_account("Bakery").details["token_scopes"] = []
    other_waba_id = whatsapp.create_account("Other shop").details["waba_id"]

    with pytest.raises(PermanentProviderError):
        list_accounts(whatsapp, waba_id=other_waba_id)


def test_reported_waba_id_that_is_not_numeric_is_ignored(whatsapp):
    whatsapp.create_account("Bakery").details["token_scopes"] = []

    assert list_accounts(whatsapp, waba_id="me/businesses") == []


def test_expiring_whatsapp_token_is_renewed(whatsapp, clock):
    number = create_account_with_templates(whatsapp, has_expiring_token=True)
    account = connect_account(whatsapp)

    clock.shift(timedelta(days=40))
    token = get_adapter("whatsapp").refresh_account(account).credentials["access_token"]
    clock.shift(timedelta(days=40))

    assert whatsapp.authenticate_token(token) == [number]


def test_permanent_whatsapp_token_is_kept(whatsapp):
    create_account_with_templates(whatsapp)
    account = connect_account(whatsapp)

    assert get_adapter("whatsapp").refresh_account(account).credentials == account.credentials


def test_signup_code_expires_after_thirty_seconds(whatsapp, clock):
    request, callback_parameters = authorize_accounts(whatsapp, "Bakery")
    clock.shift(timedelta(seconds=31))

    with pytest.raises(PermanentProviderError):
        get_adapter("whatsapp").list_accounts(request, callback_parameters)


def test_disconnecting_one_number_keeps_the_others_of_its_waba_subscribed(chat):
    other_number = chat.service.create_account("Second shop")
    other_number.details["waba_id"] = chat.account.details["waba_id"]
    chat.service.grant_access(other_number)

    get_adapter("whatsapp").deactivate_account(load_account(chat.channel))

    assert "messages" in other_number.details["subscribed_fields"]


def test_deactivation_unsubscribes_the_account(meta_chat):
    get_adapter(meta_chat.service.name).deactivate_account(load_account(meta_chat.channel))

    assert meta_chat.account.details["subscribed_fields"] == []


def test_refresh_restores_a_subscription_that_meta_removed(meta_chat):
    meta_chat.account.details["subscribed_fields"] = []

    get_adapter(meta_chat.service.name).refresh_account(load_account(meta_chat.channel))

    assert "messages" in meta_chat.account.details["subscribed_fields"]


def test_pages_are_listed_across_result_pages(simulator, monkeypatch):
    monkeypatch.setattr(graph, "PAGE_SIZE", 2)

    accounts = list_accounts(simulator.services["messenger"], "North, South, West")

    assert [account.display_name for account in accounts] == ["North", "South", "West"]


def test_page_without_the_messaging_task_is_not_offered(simulator):
    messenger = simulator.services["messenger"]
    messenger.create_account("Client's page").details["tasks"] = ["ANALYZE"]

    accounts = list_accounts(messenger, "Bakery, Client's page")

    assert [account.display_name for account in accounts] == ["Bakery"]


def test_page_token_does_not_expire(simulator, clock):
    create_account_with_templates(simulator.services["messenger"])
    account = connect_account(simulator.services["messenger"])
    clock.shift(timedelta(days=400))

    assert get_adapter("messenger").refresh_account(account).credentials == account.credentials


@pytest.mark.parametrize(
    ("provider", "scope"),
    [("messenger", "pages_messaging"), ("instagram", "instagram_business_manage_messages")],
)
def test_declined_messaging_permission_refuses_the_connection(simulator, provider, scope):
    service = simulator.services[provider]
    service.create_account("Bakery").details["declined_scopes"] = [scope]

    with pytest.raises(ChannelAccessError) as raised:
        list_accounts(service)

    assert raised.value.reason == "permission_missing"


def test_page_connects_without_the_template_permission(simulator):
    account = simulator.services["messenger"].create_account("Bakery")
    account.details["declined_scopes"] = ["pages_utility_messaging"]

    connect_account(simulator.services["messenger"])

    assert "messages" in account.details["subscribed_fields"]


@pytest.mark.parametrize("provider", ["whatsapp", "messenger"])
def test_connection_creates_three_templates_in_eight_languages(simulator, provider):
    account = simulator.services[provider].create_account("Bakery")

    connect_account(simulator.services[provider])

    assert len(account.details["templates"]) == 3 * 8


def test_refreshed_instagram_token_works_after_the_first_expires(instagram_chat, worker, clock):
    clock.shift(timedelta(days=40))
    worker.run_task("refresh_account", instagram_chat.channel.id)
    clock.shift(timedelta(days=40))

    instagram_chat.send_message("Hello")

    assert len(instagram_chat.replies) == 1


def test_instagram_token_is_refreshed_although_a_field_is_refused(
    instagram_chat, clock, monkeypatch
):
    account = load_account(instagram_chat.channel)
    monkeypatch.setattr(instagram_chat.service, "webhook_fields", ("messages",))
    clock.shift(timedelta(days=2))

    refreshed_account = get_adapter("instagram").refresh_account(account)

    assert refreshed_account.credentials["access_token"] != account.credentials["access_token"]


def test_refresh_stores_a_changed_instagram_username(instagram_chat):
    instagram_chat.account.name = "Rosa bakes"

    account = get_adapter("instagram").refresh_account(load_account(instagram_chat.channel))

    assert account.display_name == "@rosa_bakes"


def test_instagram_is_not_configured_without_its_own_secret(settings, monkeypatch):
    monkeypatch.setattr(settings, "instagram_app_secret", None)

    assert not get_adapter("instagram").is_configured
