"""Supplies and products."""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "pricing_defaults",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("hourly_rate", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("overhead_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("margin_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("fee_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_pricing_defaults_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_pricing_defaults")),
    )
    op.create_table(
        "supplies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("name_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("search_text", sa.String(collation="C"), nullable=False),
        sa.Column("category", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "unit",
            sa.Enum("m", "cm", "g", "ml", "unit", name="unit", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("purchase_qty", sa.Numeric(precision=12, scale=4), nullable=False),
        sa.Column("purchase_price", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("price_change_pct", sa.Numeric(), nullable=True),
        sa.Column("price_changed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("request_digest", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.CheckConstraint(
            "purchase_qty > 0 AND purchase_price >= 0", name=op.f("ck_supplies_purchase")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_supplies_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_supplies")),
        sa.UniqueConstraint("member_id", "name_key", name=op.f("uq_supplies_member_id_name_key")),
    )
    op.create_index(
        op.f("ix_supplies_member_id_category_search_text_id"),
        "supplies",
        ["member_id", "category", "search_text", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_supplies_member_id_search_text_id"),
        "supplies",
        ["member_id", "search_text", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_supplies_member_id_updated_at_id"),
        "supplies",
        ["member_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("search_text", sa.String(collation="C"), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("labour_minutes", sa.Integer(), nullable=False),
        sa.Column("hourly_rate", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("overhead_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("margin_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("batch_size", sa.Integer(), nullable=False),
        sa.Column("waste_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("fee_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("custom_price", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("material", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("labour", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("overhead", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("cost", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("price", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("selling_price", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("profit", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("request_digest", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.CheckConstraint("batch_size >= 1", name=op.f("ck_products_batch_size")),
        sa.CheckConstraint("custom_price >= 0", name=op.f("ck_products_custom_price")),
        sa.CheckConstraint("fee_pct BETWEEN 0 AND 50", name=op.f("ck_products_fee_pct")),
        sa.CheckConstraint(
            "labour_minutes >= 0 AND hourly_rate >= 0", name=op.f("ck_products_labour")
        ),
        sa.CheckConstraint("margin_pct BETWEEN 0 AND 500", name=op.f("ck_products_margin_pct")),
        sa.CheckConstraint("overhead_pct BETWEEN 0 AND 100", name=op.f("ck_products_overhead_pct")),
        sa.CheckConstraint("waste_pct BETWEEN 0 AND 100", name=op.f("ck_products_waste_pct")),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_products_member_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["uploads.id"], name=op.f("fk_products_photo_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
    )
    op.create_index(
        "ix_products_below_margin",
        "products",
        ["member_id"],
        unique=False,
        postgresql_where=sa.text("custom_price < price"),
    )
    op.create_index(
        op.f("ix_products_member_id_profit_id"),
        "products",
        ["member_id", "profit", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_products_member_id_search_text_id"),
        "products",
        ["member_id", "search_text", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_products_member_id_selling_price_id"),
        "products",
        ["member_id", "selling_price", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_products_photo_id"), "products", ["photo_id"], unique=False)
    op.create_table(
        "supply_prices",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("supply_id", sa.Uuid(), nullable=False),
        sa.Column(
            "unit",
            sa.Enum("m", "cm", "g", "ml", "unit", name="unit", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("purchase_qty", sa.Numeric(precision=12, scale=4), nullable=False),
        sa.Column("purchase_price", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["supply_id"],
            ["supplies.id"],
            name=op.f("fk_supply_prices_supply_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_supply_prices")),
    )
    op.create_index(
        op.f("ix_supply_prices_supply_id_id"), "supply_prices", ["supply_id", "id"], unique=False
    )
    op.create_table(
        "product_supplies",
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("supply_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=12, scale=4), nullable=False),
        sa.Column(
            "unit",
            sa.Enum("m", "cm", "g", "ml", "unit", name="unit", native_enum=False, length=32),
            nullable=False,
        ),
        sa.CheckConstraint("qty > 0", name=op.f("ck_product_supplies_qty")),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_product_supplies_product_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["supply_id"],
            ["supplies.id"],
            name=op.f("fk_product_supplies_supply_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("product_id", "supply_id", name=op.f("pk_product_supplies")),
    )
    op.create_index(
        op.f("ix_product_supplies_supply_id"), "product_supplies", ["supply_id"], unique=False
    )


def downgrade() -> None:
    op.drop_table("product_supplies")
    op.drop_table("supply_prices")
    op.drop_table("products")
    op.drop_table("supplies")
    op.drop_table("pricing_defaults")
