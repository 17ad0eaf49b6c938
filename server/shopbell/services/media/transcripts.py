"""The text representation of a file: a transcript, description or summary. Uses no database."""

from collections.abc import Callable, Sequence
from functools import partial

import regex
import structlog

from shopbell.core.settings import get_settings
from shopbell.integrations.container import get_integrations
from shopbell.integrations.model_server import (
    Deadline,
    ModelError,
    ModelFailure,
    build_system_message,
    build_user_message,
)
from shopbell.integrations.transcription import TranscriptionError
from shopbell.models.message import MessageType
from shopbell.services.media import prompts
from shopbell.services.media.audio import DecodedAudio, encode_wav, is_silent
from shopbell.services.media.decoding import DecodedMedia
from shopbell.services.media.documents import read_document, read_page_images
from shopbell.services.media.errors import (
    MediaError,
    ModelCallError,
    NoModelError,
    UnintelligibleAudioError,
)
from shopbell.services.media.limits import MAX_TEXT_LENGTH, MAX_TRANSCRIPTION_SECONDS, check_limit

# Fits the smallest supported context even at one token per character.
SUMMARY_INPUT_LENGTH = 6000
EXCERPT_LENGTH = 400
# Speech models write "[BLANK_AUDIO]", "(music)" or "*cough*" for sounds that are not words.
SOUND_ANNOTATION = regex.compile(r"\[[^\]]*\]|\([^)]*\)|\*[^*]*\*")
LETTER_OR_DIGIT = regex.compile(r"[\p{L}\p{N}]")
LAST_WORD = regex.compile(r"\s+\S{0,40}\Z")

logger = structlog.get_logger()


def create_transcript(media: DecodedMedia, language: str) -> str:
    """Return the text of a customer's file, or raise MediaError."""
    match media.message_type:
        case MessageType.AUDIO:
            return transcribe_audio(media.audio)
        case MessageType.IMAGE:
            return call_model(prompts.IMAGE_PROMPT, language, "Image:", media.jpeg_images)
        case MessageType.VIDEO:
            return describe_video(media, language)
        case _:
            return summarize_document(media, language)


def read_asset_text(media: DecodedMedia, language: str) -> str:
    """Return the whole text of an owner's file, or raise MediaError."""
    match media.message_type:
        case MessageType.FILE:
            text = read_document(media.content, MAX_TEXT_LENGTH)
            check_limit("text length", len(text), MAX_TEXT_LENGTH)
            return text or transcribe_images(read_page_images(media.content), language)
        case MessageType.IMAGE:
            return transcribe_images(media.jpeg_images, language)
        case _:
            return create_transcript(media, language)


def transcribe_images(jpeg_images: Sequence[bytes], language: str) -> str:
    """Make one call per image, so that each has the whole output limit."""
    prompt = prompts.ASSET_IMAGE_PROMPT
    return "\n".join(call_model(prompt, language, "Image:", [image]) for image in jpeg_images)


def transcribe_audio(audio: DecodedAudio | None) -> str:
    client = get_integrations().transcription_client
    if not client.is_configured:
        raise NoModelError("TRANSCRIPTION_URL is not set")
    # Speech models invent sentences for silence, so it is never sent.
    if audio is None or is_silent(audio):
        raise UnintelligibleAudioError("audio is silent")
    check_limit("duration", audio.duration_seconds, MAX_TRANSCRIPTION_SECONDS)
    try:
        transcript = client.transcribe_wav(encode_wav(audio))
    except TranscriptionError as error:
        raise ModelCallError(f"transcription {error}") from error
    if not LETTER_OR_DIGIT.search(SOUND_ANNOTATION.sub("", transcript)):
        raise UnintelligibleAudioError("transcript has no words")
    return " ".join(transcript.split())


def describe_video(media: DecodedMedia, language: str) -> str:
    """Return the description of the frames and the speech, or the one that is available."""
    readers: list[Callable[[], str]] = [
        partial(call_model, prompts.VIDEO_PROMPT, language, "Frames:", media.jpeg_images),
        partial(transcribe_audio, media.audio),
    ]
    parts, errors = [], []
    for read_part in readers:
        try:
            parts.append(read_part())
        except MediaError as error:
            errors.append(error)
    if not parts:
        raise errors[0]
    return "\n".join(parts)


def summarize_document(media: DecodedMedia, language: str) -> str:
    document_text = read_document(media.content, SUMMARY_INPUT_LENGTH)
    text = shorten_text(document_text, SUMMARY_INPUT_LENGTH)
    if not text:
        jpeg_pages = read_page_images(media.content)
        return call_model(prompts.DOCUMENT_PROMPT, language, "Pages:", jpeg_pages)
    try:
        return call_model(prompts.DOCUMENT_PROMPT, language, text)
    except MediaError as error:
        logger.info("summary_replaced_by_excerpt", reason=str(error))
        return shorten_text(text, EXCERPT_LENGTH)


def call_model(prompt: str, language: str, text: str, jpeg_images: Sequence[bytes] = ()) -> str:
    client = get_integrations().model_client
    if not client.is_configured:
        raise NoModelError("MODEL_BASE_URL or MODEL_NAME is not set")
    messages = [
        build_system_message(prompt.format(language=language)),
        build_user_message(text, jpeg_images=jpeg_images),
    ]
    deadline = Deadline(get_settings().media_model_timeout_seconds)
    try:
        completion = client.create_completion(messages, deadline)
    except ModelError as error:
        # A model without vision rejects a request that has an image.
        is_rejected = error.failure is ModelFailure.REQUEST_REJECTED
        raise (NoModelError if is_rejected else ModelCallError)(str(error)) from error
    return remove_last_word(completion.text) if completion.is_truncated else completion.text


def shorten_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else remove_last_word(text[:max_length])


def remove_last_word(truncated_text: str) -> str:
    """A cut inside "$280" must not leave "$28"."""
    return LAST_WORD.sub("", truncated_text) + "…"
