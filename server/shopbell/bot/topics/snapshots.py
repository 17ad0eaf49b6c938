"""The two ways to build a snapshot: a small one in the request, and the full one in a worker."""

from datetime import timedelta

from shopbell.bot.topics.grouping import Group, group_mentions
from shopbell.bot.topics.mentions import extract_mentions
from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.report_snapshot import ReportSnapshot, TopicKind
from shopbell.services.records import lock_singleton, select_owned
from shopbell.services.reports import snapshots

MAX_PROVISIONAL_MESSAGE_COUNT = 200
MIN_REBUILD_INTERVAL = timedelta(minutes=5)


def prepare_snapshot(business: Business) -> ReportSnapshot:
    """Return a snapshot without waiting for a worker, and request a rebuild if it is outdated."""
    snapshot = db.session.scalar(select_owned(ReportSnapshot, business))
    snapshot = snapshot or lock_singleton(ReportSnapshot, business.id)
    if snapshot.message_count < MAX_PROVISIONAL_MESSAGE_COUNT and snapshots.is_outdated(snapshot):
        sample = snapshots.load_message_sample(business, MAX_PROVISIONAL_MESSAGE_COUNT)
        groups = group_messages(sample, uses_model=False)
        snapshots.store_snapshot(business, sample, groups, is_provisional=True)
        # This snapshot lacks the model's merges, so its rebuild does not wait for the interval.
        snapshot.rebuild_requested_at = None
    snapshots.request_rebuilds(MIN_REBUILD_INTERVAL, ReportSnapshot.id == snapshot.id)
    return snapshot


def group_messages(sample: snapshots.MessageSample, *, uses_model: bool) -> list[Group]:
    # A message that repeats a sentence has one mention of it.
    mentions = {
        mention.id: mention for message in sample.messages for mention in extract_mentions(message)
    }
    groups = []
    for kind in TopicKind:
        selected_mentions = [mention for mention in mentions.values() if mention.kind is kind]
        groups += group_mentions(selected_mentions, uses_model=uses_model)
    return groups
