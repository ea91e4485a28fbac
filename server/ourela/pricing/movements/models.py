from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Index
from sqlmodel import Field, SQLModel

from ourela.core.columns import build_enum_field, build_owner_field, build_timestamp_field


class MovementKind(StrEnum):
    COUNT = "count"
    PURCHASE = "purchase"
    BATCH = "batch"
    ORDER = "order"
    REVERSAL = "reversal"


class StockMovement(SQLModel, table=True):
    """A change of one item's `on_hand`, in the item's current unit. `id` gives the order."""

    __tablename__ = "stock_movements"
    __table_args__ = (
        CheckConstraint("(supply_id IS NULL) <> (product_id IS NULL)", name="item"),
        Index(None, "supply_id", "id"),
        Index(None, "product_id", "id"),
    )

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    member_id: UUID = build_owner_field(index=True)
    supply_id: UUID | None = Field(default=None, foreign_key="supplies.id", ondelete="CASCADE")
    product_id: UUID | None = Field(default=None, foreign_key="products.id", ondelete="CASCADE")
    kind: MovementKind = build_enum_field(MovementKind)
    qty: Decimal
    # The purchase or the `StockUsage` that the movement is reversed with.
    source_id: UUID | None = Field(default=None, index=True)
    order_id: UUID | None = Field(
        default=None, foreign_key="orders.id", ondelete="SET NULL", index=True
    )
    created_at: datetime = build_timestamp_field()
