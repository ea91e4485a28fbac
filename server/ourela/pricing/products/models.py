from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKeyConstraint, Index, text
from sqlmodel import Field, SQLModel, col

from ourela.core.columns import (
    MONEY,
    PERCENTAGE,
    QUANTITY,
    build_enum_field,
    build_id_field,
    build_owner_field,
    build_search_text_field,
    build_timestamp_field,
    build_upload_field,
)
from ourela.core.versions import VersionedRecord
from ourela.pricing.supplies.units import Unit
from ourela.uploads.photo_lists import ListedPhoto


def _build_money_field() -> Any:
    return Field(default=Decimal(0), sa_type=MONEY)


def _build_percentage_field(default: int = 0) -> Any:
    return Field(default=Decimal(default), sa_type=PERCENTAGE)


class Product(VersionedRecord, table=True):
    __tablename__ = "products"
    __table_args__ = (
        Index(None, "member_id", "search_text", "id"),
        Index(None, "member_id", "selling_price", "id"),
        Index(None, "member_id", "profit", "id"),
        Index(
            "ix_products_below_margin", "member_id", postgresql_where=text("custom_price < price")
        ),
        CheckConstraint("labour_minutes >= 0 AND hourly_rate >= 0", name="labour"),
        CheckConstraint(
            "batch_size > 0 AND (batch_unit <> 'unit' OR batch_size = trunc(batch_size))",
            name="batch_size",
        ),
        CheckConstraint("overhead_pct BETWEEN 0 AND 100", name="overhead_pct"),
        CheckConstraint("margin_pct BETWEEN 0 AND 500", name="margin_pct"),
        CheckConstraint("waste_pct BETWEEN 0 AND 100", name="waste_pct"),
        CheckConstraint("fee_pct BETWEEN 0 AND 50", name="fee_pct"),
        CheckConstraint("custom_price >= 0", name="custom_price"),
        CheckConstraint("wholesale_price >= 0", name="wholesale_price"),
    )

    id: UUID = build_id_field()
    member_id: UUID = build_owner_field()
    name: str
    search_text: str = build_search_text_field()
    description: str | None = None
    # A copy of the first ProductPhoto's upload id, so that lists need no join.
    photo_id: UUID | None = build_upload_field()
    labour_minutes: int = 0
    hourly_rate: Decimal = _build_money_field()
    overhead_pct: Decimal = _build_percentage_field()
    margin_pct: Decimal = _build_percentage_field()
    batch_size: Decimal = Field(default=Decimal(1), sa_type=QUANTITY)
    batch_unit: Unit = build_enum_field(Unit, default=Unit.PIECE)
    waste_pct: Decimal = _build_percentage_field()
    fee_pct: Decimal = _build_percentage_field()
    custom_price: Decimal | None = Field(default=None, sa_type=MONEY)
    wholesale_price: Decimal | None = Field(default=None, sa_type=MONEY)
    # The sum of its stock movements, in `batch_unit`. None until it is counted.
    on_hand: Decimal | None = None
    # Results of `calculate_pricing`, refreshed whenever the product or anything in it changes.
    material: Decimal = _build_money_field()
    labour: Decimal = _build_money_field()
    overhead: Decimal = _build_money_field()
    cost: Decimal = _build_money_field()
    price: Decimal = _build_money_field()
    selling_price: Decimal = _build_money_field()
    profit: Decimal = _build_money_field()
    minutes: Decimal = Field(default=Decimal(0), sa_type=QUANTITY)
    batch_cost: Decimal | None = Field(default=None, sa_type=MONEY)
    # The suggested price before a supply last changed it.
    previous_price: Decimal | None = Field(default=None, sa_type=MONEY)
    price_changed_at: datetime | None = None
    updated_at: datetime = build_timestamp_field()
    request_digest: str = ""


# A product that is measured in another unit is only a component.
IS_SELLABLE = col(Product.batch_unit) == Unit.PIECE


class ProductPhoto(ListedPhoto, table=True):
    __tablename__ = "product_photos"

    product_id: UUID = Field(foreign_key="products.id", ondelete="CASCADE", index=True)


class ProductSupply(SQLModel, table=True):
    __tablename__ = "product_supplies"
    __table_args__ = (
        # Deferred, so that erasing a member may delete supplies and products in any order.
        ForeignKeyConstraint(["supply_id"], ["supplies.id"], deferrable=True, initially="DEFERRED"),
        CheckConstraint("qty > 0", name="qty"),
    )

    product_id: UUID = Field(foreign_key="products.id", ondelete="CASCADE", primary_key=True)
    supply_id: UUID = Field(primary_key=True, index=True)
    position: int
    qty: Decimal = Field(sa_type=QUANTITY)
    unit: Unit = build_enum_field(Unit)


class ProductComponent(SQLModel, table=True):
    """`qty` of the product `component_id` in one batch of `product_id`."""

    __tablename__ = "product_components"
    __table_args__ = (
        # Deferred, so that erasing a member may delete her products in any order.
        ForeignKeyConstraint(
            ["component_id"], ["products.id"], deferrable=True, initially="DEFERRED"
        ),
        CheckConstraint("qty > 0 AND component_id <> product_id", name="component"),
    )

    product_id: UUID = Field(foreign_key="products.id", ondelete="CASCADE", primary_key=True)
    component_id: UUID = Field(primary_key=True, index=True)
    position: int
    qty: Decimal = Field(sa_type=QUANTITY)
    unit: Unit = build_enum_field(Unit)


class PricingDefaults(SQLModel, table=True):
    """Initial values of a new product's form. A member without a row has the field defaults."""

    __tablename__ = "pricing_defaults"

    member_id: UUID = build_owner_field(primary_key=True)
    hourly_rate: Decimal = _build_money_field()
    overhead_pct: Decimal = _build_percentage_field(10)
    margin_pct: Decimal = _build_percentage_field(50)
    fee_pct: Decimal = _build_percentage_field()
    # Her usual month, from which she worked out the rate and the overhead. None until answered.
    monthly_pay: Decimal | None = Field(default=None, sa_type=MONEY)
    monthly_hours: Decimal | None = Field(default=None, sa_type=QUANTITY)
    monthly_bills: Decimal | None = Field(default=None, sa_type=MONEY)
    monthly_supply_spending: Decimal | None = Field(default=None, sa_type=MONEY)
