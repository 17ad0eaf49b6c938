from sqlalchemy import select

from shopbell.channels.events import CommentReceived
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.channel import Channel
from shopbell.models.comment import CommentReply, CommentStatus, CommentStep
from shopbell.services.commenting.comment_posts import upsert_post
from shopbell.services.commenting.comment_rules import get_content_skip_reason, get_skip_reason
from shopbell.services.commenting.comments import (
    get_comment_adapter,
    publish_comment,
    schedule_step,
)
from shopbell.services.connections.channels import load_account
from shopbell.services.customers.contacts import MAX_NAME_LENGTH


def receive_comment(channel: Channel, event: CommentReceived) -> None:
    """Store the comment once per `event.comment_id`, and decide whether the bot replies."""
    if get_comment_adapter(channel).is_own_author(load_account(channel), event.customer):
        return
    upsert_post(channel, event.post_id)
    if find_comment(channel, event.comment_id):
        return
    comment = CommentReply(
        business_id=channel.business_id,
        channel=channel,
        post_id=event.post_id,
        comment_id=event.comment_id,
        parent_comment_id=event.parent_comment_id,
        thread_id=resolve_thread_id(channel, event),
        comment_text=event.text,
        commented_at=min(event.sent_at, get_current_time()),
        author_external_id=event.customer.external_user_id,
        author_name=event.customer.display_name.strip()[:MAX_NAME_LENGTH],
        author_handle=event.customer.handle,
        status=CommentStatus.UNANSWERED,
    )
    db.session.add(comment)
    db.session.flush()
    comment.skip_reason = get_skip_reason(comment) or get_content_skip_reason(comment)
    if comment.skip_reason is None:
        schedule_step(comment, CommentStep.DRAFT)
    else:
        publish_comment(comment)


def find_comment(channel: Channel, comment_id: str) -> CommentReply | None:
    """Return the row that holds `comment_id` as its comment or as its reply."""
    return db.session.scalar(
        select(CommentReply).where(
            CommentReply.channel_id == channel.id,
            (CommentReply.comment_id == comment_id) | (CommentReply.reply_comment_id == comment_id),
        )
    )


def resolve_thread_id(channel: Channel, event: CommentReceived) -> str:
    if event.parent_comment_id is None:
        return event.comment_id
    parent = find_comment(channel, event.parent_comment_id)
    return parent.thread_id if parent else event.parent_comment_id
