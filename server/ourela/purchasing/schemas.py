from datetime import date, datetime
from uuid import UUID, uuid4

from pydantic import Field

from ourela.core.schemas import (
    ApiModel,
    CalendarDate,
    DecimalText,
    MoneyText,
    PositiveMoney,
    Quantity,
    RequestModel,
)
from ourela.pricing.movements.models import MovementKind
from ourela.pricing.supplies.units import Unit


class PurchaseCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    qty: Quantity
    price: PositiveMoney = Field(description="For the whole of `qty`.")
    purchased_on: CalendarDate | None = Field(default=None, description="Defaults to today.")


class PurchaseListItem(ApiModel):
    id: UUID
    purchased_on: date
    unit: Unit
    qty: DecimalText
    price: MoneyText


class MovementResponse(ApiModel):
    id: int
    kind: MovementKind
    qty: DecimalText = Field(description="The signed change, in the item's current unit.")
    created_at: datetime
    order_id: UUID | None
    order_number: int | None
    client_name: str | None


class SupplyDemand(ApiModel):
    needed_qty: DecimalText = Field(description="What the Received orders need.")
    due_date: date | None = Field(description="The earliest of those orders.")


class NeededSupply(SupplyDemand):
    supply_id: UUID
    name: str
    unit: Unit


class ShoppingItem(NeededSupply):
    on_hand: DecimalText
    short_qty: DecimalText
    purchase_qty: DecimalText
    pack_count: int
    estimated_cost: MoneyText


class ShoppingList(ApiModel):
    items: list[ShoppingItem]
    uncounted: list[NeededSupply]
    estimated_cost: MoneyText
    order_count: int = Field(description="The Received orders that have a product line.")
