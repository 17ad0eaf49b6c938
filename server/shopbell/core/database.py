from datetime import datetime
from enum import Enum
from typing import Any

import sqlalchemy as sa
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, registry

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}
COLUMN_TYPES: dict[Any, Any] = {
    str: sa.Text,
    datetime: sa.DateTime(timezone=True),
    dict[str, Any]: JSONB(none_as_null=True),
    # Enum values are stored as text, so a new member needs no migration.
    Enum: sa.Enum(
        Enum,
        native_enum=False,
        length=40,
        values_callable=lambda members: [member.value for member in members],
    ),
}


class Base(DeclarativeBase):
    metadata = sa.MetaData(naming_convention=NAMING_CONVENTION)
    registry = registry(metadata=metadata, type_annotation_map=COLUMN_TYPES)


# Rows stay readable after commit, so serializing a response opens no second transaction.
db = SQLAlchemy(model_class=Base, session_options={"expire_on_commit": False})


def build_engine_url(database_url: str) -> sa.URL:
    """Select the psycopg driver for a standard postgresql:// address."""
    return sa.make_url(database_url).set(drivername="postgresql+psycopg")
