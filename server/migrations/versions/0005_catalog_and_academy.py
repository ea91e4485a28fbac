"""Catalog and academy."""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "catalog_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("description", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("category", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("search_text", sa.String(collation="C"), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["image_id"],
            ["uploads.id"],
            name=op.f("fk_catalog_items_image_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalog_items")),
    )
    op.create_index(
        op.f("ix_catalog_items_category_created_at_id"),
        "catalog_items",
        ["category", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_catalog_items_created_at_id"), "catalog_items", ["created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_catalog_items_image_id"), "catalog_items", ["image_id"], unique=False)
    op.create_index(
        op.f("ix_catalog_items_search_text"),
        "catalog_items",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "catalog_favourites",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["catalog_items.id"],
            name=op.f("fk_catalog_favourites_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_catalog_favourites_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "item_id", name=op.f("pk_catalog_favourites")),
    )
    op.create_index(
        op.f("ix_catalog_favourites_item_id"), "catalog_favourites", ["item_id"], unique=False
    )


def downgrade() -> None:
    op.drop_table("catalog_favourites")
    op.drop_table("catalog_items")
