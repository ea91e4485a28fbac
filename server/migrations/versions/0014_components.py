"""Give products components, a batch unit and a wholesale price, and keep her monthly figures."""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"

MONEY = sa.Numeric(10, 2)
QUANTITY = sa.Numeric(12, 4)
OPTIONAL_COLUMNS = {
    "products": {
        "description": sa.String(),
        "wholesale_price": MONEY,
        "batch_cost": MONEY,
        "previous_price": MONEY,
        "price_changed_at": sa.DateTime(timezone=True),
    },
    "pricing_defaults": {
        "monthly_pay": MONEY,
        "monthly_hours": QUANTITY,
        "monthly_bills": MONEY,
        "monthly_supply_spending": MONEY,
    },
}


def upgrade() -> None:
    for table, columns in OPTIONAL_COLUMNS.items():
        for name, column_type in columns.items():
            op.add_column(table, sa.Column(name, column_type))
    op.add_column(
        "products", sa.Column("batch_unit", sa.String(32), nullable=False, server_default="unit")
    )
    op.alter_column("products", "batch_unit", server_default=None)
    op.add_column("products", sa.Column("minutes", QUANTITY))
    op.execute("UPDATE products SET minutes = labour_minutes::numeric / batch_size")
    op.alter_column("products", "minutes", nullable=False)
    op.drop_constraint("batch_size", "products", type_="check")
    op.alter_column("products", "batch_size", type_=QUANTITY)
    op.create_check_constraint(
        "batch_size",
        "products",
        "batch_size > 0 AND (batch_unit <> 'unit' OR batch_size = trunc(batch_size))",
    )
    op.create_check_constraint("wholesale_price", "products", "wholesale_price >= 0")
    op.create_table(
        "product_components",
        sa.Column("product_id", sa.Uuid(), primary_key=True),
        sa.Column("component_id", sa.Uuid(), primary_key=True, index=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("qty", QUANTITY, nullable=False),
        sa.Column("unit", sa.String(32), nullable=False),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["component_id"], ["products.id"], deferrable=True, initially="DEFERRED"
        ),
        sa.CheckConstraint("qty > 0 AND component_id <> product_id", name="component"),
    )


def downgrade() -> None:
    op.drop_table("product_components")
    op.drop_constraint("batch_size", "products", type_="check")
    op.alter_column(
        "products", "batch_size", type_=sa.Integer(), postgresql_using="ceil(batch_size)"
    )
    op.create_check_constraint("batch_size", "products", "batch_size >= 1")
    op.drop_column("products", "batch_unit")
    op.drop_column("products", "minutes")
    for table, columns in OPTIONAL_COLUMNS.items():
        for name in columns:
            op.drop_column(table, name)
