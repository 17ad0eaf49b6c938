"""Edits and deletions of comments, made in the provider's app."""

from shopbell.channels.events import CommentDeleted, CommentEdited
from shopbell.models.channel import Channel
from shopbell.models.comment import CommentReply, CommentSkipReason, CommentStatus, CommentStep
from shopbell.services.commenting.comment_ingestion import find_comment
from shopbell.services.commenting.comment_steps import is_bot_step
from shopbell.services.commenting.comments import finish_step, publish_comment, schedule_step
from shopbell.services.messaging.message_edits import MessageNotStoredError
from shopbell.services.records import lock_record


def apply_comment_edit(channel: Channel, event: CommentEdited) -> None:
    comment = lock_referenced_comment(channel, event.comment_id)
    if comment.is_deleted or comment.comment_text == event.text:
        return
    comment.comment_text = event.text
    if is_bot_step(comment) and has_cancellable_reply(comment):
        # This invalidates a draft that was generated from the previous text.
        comment.unsent_text = None
        schedule_step(comment, CommentStep.DRAFT)
    else:
        publish_comment(comment)


def apply_comment_deletion(channel: Channel, event: CommentDeleted) -> None:
    comment = lock_referenced_comment(channel, event.comment_id)
    if comment.comment_id == event.comment_id:
        erase_comment(comment)
    # While a step is pending, the deletion is that step's own, and the step records it.
    elif comment.reply_comment_id == event.comment_id and comment.pending_step is None:
        comment.reply_comment_id = None
        finish_step(comment, CommentStatus.HIDDEN)


def erase_comment(comment: CommentReply) -> None:
    comment.comment_text = ""
    comment.skip_reason = CommentSkipReason.DELETED
    # The trace's tool calls can quote the text.
    comment.trace = comment.attention_reason = comment.failure_reason = None
    if has_cancellable_reply(comment) or comment.status is CommentStatus.FAILED:
        comment.unsent_text = None
        finish_step(comment, CommentStatus.UNANSWERED)
    else:
        publish_comment(comment)


def has_cancellable_reply(comment: CommentReply) -> bool:
    is_queued = comment.pending_step is CommentStep.CREATE and comment.lease_token is None
    return is_queued or comment.pending_step is CommentStep.DRAFT


def lock_referenced_comment(channel: Channel, comment_id: str) -> CommentReply:
    comment = find_comment(channel, comment_id)
    if comment is None or lock_record(CommentReply, comment.id) is None:
        raise MessageNotStoredError(f"channel {channel.id} has no comment_id {comment_id}")
    return comment
