"""Add product photos, showcase covers and members' cards. A product's photo becomes its first."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0023"
down_revision = "0022"

SHOWCASE_TEXTS = ("city", "lead_time")
CARD_TEXTS = ("craft", "city", "about")


def _build_reference(name: str, table: str) -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey(f"{table}.id", ondelete="CASCADE")
    return sa.Column(name, sa.Uuid(), foreign_key, nullable=False, index=True)


def upgrade() -> None:
    op.create_table(
        "product_photos",
        sa.Column("id", sa.Uuid(), primary_key=True),
        _build_reference("product_id", "products"),
        _build_reference("upload_id", "uploads"),
        sa.Column("position", sa.Integer(), nullable=False),
    )
    op.execute(
        "INSERT INTO product_photos (id, product_id, upload_id, position)"
        " SELECT gen_random_uuid(), id, photo_id, 0 FROM products WHERE photo_id IS NOT NULL"
    )
    cover_key = sa.ForeignKey("uploads.id", ondelete="SET NULL")
    op.add_column("showcases", sa.Column("cover_id", sa.Uuid(), cover_key, index=True))
    for name in SHOWCASE_TEXTS:
        op.add_column("showcases", sa.Column(name, sa.String(), nullable=False, server_default=""))
        op.alter_column("showcases", name, server_default=None)
    for name in CARD_TEXTS:
        op.add_column("members", sa.Column(name, sa.String()))
    op.add_column(
        "members", sa.Column("card_words", sa.String(), nullable=False, server_default="")
    )


def downgrade() -> None:
    for name in (*CARD_TEXTS, "card_words"):
        op.drop_column("members", name)
    for name in (*SHOWCASE_TEXTS, "cover_id"):
        op.drop_column("showcases", name)
    op.drop_table("product_photos")
