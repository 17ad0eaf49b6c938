from shopbell.models.channel import ChannelStatus
from shopbell.models.conversation import Conversation, ConversationMode
from shopbell.schemas.conversations import ReplySkipReason
from shopbell.services.customers.blacklist import is_blacklisted
from shopbell.services.messaging.auto_responders import is_auto_responder


def get_reply_skip_reason(conversation: Conversation) -> ReplySkipReason | None:
    """Return why the bot must not reply in `conversation`, or None if it may."""
    contact = conversation.contact
    if contact.blocked:
        return ReplySkipReason.CONTACT_BLOCKED
    if is_blacklisted(contact):
        return ReplySkipReason.BLACKLISTED
    if contact.is_saved_contact and conversation.business.skip_saved_contacts:
        return ReplySkipReason.SAVED_CONTACT
    if conversation.channel.status is not ChannelStatus.CONNECTED:
        return ReplySkipReason.CHANNEL_UNAVAILABLE
    if conversation.channel.paused:
        return ReplySkipReason.CHANNEL_PAUSED
    if conversation.business.bot_paused:
        return ReplySkipReason.BOT_PAUSED
    if conversation.mode is ConversationMode.HUMAN:
        return ReplySkipReason.HUMAN_MODE
    if is_auto_responder(conversation):
        return ReplySkipReason.AUTO_RESPONDER
    return None
