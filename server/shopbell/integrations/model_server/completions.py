"""Conversion of the servers' differing success responses to one Completion."""

import re
import secrets
from typing import Any

from pydantic import BaseModel, Field, TypeAdapter, ValidationError

from shopbell.core.text import sanitize_json, sanitize_text
from shopbell.integrations.model_server.errors import ModelError, ModelFailure
from shopbell.integrations.model_server.messages import Completion, ModelToolCall

REASONING_START = re.compile(r"<think>|\[THINK\]|<\|channel>")
REASONING_END = re.compile(r"</think>|\[/THINK\]|<channel\|>")
CODE_FENCE = re.compile(r"```(?:\w*\n)?")
# Mistral's chat template accepts no other length.
TOOL_CALL_ID_LENGTH = 9
JSON_OBJECT = TypeAdapter(dict[str, Any])


class ResponseFunction(BaseModel):
    name: str
    arguments: Any = None


class ResponseToolCall(BaseModel):
    id: str | None = None
    function: ResponseFunction


class ResponseMessage(BaseModel):
    content: str | None = None
    tool_calls: list[ResponseToolCall] | None = None


class ResponseChoice(BaseModel):
    message: ResponseMessage
    finish_reason: str | None = None


class ResponseBody(BaseModel):
    choices: list[ResponseChoice] = Field(min_length=1)


def parse_completion(body: bytes) -> Completion:
    try:
        choice = ResponseBody.model_validate_json(body).choices[0]
    except ValidationError:
        raise ModelError(ModelFailure.INVALID_OUTPUT, "body is not a chat completion") from None
    text = CODE_FENCE.sub("", remove_reasoning(sanitize_text(choice.message.content or ""))).strip()
    tool_calls = [parse_tool_call(call) for call in choice.message.tool_calls or []]
    if not text and not tool_calls:
        raise ModelError(
            ModelFailure.INVALID_OUTPUT, f"content is empty, finish_reason={choice.finish_reason}"
        )
    return Completion(text, tool_calls, is_truncated=choice.finish_reason == "length")


def remove_reasoning(content: str) -> str:
    answer = REASONING_END.split(content)[-1]
    if REASONING_START.search(answer):
        raise ModelError(ModelFailure.INVALID_OUTPUT, "content has an unclosed reasoning marker")
    return answer


def parse_tool_call(call: ResponseToolCall) -> ModelToolCall:
    return ModelToolCall(
        id=call.id or secrets.token_hex()[:TOOL_CALL_ID_LENGTH],
        name=sanitize_text(call.function.name),
        arguments=sanitize_json(parse_arguments(call.function.arguments)),
    )


def parse_arguments(arguments: Any) -> dict[str, Any] | None:
    try:
        if isinstance(arguments, str):
            return JSON_OBJECT.validate_json(CODE_FENCE.sub("", arguments).strip() or "{}")
        return JSON_OBJECT.validate_python(arguments or {})
    except ValidationError:
        return None
