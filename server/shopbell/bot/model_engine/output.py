"""Conversion of a model's final message to the text that a customer can receive."""

import regex

from shopbell.bot.model_engine.business_data import EMPTY_REPLY
from shopbell.core.sentences import split_sentences
from shopbell.integrations.model_server import Completion

MAX_REPLY_LENGTH = 4000
# JSON, a chat template's token, a tag of the prompt, or a call written as code.
MACHINE_SYNTAX = regex.compile(
    r"""\{\s*["']\w+["']\s*:|</?[a-z]+_[a-z_]+>|<function|<\||\[TOOL_CALLS\]|\b[a-z]+_[a-z_]+[({]"""
)
MARKDOWN_LINK = regex.compile(r"\[([^\[\]]*)\]\((\S+?)\)")
MARKDOWN_MARKER = regex.compile(r"\*\*|`|^#+ ", regex.MULTILINE)
ALPHANUMERIC_OR_EMOJI = regex.compile(r"[\p{L}\p{N}\p{So}]")


def is_empty_reply(completion: Completion) -> bool:
    return completion.text.strip(" .").upper() in ("", EMPTY_REPLY)


def extract_reply_text(completion: Completion) -> str | None:
    """Return plain text, or None if `completion` holds nothing to send."""
    if is_empty_reply(completion) or MACHINE_SYNTAX.search(completion.text):
        return None
    text = completion.text[:MAX_REPLY_LENGTH]
    if completion.is_truncated or text != completion.text:
        text = "".join(split_sentences(text)[:-1])
    text = MARKDOWN_MARKER.sub("", MARKDOWN_LINK.sub(format_link, text)).strip()
    return text if ALPHANUMERIC_OR_EMOJI.search(text) else None


def format_link(match: regex.Match[str]) -> str:
    label, url = match[1], match[2]
    return str(url) if label in url else f"{label} ({url})"
