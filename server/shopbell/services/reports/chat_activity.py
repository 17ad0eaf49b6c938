"""Maintenance of the ChatActivity rollup. Readers refresh it, so storing a message does not."""

from datetime import timedelta
from typing import Any

from sqlalchemy import ARRAY, ColumnElement, Date, Insert, Select, cast, delete, func, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by, insert

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.chat_activity import ActivityCheckpoint, ChatActivity
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message, MessageAuthor
from shopbell.schemas.reports import PeriodDays
from shopbell.services.messaging.inbox import IS_BOT_REPLY, NEEDS_ATTENTION
from shopbell.services.records import lock_singleton
from shopbell.services.reports.periods import Period, build_period

# Conversation.updated_at is set before its transaction commits, and by another host's clock.
CHECKPOINT_OVERLAP = timedelta(minutes=1)
# The longest period and the one before it.
RETAINED_DAY_COUNT = 2 * max(PeriodDays)


def refresh_activity(business: Business) -> None:
    """Recompute the rows of the conversations that changed since the last refresh."""
    checkpoint = lock_singleton(ActivityCheckpoint, business.id)
    is_outdated = Conversation.business_id == business.id
    if checkpoint.refreshed_at and checkpoint.time_zone == business.time_zone:
        is_outdated &= Conversation.updated_at >= checkpoint.refreshed_at - CHECKPOINT_OVERLAP
    checkpoint.refreshed_at = get_current_time()
    checkpoint.time_zone = business.time_zone
    db.session.execute(build_upsert(is_outdated, build_period(business, RETAINED_DAY_COUNT)))


def delete_expired_activity(business: Business) -> None:
    db.session.execute(
        delete(ChatActivity).where(
            ChatActivity.business_id == business.id,
            ChatActivity.conversation_id == Conversation.id,
            Conversation.last_message_at < build_period(business, RETAINED_DAY_COUNT).start_time,
        )
    )


def build_upsert(is_outdated: ColumnElement[bool], period: Period) -> Insert:
    message_dates = select_message_dates(period).lateral()
    rows = (
        select(
            Conversation.id.label("conversation_id"),
            Conversation.business_id,
            Conversation.channel_id,
            NEEDS_ATTENTION.label("needs_attention"),
            message_dates,
        )
        .join_from(Conversation, message_dates, true())
        .where(is_outdated, Conversation.last_message_at >= period.start_time)
        # FOR KEY SHARE skips a conversation that is being deleted, and blocks no update.
        .with_for_update(of=Conversation, read=True, key_share=True)
    )
    names = rows.selected_columns.keys()
    statement = insert(ChatActivity).from_select(names, rows)
    return statement.on_conflict_do_update(
        index_elements=[ChatActivity.conversation_id],
        set_={name: statement.excluded[name] for name in names},
    )


def select_message_dates(period: Period) -> Select[Any, Any, Any]:
    # Python computes the midnights: PostgreSQL reads a zone name such as CET as a fixed offset.
    midnights = [period.get_midnight(day) for day in period.list_dates()[1:]]
    day_index = func.width_bucket(Message.sent_at, cast(midnights, ARRAY(Message.sent_at.type)))
    local_date = cast(period.first_date, Date) + day_index

    def collect_dates(dates: ColumnElement[Any], condition: ColumnElement[bool]) -> Any:
        sorted_dates = func.array_agg(aggregate_order_by(dates, local_date)).filter(condition)
        return func.coalesce(sorted_dates, cast([], ARRAY(Date)))

    is_customer = Message.author == MessageAuthor.CUSTOMER
    is_owner = Message.author == MessageAuthor.OWNER
    return select(
        collect_dates(local_date.distinct(), is_customer).label("customer_dates"),
        collect_dates(local_date.distinct(), is_owner).label("owner_dates"),
        collect_dates(local_date, IS_BOT_REPLY).label("reply_dates"),
    ).where(Message.conversation_id == Conversation.id, Message.sent_at >= period.start_time)
