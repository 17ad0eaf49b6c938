"""Conversion of an owner's file to a form that customers can receive."""

from collections.abc import Callable, Iterator
from contextlib import suppress
from dataclasses import dataclass

from PIL import Image

from shopbell.channels.outbound import MediaContent
from shopbell.models.message import MessageType
from shopbell.services.media import audio, images, video
from shopbell.services.media.errors import MediaLimitError
from shopbell.services.media.file_types import (
    GIF,
    JPEG,
    M4A,
    MP4,
    PNG,
    build_file_name,
    get_message_type,
)
from shopbell.services.media.files import MediaPreview
from shopbell.services.media.limits import MAX_TRANSCRIPTION_SECONDS

PHOTO_SIDES = (2560, 1920, 1280)
MUSIC_SAMPLE_RATE = 44_100

# Takes a MIME type and a size in bytes.
FilePredicate = Callable[[str, int], bool]


@dataclass(frozen=True)
class ConvertedFile:
    content: MediaContent
    preview: MediaPreview | None = None


def convert_file(content: MediaContent, is_accepted: FilePredicate) -> ConvertedFile:
    """Return the best form of `content` that `is_accepted`, or else the last one tried.

    No form of a photo or a video keeps its location.
    """
    for candidate in generate_candidates(content):
        if is_accepted(candidate.content.mime, len(candidate.content.data)):
            break
    return candidate


def generate_candidates(content: MediaContent) -> Iterator[ConvertedFile]:
    message_type = get_message_type(content.mime)
    if message_type is MessageType.FILE:
        yield ConvertedFile(content)
    elif message_type is MessageType.IMAGE:
        yield from generate_image_candidates(content)
    elif video.has_video_stream(content.data):
        yield ConvertedFile(replace_data(content, video.remux_to_mp4(content.data), MP4))
    else:
        yield from generate_audio_candidates(content)


def generate_image_candidates(content: MediaContent) -> Iterator[ConvertedFile]:
    pixels = images.decode_image(content.data, PHOTO_SIDES[0]).pixels
    # Encoding a GIF again would stop its animation. Only its XMP block can hold a location.
    if content.mime == GIF and b"XMP DataXMP" not in content.data:
        yield build_image_file(content, pixels)
    if content.mime == PNG:
        yield build_image_file(replace_data(content, images.encode_png(pixels), PNG), pixels)
    for side in PHOTO_SIDES:
        pixels.thumbnail((side, side))
        data = images.encode_jpeg(pixels, side)
        yield build_image_file(replace_data(content, data, JPEG), pixels)


def generate_audio_candidates(content: MediaContent) -> Iterator[ConvertedFile]:
    yield ConvertedFile(replace_data(content, content.data, get_audio_mime(content.mime)))
    # Longer audio would take too long to encode within a request.
    with suppress(MediaLimitError):
        decoded = audio.decode_audio(content.data, MAX_TRANSCRIPTION_SECONDS, MUSIC_SAMPLE_RATE)
        yield ConvertedFile(replace_data(content, audio.encode_aac(decoded), M4A))


def get_audio_mime(container_mime: str) -> str:
    """MP4, 3GPP and WebM have one signature with and without a video stream."""
    return container_mime.replace("video/", "audio/")


def build_image_file(content: MediaContent, pixels: Image.Image) -> ConvertedFile:
    image = images.DecodedImage(pixels, pixels.size)
    return ConvertedFile(content, images.build_image_preview(image))


def replace_data(content: MediaContent, data: bytes, mime: str) -> MediaContent:
    return MediaContent(data=data, mime=mime, file_name=build_file_name(content.file_name, mime))
