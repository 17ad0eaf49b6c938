import re
from typing import Any

# PostgreSQL rejects NUL, and a lone surrogate has no UTF-8 encoding.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


def sanitize_text(text: str) -> str:
    return UNSTORABLE_CHARACTERS.sub("", text)


def sanitize_json(value: Any) -> Any:
    """Apply sanitize_text to every string in a decoded JSON value."""
    if isinstance(value, str):
        return sanitize_text(value)
    if isinstance(value, list):
        return [sanitize_json(item) for item in value]
    if isinstance(value, dict):
        return {sanitize_text(key): sanitize_json(item) for key, item in value.items()}
    return value
