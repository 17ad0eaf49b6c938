"""The content of an Instagram or Messenger message."""

from typing import Any

from shopbell.channels.content import (
    MessageContent,
    build_context,
    build_location,
    build_product_reference,
    convert_malformed_content,
)
from shopbell.models.message import MessageType
from shopbell.models.message_details import ContextKind, MessageContext

MEDIA_TYPES = {
    "image": MessageType.IMAGE,
    "audio": MessageType.AUDIO,
    "video": MessageType.VIDEO,
    "file": MessageType.FILE,
    "media": MessageType.FILE,
}
# Only the link is kept. Meta forbids storing a story's media.
LINK_KINDS = {
    "story_mention": ContextKind.STORY_MENTION,
    **dict.fromkeys(("sticker", "like_heart"), ContextKind.STICKER),
    **dict.fromkeys(
        ("share", "post", "ig_post", "reel", "ig_reel", "story", "ig_story", "fallback"),
        ContextKind.SHARED_POST,
    ),
}


def parse_parts(message: Any) -> list[MessageContent]:
    """Return one part per attachment, or a single part for text. The first part has the text."""
    parts = [parse_attachment(item) for item in message.get("attachments") or []] or [{}]
    first_part = parts[0]
    first_part["text"] = message.get("text") or None
    first_part["context"] = first_part.get("context") or parse_origin(message)
    if not any(first_part.values()):
        first_part["context"] = build_context(ContextKind.UNSUPPORTED)
    first_part["quoted_external_id"] = (message.get("reply_to") or {}).get("mid")
    return parts


def parse_origin(message: Any) -> MessageContext | None:
    """Return the story, the ad or the shop product from which the customer wrote."""
    if story := (message.get("reply_to") or {}).get("story"):
        return build_context(ContextKind.STORY_REPLY, url=story.get("url"))
    referral = message.get("referral") or {}
    if ad := referral.get("ads_context_data"):
        url = ad.get("photo_url") or ad.get("video_url")
        return build_context(ContextKind.AD, ad.get("ad_title"), url=url)
    if product_id := (referral.get("product") or {}).get("id"):
        return build_product_reference(product_id)
    return None


@convert_malformed_content
def parse_attachment(attachment: Any) -> MessageContent:
    payload = attachment.get("payload")
    # A link attachment can have `url` and `title` beside its payload.
    fields = attachment | payload if isinstance(payload, dict) else attachment
    attachment_type = "sticker" if "sticker_id" in fields else attachment.get("type")
    if attachment_type in MEDIA_TYPES and fields.get("url"):
        return {"type": MEDIA_TYPES[attachment_type], "media_source": {"url": fields["url"]}}
    return {"context": parse_attachment_context(attachment_type, fields)}


def parse_attachment_context(attachment_type: str | None, fields: Any) -> MessageContext:
    title = fields.get("title")
    if attachment_type in LINK_KINDS:
        return build_context(LINK_KINDS[attachment_type], title, url=fields.get("url"))
    if coordinates := fields.get("coordinates"):
        return build_location(coordinates["lat"], coordinates["long"], title)
    if cards := (fields.get("product") or fields.get("generic") or fields).get("elements"):
        return build_context(ContextKind.SHARED_POST, *(card.get("title") for card in cards))
    return build_context(ContextKind.UNSUPPORTED)
