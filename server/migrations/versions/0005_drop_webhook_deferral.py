"""Drop webhook deferral"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.drop_column("webhook_events", "is_deferred")


def downgrade() -> None:
    op.add_column(
        "webhook_events",
        sa.Column("is_deferred", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
