"""The content of a Bot API Message."""

from typing import Any

from shopbell.channels.content import MessageContent, build_location, convert_malformed_content
from shopbell.models.message import MessageType
from shopbell.models.message_details import ContextKind, MessageContext

# The type, default MIME type and default file name of each media key. An animation also has
# the key `document`, so it comes first.
MEDIA_KINDS = {
    "photo": (MessageType.IMAGE, "image/jpeg", "photo.jpg"),
    "voice": (MessageType.AUDIO, "audio/ogg", "voice.ogg"),
    "audio": (MessageType.AUDIO, "audio/mpeg", "audio.mp3"),
    "video": (MessageType.VIDEO, "video/mp4", "video.mp4"),
    "video_note": (MessageType.VIDEO, "video/mp4", "video.mp4"),
    "animation": (MessageType.VIDEO, "video/mp4", "animation.mp4"),
    "document": (MessageType.FILE, "application/octet-stream", "document"),
}
# The keys of the service messages that Telegram generates in a private chat.
SERVICE_MESSAGE_KEYS = {
    "chat_background_set",
    "checklist_tasks_added",
    "checklist_tasks_done",
    "gift",
    "gift_upgrade_sent",
    "message_auto_delete_timer_changed",
    "paid_message_price_changed",
    "paid_messages_waived",
    "pinned_message",
    "poll_option_added",
    "poll_option_deleted",
    "proximity_alert_triggered",
    "unique_gift",
}
# The keys under which a rich message nests its text, and what separates the parts of each.
RICH_TEXT_SEPARATORS = {"text": "", "blocks": "\n", "items": "\n", "cells": "\n", "caption": ""}


@convert_malformed_content
def parse_content(message: dict[str, Any]) -> MessageContent:
    text = get_text(message)
    for key, (message_type, default_mime, default_file_name) in MEDIA_KINDS.items():
        if media := message.get(key):
            if key == "photo":
                media = max(media, key=lambda size: size["width"] * size["height"])
            media_source = {
                "file_id": media["file_id"],
                "mime": media.get("mime_type") or default_mime,
                "file_name": media.get("file_name") or default_file_name,
            }
            return {"type": message_type, "text": text, "media_source": media_source}
    return {"text": text, "context": parse_context(message)}


def get_text(message: dict[str, Any]) -> str | None:
    if rich_message := message.get("rich_message"):
        return flatten_rich_text(rich_message).strip() or None
    return message.get("text") or message.get("caption")


def flatten_rich_text(node: Any, separator: str = "") -> str:
    """Return the text of a RichMessage, RichBlock or RichText, with one line per block."""
    if isinstance(node, str):
        return node
    if isinstance(node, list):
        return separator.join(flatten_rich_text(child, separator) for child in node)
    return "\n".join(
        flatten_rich_text(node[key], child_separator)
        for key, child_separator in RICH_TEXT_SEPARATORS.items()
        if node.get(key)
    )


def format_name(person: dict[str, Any]) -> str:
    return " ".join(filter(None, [person.get("first_name"), person.get("last_name")]))


def parse_context(message: dict[str, Any]) -> MessageContext | None:
    if sticker := message.get("sticker"):
        return MessageContext(kind=ContextKind.STICKER, text=sticker.get("emoji"))
    if dice := message.get("dice"):
        return MessageContext(kind=ContextKind.STICKER, text=dice["emoji"])
    if venue := message.get("venue"):
        location, name = venue["location"], f"{venue['title']}, {venue['address']}"
        return build_location(location["latitude"], location["longitude"], name)
    if location := message.get("location"):
        return build_location(location["latitude"], location["longitude"])
    if contact := message.get("contact"):
        text = f"{format_name(contact)}, {contact['phone_number']}"
        return MessageContext(kind=ContextKind.CONTACT_CARD, text=text)
    if "story" in message:
        return MessageContext(kind=ContextKind.SHARED_POST)
    if "reply_to_story" in message:
        return MessageContext(kind=ContextKind.STORY_REPLY)
    return None if get_text(message) else MessageContext(kind=ContextKind.UNSUPPORTED)
