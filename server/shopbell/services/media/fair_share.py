"""Keeps the message files of one business from occupying every media worker."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.events import enqueue_task
from shopbell.models.extraction_job import ExtractionJob
from shopbell.models.message import MessageType
from shopbell.services.records import acquire_advisory_lock

# One of these can take minutes, and a running job is never interrupted.
SLOW_TYPES = (MessageType.VIDEO, MessageType.FILE)
IS_MESSAGE_JOB = ExtractionJob.message_id.is_not(None)
IS_WAITING = ExtractionJob.attempt_count == 0


def exceeds_fair_share(job: ExtractionJob) -> bool:
    """A business runs a second job only if it is not of SLOW_TYPES and no other business waits."""
    if job.message is None:
        return False
    lock_business_jobs(job.business_id)
    is_same_business = ExtractionJob.business_id == job.business_id
    if not has_message_job(is_same_business, ExtractionJob.lease_expires_at > get_current_time()):
        return False
    return job.message.type in SLOW_TYPES or has_message_job(~is_same_business, IS_WAITING)


def enqueue_next_job(ended_job: ExtractionJob) -> None:
    """Enqueue the business's oldest waiting job, whose own task may have exceeded the share."""
    if ended_job.message_id is None:
        return
    lock_business_jobs(ended_job.business_id)
    job_id = db.session.scalar(
        select(ExtractionJob.id)
        .where(ExtractionJob.business_id == ended_job.business_id, IS_MESSAGE_JOB, IS_WAITING)
        .order_by(ExtractionJob.created_at)
        .limit(1)
    )
    if job_id is not None:
        enqueue_task("extract_message_media", job_id)


def has_message_job(*conditions: ColumnElement[bool]) -> bool:
    return db.session.scalars(select(exists().where(IS_MESSAGE_JOB, *conditions))).one()


def lock_business_jobs(business_id: UUID) -> None:
    """An advisory lock, because deleting a business locks its row before those of its jobs."""
    acquire_advisory_lock(f"extraction_jobs:{business_id}")
