"""Compare supply names without regard to the kind of apostrophe."""

from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    # Of two supplies that differ only by an apostrophe, one keeps its old key, and both stay.
    op.execute("""
        UPDATE supplies SET name_key = translate(name_key, '’‘', $$''$$)
        WHERE name_key ~ '[’‘]' AND id IN (
            SELECT DISTINCT ON (member_id, translate(name_key, '’‘', $$''$$)) id FROM supplies
            ORDER BY member_id, translate(name_key, '’‘', $$''$$), name_key ~ '[’‘]'
        )
    """)


def downgrade() -> None:
    """The earlier release accepts the new keys."""
