"""Delivery of a conversation's pending messages, one at a time and in order.

A delivery has three steps, and the provider call between the other two holds no transaction:
claim_delivery, send_delivery, then record_success or record_failure.
"""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.errors import (
    ChannelAccessError,
    PermanentProviderError,
    ProviderError,
    TemporaryProviderError,
)
from shopbell.channels.events import Customer
from shopbell.channels.outbound import OutboundMessage
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.events import enqueue_task
from shopbell.integrations.container import get_adapter
from shopbell.models.conversation import Conversation
from shopbell.models.message import FailureReason, Message, MessageStatus
from shopbell.models.message_details import ContextKind
from shopbell.services.connections.channels import get_capabilities
from shopbell.services.messaging.delivery_status import extend_echo_deadline, mark_failed, mark_sent
from shopbell.services.messaging.message_media import attach_outbound_media
from shopbell.services.messaging.messages import lock_message_conversation
from shopbell.services.messaging.send_rules import get_send_refusal_reason
from shopbell.services.records import lock_record
from shopbell.services.retries import compute_retry_time

# Delays double from 2 s, so the attempts span about eight minutes.
MAX_DELIVERY_ATTEMPTS = 9
# Longer than an upload and a send that both reach their timeouts.
IN_FLIGHT_TIMEOUT = timedelta(seconds=90)
SELECT_PENDING_MESSAGES = (
    select(Message)
    .where(Message.conversation_id == bindparam("conversation_id"))
    .where(Message.status == MessageStatus.PENDING)
    .order_by(Message.sequence)
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class Delivery:
    conversation: Conversation
    message: Message
    outbound_message: OutboundMessage


def claim_delivery(conversation_id: UUID) -> Delivery | None:
    """Claim the oldest pending message if it is due, failing those that cannot be sent."""
    conversation = lock_record(Conversation, conversation_id)
    if conversation is None:
        return None
    now = get_current_time()
    for message in list_pending_messages(conversation):
        if message.delivery_due_at is not None and message.delivery_due_at > now:
            return None
        if message.delivery_started_at is not None:
            # The worker stopped during the provider call.
            mark_failed(conversation, message, FailureReason.OUTCOME_UNKNOWN)
            continue
        refusal_reason = get_send_refusal_reason(conversation)
        uses_template = (
            refusal_reason is FailureReason.WINDOW_CLOSED
            and message.template is not None
            and get_capabilities(conversation.channel).supports_templates
        )
        if refusal_reason is not None and not uses_template:
            mark_failed(conversation, message, refusal_reason)
            continue
        message.delivery_attempt_count += 1
        message.delivery_started_at = now
        message.delivery_due_at = now + IN_FLIGHT_TIMEOUT
        if message.echo_deadline is not None:
            # Both attempts may be echoed, and the message stores only one external_id.
            extend_echo_deadline(message)
        outbound_message = build_outbound_message(conversation, message, uses_template)
        return Delivery(conversation, message, outbound_message)
    return None


def send_delivery(delivery: Delivery, account: ChannelAccount) -> str:
    outbound_message = delivery.outbound_message
    if delivery.message.media_file is not None:
        outbound_message = attach_outbound_media(outbound_message, delivery.message.media_file)
    adapter = get_adapter(delivery.conversation.channel.provider)
    return adapter.send_message(account, outbound_message)


def record_success(message: Message, external_id: str) -> None:
    mark_sent(lock_message_conversation(message), message, external_id)


def record_failure(message: Message, error: ProviderError) -> None:
    conversation = lock_message_conversation(message)
    if message.status is not MessageStatus.PENDING:
        # An echo or a status reported the outcome first.
        return
    match error:
        case TemporaryProviderError() if message.delivery_attempt_count < MAX_DELIVERY_ATTEMPTS:
            schedule_retry(message, error.retry_after_seconds)
        case TemporaryProviderError():
            mark_failed(conversation, message, FailureReason.PROVIDER_UNAVAILABLE)
        case PermanentProviderError():
            mark_failed(conversation, message, error.reason)
        case ChannelAccessError():
            mark_failed(conversation, message, FailureReason.CHANNEL_UNAVAILABLE)
        case _:
            mark_failed(conversation, message, FailureReason.OUTCOME_UNKNOWN)


def schedule_retry(message: Message, retry_after_seconds: float | None) -> None:
    message.delivery_started_at = None
    message.delivery_due_at = compute_retry_time(
        message.delivery_attempt_count, retry_after_seconds
    )
    enqueue_task(
        "deliver_messages",
        message.conversation_id,
        message.business_id,
        due_at=message.delivery_due_at,
    )


def list_pending_messages(conversation: Conversation) -> list[Message]:
    return list(db.session.scalars(SELECT_PENDING_MESSAGES, {"conversation_id": conversation.id}))


def build_outbound_message(
    conversation: Conversation, message: Message, uses_template: bool
) -> OutboundMessage:
    contact = conversation.contact
    return OutboundMessage(
        id=message.id,
        recipient=Customer(
            external_user_id=contact.external_user_id, handle=contact.handle, phone=contact.phone
        ),
        external_thread_id=conversation.external_thread_id,
        text=message.text or "",
        template=message.template if uses_template else None,
        is_catalog=message.context is not None and message.context.kind is ContextKind.CATALOG,
    )
