"""Rows of a table as lines of text that each make sense alone."""

import csv
from collections import Counter
from collections.abc import Iterable, Iterator
from io import StringIO
from itertools import chain, islice, zip_longest

import regex

Row = list[str]

# The first wins a tie: "Tart;2,50" splits equally well at its decimal comma.
DELIMITERS = "\t;|,"
SAMPLE_ROW_COUNT = 50
EXCEL_DELIMITER_LINE = regex.compile(r"\Asep=.\r?\n")
AMOUNT = regex.compile(r"[\p{Lu}\p{Sc}]{0,3}\s?-?\d[\d.,'’\s]*[\p{Lu}\p{Sc}%]{0,3}")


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
    cleaned_rows = filter(any, ([" ".join(cell.split()) for cell in row] for row in rows))
    sample = list(islice(cleaned_rows, SAMPLE_ROW_COUNT))
    header = find_header(sample)
    for row in chain(sample, cleaned_rows):
        if row != header:
            yield format_row(row, header)


def find_header(rows: list[Row]) -> Row:
    """Return the column labels, or none if in doubt: a data row as labels would misstate the rest.

    Labels are the first of the widest rows, distinct, and above at least one column of amounts.
    """
    width = max(map(count_values, rows), default=0)
    # The first column's label may be empty.
    wide_rows = [row for row in rows if count_values(row) >= max(2, width - 1)]
    if width < 3 or len(wide_rows) < 2:
        return []
    candidate = wide_rows[0]
    labels = [cell for cell in candidate if cell]
    if len(set(labels)) < len(labels) or any(map(AMOUNT.fullmatch, labels)):
        return []
    columns = zip_longest(*(row for row in wide_rows if row != candidate), fillvalue="")
    labelled_columns = (column for label, column in zip(candidate, columns, strict=False) if label)
    return candidate if any(map(is_amount_column, labelled_columns)) else []


def is_amount_column(column: tuple[str, ...]) -> bool:
    return any(column) and all(AMOUNT.fullmatch(cell) for cell in column if cell)


def count_values(row: Row) -> int:
    return sum(map(bool, row))


def format_row(row: Row, header: Row) -> str:
    """The first value names the row: "Tart: 28", or "Tart, Small: 18, Large: 28" with a header."""
    cells = [(label, value) for label, value in zip_longest(header, row, fillvalue="") if value]
    (_, name), *details = cells
    if not details:
        return name
    values = ", ".join(f"{label}: {value}" if label else value for label, value in details)
    return f"{name}, {values}" if header else f"{name.removesuffix(':')}: {values}"
