"""Text of Excel workbooks (.xlsx and .xls), with values as the sheet displays them."""

from collections.abc import Iterable, Iterator
from contextlib import closing, contextmanager
from datetime import datetime, time
from decimal import ROUND_HALF_UP, Decimal, localcontext
from io import BytesIO, StringIO
from typing import Any

import openpyxl
import regex
import xlrd

from shopbell.services.media.archives import check_archive_limits
from shopbell.services.media.limits import MAX_SHEET_CELLS
from shopbell.services.media.tables import NumericCell, Row, format_table, limit_rows

# In a number format, "[$€-407]" is a currency and "[$-409]" is only a locale.
FORMAT_CURRENCY = regex.compile(r"(?<=\[\$)[^\]-]+|\p{Lu}{0,2}(?<!\[)\p{Sc}")
# Optional digits, exponents and scaling give a format no fixed number of decimal places.
FORMAT_DECIMALS = regex.compile(r"(?<![\d+.-])0+(?:\.(0+))?(?![\d#E.,\]])")
# Excel's precision. Further digits are artefacts of binary floating point.
SIGNIFICANT_DIGITS = 15


def read_xlsx_lines(data: bytes) -> Iterator[str]:
    with open_xlsx_sheets(data) as rows_by_title:
        yield from format_sheets(rows_by_title)


@contextmanager
def open_xlsx_sheets(data: bytes) -> Iterator[dict[str, Iterable[Row]]]:
    """Yield the lazily read rows of each visible sheet by its title."""
    check_archive_limits(data)
    with closing(openpyxl.load_workbook(BytesIO(data), read_only=True, data_only=True)) as workbook:
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        yield {sheet.title: limit_rows(read_xlsx_rows(sheet), MAX_SHEET_CELLS) for sheet in sheets}


def read_xls_lines(data: bytes) -> Iterator[str]:
    workbook = xlrd.open_workbook(
        file_contents=data, formatting_info=True, ragged_rows=True, logfile=StringIO()
    )
    sheets = [sheet for sheet in workbook.sheets() if sheet.visibility == 0]
    return format_sheets({sheet.name: read_xls_rows(sheet) for sheet in sheets})


def format_sheets(rows_by_title: dict[str, Iterable[Row]]) -> Iterator[str]:
    for title, rows in rows_by_title.items():
        for index, line in enumerate(format_table(rows)):
            if index == 0 and len(rows_by_title) > 1:
                yield title
            yield line


def read_xlsx_rows(sheet: Any) -> Iterable[Row]:
    # Some programs declare a sheet as the single cell A1, whatever it holds.
    sheet.reset_dimensions()
    for cells in sheet.iter_rows():
        yield [format_xlsx_cell(cell) for cell in cells]


def format_xlsx_cell(cell: Any) -> str:
    text = format_cell(cell.value, cell.number_format or "")
    return NumericCell(text) if cell.data_type == "n" else text


def read_xls_rows(sheet: Any) -> Iterable[Row]:
    return ([format_xls_cell(sheet.book, cell) for cell in cells] for cells in sheet.get_rows())


def format_xls_cell(workbook: Any, cell: Any) -> str:
    value = cell.value
    if cell.ctype == xlrd.XL_CELL_DATE:
        moment = xlrd.xldate_as_datetime(value, workbook.datemode)
        value = moment if value >= 1 else moment.time()
    elif cell.ctype == xlrd.XL_CELL_BOOLEAN:
        value = bool(value)
    elif cell.ctype == xlrd.XL_CELL_ERROR:
        value = xlrd.error_text_from_code[value]
    format_key = workbook.xf_list[cell.xf_index].format_key
    return format_cell(value, workbook.format_map[format_key].format_str or "")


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
        text = f"{number:.{len(decimals[1] or '')}f}" if decimals else f"{number:f}"
    if currency := FORMAT_CURRENCY.search(number_format):
        is_suffix = "0" in number_format[: currency.start()]
        return f"{text} {currency[0]}" if is_suffix else f"{currency[0]}{text}"
    return f"{text}%" if is_percentage else text
