"""Import of products. A row updates the product that has its name, or else creates one."""

import unicodedata
from collections import Counter, defaultdict
from dataclasses import dataclass
from functools import partial

from babel import Locale
from sqlalchemy import insert, select
from werkzeug.datastructures import FileStorage

from shopbell.core.database import db
from shopbell.core.errors import FieldError, InvalidFieldError, InvalidInputError
from shopbell.core.owner_text import OwnerText
from shopbell.core.text import sanitize_text
from shopbell.core.threads import run_in_thread
from shopbell.models.business import Business
from shopbell.models.product import Product
from shopbell.schemas.product_import import (
    MAX_REPORTED_ROWS,
    ImportAction,
    ProductImportProblem,
    ProductImportResponse,
    ProductImportRow,
)
from shopbell.schemas.products import ProductRequest
from shopbell.services.media.files import read_upload
from shopbell.services.orders.stock import lock_products, select_products
from shopbell.services.product_import.rows import RowParser
from shopbell.services.product_import.table import ProductTable, format_column, read_product_table
from shopbell.services.products import check_product_limit
from shopbell.services.records import apply_changes, lock_business


@dataclass(frozen=True)
class ProductChange:
    row_number: int
    request: ProductRequest
    product: Product | None

    @property
    def action(self) -> ImportAction:
        if self.product is None:
            return ImportAction.CREATE
        is_changed = any(getattr(self.product, field) != value for field, value in self.request)
        return ImportAction.UPDATE if is_changed else ImportAction.UNCHANGED


@dataclass(frozen=True)
class RowProblem:
    row_number: int
    cell: str
    message: OwnerText


def import_products(
    business: Business, upload: FileStorage, locale: Locale, *, is_dry_run: bool
) -> ProductImportResponse:
    """Save every row or none. Call with no transaction open."""
    table = run_in_thread(partial(read_product_table, read_upload(upload)))
    # Keeps two concurrent imports from both creating a product.
    lock_business(business)
    products_by_key = lock_named_products(business, set(build_name_keys(table).values()))
    changes, problems = run_in_thread(
        partial(plan_changes, table, products_by_key, business.currency)
    )
    response = build_response(table, changes, problems, locale)
    check_product_limit(business, response.created_count)
    if not is_dry_run:
        check_no_problems(problems[:MAX_REPORTED_ROWS])
        save_changes(business, changes)
    return response


def plan_changes(
    table: ProductTable, products_by_key: dict[str, list[Product]], default_currency: str
) -> tuple[list[ProductChange], list[RowProblem]]:
    parser = RowParser(table, default_currency)
    first_row_numbers: dict[str, int] = {}
    changes, problems = [], []
    for row_number, key in build_name_keys(table).items():
        try:
            if key and first_row_numbers.setdefault(key, row_number) != row_number:
                message = OwnerText("Row {row} has the same name.", row=str(first_row_numbers[key]))
                raise InvalidFieldError("name", message)
            if len(products_by_key[key]) > 1:
                raise InvalidFieldError(
                    "name", OwnerText("Several of your products have this name.")
                )
            product = next(iter(products_by_key[key]), None)
            request = parser.parse_row(table.rows[row_number], product)
            changes.append(ProductChange(row_number, request, product))
        except InvalidFieldError as error:
            column = format_column(table.column_indexes.get(error.details[0].field, 0))
            problems.append(RowProblem(row_number, f"{column}{row_number}", error.message))
    return changes, problems


def build_name_keys(table: ProductTable) -> dict[int, str]:
    return {
        number: build_name_key(table.get_value(row, "name")) for number, row in table.rows.items()
    }


def build_name_key(name: str) -> str:
    return " ".join(unicodedata.normalize("NFKC", sanitize_text(name)).casefold().split())


def lock_named_products(business: Business, keys: set[str]) -> dict[str, list[Product]]:
    rows = db.session.execute(select(Product.id, Product.name).filter_by(business_id=business.id))
    product_ids = [row.id for row in rows if build_name_key(row.name) in keys]
    products_by_key = defaultdict(list)
    for product in lock_products(select_products(business.id, product_ids)).values():
        products_by_key[build_name_key(product.name)].append(product)
    return products_by_key


def build_response(
    table: ProductTable, changes: list[ProductChange], problems: list[RowProblem], locale: Locale
) -> ProductImportResponse:
    action_counts = Counter(change.action for change in changes)
    return ProductImportResponse(
        created_count=action_counts[ImportAction.CREATE],
        updated_count=action_counts[ImportAction.UPDATE],
        unchanged_count=action_counts[ImportAction.UNCHANGED],
        error_count=len(problems),
        items=[
            ProductImportRow(row=change.row_number, action=change.action, **dict(change.request))
            for change in changes[:MAX_REPORTED_ROWS]
        ],
        errors=[
            ProductImportProblem(
                row=problem.row_number,
                cell=problem.cell,
                message=problem.message.render_text(locale),
            )
            for problem in problems[:MAX_REPORTED_ROWS]
        ],
        ignored_columns=table.ignored_columns,
    )


def check_no_problems(problems: list[RowProblem]) -> None:
    if problems:
        raise InvalidInputError(
            OwnerText(
                "Nothing was imported. Cell {cell}: {problem}",
                cell=problems[0].cell,
                problem=problems[0].message,
            ),
            [FieldError(problem.cell, problem.message) for problem in problems],
        )


def save_changes(business: Business, changes: list[ProductChange]) -> None:
    new_rows = []
    for change in changes:
        if change.product is None:
            new_rows.append(dict(change.request, business_id=business.id))
        else:
            apply_changes(change.product, dict(change.request))
    if new_rows:
        db.session.execute(insert(Product), new_rows)
