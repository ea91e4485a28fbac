"""Give catalog items several images, downloads and a link. An item's image becomes its first."""

import sqlalchemy as sa
from alembic import op

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.add_column("catalog_items", sa.Column("link_url", sa.String()))
    op.create_table(
        "catalog_files",
        sa.Column(
            "item_id",
            sa.Uuid(),
            sa.ForeignKey("catalog_items.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "upload_id",
            sa.Uuid(),
            sa.ForeignKey("uploads.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        sa.Column("is_image", sa.Boolean(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
    )
    op.execute(
        "INSERT INTO catalog_files (item_id, upload_id, is_image, position)"
        " SELECT id, image_id, true, 0 FROM catalog_items WHERE image_id IS NOT NULL"
    )


def downgrade() -> None:
    op.drop_table("catalog_files")
    op.drop_column("catalog_items", "link_url")
