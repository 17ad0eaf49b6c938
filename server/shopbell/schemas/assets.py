from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field

from shopbell.core.schema import Schema
from shopbell.models.message import MediaStatus
from shopbell.schemas.common import CLEAN_TEXT, UNSET, Page, Title, UpdateRequest
from shopbell.schemas.media import MediaFileResponse, UploadedFile


def remove_duplicate_tags(tags: list[str]) -> list[str]:
    unique_tags: dict[str, str] = {}
    for tag in tags:
        unique_tags.setdefault(tag.casefold(), tag)
    return list(unique_tags.values())


def wrap_single_value(value: Any) -> Any:
    """A form field that occurs once is parsed as a string instead of a list."""
    return [value] if isinstance(value, str) else value


Tag = Annotated[str, Field(min_length=1, max_length=50), CLEAN_TEXT]
Tags = Annotated[list[Tag], Field(max_length=20), AfterValidator(remove_duplicate_tags)]


class AssetForm(Schema):
    file: UploadedFile
    name: Title | None = Field(default=None, description="Default: the file's name.")
    tags: Annotated[Tags, BeforeValidator(wrap_single_value)] = Field(
        default_factory=list, description="Words that customers use for it. One form field each."
    )


class AssetUpdateRequest(UpdateRequest):
    name: Title = UNSET
    tags: Tags = UNSET


class AssetResponse(Schema):
    id: UUID
    business_id: UUID
    name: str
    url: str
    mime: str
    tags: list[str]
    size_bytes: int
    media_file: MediaFileResponse
    read_status: MediaStatus = Field(
        description="`ready` if the bot has read the content. It sends the file in every status."
    )
    created_at: datetime
    updated_at: datetime


class AssetDetailResponse(AssetResponse):
    extracted_text: str = Field(description="What the bot read.")


class AssetPage(Page[AssetResponse]):
    pass
