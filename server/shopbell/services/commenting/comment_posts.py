"""The posts that comments belong to, and the retrieval of their captions."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from shopbell.channels.comments import PostDetails
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.events import enqueue_task
from shopbell.models.channel import Channel, ChannelStatus
from shopbell.models.comment import CommentPost
from shopbell.services.records import lock_record

MAX_CAPTION_LENGTH = 2200
MAX_FETCH_ATTEMPTS = 5
FETCH_RETRY_DELAY = timedelta(minutes=1)


def upsert_post(channel: Channel, post_id: str) -> None:
    """Record a new comment on the post, and lock the post's row."""
    now = get_current_time()
    post = db.session.scalars(
        insert(CommentPost)
        .values(
            business_id=channel.business_id,
            channel_id=channel.id,
            post_id=post_id,
            last_comment_at=now,
            fetch_due_at=now,
        )
        .on_conflict_do_update(
            index_elements=[CommentPost.channel_id, CommentPost.post_id],
            set_={"last_comment_at": now},
        )
        .returning(CommentPost)
    ).one()
    if post.fetch_due_at == now:
        enqueue_task("fetch_comment_post", post.id)


def claim_fetch(post_row_id: UUID) -> CommentPost | None:
    """Count an attempt and schedule the next. Return None if no attempt is due."""
    post = lock_record(CommentPost, post_row_id)
    now = get_current_time()
    if post is None or post.fetch_due_at is None or post.fetch_due_at > now:
        return None
    post.fetch_attempt_count += 1
    can_retry = post.fetch_attempt_count < MAX_FETCH_ATTEMPTS
    post.fetch_due_at = now + FETCH_RETRY_DELAY if can_retry else None
    return post if post.channel.status is ChannelStatus.CONNECTED else None


def record_details(post: CommentPost, details: PostDetails) -> None:
    post.caption = details.caption[:MAX_CAPTION_LENGTH]
    post.url = details.url
    post.fetch_due_at = None
