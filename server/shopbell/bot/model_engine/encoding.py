"""Encoding of untrusted text for a prompt, and the prompt's size limit."""

import json
import re
from collections.abc import Iterable
from itertools import takewhile
from typing import Any, TypeVar

ItemT = TypeVar("ItemT")

ANGLE_BRACKETS = str.maketrans("<>＜＞", "‹›‹›")
# The control tokens of chat templates that use no angle brackets, such as [INST].
BRACKETED_TOKEN = re.compile(r"\[(/?[A-Z_]{3,})\]")
# Tokenizers differ. This overestimates English and is close for Chinese.
BYTES_PER_TOKEN = 3


def neutralize_markup(text: str) -> str:
    """Make `text` unable to close a delimiter or to form a chat template's control token."""
    return BRACKETED_TOKEN.sub(r"(\1)", text.translate(ANGLE_BRACKETS))


def encode_data(value: Any) -> str:
    return neutralize_markup(json.dumps(value, ensure_ascii=False))


def encode_section(name: str, value: Any) -> str:
    return f"<{name}>{encode_data(value)}</{name}>"


def estimate_tokens(value: Any) -> int:
    return len(json.dumps(value, ensure_ascii=False).encode()) // BYTES_PER_TOKEN + 1


class TokenBudget:
    """Keeps a prompt within the context size, beyond which some servers silently drop text."""

    def __init__(self, token_count: int) -> None:
        self.remaining_tokens = token_count

    def reserve_tokens(self, value: Any) -> bool:
        """Deduct the size of `value` if it fits, and return whether it did."""
        token_count = estimate_tokens(value)
        if token_count > self.remaining_tokens:
            return False
        self.remaining_tokens -= token_count
        return True

    def select_leading_items(self, items: Iterable[ItemT]) -> list[ItemT]:
        return list(takewhile(self.reserve_tokens, items))
