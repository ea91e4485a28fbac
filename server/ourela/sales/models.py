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
    client_name: str
    client_contact: str | None = None
    notes: str | None = None
    currency: str
    discount: Decimal = Field(default=Decimal(0), sa_type=MONEY)
    # When set, `refresh_sale` derives `discount` from it.
    discount_pct: Decimal | None = Field(default=None, sa_type=PERCENTAGE)
    request_digest: str = ""
    created_at: datetime = build_timestamp_field()
    # Written by `refresh_sale`, so that a list reads one table.
    subtotal: Decimal = Field(default=Decimal(0), sa_type=MONEY)
    total: Decimal = Field(default=Decimal(0), sa_type=MONEY)
    first_item_description: str | None = None
    first_item_qty: Decimal | None = Field(default=None, sa_type=QUANTITY)
    item_count: int = 0
    search_text: str = build_search_text_field()
    client_search_text: str = build_search_text_field()


class Line(SQLModel):
    id: UUID = build_id_field()
    position: int = 0
    description: str = ""
    qty: Decimal = Field(default=Decimal(1), sa_type=QUANTITY)
    unit_price: Decimal = Field(default=Decimal(0), sa_type=MONEY)
    photo_id: UUID | None = build_upload_field()

    @property
    def photo_url(self) -> str | None:
        return build_upload_url(self.photo_id)

    def take_snapshot(self, product: Product, *, has_cost: bool = True) -> None:
        """`has_cost` is False in a sale whose currency is not that of `product`."""
        self.photo_id = product.photo_id


def build_sale_constraints(table_name: str) -> tuple[Any, ...]:
    return (
        CheckConstraint("discount >= 0 AND total >= 0 AND total = subtotal - discount", "total"),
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
