"""Add paid-until dates, last seen, member imports, and news and events."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0018"
down_revision = "0017"

TIMESTAMP = sa.DateTime(timezone=True)
MEMBER_COLUMNS = {
    "operator_email": sa.String(),
    "last_seen_on": sa.Date(),
    "paid_until": sa.Date(),
    "reminded_paid_until": sa.Date(),
    "lapsed_at": TIMESTAMP,
}
REQUIRED_COLUMNS = [
    ("operator_profile", "app_store_url", sa.String(), ""),
    ("operator_profile", "play_store_url", sa.String(), ""),
    ("operator_profile", "grace_days", sa.Integer(), "3"),
    ("notification_preferences", "announcements", sa.Boolean(), "true"),
    ("notification_preferences", "mail", sa.Boolean(), "true"),
]


def _build_key(name: str, target: str, *, index: bool = False) -> sa.Column[sa.Uuid]:
    foreign_key = sa.ForeignKey(target, ondelete="CASCADE")
    return sa.Column(name, sa.Uuid(), foreign_key, primary_key=True, index=index)


def _create_tables() -> None:
    op.create_table(
        "active_weeks",
        sa.Column("week_start", sa.Date(), primary_key=True),
        _build_key("member_id", "members.id", index=True),
    )
    op.create_table(
        "member_imports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("actor_id", sa.Uuid(), sa.ForeignKey("members.id"), nullable=False),
        sa.Column("file_name", sa.String(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("people", JSONB(), nullable=False),
        *(
            sa.Column(f"{name}_count", sa.Integer(), nullable=False)
            for name in ("total", "processed", "invited", "updated")
        ),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column(
            "image_id", sa.Uuid(), sa.ForeignKey("uploads.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("plan_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("publishes_at", TIMESTAMP, nullable=False),
        sa.Column("is_announced", sa.Boolean(), nullable=False),
        sa.Column("starts_at", TIMESTAMP),
        sa.Column("duration_minutes", sa.Integer(), nullable=False),
        sa.Column("join_url", sa.String(), nullable=False),
        sa.Column("is_cancelled", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Index("ix_posts_publishes_at_id", "publishes_at", "id"),
    )
    op.create_table(
        "post_receipts",
        _build_key("member_id", "members.id"),
        _build_key("post_id", "posts.id", index=True),
        sa.Column("read_at", TIMESTAMP, nullable=False),
        sa.Column("is_going", sa.Boolean(), nullable=False),
    )


def upgrade() -> None:
    for name, column_type in MEMBER_COLUMNS.items():
        op.add_column("members", sa.Column(name, column_type))
    for table, name, value_type, default in REQUIRED_COLUMNS:
        op.add_column(table, sa.Column(name, value_type, nullable=False, server_default=default))
        op.alter_column(table, name, server_default=None)
    _create_tables()
    # Whoever has signed in may have changed her address.
    op.execute("UPDATE members SET operator_email = email WHERE first_signed_in_at IS NULL")
    op.execute(
        """
        UPDATE members SET last_seen_on = greatest(
            first_signed_in_at,
            (SELECT max(created_at) FROM login_sessions WHERE member_id = members.id)
        )
        """
    )


def downgrade() -> None:
    op.execute("DELETE FROM notifications WHERE category IN ('announcements', 'membership')")
    op.execute("DELETE FROM outgoing_mail WHERE kind IN ('lapse_notice', 'renewal_reminder')")
    for table in ("post_receipts", "posts", "member_imports", "active_weeks"):
        op.drop_table(table)
    for table, name, _type, _default in REQUIRED_COLUMNS:
        op.drop_column(table, name)
    for name in MEMBER_COLUMNS:
        op.drop_column("members", name)
