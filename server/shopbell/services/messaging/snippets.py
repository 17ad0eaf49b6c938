"""The part of a message around the words that the owner searched for."""

import regex

from shopbell.core.text_folding import UNSPACED_CHARACTER, fold_text
from shopbell.models.message import Message
from shopbell.schemas.search import SnippetSegment

WORD = regex.compile(
    rf"{UNSPACED_CHARACTER}|[[\p{{L}}\p{{M}}\p{{N}}]--{UNSPACED_CHARACTER}]+", regex.V1
)
LEADING_LENGTH = 30
SNIPPET_LENGTH = 160


def build_snippet(message: Message, search_text: str) -> list[SnippetSegment]:
    prefixes = tuple(WORD.findall(fold_text(search_text)))
    text = crop_text(" ".join(message.searchable_text.split()), prefixes)
    segments: list[SnippetSegment] = []
    # Splitting on a group alternates between the separators and the words.
    for part in filter(None, regex.split(f"({WORD.pattern})", text, flags=regex.V1)):
        segment = SnippetSegment(text=part, is_match=fold_text(part).startswith(prefixes))
        if segments and segments[-1].is_match == segment.is_match:
            segments[-1].text += part
        else:
            segments.append(segment)
    return segments


def crop_text(text: str, prefixes: tuple[str, ...]) -> str:
    """Start at a word shortly before the first one that begins with one of `prefixes`."""
    matches = (word for word in WORD.finditer(text) if fold_text(word[0]).startswith(prefixes))
    match_index = next((match.start() for match in matches), 0)
    if match_index > LEADING_LENGTH:
        leading_text = text[match_index - LEADING_LENGTH : match_index].split(" ", 1)[-1]
        text = f"…{leading_text}{text[match_index:]}"
    return text if len(text) <= SNIPPET_LENGTH else f"{text[:SNIPPET_LENGTH]}…"
