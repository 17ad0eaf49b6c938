from shopbell.integrations.model_server.client import ModelClient
from shopbell.integrations.model_server.deadline import Deadline
from shopbell.integrations.model_server.errors import ModelError, ModelFailure
from shopbell.integrations.model_server.messages import (
    ChatMessage,
    Completion,
    ModelToolCall,
    build_assistant_message,
    build_system_message,
    build_tool_message,
    build_user_message,
)

__all__ = [
    "ChatMessage",
    "Completion",
    "Deadline",
    "ModelClient",
    "ModelError",
    "ModelFailure",
    "ModelToolCall",
    "build_assistant_message",
    "build_system_message",
    "build_tool_message",
    "build_user_message",
]
