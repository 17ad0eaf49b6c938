"""Rows of a table as self-contained lines of text."""

import csv
from collections import Counter
from collections.abc import Iterable, Iterator
from io import StringIO
from itertools import chain, islice, pairwise, zip_longest

import regex

from shopbell.services.media.limits import check_limit

Row = list[str]

# The first wins a tie: "Tart;2,50" splits equally well at its decimal comma.
DELIMITERS = "\t;|,"
SAMPLE_ROW_COUNT = 50
EXCEL_DELIMITER_LINE = regex.compile(r"\Asep=.\r?\n")
AMOUNT = regex.compile(r"[\p{Lu}\p{Sc}]{0,3}\s?-?\d[\d.,'’\s]*[\p{Lu}\p{Sc}%]{0,3}")


class NumericCell(str):
    """The displayed text of a workbook's number. Its decimal separator is always a period."""


class CellCounter:
    """Applies one limit to all the sheets of a file. An empty row counts as one cell."""

    def __init__(self, max_cell_count: int) -> None:
        self.max_cell_count = max_cell_count
        self.cell_count = 0

    def limit_rows(self, rows: Iterable[Row]) -> Iterator[Row]:
        for row in rows:
            self.cell_count += len(row) or 1
            check_limit("cell count", self.cell_count, self.max_cell_count)
            yield row


def parse_csv(text: str) -> Iterator[Row]:
    text = EXCEL_DELIMITER_LINE.sub("", text)
    delimiter = max(DELIMITERS, key=lambda item: count_aligned_rows(split_rows(text, item)))
    return split_rows(text, delimiter)


def split_rows(text: str, delimiter: str) -> Iterator[Row]:
    return csv.reader(StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True)


def count_aligned_rows(rows: Iterable[Row]) -> int:
    """Count the rows of the most frequent width. Unlike csv.Sniffer, this ignores title rows."""
    widths = Counter(len(row) for row in islice(rows, SAMPLE_ROW_COUNT) if len(row) > 1)
    return max(widths.values(), default=0)


def format_table(rows: Iterable[Row]) -> Iterator[str]:
    cleaned_rows = ([" ".join(cell.split()) for cell in row] for row in rows)
    sample = list(islice(cleaned_rows, SAMPLE_ROW_COUNT))
    header = find_header(sample)
    labels: Row = []
    for previous_row, row in pairwise(chain([[]], sample, cleaned_rows)):
        if not any(row):
            continue
        if row == header:
            labels = header
            continue
        if count_values(previous_row) <= 1 and resembles_header(row):
            # Another table may start here, and the labels above would not apply to it.
            labels = []
        yield format_row(row, labels)


def find_header(rows: list[Row]) -> Row:
    """Return the column labels, or an empty list if the header row is ambiguous.

    They are the first full row, if that is above a column of amounts. Two columns need none.
    """
    widest_row = max(rows, key=count_values, default=[])
    # The first column names each row, so its label may be empty.
    columns = [index for index, cell in enumerate(widest_row) if cell][1:]
    if len(columns) < 2:
        return []
    candidate = next(row for row in rows if all(get_cell(row, index) for index in columns))
    data_rows = rows[rows.index(candidate) + 1 :]
    has_amounts = any(is_amount_column(data_rows, index) for index in columns)
    return candidate if has_amounts and resembles_header(candidate) else []


def resembles_header(row: Row) -> bool:
    values = [cell for cell in row if cell]
    return 1 < len(values) == len(set(values)) and not any(map(AMOUNT.fullmatch, values))


def is_amount_column(rows: list[Row], index: int) -> bool:
    values = [value for row in rows if (value := get_cell(row, index))]
    return sum(bool(AMOUNT.fullmatch(value)) for value in values) > len(values) / 2


def get_cell(row: Row, index: int) -> str:
    return row[index] if index < len(row) else ""


def count_values(row: Row) -> int:
    return sum(map(bool, row))


def format_row(row: Row, header: Row) -> str:
    """The first value names the row: "Tart: 28", or "Tart, Small: 18, Large: 28" with a header."""
    cells = [(label, value) for label, value in zip_longest(header, row, fillvalue="") if value]
    (name_label, name), *details = cells
    if name_label and AMOUNT.fullmatch(name):
        name = f"{name_label}: {name}"
    if not details:
        return name
    values = ", ".join(f"{label}: {value}" if label else value for label, value in details)
    return f"{name}, {values}" if header else f"{name.removesuffix(':')}: {values}"
