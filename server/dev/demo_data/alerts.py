from datetime import timedelta

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.channel import ChannelKind
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message
from shopbell.models.notification import Notification
from shopbell.services.alerting.alert_keywords import add_keyword
from shopbell.services.customers.blacklist import add_entry
from shopbell.services.messaging.message_triggers import apply_text_triggers
from shopbell.services.records import select_owned

KEYWORDS = ["refund", "allergy", "wedding", "gluten-free", "wrong order", "urgent"]
BLACKLIST = {ChannelKind.INSTAGRAM: "@cheap.followers24", ChannelKind.WHATSAPP: "+1 202 555 0188"}
SEEN_AFTER = timedelta(hours=1)


def seed_alerts(business: Business) -> None:
    """Call last: every alert about a conversation gets the time of its message."""
    for word in KEYWORDS:
        add_keyword(business, word)
    conversations = {
        row.id: row for row in db.session.scalars(select_owned(Conversation, business))
    }
    for message in db.session.scalars(select_owned(Message, business)).all():
        apply_text_triggers(conversations[message.conversation_id], message)
    for alert in db.session.scalars(select_owned(Notification, business)).all():
        if conversation := conversations.get(alert.conversation_id):
            alert.created_at = (alert.message or conversation.last_message).sent_at
            alert.seen = get_current_time() - alert.created_at > SEEN_AFTER


def seed_blacklist(business: Business) -> None:
    for channel_kind, identifier in BLACKLIST.items():
        add_entry(business, channel_kind, identifier)
