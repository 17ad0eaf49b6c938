"""Calls of a chat's adapter without the pipeline around it."""

from uuid import uuid4

from shopbell.channels.accounts import ConnectionRequest
from shopbell.channels.events import Customer
from shopbell.channels.outbound import OutboundMessage
from shopbell.integrations.container import get_adapter
from shopbell.services.connections.channels import load_account


def send_through_adapter(chat, text="Yes, it is in stock.", **fields):
    message = OutboundMessage(
        recipient=Customer(external_user_id=chat.conversation.contact.external_user_id),
        external_thread_id=chat.conversation.external_thread_id,
        text=text,
        **{"id": uuid4()} | fields,
    )
    return get_adapter(chat.channel.provider).send_message(load_account(chat.channel), message)


def build_connection_request(**fields):
    return ConnectionRequest(
        state="state-1",
        redirect_uri="http://localhost/callback/",
        code_verifier="v" * 43,
        fields=fields,
    )


def run_next_poll(chat):
    poll_interval = get_adapter(chat.channel.provider).poll_interval
    chat.worker.run_periodic_task("enqueue_due_polls", poll_interval)
