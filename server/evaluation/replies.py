"""Businesses and drafts for the scorers."""

from uuid import uuid4

from shopbell.bot.context import BusinessProfile, HistoryMessage, ReplyContext
from shopbell.core.database import db
from shopbell.integrations.container import get_adapter
from shopbell.models.base import BusinessRecord
from shopbell.models.channel import ChannelKind, Provider
from shopbell.models.message import MessageAuthor
from shopbell.services.accounts.users import insert_user


def create_business(*records: BusinessRecord) -> BusinessProfile:
    """Create an English-language business that owns `records`."""
    business = insert_user(email=f"{uuid4().hex}@example.com").business
    for record in records:
        record.business_id = business.id
    db.session.add_all(records)
    db.session.commit()
    return BusinessProfile.model_validate(business)


def build_context(business: BusinessProfile, text: str) -> ReplyContext:
    """Return the context of a website visitor's first message."""
    return ReplyContext(
        business=business,
        channel_kind=ChannelKind.WEBSITE,
        capabilities=get_adapter(Provider.WEBSITE).capabilities,
        language=business.language,
        unanswered=[HistoryMessage(author=MessageAuthor.CUSTOMER, text=text)],
        is_first_reply=True,
    )
