from uuid import UUID

from celery import shared_task

from shopbell.bot.language.detection import detect_language
from shopbell.core.database import db
from shopbell.models.conversation import Conversation
from shopbell.services.messaging import follow_ups
from shopbell.services.records import lock_record
from shopbell.services.translations import translate_text


@shared_task(name="enqueue_due_follow_ups")
def enqueue_due_follow_ups() -> None:
    follow_ups.enqueue_due_follow_ups()
    db.session.commit()


@shared_task(name="send_follow_up")
def send_follow_up(conversation_id: UUID) -> None:
    conversation = db.session.get(Conversation, conversation_id)
    if conversation is None:
        return
    custom_text = conversation.business.follow_up_text
    if custom_text and follow_ups.is_follow_up_allowed(conversation):
        db.session.commit()
        custom_text = translate_custom_text(conversation)
    conversation = lock_record(Conversation, conversation_id)
    if conversation is not None and follow_ups.is_follow_up_due(conversation):
        follow_ups.end_idle_period(conversation, custom_text)
    db.session.commit()


def translate_custom_text(conversation: Conversation) -> str:
    """Return the owner's text in the contact's language, or as written if that fails."""
    business = conversation.business
    text = business.follow_up_text
    language = conversation.contact.language or business.language
    if detect_language(text, business.language) == language:
        return text
    return translate_text(text, language, business.id) or text
