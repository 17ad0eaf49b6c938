"""Encoding of text as tones that lossy codecs preserve, as a substitute for speech.

Each half of a UTF-8 byte is one of 16 tones. The simulated transcription service decodes the
audio that it receives, so a transcript proves that the server converted the file correctly.
"""

import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 16_000
TONE_LENGTH = 960
FREQUENCIES = 300 + 50 * np.arange(16)
PREAMBLE = b"\xa5\x3c"
AUDIBLE_AMPLITUDE = 500

TONE_PHASES = 2 * np.pi * np.outer(FREQUENCIES, np.arange(TONE_LENGTH)) / SAMPLE_RATE
TONE_ENVELOPE = np.sin(np.linspace(0, np.pi, TONE_LENGTH)).clip(0) ** 0.5


def encode_text(text: str) -> NDArray[np.int16]:
    tone_indexes = [int(digit, 16) for digit in (PREAMBLE + text.encode()).hex()]
    # A varying loudness gives the waveform the outline of speech.
    positions = np.arange(len(tone_indexes))
    amplitudes = 2500 + 9000 * np.abs(np.sin(positions / 4.1) * np.cos(positions / 9.7))
    tones = np.sin(TONE_PHASES[tone_indexes]) * TONE_ENVELOPE * amplitudes[:, np.newaxis]
    return tones.ravel().astype(np.int16)


def decode_text(samples: NDArray[np.int16]) -> str:
    """Return an empty string for audio that encode_text did not produce."""
    audible_indexes = np.flatnonzero(np.abs(samples.astype(int)) > AUDIBLE_AMPLITUDE)
    if audible_indexes.size == 0:
        return ""
    start, end = audible_indexes[0], audible_indexes[-1]
    tone_count = 2 * round((end - start) / TONE_LENGTH / 2)
    padded_samples = np.pad(samples[start:], (0, 2 * TONE_LENGTH))
    tones = padded_samples[: tone_count * TONE_LENGTH].reshape(tone_count, TONE_LENGTH)
    tone_indexes = np.abs(tones @ np.exp(1j * TONE_PHASES).T).argmax(axis=1)
    data = bytes.fromhex("".join(f"{index:x}" for index in tone_indexes))
    return data[len(PREAMBLE) :].decode(errors="replace") if data.startswith(PREAMBLE) else ""
