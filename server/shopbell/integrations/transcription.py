"""A speech-to-text server that implements the OpenAI-compatible transcription request."""

import requests
from pydantic import BaseModel, ValidationError
from requests.adapters import HTTPAdapter
from urllib3 import Retry

from shopbell.channels.http import CONNECT_TIMEOUT_SECONDS
from shopbell.core.settings import Settings
from shopbell.core.text import sanitize_text

# A customer is waiting, so a slow request is not repeated and Retry-After is not awaited.
RETRY_POLICY = Retry(
    total=2,
    read=False,
    allowed_methods={"POST"},
    status_forcelist={429, 500, 502, 503},
    backoff_factor=0.25,
    respect_retry_after_header=False,
    raise_on_status=False,
)


class TranscriptionError(Exception):
    pass


class TranscriptionResponse(BaseModel):
    text: str


class TranscriptionClient:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    @property
    def is_configured(self) -> bool:
        return self.settings.transcription_url is not None

    def transcribe_wav(self, wav_data: bytes) -> str:
        try:
            response = self.post_audio(wav_data)
        except requests.RequestException as error:
            raise TranscriptionError(f"request failed with {type(error).__name__}") from None
        if not response.ok:
            raise TranscriptionError(f"response has status {response.status_code}")
        try:
            return sanitize_text(TranscriptionResponse.model_validate(response.json()).text)
        except (requests.JSONDecodeError, ValidationError):
            raise TranscriptionError("response is not a JSON object with a text field") from None

    def post_audio(self, wav_data: bytes) -> requests.Response:
        settings = self.settings
        api_key = settings.transcription_api_key
        headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
        with requests.Session() as session:
            for scheme in ("http://", "https://"):
                session.mount(scheme, HTTPAdapter(max_retries=RETRY_POLICY))
            return session.post(
                str(settings.transcription_url),
                headers=headers,
                data={"model": settings.transcription_model, "response_format": "json"},
                files={"file": ("audio.wav", wav_data, "audio/wav")},
                timeout=(CONNECT_TIMEOUT_SECONDS, settings.media_model_timeout_seconds),
            )
