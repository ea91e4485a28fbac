"""Showcases and their statistics."""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "showcase_settings",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("product_limit", sa.Integer(), nullable=False),
        sa.Column("footer_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_showcase_settings_single_row")),
        sa.CheckConstraint(
            "product_limit BETWEEN 1 AND 100", name=op.f("ck_showcase_settings_product_limit")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_showcase_settings")),
    )
    op.create_table(
        "showcase_stats",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("views", sa.Integer(), nullable=False),
        sa.Column("contact_clicks", sa.Integer(), nullable=False),
        sa.Column("quote_requests", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_showcase_stats_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "day", name=op.f("pk_showcase_stats")),
    )
    op.create_table(
        "showcases",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("slug", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("headline", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("introduction", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("is_blocked", sa.Boolean(), nullable=False),
        sa.CheckConstraint("NOT (is_published AND is_blocked)", name=op.f("ck_showcases_blocked")),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_showcases_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_showcases")),
        sa.UniqueConstraint("slug", name=op.f("uq_showcases_slug")),
    )
    op.create_table(
        "quote_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("client_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("client_contact", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("message", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.Column("product_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("quote_id", sa.Uuid(), nullable=True),
        sa.Column("is_new", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("request_digest", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_quote_requests_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_quote_requests_product_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["quote_id"],
            ["quotes.id"],
            name=op.f("fk_quote_requests_quote_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quote_requests")),
    )
    op.create_index(
        op.f("ix_quote_requests_member_id_created_at_id"),
        "quote_requests",
        ["member_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_quote_requests_new",
        "quote_requests",
        ["member_id"],
        unique=False,
        postgresql_where=sa.text("is_new"),
    )
    op.create_index(
        op.f("ix_quote_requests_product_id"), "quote_requests", ["product_id"], unique=False
    )
    op.create_index(
        op.f("ix_quote_requests_quote_id"), "quote_requests", ["quote_id"], unique=False
    )
    op.create_table(
        "showcase_products",
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("shows_price", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_showcase_products_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_showcase_products_product_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("product_id", name=op.f("pk_showcase_products")),
    )
    op.create_index(
        op.f("ix_showcase_products_member_id_position"),
        "showcase_products",
        ["member_id", "position"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("showcase_products")
    op.drop_table("quote_requests")
    op.drop_table("showcases")
    op.drop_table("showcase_stats")
    op.drop_table("showcase_settings")
