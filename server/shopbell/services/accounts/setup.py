"""The progress of a new business's set-up checklist."""

from sqlalchemy import func, literal, select

from shopbell.core.database import db
from shopbell.models.availability import Availability
from shopbell.models.business import Business
from shopbell.models.channel import Channel, ChannelStatus
from shopbell.models.knowledge_item import KnowledgeItem, KnowledgeSource
from shopbell.models.message import Message
from shopbell.models.product import Product
from shopbell.models.service import Service
from shopbell.models.setup_checklist import SetupChecklist
from shopbell.schemas.setup import SetupResponse, SubjectType, TaughtSubject
from shopbell.services.messaging.inbox import IS_BOT_REPLY
from shopbell.services.records import count_rows, lock_singleton, select_owned

# A channel whose access was revoked has its own alert, and does not reopen the checklist.
WAS_CONNECTED = Channel.status.in_([ChannelStatus.CONNECTED, ChannelStatus.ERROR])
# Without a limit, PostgreSQL scans the whole messages table if no reply has a source.
RECENT_REPLY_COUNT = 500


def build_setup(business: Business) -> SetupResponse:
    checklist = db.session.scalar(select_owned(SetupChecklist, business))
    has_preview_answer = checklist is not None and checklist.has_preview_answer
    return SetupResponse(
        subjects=list_taught_subjects(business),
        has_answered=has_preview_answer or has_sourced_reply(business),
        has_channel=count_rows(Channel, business, WAS_CONNECTED) > 0,
        has_payment_instructions=business.payment_instructions != "",
        dismissed=checklist is not None and checklist.dismissed,
    )


def list_taught_subjects(business: Business) -> list[TaughtSubject]:
    item_titles = select(KnowledgeItem.title).filter_by(channel_kind=None)
    title_statements = {
        SubjectType.ENTRY: item_titles.filter_by(source=KnowledgeSource.MANUAL).order_by(
            KnowledgeItem.updated_at.desc()
        ),
        SubjectType.PRODUCT: select(Product.name)
        .filter_by(active=True)
        .order_by(Product.updated_at.desc()),
        SubjectType.SERVICE: select(Service.name).order_by(Service.created_at.desc()),
        SubjectType.HOURS: select(literal("")).select_from(Availability),
        # The start page is last, because its title is normally the name of the business.
        SubjectType.PAGE: item_titles.filter_by(source=KnowledgeSource.WEBSITE).order_by(
            KnowledgeItem.crawl_index == 0, KnowledgeItem.crawl_index
        ),
    }
    return [
        TaughtSubject(type=subject_type, title=title)
        for subject_type, statement in title_statements.items()
        for title in db.session.scalars(statement.filter_by(business_id=business.id).limit(1))
    ]


def has_sourced_reply(business: Business) -> bool:
    recent_replies = (
        select(Message.trace["sources"].label("sources"))
        .where(Message.business_id == business.id, IS_BOT_REPLY)
        .order_by(Message.created_at.desc())
        .limit(RECENT_REPLY_COUNT)
        .subquery()
    )
    replies = select(recent_replies).where(func.jsonb_array_length(recent_replies.c.sources) > 0)
    return db.session.scalars(select(replies.exists())).one()


def record_preview_answer(business: Business) -> None:
    lock_singleton(SetupChecklist, business.id).has_preview_answer = True


def set_checklist_dismissed(business: Business, dismissed: bool) -> None:
    lock_singleton(SetupChecklist, business.id).dismissed = dismissed
