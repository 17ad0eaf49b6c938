from uuid import UUID

import structlog
from celery import shared_task

from shopbell.bot.comment_turns import build_comment_context, commit_comment_draft
from shopbell.bot.replies import draft_reply
from shopbell.channels.errors import ProviderError
from shopbell.core.database import db
from shopbell.models.comment import CommentStep
from shopbell.services.commenting import comment_posts, comment_steps
from shopbell.services.commenting.comment_steps import StepLease
from shopbell.services.commenting.comments import get_comment_adapter
from shopbell.workers.accounts import use_account
from shopbell.workers.concurrency_limits import ConcurrencyLimit

logger = structlog.get_logger()


@shared_task(name="process_comment")
def process_comment(comment_row_id: UUID, business_id: UUID) -> None:
    step_limit.submit_job(business_id, comment_row_id)


def run_pending_step(comment_row_id: UUID) -> None:
    if lease := comment_steps.claim_step(comment_row_id):
        if lease.comment.pending_step is CommentStep.DRAFT:
            run_draft_step(lease)
        else:
            run_provider_step(lease)
    db.session.commit()


step_limit = ConcurrencyLimit(run_pending_step, max_running_count=10, saturated_running_count=3)


def run_draft_step(lease: StepLease) -> None:
    context = build_comment_context(lease.comment)
    db.session.commit()
    try:
        commit_comment_draft(lease, draft_reply(context))
    except Exception as error:
        db.session.rollback()
        logger.exception("comment_draft_failed", comment_id=str(lease.comment.id))
        comment_steps.record_failure(lease, error)


def run_provider_step(lease: StepLease) -> None:
    db.session.commit()
    try:
        with use_account(lease.comment.channel) as account:
            reply_comment_id = comment_steps.call_provider(lease.comment, account)
    except ProviderError as error:
        logger.warning("comment_step_failed", comment_id=str(lease.comment.id), error=repr(error))
        comment_steps.record_failure(lease, error)
    else:
        comment_steps.record_success(lease, reply_comment_id)


@shared_task(name="fetch_comment_post")
def fetch_comment_post(post_row_id: UUID) -> None:
    post = comment_posts.claim_fetch(post_row_id)
    db.session.commit()
    if post is None:
        return
    try:
        with use_account(post.channel) as account:
            details = get_comment_adapter(post.channel).fetch_post(account, post.post_id)
    except ProviderError as error:
        logger.info("post_lookup_failed", post_id=str(post.id), error=repr(error))
        return
    comment_posts.record_details(post, details)
    db.session.commit()


@shared_task(name="requeue_overdue_comments")
def requeue_overdue_comments() -> None:
    comment_steps.requeue_overdue_comments()
    db.session.commit()
