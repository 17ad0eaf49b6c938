"""Keyset pagination: a deep page costs the same as the first."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from itsdangerous import BadData, URLSafeSerializer
from pydantic import TypeAdapter
from pydantic_core import to_jsonable_python
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from shopbell.core.database import db
from shopbell.core.errors import InvalidFieldError
from shopbell.core.owner_text import OwnerText
from shopbell.core.security import derive_key
from shopbell.schemas.common import PageQuery

RowT = TypeVar("RowT")
SortColumns = Sequence[InstrumentedAttribute[Any]]


@dataclass(frozen=True)
class RowPage(Generic[RowT]):
    items: Sequence[RowT]
    next_cursor: str | None


def fetch_page(
    statement: Select[RowT], query: PageQuery, sort_columns: SortColumns, *, descending: bool = True
) -> RowPage[RowT]:
    """Return one page of `statement`. Together, `sort_columns` must be unique."""
    if query.cursor:
        sort_key = tuple_(*sort_columns)
        last_key = decode_cursor(query.cursor, sort_columns)
        statement = statement.where(sort_key < last_key if descending else sort_key > last_key)
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    rows = db.session.scalars(statement.order_by(*ordering).limit(query.limit + 1)).all()
    items = rows[: query.limit]
    has_next_page = len(rows) > query.limit
    return RowPage(items, encode_cursor(items[-1], sort_columns) if has_next_page else None)


def create_serializer(sort_columns: SortColumns) -> URLSafeSerializer:
    """Sign cursors per column list, so that a decoded value always fits its column."""
    return URLSafeSerializer(derive_key("cursor"), salt=",".join(map(str, sort_columns)))


def encode_cursor(row: object, sort_columns: SortColumns) -> str:
    values = [getattr(row, column.key) for column in sort_columns]
    return create_serializer(sort_columns).dumps(to_jsonable_python(values))


def decode_cursor(cursor: str, sort_columns: SortColumns) -> tuple[Any, ...]:
    try:
        values = create_serializer(sort_columns).loads(cursor)
    except BadData as error:
        raise InvalidFieldError("cursor", OwnerText("This list has changed. Reload it.")) from error
    return tuple(
        TypeAdapter(column.type.python_type).validate_python(value)
        for column, value in zip(sort_columns, values, strict=True)
    )
