"""Text of Word documents (.docx)."""

from collections.abc import Iterator
from io import BytesIO
from typing import Any

import docx
from docx.opc.constants import RELATIONSHIP_TYPE
from docx.oxml.ns import qn

from shopbell.services.media.archives import check_archive_limits
from shopbell.services.media.tables import format_table

# A copy of each text box for old versions of Word, and text that a tracked change removed.
SKIPPED_WORD_TAGS = {
    "{http://schemas.openxmlformats.org/markup-compatibility/2006}Fallback",
    qn("w:del"),
    qn("w:moveFrom"),
}
MARGIN_PART_TYPES = (RELATIONSHIP_TYPE.HEADER, RELATIONSHIP_TYPE.FOOTER)


def read_word_lines(data: bytes) -> Iterator[str]:
    check_archive_limits(data)
    document = docx.Document(BytesIO(data))
    yield from read_word_text(document.element).splitlines()
    for relationship in document.part.rels.values():
        if relationship.reltype in MARGIN_PART_TYPES:
            yield from read_word_text(relationship.target_part.element).splitlines()


def read_word_text(element: Any) -> str:
    """Walk the XML, since python-docx's paragraphs omit text boxes and content controls."""
    if element.tag in SKIPPED_WORD_TAGS:
        return ""
    if element.tag == qn("w:tbl"):
        rows = ([read_word_text(cell) for cell in row.tc_lst] for row in element.tr_lst)
        return "".join(f"{line}\n" for line in format_table(rows))
    nested_text = "".join(map(read_word_text, element))
    if element.tag == qn("w:r"):
        return f"{element.text}{nested_text}"
    return f"\n{nested_text}\n" if element.tag == qn("w:p") else nested_text
