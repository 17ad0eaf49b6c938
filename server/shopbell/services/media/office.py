"""Text of Word documents and Excel workbooks."""

from collections.abc import Iterable, Iterator
from contextlib import closing
from datetime import datetime, time
from decimal import ROUND_HALF_UP, Decimal, localcontext
from io import BytesIO
from typing import Any
from zipfile import ZipFile

import docx
import openpyxl
import regex
from docx.opc.constants import RELATIONSHIP_TYPE
from docx.oxml.ns import qn

from shopbell.services.media.limits import (
    MAX_DECOMPRESSED_BYTES,
    MAX_DECOMPRESSED_XML_BYTES,
    MAX_SHEET_CELLS,
    check_limit,
)
from shopbell.services.media.tables import Row, format_table

# A copy of each text box for old versions of Word, and text that a tracked change removed.
SKIPPED_WORD_TAGS = {
    "{http://schemas.openxmlformats.org/markup-compatibility/2006}Fallback",
    qn("w:del"),
    qn("w:moveFrom"),
}
MARGIN_PART_TYPES = (RELATIONSHIP_TYPE.HEADER, RELATIONSHIP_TYPE.FOOTER)
# In a number format, "[$€-407]" is a currency and "[$-409]" is only a locale.
FORMAT_CURRENCY = regex.compile(r"(?<=\[\$)[^\]-]+|\p{Lu}{0,2}(?<!\[)\p{Sc}")
FORMAT_DECIMALS = regex.compile(r"(?<=0\.)0+(?![0#E])")
# Excel's precision. Further digits are artefacts of binary floating point.
SIGNIFICANT_DIGITS = 15


def read_word_lines(data: bytes) -> Iterator[str]:
    check_decompressed_size(data)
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


def read_workbook_lines(data: bytes) -> Iterator[str]:
    check_decompressed_size(data)
    with closing(openpyxl.load_workbook(BytesIO(data), read_only=True, data_only=True)) as workbook:
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        for sheet in sheets:
            for index, line in enumerate(format_table(read_sheet_rows(sheet))):
                if index == 0 and len(sheets) > 1:
                    yield sheet.title
                yield line


def read_sheet_rows(sheet: Any) -> Iterable[Row]:
    # Some programs declare a sheet as the single cell A1, whatever it holds.
    sheet.reset_dimensions()
    cell_count = 0
    for cells in sheet.iter_rows():
        cell_count += max(1, len(cells))
        check_limit("cell count", cell_count, MAX_SHEET_CELLS)
        yield [format_cell(cell.value, cell.number_format or "") for cell in cells]


def format_cell(value: object, number_format: str) -> str:
    match value:
        case None:
            return ""
        case datetime():
            return value.isoformat(" ", "minutes").removesuffix(" 00:00")
        case time():
            return value.isoformat("minutes")
        case int() | float() if not isinstance(value, bool):
            return format_number(Decimal(f"{value:.{SIGNIFICANT_DIGITS}g}"), number_format)
        case _:
            return str(value)


def format_number(number: Decimal, number_format: str) -> str:
    """Apply the decimal places, percent sign and currency that the sheet displays."""
    is_percentage = "%" in number_format
    number = (number * 100 if is_percentage else number).normalize()
    decimals = FORMAT_DECIMALS.search(number_format)
    with localcontext(rounding=ROUND_HALF_UP):
        text = f"{number:.{len(decimals[0])}f}" if decimals else f"{number:f}"
    if currency := FORMAT_CURRENCY.search(number_format):
        is_suffix = "0" in number_format[: currency.start()]
        return f"{text} {currency[0]}" if is_suffix else f"{currency[0]}{text}"
    return f"{text}%" if is_percentage else text


def check_decompressed_size(data: bytes) -> None:
    """The declared sizes are reliable: zipfile stops reading a member at its declared size."""
    with ZipFile(BytesIO(data)) as archive:
        members = archive.infolist()
    total_size = sum(member.file_size for member in members)
    xml_size = sum(member.file_size for member in members if "/media/" not in member.filename)
    check_limit("decompressed size", total_size, MAX_DECOMPRESSED_BYTES)
    check_limit("decompressed size without media", xml_size, MAX_DECOMPRESSED_XML_BYTES)
