"""The request rules of the strictest model servers. A request that meets all is portable."""

import json
from itertools import pairwise
from typing import Any

IMAGE_URL_PREFIXES = ("data:image/jpeg;base64,", "data:image/png;base64,")


def list_rule_violations(body: dict[str, Any]) -> list[str]:
    messages = body["messages"]
    roles = [message["role"] for message in messages]
    chat_roles = [role for role in roles if role != "system"]
    tool_calls = [call for message in messages for call in message.get("tool_calls", [])]
    result_ids = [message["tool_call_id"] for message in messages if message["role"] == "tool"]
    rules = {
        "model is required": bool(body.get("model")),
        "only the first message may be a system message": "system" not in roles[1:],
        "the chat must start with a user message": chat_roles[:1] == ["user"],
        "the chat must not end with an assistant message": roles[-1:] != ["assistant"],
        "roles must alternate": all(
            role != next_role or role == "tool" for role, next_role in pairwise(roles)
        ),
        "a user message must not follow a tool result": ("tool", "user") not in pairwise(roles),
        "content must not be null": all(message.get("content") is not None for message in messages),
        "tools must not be empty": body.get("tools") != [],
        "tool schemas must have no references": "$ref" not in json.dumps(body.get("tools")),
        "tool_choice and parallel_tool_calls are not supported": body.keys().isdisjoint(
            {"tool_choice", "parallel_tool_calls"}
        ),
        "tools and response_format exclude each other": not (
            "tools" in body and "response_format" in body
        ),
        "each tool call needs an id": all(call["id"] for call in tool_calls),
        "each tool call needs one result": [call["id"] for call in tool_calls] == result_ids,
        "arguments must be a JSON string": all(
            is_json_string(call["function"]["arguments"]) for call in tool_calls
        ),
        "an image must be a JPEG or PNG data URL without detail": all(
            image["url"].startswith(IMAGE_URL_PREFIXES) and "detail" not in image
            for image in list_images(body)
        ),
    }
    return [rule for rule, is_satisfied in rules.items() if not is_satisfied]


def list_images(body: dict[str, Any]) -> list[dict[str, str]]:
    return [
        part["image_url"]
        for message in body["messages"]
        if isinstance(message.get("content"), list)
        for part in message["content"]
        if part["type"] == "image_url"
    ]


def is_json_string(value: Any) -> bool:
    try:
        json.loads(value)
    except (TypeError, ValueError):
        return False
    return True
