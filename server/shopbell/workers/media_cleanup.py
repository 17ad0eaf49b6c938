import structlog
from celery import shared_task

from shopbell.core.database import db
from shopbell.core.events import enqueue_task
from shopbell.integrations.container import get_integrations
from shopbell.services.media import cleanup

logger = structlog.get_logger()


@shared_task(name="purge_media_storage", time_limit=600)
def purge_media_storage() -> None:
    """Delete the bytes of deleted files. An entry is kept until its directory is gone."""
    entries = cleanup.list_orphaned_entries()
    db.session.commit()
    purged_entries = []
    for entry in entries:
        try:
            get_integrations().media_storage.delete_directory(entry.storage_key)
            purged_entries.append(entry)
        except OSError:
            logger.exception("media_purge_failed", storage_key=entry.storage_key)
    cleanup.delete_entries(purged_entries)
    if purged_entries and len(entries) == cleanup.BATCH_SIZE:
        enqueue_task("purge_media_storage")
    db.session.commit()


@shared_task(name="delete_unreferenced_media", time_limit=600)
def delete_unreferenced_media() -> None:
    while file_ids := cleanup.list_unreferenced_file_ids():
        cleanup.release_files(file_ids)
        db.session.commit()
