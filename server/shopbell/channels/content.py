"""The content of an inbound message or an echo, in the form that every adapter reports."""

from typing import Any, TypedDict

from shopbell.models.message import MessageType
from shopbell.models.message_details import ContextKind, MessageContext

UNANSWERED_CONTEXT_KINDS = (ContextKind.STICKER, ContextKind.STORY_MENTION)


class MessageContent(TypedDict, total=False):
    """The MessageEvent fields that depend on the kind of message."""

    type: MessageType
    text: str | None
    media_source: dict[str, Any] | None
    context: MessageContext | None
    quoted_external_id: str | None


def is_answerable(content: MessageContent) -> bool:
    context = content.get("context")
    return context is None or context.kind not in UNANSWERED_CONTEXT_KINDS


def is_web_url(url: str | None) -> bool:
    return url is not None and url.startswith(("https://", "http://"))


def build_context(kind: ContextKind, *lines: str | None, url: str | None = None) -> MessageContext:
    """Join the non-empty `lines`. Keep only a web `url`, because the app opens it."""
    text = "\n".join(line for line in lines if line)
    return MessageContext(kind=kind, text=text or None, url=url if is_web_url(url) else None)


def build_location(latitude: float, longitude: float, *lines: str | None) -> MessageContext:
    coordinates = f"{float(latitude)},{float(longitude)}"
    url = f"https://www.google.com/maps/search/?api=1&query={coordinates}"
    return build_context(ContextKind.LOCATION, *(lines if any(lines) else [coordinates]), url=url)
