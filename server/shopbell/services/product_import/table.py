"""The product table within a file: its header, and its rows by field."""

from dataclasses import dataclass
from string import ascii_uppercase

import regex
from babel.numbers import is_currency

from shopbell.channels.outbound import MediaContent
from shopbell.core.errors import InvalidFieldError
from shopbell.core.owner_text import OwnerText
from shopbell.services.media.tables import SAMPLE_ROW_COUNT, Row, get_cell
from shopbell.services.product_import.files import read_sheets
from shopbell.services.product_import.vocabulary import MAX_PHRASE_LENGTH, find_vocabulary_key

MAX_PRODUCT_COUNT = 20_000
HEADER_CURRENCY = regex.compile(r"\p{Lu}{0,3}\p{Sc}|(?<=[\W_])[A-Z]{3}\b")
PARENTHESES = regex.compile(r"\(.*\)|\[.*\]")


@dataclass(frozen=True)
class ProductTable:
    header: Row
    column_indexes: dict[str, int]
    # By row number, from 1.
    rows: dict[int, Row]

    def get_value(self, row: Row, field: str) -> str:
        return get_cell(row, self.column_indexes[field]) if field in self.column_indexes else ""

    @property
    def currency_sign(self) -> str:
        return find_header_currency(self.get_value(self.header, "price"))

    @property
    def ignored_columns(self) -> list[str]:
        used_indexes = self.column_indexes.values()
        labels = (text for index, text in enumerate(self.header) if index not in used_indexes)
        return [label.strip() for label in labels if label.strip()]


def read_product_table(content: MediaContent) -> ProductTable:
    sheets = read_sheets(content)
    tables = {title: table for title, rows in sheets.items() if (table := find_table(rows))}
    if not tables:
        raise InvalidFieldError(
            "file",
            OwnerText("We found no products under a header row with the columns Name and Price."),
        )
    if len(tables) > 1:
        message = OwnerText(
            "Several sheets have products ({titles}). Put them on one sheet.", titles=list(tables)
        )
        raise InvalidFieldError("file", message)
    [table] = tables.values()
    if len(table.rows) > MAX_PRODUCT_COUNT:
        raise InvalidFieldError(
            "file", OwnerText("Import up to {count} products at a time.", count=MAX_PRODUCT_COUNT)
        )
    return table


def find_table(rows: list[Row]) -> ProductTable | None:
    for header_number, header in enumerate(rows[:SAMPLE_ROW_COUNT], start=1):
        if column_indexes := match_columns(header):
            product_rows = {
                row_number: row
                for row_number, row in enumerate(rows[header_number:], start=header_number + 1)
                if row != header and not is_blank_or_total(row)
            }
            return ProductTable(header, column_indexes, product_rows) if product_rows else None
    return None


def match_columns(header: Row) -> dict[str, int]:
    """Return each field's column, or nothing if `header` is not a header row."""
    fields = [match_field(label) for label in header]
    if "name" not in fields and "description" in fields:
        fields[fields.index("description")] = "name"
    if "name" not in fields or not {"price", "stock"} & set(fields):
        return {}
    for index, field in enumerate(fields):
        if field and (first_index := fields.index(field)) != index:
            message = OwnerText(
                "Columns {columns} both mean “{heading}”. Remove one.",
                columns=[format_column(first_index), format_column(index)],
                heading=header[first_index].strip(),
            )
            raise InvalidFieldError("file", message)
    return {field: index for index, field in enumerate(fields) if field}


def match_field(label: str) -> str | None:
    if len(label) > MAX_PHRASE_LENGTH:
        return None
    name = PARENTHESES.sub("", label).replace(find_header_currency(label), "")
    return find_vocabulary_key("headers", name)


def find_header_currency(label: str) -> str:
    signs: list[str] = HEADER_CURRENCY.findall(label)
    return next((sign for sign in signs if not sign.isalpha() or is_currency(sign)), "")


def is_blank_or_total(row: Row) -> bool:
    first_value = next((cell for cell in row if cell.strip()), None)
    return first_value is None or find_vocabulary_key("values", first_value) == "total"


def format_column(index: int) -> str:
    prefix_index, letter_index = divmod(index, len(ascii_uppercase))
    prefix = format_column(prefix_index - 1) if prefix_index else ""
    return prefix + ascii_uppercase[letter_index]
