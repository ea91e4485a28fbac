"""Number orders, and give them a link, refunds, instalments and appointments."""

import sqlalchemy as sa
from alembic import op
from anyascii import anyascii

revision = "0015"
down_revision = "0014"

MONEY = sa.Numeric(10, 2)
TIMESTAMP = sa.DateTime(timezone=True)
ACTIVE_CONDITION = "(status <> 'cancelled' AND (status <> 'delivered' OR {paid} < total))"


def _replace_active_index(paid: str) -> None:
    op.drop_index("ix_orders_active", "orders")
    op.create_index(
        "ix_orders_active",
        "orders",
        ["member_id", "due_date", "id"],
        postgresql_where=sa.text(ACTIVE_CONDITION.format(paid=paid)),
    )


def _add_filled_column(table: str, name: str, column_type: sa.types.TypeEngine, value: str) -> None:
    op.add_column(table, sa.Column(name, column_type, nullable=False, server_default=value))
    op.alter_column(table, name, server_default=None)


def _build_key_column(name: str, table: str, *, primary_key: bool = False) -> sa.Column:
    key = sa.ForeignKey(f"{table}.id", ondelete="CASCADE")
    return sa.Column(name, sa.Uuid(), key, nullable=False, primary_key=primary_key)


def _create_order_table(name: str, *items: sa.schema.SchemaItem) -> None:
    op.create_table(
        name,
        sa.Column("id", sa.Uuid(), primary_key=True),
        _build_key_column("member_id", "members"),
        _build_key_column("order_id", "orders"),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        *items,
    )
    op.create_index(f"ix_{name}_order_id", name, ["order_id"])


def _number_orders() -> None:
    _add_filled_column("orders", "number", sa.Integer(), "0")
    op.execute("""
        UPDATE orders SET number = ranked.number
        FROM (
            SELECT id, row_number() OVER (PARTITION BY member_id ORDER BY created_at, id) AS number
            FROM orders
        ) AS ranked
        WHERE ranked.id = orders.id
    """)
    op.create_unique_constraint("uq_orders_member_id_number", "orders", ["member_id", "number"])
    op.create_table(
        "order_counters",
        _build_key_column("member_id", "members", primary_key=True),
        sa.Column("created_count", sa.Integer(), nullable=False),
    )
    op.execute("INSERT INTO order_counters SELECT member_id, count(*) FROM orders GROUP BY 1")


def _extend_search_text() -> None:
    connection = op.get_bind()
    rows = connection.execute(sa.text("SELECT id, number, notes, private_note FROM orders")).all()
    additions = []
    for order_id, number, notes, private_note in rows:
        text = anyascii(f"#{number:04} {notes or ''} {private_note or ''}")
        additions.append({"id": order_id, "text": " ".join(text.lower().split())})
    if additions:
        statement = "UPDATE orders SET search_text = search_text || ' ' || :text WHERE id = :id"
        connection.execute(sa.text(statement), additions)


def upgrade() -> None:
    _number_orders()
    _extend_search_text()
    op.add_column("orders", sa.Column("link_token", sa.String()))
    op.create_unique_constraint("uq_orders_link_token", "orders", ["link_token"])
    op.execute(
        "UPDATE orders SET link_token = quotes.link_token FROM quotes WHERE quotes.id = quote_id"
    )
    _add_filled_column("orders", "waived", MONEY, "0")
    _replace_active_index("paid + waived")

    op.add_column("payments", sa.Column("method", sa.String(32)))
    _add_filled_column("payments", "tax_amount", MONEY, "0")
    _add_filled_column("payments", "is_waived", sa.Boolean(), "false")
    op.drop_constraint(op.f("ck_payments_amount"), "payments")
    op.create_check_constraint(op.f("ck_payments_amount"), "payments", "amount <> 0")

    _create_order_table(
        "instalments",
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("due_on", sa.Date(), nullable=False),
        sa.Column("amount", MONEY, nullable=False),
        sa.Column("paid", MONEY, nullable=False),
        sa.Column("is_deposit", sa.Boolean(), nullable=False),
        sa.CheckConstraint("amount > 0 AND paid BETWEEN 0 AND amount", name="amount"),
    )
    op.create_index("ix_instalments_member_id_due_on", "instalments", ["member_id", "due_on"])
    _create_order_table(
        "appointments",
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("start_time", sa.Time()),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("request_digest", sa.String(), nullable=False),
    )
    op.create_index(
        "ix_appointments_member_id_starts_on", "appointments", ["member_id", "starts_on"]
    )


def downgrade() -> None:
    """Fails on the amount constraint if a refund is stored, which the older schema cannot hold."""
    for table in ("appointments", "instalments", "order_counters"):
        op.drop_table(table)
    op.drop_constraint(op.f("ck_payments_amount"), "payments")
    op.create_check_constraint(op.f("ck_payments_amount"), "payments", "amount > 0")
    for name in ("method", "tax_amount", "is_waived"):
        op.drop_column("payments", name)
    _replace_active_index("paid")
    for name in ("number", "link_token", "waived"):
        op.drop_column("orders", name)
    op.execute(
        "DELETE FROM notifications WHERE kind LIKE 'appointment%' OR kind LIKE 'instalment%'"
    )
