from collections import Counter

from shopbell.models.appointment import Appointment
from shopbell.models.business import Business
from shopbell.models.channel import ChannelKind, Provider
from shopbell.models.order import Order
from shopbell.models.report_snapshot import ReportSnapshot, TopicKind
from shopbell.schemas.reports import ChannelChatCount, PeriodDays, ReportResponse
from shopbell.services.connections.channels import list_channels
from shopbell.services.reports import chat_figures, sales
from shopbell.services.reports.periods import build_period
from shopbell.services.reports.topics import list_top_topics


def build_report(business: Business, days: PeriodDays, snapshot: ReportSnapshot) -> ReportResponse:
    period = build_period(business, days)
    figures = chat_figures.compute_chat_figures(business, period)
    is_truncated = snapshot.truncated_at and snapshot.truncated_at > period.start_time
    return ReportResponse(
        business_id=business.id,
        period_days=days,
        start_date=period.first_date,
        end_date=period.last_date,
        chats=figures.chats,
        bot_replies=figures.bot_replies,
        orders=sales.count_sales(Order, business, period),
        bookings=sales.count_sales(Appointment, business, period),
        revenue=sales.list_revenues(business, period),
        handled_share=figures.handled_share,
        daily=chat_figures.list_daily_counts(business, period),
        channels=list_channel_counts(business, figures),
        top_questions=list_top_topics(business, period, TopicKind.QUESTION),
        top_complaints=list_top_topics(business, period, TopicKind.COMPLAINT),
        generated_at=snapshot.generated_at,
        topics_since=snapshot.truncated_at if is_truncated else None,
    )


def list_channel_counts(
    business: Business, figures: chat_figures.ChatFigures
) -> list[ChannelChatCount]:
    counts: Counter[tuple[Provider, ChannelKind]] = Counter()
    for channel in list_channels(business):
        counts[channel.provider, channel.kind] += figures.chat_counts_by_channel[channel.id]
    return [
        ChannelChatCount(provider=provider, kind=kind, chat_count=chat_count)
        for (provider, kind), chat_count in counts.most_common()
        if chat_count
    ]
