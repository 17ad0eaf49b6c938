"""Conversion of Bot API updates to channel events.

A channel is keyed by the owner's user id, because a change of settings can replace the business
connection's id. Messages name only the connection, so they match on provider_state.
"""

import re
from collections.abc import Callable, Iterator
from typing import Any

from shopbell.channels import events
from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.content import is_answerable
from shopbell.channels.parsing import parse_timestamp
from shopbell.channels.telegram.content import (
    SERVICE_MESSAGE_KEYS,
    format_name,
    get_text,
    parse_content,
)
from shopbell.models.channel import ChannelErrorReason

CONNECTION_ID_KEY = "business_connection_id"
START_COMMAND_PATTERN = re.compile(r"/start (?!bizChat[0-9]+$)(?P<state>[A-Za-z0-9_-]{1,64})")
# The chat in which Telegram sends the owner login codes.
SERVICE_CHAT_ID = 777000

Events = Iterator[events.ChannelEvent]


def parse_update(update: dict[str, Any]) -> list[events.ChannelEvent]:
    parsers: dict[str, Callable[[Any], Events]] = {
        "message": parse_start_command,
        "business_connection": lambda connection: iter([parse_connection(connection)]),
        "business_message": parse_message,
        "edited_business_message": parse_edit,
        "deleted_business_messages": parse_deletions,
    }
    return [event for key in parsers.keys() & update.keys() for event in parsers[key](update[key])]


def parse_start_command(message: dict[str, Any]) -> Events:
    """Customers write to the owner's account, so a chat with the bot only serves for linking."""
    match = START_COMMAND_PATTERN.fullmatch(message.get("text") or "")
    if match and message["chat"]["type"] == "private":
        owner = message["from"]
        account = ChannelAccount(
            external_account_id=str(owner["id"]), display_name=format_name(owner)
        )
        yield events.AccountLinked(state=match["state"], account=account)


def parse_connection(connection: dict[str, Any]) -> events.AccessChanged:
    error_reason = None
    if not connection["is_enabled"]:
        error_reason = ChannelErrorReason.ACCESS_REVOKED
    # Before Bot API 9.0, `can_reply` was a field of the connection itself.
    elif not (connection.get("rights") or connection).get("can_reply"):
        error_reason = ChannelErrorReason.PERMISSION_MISSING
    return events.AccessChanged(
        external_account_id=str(connection["user"]["id"]),
        error_reason=error_reason,
        provider_state={CONNECTION_ID_KEY: connection["id"]},
    )


def parse_message(message: dict[str, Any]) -> Events:
    chat = message["chat"]
    if chat["id"] == SERVICE_CHAT_ID or any(message.get(key) for key in SERVICE_MESSAGE_KEYS):
        return
    quoted = message.get("reply_to_message")
    content = parse_content(message)
    fields: dict[str, Any] = {
        **content,
        "state_match": build_state_match(message),
        "customer": events.Customer(
            external_user_id=str(chat["id"]),
            display_name=format_name(chat),
            handle=chat.get("username"),
        ),
        "external_id": build_external_id(chat, message["message_id"]),
        "sent_at": parse_timestamp(message["date"]),
        "quoted_external_id": build_external_id(chat, quoted["message_id"]) if quoted else None,
    }
    sender = message.get("from") or chat
    if sender["id"] == chat["id"]:
        yield events.MessageReceived(**fields, expects_reply=is_answerable(content))
    else:
        is_automatic = bool(message.get("is_from_offline") or message.get("sender_business_bot"))
        yield events.MessageEchoed(**fields, is_automatic=is_automatic)


def parse_edit(message: dict[str, Any]) -> Events:
    """An edit without text, such as the movement of a live location, changes nothing."""
    if text := get_text(message):
        yield events.MessageEdited(
            state_match=build_state_match(message),
            external_id=build_external_id(message["chat"], message["message_id"]),
            text=text,
        )


def parse_deletions(deletion: dict[str, Any]) -> Events:
    for message_id in deletion["message_ids"]:
        yield events.MessageDeleted(
            state_match=build_state_match(deletion),
            external_id=build_external_id(deletion["chat"], message_id),
        )


def build_state_match(message: dict[str, Any]) -> dict[str, Any]:
    """The field is optional in the Bot API. No channel has an empty connection id."""
    return {CONNECTION_ID_KEY: message.get("business_connection_id") or ""}


def build_external_id(chat: dict[str, Any], message_id: int) -> str:
    """A message id is unique only within its chat."""
    return f"{chat['id']}:{message_id}"
