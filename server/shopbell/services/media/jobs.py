"""Scheduling of extraction jobs: one attempt at a time, counted, and requeued if lost."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.events import enqueue_task
from shopbell.models.extraction_job import ExtractionJob
from shopbell.services.media.fair_share import enqueue_next_job, exceeds_fair_share
from shopbell.services.records import lock_record
from shopbell.services.recovery import BATCH_SIZE

# Delays triple from 3 s, so the attempts span six minutes.
MAX_ATTEMPTS = 6
RETRY_DELAY_BASE_SECONDS = 3
TASK_TIME_LIMIT_SECONDS = 240
LEASE_DURATION = timedelta(seconds=TASK_TIME_LIMIT_SECONDS + 10)
# How long a task may wait in the queue before recovery adds another.
QUEUE_TIMEOUT = timedelta(seconds=20)


def create_job(job: ExtractionJob) -> None:
    job.requeue_at = get_current_time() + QUEUE_TIMEOUT
    db.session.add(job)
    db.session.flush()
    enqueue_task(get_task_name(job), job.id)


def claim_job(job_id: UUID) -> ExtractionJob | None:
    """Lease the job and count the attempt. Return None if it has ended, runs or must wait."""
    job = lock_record(ExtractionJob, job_id)
    now = get_current_time()
    if job is None or (job.lease_expires_at is not None and job.lease_expires_at > now):
        return None
    if exceeds_fair_share(job):
        return None
    job.attempt_count += 1
    job.lease_expires_at = job.requeue_at = now + LEASE_DURATION
    return job


def schedule_retry(job_id: UUID) -> None:
    if job := lock_record(ExtractionJob, job_id):
        due_at = get_current_time() + timedelta(seconds=RETRY_DELAY_BASE_SECONDS**job.attempt_count)
        job.lease_expires_at = None
        job.requeue_at = due_at + QUEUE_TIMEOUT
        enqueue_task(get_task_name(job), job.id, due_at=due_at)
        enqueue_next_job(job)


def end_job(job_id: UUID) -> bool:
    """Delete the job. Return False if it had ended already, as when its subject is deleted."""
    job = lock_record(ExtractionJob, job_id)
    if job is not None:
        db.session.delete(job)
        enqueue_next_job(job)
    return job is not None


def requeue_overdue_jobs() -> None:
    now = get_current_time()
    statement = (
        select(ExtractionJob)
        .where(ExtractionJob.requeue_at <= now)
        .order_by(ExtractionJob.requeue_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for job in db.session.scalars(statement).all():
        # The interval grows with the job's age, so a backlog does not fill with duplicates.
        job.requeue_at = now + min(max(now - job.created_at, QUEUE_TIMEOUT), LEASE_DURATION)
        enqueue_task(get_task_name(job), job.id)


def get_task_name(job: ExtractionJob) -> str:
    return "extract_asset_text" if job.asset_id else "extract_message_media"
