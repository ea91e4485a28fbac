from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ourela.core.schemas import ApiModel, DecimalText, Money, MoneyText, Quantity, RequestModel

MAX_LINE_COUNT = 200


class LineInput(RequestModel):
    id: UUID | None = Field(
        default=None, description="A stored line that this one updates. It keeps its snapshot."
    )
    product_id: UUID | None = None
    description: Annotated[str, Field(min_length=1, max_length=500)]
    qty: Quantity
    unit_price: Money


class LineResponse(ApiModel):
    id: UUID
    description: str
    qty: DecimalText
    unit_price: MoneyText
    amount: MoneyText
    photo_url: str | None


class SaleListItem(ApiModel):
    id: UUID
    client_name: str
    currency: str
    total: MoneyText
    first_item_description: str | None
    item_count: int


class SaleDetails(ApiModel):
    member_id: UUID
    client_contact: str | None
    notes: str | None
    subtotal: MoneyText
    discount: MoneyText
    created_at: datetime
