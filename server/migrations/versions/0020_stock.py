"""Add stock and purchases. Every item starts uncounted, and no order has taken stock."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0020"
down_revision = "0019"

MONEY = sa.Numeric(10, 2)
QUANTITY = sa.Numeric(12, 4)
STOCK_COLUMNS = (("supplies", "on_hand"), ("supplies", "minimum_qty"), ("products", "on_hand"))


def _build_reference(name: str, table: str, ondelete: str, **options: Any) -> sa.Column[Any]:
    return sa.Column(name, sa.Uuid(), sa.ForeignKey(f"{table}.id", ondelete=ondelete), **options)


def _build_owner_column() -> sa.Column[Any]:
    return _build_reference("member_id", "members", "CASCADE", nullable=False, index=True)


def upgrade() -> None:
    for table, name in STOCK_COLUMNS:
        op.add_column(table, sa.Column(name, sa.Numeric()))
    op.add_column(
        "orders", sa.Column("is_stock_taken", sa.Boolean(), nullable=False, server_default="false")
    )
    op.alter_column("orders", "is_stock_taken", server_default=None)
    op.create_table(
        "stock_movements",
        sa.Column("id", sa.BigInteger(), primary_key=True),
        _build_owner_column(),
        _build_reference("supply_id", "supplies", "CASCADE"),
        _build_reference("product_id", "products", "CASCADE"),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("qty", sa.Numeric(), nullable=False),
        sa.Column("source_id", sa.Uuid(), index=True),
        _build_reference("order_id", "orders", "SET NULL", index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(supply_id IS NULL) <> (product_id IS NULL)", name="item"),
        sa.Index("ix_stock_movements_supply_id_id", "supply_id", "id"),
        sa.Index("ix_stock_movements_product_id_id", "product_id", "id"),
    )
    op.create_table(
        "stock_requests",
        sa.Column("id", sa.Uuid(), primary_key=True),
        _build_owner_column(),
        sa.Column("request_digest", sa.String(), nullable=False),
    )
    op.create_table(
        "stock_usages",
        sa.Column("id", sa.Uuid(), primary_key=True),
        _build_reference("order_id", "orders", "CASCADE", nullable=False, index=True),
        sa.Column("line_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("qty", QUANTITY, nullable=False),
        sa.CheckConstraint("qty > 0", name="qty"),
    )
    op.create_table(
        "purchases",
        sa.Column("id", sa.Uuid(), primary_key=True),
        _build_owner_column(),
        _build_reference("supply_id", "supplies", "CASCADE", nullable=False),
        _build_reference("expense_id", "expenses", "SET NULL", index=True),
        sa.Column("purchased_on", sa.Date(), nullable=False),
        sa.Column("unit", sa.String(32), nullable=False),
        sa.Column("qty", QUANTITY, nullable=False),
        sa.Column("price", MONEY, nullable=False),
        sa.Column("pack_qty", QUANTITY, nullable=False),
        sa.Column("pack_price", MONEY, nullable=False),
        sa.Column("previous_qty", QUANTITY, nullable=False),
        sa.Column("previous_price", MONEY, nullable=False),
        sa.Column("is_undone", sa.Boolean(), nullable=False),
        sa.Column("request_digest", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("qty > 0 AND price >= 0", name="amount"),
        sa.Index("ix_purchases_supply_id_purchased_on", "supply_id", "purchased_on"),
    )


def downgrade() -> None:
    for table in ("purchases", "stock_usages", "stock_requests", "stock_movements"):
        op.drop_table(table)
    op.drop_column("orders", "is_stock_taken")
    for table, name in STOCK_COLUMNS:
        op.drop_column(table, name)
