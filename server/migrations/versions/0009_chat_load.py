"""Shared notification ids, reports that stay open, and no table of channel viewers."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.drop_table("channel_viewers")
    op.add_column("reports", sa.Column("action_taken", sa.String(), nullable=True))
    op.drop_constraint("pk_notifications", "notifications")
    op.create_primary_key("pk_notifications", "notifications", ["id", "member_id"])


def downgrade() -> None:
    op.drop_constraint("pk_notifications", "notifications")
    op.execute("UPDATE notifications SET id = gen_random_uuid()")
    op.create_primary_key("pk_notifications", "notifications", ["id"])
    op.drop_column("reports", "action_taken")
    op.create_table(
        "channel_viewers",
        sa.Column("connection_id", sa.Uuid(), primary_key=True),
        sa.Column(
            "member_id",
            sa.Uuid(),
            sa.ForeignKey("members.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column(
            "channel_id",
            sa.Uuid(),
            sa.ForeignKey("channels.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
