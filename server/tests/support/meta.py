"""Meta's webhook content that the simulator lacks."""

import time
from uuid import uuid4

from dev.simulator.state import SimulatedMessage
from shopbell.core.database import db
from shopbell.models.message import Message, MessageAuthor
from shopbell.services.messaging.outbound import queue_message


def send_content(chat, content, author="customer"):
    """Send a message with the webhook fields in `content`, and run the pipeline."""
    message = SimulatedMessage(
        account=chat.account, customer=chat.customer, author=author, details={"content": content}
    )
    chat.service.state.messages.append(message)
    chat.service.publish_message(message)
    chat.worker.run_queued_tasks()
    return message


def send_whatsapp_change(chat, field, value):
    chat.service.publish_change(chat.account, field, value)
    chat.worker.run_queued_tasks()


def send_messaging_event(chat, field, event):
    chat.service.publish_event(chat.account, chat.customer, field, event)
    chat.worker.run_queued_tasks()


def build_whatsapp_text(text, sender="34600000001", **fields):
    return {
        "id": f"wamid.{uuid4().hex}",
        "from": sender,
        "timestamp": str(int(time.time())),
        "type": "text",
        "text": {"body": text},
        **fields,
    }


def send_bot_message(chat, **fields):
    message = Message(author=MessageAuthor.BOT, **fields)
    queue_message(chat.conversation, message)
    db.session.commit()
    chat.worker.run_queued_tasks()
    return message
