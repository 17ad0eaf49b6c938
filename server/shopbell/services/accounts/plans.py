"""The plan that the operator set, and the business's usage."""

from datetime import date

from babel import Locale

from shopbell.core.database import db
from shopbell.core.owner_text import OwnerText
from shopbell.models.asset import Asset
from shopbell.models.business import Business
from shopbell.models.contact import Contact
from shopbell.models.knowledge_item import KnowledgeItem
from shopbell.models.plan import Plan, PlanStatus
from shopbell.schemas.account import LimitedCount, PlanResponse, UsageResponse
from shopbell.services.connections.channels import MAX_CHANNELS, count_active_channels
from shopbell.services.records import count_rows, select_owned
from shopbell.services.reports.chat_figures import compute_chat_figures
from shopbell.services.reports.periods import build_period, get_local_date
from shopbell.services.training.assets import MAX_ASSETS
from shopbell.services.training.knowledge_limits import MAX_KNOWLEDGE_ITEMS

DEFAULT_PLAN_NAME = OwnerText("Free")


def set_plan(business: Business, name: str, status: PlanStatus, ends_on: date | None) -> None:
    plan = db.session.scalar(select_owned(Plan, business)) or Plan(business_id=business.id)
    plan.name, plan.status, plan.ends_on = name, status, ends_on
    db.session.add(plan)


def get_plan(business: Business, locale: Locale) -> PlanResponse:
    plan = db.session.scalar(select_owned(Plan, business))
    if plan is None:
        name = DEFAULT_PLAN_NAME.render_text(locale)
        return PlanResponse(name=name, status=PlanStatus.ACTIVE, ends_on=None)
    has_ended = plan.ends_on is not None and plan.ends_on < get_local_date(business)
    status = PlanStatus.EXPIRED if has_ended else plan.status
    return PlanResponse(name=plan.name, status=status, ends_on=plan.ends_on)


def compute_usage(business: Business) -> UsageResponse:
    month = build_period(business, day_count=get_local_date(business).day)
    figures = compute_chat_figures(business, month)
    item_count = count_rows(KnowledgeItem, business)
    return UsageResponse(
        period_start=month.first_date,
        chat_count=figures.chats.count,
        bot_reply_count=figures.bot_replies.count,
        contact_count=count_rows(Contact, business),
        channels=LimitedCount(count=count_active_channels(business), limit=MAX_CHANNELS),
        knowledge_items=LimitedCount(count=item_count, limit=MAX_KNOWLEDGE_ITEMS),
        files=LimitedCount(count=count_rows(Asset, business), limit=MAX_ASSETS),
    )
