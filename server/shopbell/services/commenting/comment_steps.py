"""The pending step of a comment: claim it, run it outside any transaction, record the outcome."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select

from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.comments import CommentReference
from shopbell.channels.errors import (
    ChannelAccessError,
    PermanentProviderError,
    TemporaryProviderError,
    UnknownOutcomeError,
)
from shopbell.core.clock import get_current_time
from shopbell.core.events import enqueue_task
from shopbell.models.channel import ChannelStatus
from shopbell.models.comment import CommentPost, CommentReply, CommentStatus, CommentStep
from shopbell.models.conversation import AttentionReason
from shopbell.models.message import FailureReason, MessageAuthor
from shopbell.services.commenting.comment_rules import get_skip_reason
from shopbell.services.commenting.comments import (
    finish_step,
    flag_comment,
    get_comment_adapter,
    schedule_step,
)
from shopbell.services.messaging.delivery import IN_FLIGHT_TIMEOUT, MAX_DELIVERY_ATTEMPTS
from shopbell.services.records import lock_record
from shopbell.services.recovery import GRACE_PERIOD, requeue_overdue_rows, requeue_rows
from shopbell.services.retries import compute_retry_time


@dataclass(frozen=True)
class StepLease:
    comment: CommentReply
    token: UUID


def claim_step(comment_row_id: UUID) -> StepLease | None:
    """Lease the comment if its pending step is due and still allowed."""
    comment = lock_record(CommentReply, comment_row_id)
    now = get_current_time()
    if comment is None or comment.step_due_at is None or comment.step_due_at > now:
        return None
    if comment.lease_token is not None and comment.pending_step is CommentStep.CREATE:
        # The worker stopped during the provider call.
        fail_step(comment, FailureReason.OUTCOME_UNKNOWN)
    elif is_bot_step(comment) and (skip_reason := get_skip_reason(comment)):
        comment.skip_reason = skip_reason
        comment.unsent_text = comment.reply_author = comment.trace = None
        finish_step(comment, CommentStatus.UNANSWERED)
    elif comment.channel.status is not ChannelStatus.CONNECTED:
        fail_step(comment, FailureReason.CHANNEL_UNAVAILABLE)
    elif comment.step_attempt_count >= MAX_DELIVERY_ATTEMPTS:
        fail_step(comment, FailureReason.PROVIDER_UNAVAILABLE)
    else:
        comment.step_attempt_count += 1
        comment.step_due_at = now + IN_FLIGHT_TIMEOUT
        comment.lease_token = uuid4()
        return StepLease(comment, comment.lease_token)
    return None


def is_bot_step(comment: CommentReply) -> bool:
    is_first_reply = comment.pending_step in (CommentStep.DRAFT, CommentStep.CREATE)
    return is_first_reply and comment.reply_author is not MessageAuthor.OWNER


def lock_leased_comment(lease: StepLease) -> CommentReply | None:
    comment = lock_record(CommentReply, lease.comment.id)
    return comment if comment and comment.lease_token == lease.token else None


def call_provider(comment: CommentReply, account: ChannelAccount) -> str | None:
    """Run the pending step. Return the id of the reply that is public afterwards, if any."""
    adapter = get_comment_adapter(comment.channel)
    text = comment.unsent_text or ""
    if comment.reply_comment_id is None:
        reference = CommentReference(
            post_id=comment.post_id,
            comment_id=comment.comment_id,
            parent_comment_id=comment.parent_comment_id,
        )
        return adapter.create_reply(account, reference, text)
    reply = CommentReference(
        post_id=comment.post_id,
        comment_id=comment.reply_comment_id,
        parent_comment_id=comment.comment_id,
    )
    if comment.pending_step is CommentStep.EDIT:
        adapter.edit_reply(account, reply, text)
        return reply.comment_id
    adapter.delete_reply(account, reply)
    return None


def record_success(lease: StepLease, reply_comment_id: str | None) -> None:
    comment = lock_leased_comment(lease)
    if comment is None:
        return
    comment.reply_comment_id = reply_comment_id
    if reply_comment_id is not None:
        comment.reply_text, comment.unsent_text = comment.unsent_text or "", None
        finish_step(comment, CommentStatus.SENT)
    elif comment.pending_step is CommentStep.REPLACE:
        comment.reply_text = ""
        schedule_step(comment, CommentStep.CREATE)
    else:
        finish_step(comment, CommentStatus.HIDDEN)


def record_failure(lease: StepLease, error: Exception) -> None:
    comment = lock_leased_comment(lease)
    if comment is None:
        return
    match error:
        case ChannelAccessError():
            fail_step(comment, FailureReason.CHANNEL_UNAVAILABLE)
        case PermanentProviderError():
            fail_step(comment, error.reason)
        # Every other step is idempotent.
        case UnknownOutcomeError() if comment.pending_step is CommentStep.CREATE:
            fail_step(comment, FailureReason.OUTCOME_UNKNOWN)
        case TemporaryProviderError():
            schedule_retry(comment, error.retry_after_seconds)
        case _:
            schedule_retry(comment, None)


def schedule_retry(comment: CommentReply, retry_after_seconds: float | None) -> None:
    comment.lease_token = None
    comment.step_due_at = compute_retry_time(comment.step_attempt_count, retry_after_seconds)
    enqueue_task("process_comment", comment.id, comment.business_id, due_at=comment.step_due_at)


def fail_step(comment: CommentReply, reason: FailureReason) -> None:
    if comment.pending_step is CommentStep.DRAFT:
        flag_comment(comment, AttentionReason.REPLY_FAILED)
        finish_step(comment, CommentStatus.UNANSWERED)
        return
    comment.failure_reason = reason
    flag_comment(comment, AttentionReason.SEND_FAILED)
    finish_step(comment, CommentStatus.SENT if comment.reply_comment_id else CommentStatus.FAILED)


def requeue_overdue_comments() -> None:
    cutoff = get_current_time() - GRACE_PERIOD
    post_ids = select(CommentPost.id).where(CommentPost.fetch_due_at <= cutoff)
    requeue_rows("fetch_comment_post", post_ids.order_by(CommentPost.fetch_due_at))
    comments = select(CommentReply.id, CommentReply.business_id)
    requeue_overdue_rows("process_comment", comments, CommentReply.step_due_at)
