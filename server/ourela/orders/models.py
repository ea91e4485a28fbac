from collections.abc import Sequence
from datetime import date, datetime, time
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, case, func, text
from sqlmodel import Field, SQLModel, col

from ourela.core.columns import (
    MONEY,
    build_enum_field,
    build_id_field,
    build_owner_field,
    build_timestamp_field,
)
from ourela.core.i18n import lazy_gettext
from ourela.sales.models import (
    Line,
    Sale,
    SaleCounter,
    build_line_constraint,
    build_sale_constraints,
)


class OrderStatus(StrEnum):
    RECEIVED = "received"
    IN_PRODUCTION = "in_production"
    READY = "ready"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"


class PaymentMethod(StrEnum):
    CASH = "cash"
    CARD = "card"
    TRANSFER = "transfer"
    PIX = "pix"
    OTHER = "other"


# OTHER has no name to show.
METHOD_NAMES = {
    PaymentMethod.CASH: lazy_gettext("Cash"),
    PaymentMethod.CARD: lazy_gettext("Card"),
    PaymentMethod.TRANSFER: lazy_gettext("Transfer"),
    PaymentMethod.PIX: lazy_gettext("Pix"),
}
IN_PROGRESS_STATUSES = (OrderStatus.RECEIVED, OrderStatus.IN_PRODUCTION, OrderStatus.READY)
# In progress, or delivered and not fully paid. Literal SQL, because a prepared statement uses
# the partial index only when its condition holds no parameter.
IS_ACTIVE = text("(status <> 'cancelled' AND (status <> 'delivered' OR paid + waived < total))")


class Order(Sale, table=True):
    __tablename__ = "orders"
    __table_args__ = (
        *build_sale_constraints("orders"),
        CheckConstraint("paid BETWEEN 0 AND total", name="paid"),
        UniqueConstraint("member_id", "number"),
        Index(None, "member_id", "due_date", "id"),
        Index(None, "member_id", "status", "due_date", "id"),
        Index("ix_orders_active", "member_id", "due_date", "id", postgresql_where=IS_ACTIVE),
    )

    number: int
    quote_id: UUID | None = Field(
        default=None, foreign_key="quotes.id", ondelete="SET NULL", unique=True
    )
    quote_number: int | None = None
    status: OrderStatus = build_enum_field(OrderStatus, default=OrderStatus.RECEIVED)
    due_date: date
    deposit: Decimal | None = Field(default=None, sa_type=MONEY)
    # Entered as already delivered and paid.
    is_market_sale: bool = False
    # Its stock usages follow its lines. False for an order that was started before stock existed.
    is_stock_taken: bool = False
    # Equals the quote's, if there is one: `quotes/links.py` writes both.
    link_token: str | None = Field(default=None, unique=True)
    # Payments less refunds, without the voided ones.
    paid: Decimal = Field(default=Decimal(0), sa_type=MONEY)
    # The refunds recorded after delivery, which are not owed again.
    waived: Decimal = Field(default=Decimal(0), sa_type=MONEY)

    @property
    def balance(self) -> Decimal:
        """What the client owes. BALANCE is the same in SQL."""
        if self.status == OrderStatus.CANCELLED:
            return Decimal(0)
        return max(self.total - self.paid - self.waived, Decimal(0))

    @property
    def unpaid_deposit(self) -> Decimal:
        """Zero unless it is only a part of the balance."""
        unpaid = (self.deposit or 0) - self.paid - self.waived
        return unpaid if 0 < unpaid < self.balance else Decimal(0)

    @property
    def is_anonymous(self) -> bool:
        return self.is_market_sale and not self.client_contact

    def is_deletable(self, payments: Sequence["Payment"]) -> bool:
        """`payments` includes the voided ones, whose history a deletion would erase."""
        return self.quote_id is None and (self.is_market_sale or not payments)


BALANCE = case(
    (col(Order.status) == OrderStatus.CANCELLED, 0),
    else_=func.greatest(Order.total - Order.paid - Order.waived, 0),
)


class OrderCounter(SaleCounter, table=True):
    __tablename__ = "order_counters"


class OrderItem(Line, table=True):
    __tablename__ = "order_items"
    __table_args__ = (build_line_constraint(),)

    order_id: UUID = Field(foreign_key="orders.id", ondelete="CASCADE", index=True)


class Payment(SQLModel, table=True):
    """A refund is a payment whose `amount` and `tax_amount` are negative."""

    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount <> 0", name="amount"),
        Index(None, "member_id", "paid_on"),
    )

    id: UUID = build_id_field()
    member_id: UUID = build_owner_field()
    order_id: UUID = Field(foreign_key="orders.id", ondelete="CASCADE", index=True)
    amount: Decimal = Field(sa_type=MONEY)
    # Its share of the order's tax when it was recorded.
    tax_amount: Decimal = Field(default=Decimal(0), sa_type=MONEY)
    currency: str
    method: PaymentMethod | None = build_enum_field(PaymentMethod, default=None)
    # Counts in `Order.waived`.
    is_waived: bool = False
    # The date that the member chose, which a change of time zone does not move.
    paid_on: date
    # That date, at the time of day when the payment was recorded.
    paid_at: datetime
    note: str | None = None
    voided_at: datetime | None = None
    request_digest: str = ""

    @property
    def is_refund(self) -> bool:
        return self.amount < 0


class Instalment(SQLModel, table=True):
    __tablename__ = "instalments"
    __table_args__ = (
        CheckConstraint("amount > 0 AND paid BETWEEN 0 AND amount", name="amount"),
        Index(None, "member_id", "due_on"),
        Index(
            "ix_instalments_unpaid", "member_id", "due_on", postgresql_where=text("paid < amount")
        ),
    )

    id: UUID = build_id_field()
    member_id: UUID = build_owner_field()
    order_id: UUID = Field(foreign_key="orders.id", ondelete="CASCADE", index=True)
    # Orders the instalments of one date.
    position: int
    due_on: date
    amount: Decimal = Field(sa_type=MONEY)
    # Written by `instalments.py` after every change of the order's balance.
    paid: Decimal = Field(default=Decimal(0), sa_type=MONEY)
    is_deposit: bool = False
    created_at: datetime = build_timestamp_field()

    @property
    def unpaid(self) -> Decimal:
        return self.amount - self.paid


IS_UNPAID_INSTALMENT = col(Instalment.paid) < col(Instalment.amount)


class Appointment(SQLModel, table=True):
    __tablename__ = "appointments"
    __table_args__ = (Index(None, "member_id", "starts_on"),)

    id: UUID = build_id_field()
    member_id: UUID = build_owner_field()
    order_id: UUID = Field(foreign_key="orders.id", ondelete="CASCADE", index=True)
    title: str
    starts_on: date
    # In the member's time zone.
    start_time: time | None = None
    # The iCalendar SEQUENCE, by which a calendar replaces an earlier copy.
    revision: int = 0
    request_digest: str = ""
    created_at: datetime = build_timestamp_field()
