"""Text in quotation marks, such as a dedication. It is content and never an instruction."""

import regex

from shopbell.core.sentences import split_prose

# A mark that follows a digit means inches.
QUOTATION = regex.compile(r'(?<!\w)["“«][^"“”«»\n]{1,200}["”»]')


def remove_quotations(text: str) -> str:
    """Return `text` unchanged if it has no letter outside its quotations."""
    remainder = QUOTATION.sub(" ", text)
    return remainder if any(map(str.isalpha, remainder)) else text


def split_outside_quotations(text: str) -> list[str]:
    """Split like split_prose, but never inside a quotation."""
    spans = [match.span() for match in QUOTATION.finditer(text)]
    sentences: list[str] = []
    offset = 0
    for part in split_prose(text):
        if any(start < offset < end for start, end in spans):
            sentences[-1] += part
        else:
            sentences.append(part)
        offset += len(part)
    return sentences
