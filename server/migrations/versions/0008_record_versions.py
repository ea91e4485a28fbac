"""Record versions, percentage discounts, replaced quotes, market sales and category search."""

import sqlalchemy as sa
from alembic import op
from anyascii import anyascii

revision = "0008"
down_revision = "0007"

VERSIONED_TABLES = ("supplies", "products", "quotes", "orders")
SALE_TABLES = ("quotes", "orders")
# Each dropped counter, with the quotes that it counted.
COUNTER_CONDITIONS = {
    "sent_count": "status <> 'draft'",
    "accepted_count": "status = 'accepted'",
    "rejected_count": "status = 'rejected'",
}


def _add_required_column(
    table: str, name: str, column_type: sa.types.TypeEngine, value: str
) -> None:
    op.add_column(table, sa.Column(name, column_type, nullable=False, server_default=value))
    op.alter_column(table, name, server_default=None)


def _replace_status_constraint(condition: str) -> None:
    op.drop_constraint(op.f("ck_quotes_status"), "quotes")
    op.create_check_constraint(op.f("ck_quotes_status"), "quotes", condition)


def _fill_category_search_text() -> None:
    connection = op.get_bind()
    categories = connection.scalars(
        sa.text("SELECT DISTINCT category FROM supplies WHERE category IS NOT NULL")
    ).all()
    connection.execute(
        sa.text(
            "UPDATE supplies SET category_search_text = folded.text "
            "FROM unnest(CAST(:categories AS text[]), CAST(:texts AS text[])) "
            "AS folded (category, text) WHERE supplies.category = folded.category"
        ),
        {
            "categories": categories,
            "texts": [" ".join(anyascii(category).lower().split()) for category in categories],
        },
    )


def upgrade() -> None:
    for table in VERSIONED_TABLES:
        _add_required_column(table, "version", sa.Integer(), "1")
    for table in SALE_TABLES:
        op.add_column(table, sa.Column("discount_pct", sa.Numeric(5, 2)))
        op.create_check_constraint(
            op.f(f"ck_{table}_discount_pct"), table, "discount_pct BETWEEN 0 AND 100"
        )
    _add_required_column("orders", "is_market_sale", sa.Boolean(), "false")
    _add_required_column("supplies", "category_search_text", sa.String(collation="C"), "")
    _fill_category_search_text()

    op.add_column("quotes", sa.Column("replaced_by_id", sa.Uuid()))
    op.add_column("quotes", sa.Column("replaced_by_number", sa.Integer()))
    op.create_foreign_key(
        op.f("fk_quotes_replaced_by_id"),
        "quotes",
        "quotes",
        ["replaced_by_id"],
        ["id"],
        ondelete="SET NULL",
    )
    op.create_index(op.f("ix_quotes_replaced_by_id"), "quotes", ["replaced_by_id"])
    _replace_status_constraint("(status = 'expired') = (replaced_by_number IS NOT NULL)")
    for name in COUNTER_CONDITIONS:
        op.drop_column("quote_counters", name)


def downgrade() -> None:
    op.execute(
        "UPDATE quotes SET status = 'sent', replaced_by_number = NULL, "
        "valid_until = LEAST(valid_until, CURRENT_DATE - 2) WHERE status = 'expired'"
    )
    _replace_status_constraint("status <> 'expired'")
    for name, condition in COUNTER_CONDITIONS.items():
        _add_required_column("quote_counters", name, sa.Integer(), "0")
        op.execute(
            f"UPDATE quote_counters SET {name} = (SELECT count(*) FROM quotes "
            f"WHERE quotes.member_id = quote_counters.member_id AND {condition})"
        )
    op.drop_column("quotes", "replaced_by_number")
    op.drop_column("quotes", "replaced_by_id")
    op.drop_column("supplies", "category_search_text")
    op.drop_column("orders", "is_market_sale")
    for table in SALE_TABLES:
        op.drop_column(table, "discount_pct")
    for table in VERSIONED_TABLES:
        op.drop_column(table, "version")
