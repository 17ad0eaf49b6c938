"""The content of an inbound message or an echo, in the form that every adapter reports."""

from collections.abc import Callable
from functools import wraps
from typing import Any, TypedDict

import structlog

from shopbell.channels.parsing import MALFORMED_PAYLOAD_ERRORS
from shopbell.models.message import MessageType
from shopbell.models.message_details import CartItem, ContextKind, MessageContext

UNANSWERED_CONTEXT_KINDS = (ContextKind.STICKER, ContextKind.STORY_MENTION)

logger = structlog.get_logger()


class MessageContent(TypedDict, total=False):
    """The MessageEvent fields that depend on the kind of message."""

    type: MessageType
    text: str | None
    media_source: dict[str, Any] | None
    context: MessageContext | None
    quoted_external_id: str | None


ContentParser = Callable[[Any], MessageContent]


def convert_malformed_content(parse_content: ContentParser) -> ContentParser:
    """Report content of an unknown shape as unsupported, so that its message is still stored."""

    @wraps(parse_content)
    def parse_with_fallback(value: Any) -> MessageContent:
        try:
            return parse_content(value)
        except MALFORMED_PAYLOAD_ERRORS as error:
            logger.warning("message_content_malformed", error=type(error).__name__)
            return {"context": build_context(ContextKind.UNSUPPORTED)}

    return parse_with_fallback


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


def build_product_reference(product_id: str | int) -> MessageContext:
    """Name the catalog product from whose page the customer wrote."""
    return MessageContext(kind=ContextKind.CATALOG, items=[CartItem(name=str(product_id), qty=1)])
