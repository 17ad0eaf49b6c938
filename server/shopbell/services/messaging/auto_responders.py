"""Detection of a machine on the other side, which would exchange replies with the bot forever."""

import re
from collections.abc import Sequence
from datetime import timedelta

from rapidfuzz import fuzz

from shopbell.models.conversation import AttentionReason, Conversation
from shopbell.models.message import Message, MessageAuthor
from shopbell.services.messaging.conversations import flag_conversation
from shopbell.services.messaging.messages import list_recent_messages

# A responder that rotates through four texts then receives at most nine replies.
MAX_AUTOMATED_TURNS = 6
COMPARED_MESSAGE_COUNT = 12
COMPARED_TEXT_LENGTH = 500
MIN_REPEAT_SIMILARITY = 90
MAX_AUTOMATED_DELAY = timedelta(minutes=2)
# A person can paste or dictate a short answer at once, but not read a reply and type a long one.
MIN_TIMED_TEXT_LENGTH = 60
MAX_HUMAN_CHARACTERS_PER_SECOND = 15


def is_auto_responder(conversation: Conversation) -> bool:
    return conversation.automated_turn_count >= MAX_AUTOMATED_TURNS


def track_automated_turns(conversation: Conversation) -> None:
    """Count the newest message if it is a machine's answer to the bot; a person's resets to 0."""
    if conversation.last_sequence == 1:
        return
    *earlier_messages, message = list_recent_messages(conversation, COMPARED_MESSAGE_COUNT)
    if not is_machine_written(message, earlier_messages):
        conversation.automated_turn_count = 0
    elif earlier_messages[-1].author is MessageAuthor.BOT:
        conversation.automated_turn_count += 1
        if conversation.automated_turn_count == MAX_AUTOMATED_TURNS:
            flag_conversation(conversation, AttentionReason.AUTO_RESPONDER)


def is_machine_written(message: Message, earlier_messages: Sequence[Message]) -> bool:
    delay = message.created_at - earlier_messages[-1].created_at
    if delay > MAX_AUTOMATED_DELAY:
        return False
    typable_length = delay.total_seconds() * MAX_HUMAN_CHARACTERS_PER_SECOND
    if len(message.text or "") > max(typable_length, MIN_TIMED_TEXT_LENGTH):
        return True
    return any(
        fuzz.ratio(mask_numbers(message), mask_numbers(earlier)) >= MIN_REPEAT_SIMILARITY
        for earlier in earlier_messages
        if earlier.author is MessageAuthor.CUSTOMER and earlier.type is message.type
    )


def mask_numbers(message: Message) -> str:
    """Hide ticket numbers and times. Files without a caption never match each other."""
    if message.text is None:
        return str(message.id)
    return re.sub(r"\d+", "0", message.text[:COMPARED_TEXT_LENGTH].casefold())
