"""Add expenses."""

import sqlalchemy as sa
from alembic import op

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.create_table(
        "expenses",
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "member_id", sa.Uuid(), sa.ForeignKey("members.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("spent_on", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(10, 2), nullable=False),
        sa.Column("currency", sa.String(), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column(
            "receipt_id", sa.Uuid(), sa.ForeignKey("uploads.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("series_id", sa.Uuid(), index=True),
        sa.Column("repeat_day", sa.Integer()),
        sa.Column("next_on", sa.Date()),
        sa.Column("request_digest", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name="amount"),
        sa.Index("ix_expenses_member_id_spent_on", "member_id", "spent_on"),
        sa.Index("ix_expenses_next_on", "next_on", postgresql_where=sa.text("next_on IS NOT NULL")),
    )


def downgrade() -> None:
    op.drop_table("expenses")
