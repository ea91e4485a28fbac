from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from pydantic import Field

from ourela.core.schemas import (
    ApiModel,
    DecimalText,
    Money,
    MoneyText,
    Quantity,
    RequestModel,
    StockQuantity,
    build_patch_field,
)
from ourela.core.versions import VersionedUpdate
from ourela.pricing.supplies.names import CategoryName, SingleLineName
from ourela.pricing.supplies.units import Unit


class SupplySort(StrEnum):
    NAME = "name"
    UPDATED = "updated"


class SupplyCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    name: SingleLineName
    category: CategoryName = None
    unit: Unit
    purchase_qty: Quantity
    purchase_price: Money
    minimum_qty: StockQuantity | None = None


class SupplyUpdate(VersionedUpdate):
    name: SingleLineName = build_patch_field()
    category: CategoryName = None
    unit: Unit = build_patch_field()
    purchase_qty: Quantity = build_patch_field()
    purchase_price: Money = build_patch_field()
    minimum_qty: StockQuantity | None = None


class PurchaseResponse(ApiModel):
    unit: Unit
    purchase_qty: DecimalText
    purchase_price: MoneyText


class SupplyValues(PurchaseResponse):
    """The editable columns of a supply."""

    name: str
    category: str | None = None
    on_hand: DecimalText | None = Field(default=None, description="Null until it is counted.")
    minimum_qty: DecimalText | None = None


class SupplyResponse(SupplyValues):
    id: UUID
    version: int
    price_change_pct: DecimalText | None = Field(
        description="The latest change of the cost per unit, if it was in the last 30 days."
    )
    updated_at: datetime


class PriceHistoryEntry(PurchaseResponse):
    created_at: datetime


class SupplyDetail(SupplyResponse):
    product_count: int
    history: list[PriceHistoryEntry] = Field(description="The latest 100 prices, newest first.")


class CategoryCount(ApiModel):
    name: str
    supply_count: int


class CategoryList(ApiModel):
    items: list[CategoryCount]
    supply_count: int = Field(description="Includes the supplies without a category.")
