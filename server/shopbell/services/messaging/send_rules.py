"""Whether the provider would accept a message in a conversation."""

from datetime import datetime

from shopbell.core.clock import get_current_time
from shopbell.models.channel import ChannelStatus
from shopbell.models.conversation import Conversation
from shopbell.models.message import FailureReason
from shopbell.schemas.conversations import SendRules
from shopbell.services.connections.channels import get_capabilities


def get_window_close_time(conversation: Conversation) -> datetime | None:
    """Return None for a channel without a messaging window."""
    window = get_capabilities(conversation.channel).messaging_window
    if window is None:
        return None
    if conversation.last_inbound_at is None:
        return conversation.created_at
    return conversation.last_inbound_at + window


def get_send_refusal_reason(conversation: Conversation) -> FailureReason | None:
    if conversation.channel.status is not ChannelStatus.CONNECTED:
        return FailureReason.CHANNEL_UNAVAILABLE
    closes_at = get_window_close_time(conversation)
    if closes_at is not None and closes_at <= get_current_time():
        return FailureReason.WINDOW_CLOSED
    message_limit = get_capabilities(conversation.channel).max_consecutive_messages
    if message_limit is not None and conversation.consecutive_sent_count >= message_limit:
        return FailureReason.REPLY_LIMIT_REACHED
    return None


def build_send_rules(conversation: Conversation) -> SendRules:
    capabilities = get_capabilities(conversation.channel)
    return SendRules(
        refusal_reason=get_send_refusal_reason(conversation),
        window_closes_at=get_window_close_time(conversation),
        text_limit=capabilities.text_limit,
        accepts_single_answer=capabilities.accepts_single_answer,
        media_limits=dict(capabilities.media_limits),
    )
