"""The comments in a Facebook Page's `feed` webhook field."""

from collections.abc import Iterator
from typing import Any

from shopbell.channels.events import (
    ChannelEvent,
    CommentDeleted,
    CommentEdited,
    CommentReceived,
    Customer,
)
from shopbell.channels.parsing import parse_timestamp


def parse_feed_change(entry: Any, change: Any) -> Iterator[ChannelEvent]:
    value = change.get("value") or {}
    if change["field"] != "feed" or value.get("item") != "comment":
        return
    page_id, comment_id = str(entry["id"]), value["comment_id"]
    customer, text = parse_commenter(value), value.get("message") or ""
    if value["verb"] == "remove":
        yield CommentDeleted(external_account_id=page_id, comment_id=comment_id)
    elif customer.external_user_id == page_id:
        return
    elif value["verb"] == "edited":
        yield CommentEdited(external_account_id=page_id, comment_id=comment_id, text=text)
    elif value["verb"] == "add" and text:
        parent_id = value.get("parent_id")
        yield CommentReceived(
            external_account_id=page_id,
            customer=customer,
            post_id=value["post_id"],
            comment_id=comment_id,
            parent_comment_id=None if is_post_id(parent_id, entry, value) else parent_id,
            text=text,
            sent_at=parse_timestamp(value.get("created_time") or entry["time"]),
        )


def is_post_id(parent_id: str | None, entry: Any, comment: Any) -> bool:
    """A post's id starts with the Page's. Under a photo or an ad it can differ from `post_id`."""
    return parent_id == comment["post_id"] or str(parent_id).startswith(f"{entry['id']}_")


def parse_commenter(comment: Any) -> Customer:
    """Facebook omits an author whose privacy settings hide them, but never the Page itself."""
    author = comment.get("from") or {}
    user_id = author.get("id") or comment.get("sender_id") or f"anonymous:{comment['comment_id']}"
    name = author.get("name") or comment.get("sender_name") or ""
    return Customer(external_user_id=str(user_id), display_name=name)
