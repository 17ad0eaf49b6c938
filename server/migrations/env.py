from alembic import context
from sqlalchemy import Enum

from shopbell.core.database import db
from shopbell.models.column_types import EncryptedJson, PydanticJson


def render_item(_item_type: str, item: object, _autogenerate_context: object) -> str | bool:
    """Write custom column types as their SQL type, so that a migration imports no model code."""
    if isinstance(item, EncryptedJson):
        return "sa.LargeBinary()"
    if isinstance(item, PydanticJson):
        return "postgresql.JSONB()"
    if isinstance(item, Enum):
        return f"sa.String({item.length})"
    return False


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
