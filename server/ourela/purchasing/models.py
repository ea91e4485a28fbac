from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field, SQLModel

from ourela.core.columns import (
    MONEY,
    QUANTITY,
    build_enum_field,
    build_id_field,
    build_owner_field,
    build_timestamp_field,
)
from ourela.pricing.supplies.units import Unit


class Purchase(SQLModel, table=True):
    """Its quantities are in `unit`, the supply's at the time."""

    __tablename__ = "purchases"
    __table_args__ = (
        CheckConstraint("qty > 0 AND price >= 0", name="amount"),
        Index(None, "supply_id", "purchased_on"),
    )

    id: UUID = build_id_field()
    member_id: UUID = build_owner_field(index=True)
    supply_id: UUID = Field(foreign_key="supplies.id", ondelete="CASCADE")
    expense_id: UUID | None = Field(
        default=None, foreign_key="expenses.id", ondelete="SET NULL", index=True
    )
    purchased_on: date
    unit: Unit = build_enum_field(Unit)
    qty: Decimal = Field(sa_type=QUANTITY)
    price: Decimal = Field(sa_type=MONEY)
    # The supply's `purchase_qty` and `purchase_price` with this purchase, and without it.
    pack_qty: Decimal = Field(sa_type=QUANTITY)
    pack_price: Decimal = Field(sa_type=MONEY)
    previous_qty: Decimal = Field(sa_type=QUANTITY)
    previous_price: Decimal = Field(sa_type=MONEY)
    # The row stays, so that a late retry does not record the purchase again.
    is_undone: bool = False
    request_digest: str = ""
    created_at: datetime = build_timestamp_field()
