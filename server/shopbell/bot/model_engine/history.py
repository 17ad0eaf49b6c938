"""A conversation as chat messages whose roles alternate, which some chat templates require."""

from collections.abc import Sequence
from itertools import dropwhile, groupby
from typing import Any

from shopbell.bot.context import HistoryMessage, truncate_middle
from shopbell.bot.model_engine.encoding import TokenBudget, encode_section, neutralize_markup
from shopbell.integrations.model_server import (
    ChatMessage,
    build_assistant_message,
    build_user_message,
)
from shopbell.models.message import MessageAuthor, MessageType

MAX_CONTEXT_TEXT_LENGTH = 500
MAX_CART_ITEM_COUNT = 20
TRANSCRIPT_KEYS = {
    MessageType.AUDIO: "voiceTranscript",
    MessageType.IMAGE: "imageDescription",
    MessageType.VIDEO: "videoDescription",
    MessageType.FILE: "fileSummary",
}


def describe_customer_message(message: HistoryMessage) -> dict[str, Any]:
    description: dict[str, Any] = {}
    if message.text:
        description["text"] = truncate_middle(message.text)
    if message.type in TRANSCRIPT_KEYS and message.transcript:
        description[TRANSCRIPT_KEYS[message.type]] = truncate_middle(message.transcript)
    elif message.type in TRANSCRIPT_KEYS:
        description["unreadableAttachment"] = message.type
    if message.context is not None:
        items = message.context.items[:MAX_CART_ITEM_COUNT]
        parts = [message.context.text, *(f"{item.qty} x {item.name}" for item in items)]
        description[message.context.kind] = "\n".join(filter(None, parts))[:MAX_CONTEXT_TEXT_LENGTH]
    return description


def convert_message(message: HistoryMessage) -> ChatMessage:
    if message.author is MessageAuthor.CUSTOMER:
        section = encode_section("customer_messages", [describe_customer_message(message)])
        return build_user_message(section)
    text = message.customer_text or f"({message.type} attachment)"
    return build_assistant_message(neutralize_markup(text))


def convert_history(history: Sequence[HistoryMessage], budget: TokenBudget) -> list[ChatMessage]:
    """Return the newest messages that fit `budget`, starting with one of the customer's."""
    newest_first = budget.select_leading_items(map(convert_message, reversed(history)))
    return list(dropwhile(lambda message: message["role"] != "user", reversed(newest_first)))


def merge_consecutive_roles(messages: Sequence[ChatMessage]) -> list[ChatMessage]:
    return [
        {"role": role, "content": "\n".join(message["content"] for message in group)}
        for role, group in groupby(messages, key=lambda message: message["role"])
    ]
