"""Creation of outbound messages. Callers hold the conversation's row lock."""

from uuid import UUID

from shopbell.core.clock import get_current_time
from shopbell.core.errors import ConflictError, InvalidFieldError
from shopbell.core.events import enqueue_task
from shopbell.core.owner_text import OwnerText
from shopbell.models.conversation import AttentionReason, Conversation
from shopbell.models.message import Message, MessageAuthor, MessageStatus
from shopbell.models.message_details import ReplyTrace
from shopbell.services.connections.channels import get_capabilities
from shopbell.services.messaging.conversations import publish_conversation
from shopbell.services.messaging.messages import (
    append_message,
    find_by_client_id,
    publish_message_change,
)
from shopbell.services.messaging.takeover import record_owner_reply
from shopbell.services.messaging.text_splitting import split_text


def queue_message(conversation: Conversation, message: Message) -> None:
    """Store `message` as pending and request its delivery."""
    message.sent_at = get_current_time()
    reset_delivery(message)
    append_message(conversation, message)
    enqueue_task("deliver_messages", conversation.id, conversation.business_id)


def queue_text(
    conversation: Conversation,
    author: MessageAuthor,
    text: str,
    *,
    client_id: UUID | None = None,
    trace: ReplyTrace | None = None,
) -> Message:
    """Queue non-blank `text` as one message per part that the channel accepts. Return the first."""
    capabilities = get_capabilities(conversation.channel)
    parts = split_text(text, capabilities.fits_text)[: capabilities.max_consecutive_messages]
    first_message = Message(author=author, text=parts[0], client_id=client_id, trace=trace)
    queue_message(conversation, first_message)
    for part in parts[1:]:
        queue_message(conversation, Message(author=author, text=part))
    return first_message


def send_owner_text(conversation: Conversation, client_id: UUID, text: str) -> Message:
    if existing_message := find_by_client_id(conversation, client_id):
        return existing_message
    capabilities = get_capabilities(conversation.channel)
    if capabilities.accepts_single_answer and not capabilities.fits_text(text):
        raise InvalidFieldError(
            "text", OwnerText("Use at most {count} characters.", count=capabilities.text_limit)
        )
    if len(text) < capabilities.min_text_length:
        raise InvalidFieldError(
            "text",
            OwnerText("Use at least {count} characters.", count=capabilities.min_text_length),
        )
    message = queue_text(conversation, MessageAuthor.OWNER, text, client_id=client_id)
    record_owner_reply(conversation)
    publish_conversation(conversation)
    return message


def retry_message(conversation: Conversation, message: Message) -> None:
    if message.status is not MessageStatus.FAILED:
        raise ConflictError("not_failed", OwnerText("This message is already sent or on its way."))
    reset_delivery(message)
    if conversation.attention_reason is AttentionReason.SEND_FAILED:
        conversation.attention_reason = None
    publish_message_change(message)
    publish_conversation(conversation)
    enqueue_task("deliver_messages", conversation.id, conversation.business_id)


def reset_delivery(message: Message) -> None:
    message.status = MessageStatus.PENDING
    message.failure_reason = None
    message.external_id = None
    message.delivery_attempt_count = 0
    message.delivery_due_at = get_current_time()
