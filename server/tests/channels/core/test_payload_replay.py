"""Replays the webhook bodies in PAYLOAD_DIRECTORY/<provider>/**/*.json through the real route.

A file holds one body, or any nesting of objects and arrays around several.
"""

import json
import os
from pathlib import Path

import pytest
from structlog.testing import capture_logs

from shopbell.models.message import Message, MessageAuthor
from tests.support.chats import create_chat
from tests.support.database import list_rows, update_row
from tests.support.providers import PROVIDERS

PAYLOAD_DIRECTORY = os.environ.get("PAYLOAD_DIRECTORY")
BODY_KEYS = {"entry", "update_id", "notification"}
# These change an earlier message or the sender's identity, and are not messages themselves.
WHATSAPP_EVENT_TYPES = {"reaction", "edit", "revoke", "system", "request_welcome"}


def find_bodies(value, name):
    if isinstance(value, dict) and BODY_KEYS & value.keys():
        yield name, value
    elif isinstance(value, dict | list):
        for key, item in value.items() if isinstance(value, dict) else enumerate(value):
            yield from find_bodies(item, f"{name}:{key}")


def list_cases():
    if not PAYLOAD_DIRECTORY:
        return []
    cases = [
        pytest.param(provider, body, id=name)
        for provider in PROVIDERS
        for path in sorted(Path(PAYLOAD_DIRECTORY, provider).rglob("*.json"))
        for name, body in find_bodies(json.loads(path.read_bytes()), f"{provider}/{path.stem}")
    ]
    assert cases, f"PAYLOAD_DIRECTORY {PAYLOAD_DIRECTORY} contains no webhook body"
    return cases


def list_whatsapp_messages(body):
    """Yield (account id, ids of customer messages), read independently of the adapter."""
    for value in (change["value"] for entry in body["entry"] for change in entry["changes"]):
        if "metadata" in value:
            message_ids = [
                message["id"]
                for message in value.get("standby", value).get("messages", [])
                if message.get("type") not in WHATSAPP_EVENT_TYPES and "group_id" not in message
            ]
            yield value["metadata"]["phone_number_id"], message_ids


def list_messaging_messages(body):
    for entry in body["entry"]:
        items = entry.get("messaging", []) + entry.get("standby", [])
        messages = [item["message"] for item in items if "message" in item]
        message_ids = [
            message["mid"]
            for message in messages
            if not message.get("is_echo") and not message.get("is_deleted")
        ]
        yield entry["id"], message_ids


def list_telegram_messages(body):
    if message := body.get("business_message"):
        is_customer = message["from"]["id"] == message["chat"]["id"]
        message_ids = [f"{message['chat']['id']}:{message['message_id']}"] if is_customer else []
        yield message.get("business_connection_id", ""), message_ids
    elif connection := body.get("business_connection"):
        yield connection["user"]["id"], []


MESSAGE_LISTERS = {
    "whatsapp": list_whatsapp_messages,
    "instagram": list_messaging_messages,
    "messenger": list_messaging_messages,
    "telegram": list_telegram_messages,
}


@pytest.mark.skipif(not PAYLOAD_DIRECTORY, reason="PAYLOAD_DIRECTORY is not set")
@pytest.mark.parametrize(("provider", "body"), list_cases())
def test_payload_is_ingested_without_errors(provider, body, business, simulator, worker):
    service = simulator.services[provider]
    if provider == "telegram" and "message" in body:
        # A business chat's messages have the same shape as those of a chat with a bot.
        body = {"update_id": body["update_id"], "business_message": body["message"]}
    accounts = list(MESSAGE_LISTERS.get(provider, lambda body: [])(body))
    for account_id in {str(account_id) for account_id, _ in accounts}:
        channel = create_chat(business, service, worker).channel
        state = channel.provider_state | {"business_connection_id": account_id}
        update_row(channel, external_account_id=account_id, provider_state=state)

    assert service.post_webhook(body) == 200
    # Only ingestion runs, because the payloads' media URLs point at the real providers.
    [task] = worker.queued_tasks
    with capture_logs() as logs:
        worker.run_task(task.name, *task.arguments)

    assert [log for log in logs if log["log_level"] != "info"] == []
    expected_ids = {str(message_id) for _, message_ids in accounts for message_id in message_ids}
    messages = list_rows(Message, author=MessageAuthor.CUSTOMER)
    assert expected_ids <= {message.external_id for message in messages}
