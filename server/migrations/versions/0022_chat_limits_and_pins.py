"""Add channel limits, pins, shared catalog items and voice messages."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0022"
down_revision = "0021"


def upgrade() -> None:
    op.add_column(
        "channels", sa.Column("plan_ids", sa.ARRAY(sa.Uuid()), nullable=False, server_default="{}")
    )
    op.add_column(
        "channels",
        sa.Column("is_read_only", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.add_column("messages", sa.Column("catalog_item", JSONB()))
    op.add_column(
        "messages", sa.Column("is_pinned", sa.Boolean(), nullable=False, server_default=sa.false())
    )
    op.create_index(
        "ix_messages_pins",
        "messages",
        ["channel_id", "sequence"],
        postgresql_where=sa.text("is_pinned"),
    )
    op.add_column("uploads", sa.Column("duration_seconds", sa.Float()))
    op.add_column("uploads", sa.Column("waveform", sa.ARRAY(sa.SmallInteger())))


def downgrade() -> None:
    op.drop_column("uploads", "waveform")
    op.drop_column("uploads", "duration_seconds")
    op.drop_column("messages", "is_pinned")
    op.drop_column("messages", "catalog_item")
    op.drop_column("channels", "is_read_only")
    op.drop_column("channels", "plan_ids")
