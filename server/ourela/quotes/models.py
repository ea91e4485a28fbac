from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlmodel import Field

from ourela.core.columns import PERCENTAGE, build_enum_field
from ourela.sales.models import (
    Line,
    Sale,
    SaleCounter,
    build_line_constraint,
    build_sale_constraints,
)
from ourela.sales.totals import calculate_percentage
from ourela.uploads.photo_lists import ListedPhoto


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
        return self.calculate_deposit(self.total)

    def calculate_deposit(self, total: Decimal) -> Decimal | None:
        if not self.deposit_pct:
            return None
        return calculate_percentage(total, self.deposit_pct, self.currency)


class QuoteItem(Line, table=True):
    __tablename__ = "quote_items"
    __table_args__ = (build_line_constraint(),)

    quote_id: UUID = Field(foreign_key="quotes.id", ondelete="CASCADE", index=True)
    is_optional: bool = False
    # Set for the optional lines that were chosen when the quote was accepted.
    is_selected: bool = False

    @property
    def is_included(self) -> bool:
        return self.is_selected or not self.is_optional


class QuotePhoto(ListedPhoto, table=True):
    __tablename__ = "quote_photos"

    quote_id: UUID = Field(foreign_key="quotes.id", ondelete="CASCADE", index=True)


class QuoteCounter(SaleCounter, table=True):
    __tablename__ = "quote_counters"
