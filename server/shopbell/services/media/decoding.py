"""Decoding of any file into a preview and the inputs that a model takes."""

from contextlib import suppress
from dataclasses import dataclass, field

from shopbell.channels.outbound import MediaContent
from shopbell.core.media_urls import MediaVariant
from shopbell.models.message import MessageType
from shopbell.services.media import audio, images, video
from shopbell.services.media.audio import DecodedAudio
from shopbell.services.media.conversion import get_audio_mime, replace_data
from shopbell.services.media.errors import UnreadableMediaError
from shopbell.services.media.file_types import get_message_type
from shopbell.services.media.files import MediaPreview
from shopbell.services.media.limits import MAX_AUDIO_SECONDS, MAX_TRANSCRIPTION_SECONDS


@dataclass(frozen=True)
class DecodedMedia:
    # Its type is audio where a video container has no video stream.
    content: MediaContent
    preview: MediaPreview | None = None
    jpeg_images: list[bytes] = field(default_factory=list)
    audio: DecodedAudio | None = None

    @property
    def message_type(self) -> MessageType:
        return get_message_type(self.content.mime)


def decode_media(content: MediaContent) -> DecodedMedia:
    message_type = get_message_type(content.mime)
    if message_type is MessageType.FILE:
        return DecodedMedia(content)
    if message_type is MessageType.IMAGE:
        return decode_image_file(content)
    if video.has_video_stream(content.data):
        return decode_video_file(content)
    return decode_audio_file(replace_data(content, content.data, get_audio_mime(content.mime)))


def decode_image_file(content: MediaContent) -> DecodedMedia:
    preview = images.build_image_preview(images.decode_image(content.data, images.THUMBNAIL_SIDE))
    return DecodedMedia(content, preview, [preview.variants[MediaVariant.THUMBNAIL]])


def decode_audio_file(content: MediaContent) -> DecodedMedia:
    decoded_audio = audio.decode_audio(content.data, MAX_AUDIO_SECONDS)
    return DecodedMedia(content, audio.build_audio_preview(decoded_audio), audio=decoded_audio)


def decode_video_file(content: MediaContent) -> DecodedMedia:
    sample = video.sample_video(content.data)
    audio_track = None
    # A video whose audio is missing or too long is described from its frames alone.
    with suppress(UnreadableMediaError):
        audio_track = audio.decode_audio(content.data, MAX_TRANSCRIPTION_SECONDS)
    return DecodedMedia(content, sample.preview, sample.jpeg_frames, audio_track)
