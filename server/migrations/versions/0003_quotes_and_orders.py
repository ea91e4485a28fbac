"""Ateliers, quotes and orders."""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "quote_counters",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("created_count", sa.Integer(), nullable=False),
        sa.Column("sent_count", sa.Integer(), nullable=False),
        sa.Column("accepted_count", sa.Integer(), nullable=False),
        sa.Column("rejected_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_quote_counters_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_quote_counters")),
    )
    op.create_table(
        "quotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("client_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("client_contact", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("notes", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("discount", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("request_digest", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("subtotal", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("first_item_description", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("first_item_qty", sa.Numeric(precision=12, scale=4), nullable=True),
        sa.Column("item_count", sa.Integer(), nullable=False),
        sa.Column("search_text", sa.String(collation="C"), nullable=False),
        sa.Column("client_search_text", sa.String(collation="C"), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "sent",
                "accepted",
                "rejected",
                "expired",
                name="quotestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("valid_until", sa.Date(), nullable=False),
        sa.Column("delivery_date", sa.Date(), nullable=True),
        sa.Column("deposit_pct", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("link_token", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("sent_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("opened_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("answered_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("is_answered_by_client", sa.Boolean(), nullable=False),
        sa.CheckConstraint("status <> 'expired'", name=op.f("ck_quotes_status")),
        sa.CheckConstraint("deposit_pct BETWEEN 0 AND 100", name=op.f("ck_quotes_deposit")),
        sa.CheckConstraint(
            "discount >= 0 AND total >= 0 AND total = subtotal - discount",
            name=op.f("ck_quotes_total"),
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_quotes_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quotes")),
        sa.UniqueConstraint("link_token", name=op.f("uq_quotes_link_token")),
        sa.UniqueConstraint("member_id", "number", name=op.f("uq_quotes_member_id_number")),
    )
    op.create_index(
        op.f("ix_quotes_member_id_created_at"), "quotes", ["member_id", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_quotes_member_id_status_number"),
        "quotes",
        ["member_id", "status", "number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_quotes_member_id_status_valid_until_number"),
        "quotes",
        ["member_id", "status", "valid_until", "number"],
        unique=False,
    )
    op.create_index(
        "ix_quotes_search_text",
        "quotes",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "ateliers",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("logo_id", sa.Uuid(), nullable=True),
        sa.Column("contact", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("payment_instructions", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("default_notes", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("default_validity_days", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "default_validity_days BETWEEN 1 AND 365", name=op.f("ck_ateliers_validity")
        ),
        sa.ForeignKeyConstraint(
            ["logo_id"], ["uploads.id"], name=op.f("fk_ateliers_logo_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_ateliers_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_ateliers")),
    )
    op.create_index(op.f("ix_ateliers_logo_id"), "ateliers", ["logo_id"], unique=False)
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("client_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("client_contact", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("notes", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("discount", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("request_digest", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("subtotal", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("first_item_description", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("first_item_qty", sa.Numeric(precision=12, scale=4), nullable=True),
        sa.Column("item_count", sa.Integer(), nullable=False),
        sa.Column("search_text", sa.String(collation="C"), nullable=False),
        sa.Column("client_search_text", sa.String(collation="C"), nullable=False),
        sa.Column("quote_id", sa.Uuid(), nullable=True),
        sa.Column("quote_number", sa.Integer(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "received",
                "in_production",
                "ready",
                "delivered",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("deposit", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("paid", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.CheckConstraint(
            "discount >= 0 AND total >= 0 AND total = subtotal - discount",
            name=op.f("ck_orders_total"),
        ),
        sa.CheckConstraint("paid BETWEEN 0 AND total", name=op.f("ck_orders_paid")),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_orders_member_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["quote_id"], ["quotes.id"], name=op.f("fk_orders_quote_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("quote_id", name=op.f("uq_orders_quote_id")),
    )
    op.create_index(
        "ix_orders_active",
        "orders",
        ["member_id", "due_date", "id"],
        unique=False,
        postgresql_where=sa.text(
            "(status <> 'cancelled' AND (status <> 'delivered' OR paid < total))"
        ),
    )
    op.create_index(
        op.f("ix_orders_member_id_created_at"), "orders", ["member_id", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_orders_member_id_due_date_id"),
        "orders",
        ["member_id", "due_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_member_id_status_due_date_id"),
        "orders",
        ["member_id", "status", "due_date", "id"],
        unique=False,
    )
    op.create_index(
        "ix_orders_search_text",
        "orders",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "order_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("description", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=12, scale=4), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("qty > 0 AND unit_price >= 0", name=op.f("ck_order_items_amount")),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_order_items_order_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["uploads.id"], name=op.f("fk_order_items_photo_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_items")),
    )
    op.create_index(op.f("ix_order_items_order_id"), "order_items", ["order_id"], unique=False)
    op.create_index(op.f("ix_order_items_photo_id"), "order_items", ["photo_id"], unique=False)
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("paid_on", sa.Date(), nullable=False),
        sa.Column("paid_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("voided_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("request_digest", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_payments_amount")),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_payments_member_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_payments_order_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(
        op.f("ix_payments_member_id_paid_on"), "payments", ["member_id", "paid_on"], unique=False
    )
    op.create_index(op.f("ix_payments_order_id"), "payments", ["order_id"], unique=False)
    op.create_table(
        "quote_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("description", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=12, scale=4), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("quote_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.Column("unit_cost", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("fee_pct", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.CheckConstraint("qty > 0 AND unit_price >= 0", name=op.f("ck_quote_items_amount")),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["uploads.id"], name=op.f("fk_quote_items_photo_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_quote_items_product_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["quote_id"], ["quotes.id"], name=op.f("fk_quote_items_quote_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quote_items")),
    )
    op.create_index(op.f("ix_quote_items_photo_id"), "quote_items", ["photo_id"], unique=False)
    op.create_index(op.f("ix_quote_items_product_id"), "quote_items", ["product_id"], unique=False)
    op.create_index(op.f("ix_quote_items_quote_id"), "quote_items", ["quote_id"], unique=False)


def downgrade() -> None:
    op.drop_table("quote_items")
    op.drop_table("payments")
    op.drop_table("order_items")
    op.drop_table("orders")
    op.drop_table("ateliers")
    op.drop_table("quotes")
    op.drop_table("quote_counters")
