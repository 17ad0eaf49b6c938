"""Extraction of a file's preview and text. No transaction is open during a slow step.

Every process imports this module, so the codecs and parsers are imported on first use.
"""

from collections.abc import Callable
from functools import partial
from typing import TYPE_CHECKING
from uuid import UUID

import structlog
from celery import shared_task
from celery.exceptions import SoftTimeLimitExceeded

from shopbell.channels.errors import ChannelAccessError, MediaTooLargeError, PermanentProviderError
from shopbell.core.database import db
from shopbell.integrations.container import get_adapter
from shopbell.models.channel import Channel
from shopbell.models.extraction_job import ExtractionJob
from shopbell.models.media_file import MediaFile
from shopbell.models.message import MediaStatus, Message, MessageType
from shopbell.services.media import extraction, jobs
from shopbell.services.media.errors import (
    MediaError,
    MediaLimitError,
    ModelCallError,
    UnreadableMediaError,
)
from shopbell.services.media.file_types import identify_content
from shopbell.services.media.files import load_content, store_media
from shopbell.services.media.limits import MAX_FILE_BYTES
from shopbell.services.training.assets import record_asset_text
from shopbell.workers.accounts import use_account

if TYPE_CHECKING:
    from shopbell.services.media.decoding import DecodedMedia


logger = structlog.get_logger()
define_extraction_task = partial(
    shared_task,
    soft_time_limit=jobs.TASK_TIME_LIMIT_SECONDS - 10,
    time_limit=jobs.TASK_TIME_LIMIT_SECONDS,
)


@define_extraction_task(name="extract_message_media")
def extract_message_media(job_id: UUID) -> None:
    if (job := jobs.claim_job(job_id)) and (message := job.message):
        record_result = partial(extraction.record_result, job_id, message.id)
        run_attempt(job, partial(extract_transcript, job, message), record_result)


@define_extraction_task(name="extract_asset_text")
def extract_asset_text(job_id: UUID) -> None:
    if (job := jobs.claim_job(job_id)) and (asset := job.asset):
        record_result = partial(record_asset_text, job_id, asset.id)
        run_attempt(job, partial(extract_full_text, job, asset.media_file), record_result)


@shared_task(name="requeue_extraction_jobs")
def requeue_extraction_jobs() -> None:
    jobs.requeue_overdue_jobs()
    db.session.commit()


def run_attempt(
    job: ExtractionJob,
    extract_text: Callable[[], str | None],
    record_result: Callable[[MediaStatus, str | None], None],
) -> None:
    # Committing the claim first counts an attempt that crashes the process.
    db.session.commit()
    job_id, attempt_count, is_asset = job.id, job.attempt_count, job.asset_id is not None
    try:
        if attempt_count > jobs.MAX_ATTEMPTS:
            raise MediaError(f"attempt_count exceeds {jobs.MAX_ATTEMPTS}")
        text = extract_text()
    except Exception as error:
        db.session.rollback()
        is_expected = isinstance(error, MediaError | SoftTimeLimitExceeded)
        # The arguments of an unexpected error can quote the file.
        details = {"error": repr(error)} if is_expected else {"exc_info": True}
        logger.warning("extraction_failed", job_id=str(job_id), **details)
        # A customer's reply waits for the result, so only an asset waits for a failing model.
        is_retryable = not is_expected or (is_asset and isinstance(error, ModelCallError))
        if is_retryable and attempt_count < jobs.MAX_ATTEMPTS:
            jobs.schedule_retry(job_id)
        else:
            record_result(get_failure_status(error), None)
    else:
        record_result(MediaStatus.READY, text)
    db.session.commit()


def get_failure_status(error: Exception) -> MediaStatus:
    if isinstance(error, SoftTimeLimitExceeded):
        return MediaStatus.TOO_LARGE
    return error.status if isinstance(error, MediaError) else MediaStatus.FAILED


def extract_transcript(job: ExtractionJob, message: Message) -> str | None:
    from shopbell.services.media.transcripts import create_transcript

    media_file = message.media_file or download_file(message)
    media = decode_file(media_file)
    if media.preview is not None:
        extraction.record_preview(message, media_file)
        db.session.commit()
    elif message.type is not MessageType.FILE:
        raise UnreadableMediaError(f"{message.type} message has MIME type {media_file.mime}")
    return create_transcript(media, job.business.language) if job.uses_model else None


def extract_full_text(job: ExtractionJob, media_file: MediaFile) -> str:
    from shopbell.services.media.transcripts import read_asset_text

    return read_asset_text(decode_file(media_file), job.business.language)


def download_file(message: Message) -> MediaFile:
    channel = db.session.get_one(Channel, message.channel_id)
    try:
        with use_account(channel) as account:
            download = get_adapter(channel.provider).download_media(
                account, message.media_source or {}, MAX_FILE_BYTES
            )
    except MediaTooLargeError as error:
        raise MediaLimitError(str(error)) from error
    except (PermanentProviderError, ChannelAccessError) as error:
        raise MediaError(str(error)) from error
    content = identify_content(download.data, download.file_name)
    media_file = store_media(message.business_id, content)
    extraction.record_download(message, media_file)
    db.session.commit()
    return media_file


def decode_file(media_file: MediaFile) -> "DecodedMedia":
    """Decode `media_file` and commit its preview."""
    from shopbell.services.media.decoding import decode_media

    media = decode_media(load_content(media_file))
    # A stored preview is never rewritten, since a client may be downloading it.
    if media.preview is not None and not (media_file.has_thumbnail or media_file.has_playback):
        extraction.store_preview(media_file, media.content, media.preview)
        db.session.commit()
    return media
