"""Base classes of the quote and order tables."""

from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field, SQLModel

from ourela.core.columns import (
    MONEY,
    PERCENTAGE,
    QUANTITY,
    TAX_RATE,
    build_id_field,
    build_owner_field,
    build_search_text_field,
    build_timestamp_field,
    build_upload_field,
)
from ourela.core.versions import VersionedRecord
from ourela.pricing.products.models import Product
from ourela.uploads.urls import build_upload_url


class Sale(VersionedRecord):
    id: UUID = build_id_field()
    member_id: UUID = build_owner_field()
    client_id: UUID | None = Field(
        default=None, foreign_key="clients.id", ondelete="SET NULL", index=True
    )
    # Snapshots, which an edit or a deletion of the client leaves as they are.
    client_name: str
    client_contact: str | None = None
    notes: str | None = None
    private_note: str | None = None
    currency: str
    discount: Decimal = Field(default=Decimal(0), sa_type=MONEY)
    # When set, `refresh_sale` derives `discount` from it.
    discount_pct: Decimal | None = Field(default=None, sa_type=PERCENTAGE)
    shipping: Decimal = Field(default=Decimal(0), sa_type=MONEY)
    tax_pct: Decimal = Field(default=Decimal(0), sa_type=TAX_RATE)
    tax_label: str | None = None
    is_tax_included: bool = False
    is_shipping_taxed: bool = True
    is_wholesale: bool = False
    request_digest: str = ""
    created_at: datetime = build_timestamp_field()
    # Written by `refresh_sale`, so that a list reads one table.
    subtotal: Decimal = Field(default=Decimal(0), sa_type=MONEY)
    tax: Decimal = Field(default=Decimal(0), sa_type=MONEY)
    total: Decimal = Field(default=Decimal(0), sa_type=MONEY)
    first_item_description: str | None = None
    first_item_qty: Decimal | None = Field(default=None, sa_type=QUANTITY)
    item_count: int = 0
    search_text: str = build_search_text_field()

    @property
    def is_anonymous(self) -> bool:
        """Whether `client_name` is only a label, for which no client is created."""
        return False


class SaleCounter(SQLModel):
    """A member's last number. That of a deleted quote or order is not reused."""

    member_id: UUID = build_owner_field(primary_key=True)
    created_count: int = 0


class Line(SQLModel):
    id: UUID = build_id_field()
    position: int = 0
    description: str = ""
    qty: Decimal = Field(default=Decimal(1), sa_type=QUANTITY)
    unit_price: Decimal = Field(default=Decimal(0), sa_type=MONEY)
    details: str | None = None
    product_id: UUID | None = Field(
        default=None, foreign_key="products.id", ondelete="SET NULL", index=True
    )
    # Snapshots of one unit of the product, which outlive it. None on a free-text line.
    photo_id: UUID | None = build_upload_field()
    unit_cost: Decimal | None = Field(default=None, sa_type=MONEY)
    fee_pct: Decimal | None = Field(default=None, sa_type=PERCENTAGE)
    minutes: Decimal | None = Field(default=None, sa_type=QUANTITY)

    @property
    def is_included(self) -> bool:
        """Whether the line counts in the total."""
        return True

    @property
    def photo_url(self) -> str | None:
        return build_upload_url(self.photo_id)

    def take_snapshot(self, product: Product, *, has_cost: bool = True) -> None:
        """`has_cost` is False in a sale whose currency is not that of `product`."""
        self.product_id = product.id
        self.photo_id = product.photo_id
        self.minutes = product.minutes
        if has_cost:
            self.unit_cost = product.cost
            self.fee_pct = product.fee_pct


def build_sale_constraints(table_name: str) -> tuple[Any, ...]:
    return (
        CheckConstraint(
            "discount BETWEEN 0 AND subtotal AND shipping >= 0 AND total = subtotal - discount"
            " + shipping + CASE WHEN is_tax_included THEN 0 ELSE tax END",
            name="total",
        ),
        CheckConstraint("tax_pct BETWEEN 0 AND 100", name="tax_pct"),
        CheckConstraint("discount_pct BETWEEN 0 AND 100", name="discount_pct"),
        Index(None, "member_id", "created_at"),
        Index(
            f"ix_{table_name}_search_text",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )


def build_line_constraint() -> CheckConstraint:
    return CheckConstraint("qty > 0 AND unit_price >= 0", name="amount")
