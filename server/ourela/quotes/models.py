from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlmodel import Field, SQLModel

from ourela.core.columns import MONEY, PERCENTAGE, build_enum_field, build_owner_field
from ourela.pricing.products.models import Product
from ourela.sales.models import Line, Sale, build_line_constraint, build_sale_constraints
from ourela.sales.totals import calculate_percentage


class QuoteStatus(StrEnum):
    DRAFT = "draft"
    SENT = "sent"
    ACCEPTED = "accepted"
    REJECTED = "rejected"
    # Stored for a replaced quote. Otherwise `status.py` derives it from SENT and `valid_until`.
    EXPIRED = "expired"


class Quote(Sale, table=True):
    __tablename__ = "quotes"
    __table_args__ = (
        *build_sale_constraints("quotes"),
        CheckConstraint("(status = 'expired') = (replaced_by_number IS NOT NULL)", name="status"),
        CheckConstraint("deposit_pct BETWEEN 0 AND 100", name="deposit"),
        UniqueConstraint("member_id", "number"),
        Index(None, "member_id", "status", "number"),
        Index(None, "member_id", "status", "valid_until", "number"),
    )

    number: int
    status: QuoteStatus = build_enum_field(QuoteStatus, default=QuoteStatus.DRAFT)
    valid_until: date
    delivery_date: date | None = None
    deposit_pct: Decimal | None = Field(default=None, sa_type=PERCENTAGE)
    link_token: str | None = Field(default=None, unique=True)
    sent_at: datetime | None = None
    opened_at: datetime | None = None
    answered_at: datetime | None = None
    is_answered_by_client: bool = False
    replaced_by_id: UUID | None = Field(
        default=None, foreign_key="quotes.id", ondelete="SET NULL", index=True
    )
    # Unlike `replaced_by_id`, it remains when that draft is deleted.
    replaced_by_number: int | None = None

    @property
    def deposit(self) -> Decimal | None:
        if not self.deposit_pct:
            return None
        return calculate_percentage(self.total, self.deposit_pct, self.currency)


class QuoteItem(Line, table=True):
    __tablename__ = "quote_items"
    __table_args__ = (build_line_constraint(),)

    quote_id: UUID = Field(foreign_key="quotes.id", ondelete="CASCADE", index=True)
    product_id: UUID | None = Field(
        default=None, foreign_key="products.id", ondelete="SET NULL", index=True
    )
    # Snapshots of the product, which outlive it. None on a free-text line.
    unit_cost: Decimal | None = Field(default=None, sa_type=MONEY)
    fee_pct: Decimal | None = Field(default=None, sa_type=PERCENTAGE)

    def take_snapshot(self, product: Product, *, has_cost: bool = True) -> None:
        super().take_snapshot(product)
        self.product_id = product.id
        if has_cost:
            self.unit_cost = product.cost
            self.fee_pct = product.fee_pct


class QuoteCounter(SQLModel, table=True):
    """The last quote number of a member. The number of a deleted draft is not reused."""

    __tablename__ = "quote_counters"

    member_id: UUID = build_owner_field(primary_key=True)
    created_count: int = 0
