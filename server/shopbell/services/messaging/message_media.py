"""The message pipeline's calls for a message that has a file."""

from dataclasses import replace

from sqlalchemy import delete

from shopbell.channels.errors import PermanentProviderError, TemporaryProviderError
from shopbell.channels.outbound import OutboundMessage
from shopbell.core.database import db
from shopbell.models.extraction_job import ExtractionJob
from shopbell.models.media_file import MediaFile
from shopbell.models.message import FailureReason, Message, MessageAuthor
from shopbell.services.media.cleanup import release_files
from shopbell.services.media.files import load_content
from shopbell.services.media.jobs import create_job


def request_extraction(message: Message, *, uses_model: bool = True) -> None:
    """Request the download and preview of the file of `message`, and a customer's transcript."""
    create_job(
        ExtractionJob(
            business_id=message.business_id,
            message_id=message.id,
            uses_model=uses_model and message.author is MessageAuthor.CUSTOMER,
        )
    )


def attach_outbound_media(message: OutboundMessage, media_file: MediaFile) -> OutboundMessage:
    """Return `message` with the content and address of `media_file`. Uses no database."""
    try:
        content = load_content(media_file)
    except FileNotFoundError as error:
        raise PermanentProviderError(
            f"media file {media_file.id} is not in the storage", FailureReason.MEDIA_REJECTED
        ) from error
    except OSError as error:
        raise TemporaryProviderError(f"media storage raised {type(error).__name__}") from error
    return replace(message, media=content, media_url=media_file.url)


def delete_message_media(message: Message) -> None:
    """Remove the file of a message that its author deleted."""
    db.session.execute(delete(ExtractionJob).filter_by(message_id=message.id))
    if media_file := message.media_file:
        message.media_file = None
        release_files([media_file.id])
