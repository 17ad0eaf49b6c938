"""Meta's connection flows without a browser, and webhook content that the simulator lacks."""

import time
from urllib.parse import parse_qsl, urlencode, urlsplit
from uuid import uuid4

import requests

from dev.simulator.state import SimulatedMessage
from shopbell.core.database import db
from shopbell.core.settings import get_settings
from shopbell.models.message import Message, MessageAuthor
from shopbell.services.outbound import queue_message


def get_query_parameters(url):
    return dict(parse_qsl(urlsplit(url).query))


def submit_meta_consent(service, authorization_url, account_names, decision="allow"):
    """Answer the consent page and return the server's callback URL that a browser would open."""
    form = {"decision": decision, "account_names": account_names}
    if service.name != "whatsapp":
        return post_consent_form(authorization_url, form)
    settings = get_settings()
    query = {
        "client_id": settings.meta_app_id,
        "config_id": settings.whatsapp_config_id,
        "response_type": "code",
        "state": get_query_parameters(authorization_url)["state"],
    }
    dialog_url = f"{service.address.browser_url}/dialog/oauth?{urlencode(query)}"
    result_query = urlsplit(post_consent_form(dialog_url, form)).query
    return f"{settings.public_url}/connections/whatsapp/callback/?{result_query}"


def post_consent_form(url, form):
    return requests.post(url, data=form, allow_redirects=False).headers["Location"]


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
