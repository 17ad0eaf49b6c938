"""Decoding of audio to mono 16-bit samples, and encoding for transcription and playback."""

import wave
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from itertools import chain

import av
import numpy as np
from av.container import InputContainer
from numpy.typing import NDArray

from shopbell.core.media_urls import MediaVariant
from shopbell.services.media.containers import create_mp4, open_container
from shopbell.services.media.errors import UnreadableMediaError
from shopbell.services.media.files import MediaPreview
from shopbell.services.media.limits import check_limit

# The only rate that every transcription server accepts. Voice notes are recorded at it too.
SPEECH_SAMPLE_RATE = 16_000
AAC_BITS_PER_SAMPLE = 3
WAVEFORM_LENGTH = 40
# An RMS of about -54 dBFS, well below a whisper near a phone's microphone.
SILENCE_LEVEL = 65
SILENCE_WINDOW_SECONDS = 0.1


@dataclass(frozen=True)
class DecodedAudio:
    samples: NDArray[np.int16]
    sample_rate: int

    @property
    def duration_seconds(self) -> float:
        return len(self.samples) / self.sample_rate


def decode_audio(
    data: bytes, max_seconds: int, sample_rate: int = SPEECH_SAMPLE_RATE
) -> DecodedAudio:
    resampler = av.AudioResampler(format="s16", layout="mono", rate=sample_rate)
    buffer = bytearray()
    with open_container(data) as container:
        if not container.streams.audio:
            raise UnreadableMediaError("container has no audio stream")
        check_limit("declared duration", (container.duration or 0) / av.time_base, max_seconds)
        # None flushes the resampler.
        for frame in chain(decode_frames(container), [None]):
            for resampled_frame in resampler.resample(frame):
                buffer += resampled_frame.to_ndarray().tobytes()
            check_limit("decoded duration", len(buffer) / 2 / sample_rate, max_seconds)
    if not buffer:
        raise UnreadableMediaError("audio stream has no samples")
    return DecodedAudio(np.frombuffer(buffer, np.int16), sample_rate)


def decode_frames(container: InputContainer) -> Iterator[av.AudioFrame]:
    """Skip an invalid packet, as players do: many MP3 files end in one."""
    for packet in container.demux(container.streams.audio[0]):
        with suppress(av.InvalidDataError):
            yield from packet.decode()


def encode_wav(audio: DecodedAudio) -> bytes:
    output = BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(audio.samples.itemsize)
        writer.setframerate(audio.sample_rate)
        writer.writeframes(audio.samples.tobytes())
    return output.getvalue()


def encode_aac(audio: DecodedAudio) -> bytes:
    frame = av.AudioFrame.from_ndarray(audio.samples.reshape(1, -1), format="s16", layout="mono")
    frame.sample_rate = audio.sample_rate
    frame.pts = 0
    output = BytesIO()
    with create_mp4(output) as container:
        stream = container.add_stream(
            "aac", rate=audio.sample_rate, layout="mono", options={"aac_coder": "fast"}
        )
        stream.codec_context.bit_rate = audio.sample_rate * AAC_BITS_PER_SAMPLE
        container.mux(stream.encode(frame) + stream.encode(None))
    return output.getvalue()


def measure_levels(audio: DecodedAudio, window_count: int) -> list[float]:
    """Return the RMS of `window_count` windows of equal length."""
    windows = np.array_split(audio.samples, window_count)
    return [float(window.std()) if window.size else 0.0 for window in windows]


def is_silent(audio: DecodedAudio) -> bool:
    window_count = max(1, round(audio.duration_seconds / SILENCE_WINDOW_SECONDS))
    return max(measure_levels(audio, window_count)) < SILENCE_LEVEL


def build_audio_preview(audio: DecodedAudio) -> MediaPreview:
    levels = measure_levels(audio, WAVEFORM_LENGTH)
    peak_level = max(*levels, SILENCE_LEVEL)
    return MediaPreview(
        duration_seconds=round(audio.duration_seconds, 2),
        waveform=[round(100 * level / peak_level) for level in levels],
        variants={MediaVariant.PLAYBACK: encode_aac(audio)},
    )
