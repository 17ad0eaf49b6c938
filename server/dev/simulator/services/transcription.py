"""A transcription server that accepts only 16 kHz mono WAV and recognises dev.tone_speech."""

import wave
from collections import deque
from typing import Any

import numpy as np
from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev import tone_speech
from dev.simulator.service import SimulatedService, SimulatorAddress

MAX_DURATION_SECONDS = 600


class TranscriptionService(SimulatedService):
    name = "transcription"

    @classmethod
    def build_settings(cls, address: SimulatorAddress) -> dict[str, Any]:
        return {
            "transcription_url": f"{address.api_url}/v1/audio/transcriptions",
            "transcription_model": "simulated",
        }

    def reset_state(self) -> None:
        # The form fields and the Authorization header of each request.
        self.requests: list[dict[str, str | None]] = []
        # Each valid request consumes one response, if there is any, in place of its transcript.
        self.queued_responses: deque[ResponseReturnValue] = deque()

    def add_routes(self, blueprint: Blueprint) -> None:
        blueprint.post("/v1/audio/transcriptions")(self.transcribe_audio)

    def transcribe_audio(self) -> ResponseReturnValue:
        authorization = request.headers.get("Authorization")
        self.requests.append({**request.form.to_dict(), "authorization": authorization})
        if not request.form.get("model") or request.form.get("response_format") != "json":
            return build_error("model and response_format=json are required")
        try:
            with wave.open(request.files["file"].stream, "rb") as reader:
                channel_count, sample_width, sample_rate, frame_count, *_ = reader.getparams()
                samples = np.frombuffer(reader.readframes(frame_count), np.int16)
        except (wave.Error, EOFError):
            return build_error("file must be WAV")
        if (channel_count, sample_width, sample_rate) != (1, 2, tone_speech.SAMPLE_RATE):
            return build_error("file must be 16 kHz, mono and 16-bit")
        if frame_count > MAX_DURATION_SECONDS * sample_rate:
            return build_error(f"file must be at most {MAX_DURATION_SECONDS} s long")
        if self.queued_responses:
            return self.queued_responses.popleft()
        return {"text": tone_speech.decode_text(samples)}


def build_error(message: str) -> ResponseReturnValue:
    return {"error": {"message": message, "type": "invalid_request_error"}}, 400


SERVICE_CLASSES = [TranscriptionService]
