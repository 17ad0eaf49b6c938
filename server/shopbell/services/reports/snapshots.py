"""Scheduling and storage of the snapshot of questions and complaints."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4, uuid5

from sqlalchemy import ColumnElement, case, delete, exists, func, insert, select, update

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.events import enqueue_task
from shopbell.models.business import Business
from shopbell.models.contact import Contact
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message, MessageAuthor, MessageType
from shopbell.models.report_snapshot import ReportSnapshot, TopicKind, TopicMention
from shopbell.schemas.reports import PeriodDays
from shopbell.services.records import lock_singleton
from shopbell.services.reports.periods import build_period

MAX_MESSAGE_COUNT = 20_000
MAX_TEXT_LENGTH = 500
MIN_INVALIDATION_INTERVAL = timedelta(seconds=30)
IS_OUTDATED = ReportSnapshot.generated_at.is_(None) | exists().where(
    Conversation.business_id == ReportSnapshot.business_id,
    Conversation.updated_at >= ReportSnapshot.generated_at,
)


@dataclass(frozen=True)
class CustomerMessage:
    id: UUID
    conversation_id: UUID
    sent_at: datetime
    text: str
    language: str
    customer_name: str


@dataclass(frozen=True)
class MessageSample:
    # Newest first.
    messages: list[CustomerMessage]
    loaded_at: datetime
    is_truncated: bool


@dataclass(frozen=True)
class Mention:
    message: CustomerMessage
    kind: TopicKind
    text: str
    keywords: frozenset[str]

    @property
    def id(self) -> UUID:
        """The same in every snapshot, so a topic's id stays valid across a rebuild."""
        return uuid5(self.message.id, self.text)


def is_outdated(snapshot: ReportSnapshot) -> bool:
    return db.session.scalars(select(IS_OUTDATED).where(ReportSnapshot.id == snapshot.id)).one()


def create_missing_snapshots() -> None:
    has_snapshot = exists().where(ReportSnapshot.business_id == Business.id)
    for business_id in db.session.scalars(select(Business.id).where(~has_snapshot)).all():
        lock_singleton(ReportSnapshot, business_id)


def request_rebuilds(min_interval: timedelta, *conditions: ColumnElement[bool]) -> None:
    """A rebuild that is lost or fails is requested again after `min_interval`."""
    now = get_current_time()
    requested_at = ReportSnapshot.rebuild_requested_at
    business_ids = db.session.scalars(
        update(ReportSnapshot)
        .where(
            requested_at.is_(None) | (requested_at <= now - min_interval),
            ReportSnapshot.is_provisional | IS_OUTDATED,
            *conditions,
        )
        .values(rebuild_requested_at=now)
        .returning(ReportSnapshot.business_id)
    )
    for business_id in business_ids:
        enqueue_task("rebuild_report_snapshot", business_id)


def invalidate_snapshot(business: Business) -> None:
    """Request a rebuild although no conversation has changed."""
    snapshot = lock_singleton(ReportSnapshot, business.id)
    snapshot.is_provisional = True
    request_rebuilds(MIN_INVALIDATION_INTERVAL, ReportSnapshot.id == snapshot.id)


def load_message_sample(business: Business, limit: int = MAX_MESSAGE_COUNT) -> MessageSample:
    loaded_at = get_current_time()
    start_time = build_period(business, max(PeriodDays)).start_time
    # Only the transcript of audio is the customer's own words.
    text = func.coalesce(
        case((Message.type == MessageType.AUDIO, Message.transcript)), Message.text
    )
    rows = db.session.execute(
        select(
            Message.id,
            Message.conversation_id,
            Message.sent_at,
            func.left(text, MAX_TEXT_LENGTH),
            func.coalesce(Contact.language, business.language),
            Contact.display_name,
        )
        .join_from(Message, Conversation, Message.conversation_id == Conversation.id)
        .join(Conversation.contact)
        .where(
            Message.business_id == business.id,
            Message.author == MessageAuthor.CUSTOMER,
            # Implied by the condition on sent_at, which has no index.
            Message.created_at >= start_time,
            Message.sent_at >= start_time,
            text != "",
            ~Contact.blocked,
        )
        .order_by(Message.created_at.desc())
        .limit(limit + 1)
    ).all()
    messages = [CustomerMessage(*row) for row in rows[:limit]]
    return MessageSample(messages, loaded_at, is_truncated=len(rows) > limit)


def store_snapshot(
    business: Business,
    sample: MessageSample,
    groups: Sequence[Sequence[Mention]],
    *,
    is_provisional: bool,
) -> None:
    """Replace the mentions, unless a newer sample is stored. Each group has its label first."""
    snapshot = lock_singleton(ReportSnapshot, business.id)
    if snapshot.generated_at and snapshot.generated_at > sample.loaded_at:
        return
    snapshot.generated_at = sample.loaded_at
    snapshot.message_count = len(sample.messages)
    snapshot.truncated_at = sample.messages[-1].sent_at if sample.is_truncated else None
    snapshot.is_provisional = is_provisional

    message_ids = lock_undeleted_messages(sample)
    db.session.execute(delete(TopicMention).filter_by(business_id=business.id))
    group_ids: dict[Mention, UUID] = {}
    for group in groups:
        group_ids |= dict.fromkeys(group, uuid4())
    rows = [
        {
            "id": mention.id,
            "business_id": business.id,
            "group_id": group_id,
            "label_rank": rank,
            "kind": mention.kind,
            "text": mention.text,
            "sent_at": mention.message.sent_at,
            "message_id": mention.message.id,
            "conversation_id": mention.message.conversation_id,
        }
        for rank, (mention, group_id) in enumerate(group_ids.items())
        if mention.message.id in message_ids
    ]
    if rows:
        db.session.execute(insert(TopicMention), rows)


def lock_undeleted_messages(sample: MessageSample) -> set[UUID]:
    """A concurrent deletion is either seen here, or waits and then deletes the new mentions."""
    # A deletion cascades from a conversation to its messages, so lock them in that order.
    db.session.execute(
        select(Conversation.id)
        .where(Conversation.id.in_({message.conversation_id for message in sample.messages}))
        .with_for_update(read=True, key_share=True)
    )
    statement = select(Message.id).where(
        Message.id.in_([message.id for message in sample.messages]), Message.deleted_at.is_(None)
    )
    return set(db.session.scalars(statement.with_for_update(read=True)))


def delete_message_mentions(message: Message) -> None:
    db.session.execute(delete(TopicMention).filter_by(message_id=message.id))
