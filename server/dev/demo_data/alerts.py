from datetime import timedelta

from sqlalchemy import update

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.channel import ChannelKind
from shopbell.models.notification import Notification
from shopbell.services.alerting.alert_keywords import add_keyword
from shopbell.services.customers.blacklist import add_entry

KEYWORDS = ["refund", "allergy", "wedding", "gluten-free", "wrong order", "urgent"]
BLACKLIST = {ChannelKind.INSTAGRAM: "@cheap.followers24", ChannelKind.WHATSAPP: "+1 202 555 0188"}
SEEN_AFTER = timedelta(hours=1)


def seed_keywords(business: Business) -> None:
    for word in KEYWORDS:
        add_keyword(business, word)


def seed_blacklist(business: Business) -> None:
    for channel_kind, identifier in BLACKLIST.items():
        add_entry(business, channel_kind, identifier)


def mark_old_alerts_seen(business: Business) -> None:
    is_old = Notification.created_at < get_current_time() - SEEN_AFTER
    db.session.execute(
        update(Notification).filter_by(business_id=business.id).where(is_old).values(seen=True)
    )
