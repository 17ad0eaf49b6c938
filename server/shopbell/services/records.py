"""Access to rows that belong to a business."""

from collections.abc import Mapping
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from shopbell.core.database import db
from shopbell.core.errors import NotFoundError
from shopbell.models.base import BusinessRecord, Record
from shopbell.models.business import Business

RecordT = TypeVar("RecordT", bound=BusinessRecord)


def select_owned(model: type[RecordT], business: Business) -> Select[RecordT]:
    return select(model).where(model.business_id == business.id)


def get_owned_record(model: type[RecordT], business: Business, record_id: UUID) -> RecordT:
    """Return the row. Another business's row raises NotFoundError, exactly like a missing one."""
    record = db.session.scalar(select_owned(model, business).where(model.id == record_id))
    if record is None:
        raise NotFoundError
    return record


def count_rows(
    model: type[BusinessRecord], business: Business, *conditions: ColumnElement[bool]
) -> int:
    statement = select(func.count()).where(model.business_id == business.id, *conditions)
    return db.session.scalars(statement).one()


def select_locked(model: type[RecordT]) -> Select[RecordT]:
    # FOR NO KEY UPDATE does not block inserts of rows that reference this one.
    statement = select(model).with_for_update(of=model, key_share=True)
    return statement.execution_options(populate_existing=True)


@cache
def select_locked_by_id(model: type[BusinessRecord]) -> Select[Any]:
    """Cached, because building a statement takes about as long as executing it."""
    return select_locked(model).where(model.id == bindparam("id"))


def lock_record(model: type[RecordT], record_id: UUID) -> RecordT | None:
    """Reload the row and lock it until the transaction ends. Return None if it was deleted."""
    record: RecordT | None = db.session.scalar(select_locked_by_id(model), {"id": record_id})
    return record


def lock_owned_record(model: type[RecordT], business: Business, record_id: UUID) -> RecordT:
    record = lock_record(model, get_owned_record(model, business, record_id).id)
    if record is None:
        raise NotFoundError
    return record


def lock_singleton(model: type[RecordT], business_id: UUID) -> RecordT:
    """Lock the one row of `model` that a business has, creating it on first use."""
    values = {"business_id": business_id}
    statement = insert(model).values(values)
    upsert = statement.on_conflict_do_update(index_elements=values, set_=values).returning(model)
    return db.session.scalars(upsert.execution_options(populate_existing=True)).one()


def lock_business(business: Business) -> None:
    """Serialize transactions that check a per-business limit."""
    db.session.execute(
        select(Business.id).where(Business.id == business.id).with_for_update(key_share=True)
    )


def acquire_advisory_lock(key: str) -> None:
    """Serialize transactions that use the same `key`, without locking a row."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


def apply_changes(record: Record, changes: Mapping[str, Any]) -> None:
    for name, value in changes.items():
        setattr(record, name, value)
