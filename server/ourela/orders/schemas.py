from datetime import date, datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from ourela.core.schemas import (
    ApiModel,
    BlankAsNone,
    CalendarDate,
    DecimalText,
    Money,
    MoneyText,
    Name,
    RequestModel,
    build_patch_field,
)
from ourela.core.versions import VersionedUpdate
from ourela.orders.models import OrderStatus
from ourela.sales.schemas import (
    MAX_LINE_COUNT,
    LineInput,
    OwnerLineResponse,
    SaleDetails,
    SaleInput,
    SaleListItem,
)

OrderLines = Annotated[list[LineInput], Field(min_length=1, max_length=MAX_LINE_COUNT)]


class OrderCreate(SaleInput):
    id: UUID = Field(default_factory=uuid4)
    client_name: Name
    items: OrderLines
    due_date: CalendarDate
    is_delivered_and_paid: bool = False


class OrderUpdate(SaleInput, VersionedUpdate):
    client_name: Name = build_patch_field()
    items: OrderLines = build_patch_field()
    due_date: CalendarDate = build_patch_field()
    status: OrderStatus = build_patch_field()
    is_delivered_and_paid: bool = build_patch_field()


class PaymentCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    amount: Annotated[Money, Field(gt=0)]
    paid_on: CalendarDate | None = Field(default=None, description="Defaults to today.")
    note: Annotated[str | None, Field(max_length=200), BlankAsNone] = None


class PaymentResponse(ApiModel):
    id: UUID
    order_id: UUID
    amount: MoneyText
    paid_on: date
    paid_at: datetime
    note: str | None
    voided_at: datetime | None


class OrderListItem(SaleListItem):
    first_item_qty: DecimalText
    status: OrderStatus
    due_date: date
    paid: MoneyText


class OrderResponse(OrderListItem, SaleDetails):
    quote_id: UUID | None
    quote_number: int | None
    deposit: MoneyText | None
    balance: MoneyText
    is_market_sale: bool
    is_deletable: bool
    items: list[OwnerLineResponse]
    payments: list[PaymentResponse]


class OrderCounts(ApiModel):
    active: int
    received: int
    in_production: int
    ready: int
    amount_to_receive: MoneyText
