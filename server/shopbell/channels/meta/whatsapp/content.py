"""The content of a WhatsApp message, which has one shape in messages, echoes and history."""

from functools import partial
from typing import Any

from shopbell.channels.content import (
    ContentParser,
    MessageContent,
    build_context,
    build_location,
    build_product_reference,
    convert_malformed_content,
)
from shopbell.models.message import MessageType
from shopbell.models.message_details import CartItem, ContextKind, MessageContext


@convert_malformed_content
def parse_content(message: Any) -> MessageContent:
    message_type = message.get("type")
    content: MessageContent = {}
    if message_type in CONTENT_PARSERS and message.get(message_type):
        content = CONTENT_PARSERS[message_type](message[message_type])
    if not any(content.values()):
        return {"context": build_context(ContextKind.UNSUPPORTED)}
    content["context"] = content.get("context") or parse_origin(message)
    content["quoted_external_id"] = (message.get("context") or {}).get("id")
    return content


def parse_origin(message: Any) -> MessageContext | None:
    """Return the ad or the catalog product from which the customer wrote."""
    if ad := message.get("referral"):
        return build_context(
            ContextKind.AD, ad.get("headline"), ad.get("body"), url=ad.get("source_url")
        )
    if product := (message.get("context") or {}).get("referred_product"):
        return build_product_reference(product["product_retailer_id"])
    return None


def parse_media(message_type: MessageType, media: Any) -> MessageContent:
    media_source = {"media_id": str(media["id"]), "file_name": media.get("filename")}
    return {"type": message_type, "text": media.get("caption"), "media_source": media_source}


def parse_location(location: Any) -> MessageContent:
    context = build_location(
        location["latitude"], location["longitude"], location.get("name"), location.get("address")
    )
    return {"context": context}


def parse_contact_cards(cards: Any) -> MessageContent:
    return {"context": build_context(ContextKind.CONTACT_CARD, *map(format_contact_card, cards))}


def format_contact_card(card: Any) -> str:
    name = card.get("name", {}).get("formatted_name")
    phones = [phone.get("phone") for phone in card.get("phones", [])]
    return ", ".join(filter(None, [name, *phones]))


def parse_cart(order: Any) -> MessageContent:
    items = [
        CartItem(name=item["product_retailer_id"], qty=item["quantity"])
        for item in order["product_items"]
    ]
    context = MessageContext(kind=ContextKind.CART, items=items)
    return {"text": order.get("text") or None, "context": context}


def parse_interactive_reply(interactive: Any) -> MessageContent:
    reply = interactive.get(interactive.get("type")) or {}
    return {"text": reply.get("title") or reply.get("body")}


CONTENT_PARSERS: dict[str, ContentParser] = {
    "text": lambda text: {"text": text["body"]},
    "button": lambda button: {"text": button.get("text")},
    "sticker": lambda sticker: {"context": build_context(ContextKind.STICKER)},
    "image": partial(parse_media, MessageType.IMAGE),
    "audio": partial(parse_media, MessageType.AUDIO),
    "video": partial(parse_media, MessageType.VIDEO),
    "document": partial(parse_media, MessageType.FILE),
    "location": parse_location,
    "contacts": parse_contact_cards,
    "order": parse_cart,
    "interactive": parse_interactive_reply,
}
