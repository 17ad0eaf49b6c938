"""The owner's files that the bot reads and sends."""

from pathlib import PurePosixPath
from uuid import UUID

from sqlalchemy.orm import defer

from shopbell.core.database import db
from shopbell.core.errors import ConflictError
from shopbell.core.events import emit_to_owner
from shopbell.core.owner_text import OwnerText
from shopbell.models.asset import Asset
from shopbell.models.business import Business
from shopbell.models.extraction_job import ExtractionJob
from shopbell.models.message import MediaStatus
from shopbell.schemas.assets import AssetForm, AssetResponse
from shopbell.schemas.common import PageQuery
from shopbell.services.media.cleanup import release_files
from shopbell.services.media.file_types import JPEG, PNG, TEXT
from shopbell.services.media.files import store_media
from shopbell.services.media.jobs import create_job, end_job
from shopbell.services.media.owner_uploads import convert_upload
from shopbell.services.media.plain_text import decode_uploaded_text
from shopbell.services.pagination import RowPage, fetch_page
from shopbell.services.records import count_rows, lock_business, lock_record, select_owned

MAX_ASSETS = 200
# The lowest limit among the channels that carry images.
MAX_PORTABLE_IMAGE_BYTES = 3_000_000


def list_assets(business: Business, query: PageQuery) -> RowPage[Asset]:
    statement = select_owned(Asset, business).options(defer(Asset.extracted_text))
    return fetch_page(statement, query, [Asset.created_at, Asset.id])


def create_asset(business: Business, form: AssetForm) -> Asset:
    """Call with no transaction open: the file is converted and stored first."""
    converted = convert_upload(form.file, is_portable)
    if converted.content.mime == TEXT:
        # The worker could report only `unsupported`, without the cause.
        decode_uploaded_text(converted.content.data)
    media_file = store_media(business.id, converted.content, converted.preview)
    check_asset_limit(business)
    name = form.name or PurePosixPath(media_file.file_name).stem
    asset = Asset(business_id=business.id, media_file=media_file, name=name, tags=form.tags)
    db.session.add(asset)
    db.session.flush()
    create_job(ExtractionJob(business_id=business.id, asset_id=asset.id, uses_model=True))
    return asset


def record_asset_text(job_id: UUID, asset_id: UUID, status: MediaStatus, text: str | None) -> None:
    asset = lock_record(Asset, asset_id)
    if asset is None or not end_job(job_id):
        return
    asset.read_status = status
    asset.extracted_text = text or ""
    db.session.flush()
    emit_to_owner(asset.business_id, "asset.updated", AssetResponse.model_validate(asset))


def delete_asset(asset: Asset) -> None:
    """The file remains for as long as a message that it was sent in does."""
    db.session.delete(asset)
    release_files([asset.media_file_id])


def is_portable(mime: str, size_bytes: int) -> bool:
    """An asset can go to any channel, so an image must suit them all."""
    if not mime.startswith("image/"):
        return True
    return mime in (JPEG, PNG) and size_bytes <= MAX_PORTABLE_IMAGE_BYTES


def check_asset_limit(business: Business) -> None:
    lock_business(business)
    if count_rows(Asset, business) >= MAX_ASSETS:
        raise ConflictError(
            "limit_reached",
            OwnerText(
                "Your bot holds up to {count} files. Delete one to add another.", count=MAX_ASSETS
            ),
        )
