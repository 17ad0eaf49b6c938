import pytest
from pydantic import SecretStr


@pytest.fixture
def register_webhooks(app):
    return lambda: app.test_cli_runner().invoke(args="register-webhooks")


def test_telegram_webhook_includes_business_updates(register_webhooks, simulator):
    register_webhooks()

    webhook = simulator.services["telegram"].webhook
    assert webhook["url"] == "http://localhost/webhooks/telegram"
    assert "business_message" in webhook["allowed_updates"]


def test_tiktok_is_subscribed_to_messages_and_comments(register_webhooks, simulator):
    register_webhooks()

    assert simulator.services["tiktok"].callback_urls.keys() == {"DIRECT_MESSAGE", "COMMENT"}


def test_repeated_registration_keeps_one_ebay_destination(register_webhooks, simulator):
    exit_codes = [register_webhooks().exit_code, register_webhooks().exit_code]

    assert exit_codes == [0, 0]
    assert len(simulator.services["ebay"].destinations) == 1


def test_unconfigured_provider_is_skipped(register_webhooks, settings, monkeypatch):
    monkeypatch.setattr(settings, "tiktok_app_secret", SecretStr(""))

    assert "tiktok: not configured" in register_webhooks().output


def test_wrong_bot_username_error_names_the_expected_username(
    register_webhooks, settings, monkeypatch
):
    monkeypatch.setattr(settings, "telegram_bot_username", "AnotherBot")

    result = register_webhooks()

    assert result.exit_code == 1
    assert "TELEGRAM_BOT_USERNAME must be ShopbellDevBot" in result.output
