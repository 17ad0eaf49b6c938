from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.message import Message, MessageAuthor, MessageStatus
from shopbell.services.messaging.messages import append_message


def store_message(conversation, text, **values):
    """Append a customer's message without running the pipeline."""
    message = Message(
        author=MessageAuthor.CUSTOMER,
        status=MessageStatus.SENT,
        sent_at=get_current_time(),
        text=text,
        **values,
    )
    append_message(conversation, message)
    db.session.commit()
    return message
