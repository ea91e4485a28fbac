"""Add clients, shipping and tax, optional items, reference photos and snapshots on order lines."""

from collections import defaultdict
from typing import Any
from uuid import uuid4

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0013"
down_revision = "0012"

SALE_TABLES = ("quotes", "orders")
MONEY = sa.Numeric(10, 2)
TAX_RATE = sa.Numeric(6, 3)
# Name, type, and the value of existing rows. A column without a value is nullable.
SALE_COLUMNS = [
    ("client_id", sa.Uuid(), None),
    ("private_note", sa.String(), None),
    ("shipping", MONEY, "0"),
    ("tax_pct", TAX_RATE, "0"),
    ("tax_label", sa.String(), None),
    ("is_tax_included", sa.Boolean(), "false"),
    ("is_shipping_taxed", sa.Boolean(), "true"),
    ("is_wholesale", sa.Boolean(), "false"),
    ("tax", MONEY, "0"),
]
LINE_COLUMNS = [("details", sa.String(), None), ("minutes", sa.Numeric(12, 4), None)]
NEW_COLUMNS: dict[str, list[Any]] = {
    "quotes": SALE_COLUMNS,
    "orders": SALE_COLUMNS,
    "quote_items": [
        *LINE_COLUMNS,
        ("is_optional", sa.Boolean(), "false"),
        ("is_selected", sa.Boolean(), "false"),
    ],
    "order_items": [
        *LINE_COLUMNS,
        ("product_id", sa.Uuid(), None),
        ("unit_cost", MONEY, None),
        ("fee_pct", sa.Numeric(5, 2), None),
    ],
    "ateliers": [
        ("default_tax_pct", TAX_RATE, "0"),
        ("default_tax_label", sa.String(), None),
        ("default_is_tax_included", sa.Boolean(), "false"),
        ("default_is_shipping_taxed", sa.Boolean(), "true"),
    ],
}


def _build_parent_key(name: str, table: str, *, index: bool = False) -> sa.Column[Any]:
    key = sa.ForeignKey(f"{table}.id", ondelete="CASCADE")
    return sa.Column(name, sa.Uuid(), key, nullable=False, index=index)


