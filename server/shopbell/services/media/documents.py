"""Text of PDF, Word, spreadsheet and text files."""

import unicodedata
from collections.abc import Iterable, Iterator
from io import BytesIO, StringIO

import charset_normalizer
import regex
from celery.exceptions import SoftTimeLimitExceeded
from pypdf import PdfReader
from pypdf.errors import LimitReachedError

from shopbell.channels.outbound import MediaContent
from shopbell.core.text import sanitize_text
from shopbell.services.media.errors import MediaLimitError, UnreadableMediaError
from shopbell.services.media.file_types import DOCX, PDF, TEXT, XLSX
from shopbell.services.media.limits import MAX_PDF_PAGE_BYTES, MAX_PDF_PAGES, check_limit
from shopbell.services.media.office import read_word_lines, read_workbook_lines
from shopbell.services.media.tables import format_table, parse_csv

TABLE_SUFFIXES = (".csv", ".tsv")
MARKUP_START = regex.compile(r"\s*<(?:!doctype|\?xml|html|svg)", regex.IGNORECASE)
# Latin ligatures and the positional forms of Arabic letters, which PDF fonts map their glyphs to.
PRESENTATION_FORMS = regex.compile("[\ufb00-\ufdff\ufe70-\ufefc]+")


def read_document(content: MediaContent, max_length: int) -> str:
    """Return the non-blank lines. Reading stops at the first line past `max_length` characters."""
    lines: list[str] = []
    length = 0
    try:
        for line in filter(None, map(clean_line, read_lines(content))):
            length += len(line) + bool(lines)
            lines.append(line)
            if length > max_length:
                break
    except (UnreadableMediaError, SoftTimeLimitExceeded):
        raise
    except LimitReachedError as error:
        raise MediaLimitError("PDF exceeds a limit of pypdf") from error
    except Exception as error:
        # The parsers report corrupt input with arbitrary types, such as KeyError and TypeError.
        raise UnreadableMediaError(f"parser raised {type(error).__name__}") from error
    if not lines:
        raise UnreadableMediaError("document has no text")
    return "\n".join(lines)


def read_lines(content: MediaContent) -> Iterable[str]:
    if content.mime == PDF:
        return read_pdf_lines(content.data)
    if content.mime == DOCX:
        return read_word_lines(content.data)
    if content.mime == XLSX:
        return read_workbook_lines(content.data)
    if content.mime == TEXT:
        return read_text_lines(content)
    raise UnreadableMediaError(f"MIME type {content.mime} has no reader")


def read_pdf_lines(data: bytes) -> Iterator[str]:
    pages = PdfReader(BytesIO(data)).pages
    check_limit("page count", len(pages), MAX_PDF_PAGES)
    for page in pages:
        contents = page.get_contents()
        if contents is not None:
            check_limit("decompressed page size", len(contents.get_data()), MAX_PDF_PAGE_BYTES)
            yield from PRESENTATION_FORMS.sub(normalize_match, page.extract_text()).splitlines()


def normalize_match(match: regex.Match[str]) -> str:
    return unicodedata.normalize("NFKC", match[0])


def read_text_lines(content: MediaContent) -> Iterable[str]:
    text = str(charset_normalizer.from_bytes(content.data).best() or "")
    if MARKUP_START.match(text):
        raise UnreadableMediaError("text is HTML or XML markup")
    if content.file_name.lower().endswith(TABLE_SUFFIXES):
        return format_table(parse_csv(text))
    return StringIO(text, newline=None)


def clean_line(line: str) -> str:
    return " ".join(sanitize_text(line).split())
