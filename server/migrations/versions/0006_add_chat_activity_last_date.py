"""Add chat activity last date"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column(
        "chat_activities",
        sa.Column(
            "last_date",
            sa.Date(),
            sa.Computed(
                "GREATEST(customer_dates[cardinality(customer_dates)], "
                "reply_dates[cardinality(reply_dates)])",
                persisted=True,
            ),
        ),
    )
    op.create_index(
        "ix_chat_activities_business_id_last_date", "chat_activities", ["business_id", "last_date"]
    )
    op.drop_index("ix_chat_activities_business_id", "chat_activities")


def downgrade() -> None:
    op.create_index("ix_chat_activities_business_id", "chat_activities", ["business_id"])
    op.drop_column("chat_activities", "last_date")
