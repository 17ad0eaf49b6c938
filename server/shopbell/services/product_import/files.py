"""The cells of an uploaded .csv or .xlsx file."""

from collections.abc import Iterable, Iterator
from contextlib import closing
from io import BytesIO
from typing import Any

from shopbell.channels.outbound import MediaContent
from shopbell.core.errors import InvalidFieldError
from shopbell.services.media.archives import check_decompressed_size
from shopbell.services.media.errors import MediaError, MediaLimitError, convert_parser_errors
from shopbell.services.media.file_types import TEXT, XLSX
from shopbell.services.media.limits import check_limit
from shopbell.services.media.tables import Row, parse_csv

MAX_CELL_COUNT = 500_000


class NumericCell(str):
    """The displayed text of a workbook's number. Its decimal separator is always a period."""


def read_sheets(content: MediaContent) -> dict[str, list[Row]]:
    """Return the rows of each visible sheet by its title."""
    if content.mime not in (TEXT, XLSX):
        raise InvalidFieldError("file", "Choose a .csv or .xlsx file.")
    try:
        with convert_parser_errors(limit_error=MediaLimitError):
            return read_xlsx(content.data) if content.mime == XLSX else read_csv(content.data)
    except MediaLimitError as error:
        raise InvalidFieldError("file", "This file is too big. Split it into several.") from error
    except MediaError as error:
        raise InvalidFieldError("file", "This file is damaged. Save it again.") from error


def read_csv(data: bytes) -> dict[str, list[Row]]:
    # The parsers are imported on first use, which keeps them out of every process's start time.
    from shopbell.services.media.plain_text import decode_text

    return {"": list(limit_rows(parse_csv(decode_text(data))))}


def read_xlsx(data: bytes) -> dict[str, list[Row]]:
    import openpyxl

    check_decompressed_size(data)
    with closing(openpyxl.load_workbook(BytesIO(data), read_only=True, data_only=True)) as workbook:
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        return {sheet.title: list(limit_rows(read_sheet_rows(sheet))) for sheet in sheets}


def read_sheet_rows(sheet: Any) -> Iterator[Row]:
    from shopbell.services.media.excel import format_cell

    sheet.reset_dimensions()
    for cells in sheet.iter_rows():
        texts = (format_cell(cell.value, cell.number_format or "") for cell in cells)
        yield [
            NumericCell(text) if cell.data_type == "n" else text
            for cell, text in zip(cells, texts, strict=True)
        ]


def limit_rows(rows: Iterable[Row]) -> Iterator[Row]:
    cell_count = 0
    for row in rows:
        cell_count += len(row) or 1
        check_limit("cell count", cell_count, MAX_CELL_COUNT)
        yield row
