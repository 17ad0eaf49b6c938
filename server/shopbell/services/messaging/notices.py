"""Messages about an order or an appointment that are not the bot's reply to a customer."""

from shopbell.core.database import db
from shopbell.models.business import Character
from shopbell.models.conversation import Conversation
from shopbell.models.message import FailureReason, Message, MessageAuthor
from shopbell.models.message_details import MessageTemplate
from shopbell.services.connections.channels import get_capabilities
from shopbell.services.customers.blacklist import is_blacklisted
from shopbell.services.localization import Localizer
from shopbell.services.messaging.conversations import publish_conversation
from shopbell.services.messaging.delivery_status import mark_failed
from shopbell.services.messaging.outbound import queue_message
from shopbell.services.messaging.send_rules import get_send_refusal_reason
from shopbell.services.messaging.text_splitting import split_text
from shopbell.services.translations import load_template_translations


def create_localizer(conversation: Conversation) -> Localizer:
    business, contact = conversation.business, conversation.contact
    language = contact.language or business.language
    return Localizer(
        language,
        Character(business.character_id),
        contact.display_name,
        business.language,
        load_template_translations(db.session(), language),
    )


def send_notice(
    conversation: Conversation,
    text: str,
    *,
    template: MessageTemplate | None = None,
    is_optional: bool = False,
) -> None:
    """Queue `text`, in human mode too. The caller holds the conversation's row lock.

    `template` replaces `text` if the messaging window has closed. A notice that cannot be sent
    becomes a failed message, of which the owner is notified. If `is_optional`, it is dropped.
    """
    contact = conversation.contact
    is_excluded = contact.blocked or is_blacklisted(contact)
    if is_optional and (is_excluded or get_send_refusal_reason(conversation) is not None):
        return
    for index, part in enumerate(
        split_text(text, get_capabilities(conversation.channel).fits_text)
    ):
        message = Message(
            author=MessageAuthor.BOT,
            text=part,
            template=template if index == 0 else None,
            is_notice=True,
        )
        queue_message(conversation, message)
        if is_excluded:
            mark_failed(conversation, message, FailureReason.RECIPIENT_UNAVAILABLE)
    publish_conversation(conversation)
