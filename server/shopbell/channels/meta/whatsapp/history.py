"""Earlier chats that the WhatsApp Business app shares after signup."""

from collections.abc import Iterator
from functools import partial
from operator import attrgetter
from typing import Any

from shopbell.channels.content import build_context
from shopbell.channels.events import ChannelEvent, Customer, MessageEchoed, MessageReceived
from shopbell.channels.meta.whatsapp.content import parse_content
from shopbell.channels.meta.whatsapp.customers import build_customer
from shopbell.channels.meta.whatsapp.messages import MessageBatch
from shopbell.channels.parsing import parse_entries, parse_timestamp
from shopbell.models.message_details import ContextKind

SKIPPED_TYPES = ("reaction", "system", "edit", "revoke")


def parse_history(account_id: str, value: Any) -> list[ChannelEvent]:
    """Most messages arrive in threads. Those with a file arrive again, in the live shape."""
    batch = MessageBatch(account_id, value)
    return [
        *parse_entries(batch.get_list("history"), partial(parse_history_chunk, account_id)),
        *parse_entries(batch.get_list("messages"), partial(parse_single_message, batch, "from")),
        *parse_entries(
            batch.get_list("message_echoes"), partial(parse_single_message, batch, "to")
        ),
    ]


def parse_single_message(
    batch: MessageBatch, customer_side: str, message: Any
) -> Iterator[ChannelEvent]:
    customer = batch.get_customer(
        message.get(f"{customer_side}_user_id"), message.get(customer_side)
    )
    return parse_message(batch.account_id, customer, message)


def parse_history_chunk(account_id: str, chunk: Any) -> list[ChannelEvent]:
    return parse_entries(chunk.get("threads", []), partial(parse_thread, account_id))


def parse_thread(account_id: str, thread: Any) -> list[ChannelEvent]:
    identity = thread.get("context") or {}
    customer = build_customer(
        identity.get("user_id"),
        identity.get("wa_id") or thread.get("id"),
        username=identity.get("username"),
    )
    events = parse_entries(thread["messages"], partial(parse_message, account_id, customer))
    # Newest first, so that storing one renumbers no other.
    return sorted(events, key=attrgetter("sent_at"))[::-1]


def parse_message(account_id: str, customer: Customer, message: Any) -> Iterator[ChannelEvent]:
    if message.get("type") in SKIPPED_TYPES:
        return
    content = parse_content(message)
    if "media_source" in content:
        # Downloading would send months of old files to the model.
        content = {"text": content["text"], "context": build_context(ContextKind.UNSUPPORTED)}
    customer_ids = {customer.external_user_id, *customer.previous_user_ids}
    sender_ids = {message.get("from"), message.get("from_user_id")}
    event_class = MessageReceived if customer_ids & sender_ids else MessageEchoed
    yield event_class(
        external_account_id=account_id,
        customer=customer,
        external_id=message["id"],
        sent_at=parse_timestamp(message["timestamp"]),
        is_history=True,
        **content,
    )
