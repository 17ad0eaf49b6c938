import regex

# After sentence-ending punctuation and whitespace, after full-width punctuation, or after a line.
SENTENCE_BOUNDARY = regex.compile(r"(?<=\p{Sentence_Terminal}\s+|[。！？]|\n\s*)(?=\S)")


def split_sentences(text: str) -> list[str]:
    """Split `text` so that joining the sentences, which keep trailing whitespace, restores it."""
    return SENTENCE_BOUNDARY.split(text)
