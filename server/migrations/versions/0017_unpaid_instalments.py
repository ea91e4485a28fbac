"""Index the unpaid instalments, so that Home does not read the paid ones."""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.create_index(
        "ix_instalments_unpaid",
        "instalments",
        ["member_id", "due_on"],
        postgresql_where=sa.text("paid < amount"),
    )


def downgrade() -> None:
    op.drop_index("ix_instalments_unpaid", "instalments")
