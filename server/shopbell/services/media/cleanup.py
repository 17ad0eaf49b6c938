"""Deletion of files that nothing refers to, and of the bytes of deleted files."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, select

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.events import enqueue_task
from shopbell.models.media_file import MediaFile, StorageEntry
from shopbell.services.media.files import RESERVATION_PERIOD

BATCH_SIZE = 500


def release_files(file_ids: Sequence[UUID]) -> None:
    """Delete those of `file_ids` that no row refers to any more."""
    db.session.flush()
    is_selected = MediaFile.id.in_(file_ids)
    # The lock waits for a transaction that is adding a reference, so the DELETE sees it.
    db.session.execute(
        select(MediaFile.id).where(is_selected).order_by(MediaFile.id).with_for_update()
    )
    db.session.execute(delete(MediaFile).where(is_selected, build_unreferenced_condition()))
    enqueue_task("purge_media_storage")


def list_unreferenced_file_ids() -> Sequence[UUID]:
    """Find the files whose messages a cascade deleted."""
    is_reservation_expired = MediaFile.created_at < get_current_time() - RESERVATION_PERIOD
    statement = select(MediaFile.id).where(is_reservation_expired, build_unreferenced_condition())
    return db.session.scalars(statement.limit(BATCH_SIZE)).all()


def build_unreferenced_condition() -> ColumnElement[bool]:
    """Read the references from the schema, so that a new foreign key protects its files."""
    return and_(
        *(
            ~exists().where(foreign_key.parent == MediaFile.id)
            for table in db.metadata.tables.values()
            if table is not StorageEntry.__table__
            for foreign_key in table.foreign_keys
            if foreign_key.column.table is MediaFile.__table__
        )
    )


def list_orphaned_entries() -> Sequence[StorageEntry]:
    reserved_until = StorageEntry.reserved_until
    statement = select(StorageEntry).where(
        StorageEntry.media_file_id.is_(None),
        reserved_until.is_(None) | (reserved_until <= get_current_time()),
    )
    return db.session.scalars(statement.limit(BATCH_SIZE)).all()


def delete_entries(entries: Sequence[StorageEntry]) -> None:
    entry_ids = [entry.id for entry in entries]
    db.session.execute(delete(StorageEntry).where(StorageEntry.id.in_(entry_ids)))
