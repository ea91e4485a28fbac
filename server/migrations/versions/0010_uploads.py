"""The state of an upload's file, and a clearer name for the order of a showcase's products."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"

OLD_INDEX_NAME = "ix_showcase_products_member_id_position"
NEW_INDEX_NAME = "ix_showcase_products_member_id_sort_index"


def upgrade() -> None:
    op.add_column(
        "uploads", sa.Column("is_sanitized", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column("uploads", sa.Column("released_at", sa.DateTime(timezone=True), nullable=True))
    op.alter_column("showcase_products", "position", new_column_name="sort_index")
    op.execute(f"ALTER INDEX {OLD_INDEX_NAME} RENAME TO {NEW_INDEX_NAME}")


def downgrade() -> None:
    op.execute(f"ALTER INDEX {NEW_INDEX_NAME} RENAME TO {OLD_INDEX_NAME}")
    op.alter_column("showcase_products", "sort_index", new_column_name="position")
    op.drop_column("uploads", "released_at")
    op.drop_column("uploads", "is_sanitized")
