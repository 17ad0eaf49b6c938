from collections.abc import Callable, Sequence

import regex

from shopbell.core.sentences import split_sentences

TextSplitter = Callable[[str], list[str]]

# From the preferred boundary to the last resort: sentences, words, grapheme clusters, code points.
SPLITTERS: Sequence[TextSplitter] = (
    split_sentences,
    regex.compile(r"\S+\s*").findall,
    regex.compile(r"\X").findall,
    list,
)


def split_text(text: str, fits_text: Callable[[str], bool]) -> list[str]:
    """Split `text` into the fewest consecutive parts that each satisfy `fits_text`."""
    parts = [""]
    for segment in list_segments(text, fits_text, SPLITTERS):
        if fits_text((parts[-1] + segment).strip()):
            parts[-1] += segment
        else:
            parts.append(segment)
    return [part.strip() for part in parts if part.strip()]


def list_segments(
    text: str, fits_text: Callable[[str], bool], splitters: Sequence[TextSplitter]
) -> list[str]:
    if fits_text(text.strip()) or not splitters:
        return [text]
    return [
        segment
        for fragment in splitters[0](text)
        for segment in list_segments(fragment, fits_text, splitters[1:])
    ]
