"""Chat messages in the form that every OpenAI-compatible server accepts."""

import json
from base64 import b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

ChatMessage = dict[str, Any]


@dataclass(frozen=True)
class ModelToolCall:
    id: str
    name: str
    # None if the model's arguments are not a JSON object.
    arguments: dict[str, Any] | None


@dataclass(frozen=True)
class Completion:
    # Without reasoning. Empty only beside tool calls.
    text: str
    tool_calls: list[ModelToolCall]
    # True if the output limit cut `text` off.
    is_truncated: bool


def build_system_message(text: str) -> ChatMessage:
    return {"role": "system", "content": text}


def build_user_message(text: str, jpeg_images: Sequence[bytes] = ()) -> ChatMessage:
    if not jpeg_images:
        return {"role": "user", "content": text}
    image_urls = [f"data:image/jpeg;base64,{b64encode(image).decode()}" for image in jpeg_images]
    image_parts = [{"type": "image_url", "image_url": {"url": url}} for url in image_urls]
    return {"role": "user", "content": [*image_parts, {"type": "text", "text": text}]}


def build_assistant_message(text: str, tool_calls: Sequence[ModelToolCall] = ()) -> ChatMessage:
    message: ChatMessage = {"role": "assistant", "content": text}
    if tool_calls:
        message["tool_calls"] = [
            {
                "id": call.id,
                "type": "function",
                "function": {"name": call.name, "arguments": json.dumps(call.arguments or {})},
            }
            for call in tool_calls
        ]
    return message


def build_tool_message(call: ModelToolCall, content: str) -> ChatMessage:
    return {"role": "tool", "tool_call_id": call.id, "content": content}
