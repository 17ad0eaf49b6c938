"""Reasons why a file has no text. Messages must contain none of the file's content."""

from collections.abc import Iterator
from contextlib import contextmanager

from celery.exceptions import SoftTimeLimitExceeded

from shopbell.models.message import MediaStatus


class MediaError(Exception):
    status = MediaStatus.FAILED


class UnreadableMediaError(MediaError):
    """The file is corrupt, encrypted, without text or of an unknown format."""

    status = MediaStatus.UNSUPPORTED


class MediaLimitError(UnreadableMediaError):
    status = MediaStatus.TOO_LARGE


class UnintelligibleAudioError(MediaError):
    status = MediaStatus.UNINTELLIGIBLE


class NoModelError(MediaError):
    status = MediaStatus.NO_MODEL


class ModelCallError(MediaError):
    """The model or transcription server failed, after its client's own retries."""


@contextmanager
def convert_parser_errors(limit_error: type[Exception]) -> Iterator[None]:
    """Parsers report corrupt input with arbitrary types, such as IndexError and TypeError."""
    try:
        yield
    except (MediaError, SoftTimeLimitExceeded):
        raise
    except limit_error as error:
        raise MediaLimitError(f"parser raised {type(error).__name__}") from error
    except Exception as error:
        raise UnreadableMediaError(f"parser raised {type(error).__name__}") from error
