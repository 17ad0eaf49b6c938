"""Conversion of one row to a product's values. A blank cell keeps the current value."""

from typing import Any

from babel.numbers import get_currency_precision
from pydantic import ValidationError

from shopbell.core.errors import InvalidFieldError
from shopbell.core.owner_text import OwnerText
from shopbell.models.product import Product
from shopbell.schemas.products import ProductRequest
from shopbell.services.media.tables import Row
from shopbell.services.money import normalize_amount
from shopbell.services.product_import import values
from shopbell.services.product_import.table import ProductTable
from shopbell.services.product_import.vocabulary import find_vocabulary_key
from shopbell.services.products import check_stock_covers_reserved

MISSING_VALUE_MESSAGE = OwnerText("The {field} is missing.")
LONG_VALUE_MESSAGE = OwnerText("The {field} is too long.")
# The fields that ProductRequest can still refuse after parsing.
FIELD_NAMES = {
    "name": OwnerText("name"),
    "description": OwnerText("description"),
    "price": OwnerText("price"),
    "currency": OwnerText("currency"),
    "stock": OwnerText("stock"),
}


class RowParser:
    def __init__(self, table: ProductTable, default_currency: str) -> None:
        self.table = table
        # Without a stock column, new products are unlimited instead of sold out.
        self.defaults = {
            "currency": default_currency,
            "unlimited": not {"stock", "unlimited"} & table.column_indexes.keys(),
        }
        self.decimal_separator = values.detect_decimal_separator(
            values.split_price(table.get_value(row, "price"))[0] for row in table.rows.values()
        )

    def parse_row(self, row: Row, product: Product | None) -> ProductRequest:
        """`product` is the existing one with the row's name. Raises InvalidFieldError."""
        if any(cell.strip() for cell in row[len(self.table.header) :]):
            raise InvalidFieldError(
                "name", OwnerText("This row has more values than the header has columns.")
            )
        cells = {
            field: cell
            for field in self.table.column_indexes
            if (cell := self.table.get_value(row, field)).strip()
        }
        fields: dict[str, Any] = self.defaults | {"name": " ".join(cells.get("name", "").split())}
        if product is not None:
            fields = {field: getattr(product, field) for field in ProductRequest.model_fields}
        if "description" in cells:
            fields["description"] = cells["description"]
        fields |= self.parse_price(cells, fields["currency"]) | self.parse_stock(cells)
        for field in sorted(cells.keys() & {"unlimited", "active"}):
            fields[field] = values.parse_flag(cells[field], field)
        request = validate_fields(fields)
        if product is not None and not request.unlimited:
            check_stock_covers_reserved(request.stock, product.reserved)
        return request

    def parse_price(self, cells: dict[str, str], default_currency: str) -> dict[str, Any]:
        number, sign = values.split_price(cells.get("price", ""))
        column_sign = cells.get("currency", self.table.currency_sign if number and not sign else "")
        column_currency = values.parse_currency(column_sign, default_currency, "currency")
        currency = values.parse_currency(sign, column_currency, "price")
        if column_sign and currency != column_currency:
            message = OwnerText(
                "This price is in {currency}, but the row says {row_currency}.",
                currency=currency,
                row_currency=column_currency,
            )
            raise InvalidFieldError("price", message)
        if not number:
            return {"currency": currency}
        prices_by_separator = values.parse_per_separator(number)
        # In a currency without decimal places, "12.500" can only be twelve thousand five hundred.
        if prices_by_separator and get_currency_precision(currency) == 0:
            return {"currency": currency, "price": max(prices_by_separator.values())}
        price = values.parse_number(number, self.decimal_separator, "price")
        return {"currency": currency, "price": price}

    def parse_stock(self, cells: dict[str, str]) -> dict[str, Any]:
        if "stock" not in cells:
            return {}
        if find_vocabulary_key("values", cells["stock"]) == "unlimited":
            return {"unlimited": True}
        stock = values.parse_number(cells["stock"], self.decimal_separator, "stock")
        if stock != int(stock):
            raise InvalidFieldError("stock", OwnerText("Stock must be a whole number."))
        return {"stock": int(stock), "unlimited": False}


def validate_fields(fields: dict[str, Any]) -> ProductRequest:
    try:
        request = ProductRequest.model_validate(fields)
    except ValidationError as error:
        detail = error.errors()[0]
        is_missing = detail["type"] in ("missing", "string_too_short")
        message = MISSING_VALUE_MESSAGE if is_missing else LONG_VALUE_MESSAGE
        field = str(detail["loc"][0])
        raise InvalidFieldError(field, message.bind_values(field=FIELD_NAMES[field])) from error
    request.price = normalize_amount(request.price, fields["currency"], "price")
    return request
