from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Index, UniqueConstraint
from sqlmodel import Field, SQLModel

from ourela.core.columns import (
    MONEY,
    QUANTITY,
    build_enum_field,
    build_id_field,
    build_owner_field,
    build_search_text_field,
    build_timestamp_field,
)
from ourela.core.versions import VersionedRecord
from ourela.pricing.supplies.units import Unit


class Supply(VersionedRecord, table=True):
    __tablename__ = "supplies"
    __table_args__ = (
        UniqueConstraint("member_id", "name_key"),
        Index(None, "member_id", "search_text", "id"),
        Index(None, "member_id", "category", "search_text", "id"),
        Index(None, "member_id", "updated_at", "id"),
        CheckConstraint("purchase_qty > 0 AND purchase_price >= 0", name="purchase"),
    )

    id: UUID = build_id_field()
    member_id: UUID = build_owner_field()
    name: str
    # Output of `build_name_key`. Unlike `search_text`, it keeps accents.
    name_key: str
    search_text: str = build_search_text_field()
    category: str | None = None
    category_search_text: str = build_search_text_field()
    unit: Unit = build_enum_field(Unit)
    purchase_qty: Decimal = Field(sa_type=QUANTITY)
    purchase_price: Decimal = Field(sa_type=MONEY)
    # The sum of its stock movements. None until it is counted.
    on_hand: Decimal | None = None
    minimum_qty: Decimal | None = None
    # The latest change of the cost per unit, in whole percent. None if it has no percentage.
    price_change_pct: Decimal | None = None
    price_changed_at: datetime | None = None
    updated_at: datetime = build_timestamp_field()
    request_digest: str = ""


class SupplyPrice(SQLModel, table=True):
    """One entry of a supply's price history. The highest `id` is the current price."""

    __tablename__ = "supply_prices"
    __table_args__ = (Index(None, "supply_id", "id"),)

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    supply_id: UUID = Field(foreign_key="supplies.id", ondelete="CASCADE")
    unit: Unit = build_enum_field(Unit)
    purchase_qty: Decimal = Field(sa_type=QUANTITY)
    purchase_price: Decimal = Field(sa_type=MONEY)
    created_at: datetime = build_timestamp_field()
