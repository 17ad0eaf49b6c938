"""One bot turn: claim the conversation, draft outside any transaction, then commit or discard."""

from copy import deepcopy
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from shopbell.bot.actions import apply_draft
from shopbell.bot.context import BusinessProfile, HistoryMessage, ReplyContext
from shopbell.bot.draft import ReplyDraft
from shopbell.core.clock import get_current_time
from shopbell.core.settings import get_settings
from shopbell.models.contact import Contact
from shopbell.models.conversation import AttentionReason, Conversation
from shopbell.models.message import MediaStatus, Message, MessageAuthor, MessageStatus
from shopbell.models.message_details import ReplyTrace
from shopbell.services.connections.channels import get_capabilities
from shopbell.services.messaging.conversations import flag_conversation, publish_conversation
from shopbell.services.messaging.follow_ups import start_idle_period
from shopbell.services.messaging.messages import list_recent_messages
from shopbell.services.messaging.reply_rules import get_reply_skip_reason
from shopbell.services.messaging.reply_scheduling import (
    cancel_pending_reply,
    enqueue_pending_reply,
    release_lease,
)
from shopbell.services.records import lock_record
from shopbell.services.translations import request_template_translations

CONTEXT_MESSAGE_COUNT = 30
MAX_REPLY_ATTEMPTS = 3
MAX_DISCARDED_DRAFTS = 2
# Added to the model deadline: time for the fallback engine and the commit.
LEASE_MARGIN = timedelta(seconds=15)
MEDIA_TIMEOUT = timedelta(seconds=60)


@dataclass(frozen=True)
class Turn:
    conversation_id: UUID
    contact_id: UUID
    lease_token: UUID
    last_sequence: int
    first_message_at: datetime
    context: ReplyContext


def claim_turn(conversation_id: UUID) -> Turn | None:
    """Lease the conversation if its reply is due and allowed."""
    conversation = lock_record(Conversation, conversation_id)
    if conversation is None or not is_reply_claimable(conversation):
        return None
    history, unanswered = load_context_messages(conversation)
    if not unanswered or get_reply_skip_reason(conversation) is not None:
        cancel_pending_reply(conversation)
        return None
    if any(is_awaiting_media(message) for message in unanswered):
        return None
    if conversation.reply_attempt_count >= MAX_REPLY_ATTEMPTS:
        cancel_pending_reply(conversation)
        flag_conversation(conversation, AttentionReason.REPLY_FAILED)
        publish_conversation(conversation)
        return None

    model_deadline = timedelta(seconds=get_settings().model_deadline_seconds)
    # An expired lease can belong to a slow worker. Attempts at the same messages share a token,
    # so the first draft to finish is sent. Otherwise an overload would discard every attempt.
    if conversation.lease_token is None or conversation.burst_started_at is not None:
        conversation.lease_token = uuid4()
    conversation.lease_expires_at = get_current_time() + model_deadline + LEASE_MARGIN
    conversation.reply_attempt_count += 1
    # The next customer message starts a new burst, which is how commit_turn detects it.
    conversation.burst_started_at = None
    return Turn(
        conversation_id=conversation.id,
        contact_id=conversation.contact_id,
        lease_token=conversation.lease_token,
        last_sequence=conversation.last_sequence,
        first_message_at=unanswered[0].created_at,
        context=build_reply_context(conversation, history, unanswered),
    )


def commit_turn(turn: Turn, draft: ReplyDraft) -> None:
    """Apply `draft`, unless the conversation changed while it was generated."""
    if turn.context.is_first_reply or draft.language != turn.context.language:
        # The contact's language changes below, and a contact is locked before its conversation.
        lock_record(Contact, turn.contact_id)
    conversation = lock_leased_conversation(turn)
    if conversation is None:
        return
    if get_reply_skip_reason(conversation) is not None:
        cancel_pending_reply(conversation)
        return

    has_newer_message = conversation.burst_started_at is not None
    if has_newer_message:
        release_lease(conversation)
        conversation.reply_attempt_count = 0
        enqueue_pending_reply(conversation)
        if draft.actions or conversation.discarded_draft_count < MAX_DISCARDED_DRAFTS:
            conversation.discarded_draft_count += 1
            return
        conversation.discarded_draft_count = 0
        conversation.last_answered_sequence = turn.last_sequence
    else:
        cancel_pending_reply(conversation)

    conversation.contact.language = draft.language
    conversation.dialog_state = draft.dialog_state
    apply_draft(conversation, draft, build_trace(turn, draft))
    start_idle_period(conversation)
    request_template_translations(draft.language)
    publish_conversation(conversation)


def abort_turn(turn: Turn) -> None:
    """Release the lease after an engine error, so that the next attempt starts at once."""
    if conversation := lock_leased_conversation(turn):
        release_lease(conversation)
        enqueue_pending_reply(conversation)


def lock_leased_conversation(turn: Turn) -> Conversation | None:
    conversation = lock_record(Conversation, turn.conversation_id)
    return conversation if conversation and conversation.lease_token == turn.lease_token else None


def is_reply_claimable(conversation: Conversation) -> bool:
    now = get_current_time()
    is_due = conversation.reply_due_at is not None and conversation.reply_due_at <= now
    is_leased = conversation.lease_expires_at is not None and conversation.lease_expires_at > now
    return is_due and not is_leased


def is_awaiting_media(message: Message) -> bool:
    is_within_timeout = get_current_time() - message.created_at < MEDIA_TIMEOUT
    return message.media_status is MediaStatus.PENDING and is_within_timeout


def load_context_messages(conversation: Conversation) -> tuple[list[Message], list[Message]]:
    """Return the history and the unanswered messages, as the customer sees them."""
    history: list[Message] = []
    unanswered: list[Message] = []
    for message in list_recent_messages(conversation, CONTEXT_MESSAGE_COUNT):
        if message.deleted_at is not None or message.status is MessageStatus.FAILED:
            continue
        is_unanswered = (
            message.author is MessageAuthor.CUSTOMER
            and message.sequence > conversation.last_answered_sequence
            and not message.is_receipt
        )
        (unanswered if is_unanswered else history).append(message)
    return history, unanswered


def build_reply_context(
    conversation: Conversation, history: list[Message], unanswered: list[Message]
) -> ReplyContext:
    contact = conversation.contact
    return ReplyContext(
        business=BusinessProfile.model_validate(conversation.business),
        channel_kind=conversation.channel.kind,
        capabilities=get_capabilities(conversation.channel),
        contact_id=contact.id,
        customer_name=contact.display_name,
        language=contact.language or conversation.business.language,
        history=[HistoryMessage.model_validate(message) for message in history],
        unanswered=[HistoryMessage.model_validate(message) for message in unanswered],
        dialog_state=deepcopy(conversation.dialog_state),
        # A contact's language is first set when the bot's first reply commits.
        is_first_reply=contact.language is None,
        listing=conversation.listing,
    )


def build_trace(turn: Turn, draft: ReplyDraft) -> ReplyTrace:
    return ReplyTrace(
        engine=draft.engine,
        sources=draft.sources,
        tool_calls=draft.tool_calls,
        fallback_reason=draft.fallback_reason,
        latency_ms=(get_current_time() - turn.first_message_at) // timedelta(milliseconds=1),
    )
