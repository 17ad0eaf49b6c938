"""Text of documents, spreadsheets and text files."""

from collections.abc import Callable, Iterable
from io import StringIO

import regex
from pypdf.errors import LimitReachedError

from shopbell.channels.outbound import MediaContent
from shopbell.core.text import sanitize_text
from shopbell.services.media.errors import UnreadableMediaError, convert_parser_errors
from shopbell.services.media.excel import read_xls_lines, read_xlsx_lines
from shopbell.services.media.file_types import DOCX, ODS, ODT, PDF, TEXT, XLS, XLSX
from shopbell.services.media.open_document import read_open_document_lines
from shopbell.services.media.pdf import read_pdf_lines, read_scanned_pages
from shopbell.services.media.plain_text import decode_text
from shopbell.services.media.tables import format_table, parse_csv
from shopbell.services.media.word import read_word_lines

LINE_READERS: dict[str, Callable[[bytes], Iterable[str]]] = {
    PDF: read_pdf_lines,
    DOCX: read_word_lines,
    XLSX: read_xlsx_lines,
    XLS: read_xls_lines,
    ODT: read_open_document_lines,
    ODS: read_open_document_lines,
}
TABLE_SUFFIXES = (".csv", ".tsv")
MARKUP_START = regex.compile(r"\s*<(?:!doctype|\?xml|html|svg)", regex.IGNORECASE)


def read_document(content: MediaContent, max_length: int) -> str:
    """Return the non-blank lines. Reading stops at the first line past `max_length` characters."""
    lines: list[str] = []
    length = 0
    with convert_parser_errors(limit_error=LimitReachedError):
        for line in filter(None, map(clean_line, read_lines(content))):
            length += len(line) + bool(lines)
            lines.append(line)
            if length > max_length:
                break
    return "\n".join(lines)


def read_page_images(content: MediaContent) -> list[bytes]:
    """Return the pages of a document without text as JPEG, or raise if it is not a scan."""
    with convert_parser_errors(limit_error=LimitReachedError):
        jpeg_pages = read_scanned_pages(content.data) if content.mime == PDF else []
    if not jpeg_pages:
        raise UnreadableMediaError("document has no text and no scanned page")
    return jpeg_pages


def read_lines(content: MediaContent) -> Iterable[str]:
    if content.mime == TEXT:
        return read_text_lines(content)
    if content.mime not in LINE_READERS:
        raise UnreadableMediaError(f"MIME type {content.mime} has no reader")
    return LINE_READERS[content.mime](content.data)


def read_text_lines(content: MediaContent) -> Iterable[str]:
    text = decode_text(content.data)
    if MARKUP_START.match(text):
        raise UnreadableMediaError("text is HTML or XML markup")
    if content.file_name.lower().endswith(TABLE_SUFFIXES):
        return format_table(parse_csv(text))
    return StringIO(text, newline=None)


def clean_line(line: str) -> str:
    return " ".join(sanitize_text(line).split())
