from collections.abc import Sequence
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field, SQLModel

from ourela.core.columns import MONEY, build_enum_field, build_id_field, build_owner_field
from ourela.sales.models import Line, Sale, build_line_constraint, build_sale_constraints


class OrderStatus(StrEnum):
    RECEIVED = "received"
    IN_PRODUCTION = "in_production"
    READY = "ready"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"


IN_PROGRESS_STATUSES = (OrderStatus.RECEIVED, OrderStatus.IN_PRODUCTION, OrderStatus.READY)
# In progress, or delivered and not fully paid. Literal SQL, because a prepared statement uses
# the partial index only when its condition holds no parameter.
IS_ACTIVE = text("(status <> 'cancelled' AND (status <> 'delivered' OR paid < total))")


class Order(Sale, table=True):
    __tablename__ = "orders"
    __table_args__ = (
        *build_sale_constraints("orders"),
        CheckConstraint("paid BETWEEN 0 AND total", name="paid"),
        Index(None, "member_id", "due_date", "id"),
        Index(None, "member_id", "status", "due_date", "id"),
        Index("ix_orders_active", "member_id", "due_date", "id", postgresql_where=IS_ACTIVE),
    )

    quote_id: UUID | None = Field(
        default=None, foreign_key="quotes.id", ondelete="SET NULL", unique=True
    )
    quote_number: int | None = None
    status: OrderStatus = build_enum_field(OrderStatus, default=OrderStatus.RECEIVED)
    due_date: date
    deposit: Decimal | None = Field(default=None, sa_type=MONEY)
    # Entered as already delivered and paid.
    is_market_sale: bool = False
    # The sum of the payments that are not voided.
    paid: Decimal = Field(default=Decimal(0), sa_type=MONEY)

    @property
    def balance(self) -> Decimal:
        return self.total - self.paid

    def is_deletable(self, payments: Sequence["Payment"]) -> bool:
        """`payments` includes the voided ones, whose history a deletion would erase."""
        return self.quote_id is None and (self.is_market_sale or not payments)


class OrderItem(Line, table=True):
    __tablename__ = "order_items"
    __table_args__ = (build_line_constraint(),)

    order_id: UUID = Field(foreign_key="orders.id", ondelete="CASCADE", index=True)


class Payment(SQLModel, table=True):
    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount > 0", name="amount"),
        Index(None, "member_id", "paid_on"),
    )

    id: UUID = build_id_field()
    member_id: UUID = build_owner_field()
    order_id: UUID = Field(foreign_key="orders.id", ondelete="CASCADE", index=True)
    amount: Decimal = Field(sa_type=MONEY)
    currency: str
    # The date that the member chose, which a change of time zone does not move.
    paid_on: date
    # That date, at the time of day when the payment was recorded.
    paid_at: datetime
    note: str | None = None
    voided_at: datetime | None = None
    request_digest: str = ""
