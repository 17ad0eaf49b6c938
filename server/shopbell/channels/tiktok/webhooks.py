"""Conversion of TikTok's webhook bodies to channel events."""

import json
from collections.abc import Iterator
from typing import Any

from shopbell.channels import events
from shopbell.channels.content import MessageContent, build_context, convert_malformed_content
from shopbell.channels.parsing import parse_timestamp
from shopbell.core.text import sanitize_json
from shopbell.models.message import MessageType
from shopbell.models.message_details import ContextKind

# A comment that moderation held back becomes visible with `set_to_public`.
PUBLISHING_COMMENT_ACTIONS = {"insert", "set_to_public"}
STICKER_TYPES = {"sticker", "emoji"}

Events = Iterator[events.ChannelEvent]


def parse_webhook(payload: dict[str, Any]) -> list[events.ChannelEvent]:
    parse_event = {
        "im_receive_msg": parse_received_message,
        "im_send_msg": parse_echo,
        "im_mark_read_msg": parse_read_watermark,
        "comment.update": parse_comment_update,
    }.get(payload["event"])
    if parse_event is None:
        return []
    # `content` is JSON inside a string, so its escapes were not sanitized with the body.
    content = sanitize_json(json.loads(payload["content"]))
    return list(parse_event(payload["user_openid"], content))


def parse_received_message(business_id: str, content: dict[str, Any]) -> Events:
    if content["type"] != "reaction":
        # TikTok itself answers a suggested question that the customer tapped.
        is_answered = content.get("auto_message_type") == "SUGGESTED_QUESTION"
        yield events.MessageReceived(
            **parse_message(business_id, content, customer_side="from"),
            expects_reply=content["type"] not in STICKER_TYPES and not is_answered,
        )


def parse_echo(business_id: str, content: dict[str, Any]) -> Events:
    if content["type"] != "reaction":
        yield events.MessageEchoed(
            **parse_message(business_id, content, customer_side="to"),
            is_automatic=bool(content.get("auto_message_type")),
        )


def parse_message(business_id: str, content: dict[str, Any], customer_side: str) -> dict[str, Any]:
    user = content.get(f"{customer_side}_user") or {}
    reference = content.get("referenced_message_info") or {}
    return {
        **parse_content(content),
        "external_account_id": business_id,
        "customer": events.Customer(
            external_user_id=user.get("id") or content["unique_identifier"],
            handle=content.get(customer_side) or None,
        ),
        "external_id": content["message_id"],
        "external_thread_id": content["conversation_id"],
        "sent_at": parse_timestamp(content["timestamp"]),
        "quoted_external_id": reference.get("referenced_message_id"),
    }


@convert_malformed_content
def parse_content(content: dict[str, Any]) -> MessageContent:
    content_type = content["type"]
    if content_type == "text":
        return {"text": content["text"]["body"]}
    if content_type in ("image", "video"):
        media_source = {
            "conversation_id": content["conversation_id"],
            "message_id": content["message_id"],
            "media_id": content[content_type]["media_id"],
            "media_type": content_type.upper(),
        }
        return {"type": MessageType(content_type), "media_source": media_source}
    if content_type == "share_post":
        url = content["share_post"].get("embed_url")
        return {"context": build_context(ContextKind.SHARED_POST, url=url)}
    if content_type == "template" and (cards := content["template"].get("elements")):
        return {"text": "\n".join(card["title"] for card in cards)}
    kind = ContextKind.STICKER if content_type in STICKER_TYPES else ContextKind.UNSUPPORTED
    return {"context": build_context(kind)}


def parse_read_watermark(business_id: str, content: dict[str, Any]) -> Events:
    reader_id = content["from_user"]["id"]
    if reader_id != business_id:
        yield events.DeliveryWatermark(
            external_account_id=business_id,
            external_user_id=reader_id,
            state=events.DeliveryState.READ,
            watermark=parse_timestamp(content["read"]["last_read_timestamp"]),
        )


def parse_comment_update(business_id: str, content: dict[str, Any]) -> Events:
    """The body names no author and has no owner flag, so a new comment must be read."""
    comment_id = str(content["comment_id"])
    if content["comment_action"] == "delete":
        yield events.CommentDeleted(external_account_id=business_id, comment_id=comment_id)
    elif content["comment_action"] in PUBLISHING_COMMENT_ACTIONS:
        resource = {"video_id": str(content["video_id"]), "comment_id": comment_id}
        yield events.ResourceChanged(external_account_id=business_id, resource=resource)
