"""Reasons why a file has no text. Messages must contain none of the file's content."""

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
