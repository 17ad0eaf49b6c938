from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.message import Message, MessageAuthor, MessageStatus
from shopbell.services.messaging.conversations import publish_conversation
from shopbell.services.messaging.messages import append_message


def store_message(conversation, text="Hello", **fields):
    """Append a message, by default the customer's, without running the pipeline."""
    defaults = {
        "author": MessageAuthor.CUSTOMER,
        "status": MessageStatus.SENT,
        "sent_at": get_current_time(),
    }
    message = Message(text=text, **defaults | fields)
    append_message(conversation, message)
    publish_conversation(conversation)
    db.session.commit()
    return message
