"""Figures about chats, which the Report, the Bot tab and the plan's usage share."""

from collections import Counter
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Integer, func, select
from sqlalchemy.orm import InstrumentedAttribute

from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.chat_activity import ChatActivity
from shopbell.schemas.reports import DailyChatCount, ReportCount
from shopbell.services.reports.chat_activity import refresh_activity
from shopbell.services.reports.periods import Period


@dataclass(frozen=True)
class ChatFigures:
    chats: ReportCount
    bot_replies: ReportCount
    handled_count: int
    chat_counts_by_channel: Counter[UUID]

    @property
    def handled_share(self) -> float | None:
        return self.handled_count / self.chats.count if self.chats.count else None


def compute_chat_figures(business: Business, period: Period) -> ChatFigures:
    """Refresh the rollup and read it. The caller commits, so that the refresh is not repeated."""
    refresh_activity(business)
    is_chat = count_dates(ChatActivity.customer_dates, period) > 0
    is_previous_chat = count_dates(ChatActivity.customer_dates, period.previous) > 0
    reply_count = count_dates(ChatActivity.reply_dates, period)
    previous_reply_count = count_dates(ChatActivity.reply_dates, period.previous)
    needs_owner = ChatActivity.needs_attention | (count_dates(ChatActivity.owner_dates, period) > 0)
    rows = db.session.execute(
        select(
            ChatActivity.channel_id,
            func.count().filter(is_chat).label("chat_count"),
            func.count().filter(is_previous_chat).label("previous_chat_count"),
            func.sum(reply_count).label("reply_count"),
            func.sum(previous_reply_count).label("previous_reply_count"),
            func.count().filter(is_chat, reply_count > 0, ~needs_owner).label("handled_count"),
        )
        .filter_by(business_id=business.id)
        .where(ChatActivity.last_date >= period.previous.first_date)
        .group_by(ChatActivity.channel_id)
    ).all()
    return ChatFigures(
        chats=ReportCount(
            count=sum(row.chat_count for row in rows),
            previous_count=sum(row.previous_chat_count for row in rows),
        ),
        bot_replies=ReportCount(
            count=sum(row.reply_count for row in rows),
            previous_count=sum(row.previous_reply_count for row in rows),
        ),
        handled_count=sum(row.handled_count for row in rows),
        chat_counts_by_channel=Counter({row.channel_id: row.chat_count for row in rows}),
    )


def count_dates(dates: InstrumentedAttribute[list[date]], period: Period) -> ColumnElement[int]:
    """Count the elements of the sorted array `dates` that are in `period`, by binary search."""

    def count_until(last_date: date) -> ColumnElement[int]:
        return func.width_bucket(last_date, dates, type_=Integer)

    return count_until(period.last_date) - count_until(period.previous.last_date)


def list_daily_counts(business: Business, period: Period) -> list[DailyChatCount]:
    """Read the rollup as compute_chat_figures last refreshed it."""
    dates = (
        select(func.unnest(ChatActivity.customer_dates, type_=Date).label("date"))
        .where(ChatActivity.business_id == business.id, ChatActivity.last_date >= period.first_date)
        .subquery()
    )
    rows = db.session.execute(select(dates.c.date, func.count()).group_by(dates.c.date))
    counts = dict(rows.all())
    return [DailyChatCount(date=day, chat_count=counts.get(day, 0)) for day in period.list_dates()]
