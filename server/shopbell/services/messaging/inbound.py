"""Storage of a customer's message, and the decision whether the bot answers it."""

from datetime import datetime, timedelta
from uuid import UUID

from shopbell.channels.events import MessageEvent, MessageReceived
from shopbell.core.clock import get_current_time
from shopbell.models.channel import Channel
from shopbell.models.conversation import AttentionReason, Conversation
from shopbell.models.media_file import MediaFile
from shopbell.models.message import MediaStatus, Message, MessageAuthor, MessageStatus
from shopbell.services.customers.contacts import upsert_contact
from shopbell.services.google.busy_periods import request_busy_check
from shopbell.services.messaging.auto_responders import track_automated_turns
from shopbell.services.messaging.conversations import (
    flag_conversation,
    lock_or_create_conversation,
    publish_conversation,
)
from shopbell.services.messaging.history import insert_history_message
from shopbell.services.messaging.message_context import resolve_context
from shopbell.services.messaging.message_media import request_extraction
from shopbell.services.messaging.message_triggers import apply_text_triggers
from shopbell.services.messaging.messages import append_message, find_by_external_id
from shopbell.services.messaging.reply_rules import get_reply_skip_reason
from shopbell.services.messaging.reply_scheduling import cancel_pending_reply, schedule_reply
from shopbell.services.messaging.takeover import resume_bot_if_timed_out
from shopbell.services.payments.receipts import record_receipt
from shopbell.services.visitors.visitor_events import publish_visitor_message

# An older message was delayed at the provider. The owner decides whether it still needs an answer.
MAX_ANSWERABLE_AGE = timedelta(hours=23)


def receive_message(
    channel: Channel,
    event: MessageReceived,
    *,
    client_id: UUID | None = None,
    media_file: MediaFile | None = None,
) -> Message:
    """Store the message once per `event.external_id`. `media_file` is a file already uploaded."""
    conversation = lock_event_conversation(channel, event)
    if existing_message := find_by_external_id(channel, event.external_id):
        return existing_message
    message = Message(author=MessageAuthor.CUSTOMER, client_id=client_id, media_file=media_file)
    if event.is_history:
        store_event_message(conversation, message, event)
        skip_last_message(conversation)
    else:
        record_customer_activity(conversation, get_sent_time(event))
        store_event_message(conversation, message, event)
        publish_visitor_message(conversation, message)
        apply_text_triggers(conversation, message)
        record_receipt(conversation, message)
        if not message.is_receipt:
            decide_reply(conversation, event)
    publish_conversation(conversation)
    return message


def lock_event_conversation(channel: Channel, event: MessageEvent) -> Conversation:
    contact = upsert_contact(channel, event.customer)
    conversation = lock_or_create_conversation(contact, event.external_thread_id)
    if event.listing is not None:
        conversation.listing = event.listing
    return conversation


def store_event_message(conversation: Conversation, message: Message, event: MessageEvent) -> None:
    """Copy the content of `event` to the new `message` and store it."""
    message.type = event.type
    message.text = event.text
    message.context = resolve_context(conversation, event)
    message.external_id = event.external_id
    message.sent_at = get_sent_time(event)
    message.status = MessageStatus.SENT
    message.media_source = event.media_source
    if event.media_source is not None or message.media_file is not None:
        message.media_status = MediaStatus.PENDING
    if event.is_history:
        insert_history_message(conversation, message)
    else:
        append_message(conversation, message)
    if message.media_status is MediaStatus.PENDING:
        request_extraction(message, uses_model=is_answerable(event))


def get_sent_time(event: MessageEvent) -> datetime:
    """A provider's clock can be ahead of ours."""
    return min(event.sent_at, get_current_time())


def record_customer_activity(conversation: Conversation, sent_at: datetime) -> None:
    conversation.unread = True
    conversation.consecutive_sent_count = 0
    if conversation.last_inbound_at is None or sent_at > conversation.last_inbound_at:
        conversation.last_inbound_at = sent_at
        conversation.contact.last_seen = sent_at


def decide_reply(conversation: Conversation, event: MessageReceived) -> None:
    resume_bot_if_timed_out(conversation)
    track_automated_turns(conversation)
    if get_reply_skip_reason(conversation) is not None:
        cancel_pending_reply(conversation)
        return
    if is_answerable(event):
        schedule_reply(conversation)
        request_busy_check(conversation.business)
        return
    if event.expects_reply:
        flag_conversation(conversation, AttentionReason.LATE_MESSAGE)
    skip_last_message(conversation)


def skip_last_message(conversation: Conversation) -> None:
    """Exclude the newest message from the next reply, unless a reply is already pending."""
    if conversation.reply_due_at is None:
        conversation.last_answered_sequence = conversation.last_sequence


def is_answerable(event: MessageEvent) -> bool:
    return (
        isinstance(event, MessageReceived)
        and event.expects_reply
        and not event.is_history
        and get_current_time() - event.sent_at <= MAX_ANSWERABLE_AGE
    )
