from datetime import date, datetime, time
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from ourela.core.i18n import _
from ourela.core.schemas import (
    ApiModel,
    BlankAsNone,
    CalendarDate,
    DecimalText,
    MoneyText,
    Name,
    PositiveMoney,
    RequestModel,
    build_patch_field,
)
from ourela.core.versions import VersionedUpdate
from ourela.orders.models import OrderStatus, PaymentMethod
from ourela.sales.schemas import (
    MAX_LINE_COUNT,
    LineInput,
    OwnerLineResponse,
    SaleDetails,
    SaleInput,
    SaleListItem,
)

OrderLines = Annotated[list[LineInput], Field(min_length=1, max_length=MAX_LINE_COUNT)]


def _reject_time_zone(value: time) -> time:
    if value.tzinfo:
        raise ValueError(_("Enter the time without a time zone."))
    return value


LocalTime = Annotated[time, AfterValidator(_reject_time_zone)]


class OrderCreate(SaleInput):
    id: UUID = Field(default_factory=uuid4)
    client_name: Name
    items: OrderLines
    due_date: CalendarDate
    is_delivered_and_paid: bool = False
    payment_method: PaymentMethod | None = Field(None, description="With `isDeliveredAndPaid`.")


class OrderUpdate(SaleInput, VersionedUpdate):
    client_name: Name = build_patch_field()
    items: OrderLines = build_patch_field()
    due_date: CalendarDate = build_patch_field()
    status: OrderStatus = build_patch_field()
    is_delivered_and_paid: bool = build_patch_field()
    should_return_stock: bool = Field(
        default=False, description="With the status `cancelled`: put back what the order took."
    )
    payment_method: PaymentMethod | None = Field(None, description="Of a market sale.")


class PaymentCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    amount: PositiveMoney
    method: PaymentMethod | None = None
    paid_on: CalendarDate | None = Field(default=None, description="Defaults to today.")
    note: Annotated[str | None, Field(max_length=200), BlankAsNone] = None


class PaymentResponse(ApiModel):
    id: UUID
    order_id: UUID
    amount: MoneyText = Field(description="Negative for a refund.")
    is_refund: bool
    method: PaymentMethod | None
    paid_on: date
    paid_at: datetime
    note: str | None
    voided_at: datetime | None


class InstalmentPlan(RequestModel):
    count: Annotated[int, Field(ge=2, le=24, description="An unpaid deposit adds one more.")]
    first_due_on: CalendarDate


class InstalmentUpdate(RequestModel):
    amount: PositiveMoney = build_patch_field()
    due_on: CalendarDate = build_patch_field()


class InstalmentResponse(ApiModel):
    id: UUID
    due_on: date
    amount: MoneyText
    paid: MoneyText
    unpaid: MoneyText
    is_deposit: bool


class AppointmentUpdate(RequestModel):
    title: Name = build_patch_field()
    starts_on: CalendarDate = build_patch_field()
    start_time: LocalTime | None = None


class AppointmentCreate(AppointmentUpdate):
    id: UUID = Field(default_factory=uuid4)
    title: Name
    starts_on: CalendarDate


class AppointmentResponse(ApiModel):
    id: UUID
    title: str
    starts_on: date
    start_time: time | None = Field(description="In the member's time zone.")


class OrderListItem(SaleListItem):
    number: int
    first_item_qty: DecimalText
    status: OrderStatus
    due_date: date
    paid: MoneyText
    balance: MoneyText


class OrderResponse(OrderListItem, SaleDetails):
    quote_id: UUID | None
    quote_number: int | None
    deposit: MoneyText | None
    unpaid_deposit: MoneyText
    client_url: str | None
    is_market_sale: bool
    is_deletable: bool
    has_returnable_stock: bool = Field(description="Cancelling it can put stock back.")
    items: list[OwnerLineResponse]
    payments: list[PaymentResponse]
    instalments: list[InstalmentResponse]
    appointments: list[AppointmentResponse]


class OrderCounts(ApiModel):
    active: int
    received: int
    in_production: int
    ready: int
    amount_to_receive: MoneyText


class WorkloadDay(ApiModel):
    due_date: date
    minutes: int


class Workload(ApiModel):
    days: list[WorkloadDay]
    monthly_hours: DecimalText | None
