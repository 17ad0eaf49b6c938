import datetime as dt
from decimal import Decimal
from enum import IntEnum
from uuid import UUID

from pydantic import Field

from shopbell.core.schema import Schema
from shopbell.models.channel import ChannelKind, Provider
from shopbell.schemas.common import Page, PageQuery
from shopbell.schemas.conversations import ConversationResponse


class PeriodDays(IntEnum):
    WEEK = 7
    MONTH = 30
    QUARTER = 90


class ReportQuery(Schema):
    days: PeriodDays = PeriodDays.WEEK


class TopicChatQuery(ReportQuery, PageQuery):
    pass


class ReportCount(Schema):
    count: int
    previous_count: int = Field(description="The same figure for the period before.")


class ReportRevenue(Schema):
    currency: str
    amount: Decimal
    previous_amount: Decimal


class DailyChatCount(Schema):
    date: dt.date
    chat_count: int


class ChannelChatCount(Schema):
    provider: Provider
    kind: ChannelKind
    chat_count: int


class ReportTopic(Schema):
    id: UUID
    text: str
    count: int = Field(description="The number of chats that raised it.")


class SnapshotEvent(Schema):
    generated_at: dt.datetime


class ReportResponse(Schema):
    business_id: UUID
    period_days: PeriodDays
    start_date: dt.date
    end_date: dt.date = Field(description="Today, in the business's time zone.")
    chats: ReportCount
    bot_replies: ReportCount
    orders: ReportCount
    bookings: ReportCount
    revenue: list[ReportRevenue]
    handled_share: float | None = Field(description="From 0 to 1. Null without chats.")
    daily: list[DailyChatCount]
    channels: list[ChannelChatCount]
    top_questions: list[ReportTopic]
    top_complaints: list[ReportTopic]
    generated_at: dt.datetime = Field(description="When the two top lists were built.")
    topics_since: dt.datetime | None = Field(
        description="Set if the top lists cover only the part of the period after this time."
    )


class TopicChatResponse(Schema):
    message_id: UUID
    text: str = Field(description="This customer's wording.")
    sent_at: dt.datetime
    conversation: ConversationResponse


class TopicChatPage(Page[TopicChatResponse]):
    pass
