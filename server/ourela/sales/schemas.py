from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ourela.ateliers.schemas import Contact, SaleNotes
from ourela.core.money import CurrencyModel
from ourela.core.schemas import (
    ApiModel,
    DecimalText,
    Money,
    MoneyText,
    Percentage,
    Quantity,
    RequestModel,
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


class SaleInput(RequestModel):
    client_contact: Contact = None
    discount: Money = Decimal(0)
    discount_pct: Annotated[Percentage, Field(le=100)] | None = Field(
        default=None, description="Replaces `discount`, which then follows the subtotal."
    )
    notes: SaleNotes = None


class LineResponse(ApiModel):
    id: UUID
    description: str
    qty: DecimalText
    unit_price: MoneyText
    amount: MoneyText
    photo_url: str | None


class SaleListItem(CurrencyModel):
    id: UUID
    client_name: str
    total: MoneyText
    first_item_description: str | None
    item_count: int


class SaleDetails(ApiModel):
    member_id: UUID
    version: int
    client_contact: str | None
    notes: str | None
    subtotal: MoneyText
    discount: MoneyText
    discount_pct: DecimalText | None
    created_at: datetime
