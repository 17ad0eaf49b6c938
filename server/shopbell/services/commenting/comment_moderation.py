"""What the owner does on the Comments screen."""

from sqlalchemy import func

from shopbell.core.database import db
from shopbell.core.errors import ConflictError, InvalidFieldError
from shopbell.core.owner_text import OwnerText
from shopbell.models.business import Business
from shopbell.models.channel import ChannelStatus
from shopbell.models.comment import CommentPost, CommentReply, CommentStatus, CommentStep
from shopbell.models.conversation import AttentionReason
from shopbell.models.message import MessageAuthor
from shopbell.schemas.comments import CommentQuery
from shopbell.schemas.common import PageQuery
from shopbell.services.commenting.comments import (
    finish_step,
    get_comment_adapter,
    publish_comment,
    schedule_step,
)
from shopbell.services.pagination import RowPage, fetch_page
from shopbell.services.records import select_owned

IS_FLAGGED = CommentReply.attention_reason.is_not(None)


def list_comments(business: Business, query: CommentQuery) -> RowPage[CommentReply]:
    statement = select_owned(CommentReply, business)
    if query.post_id is not None:
        statement = statement.filter_by(post_id=query.post_id)
    if query.needs_attention is not None:
        statement = statement.where(IS_FLAGGED if query.needs_attention else ~IS_FLAGGED)
    return fetch_page(statement, query, [CommentReply.created_at, CommentReply.id])


def list_posts(business: Business, query: PageQuery) -> RowPage[CommentPost]:
    sort_columns = [CommentPost.last_comment_at, CommentPost.id]
    return fetch_page(select_owned(CommentPost, business), query, sort_columns)


def count_flagged_comments(business: Business) -> int:
    statement = select_owned(CommentReply, business).where(IS_FLAGGED)
    return db.session.scalars(statement.with_only_columns(func.count())).one()


def set_reply_text(comment: CommentReply, text: str) -> None:
    """Publish `text` as the one reply, in place of any other. Repeating the call does nothing."""
    capabilities = get_comment_adapter(comment.channel).comment_capabilities
    if len(text) > capabilities.text_limit:
        raise InvalidFieldError(
            "text", OwnerText("Use at most {count} characters.", count=capabilities.text_limit)
        )
    if comment.status is CommentStatus.PENDING and text == comment.unsent_text:
        return
    if comment.status is CommentStatus.SENT and text == comment.reply_text:
        clear_flag(comment)
        return
    if comment.is_deleted:
        raise ConflictError("comment_deleted", OwnerText("This comment was deleted."))
    check_changeable(comment)
    comment.unsent_text = text
    comment.reply_author = MessageAuthor.OWNER
    comment.attention_reason = comment.skip_reason = comment.trace = None
    if comment.reply_comment_id is None:
        schedule_step(comment, CommentStep.CREATE)
    elif capabilities.can_edit_reply:
        schedule_step(comment, CommentStep.EDIT)
    else:
        schedule_step(comment, CommentStep.REPLACE)


def hide_reply(comment: CommentReply) -> None:
    """Delete the reply, which no provider can hide, or cancel one that is not published yet."""
    if comment.pending_step is CommentStep.DELETE or comment.status is CommentStatus.HIDDEN:
        return
    if comment.status in (CommentStatus.UNANSWERED, CommentStatus.FAILED):
        raise ConflictError("no_reply", OwnerText("This comment has no reply to hide."))
    check_changeable(comment)
    comment.unsent_text = None
    if comment.attention_reason is AttentionReason.SEND_FAILED:
        comment.attention_reason = None
    if comment.reply_comment_id is None:
        finish_step(comment, CommentStatus.HIDDEN)
    else:
        schedule_step(comment, CommentStep.DELETE)


def clear_flag(comment: CommentReply) -> None:
    comment.attention_reason = None
    if comment.status is CommentStatus.SENT:
        # The owner accepts the public reply, so a failed edit or hide no longer matters.
        comment.failure_reason = comment.unsent_text = None
    publish_comment(comment)


def check_changeable(comment: CommentReply) -> None:
    if comment.channel.status is not ChannelStatus.CONNECTED:
        raise ConflictError("channel_unavailable", OwnerText("Reconnect this channel first."))
    if comment.lease_token is not None and comment.pending_step is not CommentStep.DRAFT:
        raise ConflictError(
            "reply_in_progress", OwnerText("This reply is being sent. Try again in a moment.")
        )
