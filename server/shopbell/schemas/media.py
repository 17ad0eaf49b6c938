from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, PlainValidator, WithJsonSchema
from werkzeug.datastructures import FileStorage

from shopbell.core.owner_text import OwnerText
from shopbell.core.schema import Schema


def validate_uploaded_file(value: Any) -> FileStorage:
    if not isinstance(value, FileStorage):
        raise ValueError(OwnerText("Choose one file."))
    return value


UploadedFile = Annotated[
    FileStorage,
    PlainValidator(validate_uploaded_file),
    WithJsonSchema({"type": "string", "format": "binary"}),
]


class MediaFileSummary(Schema):
    file_name: str
    duration_seconds: float | None


class MediaFileResponse(Schema):
    """Each URL needs no token, is identical for a day and is valid for 24 to 48 hours."""

    id: UUID
    file_name: str
    mime: str
    size_bytes: int
    url: str
    thumbnail_url: str | None = Field(
        description="A JPEG of an image or a video, at most 1,280 pixels on its longer side."
    )
    playback_url: str | None = Field(description="Audio as AAC, which every phone plays.")
    width: int | None
    height: int | None
    duration_seconds: float | None
    waveform: list[int] | None = Field(description="40 loudness levels of audio, from 0 to 100.")
