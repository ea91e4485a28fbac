"""Give members a language, and store a notification as a kind with parameters."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    for table in ("members", "operator_profile"):
        op.add_column(
            table, sa.Column("language", sa.String(), nullable=False, server_default="en")
        )
        op.alter_column(table, "language", server_default=None)
    op.add_column("notifications", sa.Column("kind", sa.String(32)))
    op.add_column("notifications", sa.Column("parameters", JSONB()))
    op.execute(
        "UPDATE notifications SET kind = 'literal', parameters = jsonb_build_object('title', title)"
    )
    for name in ("kind", "parameters"):
        op.alter_column("notifications", name, nullable=False)
    op.drop_column("notifications", "title")


def downgrade() -> None:
    op.execute("DELETE FROM notifications WHERE kind <> 'literal'")
    op.add_column("notifications", sa.Column("title", sa.String()))
    op.execute("UPDATE notifications SET title = parameters ->> 'title'")
    op.alter_column("notifications", "title", nullable=False)
    for name in ("kind", "parameters"):
        op.drop_column("notifications", name)
    for table in ("members", "operator_profile"):
        op.drop_column(table, "language")