def _create_tables() -> None:
    op.create_table(
        "clients",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("version", sa.Integer(), nullable=False),
        _build_parent_key("member_id", "members"),
        sa.Column("client_name", sa.String(), nullable=False),
        sa.Column("client_contact", sa.String()),
        sa.Column("notes", sa.String()),
        sa.Column("source_sale_id", sa.Uuid()),
        sa.Column("search_text", sa.String(collation="C"), nullable=False),
        sa.Column("request_digest", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_sale_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "clients", ["member_id", "last_sale_at", "id"])
    op.create_index(None, "clients", ["member_id", "search_text", "id"])
    op.create_index(
        "ix_clients_search_text",
        "clients",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "measurement_sets",
        sa.Column("id", sa.Uuid(), primary_key=True),
        _build_parent_key("member_id", "members"),
        _build_parent_key("client_id", "clients", index=True),
        sa.Column("measured_on", sa.Date(), nullable=False),
        sa.Column("unit", sa.String(), nullable=False),
        sa.Column("measurements", JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "measurement_sets", ["member_id", "created_at"])
    for parent in ("client", "quote"):
        op.create_table(
            f"{parent}_photos",
            sa.Column("id", sa.Uuid(), primary_key=True),
            _build_parent_key("upload_id", "uploads", index=True),
            sa.Column("position", sa.Integer(), nullable=False),
            _build_parent_key(f"{parent}_id", f"{parent}s", index=True),
        )


def _add_reference(table: str, column: str, target: str) -> None:
    op.create_foreign_key(None, table, target, [column], ["id"], ondelete="SET NULL")
    op.create_index(None, table, [column])


def _build_clients() -> None:
    """One client for each name and contact, spelled as on her latest sale.

    Python folds the case, because PostgreSQL's `lower` depends on the database's locale.
    """
    connection = op.get_bind()
    columns = "id, member_id, client_name, client_contact, client_search_text, created_at"
    sales = connection.execute(
        sa.text(
            f"SELECT {columns} FROM quotes UNION ALL SELECT {columns} FROM orders"
            " ORDER BY created_at"
        )
    )
    groups = defaultdict(list)
    for sale in sales:
        if sale.client_name:
            contact = (sale.client_contact or "").casefold()
            groups[sale.member_id, sale.client_name.casefold(), contact].append(sale)
    if not groups:
        return
    clients, links = [], []
    for group in groups.values():
        client_id = uuid4()
        clients.append(group[-1]._asdict() | {"id": client_id, "since": group[0].created_at})
        links += [{"id": sale.id, "client_id": client_id} for sale in group]
    insertion = """
        INSERT INTO clients (id, version, member_id, client_name, client_contact, search_text,
                             request_digest, created_at, last_sale_at)
        VALUES (:id, 1, :member_id, :client_name, :client_contact, :client_search_text,
                '', :since, :created_at)
    """
    connection.execute(sa.text(insertion), clients)
    connection.execute(sa.text("UPDATE quotes SET client_id = :client_id WHERE id = :id"), links)
    connection.execute(sa.text("UPDATE orders SET client_id = :client_id WHERE id = :id"), links)


def _fill_order_lines() -> None:
    """A line matches by description. Among equal ones, the same price and position decide."""
    op.execute("""
        UPDATE order_items SET (product_id, unit_cost, fee_pct) = (
            SELECT source.product_id, source.unit_cost, source.fee_pct
            FROM quote_items AS source JOIN orders ON orders.quote_id = source.quote_id
            WHERE orders.id = order_items.order_id AND source.description = order_items.description
            ORDER BY source.unit_price <> order_items.unit_price,
                     abs(source.position - order_items.position)
            LIMIT 1
        )
    """)


def upgrade() -> None:
    _create_tables()
    for table, columns in NEW_COLUMNS.items():
        for name, column_type, value in columns:
            op.add_column(
                table, sa.Column(name, column_type, nullable=value is None, server_default=value)
            )
            op.alter_column(table, name, server_default=None)
    _build_clients()
    _fill_order_lines()
    op.execute("UPDATE orders SET private_note = notes, notes = NULL")
    _add_reference("order_items", "product_id", "products")
    for table in SALE_TABLES:
        _add_reference(table, "client_id", "clients")
        op.drop_constraint(op.f(f"ck_{table}_total"), table)
        op.create_check_constraint(
            op.f(f"ck_{table}_total"),
            table,
            "discount BETWEEN 0 AND subtotal AND shipping >= 0 AND total = subtotal - discount"
            " + shipping + CASE WHEN is_tax_included THEN 0 ELSE tax END",
        )
        op.create_check_constraint(op.f(f"ck_{table}_tax_pct"), table, "tax_pct BETWEEN 0 AND 100")
        op.drop_column(table, "client_search_text")


def downgrade() -> None:
    """Shipping and added tax move into the subtotal, so that totals and payments stay valid."""
    op.execute("UPDATE orders SET notes = nullif(concat_ws(E'\\n\\n', notes, private_note), '')")
    op.execute("DELETE FROM quote_items WHERE is_optional AND NOT is_selected")
    for table in SALE_TABLES:
        op.drop_constraint(op.f(f"ck_{table}_total"), table)
        op.add_column(table, sa.Column("client_search_text", sa.String(collation="C")))
        op.execute(
            f"UPDATE {table} SET subtotal = total + discount,"
            " client_search_text = lower(unaccent(concat_ws(' ', client_name, client_contact)))"
        )
        op.alter_column(table, "client_search_text", nullable=False)
        op.create_check_constraint(
            op.f(f"ck_{table}_total"),
            table,
            "discount >= 0 AND total >= 0 AND total = subtotal - discount",
        )
    for table, columns in NEW_COLUMNS.items():
        for name, *_ in columns:
            op.drop_column(table, name)
    for table in ("quote_photos", "client_photos", "measurement_sets", "clients"):
        op.drop_table(table)
