"""Audio and video containers, read and written with FFmpeg."""

from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

import av
from av.container import InputContainer, OutputContainer
from av.stream import Disposition

from shopbell.services.media.errors import UnreadableMediaError
from shopbell.services.media.limits import MAX_VIDEO_FRAME_PIXELS

# Playlist formats, which make FFmpeg open other files and addresses, are not listed.
DEMUXERS = "aac,aiff,amr,asf,avi,flac,flv,matroska,mov,mp3,mpeg,ogg,wav"
DECODER_OPTIONS = {"max_pixels": str(MAX_VIDEO_FRAME_PIXELS)}


@contextmanager
def open_container(data: bytes) -> Iterator[InputContainer]:
    """A decoding error within the block raises UnreadableMediaError."""
    options = {"format_whitelist": DEMUXERS, **DECODER_OPTIONS}
    try:
        with av.open(BytesIO(data), "r", options=options) as container:
            yield container
    except (av.FFmpegError, ValueError) as error:
        raise UnreadableMediaError(f"FFmpeg raised {type(error).__name__}") from error


@contextmanager
def create_mp4(output: BytesIO) -> Iterator[OutputContainer]:
    """Write an MP4 with its index first, so that it plays while it downloads."""
    # FFmpeg reopens the output by name to move the index.
    with TemporaryDirectory() as directory:
        path = Path(directory, "output.mp4")
        with av.open(str(path), "w", container_options={"movflags": "faststart"}) as container:
            yield container
        output.write(path.read_bytes())


def find_video_stream(container: InputContainer) -> av.VideoStream | None:
    """Ignore cover art, which FFmpeg lists as a video stream."""
    streams = container.streams.video
    return next((item for item in streams if not item.disposition & Disposition.attached_pic), None)
