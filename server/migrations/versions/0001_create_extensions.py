"""Create extensions"""

from alembic import op

revision = "0001"
down_revision = None

# All are trusted extensions: the database's owner can create them without superuser rights.
EXTENSIONS = ("btree_gin", "btree_gist", "pg_trgm", "unaccent")


def upgrade() -> None:
    for extension in EXTENSIONS:
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")


def downgrade() -> None:
    for extension in EXTENSIONS:
        op.execute(f"DROP EXTENSION {extension}")
