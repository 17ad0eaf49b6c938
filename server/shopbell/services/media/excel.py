"""Text of Excel workbooks (.xlsx and .xls), with values as the sheet displays them."""

from collections.abc import Iterable, Iterator
from contextlib import closing, contextmanager
from io import BytesIO, StringIO
from typing import Any

import openpyxl
import xlrd

from shopbell.services.media.archives import check_archive_limits
from shopbell.services.media.cell_formats import format_cell
from shopbell.services.media.limits import MAX_WORKBOOK_CELLS
from shopbell.services.media.tables import CellCounter, NumericCell, Row, format_table


def read_xlsx_lines(data: bytes) -> Iterator[str]:
    with open_xlsx_sheets(data, MAX_WORKBOOK_CELLS) as rows_by_title:
        yield from format_sheets(rows_by_title)


@contextmanager
def open_xlsx_sheets(data: bytes, max_cell_count: int) -> Iterator[dict[str, Iterable[Row]]]:
    """Yield the lazily read rows of each visible sheet by its title."""
    check_archive_limits(data)
    counter = CellCounter(max_cell_count)
    with closing(openpyxl.load_workbook(BytesIO(data), read_only=True, data_only=True)) as workbook:
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        yield {sheet.title: counter.limit_rows(read_xlsx_rows(sheet)) for sheet in sheets}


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
        date_time = xlrd.xldate_as_datetime(value, workbook.datemode)
        value = date_time if value >= 1 else date_time.time()
    elif cell.ctype == xlrd.XL_CELL_BOOLEAN:
        value = bool(value)
    elif cell.ctype == xlrd.XL_CELL_ERROR:
        value = xlrd.error_text_from_code[value]
    format_key = workbook.xf_list[cell.xf_index].format_key
    return format_cell(value, workbook.format_map[format_key].format_str or "")
