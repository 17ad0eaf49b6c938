"""Frames of a video, and its conversion to an MP4 without metadata."""

from dataclasses import dataclass
from io import BytesIO
from itertools import islice

import av
from av.container import InputContainer
from PIL import Image

from shopbell.core.media_urls import MediaVariant
from shopbell.services.media.containers import (
    DECODER_OPTIONS,
    create_mp4,
    find_video_stream,
    open_container,
)
from shopbell.services.media.errors import UnreadableMediaError
from shopbell.services.media.files import MediaPreview
from shopbell.services.media.images import THUMBNAIL_SIDE, encode_jpeg
from shopbell.services.media.limits import MAX_VIDEO_FRAME_PIXELS, check_limit

# As fractions of the duration.
FRAME_POSITIONS = (0.1, 0.5, 0.9)
MODEL_FRAME_SIDE = 768
# Bounds the work for a video with few key frames, whatever its duration.
MAX_FRAMES_PER_SEEK = 120


@dataclass(frozen=True)
class SampledVideo:
    preview: MediaPreview
    jpeg_frames: list[bytes]


def has_video_stream(data: bytes) -> bool:
    with open_container(data) as container:
        return find_video_stream(container) is not None


def sample_video(data: bytes) -> SampledVideo:
    with open_container(data) as container:
        stream = get_video_stream(container)
        stream.codec_context.options = dict(DECODER_OPTIONS)
        duration_seconds = (container.duration or 0) / av.time_base
        positions = FRAME_POSITIONS if duration_seconds else (0.0,)
        frames = [decode_frame(container, stream, duration_seconds * item) for item in positions]
    preview = MediaPreview(
        width=frames[0].width,
        height=frames[0].height,
        duration_seconds=round(duration_seconds, 2) or None,
        variants={MediaVariant.THUMBNAIL: encode_jpeg(frames[0], THUMBNAIL_SIDE)},
    )
    return SampledVideo(preview, [encode_jpeg(frame, MODEL_FRAME_SIDE) for frame in frames])


def get_video_stream(container: InputContainer) -> av.VideoStream:
    stream = find_video_stream(container)
    if stream is None or stream.codec_context is None:
        raise UnreadableMediaError("container has no decodable video stream")
    pixel_count = stream.codec_context.width * stream.codec_context.height
    check_limit("frame pixel count", pixel_count, MAX_VIDEO_FRAME_PIXELS)
    return stream


def decode_frame(container: InputContainer, stream: av.VideoStream, seconds: float) -> Image.Image:
    """Return the upright frame at `seconds`, or the last decoded frame before it."""
    container.seek(int(seconds * av.time_base))
    frame = None
    for frame in islice(container.decode(stream), MAX_FRAMES_PER_SEEK):
        if frame.time is None or frame.time >= seconds:
            break
    if frame is None:
        raise UnreadableMediaError(f"video has no frame at {seconds} s")
    image = Image.fromarray(frame.to_ndarray(format="rgb24"))
    return image.rotate(frame.rotation, expand=True)


def remux_to_mp4(data: bytes) -> bytes:
    """Copy the video stream and the first audio stream, without the location or other tags."""
    output = BytesIO()
    with open_container(data) as source, create_mp4(output) as target:
        video_stream = get_video_stream(source)
        video_copy = target.add_stream_from_template(video_stream)
        if video_stream.codec_context.name == "hevc":
            # Apple's players refuse FFmpeg's default tag, hev1.
            video_copy.codec_context.codec_tag = "hvc1"
        copies: dict[int, av.stream.Stream] = {video_stream.index: video_copy}
        for audio_stream in source.streams.audio[:1]:
            copies[audio_stream.index] = target.add_stream_from_template(audio_stream)
        target.start_encoding()
        for packet in source.demux():
            if packet.size and packet.stream_index in copies:
                packet.stream = copies[packet.stream_index]
                target.mux(packet)
    return output.getvalue()
