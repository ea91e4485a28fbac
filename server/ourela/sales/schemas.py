from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ourela.ateliers.schemas import Contact, Notes, SaleNotes, TaxLabel
from ourela.core.money import CurrencyModel
from ourela.core.schemas import (
    ApiModel,
    DecimalText,
    Money,
    MoneyText,
    Percentage,
    Quantity,
    RequestModel,
    TaxRate,
)

MAX_LINE_COUNT = 200


class LineInput(RequestModel):
    id: UUID | None = Field(
        default=None,
        description="A stored line, which keeps its snapshot, or the id of a new line.",
    )
    product_id: UUID | None = None
    description: Annotated[str, Field(min_length=1, max_length=500)]
    qty: Quantity
    unit_price: Money
    details: Notes = Field(
        default=None, description="When omitted, a new line takes its product's description."
    )


class SaleInput(RequestModel):
    client_id: UUID | None = Field(
        default=None, description="An existing client. Without it, a new `clientName` creates one."
    )
    client_contact: Contact = None
    discount: Money = Decimal(0)
    discount_pct: Annotated[Percentage, Field(le=100)] | None = Field(
        default=None, description="Replaces `discount`, which then follows the subtotal."
    )
    shipping: Money = Decimal(0)
    tax_pct: TaxRate = Decimal(0)
    tax_label: TaxLabel = None
    is_tax_included: bool = False
    is_shipping_taxed: bool = True
    is_wholesale: bool = Field(default=False, description="No selling fee reduces the profit.")
    notes: SaleNotes = Field(default=None, description="The client sees these.")
    private_note: SaleNotes = None


class LineResponse(ApiModel):
    id: UUID
    description: str
    qty: DecimalText
    unit_price: MoneyText
    amount: MoneyText
    details: str | None
    photo_url: str | None


class OwnerLineResponse(LineResponse):
    """A line with the fields that a client must never see."""

    product_id: UUID | None
    unit_cost: MoneyText | None
    fee_pct: DecimalText | None
    minutes: DecimalText | None = Field(description="The making time of one unit.")


class SaleListItem(CurrencyModel):
    id: UUID
    client_name: str
    total: MoneyText
    first_item_description: str | None
    item_count: int


class SaleDetails(ApiModel):
    member_id: UUID
    version: int
    client_id: UUID | None
    client_contact: str | None
    notes: str | None
    private_note: str | None
    subtotal: MoneyText
    discount: MoneyText
    discount_pct: DecimalText | None
    shipping: MoneyText
    tax_pct: DecimalText
    tax_label: str | None
    is_tax_included: bool
    is_shipping_taxed: bool
    tax: MoneyText
    is_wholesale: bool
    created_at: datetime
