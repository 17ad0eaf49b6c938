import hmac

import pytest
from pydantic import SecretStr

from dev.simulator.services.meta.graph import VERIFY_TOKEN, get_meta_app_secret

PROVIDERS = ["whatsapp", "instagram", "messenger"]


def post_signed_body(client, provider, secret):
    signature = hmac.digest(secret.encode(), b"{}", "sha256").hex()
    headers = {"X-Hub-Signature-256": f"sha256={signature}"}
    return client.post(f"/webhooks/{provider}", data=b"{}", headers=headers)


def request_challenge(client, verify_token):
    query = {"hub.mode": "subscribe", "hub.verify_token": verify_token, "hub.challenge": "<b>7"}
    return client.get("/webhooks/whatsapp", query_string=query)


def test_challenge_is_returned_as_plain_text(client):
    response = request_challenge(client, VERIFY_TOKEN)

    assert (response.text, response.mimetype) == ("<b>7", "text/plain")


def test_challenge_with_a_wrong_token_is_refused(client):
    assert request_challenge(client, "wröng").status_code == 403


def test_challenge_is_refused_while_no_verify_token_is_set(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "meta_verify_token", None)

    assert request_challenge(client, "").status_code == 403


@pytest.mark.parametrize("provider", PROVIDERS)
@pytest.mark.parametrize("secret", [None, SecretStr("")])
def test_webhook_is_refused_while_no_secret_is_set(client, settings, monkeypatch, provider, secret):
    monkeypatch.setattr(settings, "meta_app_secret", secret)

    assert post_signed_body(client, provider, "").status_code == 403


def test_app_secret_alone_suffices_to_receive_a_message(meta_chat, settings, monkeypatch):
    for name in ("meta_app_id", "instagram_app_id", "whatsapp_config_id", "messenger_config_id"):
        monkeypatch.setattr(settings, name, "")

    meta_chat.send_message("Hello")

    assert meta_chat.messages[0].text == "Hello"


def test_instagram_secret_signs_only_instagram_webhooks(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "instagram_app_secret", SecretStr("instagram-secret"))

    responses = [post_signed_body(client, provider, "instagram-secret") for provider in PROVIDERS]

    assert [response.status_code for response in responses] == [403, 200, 403]


def test_instagram_also_accepts_the_meta_app_secret(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "instagram_app_secret", SecretStr("instagram-secret"))

    assert post_signed_body(client, "instagram", get_meta_app_secret()).status_code == 200
