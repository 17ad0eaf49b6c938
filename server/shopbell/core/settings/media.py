import re

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings


class MediaSettings(BaseSettings):
    media_storage_url: str = Field(default="var/media", repr=False)

    transcription_url: str | None = Field(default=None, pattern=r"^https?://\S+$")
    transcription_model: str | None = None
    transcription_api_key: SecretStr | None = None
    # For one transcription, description or summary. A reply waits 60 s for its media in all.
    media_model_timeout_seconds: float = Field(default=40.0, gt=0, le=90)

    @field_validator("media_storage_url")
    @classmethod
    def validate_storage_url(cls, url: str) -> str:
        is_directory = url and "://" not in url
        if not (is_directory or re.match(r"s3://\w", url)):
            raise ValueError("must be a directory path or s3://bucket/prefix")
        return url
