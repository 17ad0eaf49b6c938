"""Creation and reading of stored files. Call these with no transaction open."""

import hashlib
from dataclasses import dataclass, field
from datetime import timedelta
from urllib.parse import unquote
from uuid import UUID, uuid4

from sqlalchemy import insert, update
from werkzeug.datastructures import FileStorage

from shopbell.channels.outbound import MediaContent
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.errors import InvalidFieldError
from shopbell.core.media_urls import MediaVariant
from shopbell.core.owner_text import OwnerText
from shopbell.integrations.container import get_integrations
from shopbell.models.media_file import MediaFile, StorageEntry
from shopbell.services.media.file_types import identify_content
from shopbell.services.media.limits import MAX_FILE_BYTES, UploadTooLargeError

# Longer than any request or task that stores a file.
RESERVATION_PERIOD = timedelta(hours=1)


@dataclass(frozen=True, kw_only=True)
class MediaPreview:
    """What a chat needs to show a file without downloading it."""

    width: int | None = None
    height: int | None = None
    duration_seconds: float | None = None
    waveform: list[int] | None = None
    variants: dict[MediaVariant, bytes] = field(default_factory=dict, repr=False)


def read_upload(upload: FileStorage) -> MediaContent:
    data = upload.read(MAX_FILE_BYTES + 1)
    if len(data) > MAX_FILE_BYTES:
        raise UploadTooLargeError
    if not data:
        raise InvalidFieldError("file", OwnerText("This file is empty."))
    # React Native percent-encodes the file name.
    return identify_content(data, unquote(upload.filename or ""))


def store_upload(business_id: UUID, upload: FileStorage) -> MediaFile:
    """Store a customer's upload unchanged."""
    return store_media(business_id, read_upload(upload))


def store_media(
    business_id: UUID, content: MediaContent, preview: MediaPreview | None = None
) -> MediaFile:
    """Write `content` to the storage, then start the caller's transaction with its row."""
    file_id = uuid4()
    media_file = MediaFile(
        id=file_id,
        business_id=business_id,
        storage_key=f"{business_id}/{file_id}",
        file_name=content.file_name,
        mime=content.mime,
        size_bytes=len(content.data),
        sha256=hashlib.sha256(content.data).hexdigest(),
    )
    entry_id = reserve_storage_entry(media_file.storage_key)
    write_variants(media_file, {MediaVariant.ORIGINAL: content.data})
    if preview is not None:
        write_variants(media_file, preview.variants)
        apply_preview(media_file, preview)
    db.session.add(media_file)
    db.session.flush()
    db.session.execute(
        update(StorageEntry)
        .filter_by(id=entry_id)
        .values(media_file_id=file_id, reserved_until=None)
    )
    return media_file


def reserve_storage_entry(storage_key: str) -> UUID:
    """Commit on a separate connection: the entry must survive a rollback by the caller."""
    statement = insert(StorageEntry).values(
        storage_key=storage_key, reserved_until=get_current_time() + RESERVATION_PERIOD
    )
    with db.engine.begin() as connection:
        return connection.scalars(statement.returning(StorageEntry.id)).one()


def write_variants(media_file: MediaFile, variants: dict[MediaVariant, bytes]) -> None:
    for variant, data in variants.items():
        get_integrations().media_storage.write_variant(media_file.storage_key, variant, data)


def apply_preview(media_file: MediaFile, preview: MediaPreview) -> None:
    media_file.width = preview.width
    media_file.height = preview.height
    media_file.duration_seconds = preview.duration_seconds
    media_file.waveform = preview.waveform
    media_file.has_thumbnail = MediaVariant.THUMBNAIL in preview.variants
    media_file.has_playback = MediaVariant.PLAYBACK in preview.variants


def load_content(media_file: MediaFile) -> MediaContent:
    storage = get_integrations().media_storage
    with storage.open_variant(media_file.storage_key, MediaVariant.ORIGINAL) as file:
        return MediaContent(data=file.read(), mime=media_file.mime, file_name=media_file.file_name)
