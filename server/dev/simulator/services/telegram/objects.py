"""Bot API objects for the simulator's state."""

from typing import Any

from dev.simulator.state import SimulatedAccount, SimulatedCustomer, SimulatedMessage
from shopbell.core.clock import get_current_time

BOT_USER = {
    "id": 7000000001,
    "is_bot": True,
    "first_name": "Shopbell",
    "username": "ShopbellDevBot",
}
MEDIA_KEYS_BY_MIME_PREFIX = {
    "image/": "photo",
    "audio/ogg": "voice",
    "audio/": "audio",
    "video/": "video",
}


def build_owner(account: SimulatedAccount) -> dict[str, Any]:
    return {"id": int(account.id), "is_bot": False, "first_name": account.name}


def build_person(customer: SimulatedCustomer) -> dict[str, Any]:
    first_name, _, last_name = customer.name.partition(" ")
    names = {"first_name": first_name, "last_name": last_name, "username": customer.handle}
    return {"id": int(customer.id)} | {key: value for key, value in names.items() if value}


def build_chat(customer: SimulatedCustomer) -> dict[str, Any]:
    return build_person(customer) | {"type": "private"}


def build_connection(account: SimulatedAccount) -> dict[str, Any]:
    return {
        "id": account.details["connection_id"],
        "user": build_owner(account),
        "user_chat_id": int(account.id),
        "date": int(get_current_time().timestamp()),
        "is_enabled": not account.is_revoked,
        # A right that is not granted is absent.
        "rights": {"can_reply": True} if account.details["can_reply"] else {},
    }


def build_bot_chat_message(
    account: SimulatedAccount, sender: dict[str, Any], text: str
) -> dict[str, Any]:
    return {
        "message_id": 1,
        "from": sender,
        "chat": {"id": int(account.id), "type": "private", "first_name": account.name},
        "date": int(get_current_time().timestamp()),
        "text": text,
    }


def build_business_message(message: SimulatedMessage) -> dict[str, Any]:
    customer = build_person(message.customer) | {"is_bot": False}
    fields = {
        "business_connection_id": message.account.details.get("connection_id"),
        "message_id": int(message.id),
        "from": customer if message.author == "customer" else build_owner(message.account),
        "sender_business_bot": BOT_USER if message.author == "api" else None,
        "chat": build_chat(message.customer),
        "date": int(message.created_at.timestamp()),
        "caption" if message.media else "text": message.text,
    }
    return {key: value for key, value in fields.items() if value} | build_media(message)


def build_media(message: SimulatedMessage) -> dict[str, Any]:
    if (media := message.media) is None:
        return {}
    keys = (key for start, key in MEDIA_KEYS_BY_MIME_PREFIX.items() if media.mime.startswith(start))
    key = next(keys, "document")
    file = {"file_id": message.id, "file_unique_id": message.id, "file_size": len(media.data)}
    if key == "photo":
        thumbnail = {"file_id": "small", "file_unique_id": "small", "width": 90, "height": 68}
        return {key: [thumbnail, file | {"width": 1280, "height": 960}]}
    name = {} if key == "voice" else {"file_name": media.file_name}
    return {key: file | name | {"mime_type": media.mime}}
