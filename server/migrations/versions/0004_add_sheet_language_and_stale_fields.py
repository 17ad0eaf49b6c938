"""Add the language of a Google connection, and the edited fields of an order"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column(
        "google_connections", sa.Column("language", sa.Text(), server_default="en", nullable=False)
    )
    op.add_column(
        "orders",
        sa.Column("sheet_stale_fields", sa.ARRAY(sa.Text()), server_default="{}", nullable=False),
    )


def downgrade() -> None:
    op.drop_column("orders", "sheet_stale_fields")
    op.drop_column("google_connections", "language")
