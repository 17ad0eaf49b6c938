"""Comment state. Callers hold the comment's row lock when they change it."""

from typing import cast

from shopbell.channels.comments import CommentAdapter
from shopbell.core.clock import get_current_time
from shopbell.core.events import emit_to_owner, enqueue_task
from shopbell.integrations.container import get_adapter
from shopbell.models.channel import Channel
from shopbell.models.comment import CommentReply, CommentStatus, CommentStep
from shopbell.models.conversation import AttentionReason
from shopbell.models.notification import NotificationType
from shopbell.schemas.comments import CommentDetails, CommentReplyRules, CommentResponse
from shopbell.services.alerting.notifications import notify_owner


def get_comment_adapter(channel: Channel) -> CommentAdapter:
    """Only a CommentAdapter reports comments, so a channel with comments has one."""
    return cast(CommentAdapter, get_adapter(channel.provider))


def schedule_step(comment: CommentReply, step: CommentStep) -> None:
    """Make `step` the pending one. This invalidates the lease of the previous step."""
    comment.status = CommentStatus.PENDING
    comment.pending_step = step
    comment.step_due_at = get_current_time()
    comment.step_attempt_count = 0
    comment.lease_token = comment.failure_reason = None
    enqueue_task("process_comment", comment.id, comment.business_id)
    publish_comment(comment)


def finish_step(comment: CommentReply, status: CommentStatus) -> None:
    comment.status = status
    comment.pending_step = comment.step_due_at = comment.lease_token = None
    publish_comment(comment)


def flag_comment(comment: CommentReply, reason: AttentionReason) -> None:
    """Set needsAttention and notify the owner. An earlier reason, such as a complaint, stays."""
    comment.attention_reason = comment.attention_reason or reason
    notify_owner(
        comment.business_id,
        NotificationType.COMMENT_FLAGGED,
        deduplication_key=f"{comment.id}:{reason}",
        parameters={
            "commentId": str(comment.id),
            "channelId": str(comment.channel_id),
            "provider": comment.channel.provider,
            "contactName": comment.author_name or comment.author_handle or "",
            "reason": reason,
        },
    )


def serialize_comment(comment: CommentReply) -> CommentResponse:
    capabilities = get_comment_adapter(comment.channel).comment_capabilities
    return CommentResponse(
        **dict(CommentDetails.model_validate(comment)),
        reply_rules=CommentReplyRules.model_validate(capabilities),
    )


def publish_comment(comment: CommentReply) -> None:
    comment.updated_at = get_current_time()
    emit_to_owner(comment.business_id, "comment.updated", serialize_comment(comment))
