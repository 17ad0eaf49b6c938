from datetime import timedelta
from uuid import UUID

from celery import shared_task

from shopbell.bot.topics.snapshots import group_messages
from shopbell.core.database import db
from shopbell.core.events import emit_to_owner
from shopbell.models.business import Business
from shopbell.schemas.reports import SnapshotEvent
from shopbell.services.reports import chat_activity, snapshots

REBUILD_INTERVAL = timedelta(hours=1)


@shared_task(name="request_report_snapshots", time_limit=300)
def request_report_snapshots() -> None:
    snapshots.create_missing_snapshots()
    snapshots.request_rebuilds(REBUILD_INTERVAL)
    db.session.commit()


@shared_task(name="rebuild_report_snapshot", time_limit=600)
def rebuild_report_snapshot(business_id: UUID) -> None:
    business = db.session.get(Business, business_id)
    if business is None:
        return
    # This bounds the refresh that the next request has to do.
    chat_activity.refresh_activity(business)
    chat_activity.delete_expired_activity(business)
    db.session.commit()

    sample = snapshots.load_message_sample(business)
    db.session.commit()
    groups = group_messages(sample, uses_model=True)
    snapshots.store_snapshot(business, sample, groups, is_provisional=False)
    emit_to_owner(business.id, "report.updated", SnapshotEvent(generated_at=sample.loaded_at))
    db.session.commit()
