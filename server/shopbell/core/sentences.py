import regex

# After sentence-ending punctuation and whitespace, after full-width punctuation, or after a line.
SENTENCE_BOUNDARY = regex.compile(r"(?=\S)(?<=\p{Sentence_Terminal}\s+|[。！？]|\n\s*)")
# "St.", "Av.", "p.m.", or the number of a list item.
ABBREVIATION_END = regex.compile(r"(?r)(?:\b\p{Lu}\p{Ll}?|\b\p{Ll}|^\d{1,2})\. +\Z")
QUESTION_END = regex.compile(r"(?r)[?？؟][^\p{L}\p{N}]*\Z")


def split_sentences(text: str) -> list[str]:
    """Split `text` so that joining the sentences, which keep trailing whitespace, restores it."""
    return SENTENCE_BOUNDARY.split(text)


def split_prose(text: str) -> list[str]:
    """Split like split_sentences, but never after an abbreviation."""
    sentences: list[list[str]] = []
    for part in split_sentences(text):
        if sentences and ABBREVIATION_END.search(sentences[-1][-1]):
            sentences[-1].append(part)
        else:
            sentences.append([part])
    return ["".join(parts) for parts in sentences]


def has_question_mark(sentence: str) -> bool:
    return QUESTION_END.search(sentence) is not None
