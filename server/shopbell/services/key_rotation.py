"""Re-encryption of stored values with the current ENCRYPTION_KEY."""

from typing import Any
from uuid import UUID

from sqlalchemy import Column, select, update

from shopbell.core.database import db
from shopbell.models.column_types import EncryptedJson


def list_encrypted_columns() -> list[Column[Any]]:
    return [
        column
        for table in db.metadata.sorted_tables
        for column in table.columns
        if isinstance(column.type, EncryptedJson)
    ]


def list_encrypted_row_ids(column: Column[Any]) -> list[UUID]:
    return list(db.session.scalars(select(column.table.c.id).where(column.is_not(None))))


def reencrypt_value(column: Column[Any], row_id: UUID) -> None:
    """Raise InvalidToken if no configured key decrypts the value."""
    is_target_row = column.table.c.id == row_id
    # The lock keeps a concurrent token refresh from being overwritten.
    value = db.session.scalar(select(column).where(is_target_row).with_for_update(key_share=True))
    db.session.execute(update(column.table).where(is_target_row).values({column: value}))
